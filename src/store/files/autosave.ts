import { documentReplaced } from '../document/documentSlice';
import { toastShown } from '../feedback/feedbackSlice';
import type { AsyncThunk, StartListening } from '../types';
import { updateDraft } from './drafts';

const AUTOSAVE_INTERVAL_MS = 10_000;

/** Brings the draft up to date with the store. A failure is shown and never thrown. */
export function autosaveDocument(): AsyncThunk {
  return async (dispatch, _getState, { enqueueFileTask }) => {
    try {
      await enqueueFileTask(() => dispatch(updateDraft()));
    } catch {
      dispatch(toastShown('The draft could not be stored. Save soon, or free some space.'));
    }
  };
}

/** The system may suspend the app before the editor replies, so the store's text goes first. */
export function autosaveBeforeSuspend(): AsyncThunk {
  return async (dispatch, _getState, { editor }) => {
    await Promise.all([dispatch(autosaveDocument()), editor.flushEdits()]);
    await dispatch(autosaveDocument());
  };
}

export function registerAutosave(startListening: StartListening): void {
  startListening({
    actionCreator: documentReplaced,
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      while (listener.getState().document.id !== '') {
        await listener.delay(AUTOSAVE_INTERVAL_MS);
        await listener.extra.editor.flushEdits();
        await listener.dispatch(autosaveDocument());
      }
    },
  });
}
