import { CharCode, isNameStartCode, isQuoteCode } from '../characters';
import { AttributeFlag } from '../nodeColumns';
import type { TextRange } from '../textChange';
import type { AttributeList } from './dtd';
import { ROW_OVERHEAD } from './entityExpansion';
import type { NamespaceResolver } from './namespaceResolver';
import type { ParserContext } from './parserContext';
import type { NameSymbol, SymbolTable } from './symbolTable';
import {
  createDuplicateAttributeError,
  createMissingSpaceError,
  createMissingValueError,
  createUnquotedValueError,
  createUnterminatedValueError,
} from './tagErrors';

/** Reads the attributes of start tags into the node table. */
export class AttributeParser {
  /** The names of the current tag's attributes. Reused, so it may have stale entries at the end. */
  private readonly tagSymbols: NameSymbol[] = [];
  private firstAttribute = 0;
  private needsNamespaces = false;

  constructor(
    private readonly context: ParserContext,
    private readonly symbols: SymbolTable,
    private readonly namespaces: NamespaceResolver,
  ) {}

  /** Reads the attributes after the name of `element`, and returns the code unit after them. */
  parseAttributes(element: number, elementSymbol: NameSymbol): number {
    const { scanner, table } = this.context;
    this.firstAttribute = table.attributes.count;
    this.needsNamespaces = false;
    let symbol = elementSymbol;
    while (true) {
      const previousEnd = scanner.offset;
      const code = scanner.peekCodeAfterWhitespace();
      if (!isNameStartCode(code)) return code;
      symbol = this.symbols.internPredictedName(scanner.text, scanner.offset, code, symbol.hash);
      if (scanner.offset === previousEnd) throw createMissingSpaceError(scanner, symbol.text);
      if (symbol.lastOwnerElement === element)
        throw createDuplicateAttributeError(scanner, symbol.text);
      symbol.lastOwnerElement = element;
      this.recordName(this.parseAttribute(symbol.text), symbol);
    }
  }

  /** Applies the DTD's types and defaults to the tag that was just read. */
  applyAttributeList(element: number, list: AttributeList, nameRange: TextRange): void {
    const { table, budget } = this.context;
    const { attributes } = table;
    for (const { name, value, expandedLength } of list.defaults) {
      const symbol = this.symbols.internName(name, 0);
      if (symbol.lastOwnerElement === element) continue;
      budget.consumeLength(expandedLength + ROW_OVERHEAD, nameRange.start);
      const attribute = this.addIndirectAttribute(value, nameRange);
      attributes.flags[attribute] = AttributeFlag.Defaulted;
      this.recordName(attribute, symbol);
    }
    for (let attribute = this.firstAttribute; attribute < attributes.count; attribute++) {
      const { text } = this.tagSymbols[attribute - this.firstAttribute];
      attributes.flags[attribute] |= list.typeFlags.get(text) ?? 0;
    }
  }

  /** Resolves the prefixed names, which may use a declaration that comes later in the tag. */
  resolveNamespaces(element: number): void {
    if (!this.needsNamespaces) return;
    const { tagSymbols, firstAttribute, namespaces } = this;
    const attributeCount = this.context.table.attributes.count - firstAttribute;
    for (let index = 0; index < attributeCount; index++) {
      const symbol = tagSymbols[index];
      if (symbol.isNamespaceDeclaration) {
        namespaces.declareNamespace(element, firstAttribute + index, symbol);
      }
    }
    for (let index = 0; index < attributeCount; index++) {
      const symbol = tagSymbols[index];
      if (symbol.hasColon && !symbol.isNamespaceDeclaration) {
        namespaces.resolvePrefixedAttribute(element, firstAttribute + index, symbol);
      }
    }
  }

  /** Production [41]. The scanner is at `name`. Returns the new attribute. */
  private parseAttribute(name: string): number {
    const { scanner, table, references } = this.context;
    const { text, delimiters, offset: nameStart } = scanner;
    scanner.offset += name.length;
    if (scanner.peekCodeAfterWhitespace() !== CharCode.Equals) {
      throw createMissingValueError(scanner, name, nameStart);
    }
    scanner.offset++;
    const quote = scanner.peekCodeAfterWhitespace();
    if (!isQuoteCode(quote)) throw createUnquotedValueError(scanner, name);

    const valueStart = scanner.offset + 1;
    const valueEnd = text.indexOf(quote === CharCode.DoubleQuote ? '"' : "'", valueStart);
    const lessThan = delimiters.lessThan.findNext(valueStart);
    if (valueEnd < 0 || lessThan < valueEnd) throw createUnterminatedValueError(scanner, lessThan);
    scanner.offset = valueEnd + 1;
    if (delimiters.ampersand.findNext(valueStart) < valueEnd) {
      references.parseAttributeReferences(valueStart, valueEnd);
    }
    if (scanner.entityDepth === 0) return table.attributes.addRow(nameStart, valueStart, valueEnd);
    const reference = scanner.getDocumentRange(valueStart, valueEnd);
    return this.addIndirectAttribute(text.slice(valueStart, valueEnd), reference);
  }

  private addIndirectAttribute(value: string, range: TextRange): number {
    const { attributes } = this.context.table;
    const attribute = attributes.addRow(range.start, range.start, range.end);
    attributes.indirectValues[attribute] = value;
    return attribute;
  }

  private recordName(attribute: number, symbol: NameSymbol): void {
    this.tagSymbols[attribute - this.firstAttribute] = symbol;
    if (symbol.hasColon || symbol.isNamespaceDeclaration) {
      this.needsNamespaces = true;
    } else {
      this.context.table.attributes.nameIds[attribute] =
        this.namespaces.getUnqualifiedNameId(symbol);
    }
  }
}
