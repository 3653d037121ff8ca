import { useMemo } from 'react';
import type { Completion, CursorHelp } from '../../engine/completion/completionService';
import { useAppSelector, useServices } from '../../store/hooks';
import { useAsyncResult } from '../../ui/useAsyncResult';

/** Keeps the work, and the redrawing of the chips, out of a burst of keystrokes. */
const DEBOUNCE_MS = 60;

export function useCursorHelp(): CursorHelp | undefined {
  const { engine } = useServices();
  // Every edit makes a new selection object, so this also follows the text.
  const selection = useAppSelector(({ document, view, check }) =>
    view.visibleTab === 'Tree' || check.hasFailed ? null : document.selection,
  );
  const loadHelp = useMemo(
    () => selection && (() => engine.call.getCursorHelp(selection.end)),
    [engine, selection],
  );
  return useAsyncResult(loadHelp, DEBOUNCE_MS).value;
}

export function formatCompletion({ kind, label }: Completion): string {
  return {
    element: `<${label}>`,
    endTag: `</${label}>`,
    attribute: `${label}=`,
    value: label || '(empty)',
  }[kind];
}
