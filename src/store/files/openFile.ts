import {
  FileAccessError,
  type FileContents,
  type FileFilter,
  type FileHandle,
} from '../../platform/files';
import type { Draft } from '../../storage/draftStorage';
import { formatEncoding } from '../../xml/encoding/labels';
import { MAX_DOCUMENT_BYTES } from '../../xml/limits';
import {
  type DocumentContents,
  EMPTY_CONTENTS,
  type OpenDocument,
} from '../document/documentSlice';
import { getErrorMessage, reportError } from '../feedback/errors';
import { toastShown } from '../feedback/feedbackSlice';
import { askUser } from '../feedback/prompts';
import { showProgress } from '../feedback/tasks';
import { addRecentFile, releaseUnusedFiles, removeRecentFile } from '../library/libraryCommands';
import { selectFileDraft, selectRecentFile } from '../library/librarySlice';
import type { AsyncThunk } from '../types';
import { restoreSchemaChoice } from '../validation/validationCommands';
import { closeDocument } from './closeDocument';
import { discardDraft, readDraft } from './drafts';
import { checkReportedSize, decodeKnownFile, getChecksum, isEncodingError } from './fileContents';
import { openDraft, openOnce, showDocument } from './newDocument';

// prettier-ignore
const OPEN_AS_ENCODINGS = new Map([
  ['windows-1252', 'Western'], ['iso-8859-1', 'Western'], ['iso-8859-15', 'Western'],
  ['utf-8', 'Unicode'], ['utf-16le', 'Unicode'], ['utf-16be', 'Unicode'],
  ['windows-1250', 'Central European'], ['iso-8859-2', 'Central European'],
  ['windows-1251', 'Cyrillic'], ['koi8-r', 'Cyrillic'], ['windows-1253', 'Greek'],
  ['windows-1254', 'Turkish'], ['windows-1255', 'Hebrew'], ['windows-1256', 'Arabic'],
  ['windows-1257', 'Baltic'], ['windows-1258', 'Vietnamese'], ['windows-874', 'Thai'],
  ['shift_jis', 'Japanese'], ['euc-jp', 'Japanese'], ['gb18030', 'Chinese'], ['big5', 'Chinese'],
  ['euc-kr', 'Korean'], ['macintosh', 'Western'],
].map(([encoding, script]) => [`${formatEncoding(encoding)} (${script})`, encoding]));

function confirmOpenWithoutDraft({ name }: Draft): AsyncThunk<boolean> {
  return async dispatch => {
    const choice = await dispatch(
      askUser({
        title: 'Cannot read unsaved changes',
        message: `${name} has unsaved changes that cannot be read now. They will be kept.`,
        choices: ['Open the file', 'Cancel'],
      }),
    );
    return choice === 'Open the file';
  };
}

/**
 * Resolves with the fields that the draft replaces (none if it is discarded), or null to cancel.
 * The document opens only afterwards, so no autosave can overwrite the draft in the meantime.
 */
function offerRestore(
  draft: Draft,
  saved: DocumentContents,
  fileBytes: Uint8Array,
): AsyncThunk<Partial<OpenDocument> | null> {
  return async dispatch => {
    const contents = await dispatch(readDraft(draft)).catch(() => null);
    if (!contents) return (await dispatch(confirmOpenWithoutDraft(draft))) ? {} : null;
    const warning =
      draft.fileChecksum === getChecksum(fileBytes)
        ? ''
        : ' The file has changed since then: saving the restored text would replace those changes.';
    const choice = await dispatch(
      askUser({
        title: 'Restore unsaved changes?',
        message: `${draft.name} has changes that were not saved.${warning}`,
        choices: ['Restore', 'Discard', 'Cancel'],
        comparison: { originalLabel: 'The file now', original: saved.text, current: contents.text },
      }),
    );
    if (choice === 'Restore') return { ...contents, id: draft.id };
    if (choice !== 'Discard') return null;
    await dispatch(discardDraft(draft.id));
    return {};
  };
}

