import { editApplied } from '../document/documentSlice';
import type { AsyncThunk, StartListening } from '../types';
import { checkCompleted, checkFailed } from './checkSlice';

const CHECK_DELAY_MS = 300;

/** Checks the current text, against the schemas too if some are loaded. It never fetches. */
export function checkDocument(): AsyncThunk {
  return async (dispatch, getState, { engine, editor }) => {
    const {
      document,
      validation: { loadedPlan, target },
    } = getState();
    try {
      const [syntax, validation] = await Promise.all([
        engine.call.checkSyntax(),
        loadedPlan && engine.call.runLiveValidation(target),
      ]);
      if (getState().document.version !== document.version) return;
      dispatch(checkCompleted({ version: document.version, syntax, validation }));
      editor.sendIssueMarkers();
    } catch {
      if (getState().document.version === document.version) dispatch(checkFailed());
    }
  };
}

export function registerLiveCheck(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previous) => state.document.version !== previous.document.version,
    effect: async (action, listener) => {
      listener.cancelActiveListeners();
      if (editApplied.match(action) && action.payload.origin === 'typing')
        await listener.delay(CHECK_DELAY_MS);
      await listener.dispatch(checkDocument());
    },
  });
}
