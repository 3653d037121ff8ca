import { createRpcEndpoint, type Notifier, READY_MESSAGE } from '../rpc';
import { listenToHost, postToHost } from './hostChannel';

/** Serves the functions that `createApi` returns, then tells the app that the page is ready. */
export function connectToApp<Events>(createApi: (events: Notifier<Events>) => object): void {
  const api = {};
  const endpoint = createRpcEndpoint<Events>(api, postToHost);
  Object.assign(api, createApi(endpoint.notify));
  listenToHost(message => endpoint.receiveMessage(message));
  postToHost(READY_MESSAGE);
}
