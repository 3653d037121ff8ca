import type { Job } from '../xml/job';
import { EngineDocument } from './engineDocument';
import type { SchemaReader } from './schemas/schemaLibrary';

/** What the engine asks of the app. It has no files and no network of its own. */
export interface EngineHost {
  readSchema: SchemaReader;
  /** From 0 to 1, for the running task. */
  reportProgress(progress: number): void;
}

const SLICE_MS = 12;
const PROGRESS_INTERVAL_MS = 100;

/** The state that the engine's services share, and the way that they run long jobs. */
export class EngineContext {
  document = new EngineDocument();
  private cancellationCount = 0;

  /** @param yieldToEventLoop resolves once waiting messages have been handled. */
  constructor(
    readonly host: EngineHost,
    private readonly yieldToEventLoop: () => Promise<void>,
  ) {}

  cancelTasks(): void {
    this.cancellationCount++;
  }

  /** Runs `job` in slices. Resolves with null if `shouldContinue` returns false between two. */
  async runInSlices<Result>(
    job: Job<Result>,
    shouldContinue: (progress: number) => boolean,
  ): Promise<Result | null> {
    let sliceEnd = Date.now() + SLICE_MS;
    for (let step = job.next(); ; step = job.next()) {
      if (step.done) return step.value;
      if (Date.now() < sliceEnd) continue;
      await this.yieldToEventLoop();
      if (!shouldContinue(step.value)) return null;
      sliceEnd = Date.now() + SLICE_MS;
    }
  }

  /** Runs a job that the user waits for, reporting its progress. Resolves with null if cancelled. */
  runTask<Result>(job: Job<Result>): Promise<Result | null> {
    const { cancellationCount } = this;
    let reportedAt = Date.now();
    return this.runInSlices(job, progress => {
      if (Date.now() - reportedAt >= PROGRESS_INTERVAL_MS) {
        reportedAt = Date.now();
        this.host.reportProgress(progress);
      }
      return this.cancellationCount === cancellationCount;
    });
  }
}
