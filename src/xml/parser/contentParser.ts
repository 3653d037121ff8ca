import { CharCode, isNameCode, isNameStartCode } from '../characters';
import { MAX_NESTING_DEPTH } from '../limits';
import { DOCUMENT_NODE, NodeKind } from '../nodeTable';
import { AttributeParser } from './attributeParser';
import { readProcessingInstruction, skipCdata, skipComment } from './leafMarkup';
import { NamespaceResolver } from './namespaceResolver';
import type { ParserContext } from './parserContext';
import { createCdataEndError } from './references';
import type { Scanner } from './scanner';
import { type NameSymbol, SymbolTable } from './symbolTable';
import {
  createBareLessThanError,
  createEndTagError,
  createNestingError,
  createTagEndError,
  createUnclosedElementError,
} from './tagErrors';
import type { TreeBuilder } from './treeBuilder';

/** Parses elements and their content in one loop, so that depth never touches the call stack. */
export class ContentParser {
  private readonly scanner: Scanner;
  private readonly symbols = new SymbolTable();
  private readonly namespaces: NamespaceResolver;
  private readonly attributes: AttributeParser;
  /** The names of the open elements. The entries from `depth` on are stale. */
  private readonly openSymbols: NameSymbol[] = [];
  private depth = 0;
  private previousElementHash = 0;
  /** For each entity being read, the element that holds its reference. */
  private readonly entityParents: number[] = [];

  constructor(
    private readonly context: ParserContext,
    private readonly builder: TreeBuilder,
  ) {
    this.scanner = context.scanner;
    this.namespaces = new NamespaceResolver(context);
    this.attributes = new AttributeParser(context, this.symbols, this.namespaces);
  }

  /** Productions [39] and [43]. The scanner is at the start tag of the root. */
  parseRootElement(): void {
    for (const [elementName, list] of this.context.dtd.attributeLists) {
      this.symbols.internName(elementName, 0).attributeList = list;
    }
    do {
      if (this.parseCharacterData()) this.parseMarkup();
    } while (this.builder.openElement !== DOCUMENT_NODE);
  }

  /** Reads the text before the next markup. Returns false if that may be an entity boundary. */
  private parseCharacterData(): boolean {
    const { scanner } = this;
    const start = scanner.offset;
    let kind = NodeKind.Whitespace;
    if (scanner.peekCodeAfterWhitespace() !== CharCode.LessThan) {
      const end = scanner.delimiters.findPlainTextEnd(scanner.offset);
      if (end < 0) {
        if (start < scanner.text.length) this.parseText(start);
        else this.leaveEntity();
        return false;
      }
      kind = NodeKind.Text;
      scanner.offset = end;
    }
    if (scanner.offset > start) this.builder.addText(kind, start, scanner.offset);
    return true;
  }

  /** The scanner is at `<`. */
  parseMarkup(): void {
    const code = this.scanner.peekCode(1);
    if (code === CharCode.Slash) this.parseEndTag();
    else if (isNameStartCode(code)) this.parseStartTag(code);
    else this.parseLeafMarkup();
  }

  /** Productions [40] and [44]. */
  private parseStartTag(firstCode: number): void {
    const { scanner } = this;
    const { text, offset: start } = scanner;
    const symbol = this.symbols.internPredictedName(
      text,
      start + 1,
      firstCode,
      this.previousElementHash,
    );
    this.previousElementHash = symbol.hash;
    scanner.offset = start + 1 + symbol.length;
    if (this.depth === MAX_NESTING_DEPTH) throw createNestingError(scanner, start);
    const hasOnlyName =
      scanner.peekCode() === CharCode.GreaterThan && symbol.attributeList === undefined;
    const isEmpty = !hasOnlyName && this.parseStartTagRemainder(symbol, start);
    scanner.offset++;

    const element = this.builder.startElement(start);
    if (!hasOnlyName) this.attributes.resolveNamespaces(element);
    this.namespaces.resolveElementName(element, symbol);
    if (isEmpty) this.closeElement();
    else this.openSymbols[this.depth++] = symbol;
  }

  /** Moves to the `>` of the tag at `start`. Returns whether it is an empty-element tag. */
  private parseStartTagRemainder(symbol: NameSymbol, start: number): boolean {
    const { scanner, attributes } = this;
    const nameEnd = scanner.offset;
    const element = this.builder.nextNode;
    const code = attributes.parseAttributes(element, symbol);
    const isEmpty = code === CharCode.Slash;
    if ((isEmpty ? scanner.peekCode(1) : code) !== CharCode.GreaterThan) {
      throw createTagEndError(scanner, start);
    }
    if (isEmpty) scanner.offset++;
    if (symbol.attributeList) {
      const nameRange = scanner.getDocumentRange(start + 1, nameEnd);
      attributes.applyAttributeList(element, symbol.attributeList, nameRange);
    }
    return isEmpty;
  }