function showFile(
  { handle, bytes }: FileContents,
  contents: DocumentContents,
  encoding?: string,
): AsyncThunk {
  return async (dispatch, getState) => {
    const draft = selectFileDraft(getState(), handle.uri);
    const restored = draft ? await dispatch(offerRestore(draft, contents, bytes)) : {};
    if (!restored) return;
    if (!(await dispatch(showDocument({ ...contents, ...restored, handle, name: handle.name }))))
      return;
    dispatch(addRecentFile({ handle, sizeBytes: bytes.length, encoding }));
    // Opening must finish even if the engine never starts.
    dispatch(restoreSchemaChoice()).catch((error: unknown) => dispatch(reportError(error)));
  };
}

/** Says why a file cannot be decoded, and offers what can still be done with it. */
function resolveDecodeFailure(file: FileContents, error: unknown): AsyncThunk {
  return async (dispatch, getState) => {
    const { handle, bytes } = file;
    const draft = selectFileDraft(getState(), handle.uri);
    const remedies = [
      ...(draft ? ['Open unsaved changes'] : []),
      ...(isEncodingError(error) ? ['Open as…'] : []),
      ...(bytes.length === 0 && !draft ? ['Open it anyway'] : []),
    ];
    const choice = await dispatch(askOpenFailure(handle, getErrorMessage(error), remedies));
    if (choice === 'Open unsaved changes' && draft) {
      await dispatch(openDraft(draft, { handle, fileBytes: bytes }));
    } else if (choice === 'Open it anyway') {
      await dispatch(showFile(file, { ...EMPTY_CONTENTS, fileBytes: bytes }));
    } else if (choice === 'Open as…') {
      const label = await dispatch(
        askUser({
          title: 'Open as…',
          message: `Choose the encoding of ${handle.name}.`,
          choices: [...OPEN_AS_ENCODINGS.keys(), 'Cancel'],
        }),
      );
      const encoding = OPEN_AS_ENCODINGS.get(label ?? '');
      if (encoding !== undefined) await dispatch(decodeAndShowFile(file, encoding));
    }
  };
}

function decodeAndShowFile(file: FileContents, encoding: string | undefined): AsyncThunk {
  return dispatch => {
    try {
      return dispatch(showFile(file, decodeKnownFile(file.bytes, encoding), encoding));
    } catch (error) {
      return dispatch(resolveDecodeFailure(file, error));
    }
  };
}

function askOpenFailure(
  handle: FileHandle,
  message: string,
  remedies: string[],
): AsyncThunk<string | null> {
  const choices = remedies.length > 0 ? [...remedies, 'Cancel'] : ['OK'];
  return askUser({ title: `Cannot open ${handle.name}`, message, choices });
}

/** A lost grant removes the recent entry. Either way, the file's draft stays within reach. */
function resolveReadFailure(handle: FileHandle, error: unknown): AsyncThunk {
  return async (dispatch, getState) => {
    const draft = selectFileDraft(getState(), handle.uri);
    if (error instanceof FileAccessError && error.reason === 'revoked') {
      dispatch(removeRecentFile(handle.uri));
      dispatch(toastShown('File is no longer available'));
      if (!draft) return;
    }
    const note = draft ? ' Its unsaved changes can be opened as a new document.' : '';
    const remedies = draft ? ['Open unsaved changes'] : [];
    const choice = await dispatch(askOpenFailure(handle, getErrorMessage(error) + note, remedies));
    if (draft && choice === remedies[0]) await dispatch(openDraft(draft));
  };
}

export function openFile(handle: FileHandle): AsyncThunk {
  return openOnce(handle.uri, async (dispatch, getState, { platform }) => {
    const readFile = async (): Promise<FileContents> => {
      checkReportedSize(handle.sizeBytes);
      return platform.userFiles.readFile(handle, MAX_DOCUMENT_BYTES);
    };
    // Closing comes first, since it may save the very file that is being opened.
    if (await dispatch(closeDocument())) {
      await dispatch(showProgress('Opening…', readFile)).then(
        file =>
          dispatch(decodeAndShowFile(file, selectRecentFile(getState(), handle.uri)?.encoding)),
        (error: unknown) => dispatch(resolveReadFailure(handle, error)),
      );
    }
    dispatch(releaseUnusedFiles([handle]));
  });
}

export function pickAndOpenFile(filter: FileFilter): AsyncThunk {
  return async (dispatch, _getState, { platform }) => {
    const handle = await platform.userFiles.pickFile(filter);
    if (handle) await dispatch(openFile(handle));
  };
}
