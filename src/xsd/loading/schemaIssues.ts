import { getOrInsert } from '../../xml/collections';
import type { Diagnostic, Issue, Severity } from '../../xml/diagnostic';
import { LineIndex } from '../../xml/lineIndex';
import type { TextRange } from '../../xml/textChange';
import type { SchemaSource } from './schemaSource';

export type SchemaFaultCode =
  | 'schema-not-well-formed'
  | 'not-a-schema'
  /** The schema for schemas forbids an element, an attribute or a value. */
  | 'schema-syntax'
  | 'schema-namespace-mismatch'
  | 'schema-undefined-reference'
  | 'schema-duplicate-definition'
  | 'schema-circular-definition'
  | 'schema-invalid-redefinition'
  | 'schema-invalid-declaration'
  | 'schema-invalid-derivation'
  | 'schema-invalid-facet'
  | 'schema-invalid-content-model'
  | 'schema-ambiguous-content-model'
  | 'schema-limit'
  /** The only warning. */
  | 'not-checked';

const MAX_ISSUES_PER_SEVERITY = 200;

/** Collects the distinct faults of a schema set. */
export class SchemaIssues {
  private readonly diagnosticsBySource = new Map<SchemaSource, Map<string, Diagnostic>>();
  private readonly counts: Record<Severity, number> = { error: 0, warning: 0 };

  addIssue(source: SchemaSource, range: TextRange, code: SchemaFaultCode, message: string): void {
    const severity = code === 'not-checked' ? 'warning' : 'error';
    const diagnostics = getOrInsert(this.diagnosticsBySource, source, () => new Map());
    // A construct that is not checked is named once for each file.
    const key = severity === 'warning' ? message : `${range.start} ${message}`;
    if (diagnostics.has(key) || this.counts[severity]++ >= MAX_ISSUES_PER_SEVERITY) return;
    const { start, end } = range;
    diagnostics.set(key, { kind: 'schema', severity, code, message, start, end });
  }

  /** By file, then by position. */
  listIssues(): Issue[] {
    return [...this.diagnosticsBySource].flatMap(([{ fileName, parseResult }, diagnostics]) => {
      const lineIndex = new LineIndex(parseResult.table.text);
      return [...diagnostics.values()]
        .sort((left, right) => left.start - right.start)
        .map(diagnostic => ({
          ...diagnostic,
          ...lineIndex.getPosition(diagnostic.start),
          fileName,
        }));
    });
  }
}
