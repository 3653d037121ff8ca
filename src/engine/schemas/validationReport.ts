import type { Diagnostic } from '../../xml/diagnostic';
import { formatCount, formatNumber } from '../../xml/quantities';
import type { TextRange } from '../../xml/textChange';
import { readSchemaHints, type UncheckedNamespace, type ValidationResult } from '../../xsd';
import { createAnchor } from '../nodeAnchor';
import type { Snapshot } from '../snapshot';
import type { LoadedSchemas } from './loadSchemas';
import {
  createFetchRemedies,
  MISSING_SCHEMA_CODE,
  type Remedy,
  type ReportIssue,
} from './reportIssues';

const MAX_LISTED_ISSUES = 200;
const MAX_OFFERED_ELEMENTS = 5;
const MAX_SCHEMA_NAMES_LENGTH = 60;

/** Only `valid` means that everything was checked against a schema and passed. */
export type Verdict =
  'malformed' | 'wellFormed' | 'invalid' | 'schemaFailed' | 'partlyChecked' | 'valid';

export interface ValidationReport {
  readonly verdict: Verdict;
  /** Says what was checked. */
  readonly summary: string;
  readonly schemaNames: string[];
  /** The first 200: those about schema documents, then the others in document order. */
  readonly issues: ReportIssue[];
  readonly errorCount: number;
  readonly warningCount: number;
}

/** The outcome of validating `element` and its descendants. */
export interface ElementValidation extends ValidationResult {
  readonly element: number;
}

const UNCHECKED_REASONS: Record<UncheckedNamespace['reason'], string> = {
  'no-schema': 'for which no schema is loaded',
  undeclared: 'that the schemas do not declare',
  skipped: 'that the schema says to skip',
};

function createNotCheckedWarning(subject: string, { start, end }: TextRange): Diagnostic {
  return {
    kind: 'schema',
    severity: 'warning',
    code: 'not-checked',
    message: `not checked: ${subject}`,
    start,
    end,
  };
}

function listUncheckedNamespaces(
  snapshot: Snapshot,
  { uncheckedNamespaces }: ValidationResult,
): ReportIssue[] {
  const hints = uncheckedNamespaces.length > 0 ? readSchemaHints(snapshot.table) : [];
  return uncheckedNamespaces.slice(0, MAX_LISTED_ISSUES).map(({ namespace, range, reason }) => {
    const subject =
      namespace === '' ? 'content in no namespace' : `content in namespace "${namespace}"`;
    const issue = snapshot.createIssue(
      createNotCheckedWarning(`${subject} ${UNCHECKED_REASONS[reason]}`, range),
    );
    if (reason !== 'no-schema') return issue;
    const hint = hints.find(candidate => candidate.namespace === namespace);
    return {
      ...issue,
      remedies: [{ kind: 'addSchema' }, ...createFetchRemedies(hint?.schemaLocation)],
    };
  });
}

function listValidationIssues(snapshot: Snapshot, validation: ValidationResult): ReportIssue[] {
  const { table } = snapshot;
  // Declared inner elements come with exactly one diagnostic, about the undeclared root.
  const remedies = validation.declaredInnerElements
    .slice(0, MAX_OFFERED_ELEMENTS)
    .map((element): Remedy => ({
      kind: 'validateElement',
      name: table.getName(element).qualifiedName,
      anchor: createAnchor(table, element),
    }));
  return validation.diagnostics.map(diagnostic => ({
    ...snapshot.createIssue(diagnostic),
    remedies,
  }));
}

function countErrors(diagnostics: readonly Diagnostic[]): number {
  return diagnostics.filter(({ severity }) => severity === 'error').length;
}

function formatSchemaNames(names: string[]): string {
  if (names.length > 2 && names.join('').length > MAX_SCHEMA_NAMES_LENGTH)
    return `${names[0]} and ${names.length - 1} other schemas`;
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

function decideVerdict(
  { table, diagnostics }: Snapshot,
  schemas: LoadedSchemas | null,
  validation: ElementValidation | null,
  hasWarnings: boolean,
): Pick<ValidationReport, 'verdict' | 'summary'> {
  if (countErrors(diagnostics) > 0 && !validation) {
    return { verdict: 'malformed', summary: 'Not well-formed. No schema was checked.' };
  }
  const schemaErrors = schemas?.issues.filter(({ severity }) => severity === 'error') ?? [];
  if (schemaErrors.some(({ code }) => code === MISSING_SCHEMA_CODE || !validation)) {
    const extent = validation ? 'only partly' : 'not';
    return {
      verdict: 'schemaFailed',
      summary: `A schema could not be loaded, so the document was ${extent} checked.`,
    };
  }
  if (!schemas || !validation)
    return { verdict: 'wellFormed', summary: 'Well-formed. No schema was checked.' };

  const { element, checkedElementCount, totalElementCount, errorCount } = validation;
  const names = formatSchemaNames(schemas.names);
  const isRoot = element === table.rootElement;
  const scope = isRoot
    ? ''
    : ` in <${table.getName(element).qualifiedName}>, and nothing around it`;
  const coverage = `Checked ${formatNumber(checkedElementCount)} of ${formatCount(totalElementCount, 'element')}${scope}.`;
  if (countErrors(diagnostics) > 0)
    return { verdict: 'malformed', summary: `Not well-formed. ${coverage}` };
  if (errorCount > 0)
    return { verdict: 'invalid', summary: `Does not match ${names}. ${coverage}` };
  if (schemaErrors.length > 0) {
    return {
      verdict: 'schemaFailed',
      summary: `The schema has errors. None were found in the document. ${coverage}`,
    };
  }
  const isComplete = isRoot && !hasWarnings && checkedElementCount === totalElementCount;
  return {
    verdict: isComplete ? 'valid' : 'partlyChecked',
    summary: `Matches ${names}. ${coverage}`,
  };
}

export function createReport(
  snapshot: Snapshot,
  schemas: LoadedSchemas | null,
  validation: ElementValidation | null,
): ValidationReport {
  const { doctypeRange } = snapshot.table;
  const diagnostics = [
    ...snapshot.diagnostics,
    ...(doctypeRange
      ? [
          createNotCheckedWarning('DTD', {
            ...doctypeRange,
            end: doctypeRange.start + '<!DOCTYPE'.length,
          }),
        ]
      : []),
  ];
  const schemaIssues = schemas?.issues ?? [];
  const ownIssues = [
    ...diagnostics.map(diagnostic => snapshot.createIssue(diagnostic)),
    ...(validation ? listUncheckedNamespaces(snapshot, validation) : []),
  ];
  const documentIssues = [
    ...ownIssues,
    ...(validation ? listValidationIssues(snapshot, validation) : []),
  ];
  documentIssues.sort((left, right) => left.start - right.start);

  const listedErrorCount = countErrors([...schemaIssues, ...ownIssues]);
  const warningCount =
    schemaIssues.length + ownIssues.length - listedErrorCount + (validation?.warningCount ?? 0);
  // A schema with hundreds of faults must not crowd out the document's own issues.
  const schemaIssueCount = Math.max(
    MAX_LISTED_ISSUES / 2,
    MAX_LISTED_ISSUES - documentIssues.length,
  );
  return {
    ...decideVerdict(snapshot, schemas, validation, warningCount > 0),
    schemaNames: schemas?.names ?? [],
    issues: [...schemaIssues.slice(0, schemaIssueCount), ...documentIssues].slice(
      0,
      MAX_LISTED_ISSUES,
    ),
    errorCount: listedErrorCount + (validation?.errorCount ?? 0),
    warningCount,
  };
}
