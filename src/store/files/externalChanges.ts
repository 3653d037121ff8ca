import { MAX_DOCUMENT_BYTES } from '../../xml/limits';
import {
  type DocumentContents,
  documentReloaded,
  type DocumentState,
  fileDiverged,
} from '../document/documentSlice';
import { toastShown } from '../feedback/feedbackSlice';
import { askUser } from '../feedback/prompts';
import type { AsyncThunk } from '../types';
import { autosaveDocument } from './autosave';
import { areBytesEqual, decodeKnownFile } from './fileContents';

function decodeIfPossible(fileBytes: Uint8Array, encoding: string): DocumentContents | null {
  try {
    return decodeKnownFile(fileBytes, encoding);
  } catch {
    return null;
  }
}

/** Whether the file's `bytes` are neither what the app last saw nor what a failed write left. */
export function isExternalChange(
  { fileBytes, failedWriteBytes }: DocumentState,
  bytes: Uint8Array,
): boolean {
  if (fileBytes && areBytesEqual(bytes, fileBytes)) return false;
  return !failedWriteBytes || !areBytesEqual(bytes, failedWriteBytes.subarray(0, bytes.length));
}

/**
 * Handles a file that another app changed to `fileBytes`: reloads an unmodified document, and asks
 * about a modified one. Resolves with whether the user chose `keepLabel`.
 */
export function resolveExternalChange(
  fileBytes: Uint8Array,
  keepLabel: string,
): AsyncThunk<boolean> {
  return async (dispatch, getState) => {
    const { name, text, fileFormat, isModified, loadCount } = getState().document;
    const contents = decodeIfPossible(fileBytes, fileFormat.encoding);
    if (isModified || !contents) {
      const choice = await dispatch(
        askUser({
          title: 'Changed by another app',
          message: contents
            ? `${name} has changed since you opened it. Reloading discards your unsaved changes.`
            : `${name} has changed since you opened it, and its new contents cannot be opened here.`,
          choices: contents ? [keepLabel, 'Reload', 'Cancel'] : [keepLabel, 'Cancel'],
          comparison: contents
            ? { originalLabel: 'The file now', original: contents.text, current: text }
            : undefined,
        }),
      );
      if (getState().document.loadCount !== loadCount) return false;
      if (choice === keepLabel) dispatch(fileDiverged(fileBytes));
      if (choice !== 'Reload' || !contents) return choice === keepLabel;
    }
    dispatch(documentReloaded(contents));
    dispatch(toastShown(`Reloaded ${name}, which another app changed.`));
    await dispatch(autosaveDocument());
    return false;
  };
}

/** Runs when the app returns to the foreground. */
export function checkForExternalChange(): AsyncThunk {
  return async (dispatch, getState, { platform, editor }) => {
    const { handle, fileBytes, isSaving } = getState().document;
    if (!handle || isSaving) return;
    // A file that cannot be read now is reported by Save, where it matters.
    const file = await platform.userFiles.readFile(handle, MAX_DOCUMENT_BYTES).catch(() => null);
    if (!file || !isExternalChange(getState().document, file.bytes)) return;
    await editor.flushEdits();
    const { document, feedback } = getState();
    const isBusy = document.isSaving || feedback.prompts.length > 0;
    if (!isBusy && document.fileBytes === fileBytes)
      await dispatch(resolveExternalChange(file.bytes, 'Keep mine'));
  };
}
