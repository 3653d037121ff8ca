import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Platform } from '../platform';
import { createSchemaFetcher } from '../schemaFetcher';
import { clipboard } from './clipboard';
import { createConnectivityCheck } from './connectivity';
import { privateFiles } from './privateFiles';
import { createSharing } from './sharing';
import { createTemporaryFiles } from './temporaryFiles';
import { createUserFiles } from './userFiles/userFiles';
import { WebViewPageHost } from './WebViewPageHost';

/** Call once per launch: it deletes the temporary files of the previous launch. */
export function createPhonePlatform(): Platform {
  const temporaryFiles = createTemporaryFiles();
  return {
    userFiles: createUserFiles(temporaryFiles),
    privateFiles,
    keyValueStorage: AsyncStorage,
    clipboard,
    sharing: createSharing(temporaryFiles),
    connectivity: createConnectivityCheck(),
    schemaFetcher: createSchemaFetcher(
      'the server could not be reached. Check the address, or pick the file instead.',
    ),
    PageHost: WebViewPageHost,
  };
}
