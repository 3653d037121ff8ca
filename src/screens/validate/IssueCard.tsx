import type { ReactElement } from 'react';
import type { Remedy, ReportIssue } from '../../engine/schemas/reportIssues';
import { showIssue } from '../../store/check/fixCommands';
import { useAppDispatch, useRunCommand } from '../../store/hooks';
import { formatIssuePosition } from '../../store/validation/formatReport';
import { applyFixAndRevalidate, applyRemedy } from '../../store/validation/validationCommands';
import { ActionChip } from '../../ui/ActionChip';
import { StatusCard } from '../../ui/StatusCard';
import { FixChips } from '../document/FixChips';

const SEVERITY_LABELS = { error: 'Error', warning: 'Warning' };

function describeRemedy(remedy: Remedy): { label: string; icon: string; detail?: string } {
  switch (remedy.kind) {
    case 'pickFile':
      return { label: 'Pick file', icon: 'folder-open-outline' };
    case 'addSchema':
      return { label: 'Add schema', icon: 'folder-open-outline' };
    case 'fetch':
      return { label: 'Fetch and run', icon: 'download-outline', detail: remedy.url.split('/')[2] };
    case 'validateElement':
      return { label: `Validate <${remedy.name}>`, icon: 'check-decagram-outline' };
  }
}

export function IssueCard({
  issue,
  isStale,
}: {
  readonly issue: ReportIssue;
  readonly isStale: boolean;
}): ReactElement {
  const dispatch = useAppDispatch();
  const run = useRunCommand();
  const isInDocument = issue.fileName === undefined;
  return (
    <StatusCard
      testID="issue"
      isPlain
      tone={issue.severity}
      title={[SEVERITY_LABELS[issue.severity], formatIssuePosition(issue)]
        .filter(Boolean)
        .join(' · ')}
      message={issue.message}
      onPress={isInDocument ? () => dispatch(showIssue(issue)) : undefined}
    >
      {!isStale &&
        issue.remedies?.map((remedy, index) => (
          <ActionChip
            key={index}
            tone="accent"
            {...describeRemedy(remedy)}
            onPress={() => run(applyRemedy(remedy))}
          />
        ))}
      {isInDocument && (
        <FixChips issue={issue} onFix={title => run(applyFixAndRevalidate(issue, title))} />
      )}
    </StatusCard>
  );
}
