/** 1-based. The column counts UTF-16 code units. */
export interface Position {
  readonly line: number;
  readonly column: number;
}

/** The last index below `length` whose value is at most `target`, or -1. `values` is sorted. */
export function findLastIndexAtMost(
  values: ArrayLike<number>,
  target: number,
  length: number = values.length,
): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (values[middle] <= target) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** Converts offsets to positions. It scans the text only as far as the offsets requested. */
export class LineIndex {
  private readonly text: string;
  private readonly lineStarts = [0];

  constructor(text: string) {
    this.text = text;
  }

  getPosition(offset: number): Position {
    const { text, lineStarts } = this;
    let lineStart = lineStarts[lineStarts.length - 1];
    while (lineStart <= offset) {
      const lineEnd = text.indexOf('\n', lineStart);
      lineStart = lineEnd < 0 ? Infinity : lineEnd + 1;
      lineStarts.push(lineStart);
    }
    const index = findLastIndexAtMost(lineStarts, offset);
    return { line: index + 1, column: offset - lineStarts[index] + 1 };
  }
}
