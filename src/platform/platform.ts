import type { ComponentType } from 'react';
import type { OutputFile, PrivateFiles, UserFiles } from './files';
import type { PageHostProps } from './pageHost';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Clipboard {
  /** The longest text, in UTF-16 code units, that `writeText` stores reliably. */
  readonly maxTextLength: number;
  /** Rejects with a message for the user when access is refused. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export interface Sharing {
  shareFile(file: OutputFile): Promise<void>;
}

export interface ConnectivityCheck {
  isOnline(): Promise<boolean>;
}

export interface SchemaResponse {
  /** The URL after redirects, against which relative imports resolve. */
  readonly finalUrl: string;
  readonly bytes: Uint8Array;
}

export interface SchemaFetcher {
  /** Rejects with a message for the user, such as "Schema fetch failed: HTTP 404". */
  fetchSchema(url: string, signal: AbortSignal): Promise<SchemaResponse>;
}

/** Everything that touches the device. Each entry point passes one to `<App>`. */
export interface Platform {
  readonly userFiles: UserFiles;
  readonly privateFiles: PrivateFiles;
  readonly keyValueStorage: KeyValueStorage;
  readonly clipboard: Clipboard;
  readonly sharing: Sharing;
  readonly connectivity: ConnectivityCheck;
  readonly schemaFetcher: SchemaFetcher;
  readonly PageHost: ComponentType<PageHostProps>;
}
