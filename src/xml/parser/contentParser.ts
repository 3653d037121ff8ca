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
  private readonly openSymbols: NameSymbol[] = [];
  private predictedElements: NameSymbol[] = [];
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
    const { scanner, builder } = this;
    for (const [elementName, list] of this.context.dtd.attributeLists) {
      this.symbols.internName(elementName, 0).attributeList = list;
    }
    do {
      const start = scanner.offset;
      if (scanner.peekCodeAfterWhitespace() === CharCode.LessThan) {
        if (scanner.offset > start) builder.addText(NodeKind.Whitespace, start, scanner.offset);
        this.parseMarkup();
      } else if (start < scanner.text.length) {
        this.parseText(start);
      } else {
        this.leaveEntity();
      }
    } while (builder.openElement !== DOCUMENT_NODE);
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
    const { scanner, builder, attributes } = this;
    const start = scanner.offset;
    const symbol = this.symbols.internPredictedName(
      scanner.text,
      start + 1,
      firstCode,
      this.predictedElements,
    );
    this.predictedElements = symbol.nextElements ??= [];
    const nameEnd = start + 1 + symbol.length;
    const element = builder.nextNode;
    scanner.offset = nameEnd;
    if (this.openSymbols.length === MAX_NESTING_DEPTH) throw createNestingError(scanner, start);
    const code = attributes.parseAttributes(element, symbol);
    const isEmpty = code === CharCode.Slash;
    if ((isEmpty ? scanner.peekCode(1) : code) !== CharCode.GreaterThan) {
      throw createTagEndError(scanner, start);
    }
    scanner.offset += isEmpty ? 2 : 1;
    if (symbol.attributeList) {
      const nameRange = scanner.getDocumentRange(start + 1, nameEnd);
      attributes.applyAttributeList(element, symbol.attributeList, nameRange);
    }

    builder.startElement(start);
    attributes.resolveNamespaces(element);
    this.namespaces.resolveElementName(element, symbol);
    if (isEmpty) this.closeElement();
    else this.openSymbols.push(symbol);
  }

  /** Production [42]. */
  private parseEndTag(): void {
    const { scanner, builder } = this;
    const start = scanner.offset;
    if (scanner.entityDepth > 0 && this.isEntityBalanced()) {
      const message = 'An entity cannot close an element that was opened outside it.';
      throw scanner.createError('unbalanced-entity', message, start, start);
    }
    const symbol = this.openSymbols.pop();
    const tagLength = '</'.length + (symbol?.length ?? 0);
    const nextCode = scanner.peekCode(tagLength);
    if (!symbol?.isAtOffset(scanner.text, start + 2) || isNameCode(nextCode)) {
      throw createEndTagError(this.context, builder.openElement);
    }
    scanner.offset += tagLength;
    if (
      nextCode !== CharCode.GreaterThan &&
      scanner.peekCodeAfterWhitespace() !== CharCode.GreaterThan
    ) {
      throw createTagEndError(scanner, start);
    }
    scanner.offset++;
    this.closeElement();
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
