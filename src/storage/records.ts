import * as z from 'zod/mini';
import { resolveEncoding } from '../xml/encoding/labels';

/** The version of every stored record. docs/privacy.md describes the formats. */
export const STORAGE_VERSION = 1;

export const versionSchema = z.literal(STORAGE_VERSION);
export const encodingSchema = z.string().check(z.refine(name => resolveEncoding(name) === name));

/** Parses and checks a stored record. Returns null if it is missing or damaged. */
export function parseRecord<Schema extends z.ZodMiniType>(
  schema: Schema,
  json: string | null,
): z.output<Schema> | null {
  try {
    return schema.parse(JSON.parse(json ?? 'null'));
  } catch {
    return null;
  }
}
