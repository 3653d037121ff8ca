import { ChangeSet } from '@codemirror/state';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { inflateSync } from 'fflate';
import { listChanges } from '../../editor/listChanges';
import type { TextChange, TextEdit, TextRange } from '../../xml/textChange';
import type { AppliedEdit } from './appliedEdit';
import { documentReloaded, documentReplaced, documentSaved, editApplied } from './documentSlice';

const TYPING_PAUSE_MS = 500;

export interface HistoryStep {
  /**
   * The TextChange list that takes the step, as JSON text or, once compressed, as its deflated bytes.
   * Serializing also releases the 5 MB line that a deleted substring would keep alive.
   */
  readonly changes: string | Uint8Array;
  readonly selection: TextRange;
}

interface HistoryState {
  readonly undoSteps: readonly HistoryStep[];
  readonly redoSteps: readonly HistoryStep[];
  /** When the last undo step was last extended by typing. Null once that step is closed. */
  readonly lastTypedAt: number | null;
}

const initialState: HistoryState = { undoSteps: [], redoSteps: [], lastTypedAt: null };

export function readStep({ changes, selection }: HistoryStep): TextEdit {
  const json = typeof changes === 'string' ? changes : utf8toString(inflateSync(changes));
  return { changes: JSON.parse(json) as TextChange[], selection };
}

function createStep(changes: ChangeSet, selection: TextRange): HistoryStep {
  return { changes: JSON.stringify(listChanges(changes)), selection };
}

function recordEdit(
  { undoSteps, redoSteps, lastTypedAt }: HistoryState,
  edit: AppliedEdit,
): HistoryState {
  const inverse = edit.changeSet.invert(edit.textBefore);
  const step = createStep(inverse, edit.selectionBefore);
  switch (edit.origin) {
    case 'undo':
      return {
        undoSteps: undoSteps.slice(0, -1),
        redoSteps: [...redoSteps, step],
        lastTypedAt: null,
      };
    case 'redo':
      return {
        undoSteps: [...undoSteps, step],
        redoSteps: redoSteps.slice(0, -1),
        lastTypedAt: null,
      };
    case 'command':
      return { undoSteps: [...undoSteps, step], redoSteps: [], lastTypedAt: null };
    case 'typing': {
      if (lastTypedAt === null || edit.at - lastTypedAt >= TYPING_PAUSE_MS) {
        return { undoSteps: [...undoSteps, step], redoSteps: [], lastTypedAt: edit.at };
      }
      const openStep = undoSteps[undoSteps.length - 1];
      const openChanges = ChangeSet.of(readStep(openStep).changes, edit.textBefore.length);
      const extendedStep = createStep(inverse.compose(openChanges), openStep.selection);
      return {
        undoSteps: [...undoSteps.slice(0, -1), extendedStep],
        redoSteps: [],
        lastTypedAt: edit.at,
      };
    }
  }
}

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    stepCompressed(draft, { payload }: PayloadAction<{ step: HistoryStep; changes: Uint8Array }>) {
      const state = original(draft);
      const replaceStep = (step: HistoryStep): HistoryStep =>
        step === payload.step ? { ...step, changes: payload.changes } : step;
      return {
        ...state,
        undoSteps: state.undoSteps.map(replaceStep),
        redoSteps: state.redoSteps.map(replaceStep),
      };
    },
  },
  extraReducers: builder => {
    builder
      // Reading the draft would create a proxy for each of thousands of steps, on each keystroke.
      .addCase(editApplied, (state, { payload }) => recordEdit(original(state), payload))
      // Closing the step lets Undo return to exactly the saved text.
      .addCase(documentSaved, state => {
        state.lastTypedAt = null;
      })
      .addCase(documentReloaded, (state, { payload }) => (payload.text ? initialState : state))
      .addCase(documentReplaced, () => initialState);
  },
});

export const { stepCompressed } = historySlice.actions;
