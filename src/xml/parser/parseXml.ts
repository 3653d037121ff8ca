import {
  describeCharacter,
  findIllegalCharacter,
  findNameEnd,
  findWhitespaceStart,
  getCharacterAt,
  isNameStartCode,
} from '../characters';
import { NO_NODE, NodeTable } from '../nodeTable';
import { ContentParser } from './contentParser';
import { parseXmlDeclaration } from './declaration';
import { parseDoctype } from './doctype';
import { Dtd } from './dtd';
import { ExpansionBudget } from './entityExpansion';
import type { XmlDiagnostic } from './errorCodes';
import type { ParserContext } from './parserContext';
import { ReferenceParser } from './references';
import { Scanner, XmlSyntaxError } from './scanner';
import { TreeBuilder } from './treeBuilder';

export interface ParseResult {
  /** After a fatal error, the rows read so far. */
  readonly table: NodeTable;
  /** The error that stopped the parser. */
  readonly fatalError: XmlDiagnostic | null;
  /** Whether the parser stopped inside the replacement text of an entity. */
  readonly isErrorInEntity: boolean;
  /** Warnings, namespace errors and the fatal error, in document order. */
  readonly diagnostics: readonly XmlDiagnostic[];
  /** The innermost element that the fatal error left open, or the document node. */
  readonly openElement: number;
}

function createTextOutsideRootError({ scanner, table }: ParserContext): Error {
  const { text, offset } = scanner;
  const end = findWhitespaceStart(text, scanner.delimiters.lessThan.findNext(offset + 1));
  const side = table.rootElement === NO_NODE ? 'before' : 'after';
  const character = describeCharacter(getCharacterAt(text, offset));
  const message = `Text is not allowed ${side} the root element. It starts with ${character}.`;
  return scanner.createError('text-outside-root', message, offset, end);
}

function createMultipleRootsError({ scanner, table }: ParserContext): Error {
  const start = scanner.offset + 1;
  const end = findNameEnd(scanner.text, start);
  const rootName = table.getName(table.rootElement).qualifiedName;
  const message = `<${scanner.text.slice(start, end)}> is a second root element. A document has only one, here <${rootName}>.`;
  return scanner.createError('multiple-roots', message, start, end);
}

/** Production [1]. */
function parseDocument(scanner: Scanner, table: NodeTable, builder: TreeBuilder): void {
  const declaration = parseXmlDeclaration(scanner);
  const dtd = new Dtd();
  const budget = new ExpansionBudget(scanner);
  const references = new ReferenceParser(scanner, table, declaration, dtd, budget);
  const context = { scanner, table, declaration, dtd, budget, references };
  const content = new ContentParser(context, builder);

  for (scanner.skipWhitespace(); !scanner.isAtEnd(); scanner.skipWhitespace()) {
    const hasRoot = table.rootElement !== NO_NODE;
    if (!scanner.isAtToken('<') || scanner.isAtToken('<![CDATA[')) {
      throw createTextOutsideRootError(context);
    } else if (isNameStartCode(scanner.peekCode(1))) {
      if (hasRoot) throw createMultipleRootsError(context);
      content.parseRootElement();
    } else if (scanner.isAtToken('<!DOCTYPE') && !hasRoot && !table.doctypeRange) {
      const start = scanner.offset;
      parseDoctype(context);
      table.doctypeRange = { start, end: scanner.offset };
    } else {
      content.parseMarkup();
    }
  }
  if (table.rootElement === NO_NODE) {
    const state = table.text.trim() === '' ? 'is empty' : 'has no root element';
    const message = `The document ${state}. It needs one element, such as <root/>.`;
    throw scanner.createError('missing-root', message, scanner.offset, scanner.offset);
  }
}

/** One native scan checks every character, which keeps that test out of the parser's loops. */
function checkCharacters(text: string): XmlDiagnostic | null {
  const start = findIllegalCharacter(text);
  if (start < 0) return null;
  const message = `The character ${describeCharacter(text[start])} is not allowed in XML.`;
  return {
    kind: 'wellformed',
    severity: 'error',
    code: 'illegal-character',
    message,
    start,
    end: start + 1,
  };
}

/** Parses XML 1.0 (fifth edition) with namespaces. `text` has LF line ends and no byte order mark. */
export function parseXml(text: string): ParseResult {
  const table = new NodeTable(text);
  const scanner = new Scanner(text);
  const builder = new TreeBuilder(table, scanner);
  let fatalError = checkCharacters(text);
  try {
    parseDocument(scanner, table, builder);
  } catch (error) {
    if (!(error instanceof XmlSyntaxError)) throw error;
    // An illegal character that the parser has reached is the cause of the syntax error.
    if (!fatalError || error.diagnostic.end < fatalError.start) fatalError = error.diagnostic;
  }
  builder.finishTable();

  const diagnostics = [...scanner.recoverableErrors.values(), ...scanner.warnings.values()];
  if (fatalError) diagnostics.push(fatalError);
  diagnostics.sort((left, right) => left.start - right.start);
  const isErrorInEntity = scanner.entityDepth > 0;
  return { table, fatalError, isErrorInEntity, diagnostics, openElement: builder.openElement };
}
