import * as z from 'zod/mini';
import type { KeyValueStorage } from '../platform/platform';
import { parseRecord, STORAGE_VERSION, versionSchema } from './records';

const STORAGE_KEY = 'settings';

export const MIN_FONT_SIZE = 12;
export const MAX_FONT_SIZE = 20;
export const DEFAULT_SETTINGS = { indent: 2, wrap: false, fontSize: 14 } as const;

// A damaged value falls back to its default and leaves the other settings alone.
const settingsSchema = z.object({
  indent: z.catch(z.literal([2, 4]), DEFAULT_SETTINGS.indent),
  wrap: z.catch(z.boolean(), DEFAULT_SETTINGS.wrap),
  fontSize: z.catch(
    z.int().check(z.gte(MIN_FONT_SIZE), z.lte(MAX_FONT_SIZE)),
    DEFAULT_SETTINGS.fontSize,
  ),
});
const recordSchema = z.object({ version: versionSchema, settings: settingsSchema });

export type Settings = z.output<typeof settingsSchema>;

export async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  return (
    parseRecord(recordSchema, await storage.getItem(STORAGE_KEY))?.settings ?? DEFAULT_SETTINGS
  );
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify({ version: STORAGE_VERSION, settings }));
}
