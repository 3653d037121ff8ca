import * as z from 'zod/mini';
import type { KeyValueStorage } from '../platform/platform';
import { encodingSchema, parseRecord, STORAGE_VERSION, versionSchema } from './records';

const STORAGE_KEY = 'recents';

const fileHandleSchema = z.object({
  uri: z.string(),
  name: z.string(),
  location: z.string(),
  sizeBytes: z.nullable(z.number()),
  bookmark: z.optional(z.string()),
});

const schemaChoiceSchema = z.object({
  source: z.enum(['none', 'sample', 'file', 'url', 'hint']),
  /** Picked schema documents and ZIP archives. They also supply what a URL or a hint lacks. */
  files: z.array(fileHandleSchema),
  url: z.string(),
});

const recentFileSchema = z.object({
  handle: fileHandleSchema,
  sizeBytes: z.number(),
  lastOpenedAt: z.iso.datetime(),
  /** The encoding chosen with "Open as…". */
  encoding: z.catch(z.optional(encodingSchema), undefined),
  schemaChoice: z.catch(z.optional(schemaChoiceSchema), undefined),
});

const recordSchema = z.object({
  version: versionSchema,
  files: z.array(z.catch(z.nullable(recentFileSchema), null)),
});

export type SchemaChoice = z.output<typeof schemaChoiceSchema>;
export type RecentFile = z.output<typeof recentFileSchema>;

/** Most recent first. A damaged entry is left out. */
export async function readRecentFiles(storage: KeyValueStorage): Promise<RecentFile[]> {
  const files = parseRecord(recordSchema, await storage.getItem(STORAGE_KEY))?.files ?? [];
  return files.filter(file => file !== null);
}

export function writeRecentFiles(storage: KeyValueStorage, files: RecentFile[]): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify({ version: STORAGE_VERSION, files }));
}
