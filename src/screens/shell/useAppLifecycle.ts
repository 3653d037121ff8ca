import { useEffect } from 'react';
import { AppState } from 'react-native';
import { reportError } from '../../store/feedback/errors';
import { autosaveBeforeSuspend } from '../../store/files/autosave';
import { checkForExternalChange } from '../../store/files/externalChanges';
import { openFile } from '../../store/files/openFile';
import { useAppDispatch, useAppSelector, useRunCommand, useServices } from '../../store/hooks';
import { loadStoredData } from '../../store/persistence';

/** Loads the stored data, follows the app to the background and back, and opens incoming files. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const run = useRunCommand();
  const { userFiles } = useServices().platform;
  const isLibraryLoaded = useAppSelector(state => state.library.isLoaded);

  useEffect(() => {
    run(loadStoredData());
    const subscription = AppState.addEventListener('change', status => {
      run(status === 'active' ? checkForExternalChange() : autosaveBeforeSuspend());
    });
    return () => subscription.remove();
  }, [run]);

  useEffect(() => {
    // A file that opened before its draft was known would not be offered that draft.
    if (!isLibraryLoaded) return undefined;
    return userFiles.subscribeToIncomingFiles(
      handle => run(openFile(handle)),
      error => dispatch(reportError(error)),
    );
  }, [dispatch, isLibraryLoaded, run, userFiles]);
}
