import type { PageChannel, PageClient, PageConnection } from '../../bridge/pageConnection';
import {
  createMethodProxy,
  createRpcEndpoint,
  type Remote,
  type RpcEndpoint,
} from '../../bridge/rpc';
import type { EngineApi } from '../../engine/createEngine';
import type { EngineHost } from '../../engine/engineContext';
import type { TextChange } from '../../xml/textChange';
import { documentReplaced, editApplied } from '../document/documentSlice';
import { taskProgressed } from '../feedback/feedbackSlice';
import { waitUntilSettled } from '../timeouts';
import type { StartListening, StoreAccess } from '../types';
import type { SchemaDocuments } from '../validation/schemaDocuments';

/** A worker that has not acknowledged a cancellation by then is stuck in one job, and is ended. */
const CANCEL_TIMEOUT_MS = 2000;

interface EngineConnection {
  readonly endpoint: RpcEndpoint<EngineApi>;
  readonly channel: PageChannel;
}

/** The app's end of the engine page. It fills each new page from the store. */
export class EngineClient implements PageClient {
  /** A call waits while the page starts, and rejects with DisconnectedError if the page ends. */
  readonly call = createMethodProxy((method, args) =>
    this.callMethod(method as keyof EngineApi, args),
  ) as Remote<EngineApi>;
  private connection: EngineConnection | null = null;
  private readonly waitingCalls: (() => void)[] = [];
  private task: AbortController | null = null;
  private cancellation: Promise<void> = Promise.resolve();

  constructor(
    private readonly store: StoreAccess,
    private readonly schemaDocuments: SchemaDocuments,
  ) {}

  connectPage(channel: PageChannel): PageConnection {
    const host: EngineHost = {
      readSchema: location => this.schemaDocuments.readSchema(location),
      reportProgress: progress => this.store.dispatch(taskProgressed(progress)),
    };
    const endpoint = createRpcEndpoint<EngineApi>(host, channel.postMessage);
    const connection = { endpoint, channel };
    this.connection = connection;
    this.sendDocument();
    for (const sendCall of this.waitingCalls.splice(0)) sendCall();
    return {
      receiveMessage: message => endpoint.receiveMessage(message),
      close: () => this.closeConnection(connection),
    };
  }

  sendDocument(): void {
    const { document, validation } = this.store.getState();
    this.connection?.endpoint.notify.loadDocument(document.text.toString(), document.fileFormat);
    if (validation.loadedPlan) this.connection?.endpoint.notify.loadSchemas(validation.loadedPlan);
  }

  /** Also cancels a running task, which may be loading them. */
  unloadSchemas(): void {
    this.cancelTask();
    this.connection?.endpoint.notify.loadSchemas(null);
  }

  sendChanges(changes: readonly TextChange[]): void {
    this.connection?.endpoint.notify.applyChanges(changes);
  }

  /** Cancels any running task, and returns the signal of a new one. */
  startTask(): AbortSignal {
    this.cancelTask();
    this.task = new AbortController();
    return this.task.signal;
  }

  finishTask(signal: AbortSignal): void {
    if (this.task?.signal === signal) this.task = null;
  }

  cancelTask(): void {
    const { task, connection } = this;
    this.task = null;
    task?.abort();
    if (task && connection)
      this.cancellation = this.cancellation.then(() => this.stopWorkerTask(connection));
  }

  /** Resolves once a cancelled task has stopped, or its worker has been ended. */
  waitForCancellation(): Promise<void> {
    return this.cancellation;
  }

  private async stopWorkerTask(connection: EngineConnection): Promise<void> {
    if (await waitUntilSettled(connection.endpoint.call.cancelTasks(), CANCEL_TIMEOUT_MS)) return;
    this.closeConnection(connection);
    connection.channel.restartPage();
  }

  private closeConnection(connection: EngineConnection): void {
    if (this.connection === connection) this.connection = null;
    connection.endpoint.close();
  }

  private callMethod(method: keyof EngineApi, args: unknown[]): Promise<unknown> {
    if (this.connection)
      return (this.connection.endpoint.call[method] as (...args: unknown[]) => Promise<unknown>)(
        ...args,
      );
    return new Promise(resolve =>
      this.waitingCalls.push(() => resolve(this.callMethod(method, args))),
    );
  }
}

export function registerEngineSync(startListening: StartListening): void {
  startListening({
    actionCreator: editApplied,
    effect: ({ payload }, { extra }) => extra.engine.sendChanges(payload.changes),
  });
  startListening({
    predicate: (_action, state, previous) =>
      state.document.loadCount !== previous.document.loadCount,
    effect: (action, { extra }) => {
      if (documentReplaced.match(action)) extra.schemaDocuments.setPickedDocuments(new Map());
      extra.engine.cancelTask();
      extra.engine.sendDocument();
    },
  });
  startListening({
    predicate: (_action, state, previous) => state.validation.choice !== previous.validation.choice,
    effect: (_action, { extra }) => extra.engine.unloadSchemas(),
  });
}
