import type { RecoverableErrorCode, XmlDiagnostic } from '../parser/errorCodes';
import { type FileFormat, findDeclaredEncoding, getSaveFormat } from './fileFormat';
import { doesLabelMatch, formatEncoding, resolveEncoding } from './labels';

/** Checks the declaration against the encoding in which `text` would be saved. */
export function checkEncoding(text: string, openedFormat: FileFormat): XmlDiagnostic | null {
  const { encoding, hasByteOrderMark } = getSaveFormat(text, openedFormat);
  const declared = findDeclaredEncoding(text);
  const actual = formatEncoding(encoding);
  const createError = (code: RecoverableErrorCode, message: string): XmlDiagnostic => ({
    kind: 'wellformed',
    severity: 'error',
    code,
    message,
    start: declared?.start ?? 0,
    end: declared?.end ?? 0,
  });

  if (!declared) {
    if (encoding === 'utf-8' || hasByteOrderMark) return null;
    return createError(
      'missing-encoding',
      `The file is saved as ${actual}, but does not declare that encoding.`,
    );
  }
  if (resolveEncoding(declared.label) === null) {
    return createError(
      'unknown-encoding',
      `The encoding "${declared.label}" is unknown. The file is saved as ${actual}.`,
    );
  }
  if (doesLabelMatch(declared.label, encoding)) return null;
  return createError(
    'encoding-mismatch',
    `The declaration says the encoding is ${declared.label}, but the file is saved as ${actual}.`,
  );
}
