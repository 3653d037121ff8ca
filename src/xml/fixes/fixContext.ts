import type { QuickFix } from '../diagnostic';
import type { FileFormat } from '../encoding/fileFormat';
import type { ParseResult } from '../parser/parseXml';
import type { TextRange } from '../textChange';

/** A parsed document and the range of the diagnostic to fix. */
export interface FixContext extends ParseResult, TextRange {
  readonly text: string;
  readonly fileFormat: FileFormat;
}

/** Returns null where the fix does not apply. */
export type FixProvider = (context: FixContext) => QuickFix | null;

export function createFix(title: string, from: number, to: number, insert: string): QuickFix {
  return { title, changes: [{ from, to, insert }] };
}
