import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import type { Platform } from '../platform/platform';
import { registerLiveCheck } from './check/liveCheck';
import { EditorClient } from './document/editorClient';
import { registerHistoryCompression } from './document/historyCompression';
import { EngineClient, registerEngineSync } from './engine/engineClient';
import { registerAutosave } from './files/autosave';
import { registerPersistence } from './persistence';
import { rootReducer } from './rootReducer';
import { registerCursorFollowing } from './tree/followCursor';
import type { AppDispatch, Navigator, RootState, Services, StoreAccess } from './types';
import { SchemaDocuments } from './validation/schemaDocuments';

export interface AppStore {
  readonly store: Store<RootState> & StoreAccess;
  readonly services: Services;
}

export function createAppStore(platform: Platform, navigator: Navigator): AppStore {
  const storeAccess: StoreAccess = {
    get dispatch() {
      return store.dispatch;
    },
    getState: () => store.getState(),
  };
  const schemaDocuments = new SchemaDocuments(platform);
  const services: Services = {
    platform,
    navigator,
    schemaDocuments,
    editor: new EditorClient(storeAccess),
    engine: new EngineClient(storeAccess, schemaDocuments),
    enqueueFileTask: pLimit(1),
    enqueueHistoryTask: pLimit(1),
    enqueueClose: pLimit(1),
    pendingOpenKeys: new Set(),
  };

  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch, Services>(
    { extra: services },
  );
  // The engine must hear of an edit before any other effect asks it a question.
  registerEngineSync(startListening);
  registerLiveCheck(startListening);
  registerCursorFollowing(startListening);
  registerAutosave(startListening);
  registerHistoryCompression(startListening);
  registerPersistence(startListening);

  const store = configureStore({
    reducer: rootReducer,
    // The text is an immutable rope of up to 5 MB, which the development checks would traverse.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).prepend(middleware),
    devTools: false,
  });
  return { store, services };
}
