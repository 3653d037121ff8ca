/** Long work that yields its progress, from 0 to 1, wherever it can be paused or abandoned. */
export type Job<Result> = Generator<number, Result>;

export function runJob<Result>(job: Job<Result>): Result {
  let step = job.next();
  while (!step.done) step = job.next();
  return step.value;
}
