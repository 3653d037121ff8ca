import { createBirpc } from 'birpc';

/** The first message of every page. The app sends nothing before it. */
export const READY_MESSAGE = '"ready"';
/** Sent by a page that cannot continue. The app replaces the page. */
export const FAILED_MESSAGE = '"failed"';

/** `Functions` as the other side calls them: every call is asynchronous. */
export type Remote<Functions> = {
  readonly [Name in keyof Functions]: Functions[Name] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

/** `Functions` as notifications, which get no reply. */
export type Notifier<Functions> = {
  readonly [Name in keyof Functions]: Functions[Name] extends (...args: infer Args) => unknown
    ? (...args: Args) => void
    : never;
};

/** Rejects the calls that were pending when their page went away. */
export class DisconnectedError extends Error {
  constructor() {
    super('The page disconnected before it replied');
  }
}

/** One end of an ordered channel of JSON messages. */
export interface RpcEndpoint<RemoteFunctions> {
  readonly call: Remote<RemoteFunctions>;
  readonly notify: Notifier<RemoteFunctions>;
  receiveMessage(message: string): void;
  close(): void;
}

type UntypedFunctions = Record<string, (...args: unknown[]) => unknown>;

/** An object on which every method call goes to `invoke`. */
export function createMethodProxy(invoke: (method: string, args: unknown[]) => unknown): unknown {
  return new Proxy(
    {},
    {
      // Without the exception for `then`, awaiting the proxy would send a call.
      get: (_target, method: string) =>
        method === 'then' ? undefined : (...args: unknown[]) => invoke(method, args),
    },
  );
}

/** Arguments and results must be JSON values: `undefined` in an argument list arrives as null. */
export function createRpcEndpoint<RemoteFunctions>(
  localFunctions: object,
  postMessage: (message: string) => void,
): RpcEndpoint<RemoteFunctions> {
  let messageListener: ((message: string) => void) | null = null;
  const rpc = createBirpc<UntypedFunctions, object>(localFunctions, {
    post: postMessage,
    on: listener => {
      messageListener = listener;
    },
    off: () => {
      messageListener = null;
    },
    // JSON.stringify turns an Error, which birpc puts in `e`, into an empty object.
    serialize: (message: { e?: unknown }) =>
      JSON.stringify(message.e instanceof Error ? { ...message, e: String(message.e) } : message),
    deserialize: (message: string): unknown => JSON.parse(message),
    timeout: -1,
  });
  return {
    call: createMethodProxy((method, args) =>
      rpc.$closed ? Promise.reject(new DisconnectedError()) : rpc.$call(method, ...args),
    ) as Remote<RemoteFunctions>,
    notify: createMethodProxy((method, args) => {
      if (!rpc.$closed) void rpc.$callEvent(method, ...args);
    }) as Notifier<RemoteFunctions>,
    receiveMessage: message => messageListener?.(message),
    close: () => rpc.$close(new DisconnectedError()),
  };
}
