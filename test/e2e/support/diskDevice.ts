import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** The user's files as a real directory, for the entry in test/app. */
export class DiskDevice {
  /** The file that the picker, and the Save as dialog, return. */
  chosenName = 'a.xml';
  /** Makes each write fail for this reason. `unavailable` fails after truncating the file. */
  writeErrorReason: string | null = null;
  readonly sharedFiles = [];

  constructor(private readonly directory: string) {
    mkdirSync(directory, { recursive: true });
  }

  createHandle(name: string) {
    return { uri: join(this.directory, name), name, location: 'Documents', sizeBytes: null };
  }

  writeText(name: string, text: string | Uint8Array) {
    writeFileSync(join(this.directory, name), text);
  }

  readText(name: string) {
    return readFileSync(join(this.directory, name), 'utf8');
  }

  deleteFile(name: string) {
    rmSync(join(this.directory, name));
  }

  handleCall(method: string, ...args) {
    const methods = {
      pickFile: () => ({ result: this.createHandle(this.chosenName) }),
      shareFile: file => ({ result: this.sharedFiles.push(file) }),
      readFile: ({ uri }) => {
        try {
          return { result: Uint8Array.from(readFileSync(uri)) };
        } catch {
          return { errorReason: 'revoked' };
        }
      },
      writeFile: ({ name }, bytes) => {
        if (this.writeErrorReason !== 'readOnly')
          this.writeText(name, this.writeErrorReason ? '' : bytes);
        return { errorReason: this.writeErrorReason };
      },
      saveFileAs: ({ bytes }) => {
        this.writeText(this.chosenName, bytes);
        return { result: this.createHandle(this.chosenName) };
      },
    };
    return methods[method](...args);
  }
}
