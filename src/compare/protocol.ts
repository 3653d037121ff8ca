import type { EditorOptions } from '../editor/protocol';

export interface ComparisonPosition {
  readonly changeCount: number;
  /** 0-based index of the change in view. */
  readonly changeIndex: number;
}

/** Calls from the app to the comparison page, a read-only unified view of two texts. */
export interface CompareApi {
  setOptions(options: EditorOptions): void;
  /** Shows what changed from `original` to `current`, scrolled to the first change. */
  showComparison(original: string, current: string): ComparisonPosition;
  /** Moves to the next (1) or previous (-1) change, wrapping around. */
  moveToChange(direction: 1 | -1): ComparisonPosition;
}
