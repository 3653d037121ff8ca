import { Change, diff as diffCharacters } from '@codemirror/merge';
import { diffArrays } from 'diff';

const LINE_DIFF_TIMEOUT_MS = 3000;
/** Characters are compared in hunks up to this long, until the total length reaches the budget. */
const MAX_REFINED_HUNK_LENGTH = 6000;
const REFINEMENT_BUDGET = 500_000;
/** Bounds the number of differing characters that one character diff searches through. */
const CHARACTER_SCAN_LIMIT = 300;

/** Each line keeps its line break. */
function splitLines(text: string): string[] {
  return text.match(/[^\n]+\n?|\n/g) ?? [];
}

function measureLines(lines: readonly string[]): number {
  return lines.reduce((length, line) => length + line.length, 0);
}

function countEqualLines(first: readonly string[], second: readonly string[]): number {
  const index = first.findIndex((line, lineIndex) => line !== second[lineIndex]);
  return index < 0 ? first.length : index;
}

/** The runs of differing lines. `start` is the offset of the first line in both texts. */
function findHunks(original: string[], current: string[], start: number): Change[] {
  const parts = diffArrays(original, current, { timeout: LINE_DIFF_TIMEOUT_MS }) ?? [
    { value: original, removed: true, added: false },
    { value: current, removed: false, added: true },
  ];
  const hunks: Change[] = [];
  let hunk = new Change(start, start, start, start);
  for (const { value, added, removed } of parts) {
    const length = measureLines(value);
    const originalEnd = hunk.toA + (added ? 0 : length);
    const currentEnd = hunk.toB + (removed ? 0 : length);
    if (added || removed) {
      hunk = new Change(hunk.fromA, originalEnd, hunk.fromB, currentEnd);
    } else {
      hunks.push(hunk);
      hunk = new Change(originalEnd, originalEnd, currentEnd, currentEnd);
    }
  }
  return [...hunks, hunk].filter(({ fromA, toA, fromB, toB }) => fromA < toA || fromB < toB);
}

/** Skips the equal lines at both ends first, so that they stay unchanged even after a timeout. */
function findLineChanges(original: string, current: string): Change[] {
  const [originalLines, currentLines] = [splitLines(original), splitLines(current)];
  const prefixCount = countEqualLines(originalLines, currentLines);
  const suffixCount = countEqualLines(
    originalLines.slice(prefixCount).reverse(),
    currentLines.slice(prefixCount).reverse(),
  );
  return findHunks(
    originalLines.slice(prefixCount, originalLines.length - suffixCount),
    currentLines.slice(prefixCount, currentLines.length - suffixCount),
    measureLines(originalLines.slice(0, prefixCount)),
  );
}

/**
 * The differences between two texts: lines first, then the characters within changed lines. If
 * matching the lines times out, everything from the first difference to the last is one change.
 */
export function findChanges(original: string, current: string): Change[] {
  let remainingBudget = REFINEMENT_BUDGET;
  return findLineChanges(original, current).flatMap(hunk => {
    const { fromA, toA, fromB, toB } = hunk;
    const length = toA - fromA + toB - fromB;
    if (length > Math.min(MAX_REFINED_HUNK_LENGTH, remainingBudget)) return hunk;
    remainingBudget -= length;
    const changes = diffCharacters(original.slice(fromA, toA), current.slice(fromB, toB), {
      scanLimit: CHARACTER_SCAN_LIMIT,
    });
    return changes.map(
      change =>
        new Change(
          fromA + change.fromA,
          fromA + change.toA,
          fromB + change.fromB,
          fromB + change.toB,
        ),
    );
  });
}
