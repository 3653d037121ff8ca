import { Linking } from 'react-native';
import { FileAccessError, type FileHandle } from '../../files';
import { throwReadError } from './fileErrors';
import type { SystemFiles } from './systemFiles';

const UNSUPPORTED_URL_MESSAGE = 'The other app gave no access to this file. Use Open file instead.';

/** MainActivity and SceneDelegate deliver every incoming file as a Linking URL. */
export function subscribeToIncomingFiles(
  systemFiles: SystemFiles,
  onFile: (handle: FileHandle) => void,
  onError: (error: FileAccessError) => void,
): () => void {
  let isSubscribed = true;

  function handleUrl(url: string | null): void {
    if (!isSubscribed || !url) return;
    if (url.startsWith(systemFiles.incomingUrlPrefix)) {
      systemFiles.resolveIncomingUrl(url).catch(throwReadError).then(onFile, onError);
    } else {
      onError(new FileAccessError('unavailable', UNSUPPORTED_URL_MESSAGE));
    }
  }

  Linking.getInitialURL().catch(throwReadError).then(handleUrl, onError);
  const subscription = Linking.addEventListener('url', event => handleUrl(event.url));
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
