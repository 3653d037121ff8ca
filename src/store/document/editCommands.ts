import type { Completion } from '../../engine/completion/completionService';
import type { FormatOutcome } from '../../engine/documentService';
import { normalizeLineEndings } from '../../xml/encoding/fileFormat';
import type { Layout } from '../../xml/format/formatXml';
import type { TextEdit } from '../../xml/textChange';
import { offerFixes } from '../check/fixCommands';
import { toastShown } from '../feedback/feedbackSlice';
import { runEngineTask } from '../feedback/tasks';
import type { AsyncThunk } from '../types';
import { type HistoryStep, readStep } from './historySlice';
import { requestEdit } from './requestEdit';
import { describeRefusedEdit } from './sizeLimit';

function readLastStep(steps: readonly HistoryStep[]): TextEdit | null {
  const step = steps.at(-1);
  return step ? readStep(step) : null;
}

export function undoEdit(): AsyncThunk<boolean> {
  return (dispatch, getState, { enqueueHistoryTask }) =>
    enqueueHistoryTask(() =>
      dispatch(requestEdit(() => readLastStep(getState().history.undoSteps), 'undo')),
    );
}

export function redoEdit(): AsyncThunk<boolean> {
  return (dispatch, getState, { enqueueHistoryTask }) =>
    enqueueHistoryTask(() =>
      dispatch(requestEdit(() => readLastStep(getState().history.redoSteps), 'redo')),
    );
}

export function pasteText(): AsyncThunk {
  return async (dispatch, getState, { platform, navigator }) => {
    const insert = normalizeLineEndings(await platform.clipboard.readText());
    if (insert === '') {
      dispatch(toastShown('The clipboard has no text.'));
      return;
    }
    navigator.showDocument('Source');
    await dispatch(
      requestEdit(() => {
        const { start, end } = getState().document.selection;
        const cursor = start + insert.length;
        return {
          changes: [{ from: start, to: end, insert }],
          selection: { start: cursor, end: cursor },
        };
      }),
    );
  };
}

export function insertCompletion({ kind, label }: Completion): AsyncThunk<boolean> {
  return (dispatch, getState, { engine, editor }) => {
    editor.setFocus(true);
    return dispatch(
      requestEdit(() =>
        engine.call.getCompletionEdit(getState().document.selection.end, kind, label),
      ),
    );
  };
}

interface LayoutWording {
  readonly progress: string;
  readonly unchanged: string;
  readonly refused: string;
}

function applyLayout(layout: Layout, wording: LayoutWording): AsyncThunk {
  return async (dispatch, getState, { engine }) => {
    let outcome: FormatOutcome | undefined;
    const computeEdit = async (signal: AbortSignal): Promise<TextEdit | null> => {
      outcome = await engine.call.formatDocument(layout);
      return outcome.status === 'changed' && !signal.aborted ? { changes: [outcome.change] } : null;
    };
    await dispatch(
      runEngineTask(wording.progress, signal => dispatch(requestEdit(() => computeEdit(signal)))),
    );
    switch (outcome?.status) {
      case 'unchanged':
        dispatch(toastShown(wording.unchanged));
        break;
      case 'tooLong':
        dispatch(
          toastShown(describeRefusedEdit(getState().document.sizeBytes + outcome.addedLength)),
        );
        break;
      case 'malformed':
        await dispatch(offerFixes(wording.refused, outcome.issue));
    }
  };
}

export function formatDocument(): AsyncThunk {
  return (dispatch, getState) =>
    dispatch(
      applyLayout(getState().settings.indent, {
        progress: 'Formatting…',
        unchanged: 'Already formatted.',
        refused: 'Cannot format yet',
      }),
    );
}

export function minifyDocument(): AsyncThunk {
  return applyLayout('minified', {
    progress: 'Minifying…',
    unchanged: 'Already minified.',
    refused: 'Cannot minify yet',
  });
}
