import { findNearMisses } from '../xml/suggestions';

export const XSD_NAMESPACE = 'http://www.w3.org/2001/XMLSchema';
export const XSI_NAMESPACE = 'http://www.w3.org/2001/XMLSchema-instance';

export interface ExpandedName {
  readonly localName: string;
  /** Empty for no namespace. */
  readonly namespaceUri: string;
}

export const XSI_NIL: ExpandedName = { localName: 'nil', namespaceUri: XSI_NAMESPACE };
export const XSI_TYPE: ExpandedName = { localName: 'type', namespaceUri: XSI_NAMESPACE };

/** Returns undefined for an unbound prefix. */
export type NamespaceLookup = (prefix: string) => string | undefined;

export function getNameKey({ localName, namespaceUri }: ExpandedName): string {
  return `${localName} ${namespaceUri}`;
}

export function areNamesEqual(left: ExpandedName, right: ExpandedName): boolean {
  return left.localName === right.localName && left.namespaceUri === right.namespaceUri;
}

/** The candidates that `name` may be meant as: the same name elsewhere, or else its near misses. */
export function findSimilarNames<Name extends ExpandedName>(
  name: ExpandedName,
  candidates: readonly Name[],
): Name[] {
  const findByLocalName = (localName: string): Name[] =>
    candidates.filter(candidate => candidate.localName === localName);
  const homonyms = findByLocalName(name.localName);
  if (homonyms.length > 0) return homonyms;
  const localNames = new Set(candidates.map(candidate => candidate.localName));
  return findNearMisses(name.localName, localNames).flatMap(findByLocalName);
}
