import { type ReactElement, useMemo } from 'react';
import { useAppSelector, useServices } from '../../store/hooks';
import { ActionChip } from '../../ui/ActionChip';
import { useAsyncResult } from '../../ui/useAsyncResult';
import type { Issue } from '../../xml/diagnostic';

interface FixChipsProps {
  readonly issue: Issue;
  readonly onFix: (title: string) => void;
}

/** The one-tap fixes for an issue, likeliest first. */
export function FixChips({ issue, onFix }: FixChipsProps): ReactElement {
  const { engine } = useServices();
  const target = useAppSelector(state => state.validation.target);
  // Asking between a keystroke and its check would parse the document on every key.
  const isChecked = useAppSelector(state => state.check.version === state.document.version);
  const loadTitles = useMemo(
    () => (isChecked ? () => engine.call.listFixTitles(issue, target) : null),
    [engine, isChecked, issue, target],
  );
  const { value: titles, isCurrent } = useAsyncResult(loadTitles);
  return (
    <>
      {isCurrent &&
        titles?.map(title => (
          <ActionChip
            key={title}
            tone="accent"
            icon="auto-fix"
            label={title}
            onPress={() => onFix(title)}
          />
        ))}
    </>
  );
}