  /** Production [42]. */
  private parseEndTag(): void {
    const { scanner } = this;
    const { text, offset: start } = scanner;
    if (scanner.entityDepth > 0 || this.depth === 0) this.checkOpenElement();
    const symbol = this.openSymbols[--this.depth];
    if (!symbol.isAtOffset(text, start + 2))
      throw createEndTagError(this.context, this.builder.openElement);
    const nameEnd = start + 2 + symbol.length;
    if (scanner.peekCode(nameEnd - start) === CharCode.GreaterThan) scanner.offset = nameEnd + 1;
    else this.parseEndTagRemainder(nameEnd);
    this.closeElement();
  }

  /** An end tag must close an element that the current input opened. */
  private checkOpenElement(): void {
    const { scanner } = this;
    if (this.depth === 0) throw createEndTagError(this.context, DOCUMENT_NODE);
    if (this.isEntityBalanced()) {
      const message = 'An entity cannot close an element that was opened outside it.';
      throw scanner.createError('unbalanced-entity', message, scanner.offset, scanner.offset);
    }
  }

  /** The scanner is at an end tag in which `>` does not directly follow the expected name. */
  private parseEndTagRemainder(nameEnd: number): void {
    const { scanner } = this;
    const start = scanner.offset;
    if (isNameCode(scanner.peekCode(nameEnd - start))) {
      throw createEndTagError(this.context, this.builder.openElement);
    }
    scanner.offset = nameEnd;
    scanner.skipWhitespace();
    if (!scanner.skipToken('>')) throw createTagEndError(scanner, start);
  }

  private closeElement(): void {
    this.namespaces.closeScope(this.builder.openElement);
    this.builder.endElement();
  }

  private parseLeafMarkup(): void {
    const { scanner, builder } = this;
    const start = scanner.offset;
    if (scanner.isAtToken('<!--')) {
      skipComment(scanner);
      builder.addLeaf(NodeKind.Comment, start, scanner.offset);
    } else if (scanner.isAtToken('<![CDATA[')) {
      skipCdata(scanner);
      builder.addLeaf(NodeKind.Cdata, start, scanner.offset);
    } else if (scanner.isAtToken('<?')) {
      const target = this.symbols.internName(readProcessingInstruction(scanner), 0);
      const node = builder.addLeaf(NodeKind.ProcessingInstruction, start, scanner.offset);
      this.context.table.nodes.nameIds[node] = this.namespaces.getUnqualifiedNameId(target);
    } else if (scanner.skipToken('<!DOCTYPE')) {
      const message = 'A DOCTYPE may appear only once, before the root element.';
      throw scanner.createError('misplaced-doctype', message, start, scanner.offset);
    } else if (scanner.skipToken('<!')) {
      const message = '"<!" must start "<!--", "<![CDATA[" or "<!DOCTYPE", in capitals.';
      throw scanner.createError('invalid-tag', message, start, scanner.offset);
    } else {
      throw createBareLessThanError(scanner);
    }
  }

  /** Production [14] with its references, up to the next tag or entity that holds markup. */
  private parseText(start: number): void {
    const { scanner, builder } = this;
    const { text, delimiters, offset: firstNonWhitespace } = scanner;
    const cdataEnd = delimiters.cdataEnd.findNext(start);
    let end = Math.min(delimiters.lessThan.findNext(start), cdataEnd);
    let markupEntity = null;
    let ampersand = delimiters.ampersand.findNext(start);
    while (ampersand < end) {
      scanner.offset = ampersand;
      markupEntity = this.context.references.parseTextReference();
      if (markupEntity) end = ampersand;
      else ampersand = delimiters.ampersand.findNext(scanner.offset);
    }
    if (end === cdataEnd && end < text.length) throw createCdataEndError(scanner, end);
    if (end > start) {
      builder.addText(end === firstNonWhitespace ? NodeKind.Whitespace : NodeKind.Text, start, end);
    }
    if (markupEntity) {
      this.entityParents.push(builder.openElement);
      builder.markEntityBoundary();
      scanner.enterEntity(markupEntity.replacementText, end);
    } else {
      scanner.offset = end;
    }
  }

  private isEntityBalanced(): boolean {
    return this.entityParents[this.entityParents.length - 1] === this.builder.openElement;
  }

  private leaveEntity(): void {
    const { scanner, builder } = this;
    if (scanner.entityDepth === 0 || !this.isEntityBalanced()) {
      throw createUnclosedElementError(this.context, builder.openElement);
    }
    this.entityParents.pop();
    builder.markEntityBoundary();
    scanner.leaveEntity();
  }
}
