import * as v from 'valibot';
import type { KeyValueStorage } from '../platform/platform';
import { encodingSchema, parseRecord, STORAGE_VERSION, versionSchema } from './records';

const STORAGE_KEY = 'recents';

const fileHandleSchema = v.object({
  uri: v.string(),
  name: v.string(),
  location: v.string(),
  sizeBytes: v.nullable(v.number()),
  bookmark: v.optional(v.string()),
});

const schemaChoiceSchema = v.object({
  source: v.picklist(['none', 'sample', 'file', 'url', 'hint']),
  /** Picked schema documents and ZIP archives. They also supply what a URL or a hint lacks. */
  files: v.array(fileHandleSchema),
  url: v.string(),
});

const recentFileSchema = v.object({
  handle: fileHandleSchema,
  sizeBytes: v.number(),
  lastOpenedAt: v.pipe(v.string(), v.isoTimestamp()),
  /** The encoding chosen with "Open as…". */
  encoding: v.fallback(v.optional(encodingSchema), undefined),
  schemaChoice: v.fallback(v.optional(schemaChoiceSchema), undefined),
});

const recordSchema = v.object({
  version: versionSchema,
  files: v.array(v.fallback(v.nullable(recentFileSchema), null)),
});

export type SchemaChoice = v.InferOutput<typeof schemaChoiceSchema>;
export type RecentFile = v.InferOutput<typeof recentFileSchema>;

/** Most recent first. A damaged entry is left out. */
export async function readRecentFiles(storage: KeyValueStorage): Promise<RecentFile[]> {
  const files = parseRecord(recordSchema, await storage.getItem(STORAGE_KEY))?.files ?? [];
  return files.filter(file => file !== null);
}

export function writeRecentFiles(storage: KeyValueStorage, files: RecentFile[]): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify({ version: STORAGE_VERSION, files }));
}
