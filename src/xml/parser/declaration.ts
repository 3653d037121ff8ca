import { isNameCode } from '../characters';
import type { Scanner } from './scanner';

export interface XmlDeclaration {
  readonly version: string;
  readonly isStandalone: boolean;
}

interface PseudoAttribute {
  readonly name: string;
  readonly pattern: RegExp;
  readonly example: string;
}

const VERSION = { name: 'version', pattern: /^1\.\d+$/, example: '"1.0"' };
const ENCODING = { name: 'encoding', pattern: /^[A-Za-z][\w.-]*$/, example: 'a name like "UTF-8"' };
const STANDALONE = { name: 'standalone', pattern: /^(yes|no)$/, example: '"yes" or "no"' };

function readPseudoAttribute(scanner: Scanner, attribute: PseudoAttribute): string | null {
  const start = scanner.offset;
  if (!scanner.skipWhitespace() || !scanner.skipToken(attribute.name)) {
    scanner.offset = start;
    return null;
  }
  scanner.skipWhitespace();
  scanner.expectToken('=', 'invalid-declaration');
  scanner.skipWhitespace();
  const literalStart = scanner.offset;
  const value = scanner.readLiteral('invalid-declaration');
  if (!attribute.pattern.test(value)) {
    const message = `In the XML declaration, ${attribute.name} must be ${attribute.example}.`;
    throw scanner.createError('invalid-declaration', message, literalStart, scanner.offset);
  }
  return value;
}

/** Production [23]. Returns the defaults if the document has no declaration. */
export function parseXmlDeclaration(scanner: Scanner): XmlDeclaration {
  if (isNameCode(scanner.peekCode('<?xml'.length)) || !scanner.skipToken('<?xml')) {
    return { version: '1.0', isStandalone: false };
  }
  const version = readPseudoAttribute(scanner, VERSION);
  if (version === null) {
    const message = 'The XML declaration must start with version="1.0".';
    throw scanner.createError('invalid-declaration', message, 0, scanner.offset);
  }
  readPseudoAttribute(scanner, ENCODING);
  const standalone = readPseudoAttribute(scanner, STANDALONE);
  scanner.skipWhitespace();
  if (!scanner.skipToken('?>')) {
    const expected = '"?>" (after version, encoding and standalone, in that order)';
    throw scanner.createExpectedError('invalid-declaration', expected);
  }
  return { version, isStandalone: standalone === 'yes' };
}
