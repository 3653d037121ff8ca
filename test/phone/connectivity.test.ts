import { createConnectivityCheck } from '../../src/platform/phone/connectivity';
import { device } from './support/device';

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });

it.each([
  ['wifi', true],
  ['cellular', true],
  ['unknown', true],
  ['none', false],
])('maps the connection type %s to %s', async (connectionType, expected) => {
  device.connectionType = connectionType;
  expect(await createConnectivityCheck().isOnline()).toBe(expected);
});

it('reads the current state on every check', async () => {
  const connectivity = createConnectivityCheck();
  await connectivity.isOnline();
  device.connectionType = 'none';
  expect(await connectivity.isOnline()).toBe(false);
});

it('sends no reachability request', async () => {
  await createConnectivityCheck().isOnline();
  expect(fetchSpy).not.toHaveBeenCalled();
});
