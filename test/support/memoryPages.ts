import { createRpcEndpoint, READY_MESSAGE } from '../../src/bridge/rpc';
import { createEngine } from '../../src/engine/createEngine';
import { createHeadlessEditor } from './headlessEditor';

const API_FACTORIES = {
  editor: endpoint => createHeadlessEditor(endpoint.notify),
  engine: endpoint =>
    createEngine(
      { readSchema: endpoint.call.readSchema, reportProgress: endpoint.notify.reportProgress },
      () => Promise.resolve(),
    ),
};

/** Runs the real engine, or the editor without a DOM, behind the same messages as its page. */
export function startMemoryPage(kind: 'editor' | 'engine', postToApp: (message: string) => void) {
  const api = {} as ReturnType<typeof createHeadlessEditor> & ReturnType<typeof createEngine>;
  const endpoint = createRpcEndpoint(api, postToApp);
  Object.assign(api, API_FACTORIES[kind](endpoint));
  postToApp(READY_MESSAGE);
  return { api, receiveMessage: endpoint.receiveMessage };
}
