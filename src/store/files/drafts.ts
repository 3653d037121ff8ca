import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { nanoid } from '@reduxjs/toolkit';
import {
  deleteDraftFiles,
  type Draft,
  readDraftData,
  writeDraftFiles,
} from '../../storage/draftStorage';
import { measureDocument } from '../../xml/encoding/documentSize';
import { normalizeLineEndings } from '../../xml/encoding/fileFormat';
import { createText } from '../document/appliedEdit';
import {
  type DocumentContents,
  type DocumentState,
  draftVersionChanged,
} from '../document/documentSlice';
import { encodeUtf8Chunks } from '../document/textChunks';
import { draftDeleted, draftStored } from '../library/librarySlice';
import type { AsyncThunk } from '../types';
import { decodeKnownFile, getChecksum } from './fileContents';

const CHUNK_LENGTH = 256 * 1024;

function createDraft({
  id,
  name,
  handle,
  sampleId,
  fileFormat,
  sizeBytes,
  fileBytes,
}: DocumentState): Draft {
  return {
    id,
    kind: 'edits',
    name,
    uri: handle?.uri ?? null,
    fileChecksum: fileBytes && getChecksum(fileBytes),
    sampleId,
    fileFormat,
    sizeBytes,
    savedAt: new Date().toISOString(),
  };
}

/** Must run inside the file queue. */
export function deleteDraft(id: string): AsyncThunk {
  return async (dispatch, _getState, { platform }) => {
    await deleteDraftFiles(platform.privateFiles, id);
    dispatch(draftDeleted(id));
  };
}

export function discardDraft(id: string): AsyncThunk {
  return (dispatch, _getState, { enqueueFileTask }) =>
    enqueueFileTask(() => dispatch(deleteDraft(id)));
}

/** Stores the open document if it is modified, else deletes its draft. Must run inside the file queue. */
export function updateDraft(): AsyncThunk {
  return async (dispatch, getState, { platform }) => {
    const { document, library } = getState();
    const { id, text, version } = document;
    const hasDraft = library.drafts.some(draft => draft.id === id);
    if (!document.isModified) {
      if (hasDraft) await dispatch(deleteDraft(id));
    } else if (!hasDraft || document.draftVersion !== version) {
      const draft = createDraft(document);
      const chunks = encodeUtf8Chunks(
        text.length,
        (start, end) => text.sliceString(start, end),
        CHUNK_LENGTH,
      );
      await writeDraftFiles(platform.privateFiles, draft, chunks);
      dispatch(draftStored(draft));
      dispatch(draftVersionChanged(version));
    }
  };
}

/** A restored draft keeps its id, so this also finds the backups from before a restart. */
export function getBackupIdPrefix(documentId: string): string {
  return `${documentId}-backup-`;
}

/** Stores the bytes that Save is about to overwrite, and resolves with the id. Must run inside the file queue. */
export function storeBackup(fileBytes: Uint8Array): AsyncThunk<string> {
  return async (dispatch, getState, { platform }) => {
    const { document } = getState();
    const draft = createDraft({
      ...document,
      id: getBackupIdPrefix(document.id) + nanoid(),
      fileBytes: null,
      sizeBytes: fileBytes.length,
    });
    const backup: Draft = { ...draft, kind: 'backup' };
    await writeDraftFiles(platform.privateFiles, backup, [fileBytes]);
    dispatch(draftStored(backup));
    return backup.id;
  };
}

export function readDraft(
  draft: Draft,
): AsyncThunk<Pick<DocumentContents, 'text' | 'fileFormat' | 'sizeBytes'>> {
  return async (_dispatch, _getState, { platform, enqueueFileTask }) => {
    const data = await enqueueFileTask(() => readDraftData(platform.privateFiles, draft.id));
    if (draft.kind === 'backup') {
      const { text, fileFormat, sizeBytes } = decodeKnownFile(data, draft.fileFormat.encoding);
      return { text, fileFormat, sizeBytes };
    }
    const text = normalizeLineEndings(utf8toStringLoose(data));
    const { fileFormat } = draft;
    return { text: createText(text), fileFormat, sizeBytes: measureDocument(text, fileFormat) };
  };
}
