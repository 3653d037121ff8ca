import { crc32 } from '@exodus/bytes/crc.js';
import { createStore, del, get, set } from 'idb-keyval';
import { FileAccessError, type FileHandle, type UserFiles } from '../src/platform/files';
import { MAX_SCHEMA_FILE_BYTES } from '../src/store/validation/unpackSchemas';
import { downloadFile } from './download';

const XML_FILE_TYPES =
  '.xml,.xsd,.svg,.plist,.wsdl,.xsl,.xslt,.rss,.atom,.gpx,.kml,application/xml,text/*';

// A page cannot reopen or overwrite a picked file, so it works on a copy and downloads each save.
const copies = createStore('xml-editor-files', 'copies');

async function storeCopy(name: string, bytes: Uint8Array, sizeBytes: number): Promise<FileHandle> {
  const uri = `browser:${crc32(bytes)}/${name}`;
  await set(uri, bytes, copies);
  return { uri, name, location: 'Copy in this browser', sizeBytes };
}

async function importFile(file: File): Promise<FileHandle> {
  // The app never reads further than this into any file.
  const head = file.slice(0, MAX_SCHEMA_FILE_BYTES + 1);
  return storeCopy(file.name, new Uint8Array(await head.arrayBuffer()), file.size);
}

async function showFileInput(
  options: Pick<HTMLInputElement, 'accept' | 'multiple'>,
): Promise<FileHandle[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options,
  });
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all(Array.from(input.files ?? [], importFile));
}

export const browserUserFiles: UserFiles = {
  async pickFile(filter) {
    const handles = await showFileInput({
      accept: filter === 'xml' ? XML_FILE_TYPES : '',
      multiple: false,
    });
    return handles.at(0) ?? null;
  },
  pickFiles: () => showFileInput({ accept: '', multiple: true }),
  async readFile(handle, maxBytes) {
    const bytes = await get<Uint8Array>(handle.uri, copies);
    if (!bytes)
      throw new FileAccessError('revoked', `The browser no longer has its copy of ${handle.name}.`);
    return { handle, bytes: bytes.subarray(0, maxBytes + 1) };
  },
  async writeFile({ uri, name }, bytes) {
    await set(uri, bytes, copies);
    downloadFile(name, bytes);
  },
  saveFileAs({ name, bytes }) {
    downloadFile(name, bytes);
    return storeCopy(name, bytes, bytes.length);
  },
  describeSave: ({ name }) => `Saved ${name} as a download.`,
  releaseFile: ({ uri }) => del(uri, copies),
  subscribeToIncomingFiles(onFile, onError) {
    const subscription = new AbortController();
    const handleDrop = (event: DragEvent): void => {
      const file = event.dataTransfer?.files[0];
      if (!file) return;
      event.preventDefault();
      importFile(file).then(onFile, () =>
        onError(new FileAccessError('unavailable', `${file.name} cannot be read.`)),
      );
    };
    window.addEventListener('dragover', event => event.preventDefault(), {
      signal: subscription.signal,
    });
    window.addEventListener('drop', handleDrop, { signal: subscription.signal });
    return () => subscription.abort();
  },
};
