import './support/hermesGlobals';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createPhonePlatform } from '../../src/platform/phone/phonePlatform';

const SCHEMA_URL = 'http://schemas.invalid/v1/order.xsd';
const MOVED_SCHEMA_URL = 'http://schemas.invalid/v2/order.xsd';
const IOS_REQUEST_ID = 1;

/** Resolves with the next call to the mock Networking module, whose arguments differ by system. */
function waitForRequest() {
  return new Promise(resolve => {
    NativeModules.Networking.sendRequest.mockImplementationOnce(
      Platform.select({
        android: (_method, url, id, ...rest) => resolve({ id, url, withCredentials: rest.at(-1) }),
        ios: (request, reportId) => {
          reportId(IOS_REQUEST_ID);
          resolve({ ...request, id: IOS_REQUEST_ID });
        },
      }),
    );
  });
}

function sendResponse({ id, url }, { status = 200, headers = {}, responseUrl = url } = {}) {
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, status, headers, responseUrl]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [id, btoa('<schema/>')]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, null]);
}

async function startFetch() {
  const request = waitForRequest();
  const { schemaFetcher } = createPhonePlatform();
  const result = schemaFetcher.fetchSchema(SCHEMA_URL, new AbortController().signal);
  return { request: await request, result };
}

it('returns the response bytes', async () => {
  const { request, result } = await startFetch();
  sendResponse(request);
  expect(Buffer.from((await result).bytes).toString()).toBe('<schema/>');
});

it('turns cookies off', async () => {
  const { request, result } = await startFetch();
  sendResponse(request);
  await result;
  expect(request.withCredentials).toBe(false);
});

it('follows a redirect that the system returns', async () => {
  const { request, result } = await startFetch();
  const nextRequest = waitForRequest();
  sendResponse(request, { status: 302, headers: { Location: '../v2/order.xsd' } });
  sendResponse(await nextRequest);
  expect((await result).finalUrl).toBe(MOVED_SCHEMA_URL);
});

it('reports the final URL of a redirect that the system follows', async () => {
  const { request, result } = await startFetch();
  sendResponse(request, { responseUrl: MOVED_SCHEMA_URL });
  expect((await result).finalUrl).toBe(MOVED_SCHEMA_URL);
});

it('aborts the download when its announced length exceeds 2 MB', async () => {
  const { request, result } = await startFetch();
  DeviceEventEmitter.emit('didReceiveNetworkDataProgress', [request.id, 1024, 3_000_000]);
  await expect(result).rejects.toThrow('the schema is larger than 2 MB');
  expect(NativeModules.Networking.abortRequest).toHaveBeenCalledWith(request.id);
});

it('explains a failure without a status', async () => {
  const { request, result } = await startFetch();
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [request.id, 'Failed to connect']);
  await expect(result).rejects.toThrow('Schema fetch failed: the server could not be reached.');
});
