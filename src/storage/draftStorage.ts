import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import type { PrivateFiles } from '../platform/files';
import { DEFAULT_FILE_FORMAT } from '../xml/encoding/fileFormat';
import { encodingSchema, parseRecord, STORAGE_VERSION, versionSchema } from './records';

// One revision of a draft is two files, `<id>.<revision>.json` and `<id>.<revision>.data`. The data
// is written last, under a temporary name, so the rename commits the revision.
const DATA_FILE_NAME = /^([\w-]+)\.(\d+)\.data$/;

const metadataSchema = v.object({
  /** The data of `edits` is UTF-8 text. That of `backup` is a file's bytes from before a save. */
  kind: v.picklist(['edits', 'backup']),
  name: v.string(),
  /** The file that the draft belongs to. Null for a new document or a sample. */
  uri: v.nullable(v.string()),
  /** The CRC-32 of the file that the edits started from. */
  fileChecksum: v.nullable(v.number()),
  sampleId: v.nullable(v.string()),
  fileFormat: v.object({
    encoding: encodingSchema,
    hasByteOrderMark: v.boolean(),
    lineEnding: v.picklist(['\n', '\r\n', '\r']),
    declaredLabel: v.nullable(v.string()),
  }),
  sizeBytes: v.nullable(v.number()),
  savedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
});
const recordSchema = v.object({ version: versionSchema, draft: metadataSchema });

type DraftMetadata = v.InferOutput<typeof metadataSchema>;

export interface Draft extends DraftMetadata {
  readonly id: string;
}

/** Stands in for damaged metadata, so that the text can still be opened. */
const RECOVERED_METADATA: DraftMetadata = {
  kind: 'edits',
  name: 'Recovered.xml',
  uri: null,
  fileChecksum: null,
  sampleId: null,
  fileFormat: DEFAULT_FILE_FORMAT,
  sizeBytes: null,
  savedAt: null,
};

function findLatestRevisions(fileNames: string[]): Map<string, number> {
  const revisions = new Map<string, number>();
  for (const fileName of fileNames) {
    const match = DATA_FILE_NAME.exec(fileName);
    if (!match) continue;
    const [, id, revision] = match;
    revisions.set(id, Math.max(Number(revision), revisions.get(id) ?? 0));
  }
  return revisions;
}

/** Most recent first. */
export async function listDrafts(files: PrivateFiles): Promise<Draft[]> {
  const revisions = findLatestRevisions(await files.listFiles());
  const drafts = await Promise.all(
    Array.from(revisions, async ([id, revision]) => {
      const json = await files
        .readFile(`${id}.${revision}.json`)
        .then(utf8toStringLoose, () => null);
      return { id, ...(parseRecord(recordSchema, json)?.draft ?? RECOVERED_METADATA) };
    }),
  );
  return drafts.sort((left, right) => (right.savedAt ?? '').localeCompare(left.savedAt ?? ''));
}

export async function readDraftData(files: PrivateFiles, id: string): Promise<Uint8Array> {
  const revision = findLatestRevisions(await files.listFiles()).get(id);
  return files.readFile(`${id}.${revision}.data`);
}

/** Deletes the files of draft `id`, except those of `keptRevision`. */
export async function deleteDraftFiles(
  files: PrivateFiles,
  id: string,
  keptRevision?: number,
): Promise<void> {
  const fileNames = (await files.listFiles()).filter(
    name => name.startsWith(`${id}.`) && !name.startsWith(`${id}.${keptRevision}.`),
  );
  // Sorting puts `.data` before `.json`, so an interruption leaves no data without its metadata.
  for (const fileName of fileNames.sort()) await files.deleteFile(fileName);
}

/** Adds a revision and then deletes the older ones. A failure leaves the last revision whole. */
export async function writeDraftFiles(
  files: PrivateFiles,
  { id, ...draft }: Draft,
  dataChunks: Iterable<Uint8Array>,
): Promise<void> {
  const revision = (findLatestRevisions(await files.listFiles()).get(id) ?? 0) + 1;
  const baseName = `${id}.${revision}`;
  const record = JSON.stringify({ version: STORAGE_VERSION, draft });
  await files.writeFile(`${baseName}.json`, utf8fromStringLoose(record));
  await files.writeFile(`${baseName}.tmp`, new Uint8Array());
  for (const chunk of dataChunks) await files.appendFile(`${baseName}.tmp`, chunk);
  await files.renameFile(`${baseName}.tmp`, `${baseName}.data`);
  await deleteDraftFiles(files, id, revision);
}
