import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { LimitFunction } from 'p-limit';
import type { Platform } from '../platform/platform';
import type { EditorClient } from './document/editorClient';
import type { EngineClient } from './engine/engineClient';
import type { rootReducer } from './rootReducer';
import type { SchemaDocuments } from './validation/schemaDocuments';

export type DocumentTab = 'Tree' | 'Source';

export interface Navigator {
  showHome(): void;
  showDocument(tab: DocumentTab): void;
}

/** What thunks and effects use besides the state. */
export interface Services {
  readonly platform: Platform;
  readonly navigator: Navigator;
  readonly editor: EditorClient;
  readonly engine: EngineClient;
  readonly schemaDocuments: SchemaDocuments;
  /** Runs autosave, Save and Discard one at a time. No task in it may wait for the user. */
  readonly enqueueFileTask: LimitFunction;
  /** Keeps quick taps on Undo and Redo in order. */
  readonly enqueueHistoryTask: LimitFunction;
  /** Keeps two requests to leave a document from asking at once. */
  readonly enqueueClose: LimitFunction;
  /** The URIs of the files, and the ids of the drafts, that are being opened. */
  readonly pendingOpenKeys: Set<string>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AsyncThunk<Result = void> = AppThunk<Promise<Result>>;
export type StartListening = TypedStartListening<RootState, AppDispatch, Services>;

export interface StoreAccess {
  readonly dispatch: AppDispatch;
  readonly getState: () => RootState;
}
