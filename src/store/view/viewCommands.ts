import type { TextRange } from '../../xml/textChange';
import { selectionChanged } from '../document/documentSlice';
import { askUser } from '../feedback/prompts';
import type { AppThunk, AsyncThunk } from '../types';
import { sheetChanged, type SheetName } from './viewSlice';

export function openSheet(sheet: SheetName): AppThunk {
  return (dispatch, _getState, { editor }) => {
    editor.setFocus(false);
    dispatch(sheetChanged(sheet));
  };
}

/** Asks first if the sheet holds input. Resolves with whether it is closed. */
export function closeSheet(): AsyncThunk<boolean> {
  return async (dispatch, getState) => {
    if (getState().view.hasSheetInput) {
      const choice = await dispatch(
        askUser({
          title: 'Discard this edit?',
          message: 'It has not been applied.',
          choices: ['Discard', 'Keep editing'],
        }),
      );
      if (choice !== 'Discard') return false;
    }
    dispatch(sheetChanged(null));
    return true;
  };
}

export function selectInSource({ start, end }: TextRange): AppThunk {
  return (dispatch, getState, { editor }) => {
    dispatch(selectionChanged({ start, end }));
    editor.page?.selectRange(getState().document.version, { start, end });
  };
}

export function showInSource(range: TextRange): AppThunk {
  return (dispatch, _getState, { navigator }) => {
    dispatch(sheetChanged(null));
    navigator.showDocument('Source');
    dispatch(selectInSource(range));
  };
}

export function moveToNextEmptyValue(): AsyncThunk {
  return async (dispatch, getState, { editor, engine }) => {
    editor.setFocus(true);
    const { selection, version } = getState().document;
    const { nextEmptyValue: offset } = await engine.call.getCursorHelp(selection.end);
    if (offset !== null && getState().document.version === version)
      dispatch(selectInSource({ start: offset, end: offset }));
  };
}
