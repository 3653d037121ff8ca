import { type ChangeDesc, StateField, type Text } from '@codemirror/state';
import {
  INITIAL_TOKENIZER_STATE,
  Tokenizer,
  TokenizerMode,
  type TokenizerState,
} from '../../xml/tokenizer/tokenizer';
import { findFirstIndex } from '../../xml/binarySearch';
import { type Chunk, type ChunkSummary, splitIntoChunks, updateChunks } from './chunks';
import { isTag, pairTags, type Token } from './tokens';

/** With two, closing a comment that was opened above a chunk finds its earlier summary again. */
const MAX_SUMMARIES_PER_CHUNK = 2;

function isSameState(first: TokenizerState, second: TokenizerState): boolean {
  return (
    first.mode === second.mode &&
    first.tagName === second.tagName &&
    first.terminator === second.terminator &&
    first.isInSubset === second.isInSubset
  );
}

function filterByName(tags: readonly Token[], tagName: string | undefined): Token[] {
  return tags.filter(tag => tagName === undefined || tag.tagName === tagName);
}

function readTokens(
  tokenizer: Tokenizer,
  baseOffset: number,
  shouldInclude: (token: Pick<Token, 'kind' | 'start' | 'end'>) => boolean,
): Token[] {
  const tokens: Token[] = [];
  let isNodeStart = tokenizer.mode === TokenizerMode.Content;
  while (tokenizer.readToken()) {
    if (shouldInclude(tokenizer)) {
      const { kind, start, end, tagName } = tokenizer;
      tokens.push({ kind, start: baseOffset + start, end: baseOffset + end, tagName, isNodeStart });
    }
    isNodeStart = tokenizer.mode === TokenizerMode.Content;
  }
  return tokens;
}

/**
 * Random access to the tokens of a document. A query tokenizes the chunks that it asks about and
 * passes over the others by their summaries, which are computed once and survive edits elsewhere.
 */
export class SyntaxIndex {
  /** The summaries that apply to this version of the text, for as many chunks as were needed. */
  private readonly summaries: ChunkSummary[] = [];

  constructor(
    private readonly text: Text,
    private readonly chunks: readonly Chunk[] = splitIntoChunks(text, 0, text.length),
  ) {}

  applyChanges(changes: ChangeDesc, newText: Text): SyntaxIndex {
    return new SyntaxIndex(newText, updateChunks(this.chunks, changes, newText));
  }

  /** The state after the text before `offset`, whatever follows it. */
  getStateAt(offset: number): TokenizerState {
    if (offset === 0) return INITIAL_TOKENIZER_STATE;
    const tokenizer = this.createTokenizer(this.findChunkIndex(offset - 1), offset);
    while (tokenizer.readToken()) continue;
    return tokenizer.getState();
  }

  /** The tokens that overlap or touch the range. A token that spans chunks comes in parts. */
  getTokens(from: number, to: number): Token[] {
    const tokens: Token[] = [];
    for (let index = this.findChunkIndex(from); index < this.chunks.length; index++) {
      const chunkStart = this.chunks[index].start;
      if (chunkStart > to) break;
      const chunkTokens = readTokens(
        this.createTokenizer(index),
        chunkStart,
        ({ start, end }) => chunkStart + end >= from && chunkStart + start <= to,
      );
      tokens.push(...chunkTokens);
    }
    return tokens;
  }

  /** The tags named `tagName` from `offset` on. Omits pairs that lie within one later chunk. */
  *iterateTagsAfter(offset: number, tagName: string): Generator<Token> {
    const firstIndex = this.findChunkIndex(offset);
    if (firstIndex === this.chunks.length) return;
    yield* this.getAllTags(firstIndex, tagName).filter(({ start }) => start >= offset);
    for (let index = firstIndex + 1; index < this.chunks.length; index++) {
      yield* this.getUnpairedTags(index, tagName);
    }
  }

  /** Like `iterateTagsAfter`, backwards from `offset`. Without `tagName`, tags of every name. */
  *iterateTagsBefore(offset: number, tagName?: string): Generator<Token> {
    if (offset === 0) return;
    const firstIndex = this.findChunkIndex(offset - 1);
    const nearestTags = this.getAllTags(firstIndex, tagName).filter(({ start }) => start < offset);
    yield* nearestTags.reverse();
    for (let index = firstIndex - 1; index >= 0; index--) {
      yield* this.getUnpairedTags(index, tagName).reverse();
    }
  }

  /** The chunk with the character at `offset`. At the end of the text, the number of chunks. */
  private findChunkIndex(offset: number): number {
    return findFirstIndex(this.chunks, ({ end }) => end > offset);
  }

  private createTokenizer(index: number, end = this.chunks[index].end): Tokenizer {
    const chunkText = this.text.sliceString(this.chunks[index].start, end);
    return new Tokenizer(chunkText, this.getEntryState(index));
  }

  private getAllTags(index: number, tagName?: string): Token[] {
    const tags = readTokens(this.createTokenizer(index), this.chunks[index].start, isTag);
    return filterByName(tags, tagName);
  }

  private getUnpairedTags(index: number, tagName?: string): Token[] {
    const { start } = this.chunks[index];
    const tags = filterByName(this.getSummary(index).unpairedTags, tagName);
    return tags.map(tag => ({ ...tag, start: start + tag.start, end: start + tag.end }));
  }

  private getEntryState(index: number): TokenizerState {
    return index === 0 ? INITIAL_TOKENIZER_STATE : this.getSummary(index - 1).exitState;
  }

  private getSummary(index: number): ChunkSummary {
    while (this.summaries.length <= index) {
      this.summaries.push(this.summarizeChunk(this.summaries.length));
    }
    return this.summaries[index];
  }

  private summarizeChunk(index: number): ChunkSummary {
    const entryState = this.getEntryState(index);
    const cache = this.chunks[index].summaries;
    const cachedSummary = cache.find(summary => isSameState(summary.entryState, entryState));
    if (cachedSummary) return cachedSummary;

    const tokenizer = this.createTokenizer(index);
    const tags = readTokens(tokenizer, 0, isTag);
    const partners = pairTags(tags);
    const unpairedTags = tags.filter(tag => !partners.has(tag));
    cache.unshift({ entryState, exitState: tokenizer.getState(), unpairedTags });
    cache.splice(MAX_SUMMARIES_PER_CHUNK);
    return cache[0];
  }
}

export const syntaxIndexField = StateField.define<SyntaxIndex>({
  create: state => new SyntaxIndex(state.doc),
  update: (index, { docChanged, changes, newDoc }) =>
    docChanged ? index.applyChanges(changes, newDoc) : index,
});
