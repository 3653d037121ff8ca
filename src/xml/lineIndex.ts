import { findLastIndexAtMost } from './binarySearch';

/** 1-based. The column counts UTF-16 code units. */
export interface Position {
  readonly line: number;
  readonly column: number;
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
