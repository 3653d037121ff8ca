import { countNodes, type NodeCounts } from '../xml/counts';
import type { Issue } from '../xml/diagnostic';
import type { FileFormat } from '../xml/encoding/fileFormat';
import { type FormatResult, formatXml, type Layout } from '../xml/format/formatXml';
import { MAX_DOCUMENT_BYTES } from '../xml/limits';
import { parseXml } from '../xml/parser/parseXml';
import { applyTextChanges, type TextChange } from '../xml/textChange';
import type { EngineContext } from './engineContext';
import { EngineDocument } from './engineDocument';

/** Formatting a minified document for a comparison may take it well past the size limit. */
const MAX_NORMALIZED_LENGTH = 4 * MAX_DOCUMENT_BYTES;

export interface SyntaxReport {
  /** Null after a fatal error. */
  readonly counts: NodeCounts | null;
  readonly fatalIssue: Issue | null;
  /** Every well-formedness error and warning, the fatal one included. */
  readonly issues: Issue[];
}

export type FormatOutcome = FormatResult | { readonly status: 'malformed'; readonly issue: Issue };

export interface DocumentService {
  /** Replaces the document, and drops its schemas and results. */
  loadDocument(text: string, fileFormat: FileFormat): void;
  applyChanges(changes: readonly TextChange[]): void;
  cancelTasks(): void;
  checkSyntax(): SyntaxReport;
  formatDocument(layout: Layout): FormatOutcome;
  /** `text` in one canonical layout, for a comparison that ignores formatting. Null if it has none. */
  normalizeLayout(text: string): string | null;
}

function applyLayout(text: string, layout: Layout): string | null {
  const { table, fatalError } = parseXml(text);
  const result = fatalError ? null : formatXml(table, layout, MAX_NORMALIZED_LENGTH);
  if (result?.status === 'changed') return applyTextChanges(text, [result.change]);
  return result?.status === 'unchanged' ? text : null;
}

export function createDocumentService(context: EngineContext): DocumentService {
  return {
    loadDocument(text, fileFormat) {
      context.cancelTasks();
      context.document = new EngineDocument(text, fileFormat);
    },
    applyChanges: changes => context.document.applyChanges(changes),
    cancelTasks: () => context.cancelTasks(),
    checkSyntax() {
      const snapshot = context.document.getSnapshot();
      const { table, fatalError } = snapshot.parseResult;
      return {
        counts: fatalError ? null : countNodes(table),
        fatalIssue: fatalError && snapshot.createIssue(fatalError),
        issues: snapshot.diagnostics.map(diagnostic => snapshot.createIssue(diagnostic)),
      };
    },
    formatDocument(layout) {
      const snapshot = context.document.getSnapshot();
      const { table, fatalError } = snapshot.parseResult;
      if (fatalError) return { status: 'malformed', issue: snapshot.createIssue(fatalError) };
      return formatXml(table, layout, MAX_DOCUMENT_BYTES);
    },
    normalizeLayout(text) {
      // Minifying first drops the blank lines that Format would keep.
      const minified = applyLayout(text, 'minified');
      return minified === null ? null : applyLayout(minified.trimEnd(), 2);
    },
  };
}
