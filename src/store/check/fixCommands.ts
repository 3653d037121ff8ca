import type { Issue } from '../../xml/diagnostic';
import { requestEdit } from '../document/requestEdit';
import { askUser } from '../feedback/prompts';
import type { AppThunk, AsyncThunk } from '../types';
import { showInSource } from '../view/viewCommands';
import { issuePanelChanged } from '../view/viewSlice';
import { issueFocused } from './checkSlice';

export function showIssue(issue: Issue): AppThunk {
  return dispatch => {
    dispatch(issueFocused(issue));
    dispatch(issuePanelChanged(true));
    dispatch(showInSource(issue));
  };
}

/** Steps to the issue after the focused one, or else after the cursor, wrapping around. */
export function showNextIssue(): AppThunk {
  return (dispatch, getState) => {
    const {
      check: { issues, focusedIssue },
      document,
    } = getState();
    const index = focusedIssue
      ? issues.findIndex(
          ({ start, message }) => start === focusedIssue.start && message === focusedIssue.message,
        ) + 1
      : issues.findIndex(({ end }) => end >= document.selection.start);
    if (issues.length > 0) dispatch(showIssue(issues[index] ?? issues[0]));
  };
}

export function applyFix(issue: Issue, title: string): AsyncThunk<boolean> {
  return (dispatch, getState, { engine }) => {
    // The store carries the focused issue through any keystroke that gets in before the fix.
    dispatch(issueFocused(issue));
    return dispatch(
      requestEdit(() => {
        const { check, validation } = getState();
        return (
          check.focusedIssue && engine.call.getFix(check.focusedIssue, validation.target, title)
        );
      }),
    );
  };
}

/** Refuses a command because of `issue`, and offers its fixes. */
export function offerFixes(title: string, issue: Issue): AsyncThunk {
  return async (dispatch, _getState, { engine }) => {
    const fixTitles = await engine.call.listFixTitles(issue, null);
    const message = `Line ${issue.line}, column ${issue.column}: ${issue.message}`;
    const choice = await dispatch(
      askUser({ title, message, choices: [...fixTitles, 'Go to error', 'Cancel'] }),
    );
    if (choice === 'Go to error') dispatch(showIssue(issue));
    else if (choice !== null && choice !== 'Cancel') await dispatch(applyFix(issue, choice));
  };
}
