import { createStore, del, get, keys, set, update } from 'idb-keyval';
import type { PrivateFiles } from '../src/platform/files';

// Each file is a list of Blobs, so appending to it or renaming it copies no data.
const files = createStore('xml-editor-drafts', 'files');

async function readParts(name: string): Promise<Blob[]> {
  const parts = await get<Blob[]>(name, files);
  if (!parts) throw new Error(`The stored file ${name} is missing.`);
  return parts;
}

export const browserPrivateFiles: PrivateFiles = {
  listFiles: () => keys<string>(files),
  readFile: async name => new Uint8Array(await new Blob(await readParts(name)).arrayBuffer()),
  writeFile: (name, bytes) => set(name, [new Blob([bytes.slice()])], files),
  appendFile: (name, bytes) =>
    update<Blob[]>(name, (parts = []) => [...parts, new Blob([bytes.slice()])], files),
  async renameFile(name, newName) {
    await set(newName, await readParts(name), files);
    await del(name, files);
  },
  deleteFile: name => del(name, files),
};
