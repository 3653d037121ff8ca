import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from '../../storage/draftStorage';
import type { RecentFile, SchemaChoice } from '../../storage/recentsStorage';

interface LibraryState {
  readonly isLoaded: boolean;
  readonly canStoreRecentFiles: boolean;
  /** Most recent first. */
  readonly recentFiles: RecentFile[];
  readonly drafts: Draft[];
}

/** Null for a part that could not be read. */
interface StoredLibrary {
  readonly recentFiles: RecentFile[] | null;
  readonly drafts: Draft[] | null;
}

const initialState: LibraryState = {
  isLoaded: false,
  canStoreRecentFiles: false,
  recentFiles: [],
  drafts: [],
};

/** The recent files and the drafts that Home lists. */
export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    libraryLoaded: (_state, { payload }: PayloadAction<StoredLibrary>) => ({
      isLoaded: true,
      canStoreRecentFiles: payload.recentFiles !== null,
      recentFiles: payload.recentFiles ?? [],
      drafts: payload.drafts ?? [],
    }),
    recentFileUsed(state, { payload }: PayloadAction<RecentFile>) {
      const previous = state.recentFiles.find(({ handle }) => handle.uri === payload.handle.uri);
      state.recentFiles = [
        { ...previous, ...payload },
        ...state.recentFiles.filter(file => file !== previous),
      ];
    },
    recentFileRemoved(state, { payload: uri }: PayloadAction<string>) {
      state.recentFiles = state.recentFiles.filter(({ handle }) => handle.uri !== uri);
    },
    schemaChoiceRemembered(
      state,
      { payload }: PayloadAction<{ uri: string; choice: SchemaChoice }>,
    ) {
      const recentFile = state.recentFiles.find(({ handle }) => handle.uri === payload.uri);
      if (recentFile) recentFile.schemaChoice = payload.choice;
    },
    draftStored(state, { payload }: PayloadAction<Draft>) {
      state.drafts = [payload, ...state.drafts.filter(({ id }) => id !== payload.id)];
    },
    draftDeleted(state, { payload }: PayloadAction<string>) {
      state.drafts = state.drafts.filter(({ id }) => id !== payload);
    },
  },
  selectors: {
    selectRecentFile: (state, uri: string) =>
      state.recentFiles.find(({ handle }) => handle.uri === uri),
    selectFileDraft: (state, uri: string) => findFileDraft(state.drafts, uri),
  },
});

export function findFileDraft(drafts: readonly Draft[], uri: string): Draft | undefined {
  return drafts.find(draft => draft.kind === 'edits' && draft.uri === uri);
}

export const {
  libraryLoaded,
  recentFileUsed,
  recentFileRemoved,
  schemaChoiceRemembered,
  draftStored,
  draftDeleted,
} = librarySlice.actions;
export const { selectRecentFile, selectFileDraft } = librarySlice.selectors;
