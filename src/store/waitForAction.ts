import { addListener, type UnknownAction } from '@reduxjs/toolkit';
import type { AsyncThunk } from './types';

/** Resolves with the next action for which `isMatch` is true. */
export function waitForAction<Action extends UnknownAction>(
  isMatch: (action: UnknownAction) => action is Action,
): AsyncThunk<Action> {
  return dispatch =>
    new Promise(resolve => {
      dispatch(
        addListener({
          predicate: isMatch,
          effect: (action, listener) => {
            listener.unsubscribe();
            resolve(action);
          },
        }),
      );
    });
}
