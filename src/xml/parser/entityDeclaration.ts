import { describeCharacter, isQuoteCode } from '../characters';
import type { Entity } from './dtd';
import type { ParserContext } from './parserContext';
import type { Scanner } from './scanner';

const CODE = 'invalid-doctype';

/** Production [12]. */
function skipPublicId(scanner: Scanner): void {
  const start = scanner.offset + 1;
  const illegal = /[^ \r\n\w'()+,./:=?;!*#@$%-]/u.exec(scanner.readLiteral(CODE));
  if (!illegal) return;
  const offset = start + illegal.index;
  const message = `A public identifier cannot contain ${describeCharacter(illegal[0])}.`;
  throw scanner.createError(CODE, message, offset, offset + illegal[0].length);
}

/** Production [75]. A notation may omit the system identifier after a public one. */
export function skipExternalId(scanner: Scanner, systemId: 'required' | 'optional'): void {
  if (scanner.skipToken('PUBLIC')) {
    scanner.expectWhitespace(CODE);
    skipPublicId(scanner);
    const hasSpace = scanner.skipWhitespace();
    if (systemId === 'optional' && !isQuoteCode(scanner.peekCode())) return;
    if (!hasSpace) throw scanner.createExpectedError(CODE, 'a space and a system identifier');
  } else if (scanner.skipToken('SYSTEM')) {
    scanner.expectWhitespace(CODE);
  } else {
    scanner.rejectCurlyQuote();
    throw scanner.createExpectedError(CODE, 'SYSTEM or PUBLIC');
  }
  scanner.readLiteral(CODE);
}

/** Production [9]. Character references are expanded now, entity references where it is used. */
function readEntityValue({ scanner, references }: ParserContext): string {
  const start = scanner.offset + 1;
  const literal = scanner.readLiteral(CODE);
  let replacementText = '';
  let copiedLength = 0;
  for (const { 0: delimiter, index } of literal.matchAll(/&#?|%/g)) {
    scanner.offset = start + index;
    if (delimiter === '%') {
      const message = '"%" is not allowed in an entity value in the internal DTD. Write &#37;.';
      throw scanner.createError(CODE, message, scanner.offset, scanner.offset + 1);
    }
    if (delimiter === '&') {
      references.readEntityName();
    } else {
      replacementText += literal.slice(copiedLength, index) + references.readCharacterReference();
      copiedLength = scanner.offset - start;
    }
  }
  scanner.offset = start + literal.length + 1;
  return replacementText + literal.slice(copiedLength);
}

/** Productions [73] and [74]. */
function readEntityDefinition(
  context: ParserContext,
  isParameter: boolean,
): Pick<Entity, 'kind' | 'replacementText'> {
  const { scanner } = context;
  if (isQuoteCode(scanner.peekCode())) {
    return { kind: 'internal', replacementText: readEntityValue(context) };
  }
  skipExternalId(scanner, 'required');
  if (isParameter || !scanner.skipWhitespace() || !scanner.skipToken('NDATA')) {
    return { kind: 'external', replacementText: '' };
  }
  scanner.expectWhitespace(CODE);
  scanner.readName(CODE);
  return { kind: 'unparsed', replacementText: '' };
}

/** Production [70], from the name or the `%`. Records the entity only if `isApplied`. */
export function parseEntityDeclaration(context: ParserContext, isApplied: boolean): void {
  const { scanner, dtd } = context;
  const isParameter = scanner.skipToken('%');
  if (isParameter) scanner.expectWhitespace(CODE);
  const name = scanner.readNcName(CODE);
  scanner.expectWhitespace(CODE);
  const definition = readEntityDefinition(context, isParameter);
  const entities = isParameter ? dtd.parameterEntities : dtd.generalEntities;
  // The first declaration of an entity is binding.
  if (isApplied && !entities.has(name)) {
    if (definition.kind === 'unparsed') context.table.unparsedEntityNames.add(name);
    entities.set(name, {
      name,
      ...definition,
      isDeclaredInParameterEntity: scanner.entityDepth > 0,
    });
  }
}

/** Production [82], from the name. */
export function skipNotationDeclaration(scanner: Scanner): void {
  scanner.readNcName(CODE);
  scanner.expectWhitespace(CODE);
  skipExternalId(scanner, 'optional');
}
