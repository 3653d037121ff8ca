import type { FileHandle } from '../../files';

/** What the picker and `getMetadata` report. A provider may omit the name and the size. */
interface FileDescription {
  readonly uri: string;
  readonly name: string | null;
  readonly size: number | null;
}

const DEFAULT_NAME = 'Untitled.xml';
const DEFAULT_LOCATION = 'Another app';

/** Patterns of percent-decoded URIs. The capture group is the path below the storage root. */
const STORAGE_ROOTS: readonly (readonly [pattern: RegExp, label: string])[] = [
  [/^content:\/\/com\.android\.externalstorage\.documents\/document\/primary:(.*)/, 'This device'],
  [/^content:\/\/com\.android\.externalstorage\.documents\/document\/home:(.*)/, 'Documents'],
  [/^content:\/\/com\.android\.externalstorage\.documents\/document\/.*?:(.*)/, 'SD card or USB'],
  [/^content:\/\/com\.android\.providers\.downloads\./, 'Downloads'],
  [/^content:\/\/(?:com\.android\.providers\.)?media\b/, 'This device'],
  [/^content:\/\/com\.google\.android\.apps\.docs\./, 'Google Drive'],
  [/^file:.*?\/Mobile Documents\/[^/]+\/(.*)/, 'iCloud Drive'],
  [/^file:.*?\/File Provider Storage\/(.*)/, 'Files'],
];

/** Another app can send a URI whose escapes are not valid UTF-8. */
function decodeUri(uri: string): string {
  try {
    return decodeURIComponent(uri);
  } catch {
    return uri;
  }
}

function describeLocation(decodedUri: string): string {
  for (const [pattern, label] of STORAGE_ROOTS) {
    const match = pattern.exec(decodedUri);
    if (match) {
      const [, path = ''] = match;
      return [label, ...path.split('/').slice(0, -1)].join('/');
    }
  }
  return DEFAULT_LOCATION;
}

/** A last segment without an extension is an opaque document ID. */
function inferName(decodedUri: string): string {
  const lastSegment = decodedUri.split(/[/:]/).pop() ?? '';
  return /\.\w+$/.test(lastSegment) ? lastSegment : DEFAULT_NAME;
}

export function createFileHandle({ uri, name, size }: FileDescription): FileHandle {
  const decodedUri = decodeUri(uri);
  return {
    uri,
    name: name || inferName(decodedUri),
    location: describeLocation(decodedUri),
    // Some Android providers report an unknown size as -1.
    sizeBytes: size !== null && size >= 0 ? size : null,
  };
}
