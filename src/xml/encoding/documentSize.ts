import type { ChangeDesc, Text } from '@codemirror/state';
import { MAX_DOCUMENT_BYTES } from '../limits';
import { applyTextChanges } from '../textChange';
import { getCodec } from './codecs';
import { encodeExactly, referenceUnencodableCharacters } from './encodeDocument';
import {
  countOccurrences,
  DECLARATION_SEARCH_LENGTH,
  type FileFormat,
  getSaveFormat,
} from './fileFormat';

/** A character that the encoding lacks counts as the reference that Save offers for it. */
function measureFragment(text: string, { encoding, lineEnding }: FileFormat): number {
  const { encode } = getCodec(encoding);
  const carriageReturnCount = lineEnding === '\r\n' ? countOccurrences(text, '\n') : 0;
  const bytes =
    encodeExactly(text, encoding) ??
    encode(applyTextChanges(text, referenceUnencodableCharacters(text, encoding)));
  return bytes.length + carriageReturnCount * encode('\r').length;
}

export function getTextSaveFormat(text: Text, openedFormat: FileFormat): FileFormat {
  return getSaveFormat(text.sliceString(0, DECLARATION_SEARCH_LENGTH), openedFormat);
}

/** The number of bytes that Save would write for `text`. */
export function measureDocument(text: string, openedFormat: FileFormat): number {
  const format = getSaveFormat(text, openedFormat);
  const markSize = format.hasByteOrderMark ? measureFragment('\ufeff', format) : 0;
  return markSize + measureFragment(text, format);
}

export interface MeasuredText {
  readonly text: Text;
  readonly sizeBytes: number;
  readonly fileFormat: FileFormat;
}

/** The length of the text that `changes` removes plus that of the text that it inserts. */
function getChangedLength(changes: ChangeDesc): number {
  let changedLength = 0;
  changes.iterChangedRanges((fromBefore, toBefore, fromAfter, toAfter) => {
    changedLength += toBefore - fromBefore + (toAfter - fromAfter);
  });
  return changedLength;
}

/** The size after an edit. For a small edit in one encoding, it measures only the changed ranges. */
export function measureEditedDocument(
  before: MeasuredText,
  changes: ChangeDesc,
  after: Text,
): number {
  const previousFormat = getTextSaveFormat(before.text, before.fileFormat);
  const format = getTextSaveFormat(after, before.fileFormat);
  const isSameFormat =
    format.encoding === previousFormat.encoding &&
    format.hasByteOrderMark === previousFormat.hasByteOrderMark;
  // ISO-2022-JP has shift states, so the sizes of its fragments do not add up.
  if (
    !isSameFormat ||
    format.encoding === 'iso-2022-jp' ||
    getChangedLength(changes) > after.length
  ) {
    return measureDocument(after.toString(), before.fileFormat);
  }
  let sizeBytes = before.sizeBytes;
  changes.iterChangedRanges((fromBefore, toBefore, fromAfter, toAfter) => {
    sizeBytes -= measureFragment(before.text.sliceString(fromBefore, toBefore), format);
    sizeBytes += measureFragment(after.sliceString(fromAfter, toAfter), format);
  });
  return sizeBytes;
}

/** An edit that does not grow the document always passes. */
export function exceedsSizeLimit(sizeBefore: number, sizeAfter: number): boolean {
  return sizeAfter > MAX_DOCUMENT_BYTES && sizeAfter > sizeBefore;
}
