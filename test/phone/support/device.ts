import { DeviceEventEmitter, Platform } from 'react-native';

const USER_DIRECTORY_URI = Platform.select({
  android: 'content://com.android.externalstorage.documents/document/primary%3AProjects%2F',
  ios: 'file:///private/var/mobile/Library/Mobile%20Documents/com~apple~CloudDocs/Projects/',
});

export interface UserFile {
  uri: string;
  name: string | null;
  bytes: Buffer;
  /** Overrides the size that the provider reports. */
  reportedSize?: number | null;
  /** The app's access. On iOS, a bookmark makes it persistent. */
  grant: 'none' | 'temporary' | 'persistent';
  /** Android: the sender's grant lacks FLAG_GRANT_PERSISTABLE_URI_PERMISSION. */
  isGrantTransient?: boolean;
  isReadOnly?: boolean;
  isOffline?: boolean;
  isDeleted?: boolean;
  /** A write fails after it has truncated the file. */
  isStorageFull?: boolean;
}

function createDeviceState() {
  return {
    userFiles: [] as UserFile[],
    /** What the user selects in a file dialog. An empty selection cancels it. */
    dialogSelection: [] as UserFile[],
    launchUrl: null as string | null,
    /** iOS: the URIs whose security scope the picker has opened and the app has not released. */
    openScopes: new Set<string>(),
    appFiles: new Map<string, Buffer>(),
    /** The options that each directory was created with, by path. */
    appDirectories: new Map<string, object>(),
    storedItems: new Map<string, string>(),
    /** Null stands for a clip without text, such as an image. */
    clipboardText: '' as string | null,
    connectionType: 'wifi',
  };
}

/** The state behind the mock native modules. */
export const device = createDeviceState();

export function resetDevice() {
  Object.assign(device, createDeviceState());
}

export function addUserFile(name: string, text: string, overrides: Partial<UserFile> = {}) {
  const uri = USER_DIRECTORY_URI + encodeURIComponent(name);
  const file: UserFile = { uri, name, bytes: Buffer.from(text), grant: 'none', ...overrides };
  device.userFiles.push(file);
  return file;
}

export function getReportedSize(file: UserFile) {
  return file.reportedSize === undefined ? file.bytes.length : file.reportedSize;
}

export function grantTemporaryAccess(file: UserFile) {
  if (file.grant === 'none') file.grant = 'temporary';
}

/** Drops what the end of the app's process drops. */
export function endAppProcess() {
  device.launchUrl = null;
  for (const file of device.userFiles) {
    if (file.grant === 'temporary') file.grant = 'none';
  }
}

export function emitLinkingUrl(url: string) {
  DeviceEventEmitter.emit('url', { url });
}

export function createNativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

export function readAppFile(fileUrl: string) {
  return device.appFiles.get(decodeURIComponent(fileUrl.replace('file://', '')));
}

export function getDialogSelection() {
  if (device.dialogSelection.length > 0) return device.dialogSelection;
  throw createNativeError('OPERATION_CANCELED', 'user canceled the document picker');
}

export function overwriteUserFile(file: UserFile, base64: string) {
  file.bytes = Buffer.alloc(0);
  if (file.isStorageFull) throw createNativeError('IO_ERROR', 'No space left on device');
  file.bytes = Buffer.from(base64, 'base64');
}
