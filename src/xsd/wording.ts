import { findNearMisses } from '../xml/suggestions';

const MAX_QUOTED_LENGTH = 60;
export const MAX_LISTED_ITEMS = 8;

/** Quotes a value on one line, shortened where it is long. */
export function quoteValue(value: string): string {
  const excerpt = [...value.slice(0, 2 * MAX_QUOTED_LENGTH)].slice(0, MAX_QUOTED_LENGTH).join('');
  const ellipsis = excerpt.length < value.length ? '…' : '';
  return `"${excerpt.replace(/[\t\n\r]/g, ' ')}${ellipsis}"`;
}

/** "a, b or c". A long list ends in "or 12 more". */
export function formatList(items: readonly string[], conjunction: 'and' | 'or'): string {
  const shownCount = MAX_LISTED_ITEMS - 1;
  const shown =
    items.length > MAX_LISTED_ITEMS
      ? [...items.slice(0, shownCount), `${items.length - shownCount} more`]
      : items;
  if (shown.length < 2) return shown.join('');
  return `${shown.slice(0, -1).join(', ')} ${conjunction} ${shown[shown.length - 1]}`;
}

export function describeNamespace(namespaceUri: string): string {
  return namespaceUri === '' ? 'no namespace' : `namespace "${namespaceUri}"`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** " Did you mean x?" for the candidate nearest to `actual`, or empty if none is near. */
export function formatSuggestion(actual: string, candidates: Iterable<string>): string {
  const nearest = findNearMisses(actual, candidates);
  return nearest.length > 0 ? ` Did you mean ${nearest[0]}?` : '';
}
