import { Text } from '@codemirror/state';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FileHandle } from '../../platform/files';
import { DEFAULT_FILE_FORMAT, type FileFormat } from '../../xml/encoding/fileFormat';
import type { TextRange } from '../../xml/textChange';
import type { AppliedEdit } from './appliedEdit';

/** A text, and how it relates to the bytes of its file. */
export interface DocumentContents {
  readonly text: Text;
  readonly fileFormat: FileFormat;
  /** What encoding `text` gives. */
  readonly sizeBytes: number;
  /** The text that counts as unmodified. Null if the file does not hold any version of it. */
  readonly savedText: Text | null;
  /** What the file held when it was last read or written. Null without a file. */
  readonly fileBytes: Uint8Array | null;
  readonly hasMixedLineEndings: boolean;
}

export interface OpenDocument extends DocumentContents {
  /** Also the id of the document's draft. Empty while no document is open. */
  readonly id: string;
  readonly name: string;
  readonly handle: FileHandle | null;
  readonly sampleId: string | null;
}

export interface DocumentState extends OpenDocument {
  /** Identifies `text`. It rises with every edit and is never reused, even by another document. */
  readonly version: number;
  /** Rises whenever the text or its format is replaced other than by an edit. */
  readonly loadCount: number;
  /** The version that the stored draft holds, or null if the draft is out of date. */
  readonly draftVersion: number | null;
  readonly selection: TextRange;
  readonly isModified: boolean;
  readonly isSaving: boolean;
  /** The bytes of a write that failed, of which the file may hold a prefix. */
  readonly failedWriteBytes: Uint8Array | null;
}

export const EMPTY_CONTENTS: DocumentContents = {
  text: Text.empty,
  fileFormat: DEFAULT_FILE_FORMAT,
  sizeBytes: 0,
  savedText: Text.empty,
  fileBytes: null,
  hasMixedLineEndings: false,
};

export const NO_DOCUMENT: OpenDocument = {
  ...EMPTY_CONTENTS,
  id: '',
  name: '',
  handle: null,
  sampleId: null,
};

const initialState: DocumentState = {
  ...NO_DOCUMENT,
  version: 0,
  loadCount: 0,
  draftVersion: null,
  selection: { start: 0, end: 0 },
  isModified: false,
  isSaving: false,
  failedWriteBytes: null,
};

interface SavedFile {
  readonly handle: FileHandle;
  readonly savedText: Text;
  readonly fileBytes: Uint8Array;
}

function updateState(state: DocumentState, changes: Partial<DocumentState>): DocumentState {
  const next = { ...state, ...changes };
  return { ...next, isModified: next.savedText === null || !next.text.eq(next.savedText) };
}

function reloadState(state: DocumentState, changes: Partial<DocumentState>): DocumentState {
  return updateState(state, {
    ...changes,
    version: state.version + 1,
    loadCount: state.loadCount + 1,
  });
}

export const documentSlice = createSlice({
  name: 'document',
  initialState,
  reducers: {
    /** Opens another document, or with NO_DOCUMENT closes the open one. */
    documentReplaced: (state, { payload }: PayloadAction<OpenDocument>) =>
      reloadState(state, { ...initialState, ...payload }),
    documentReloaded(state, { payload }: PayloadAction<Partial<DocumentContents>>) {
      const cursor = Math.min(state.selection.start, (payload.text ?? state.text).length);
      return reloadState(state, { ...payload, selection: { start: cursor, end: cursor } });
    },
    editApplied: (state, { payload: { text, sizeBytes, selection } }: PayloadAction<AppliedEdit>) =>
      updateState(state, { text, sizeBytes, selection, version: state.version + 1 }),
    selectionChanged(state, { payload }: PayloadAction<TextRange>) {
      Object.assign(state.selection, payload);
    },
    draftVersionChanged(state, { payload }: PayloadAction<number>) {
      state.draftVersion = payload;
    },
    savingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isSaving = payload;
    },
    documentSaved: (state, { payload }: PayloadAction<SavedFile>) =>
      updateState(state, {
        ...payload,
        name: payload.handle.name,
        draftVersion: null,
        failedWriteBytes: null,
        hasMixedLineEndings: state.hasMixedLineEndings && payload.fileBytes === state.fileBytes,
      }),
    /** The file now holds these bytes, and no longer the saved text. */
    fileDiverged: (state, { payload }: PayloadAction<Uint8Array>) =>
      updateState(state, { savedText: null, fileBytes: payload, failedWriteBytes: null }),
    writeFailed: (state, { payload }: PayloadAction<Uint8Array>) =>
      updateState(state, { savedText: null, failedWriteBytes: payload }),
  },
});

export const {
  documentReplaced,
  documentReloaded,
  editApplied,
  selectionChanged,
  draftVersionChanged,
  savingChanged,
  documentSaved,
  fileDiverged,
  writeFailed,
} = documentSlice.actions;
