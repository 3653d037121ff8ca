import type { FileHandle } from '../../platform/files';
import type { RecentFile } from '../../storage/recentsStorage';
import { toastShown } from '../feedback/feedbackSlice';
import { askUser } from '../feedback/prompts';
import { discardDraft } from '../files/drafts';
import type { AppThunk, AsyncThunk } from '../types';
import type { LibraryEntry } from './libraryEntries';
import { recentFileRemoved, recentFileUsed, selectRecentFile } from './librarySlice';

const MAX_RECENT_FILES = 30;

function getHandles({ handle, schemaChoice }: RecentFile): FileHandle[] {
  return [handle, ...(schemaChoice?.files ?? [])];
}

/** Gives up the access grant of each of `handles` that nothing refers to any more. */
export function releaseUnusedFiles(handles: readonly FileHandle[]): AppThunk {
  return (_dispatch, getState, { platform }) => {
    const { document, library, validation } = getState();
    const usedHandles = [
      document.handle,
      ...validation.choice.files,
      ...library.recentFiles.flatMap(getHandles),
    ];
    for (const handle of handles) {
      if (usedHandles.some(used => used?.uri === handle.uri)) continue;
      // A grant that cannot be released is already gone.
      platform.userFiles.releaseFile(handle).catch(() => undefined);
    }
  };
}

export function removeRecentFile(uri: string): AppThunk {
  return (dispatch, getState) => {
    const recentFile = selectRecentFile(getState(), uri);
    if (!recentFile) return;
    dispatch(recentFileRemoved(uri));
    dispatch(releaseUnusedFiles(getHandles(recentFile)));
  };
}

export function addRecentFile(file: Omit<RecentFile, 'lastOpenedAt'>): AppThunk {
  return (dispatch, getState) => {
    dispatch(recentFileUsed({ ...file, lastOpenedAt: new Date().toISOString() }));
    for (const { handle } of getState().library.recentFiles.slice(MAX_RECENT_FILES)) {
      dispatch(removeRecentFile(handle.uri));
    }
  };
}

/** Drafts stay, each as a card of its own. */
export function clearRecentFiles(): AppThunk {
  return (dispatch, getState) => {
    const { recentFiles, drafts } = getState().library;
    for (const { handle } of recentFiles) dispatch(removeRecentFile(handle.uri));
    const draftNote = drafts.length > 0 ? ' Unsaved changes stay on Home.' : '';
    dispatch(toastShown(`Recent files cleared.${draftNote}`));
  };
}

export function removeLibraryEntry({ name, handle, draft }: LibraryEntry): AsyncThunk {
  return async dispatch => {
    if (draft) {
      const choice = await dispatch(
        askUser({
          title: draft.kind === 'backup' ? 'Delete this copy?' : 'Delete unsaved changes?',
          message: `This version of ${name} is not saved anywhere else.`,
          choices: handle ? ['Keep changes', 'Delete', 'Cancel'] : ['Delete', 'Cancel'],
        }),
      );
      if (choice === null || choice === 'Cancel') return;
      if (choice === 'Delete') await dispatch(discardDraft(draft.id));
    }
    if (handle) dispatch(removeRecentFile(handle.uri));
  };
}
