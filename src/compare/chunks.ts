import { type Chunk, getChunks } from '@codemirror/merge';
import type { EditorState } from '@codemirror/state';
import { findFirstIndex } from '../xml/binarySearch';
import type { TextRange } from '../xml/textChange';

/** A longer change is a rewrite, and emphasizing all of it would point at nothing. */
const MAX_EMPHASIZED_LENGTH = 200;

/** The runs of changed lines, in order. */
export function listChunks(state: EditorState): readonly Chunk[] {
  return getChunks(state)?.chunks ?? [];
}

/** The chunks with a line in the given range of the current text. */
export function findChunksBetween(state: EditorState, from: number, to: number): Chunk[] {
  const chunks = listChunks(state);
  return chunks.slice(
    findFirstIndex(chunks, ({ toB }) => toB > from),
    findFirstIndex(chunks, ({ fromB }) => fromB > to),
  );
}

/** The words that differ within the lines of `chunk`, in the original text (A) or the current (B). */
export function getEmphasizedRanges(chunk: Chunk, side: 'A' | 'B'): TextRange[] {
  if (chunk.fromA === chunk.toA || chunk.fromB === chunk.toB) return [];
  const chunkStart = chunk[`from${side}`];
  return chunk.changes
    .map(change => ({
      start: chunkStart + Math.max(0, change[`from${side}`]),
      end: chunkStart + change[`to${side}`],
    }))
    .filter(({ start, end }) => start < end && end - start <= MAX_EMPHASIZED_LENGTH);
}
