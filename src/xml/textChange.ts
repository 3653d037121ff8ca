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

const MAX_SEPARATE_CHANGES = 100;

/** CodeMirror takes seconds over thousands of small changes, and little time over one large one. */
export function mergeManyChanges(
  text: string,
  changes: readonly TextChange[],
): readonly TextChange[] {
  if (changes.length <= MAX_SEPARATE_CHANGES) return changes;
  const { from } = changes[0];
  const { to } = changes[changes.length - 1];
  return [{ from, to, insert: applyTextChanges(text.slice(0, to), changes).slice(from) }];
}
