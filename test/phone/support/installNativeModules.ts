/** Mocks only native code, so that each library's own JavaScript runs in the tests. */
import { NativeModules } from 'react-native';
import { resetDevice } from './device';
import { documentPickerModule, fileAccessModule } from './fileModules';
import { fileSystemModule } from './fileSystemModule';
import {
  asyncStorageModule,
  clipboardModule,
  linkingModule,
  netInfoModule,
  shareModule,
} from './systemModules';

jest.unmock('react-native/Libraries/Linking/Linking');
jest.mock('react-native-webview/src/RNCWebViewNativeComponent', () => {
  const { NativeWebView, webViewCommands } = jest.requireActual('./NativeWebView');
  return { __esModule: true, default: NativeWebView, Commands: webViewCommands };
});

Object.assign(NativeModules, {
  FileAccess: fileAccessModule,
  IntentAndroid: linkingModule,
  LinkingManager: linkingModule,
  ReactNativeFs: fileSystemModule,
  RNCAsyncStorage: asyncStorageModule,
  RNCClipboard: clipboardModule,
  RNCNetInfo: netInfoModule,
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNDocumentPicker: documentPickerModule,
  RNShare: shareModule,
});

beforeEach(() => {
  resetDevice();
  jest.clearAllMocks();
});
