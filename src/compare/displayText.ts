import { Text } from '@codemirror/state';
import { CharCode } from '../xml/characters';

/**
 * A text whose long lines are broken into rows. The comparison shows, collapses and steps through
 * whole rows, so a minified document would otherwise be one change.
 */
export interface DisplayText {
  /** Has a line for each row. */
  readonly text: Text;
  /** For each row, the 1-based number of the line that it starts, or null if it continues one. */
  readonly lineNumbers: readonly (number | null)[];
}

/** An invisible character. It ends a row that continues, which so differs from a whole line. */
const CONTINUATION_MARK = '\u2060';

const MAX_UNBROKEN_LENGTH = 400;
const MIN_ROW_LENGTH = 40;
const MAX_ROW_LENGTH = 1000;
/** A row ends at one in this many spaces, or one in this many letters. */
const SPACE_BREAK_INTERVAL = 11;
const LETTER_BREAK_INTERVAL = 251;
/** May continue the delimiter that ends some markup, or a surrogate pair. */
const UNBREAKABLE_CHARACTER = /[-\]>\udc00-\udfff]/;

/**
 * Breaks text that has no adjacent tags. A hash of the preceding 32 characters chooses the breaks,
 * so that an insertion does not shift the rows after it.
 */
function breakByContent(text: string): string[] {
  const rows: string[] = [];
  let rowStart = 0;
  let wordStart = 0;
  let hash = 0;
  for (let offset = 1; offset < text.length; offset++) {
    const previousCode = text.charCodeAt(offset - 1);
    hash = ((hash << 1) + previousCode) >>> 0;
    const followsSpace = previousCode === CharCode.Space;
    if (followsSpace || previousCode === CharCode.LessThan) wordStart = offset;
    const isInLongWord =
      offset - wordStart > MAX_UNBROKEN_LENGTH && !UNBREAKABLE_CHARACTER.test(text[offset]);
    if (offset - rowStart < MIN_ROW_LENGTH || !(followsSpace || isInLongWord)) continue;
    const interval = followsSpace ? SPACE_BREAK_INTERVAL : LETTER_BREAK_INTERVAL;
    if (hash % interval !== 0 && offset - rowStart < MAX_ROW_LENGTH) continue;
    rows.push(text.slice(rowStart, offset));
    rowStart = offset;
  }
  return [...rows, text.slice(rowStart)];
}

function breakLine(line: string): string[] {
  if (line.length <= MAX_UNBROKEN_LENGTH) return [line];
  // Before each node, and before an end tag that follows another tag.
  const rows = line.replace(/\S(?=\s*<[^/])|>(?=<)/g, '$&\n').split('\n');
  return rows.flatMap(row => (row.length <= MAX_UNBROKEN_LENGTH ? row : breakByContent(row)));
}

export function createDisplayText(source: string): DisplayText {
  const rows: string[] = [];
  const lineNumbers: (number | null)[] = [];
  source.split('\n').forEach((line, lineIndex) => {
    const lineRows = breakLine(line);
    lineRows.forEach((row, rowIndex) => {
      rows.push(rowIndex < lineRows.length - 1 ? row + CONTINUATION_MARK : row);
      lineNumbers.push(rowIndex === 0 ? lineIndex + 1 : null);
    });
  });
  return { text: Text.of(rows), lineNumbers };
}

/** Restores the source of a part of a display text. */
export function removeRowBreaks(text: string): string {
  return text.split(`${CONTINUATION_MARK}\n`).join('');
}
