import { findNameEnd, isNameCode } from '../characters';
import { decodeReferences } from '../escape';
import { AttributeFlag } from '../nodeColumns';
import type { AttributeList } from './dtd';
import type { ParserContext } from './parserContext';
import type { Scanner } from './scanner';

const CODE = 'invalid-doctype';

// A keyword comes before each keyword that is a prefix of it.
const TOKENIZED_TYPES = ['IDREFS', 'IDREF', 'ID', 'ENTITY', 'ENTITIES', 'NMTOKENS', 'NMTOKEN'];

function skipNmtoken(scanner: Scanner): void {
  if (!isNameCode(scanner.peekCode())) throw scanner.createExpectedError(CODE, 'a name token');
  scanner.offset = findNameEnd(scanner.text, scanner.offset);
}

/** Productions [58] and [59], after the `(`. */
function skipAlternatives(scanner: Scanner, skipAlternative: () => void): void {
  do {
    scanner.skipWhitespace();
    skipAlternative();
    scanner.skipWhitespace();
  } while (scanner.skipToken('|'));
  scanner.expectToken(')', CODE);
}

/** Production [54]. Returns AttributeFlag bits. */
function readAttributeType(scanner: Scanner): number {
  if (scanner.skipToken('CDATA')) return 0;
  const keyword = TOKENIZED_TYPES.find(type => scanner.isAtToken(type));
  if (keyword !== undefined) {
    scanner.offset += keyword.length;
  } else if (scanner.skipToken('NOTATION')) {
    scanner.expectWhitespace(CODE);
    scanner.expectToken('(', CODE);
    skipAlternatives(scanner, () => scanner.readName(CODE));
  } else if (scanner.skipToken('(')) {
    skipAlternatives(scanner, () => skipNmtoken(scanner));
  } else {
    throw scanner.createExpectedError(CODE, 'an attribute type such as CDATA');
  }
  return AttributeFlag.Tokenized | (keyword === 'ID' ? AttributeFlag.Id : 0);
}

/** Production [60]. Returns the undecoded default value, if there is one. */
function readDefaultValue({ scanner, references }: ParserContext): string | null {
  if (scanner.skipToken('#REQUIRED') || scanner.skipToken('#IMPLIED')) return null;
  if (scanner.skipToken('#FIXED')) scanner.expectWhitespace(CODE);
  const start = scanner.offset + 1;
  const value = scanner.readLiteral(CODE);
  if (value.includes('<')) {
    const offset = start + value.indexOf('<');
    throw scanner.createError(CODE, '"<" is not allowed in a default value.', offset, offset + 1);
  }
  references.parseAttributeReferences(start, start + value.length);
  return value;
}

/** Production [52], from the element name. Records the attributes only if `isApplied`. */
export function parseAttributeListDeclaration(context: ParserContext, isApplied: boolean): void {
  const { scanner, dtd } = context;
  const elementName = scanner.readName(CODE);
  const list: AttributeList = dtd.attributeLists.get(elementName) ?? {
    typeFlags: new Map(),
    defaults: [],
  };
  dtd.attributeLists.set(elementName, list);

  while (scanner.skipWhitespace() && !scanner.isAtToken('>')) {
    const name = scanner.readName(CODE);
    scanner.expectWhitespace(CODE);
    const flags = readAttributeType(scanner);
    scanner.expectWhitespace(CODE);
    const value = readDefaultValue(context);
    // The first declaration of an attribute is binding.
    if (!isApplied || list.typeFlags.has(name)) continue;
    list.typeFlags.set(name, flags);
    if (value === null) continue;
    const expanded = ` ${name}="${decodeReferences(value, context.table.attributeEntityValues)}"`;
    list.defaults.push({ name, value, expandedLength: expanded.length });
  }
}
