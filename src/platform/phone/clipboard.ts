import SystemClipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import type { Clipboard } from '../platform';

/** A clip crosses Android's 1 MB Binder buffer, and `setString` swallows the overflow error. */
const ANDROID_MAX_TEXT_LENGTH = 200_000;

/** On Android, `getString` stringifies the null text of an image or file clip. */
const ANDROID_NON_TEXT_CLIP = 'null';

export const clipboard: Clipboard = {
  maxTextLength: Platform.OS === 'android' ? ANDROID_MAX_TEXT_LENGTH : Infinity,

  async readText() {
    const text = await SystemClipboard.getString();
    if (Platform.OS === 'android' && text === ANDROID_NON_TEXT_CLIP) {
      throw new Error('No text found to paste. Touch and hold in the editor to paste from there.');
    }
    return text;
  },

  writeText(text) {
    SystemClipboard.setString(text);
    return Promise.resolve();
  },
};
