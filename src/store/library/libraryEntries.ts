import { createSelector } from '@reduxjs/toolkit';
import type { FileHandle } from '../../platform/files';
import type { Draft } from '../../storage/draftStorage';
import type { RootState } from '../types';
import { findFileDraft } from './librarySlice';

/** One card on Home: a recent file with its draft, if any, or a draft that has no recent file. */
export interface LibraryEntry {
  readonly key: string;
  readonly name: string;
  readonly location: string;
  readonly sizeBytes: number | null;
  readonly usedAt: string | null;
  readonly handle?: FileHandle;
  readonly draft?: Draft;
}

function describeDraft({ kind, uri, sampleId }: Draft): string {
  if (kind === 'backup') return 'Copy from before a save that failed';
  if (uri !== null) return 'Unsaved changes';
  return sampleId === null ? 'Not saved yet' : 'Sample';
}

export const selectLibraryEntries = createSelector(
  [(state: RootState) => state.library.recentFiles, (state: RootState) => state.library.drafts],
  (recentFiles, drafts): LibraryEntry[] => {
    const fileEntries = recentFiles.map(({ handle, sizeBytes, lastOpenedAt }) => ({
      key: handle.uri,
      name: handle.name,
      location: handle.location,
      sizeBytes,
      usedAt: lastOpenedAt,
      handle,
      draft: findFileDraft(drafts, handle.uri),
    }));
    const draftEntries = drafts
      .filter(draft => !fileEntries.some(entry => entry.draft === draft))
      .map(draft => ({
        key: draft.id,
        name: draft.name,
        location: describeDraft(draft),
        sizeBytes: draft.sizeBytes,
        usedAt: draft.savedAt,
        draft,
      }));
    const getTime = ({ usedAt }: LibraryEntry): number =>
      usedAt === null ? 0 : Date.parse(usedAt);
    return [...fileEntries, ...draftEntries].sort((left, right) => getTime(right) - getTime(left));
  },
);
