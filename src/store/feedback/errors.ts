import { DisconnectedError } from '../../bridge/rpc';
import type { AppThunk } from '../types';
import { toastShown } from './feedbackSlice';

export function getErrorMessage(error: unknown): string {
  if (error instanceof DisconnectedError)
    return 'That stopped before it finished. Your text is unchanged.';
  return error instanceof Error ? error.message : String(error);
}

export function reportError(error: unknown): AppThunk {
  return dispatch => {
    dispatch(toastShown(getErrorMessage(error)));
  };
}
