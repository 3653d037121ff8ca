/** A half-open range of UTF-16 offsets into the document text, whose line ends are all LF. */
export interface TextRange {
  readonly start: number;
  readonly end: number;
}

/**
 * Replaces the range `from` to `to` with `insert`. The changes of one edit are sorted, do not
 * overlap, and all use offsets into the text before the edit.
 */
export interface TextChange {
  readonly from: number;
  readonly to: number;
  readonly insert: string;
}

/** One undo step. `selection` uses offsets into the text after the edit. */
export interface TextEdit {
  readonly changes: readonly TextChange[];
  readonly selection?: TextRange;
}

export function applyTextChanges(text: string, changes: readonly TextChange[]): string {
  const parts: string[] = [];
  let offset = 0;
  for (const { from, to, insert } of changes) {
    parts.push(text.slice(offset, from), insert);
    offset = to;
  }
  parts.push(text.slice(offset));
  return parts.join('');
}
