import { findLastIndexAtMost, findPartitionPoint } from '../binarySearch';
import type { NodeTable } from '../nodeTable';
import type { TextRange } from '../textChange';
import { type Field, getFieldText } from './field';
import { createSourceMap, type SourceMap, type SourceRange } from './fieldSourceMap';
import { createFieldPreview, type Preview } from './preview';

/** A row of a list of results. */
export interface Match {
  /** NO_NODE in a plain-text search. */
  readonly node: number;
  /** NO_ATTRIBUTE unless the match is in an attribute of `node`. */
  readonly attribute: number;
  readonly range: TextRange;
  readonly preview: Preview;
}

/** Matches of one field share one `field` object, so fields compare by identity. */
interface MatchLocation {
  readonly field: Field;
  readonly range: SourceRange;
}

interface OpenField {
  readonly field: Field;
  readonly text: string;
  readonly mapRange: SourceMap;
}

/** Bounds the matches that have to be found again to describe one. */
const MAX_MATCHES_PER_BLOCK = 256;

/**
 * The matches of a search, in document order. It stores where each block of matches starts, and
 * finds the matches of a block again on demand, so a million matches in one text stay small.
 */
export class SearchResult {
  private readonly blockFields: Field[] = [];
  /** Offsets into the decoded text of the field. */
  private readonly blockOffsets: number[] = [];
  /** The index of the first match of each block, and then the total. */
  private readonly firstMatchIndexes = [0];
  private openField: OpenField | null = null;
  private openBlock: { readonly block: number; readonly ranges: TextRange[] } | null = null;

  constructor(
    readonly table: NodeTable,
    private readonly pattern: RegExp,
    readonly isPlainText: boolean,
  ) {}

  get matchCount(): number {
    return this.firstMatchIndexes[this.blockFields.length];
  }

  /** Adds the next matches in `text` from `offset`. Returns the offset to continue from. */
  addBlock(field: Field, text: string, offset: number): number {
    let count = 0;
    this.pattern.lastIndex = offset;
    while (count < MAX_MATCHES_PER_BLOCK && this.pattern.test(text)) count++;
    if (count > 0) {
      this.firstMatchIndexes.push(this.matchCount + count);
      this.blockFields.push(field);
      this.blockOffsets.push(offset);
    }
    return count < MAX_MATCHES_PER_BLOCK ? text.length : this.pattern.lastIndex;
  }

  getMatch(index: number): Match {
    const [{ field, text, mapRange }, decodedRange] = this.loadMatch(index);
    const { start, end } = mapRange(decodedRange);
    const preview = createFieldPreview(this.table, field, text, decodedRange);
    return { node: field.node, attribute: field.attribute, range: { start, end }, preview };
  }

  getMatchLocation(index: number): MatchLocation {
    const [{ field, mapRange }, decodedRange] = this.loadMatch(index);
    return { field, range: mapRange(decodedRange) };
  }

  /** The index of the first match that starts at or after `offset`, or else `matchCount`. */
  findMatchIndex(offset: number): number {
    return findPartitionPoint(
      this.matchCount,
      index => this.getMatchLocation(index).range.start >= offset,
    );
  }

  private loadMatch(index: number): [field: OpenField, decodedRange: TextRange] {
    if (!(index >= 0 && index < this.matchCount)) {
      throw new RangeError(`index is ${index}, but matchCount is ${this.matchCount}.`);
    }
    const block = findLastIndexAtMost(this.firstMatchIndexes, index);
    const field = this.blockFields[block];
    if (this.openField?.field !== field) {
      const text = getFieldText(this.table, field);
      this.openField = { field, text, mapRange: createSourceMap(this.table, field, text) };
    }
    if (this.openBlock?.block !== block) {
      this.openBlock = { block, ranges: this.findBlockRanges(block, this.openField.text) };
    }
    return [this.openField, this.openBlock.ranges[index - this.firstMatchIndexes[block]]];
  }

  private findBlockRanges(block: number, text: string): TextRange[] {
    const { pattern } = this;
    const ranges: TextRange[] = [];
    pattern.lastIndex = this.blockOffsets[block];
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      if (ranges.push({ start: match.index, end: pattern.lastIndex }) === MAX_MATCHES_PER_BLOCK)
        break;
    }
    return ranges;
  }
}
