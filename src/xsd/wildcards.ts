import { PROCESS_CONTENTS, type Wildcard } from './components';
import { describeNamespace, formatList } from './wording';

export function allowsNamespace(wildcard: Wildcard, namespaceUri: string): boolean {
  return wildcard.namespaces.includes(namespaceUri) !== wildcard.isNegated;
}

/** The result has the `processContents` of `left`. */
export function uniteWildcards(left: Wildcard, right: Wildcard): Wildcard {
  return combineWildcards(left, right, (isInLeft, isInRight) => isInLeft || isInRight);
}

/** The result has the `processContents` of `left`. */
export function intersectWildcards(left: Wildcard, right: Wildcard): Wildcard {
  return combineWildcards(left, right, (isInLeft, isInRight) => isInLeft && isInRight);
}

export function doWildcardsOverlap(left: Wildcard, right: Wildcard): boolean {
  return !isEmptyWildcard(intersectWildcards(left, right));
}

export function isWildcardSubset(subset: Wildcard, superset: Wildcard): boolean {
  return isEmptyWildcard(
    combineWildcards(subset, superset, (isInSubset, isInSuperset) => isInSubset && !isInSuperset),
  );
}

export function isAtLeastAsStrict(wildcard: Wildcard, other: Wildcard): boolean {
  return (
    PROCESS_CONTENTS.indexOf(wildcard.processContents) >=
    PROCESS_CONTENTS.indexOf(other.processContents)
  );
}

/** Completes "an element from …". */
export function describeWildcardNamespaces({ isNegated, namespaces }: Wildcard): string {
  if (isNegated) return namespaces.length === 0 ? 'any namespace' : 'another namespace';
  return formatList(namespaces.map(describeNamespace), 'or') || 'an empty list of namespaces';
}

function isEmptyWildcard({ isNegated, namespaces }: Wildcard): boolean {
  return !isNegated && namespaces.length === 0;
}

function combineWildcards(
  left: Wildcard,
  right: Wildcard,
  combine: (isInLeft: boolean, isInRight: boolean) => boolean,
): Wildcard {
  const isNegated = combine(left.isNegated, right.isNegated);
  const namespaces = [...new Set([...left.namespaces, ...right.namespaces])].filter(
    uri => combine(allowsNamespace(left, uri), allowsNamespace(right, uri)) !== isNegated,
  );
  return { ...left, isNegated, namespaces };
}
