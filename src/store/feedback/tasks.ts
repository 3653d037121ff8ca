import { nanoid } from '@reduxjs/toolkit';
import type { AppThunk, AsyncThunk } from '../types';
import { taskEnded, taskStarted } from './feedbackSlice';

/** Shows progress under `label` while `work` runs. */
export function showProgress<Result>(
  label: string,
  work: () => Promise<Result>,
): AsyncThunk<Result> {
  return async dispatch => {
    const id = nanoid();
    dispatch(taskStarted({ id, label, isCancellable: false }));
    try {
      return await work();
    } finally {
      dispatch(taskEnded(id));
    }
  };
}

export function cancelEngineTask(): AppThunk {
  return (_dispatch, _getState, { engine }) => engine.cancelTask();
}

/**
 * Runs `work` in the engine with progress and a Cancel button, replacing any earlier engine task.
 * Resolves with null as soon as it is cancelled.
 */
export function runEngineTask<Result>(
  label: string,
  work: (signal: AbortSignal) => Promise<Result>,
): AsyncThunk<Result | null> {
  return async (dispatch, _getState, { engine }) => {
    const id = nanoid();
    const signal = engine.startTask();
    const cancellation = new Promise<null>(resolve =>
      signal.addEventListener('abort', () => resolve(null)),
    );
    dispatch(taskStarted({ id, label, isCancellable: true }));
    try {
      const result = engine
        .waitForCancellation()
        .then(() => (signal.aborted ? null : work(signal)));
      return await Promise.race([cancellation, result]);
    } finally {
      engine.finishTask(signal);
      dispatch(taskEnded(id));
    }
  };
}
