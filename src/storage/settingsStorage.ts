import * as v from 'valibot';
import type { KeyValueStorage } from '../platform/platform';
import { parseRecord, STORAGE_VERSION, versionSchema } from './records';

const STORAGE_KEY = 'settings';

export const MIN_FONT_SIZE = 12;
export const MAX_FONT_SIZE = 20;
export const DEFAULT_SETTINGS = { indent: 2, wrap: false, fontSize: 14 } as const;

// A damaged value falls back to its default and leaves the other settings alone.
const settingsSchema = v.object({
  indent: v.fallback(v.picklist([2, 4]), DEFAULT_SETTINGS.indent),
  wrap: v.fallback(v.boolean(), DEFAULT_SETTINGS.wrap),
  fontSize: v.fallback(
    v.pipe(v.number(), v.integer(), v.minValue(MIN_FONT_SIZE), v.maxValue(MAX_FONT_SIZE)),
    DEFAULT_SETTINGS.fontSize,
  ),
});
const recordSchema = v.object({ version: versionSchema, settings: settingsSchema });

export type Settings = v.InferOutput<typeof settingsSchema>;

export async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  return (
    parseRecord(recordSchema, await storage.getItem(STORAGE_KEY))?.settings ?? DEFAULT_SETTINGS
  );
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify({ version: STORAGE_VERSION, settings }));
}
