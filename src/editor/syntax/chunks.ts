import type { ChangeDesc, Text } from '@codemirror/state';
import type { TextRange } from '../../xml/textChange';
import type { TokenizerState } from '../../xml/tokenizer/tokenizer';
import type { Token } from './tokens';

/** What the text of a chunk means to the rest of the document, when entered in `entryState`. */
export interface ChunkSummary {
  readonly entryState: TokenizerState;
  readonly exitState: TokenizerState;
  /** The tags without a partner in the chunk, with offsets relative to the chunk. */
  readonly unpairedTags: readonly Token[];
}

/** A range of the document that can be tokenized alone, given the state at its start. */
export interface Chunk extends TextRange {
  /** A cache, the latest entry first. It lasts until the text of the chunk changes. */
  readonly summaries: ChunkSummary[];
}

const CHUNK_LENGTH = 4096;
/** Whether an offset is a safe boundary depends on this many characters on each side of it. */
const BOUNDARY_MARGIN = 512;

/** An offset at or shortly after `offset` that is inside neither a delimiter nor a tag's name. */
function findBoundary(text: Text, offset: number): number {
  const match = /[<> \t\n]/.exec(text.sliceString(offset, offset + 2 * BOUNDARY_MARGIN));
  if (!match) return offset + BOUNDARY_MARGIN;
  return offset + match.index + (match[0] === '>' ? 1 : 0);
}

export function splitIntoChunks(text: Text, from: number, to: number): Chunk[] {
  const chunks: Chunk[] = [];
  let start = from;
  while (start < to) {
    const end = to - start < 1.5 * CHUNK_LENGTH ? to : findBoundary(text, start + CHUNK_LENGTH);
    chunks.push({ start, end, summaries: [] });
    start = end;
  }
  return chunks;
}

/** The chunks of `newText`. Those that `changes` leave alone keep their summaries. */
export function updateChunks(
  chunks: readonly Chunk[],
  changes: ChangeDesc,
  newText: Text,
): Chunk[] {
  const updatedChunks: Chunk[] = [];
  let coveredEnd = 0;
  for (const chunk of chunks) {
    if (changes.touchesRange(chunk.start - BOUNDARY_MARGIN, chunk.end + BOUNDARY_MARGIN)) continue;
    const start = changes.mapPos(chunk.start);
    if (coveredEnd < start) updatedChunks.push(...splitIntoChunks(newText, coveredEnd, start));
    coveredEnd = start + chunk.end - chunk.start;
    updatedChunks.push({ start, end: coveredEnd, summaries: chunk.summaries });
  }
  return updatedChunks.concat(splitIntoChunks(newText, coveredEnd, newText.length));
}
