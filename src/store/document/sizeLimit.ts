import { MAX_DOCUMENT_BYTES } from '../../xml/limits';
import { formatMegabytes } from '../../xml/quantities';

export const SIZE_LIMIT_SENTENCE = `The limit is ${formatMegabytes(MAX_DOCUMENT_BYTES)}.`;

export function describeRefusedEdit(sizeBytes: number): string {
  return `Nothing was changed: the document would be ${formatMegabytes(sizeBytes)}. ${SIZE_LIMIT_SENTENCE}`;
}
