import { createRpcEndpoint, READY_MESSAGE, type RpcEndpoint } from '../../bridge/rpc';
import { createEngine } from '../createEngine';
import type { EngineHost } from '../engineContext';

/** A message has no minimum delay, unlike a timer, which a hidden WebView may also throttle. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = (): void => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

const host: EngineHost = {
  readSchema: location => endpoint.call.readSchema(location),
  reportProgress: progress => endpoint.notify.reportProgress(progress),
};
const endpoint: RpcEndpoint<EngineHost> = createRpcEndpoint(
  createEngine(host, yieldToEventLoop),
  message => self.postMessage(message),
);

self.addEventListener('message', (event: MessageEvent<string>) =>
  endpoint.receiveMessage(event.data),
);
self.postMessage(READY_MESSAGE);
