import { formatCodePointHex } from './characters';

export const PREDEFINED_ENTITIES: ReadonlyMap<string, string> = new Map([
  ['lt', '<'],
  ['gt', '>'],
  ['amp', '&'],
  ['quot', '"'],
  ['apos', "'"],
]);

const REFERENCES_BY_CHARACTER = new Map(
  Array.from(PREDEFINED_ENTITIES, ([name, character]) => [character, `&${name};`]),
);

export function formatCharacterReference(character: string): string {
  return `&#x${formatCodePointHex(character)};`;
}

function escapeCharacter(character: string): string {
  return REFERENCES_BY_CHARACTER.get(character) ?? formatCharacterReference(character);
}

export function escapeText(value: string): string {
  return value.replace(/[<>&\r]/g, escapeCharacter);
}

/** Tabs and line breaks become references, because a parser reads literal ones as spaces. */
export function escapeAttributeValue(value: string, quote: string = '"'): string {
  return value.replace(quote === '"' ? /[<&"\t\n\r]/g : /[<&'\t\n\r]/g, escapeCharacter);
}

/** Splits each `]]>` across two CDATA sections. */
export function escapeCdata(value: string): string {
  return value.replaceAll(']]>', ']]]]><![CDATA[>');
}

/** The code point of a character reference, given the text between `&` and `;`. */
export function parseCharacterReference(body: string): number {
  return body[1] === 'x' ? parseInt(body.slice(2), 16) : parseInt(body.slice(1), 10);
}

/**
 * Replaces the references in `source`, which the parser has accepted. A reference to an entity
 * that `entityValues` lacks stays as written.
 */
export function decodeReferences(
  source: string,
  entityValues: ReadonlyMap<string, string>,
): string {
  let referenceStart = source.indexOf('&');
  if (referenceStart < 0) return source;
  let value = '';
  let offset = 0;
  while (referenceStart >= 0) {
    const semicolon = source.indexOf(';', referenceStart);
    const body = source.slice(referenceStart + 1, semicolon);
    value += source.slice(offset, referenceStart);
    value += body.startsWith('#')
      ? String.fromCodePoint(parseCharacterReference(body))
      : (entityValues.get(body) ?? `&${body};`);
    offset = semicolon + 1;
    referenceStart = source.indexOf('&', offset);
  }
  return value + source.slice(offset);
}
