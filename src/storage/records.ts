import * as v from 'valibot';
import { resolveEncoding } from '../xml/encoding/labels';

/** The version of every stored record. docs/privacy.md describes the formats. */
export const STORAGE_VERSION = 1;

export const versionSchema = v.literal(STORAGE_VERSION);
export const encodingSchema = v.pipe(
  v.string(),
  v.check(name => resolveEncoding(name) === name),
);

/** Parses and checks a stored record. Returns null if it is missing or damaged. */
export function parseRecord<Schema extends v.GenericSchema>(
  schema: Schema,
  json: string | null,
): v.InferOutput<Schema> | null {
  try {
    return v.parse(schema, JSON.parse(json ?? 'null'));
  } catch {
    return null;
  }
}
