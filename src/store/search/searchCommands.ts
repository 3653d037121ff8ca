import type { MatchRow, SearchOutcome } from '../../engine/searchService';
import { formatCount } from '../../xml/quantities';
import type { ReplaceResult } from '../../xml/search/replaceMatches';
import type { TextEdit } from '../../xml/textChange';
import { requestEdit } from '../document/requestEdit';
import { toastShown } from '../feedback/feedbackSlice';
import { runEngineTask } from '../feedback/tasks';
import { revealNode } from '../tree/treeCommands';
import type { AsyncThunk } from '../types';
import { selectInSource, showInSource } from '../view/viewCommands';
import { sheetChanged } from '../view/viewSlice';
import { searchCompleted } from './searchSlice';

export function runSearch(): AsyncThunk {
  return async (dispatch, getState, { engine }) => {
    const { form } = getState().search;
    const search = async (): Promise<SearchOutcome | null> => {
      if (form.mode === 'xpath')
        return form.expression.trim() === '' ? null : engine.call.searchXPath(form.expression);
      return form.query === '' ? null : engine.call.searchText(form);
    };
    const outcome = await dispatch(runEngineTask('Searching…', search));
    if (outcome || getState().search.form === form) dispatch(searchCompleted(outcome));
  };
}

/** Shows a match in the tab that the search was opened from. */
export function showMatch({ anchor, range }: MatchRow): AsyncThunk {
  return async (dispatch, getState) => {
    if (!anchor || getState().view.visibleTab === 'Source') {
      dispatch(showInSource(range));
      return;
    }
    dispatch(sheetChanged(null));
    await dispatch(revealNode(anchor));
    if (getState().view.visibleTab === 'Both') dispatch(selectInSource(range));
  };
}

/** Replaces one match, or with null all of them. */
export function replaceMatches(match: MatchRow | null): AsyncThunk {
  return async (dispatch, getState, { engine }) => {
    const { form } = getState().search;
    let result: ReplaceResult | null | undefined;
    const computeEdit = async (signal: AbortSignal): Promise<TextEdit | null> => {
      result = await engine.call.replaceMatches(form, form.replacement, match && match.range.start);
      return result?.status === 'replaced' && result.changes.length > 0 && !signal.aborted
        ? result
        : null;
    };
    const isApplied = await dispatch(
      runEngineTask('Replacing…', signal => dispatch(requestEdit(() => computeEdit(signal)))),
    );
    if (result?.status === 'refused') {
      dispatch(toastShown(result.message));
    } else if (result && (isApplied || result.changes.length === 0)) {
      const skipped =
        result.skippedCount > 0 ? ` Left ${result.skippedCount} that the DTD supplies.` : '';
      dispatch(
        toastShown(`Replaced ${formatCount(result.replacedCount, 'match', 'matches')}.${skipped}`),
      );
    }
  };
}
