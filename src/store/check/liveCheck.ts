import { editApplied } from '../document/documentSlice';
import type { AsyncThunk, RootState, StartListening } from '../types';
import { schemasLoaded } from '../validation/validationSlice';
import { checkCompleted, checkFailed } from './checkSlice';

const CHECK_DELAY_MS = 300;

function hasCheckInputChanged(state: RootState, previous: RootState): boolean {
  return (
    state.document.version !== previous.document.version ||
    state.validation.loadedPlan !== previous.validation.loadedPlan ||
    state.validation.target !== previous.validation.target
  );
}

/** Checks the current text, against the schemas too if some are loaded. It never fetches. */
export function checkDocument(): AsyncThunk {
  return async (dispatch, getState, { engine, editor }) => {
    const state = getState();
    const { loadedPlan, target } = state.validation;
    try {
      const [syntax, validation] = await Promise.all([
        engine.call.checkSyntax(),
        loadedPlan && engine.call.runLiveValidation(target),
      ]);
      if (hasCheckInputChanged(getState(), state)) return;
      dispatch(checkCompleted({ version: state.document.version, syntax, validation }));
      editor.sendIssueMarkers();
    } catch {
      if (!hasCheckInputChanged(getState(), state)) dispatch(checkFailed());
    }
  };
}

export function registerLiveCheck(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previous) => hasCheckInputChanged(state, previous),
    effect: async (action, listener) => {
      listener.cancelActiveListeners();
      const isTyping = editApplied.match(action) && action.payload.origin === 'typing';
      // A Run validates as soon as its schemas are loaded, and the engine then reuses that result.
      const isRunning =
        schemasLoaded.match(action) && listener.getState().feedback.tasks.length > 0;
      if (isTyping || isRunning) await listener.delay(CHECK_DELAY_MS);
      await listener.dispatch(checkDocument());
    },
  });
}
