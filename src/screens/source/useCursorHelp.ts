import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import type { Completion, CursorHelp } from '../../engine/completion/completionService';
import { useAppSelector, useServices } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { useAsyncResult } from '../../ui/useAsyncResult';

/** Keeps the work, and the redrawing of the chips, out of a burst of keystrokes. */
const DEBOUNCE_MS = 60;

/** A new object whenever the help may differ. Null while none is needed. */
const selectCursor = createSelector(
  [
    ({ view, check }: RootState) => view.visibleTab !== 'Tree' && !check.hasFailed,
    (state: RootState) => state.document.selection.end,
    (state: RootState) => state.document.version,
    (state: RootState) => state.validation.loadedPlan,
  ],
  (isNeeded, offset, version, plan) => (isNeeded ? { offset, version, plan } : null),
);

export function useCursorHelp(): CursorHelp | undefined {
  const { engine } = useServices();
  const cursor = useAppSelector(selectCursor);
  const loadHelp = useMemo(
    () => cursor && (() => engine.call.getCursorHelp(cursor.offset)),
    [cursor, engine],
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
