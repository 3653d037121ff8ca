import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';
import { FileAccessError, type FileErrorReason } from '../../files';

const MESSAGES: Record<FileErrorReason, string> = {
  revoked: 'File is no longer available',
  readOnly: 'This file is read-only.',
  unavailable: 'The file’s storage may be full, offline or disconnected. Check it and try again.',
};

/** Native messages name URIs and system calls, so they are kept only as `cause`. */
export function createFileError(reason: FileErrorReason, cause?: unknown): FileAccessError {
  return Object.assign(new FileAccessError(reason, MESSAGES[reason]), { cause });
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return isErrorWithCode(error) && error.code === code;
}

function convertError(error: unknown, accessDeniedReason: FileErrorReason): FileAccessError {
  if (error instanceof FileAccessError) return error;
  if (hasErrorCode(error, 'NOT_FOUND')) return createFileError('revoked', error);
  if (hasErrorCode(error, 'ACCESS_DENIED')) return createFileError(accessDeniedReason, error);
  return createFileError('unavailable', error);
}

export function throwReadError(error: unknown): never {
  throw convertError(error, 'revoked');
}

export function throwWriteError(error: unknown): never {
  throw convertError(error, 'readOnly');
}

/** Returns null for a cancelled dialog, and for a second tap while the first dialog is open. */
export function ignoreCancellation(error: unknown): null {
  const cancellationCodes = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];
  if (cancellationCodes.some(code => hasErrorCode(error, code))) return null;
  throw error;
}
