import { isQualifiedName } from '../../xml/characters';
import { type ExpandedName, getNameKey, type NamespaceLookup } from '../names';
import type { ValueSpace } from './primitive';

const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;
const BOOLEAN_VALUES = new Map([
  ['true', true],
  ['1', true],
  ['false', false],
  ['0', false],
]);

/** What escaping cannot repair: a bad percent escape, a second fragment, a malformed scheme. */
const MALFORMED_URI = /%(?![0-9A-Fa-f]{2})|#[^#]*#|^(?![A-Za-z][A-Za-z0-9+.-]*:)[^:/?#]*:/;

export const STRING_SPACE: ValueSpace<string> = {
  parseValue: text => text,
  getKey: text => text,
  measureLength: text => text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0),
};

export const URI_SPACE: ValueSpace<string> = {
  ...STRING_SPACE,
  parseValue: text => (MALFORMED_URI.test(text) ? null : text),
};

export const BOOLEAN_SPACE: ValueSpace<boolean> = { parseValue: parseBoolean, getKey: String };

export const QUALIFIED_NAME_SPACE: ValueSpace<ExpandedName> = {
  parseValue: resolveQualifiedName,
  getKey: getNameKey,
  measureLength: () => null,
};

export function parseBoolean(text: string): boolean | null {
  return BOOLEAN_VALUES.get(text) ?? null;
}

/** Null when `text` is not a QName or its prefix is unbound. */
export function resolveQualifiedName(
  text: string,
  lookupNamespace: NamespaceLookup,
): ExpandedName | null {
  if (!isQualifiedName(text)) return null;
  const colonOffset = text.indexOf(':');
  const prefix = text.slice(0, Math.max(colonOffset, 0));
  const localName = text.slice(colonOffset + 1);
  const namespaceUri = lookupNamespace(prefix);
  return namespaceUri === undefined ? null : { localName, namespaceUri };
}
