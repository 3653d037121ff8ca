import type { Job } from '../job';
import { runPhase } from './slices';

type Comparator<Item> = (left: Item, right: Item) => number;

const RUN_LENGTH = 1024;
const ITEMS_PER_MERGE_SLICE = 8192;

/** Merges two sorted arrays, a slice at a time. */
class Merger<Item> {
  readonly output: Item[] = [];
  private leftIndex = 0;
  private rightIndex = 0;

  constructor(
    private readonly left: readonly Item[],
    private readonly right: readonly Item[],
    private readonly compare: Comparator<Item>,
  ) {}

  mergeSlice(): void {
    const { left, right, output, compare } = this;
    const end = Math.min(output.length + ITEMS_PER_MERGE_SLICE, left.length + right.length);
    while (output.length < end) {
      const takesLeft =
        this.rightIndex === right.length ||
        (this.leftIndex < left.length &&
          compare(left[this.leftIndex], right[this.rightIndex]) <= 0);
      output.push(takesLeft ? left[this.leftIndex++] : right[this.rightIndex++]);
    }
  }
}

/** A stable sort that can pause, unlike `Array.sort`, which collates 100,000 rows in one go. */
export function* sortInSlices<Item>(
  items: readonly Item[],
  compare: Comparator<Item>,
): Job<Item[]> {
  if (items.length <= RUN_LENGTH) return [...items].sort(compare);
  // Each level of the recursion makes about as many comparisons as the others.
  const mergeStart = 1 - 1 / Math.log2(items.length);
  const middle = items.length >>> 1;
  const left = yield* runPhase(sortInSlices(items.slice(0, middle), compare), 0, mergeStart / 2);
  const right = yield* runPhase(
    sortInSlices(items.slice(middle), compare),
    mergeStart / 2,
    mergeStart,
  );
  const merger = new Merger(left, right, compare);
  while (merger.output.length < items.length) {
    yield mergeStart + ((1 - mergeStart) * merger.output.length) / items.length;
    merger.mergeSlice();
  }
  return merger.output;
}
