import { unzipSync } from 'fflate';
import { BYTES_PER_MEGABYTE } from '../../xml/limits';
import { formatMegabytes } from '../../xml/quantities';

/** For one picked file, and for the schemas in one ZIP archive together. */
export const MAX_SCHEMA_FILE_BYTES = 50 * BYTES_PER_MEGABYTE;

const LIMIT_TEXT = `the limit of ${formatMegabytes(MAX_SCHEMA_FILE_BYTES)}`;

export function checkSchemaFileSize(name: string, sizeBytes: number): void {
  if (sizeBytes > MAX_SCHEMA_FILE_BYTES) throw new Error(`${name} is larger than ${LIMIT_TEXT}.`);
}

/** macOS adds a `._` file of metadata for each file in an archive. */
function isSchemaPath(path: string): boolean {
  return /\.(xsd|wsdl)$/i.test(path) && !/(^|\/)\._/.test(path);
}

function unzipSchemas(name: string, bytes: Uint8Array): [path: string, bytes: Uint8Array][] {
  let unpackedSize = 0;
  try {
    // The first pass only adds up the declared sizes, beyond which fflate never writes.
    unzipSync(bytes, {
      filter: file => {
        if (isSchemaPath(file.name)) unpackedSize += Math.max(file.originalSize, file.size);
        return false;
      },
    });
    if (unpackedSize <= MAX_SCHEMA_FILE_BYTES)
      return Object.entries(unzipSync(bytes, { filter: file => isSchemaPath(file.name) }));
  } catch {
    throw new Error(`${name} cannot be unpacked. It may be damaged or have a password.`);
  }
  throw new Error(`${name} unpacks to more than ${LIMIT_TEXT}.`);
}

/**
 * The schema documents in a picked file, by path: the file itself, or the contents of a ZIP archive.
 * @throws an Error with a message for the user.
 */
export function unpackSchemas(
  name: string,
  bytes: Uint8Array,
): [path: string, bytes: Uint8Array][] {
  checkSchemaFileSize(name, bytes.length);
  const isZipArchive = bytes[0] === 0x50 && bytes[1] === 0x4b;
  if (!isZipArchive) return [[name, bytes]];
  const entries = unzipSchemas(name, bytes);
  if (entries.length === 0) throw new Error(`${name} has no .xsd or .wsdl files.`);
  return entries.map(([path, contents]) => [`${name}/${path}`, contents]);
}
