import { listDrafts } from '../storage/draftStorage';
import { readRecentFiles, writeRecentFiles } from '../storage/recentsStorage';
import { readSettings, writeSettings } from '../storage/settingsStorage';
import { toastShown } from './feedback/feedbackSlice';
import { libraryLoaded } from './library/librarySlice';
import { settingsChanged, settingsLoaded } from './settings/settingsSlice';
import type { AsyncThunk, StartListening } from './types';

/** Reads the settings, recent files and drafts. One that cannot be read does not stop the others. */
export function loadStoredData(): AsyncThunk {
  return (dispatch, _getState, { platform, enqueueFileTask }) =>
    enqueueFileTask(async () => {
      const [settings, recentFiles, drafts] = await Promise.all([
        readSettings(platform.keyValueStorage).catch(() => null),
        readRecentFiles(platform.keyValueStorage).catch(() => null),
        listDrafts(platform.privateFiles).catch(() => null),
      ]);
      if (settings) dispatch(settingsLoaded(settings));
      dispatch(libraryLoaded({ recentFiles, drafts }));
      if (!settings || !recentFiles || !drafts) {
        dispatch(toastShown('Some stored data could not be read. Restart the app to try again.'));
      }
    });
}

export function registerPersistence(startListening: StartListening): void {
  startListening({
    actionCreator: settingsChanged,
    effect: async (_action, listener) => {
      const { dispatch, extra } = listener;
      await writeSettings(extra.platform.keyValueStorage, listener.getState().settings).catch(() =>
        dispatch(toastShown('The setting could not be stored. It lasts until the app closes.')),
      );
    },
  });
  startListening({
    // A list that could not be read must not be overwritten.
    predicate: (_action, { library }, previous) =>
      previous.library.canStoreRecentFiles && library.recentFiles !== previous.library.recentFiles,
    effect: async (_action, listener) => {
      const { dispatch, extra } = listener;
      await writeRecentFiles(
        extra.platform.keyValueStorage,
        listener.getState().library.recentFiles,
      ).catch(() => dispatch(toastShown('The list of recent files could not be stored.')));
    },
  });
}
