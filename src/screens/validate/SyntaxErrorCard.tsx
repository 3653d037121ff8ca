import type { ReactElement } from 'react';
import { showIssue } from '../../store/check/fixCommands';
import { useAppDispatch, useRunCommand } from '../../store/hooks';
import { applyFixAndRevalidate } from '../../store/validation/validationCommands';
import { ActionChip } from '../../ui/ActionChip';
import { StatusCard } from '../../ui/StatusCard';
import type { Issue } from '../../xml/diagnostic';
import { FixChips } from '../document/FixChips';

export function SyntaxErrorCard({
  issue,
  testID,
}: {
  readonly issue: Issue;
  readonly testID: string;
}): ReactElement {
  const dispatch = useAppDispatch();
  const run = useRunCommand();
  const goToError = (): void => dispatch(showIssue(issue));
  return (
    <StatusCard
      testID={testID}
      tone="error"
      title="Not well-formed"
      message={`Line ${issue.line}, column ${issue.column}: ${issue.message}`}
      onPress={goToError}
    >
      <ActionChip icon="text-search" label="Go to error" onPress={goToError} />
      <FixChips issue={issue} onFix={title => run(applyFixAndRevalidate(issue, title))} />
    </StatusCard>
  );
}
