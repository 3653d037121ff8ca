import { MISSING_SCHEMA_CODE } from '../../engine/schemas/reportIssues';
import type { ValidationReport } from '../../engine/schemas/validationReport';
import type { Issue } from '../../xml/diagnostic';
import { formatNumber } from '../../xml/quantities';

/** "12:5", after the file name if the issue is in a schema. */
export function formatIssuePosition({ code, fileName, line, column }: Issue): string {
  return [fileName, code !== MISSING_SCHEMA_CODE && `${line}:${column}`].filter(Boolean).join(' ');
}

/** The line that follows a list which was cut short, or null. */
export function formatOmittedIssues({
  issues,
  errorCount,
  warningCount,
}: ValidationReport): string | null {
  const omittedCount = errorCount + warningCount - issues.length;
  return omittedCount > 0 ? `+${formatNumber(omittedCount)} more` : null;
}

function formatIssue(issue: Issue): string {
  const prefix = [issue.severity, formatIssuePosition(issue), issue.path].filter(Boolean).join(' ');
  return `${prefix}: ${issue.message.replaceAll('\n', ' ')}`;
}

/** The text of "Copy results". */
export function formatReport(documentName: string, report: ValidationReport): string {
  return [
    `File: ${documentName}`,
    `Schema: ${report.schemaNames.join(', ') || 'none'}`,
    report.summary,
    ...report.issues.map(formatIssue),
    formatOmittedIssues(report),
  ]
    .filter(line => line !== null)
    .join('\n');
}
