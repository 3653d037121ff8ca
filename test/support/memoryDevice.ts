import { FileAccessError } from '../../src/platform/files';

export function createHandle(name: string) {
  return { uri: `memory:/${name}`, name, location: 'Documents', sizeBytes: null };
}

/** A device that outlives the app, and on which any operation can be made to fail. */
export class MemoryDevice {
  userFiles = new Map<string, Uint8Array>();
  privateFiles = new Map<string, Uint8Array>();
  storedValues = new Map<string, string>();
  releasedNames: string[] = [];
  sharedFiles = [];
  fetchedUrls: string[] = [];
  schemasByUrl = new Map<string, string>();
  clipboardText = '';
  maxClipboardLength = Infinity;
  /** The names that the next pickers and Save as dialog return. None means cancelled. */
  chosenNames: string[] = [];
  /** Runs before each file or storage operation. It may throw, or delay the operation. */
  beforeOperation: (operation: string) => void | Promise<void> = () => undefined;

  putFile(name: string, contents: string | Uint8Array) {
    this.userFiles.set(name, Buffer.from(contents));
    return createHandle(name);
  }

  readText(name: string, encoding: BufferEncoding = 'utf8') {
    return Buffer.from(this.userFiles.get(name)).toString(encoding);
  }

  createPlatform() {
    return {
      userFiles: {
        ...this.interceptOperations('user', this.createUserFiles()),
        describeSave: ({ name }) => `Saved ${name}.`,
        subscribeToIncomingFiles: () => () => undefined,
      },
      privateFiles: this.interceptOperations('private', this.createPrivateFiles()),
      keyValueStorage: this.interceptOperations('storage', {
        getItem: key => this.storedValues.get(key) ?? null,
        setItem: (key, value) => this.storedValues.set(key, value),
      }),
      clipboard: {
        maxTextLength: this.maxClipboardLength,
        readText: async () => this.clipboardText,
        writeText: async text => {
          this.clipboardText = text;
        },
      },
      sharing: { shareFile: async file => this.sharedFiles.push(file) },
      connectivity: { isOnline: async () => true },
      schemaFetcher: {
        fetchSchema: async url => {
          this.fetchedUrls.push(url);
          return { finalUrl: url, bytes: Buffer.from(this.schemasByUrl.get(url)) };
        },
      },
    };
  }

  private createUserFiles() {
    return {
      pickFile: () => this.chosenNames.map(createHandle)[0] ?? null,
      pickFiles: () => this.chosenNames.map(createHandle),
      readFile: (handle, maxBytes) => {
        const bytes = this.userFiles.get(handle.name);
        if (!bytes) throw new FileAccessError('revoked', `${handle.name} was deleted.`);
        return { handle, bytes: Uint8Array.from(bytes.subarray(0, maxBytes + 1)) };
      },
      writeFile: async ({ name }, bytes) => {
        this.userFiles.set(name, new Uint8Array());
        await this.beforeOperation('user.writeAfterTruncation');
        this.userFiles.set(name, bytes);
      },
      saveFileAs: ({ bytes }) => this.chosenNames.map(name => this.putFile(name, bytes))[0] ?? null,
      releaseFile: ({ name }) => this.releasedNames.push(name),
    };
  }

  private createPrivateFiles() {
    const files = this.privateFiles;
    const readFile = name => {
      if (!files.has(name)) throw new Error(`ENOENT: ${name}`);
      return files.get(name);
    };
    return {
      readFile,
      listFiles: () => [...files.keys()],
      writeFile: (name, bytes) => files.set(name, bytes),
      appendFile: (name, bytes) => files.set(name, Buffer.concat([readFile(name), bytes])),
      deleteFile: name => readFile(name) && files.delete(name),
      renameFile: (name, newName) => {
        if (files.has(newName)) throw new Error(`EEXIST: ${newName}`);
        files.set(newName, readFile(name));
        files.delete(name);
      },
    };
  }

  private interceptOperations(group: string, operations) {
    return Object.fromEntries(
      Object.keys(operations).map(name => [
        name,
        async (...args) => {
          await this.beforeOperation(`${group}.${name}`);
          return operations[name](...args);
        },
      ]),
    );
  }
}
