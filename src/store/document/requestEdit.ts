import { exceedsSizeLimit } from '../../xml/encoding/documentSize';
import type { TextEdit } from '../../xml/textChange';
import { toastShown } from '../feedback/feedbackSlice';
import type { AsyncThunk } from '../types';
import { AppliedEdit, type EditOrigin } from './appliedEdit';
import { describeRefusedEdit } from './sizeLimit';

/**
 * Applies the edit that `computeEdit` works out for the current text, as one undo step. If a
 * keystroke gets in first, the edit is worked out again. Resolves with whether the text changed.
 */
export function requestEdit(
  computeEdit: () => TextEdit | null | Promise<TextEdit | null>,
  origin: EditOrigin = 'command',
): AsyncThunk<boolean> {
  return async (dispatch, getState, { editor }) => {
    const { loadCount } = getState().document;
    while (getState().document.loadCount === loadCount) {
      const { version } = getState().document;
      const textEdit = await computeEdit();
      const { document } = getState();
      if (document.version !== version) continue;
      if (!textEdit) return false;
      const edit = new AppliedEdit(document, textEdit, origin);
      if (origin === 'command' && exceedsSizeLimit(document.sizeBytes, edit.sizeBytes)) {
        dispatch(toastShown(describeRefusedEdit(edit.sizeBytes)));
        return false;
      }
      if (await editor.submitEdit(edit)) return true;
    }
    return false;
  };
}
