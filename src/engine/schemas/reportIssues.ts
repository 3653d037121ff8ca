import type { Issue } from '../../xml/diagnostic';
import type { NodeAnchor } from '../nodeAnchor';
import { getFileName, isHttpUrl } from './schemaLocations';

/** What the Validate screen offers for an issue, other than a change to the text. */
export type Remedy =
  | { readonly kind: 'pickFile' | 'addSchema' }
  | { readonly kind: 'fetch'; readonly url: string }
  | { readonly kind: 'validateElement'; readonly name: string; readonly anchor: NodeAnchor };

export interface ReportIssue extends Issue {
  readonly remedies?: Remedy[];
}

/** For an issue about a whole schema document. */
const WHOLE_FILE = { start: 0, end: 0, line: 1, column: 1 };

export const MISSING_SCHEMA_CODE = 'missing-schema';

export function createFetchRemedies(location: string | undefined): Remedy[] {
  return location !== undefined && isHttpUrl(location) ? [{ kind: 'fetch', url: location }] : [];
}

/** `failureMessage` is null if nothing was there to read, or fetching has not been approved. */
export function createMissingSchemaIssue(
  location: string,
  failureMessage: string | null,
): ReportIssue {
  return {
    ...WHOLE_FILE,
    kind: failureMessage !== null && isHttpUrl(location) ? 'fetch' : 'schema',
    severity: 'error',
    code: MISSING_SCHEMA_CODE,
    message: failureMessage ?? `The schema ${location} is missing.`,
    fileName: getFileName(location),
    remedies: [{ kind: 'pickFile' }, ...createFetchRemedies(location)],
  };
}

export function createUnusedSchemaWarning(fileName: string, usedFileName: string): ReportIssue {
  return {
    ...WHOLE_FILE,
    kind: 'schema',
    severity: 'warning',
    code: 'unused-schema',
    message: `${fileName} was not used, because ${usedFileName} declares the same elements. Pick only the one you want.`,
    fileName,
  };
}
