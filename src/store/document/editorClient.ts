import type { PageChannel, PageClient, PageConnection } from '../../bridge/pageConnection';
import { createRpcEndpoint, type Notifier, type RpcEndpoint } from '../../bridge/rpc';
import type { EditorApi, EditorEvents, EditorOptions, EditorShortcut } from '../../editor/protocol';
import { toastShown } from '../feedback/feedbackSlice';
import { waitUntilSettled } from '../timeouts';
import type { StoreAccess } from '../types';
import { typingChanged } from '../view/viewSlice';
import { AppliedEdit } from './appliedEdit';
import { editApplied, selectionChanged } from './documentSlice';
import { describeRefusedEdit } from './sizeLimit';

const FLUSH_TIMEOUT_MS = 1000;
/** A page that takes this long over an edit is replaced. */
const EDIT_TIMEOUT_MS = 15_000;

interface EditorConnection {
  readonly endpoint: RpcEndpoint<EditorApi>;
  readonly channel: PageChannel;
  /** A page serves one load of one document. */
  readonly loadCount: number;
}

/**
 * The app's end of the editor page. While a page is connected, it decides the order of edits and
 * the store follows its events. Without one the store applies edits itself.
 */
export class EditorClient implements PageClient {
  private lastConnection: EditorConnection | null = null;
  private options: EditorOptions | null = null;
  private shortcutListener: ((shortcut: EditorShortcut) => void) | null = null;
  private readonly pendingEdits = new Map<number, AppliedEdit>();
  private nextRequestId = 1;

  constructor(private readonly store: StoreAccess) {}

  /** For notifications that may be dropped while no page is connected. */
  get page(): Notifier<EditorApi> | undefined {
    return this.connection?.endpoint.notify;
  }

  private get connection(): EditorConnection | null {
    const isCurrent = this.lastConnection?.loadCount === this.store.getState().document.loadCount;
    return isCurrent ? this.lastConnection : null;
  }

  connectPage(channel: PageChannel): PageConnection {
    const { text, version, selection, fileFormat, sizeBytes, loadCount } =
      this.store.getState().document;
    const isCurrent = (): boolean => this.connection === connection;
    const endpoint = createRpcEndpoint<EditorApi>(
      this.createEventHandlers(isCurrent),
      channel.postMessage,
    );
    const connection: EditorConnection = { endpoint, channel, loadCount };
    this.lastConnection = connection;
    if (this.options) endpoint.notify.setOptions(this.options);
    endpoint.notify.loadDocument({
      text: text.toString(),
      version,
      selection,
      fileFormat,
      sizeBytes,
    });
    this.sendIssueMarkers();
    return {
      receiveMessage: message => endpoint.receiveMessage(message),
      close: () => {
        if (this.lastConnection === connection) this.lastConnection = null;
        endpoint.close();
      },
    };
  }

  setOptions(options: EditorOptions): void {
    this.options = options;
    this.page?.setOptions(options);
  }

  setShortcutListener(listener: ((shortcut: EditorShortcut) => void) | null): void {
    this.shortcutListener = listener;
  }

  /** Shows or hides the keyboard. */
  setFocus(hasFocus: boolean): void {
    if (hasFocus) this.connection?.channel.requestFocus();
    this.page?.setFocus(hasFocus);
    this.store.dispatch(typingChanged(hasFocus));
  }

  sendIssueMarkers(): void {
    const { document, check } = this.store.getState();
    const markers = check.issues.map(({ start, end, severity }) => ({ start, end, severity }));
    // A document that has not been started is not yet a mistake.
    this.page?.setIssueMarkers(document.version, document.text.length > 0 ? markers : []);
  }

  /** Waits, a second at most, for the edits that the page still holds. */
  async flushEdits(): Promise<void> {
    if (this.connection)
      await waitUntilSettled(this.connection.endpoint.call.flushEdits(), FLUSH_TIMEOUT_MS);
  }

  /** Applies an edit of the store's current text. Resolves with false if the page had moved on. */
  async submitEdit(edit: AppliedEdit): Promise<boolean> {
    const { connection, store } = this;
    if (!connection) {
      store.dispatch(editApplied(edit));
      return true;
    }
    const requestId = this.nextRequestId++;
    const baseVersion = store.getState().document.version;
    this.pendingEdits.set(requestId, edit);
    const timer = setTimeout(connection.channel.restartPage, EDIT_TIMEOUT_MS);
    try {
      const { changes, selection, sizeBytes } = edit;
      await connection.endpoint.call.applyEdit({
        requestId,
        baseVersion,
        changes,
        selection,
        sizeBytes,
      });
    } catch {
      if (this.connection === connection) connection.channel.restartPage();
    }
    clearTimeout(timer);
    // `onRequestApplied` arrives before the reply, and takes the edit out of the map.
    const isRefused = this.pendingEdits.delete(requestId);
    return !isRefused;
  }

  private createEventHandlers(isCurrent: () => boolean): EditorEvents {
    const { dispatch, getState } = this.store;
    return {
      onUserEdit: edit => {
        const origin = edit.isSeparateStep ? 'command' : 'typing';
        if (isCurrent()) dispatch(editApplied(new AppliedEdit(getState().document, edit, origin)));
      },
      onRequestApplied: requestId => {
        const edit = this.pendingEdits.get(requestId);
        if (!edit || !isCurrent()) return;
        this.pendingEdits.delete(requestId);
        dispatch(editApplied(edit));
      },
      onSelectionChange: selection => {
        if (isCurrent()) dispatch(selectionChanged(selection));
      },
      onSizeLimitExceeded: sizeBytes => dispatch(toastShown(describeRefusedEdit(sizeBytes))),
      // A tap on a typing aid may take the focus for a moment, so losing it ends nothing.
      onFocusChange: hasFocus => {
        if (hasFocus) dispatch(typingChanged(true));
      },
      onShortcut: shortcut => this.shortcutListener?.(shortcut),
    };
  }
}
