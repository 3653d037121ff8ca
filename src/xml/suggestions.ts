import { distance } from 'fastest-levenshtein';

const MAX_COMPARED_LENGTH = 200;

function sortCharacters(text: string): string {
  return [...text].sort().join('');
}

/** Edit distance that ignores letter case and counts two swapped characters as one edit. */
function measureTypoDistance(actual: string, candidate: string): number {
  const left = actual.toLowerCase();
  const right = candidate.toLowerCase();
  const editCount = distance(left, right);
  return editCount === 2 && sortCharacters(left) === sortCharacters(right) ? 1 : editCount;
}

/** The candidates of which `actual` is a plausible misspelling, nearest first. */
export function findNearMisses(actual: string, candidates: Iterable<string>): string[] {
  if (actual.length > MAX_COMPARED_LENGTH) return [];
  const matches: { candidate: string; editCount: number }[] = [];
  for (const candidate of candidates) {
    const maxEditCount = Math.min(3, Math.floor(Math.max(actual.length, candidate.length) * 0.4));
    if (candidate === actual || Math.abs(candidate.length - actual.length) > maxEditCount) continue;
    const editCount = measureTypoDistance(actual, candidate);
    if (editCount <= maxEditCount) matches.push({ candidate, editCount });
  }
  return matches
    .sort((left, right) => left.editCount - right.editCount)
    .map(match => match.candidate);
}
