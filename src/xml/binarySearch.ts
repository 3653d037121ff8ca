/** The first index below `length` that satisfies `predicate`, as all later ones must, or `length`. */
export function findPartitionPoint(length: number, predicate: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The index of the first item that satisfies `predicate`, which all later items must satisfy too. */
export function findFirstIndex<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  return findPartitionPoint(items.length, index => predicate(items[index]));
}

/** The last index below `length` whose value is at most `target`, or -1. `values` is sorted. */
export function findLastIndexAtMost(
  values: ArrayLike<number>,
  target: number,
  length: number = values.length,
): number {
  return findPartitionPoint(length, index => values[index] > target) - 1;
}
