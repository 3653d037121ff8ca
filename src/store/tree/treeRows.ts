import { createSelector } from '@reduxjs/toolkit';
import type { RowPage } from '../../engine/rowPage';
import type { TreeExpansion } from '../../engine/tree/treeExpansion';
import type { NodeRow, ShowMoreRow, TreeRow } from '../../engine/tree/treeRow';
import type { Issue, Severity } from '../../xml/diagnostic';
import type { AsyncThunk, RootState } from '../types';

export interface MarkedRow extends NodeRow {
  /** The worst issue in the text that the row stands for, hidden descendants included. */
  readonly severity: Severity | undefined;
}

export type ListedRow = MarkedRow | ShowMoreRow;

function markRow(row: TreeRow, issues: readonly Issue[]): ListedRow {
  if (row.kind === 'showMore') return row;
  const ownIssues = issues.filter(({ start }) => row.range.start <= start && start < row.range.end);
  const worst = ownIssues.find(({ severity }) => severity === 'error') ?? ownIssues.at(0);
  return { ...row, severity: worst?.severity };
}

interface RowSource {
  readonly expansion: TreeExpansion;
  readonly issues: readonly Issue[];
}

/** Changes whenever the rows do. Null while the tree is hidden, or the text is unchecked or broken. */
export const selectRowSource = createSelector(
  [
    ({ view, check, document }: RootState) =>
      view.visibleTab !== 'Source' && check.version === document.version && !check.fatalIssue,
    (state: RootState) => state.tree.expansion,
    (state: RootState) => state.check.issues,
  ],
  (isAvailable, expansion, issues): RowSource | null =>
    isAvailable ? { expansion, issues } : null,
);

export function loadTreeRows(
  { expansion, issues }: RowSource,
  firstRow: number,
  rowCount: number,
): AsyncThunk<RowPage<ListedRow>> {
  return async (_dispatch, _getState, { engine }) => {
    const { totalCount, rows } = await engine.call.getTreeRows(expansion, firstRow, rowCount);
    return { totalCount, rows: rows.map(row => markRow(row, issues)) };
  };
}
