import type { Job } from '../job';

const ITEMS_PER_SLICE = 1024;

/** Calls `processSlice` for consecutive slices of `items`, and yields after each. */
export function* processInSlices<Item>(
  items: readonly Item[],
  processSlice: (slice: Item[]) => void,
): Job<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_SLICE) {
    const end = Math.min(start + ITEMS_PER_SLICE, items.length);
    processSlice(items.slice(start, end));
    yield end / items.length;
  }
}

/** Runs `job` as one phase of a longer job, in which it covers the progress from `start` to `end`. */
export function* runPhase<Result>(job: Job<Result>, start: number, end: number): Job<Result> {
  let step = job.next();
  for (; !step.done; step = job.next()) yield start + step.value * (end - start);
  return step.value;
}
