import { labelToName, normalizeEncoding } from '@exodus/bytes/encoding-lite.js';

// The WHATWG Encoding standard reads these as their Windows supersets. XML needs them exact.
const EXACT_ENCODINGS_BY_SUPERSET = new Map([
  ['windows-1252', 'iso-8859-1'],
  ['windows-1254', 'iso-8859-9'],
  ['windows-874', 'iso-8859-11'],
]);

/** The canonical, lower-case name of the encoding that `label` denotes, or null if unknown. */
export function resolveEncoding(label: string): string | null {
  const encoding = normalizeEncoding(label);
  if (encoding === null || encoding === 'replacement' || encoding === 'x-user-defined') return null;
  if (/ascii|ansi_x3/i.test(label)) return 'us-ascii';
  const exactEncoding = EXACT_ENCODINGS_BY_SUPERSET.get(encoding);
  const namesCodePage = label.includes(encoding.replace('windows-', ''));
  return exactEncoding === undefined || namesCodePage ? encoding : exactEncoding;
}

export function isUtf16(encoding: string | null): boolean {
  return encoding === 'utf-16le' || encoding === 'utf-16be';
}

export function isUnicode(encoding: string): boolean {
  return encoding === 'utf-8' || isUtf16(encoding);
}

/** Whether a declaration with `label` is right for `encoding`. "UTF-16" fits both byte orders. */
export function doesLabelMatch(label: string, encoding: string): boolean {
  const declared = resolveEncoding(label);
  return (
    declared === encoding || (isUtf16(declared) && isUtf16(encoding) && !/16[lb]e$/i.test(label))
  );
}

/** The usual spelling of a canonical encoding name, such as "UTF-8" or "Shift_JIS". */
export function formatEncoding(encoding: string): string {
  const name = labelToName(encoding);
  return name?.toLowerCase() === encoding ? name : encoding.toUpperCase();
}
