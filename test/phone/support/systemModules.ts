import { Platform } from 'react-native';
import { device } from './device';

const eventEmitterMethods = { addListener() {}, removeListeners() {} };

/** Follows ClipboardModule.java and RNCClipboard.mm. */
export const clipboardModule = {
  ...eventEmitterMethods,
  async getString() {
    return Platform.OS === 'android' ? String(device.clipboardText) : (device.clipboardText ?? '');
  },
  setString(text) {
    device.clipboardText = text;
  },
};

/** Follows ConnectivityReceiver.java and RNCNetInfo.mm. Only Android reports reachability. */
export const netInfoModule = {
  ...eventEmitterMethods,
  configure() {},
  async getCurrentState() {
    const type = device.connectionType;
    const isConnected = type !== 'none' && type !== 'unknown';
    const state = { type, isConnected, details: {} };
    return Platform.OS === 'android' ? { ...state, isInternetReachable: isConnected } : state;
  },
};

export const shareModule = {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  open: jest.fn(async () => ({ success: true, message: 'OK' })),
};

export const asyncStorageModule = {
  multiGet(keys, callback) {
    callback(
      null,
      keys.map(key => [key, device.storedItems.get(key) ?? null]),
    );
  },
  multiSet(entries, callback) {
    for (const [key, value] of entries) device.storedItems.set(key, value);
    callback(null);
  },
};

export const linkingModule = {
  ...eventEmitterMethods,
  getInitialURL: async () => device.launchUrl,
};
