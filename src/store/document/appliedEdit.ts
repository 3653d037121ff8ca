import { ChangeSet, MapMode, Text } from '@codemirror/state';
import type { NodeAnchor } from '../../engine/nodeAnchor';
import { getOrInsert } from '../../xml/collections';
import { type MeasuredText, measureEditedDocument } from '../../xml/encoding/documentSize';
import { findLastIndexAtMost } from '../../xml/binarySearch';
import type { TextChange, TextEdit, TextRange } from '../../xml/textChange';

/** Consecutive `typing` edits share an undo step. A `command` is always a step of its own. */
export type EditOrigin = 'typing' | 'command' | 'undo' | 'redo';

export function createText(text: string): Text {
  return Text.of(text.split('\n'));
}

/** The start of `text`, then the offset of each `<`. */
function findMarkupOffsets(text: string): number[] {
  const offsets = [0];
  for (let index = text.indexOf('<'); index >= 0; index = text.indexOf('<', index + 1))
    offsets.push(index);
  return offsets;
}

/** An edit together with the texts on both sides of it, so that any slice can map its offsets. */
export class AppliedEdit implements TextEdit {
  readonly changes: readonly TextChange[];
  readonly changeSet: ChangeSet;
  readonly textBefore: Text;
  readonly selectionBefore: TextRange;
  readonly text: Text;
  readonly sizeBytes: number;
  readonly selection: TextRange;
  readonly at = Date.now();
  private readonly markupOffsets = new Map<TextChange, { before: number[]; after: number[] }>();

  constructor(
    before: MeasuredText & { readonly selection: TextRange },
    edit: TextEdit,
    readonly origin: EditOrigin,
  ) {
    this.changes = edit.changes;
    this.changeSet = ChangeSet.of(edit.changes, before.text.length, '\n');
    this.textBefore = before.text;
    this.selectionBefore = before.selection;
    this.text = this.changeSet.apply(before.text);
    this.sizeBytes = measureEditedDocument(before, this.changeSet, this.text);
    this.selection = edit.selection ?? this.mapRange(before.selection);
  }

  /** Where the character at `offset` is after the edit, or null if it was deleted. */
  mapOffset(offset: number): number | null {
    const mapped = this.changeSet.mapPos(offset, 1, MapMode.TrackAfter);
    if (mapped !== null) return mapped;
    const change = this.changes.find(({ from, to }) => from <= offset && offset < to);
    if (!change) return null;
    return this.mapMovedOffset(change, offset) ?? this.mapRewrittenOffset(change, offset);
  }

  mapRange<Range extends TextRange>(range: Range): Range {
    const { start, end } = range;
    const mappedStart = this.mapOffset(start) ?? this.changeSet.mapPos(start);
    const mappedEnd = this.mapOffset(end) ?? this.changeSet.mapPos(end);
    return { ...range, start: mappedStart, end: Math.max(mappedStart, mappedEnd) };
  }

  /** Null if the anchored node was deleted. */
  mapAnchor<Anchor extends NodeAnchor>(anchor: Anchor | null): Anchor | null {
    const start = anchor && this.mapOffset(anchor.start);
    return anchor && start !== null ? { ...anchor, start } : null;
  }

  /** Follows text that one of two changes removes and the other inserts, as moving a node does. */
  private mapMovedOffset(change: TextChange, offset: number): number | null {
    const target = this.changes.length === 2 && this.changes.find(other => other !== change);
    if (!target || target.insert !== this.textBefore.sliceString(change.from, change.to))
      return null;
    return this.changeSet.mapPos(target.from, -1) + offset - change.from;
  }

  /**
   * Format, Minify and Replace all are one large replacement that keeps every tag, so an offset
   * inside it follows the tag with the same ordinal.
   */
  private mapRewrittenOffset(change: TextChange, offset: number): number | null {
    const { before, after } = getOrInsert(this.markupOffsets, change, () => ({
      before: findMarkupOffsets(this.textBefore.sliceString(change.from, change.to)),
      after: findMarkupOffsets(change.insert),
    }));
    if (change.insert === '' || before.length !== after.length) return null;
    const index = findLastIndexAtMost(before, offset - change.from);
    const distance = offset - change.from - before[index];
    const relativeOffset = Math.min(
      after[index] + distance,
      after[index + 1] ?? change.insert.length,
    );
    return this.changeSet.mapPos(change.from, -1) + relativeOffset;
  }
}
