// The engine page only starts the worker and relays its messages, unparsed.
import { listenToHost, postToHost } from '../../bridge/page/hostChannel';
import { FAILED_MESSAGE } from '../../bridge/rpc';

/** The bundle of worker.ts, which scripts/buildPages.ts defines. */
declare const WORKER_SOURCE: string;

const worker = new Worker(
  URL.createObjectURL(new Blob([WORKER_SOURCE], { type: 'text/javascript' })),
);
worker.addEventListener('message', (event: MessageEvent<string>) => postToHost(event.data));
worker.addEventListener('error', () => postToHost(FAILED_MESSAGE));
listenToHost(message => worker.postMessage(message));
