import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { SyntaxReport } from '../../engine/documentService';
import type { ValidationReport, Verdict } from '../../engine/schemas/validationReport';
import type { NodeCounts } from '../../xml/counts';
import type { Issue } from '../../xml/diagnostic';
import { documentReloaded, documentReplaced, editApplied } from '../document/documentSlice';

/** The ranges follow every edit. Everything else is as of `version`. */
interface CheckState {
  /** The version of the text that was last checked, or null before the first check. */
  readonly version: number | null;
  readonly counts: NodeCounts | null;
  /** The error that keeps the text from being parsed. */
  readonly fatalIssue: Issue | null;
  /** Those that are in the document, in its order. */
  readonly issues: Issue[];
  readonly errorCount: number;
  readonly verdict: Verdict;
  /** The issue being looked at or fixed. */
  readonly focusedIssue: Issue | null;
  /** True if the engine ended during the last check, which is then not repeated by itself. */
  readonly hasFailed: boolean;
}

interface CompletedCheck {
  readonly version: number;
  readonly syntax: SyntaxReport;
  /** Null without a schema. */
  readonly validation: ValidationReport | null;
}

const initialState: CheckState = {
  version: null,
  counts: null,
  fatalIssue: null,
  issues: [],
  errorCount: 0,
  verdict: 'wellFormed',
  focusedIssue: null,
  hasFailed: false,
};

/** The issue to show in place of `focused`: itself if it remains, or else the next error. */
function findSuccessor(issues: Issue[], focused: Issue): Issue | null {
  const errors = issues.filter(({ severity }) => severity === 'error');
  return (
    issues.find(({ start, message }) => start === focused.start && message === focused.message) ??
    errors.find(({ start }) => start >= focused.start) ??
    errors[0] ??
    null
  );
}

/** The results of live checking. */
export const checkSlice = createSlice({
  name: 'check',
  initialState,
  reducers: {
    checkCompleted(
      { focusedIssue },
      { payload: { version, syntax, validation } }: PayloadAction<CompletedCheck>,
    ) {
      const issues =
        validation?.issues.filter(issue => issue.fileName === undefined) ?? syntax.issues;
      const errorCount =
        validation?.errorCount ?? issues.filter(({ severity }) => severity === 'error').length;
      return {
        version,
        counts: syntax.counts,
        fatalIssue: syntax.fatalIssue,
        issues,
        errorCount,
        verdict: validation?.verdict ?? (errorCount > 0 ? 'malformed' : 'wellFormed'),
        focusedIssue: focusedIssue && findSuccessor(issues, focusedIssue),
        hasFailed: false,
      };
    },
    checkFailed(state) {
      state.hasFailed = true;
    },
    issueFocused(state, { payload }: PayloadAction<Issue | null>) {
      state.focusedIssue = payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(editApplied, (draft, { payload: edit }) => {
        const state = original(draft);
        return {
          ...state,
          fatalIssue: state.fatalIssue && edit.mapRange(state.fatalIssue),
          issues: state.issues.map(issue => edit.mapRange(issue)),
          focusedIssue: state.focusedIssue && edit.mapRange(state.focusedIssue),
        };
      })
      .addCase(documentReloaded, () => initialState)
      .addCase(documentReplaced, () => initialState);
  },
});

export const { checkCompleted, checkFailed, issueFocused } = checkSlice.actions;
