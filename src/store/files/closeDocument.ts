import { documentReplaced, NO_DOCUMENT, savingChanged } from '../document/documentSlice';
import { toastShown } from '../feedback/feedbackSlice';
import { askUser } from '../feedback/prompts';
import type { AsyncThunk } from '../types';
import { closeSheet } from '../view/viewCommands';
import { waitForAction } from '../waitForAction';
import { getSavedComparison } from './compareCommands';
import { discardDraft } from './drafts';
import { saveDocument } from './saveDocument';

/** Resolves with true once the document is saved, or the user has chosen to discard its changes. */
function confirmClose(): AsyncThunk<boolean> {
  return async (dispatch, getState, { editor }) => {
    if (!(await dispatch(closeSheet()))) return false;
    await editor.flushEdits();
    if (getState().document.isSaving) await dispatch(waitForAction(savingChanged.match));
    const { document } = getState();
    if (!document.isModified) return true;
    const choice = await dispatch(
      askUser({
        title: 'Save changes?',
        message: `${document.name} has unsaved changes.`,
        choices: ['Save', 'Discard', 'Cancel'],
        comparison: getSavedComparison(document),
      }),
    );
    if (choice !== 'Save') return choice === 'Discard';
    await dispatch(saveDocument());
    return !getState().document.isModified;
  };
}

/** Every way out of a document goes through this. Resolves with whether it is closed. */
export function closeDocument(): AsyncThunk<boolean> {
  return (dispatch, getState, { navigator, enqueueClose }) =>
    enqueueClose(async () => {
      const { id } = getState().document;
      if (id === '') return true;
      if (!(await dispatch(confirmClose()))) return false;
      dispatch(documentReplaced(NO_DOCUMENT));
      navigator.showHome();
      await dispatch(discardDraft(id)).catch(() =>
        dispatch(toastShown('The draft could not be deleted.')),
      );
      return true;
    });
}
