import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

/** Encodes a text as UTF-8 a piece at a time, so that the UI thread can run between pieces. */
export function* encodeUtf8Chunks(
  length: number,
  getSlice: (start: number, end: number) => string,
  chunkLength: number,
): Generator<Uint8Array> {
  let start = 0;
  while (start < length) {
    let chunk = getSlice(start, Math.min(length, start + chunkLength));
    const splitsSurrogatePair =
      /[\ud800-\udbff]/.test(chunk.slice(-1)) && start + chunk.length < length;
    if (splitsSurrogatePair) chunk = chunk.slice(0, -1);
    start += chunk.length;
    yield utf8fromStringLoose(chunk);
  }
}
