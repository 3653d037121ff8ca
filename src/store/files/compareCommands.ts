import { MAX_DOCUMENT_BYTES } from '../../xml/limits';
import type { DocumentState } from '../document/documentSlice';
import { type Comparison, comparisonChanged, toastShown } from '../feedback/feedbackSlice';
import { showProgress } from '../feedback/tasks';
import { releaseUnusedFiles } from '../library/libraryCommands';
import { selectRecentFile } from '../library/librarySlice';
import type { AsyncThunk } from '../types';
import { checkReportedSize, decodeKnownFile } from './fileContents';

export function getSavedComparison({ savedText, text }: DocumentState): Comparison | undefined {
  return savedText
    ? { originalLabel: 'Saved version', original: savedText, current: text }
    : undefined;
}

export function compareWithSaved(): AsyncThunk {
  return async (dispatch, getState, { editor }) => {
    await editor.flushEdits();
    const comparison = getSavedComparison(getState().document);
    dispatch(
      comparison
        ? comparisonChanged(comparison)
        : toastShown('This document has no saved version.'),
    );
  };
}

export function compareWithFile(): AsyncThunk {
  return async (dispatch, getState, { platform: { userFiles } }) => {
    const handle = await userFiles.pickFile('all');
    if (!handle) return;
    try {
      checkReportedSize(handle.sizeBytes);
      const file = await dispatch(
        showProgress('Reading…', () => userFiles.readFile(handle, MAX_DOCUMENT_BYTES)),
      );
      const { text: original } = decodeKnownFile(
        file.bytes,
        selectRecentFile(getState(), handle.uri)?.encoding,
      );
      dispatch(
        comparisonChanged({
          originalLabel: handle.name,
          original,
          current: getState().document.text,
        }),
      );
    } finally {
      dispatch(releaseUnusedFiles([handle]));
    }
  };
}
