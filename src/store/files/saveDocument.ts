import { FileAccessError, type FileHandle, type UserFiles } from '../../platform/files';
import { LINE_ENDING_NAMES } from '../../xml/encoding/fileFormat';
import { MAX_DOCUMENT_BYTES } from '../../xml/limits';
import { documentSaved, savingChanged, writeFailed } from '../document/documentSlice';
import { getErrorMessage } from '../feedback/errors';
import { toastShown } from '../feedback/feedbackSlice';
import { askUser } from '../feedback/prompts';
import { showProgress } from '../feedback/tasks';
import { addRecentFile } from '../library/libraryCommands';
import type { AsyncThunk } from '../types';
import { autosaveDocument } from './autosave';
import { deleteDraft, getBackupIdPrefix, storeBackup, updateDraft } from './drafts';
import { type EncodedText, encodeOutput } from './encodeOutput';
import { isExternalChange, resolveExternalChange } from './externalChanges';
import { areBytesEqual } from './fileContents';

export const XML_MIME_TYPE = 'text/xml';

/** A failure to write or delete a draft never fails a save. */
function ignoreDraftError(): null {
  return null;
}

/** Whether the system refused access, and so left the file as it was. */
function isAccessRefused(error: unknown): boolean {
  return error instanceof FileAccessError && error.reason !== 'unavailable';
}

async function verifyFile(
  userFiles: UserFiles,
  handle: FileHandle,
  expected: Uint8Array,
): Promise<void> {
  const { bytes } = await userFiles.readFile(handle, expected.length);
  if (!areBytesEqual(bytes, expected)) throw new Error('The file does not hold what was written.');
}

/** Must run inside the file queue. */
function completeSave(handle: FileHandle, { text, bytes }: EncodedText): AsyncThunk {
  return async (dispatch, getState, { platform }) => {
    const { document, library, validation } = getState();
    const lineEndingNote =
      document.hasMixedLineEndings && bytes !== document.fileBytes
        ? ` Its mixed line ends are now all ${LINE_ENDING_NAMES[document.fileFormat.lineEnding]}.`
        : '';
    dispatch(documentSaved({ handle, savedText: text, fileBytes: bytes }));
    dispatch(addRecentFile({ handle, sizeBytes: bytes.length, schemaChoice: validation.choice }));
    await dispatch(updateDraft()).catch(ignoreDraftError);
    // A backup that another document left may be the only copy of the file's old contents.
    for (const { id, kind, uri } of library.drafts) {
      if (kind === 'backup' && uri === handle.uri && id.startsWith(getBackupIdPrefix(document.id)))
        await dispatch(deleteDraft(id)).catch(ignoreDraftError);
    }
    dispatch(toastShown(platform.userFiles.describeSave(handle) + lineEndingNote));
  };
}

/** The write truncates first, so both versions are stored until it is read back. */
function overwriteFile(handle: FileHandle, output: EncodedText, oldBytes: Uint8Array): AsyncThunk {
  return (dispatch, getState, { platform: { userFiles }, enqueueFileTask }) =>
    enqueueFileTask(async () => {
      await dispatch(updateDraft()).catch(ignoreDraftError);
      // After a failed write the file holds a fragment, and the earlier backup is the one to keep.
      const isIntact = getState().document.failedWriteBytes === null && oldBytes.length > 0;
      const backupId = isIntact
        ? await dispatch(storeBackup(oldBytes)).catch(ignoreDraftError)
        : null;
      let isWritten = false;
      try {
        await userFiles.writeFile(handle, output.bytes);
        isWritten = true;
        await verifyFile(userFiles, handle, output.bytes);
      } catch (error) {
        if (isWritten || !isAccessRefused(error)) dispatch(writeFailed(output.bytes));
        else if (backupId !== null) await dispatch(deleteDraft(backupId)).catch(ignoreDraftError);
        throw error;
      }
      await dispatch(completeSave(handle, output));
    });
}

function saveToNewFile(output: EncodedText): AsyncThunk {
  return async (dispatch, getState, { platform: { userFiles }, enqueueFileTask }) => {
    await dispatch(autosaveDocument());
    const { name } = getState().document;
    try {
      const handle = await userFiles.saveFileAs({
        name,
        mimeType: XML_MIME_TYPE,
        bytes: output.bytes,
      });
      if (!handle) return;
      await verifyFile(userFiles, handle, output.bytes);
      await enqueueFileTask(() => dispatch(completeSave(handle, output)));
    } catch (error) {
      await dispatch(reportSaveFailure(error, output));
    }
  };
}

function reportSaveFailure(error: unknown, output: EncodedText): AsyncThunk {
  return async (dispatch, getState) => {
    const choice = await dispatch(
      askUser({
        title: `Could not save ${getState().document.name}`,
        message: `${getErrorMessage(error)} Your text is still here.`,
        choices: ['Save as', 'Cancel'],
      }),
    );
    if (choice === 'Save as') await dispatch(saveToNewFile(output));
  };
}

function saveToOwnFile(output: EncodedText): AsyncThunk {
  return async (dispatch, getState, { platform: { userFiles } }) => {
    const { handle } = getState().document;
    if (!handle) return dispatch(saveToNewFile(output));
    try {
      const file = await dispatch(
        showProgress('Saving…', () => userFiles.readFile(handle, MAX_DOCUMENT_BYTES)),
      );
      if (file.bytes.length > MAX_DOCUMENT_BYTES)
        throw new Error('Another app has made the file too large to replace safely.');
      const hasChanged = isExternalChange(getState().document, file.bytes);
      if (hasChanged && !(await dispatch(resolveExternalChange(file.bytes, 'Overwrite')))) return;
      await dispatch(
        showProgress('Saving…', () => dispatch(overwriteFile(file.handle, output, file.bytes))),
      );
    } catch (error) {
      if (!isAccessRefused(error)) return dispatch(reportSaveFailure(error, output));
      dispatch(toastShown(`${handle.name} cannot be written to. Choose where to save it.`));
      await dispatch(saveToNewFile(output));
    }
  };
}

function runSave(saveOutput: (output: EncodedText) => AsyncThunk): AsyncThunk {
  return async (dispatch, getState) => {
    if (getState().document.isSaving) return;
    dispatch(savingChanged(true));
    try {
      const output = await dispatch(encodeOutput());
      if (output) await dispatch(saveOutput(output));
    } finally {
      dispatch(savingChanged(false));
    }
  };
}

/** Writes back to the document's file. Without access to one, falls back to Save as. */
export function saveDocument(): AsyncThunk {
  return runSave(saveToOwnFile);
}

export function saveDocumentAs(): AsyncThunk {
  return runSave(saveToNewFile);
}
