import { nanoid } from '@reduxjs/toolkit';
import type { Sample } from '../../samples';
import type { Draft } from '../../storage/draftStorage';
import { measureDocument } from '../../xml/encoding/documentSize';
import { createText } from '../document/appliedEdit';
import { documentReplaced, NO_DOCUMENT, type OpenDocument } from '../document/documentSlice';
import { showProgress } from '../feedback/tasks';
import type { AsyncThunk } from '../types';
import { closeDocument } from './closeDocument';
import { readDraft } from './drafts';

/** Shows a document, once any open one is closed. Resolves with whether it is showing. */
export function showDocument(fields: Partial<OpenDocument>): AsyncThunk<boolean> {
  return async (dispatch, _getState, { navigator }) => {
    if (!(await dispatch(closeDocument()))) return false;
    const document = { ...NO_DOCUMENT, id: nanoid(), ...fields };
    dispatch(documentReplaced(document));
    navigator.showDocument(document.text.length === 0 ? 'Source' : 'Tree');
    return true;
  };
}

export function createDocument(): AsyncThunk<boolean> {
  return showDocument({ name: 'Untitled.xml' });
}

export function openSample(sample: Sample): AsyncThunk<boolean> {
  const text = createText(sample.text);
  const sizeBytes = measureDocument(sample.text, NO_DOCUMENT.fileFormat);
  return showDocument({
    name: `${sample.id}.xml`,
    sampleId: sample.id,
    text,
    savedText: text,
    sizeBytes,
  });
}

/** Ignores a repeated request, such as a double tap, while the one for `key` is pending. */
export function openOnce(key: string, open: AsyncThunk): AsyncThunk {
  return async (dispatch, _getState, { pendingOpenKeys }) => {
    if (pendingOpenKeys.has(key)) return;
    pendingOpenKeys.add(key);
    await dispatch(open).finally(() => pendingOpenKeys.delete(key));
  };
}

/** Opens a draft on its own, as a new document unless `file` ties it to one. */
export function openDraft(
  draft: Draft,
  file?: Pick<OpenDocument, 'handle' | 'fileBytes'>,
): AsyncThunk {
  return openOnce(draft.id, async dispatch => {
    const contents = await dispatch(showProgress('Opening…', () => dispatch(readDraft(draft))));
    const { id, name, sampleId } = draft;
    await dispatch(showDocument({ ...contents, ...file, id, name, sampleId, savedText: null }));
  });
}
