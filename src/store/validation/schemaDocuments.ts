import type { SchemaReadResult } from '../../engine/schemas/schemaLibrary';
import { createPickedLocation, isHttpUrl } from '../../engine/schemas/schemaLocations';
import type { FileHandle } from '../../platform/files';
import type { Platform } from '../../platform/platform';
import { decodeDocument, DecodeError } from '../../xml/encoding/decodeDocument';
import { getErrorMessage } from '../feedback/errors';
import { checkSchemaFileSize, MAX_SCHEMA_FILE_BYTES, unpackSchemas } from './unpackSchemas';

const NOT_AVAILABLE: SchemaReadResult = { message: null };

/** The schema texts that the engine asks for. They stay in memory, so a new engine needs no I/O. */
export class SchemaDocuments {
  private pickedDocuments = new Map<string, SchemaReadResult>();
  private readonly fetchedDocuments = new Map<string, SchemaReadResult>();
  /** Set only while the user is running a validation. Nothing else may cause a request. */
  private fetchSignal: AbortSignal | null = null;

  constructor(private readonly platform: Platform) {}

  /** Reads `files` afresh. Resolves with their schema documents, by location. */
  async readPickedFiles(files: readonly FileHandle[]): Promise<Map<string, SchemaReadResult>> {
    const documents = new Map<string, SchemaReadResult>();
    for (const [index, handle] of files.entries()) {
      // Files from different directories can have the same name.
      const directory =
        files.findIndex(({ name }) => name === handle.name) < index ? `${index}/` : '';
      try {
        checkSchemaFileSize(handle.name, handle.sizeBytes ?? 0);
        const file = await this.platform.userFiles.readFile(handle, MAX_SCHEMA_FILE_BYTES);
        for (const [path, bytes] of unpackSchemas(handle.name, file.bytes)) {
          const location = createPickedLocation(directory + path);
          documents.set(location, decodePickedSchema(location, bytes));
        }
      } catch (error) {
        documents.set(createPickedLocation(directory + handle.name), {
          message: getErrorMessage(error),
        });
      }
    }
    return documents;
  }

  setPickedDocuments(documents: Map<string, SchemaReadResult>): void {
    this.pickedDocuments = documents;
  }

  /** Adds a schema that ships with the app. Returns its location. */
  addBundledSchema(fileName: string, text: string): string {
    const location = createPickedLocation(fileName);
    this.pickedDocuments.set(location, { location, text });
    return location;
  }

  clearFetchedSchemas(): void {
    this.fetchedDocuments.clear();
  }

  async allowFetching<Result>(signal: AbortSignal, work: () => Promise<Result>): Promise<Result> {
    this.fetchSignal = signal;
    try {
      return await work();
    } finally {
      if (this.fetchSignal === signal) this.fetchSignal = null;
    }
  }

  async readSchema(location: string): Promise<SchemaReadResult> {
    const known = this.pickedDocuments.get(location) ?? this.fetchedDocuments.get(location);
    const signal = this.fetchSignal;
    if (known || !isHttpUrl(location) || !signal || signal.aborted) return known ?? NOT_AVAILABLE;
    const { connectivity, schemaFetcher } = this.platform;
    try {
      if (!(await connectivity.isOnline()))
        return { message: 'No connection; pick a local XSD instead.' };
      const { finalUrl, bytes } = await schemaFetcher.fetchSchema(location, signal);
      const result = { location: finalUrl, text: decodeDocument(bytes).text };
      // A sign-in or error page must not be remembered in place of the schema.
      if (result.text.includes('http://www.w3.org/2001/XMLSchema'))
        this.fetchedDocuments.set(location, result);
      return result;
    } catch (error) {
      const prefix =
        error instanceof DecodeError ? 'Schema fetch failed: the content is not XML. ' : '';
      return { message: prefix + getErrorMessage(error) };
    }
  }
}

function decodePickedSchema(location: string, bytes: Uint8Array): SchemaReadResult {
  try {
    return { location, text: decodeDocument(bytes).text };
  } catch (error) {
    return { message: getErrorMessage(error) };
  }
}
