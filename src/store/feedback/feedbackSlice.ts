import type { Text } from '@codemirror/state';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Comparison {
  /** What `original` is, such as "Saved version". */
  readonly originalLabel: string;
  readonly original: Text;
  readonly current: Text;
}

export interface Prompt<Choice extends string = string> {
  readonly title: string;
  readonly message: string;
  /** The button labels, the main one first. */
  readonly choices: readonly Choice[];
  /** Adds a "Show changes" button. */
  readonly comparison?: Comparison;
}

interface Task {
  readonly id: string;
  readonly label: string;
  readonly isCancellable: boolean;
  /** From 0 to 1, once known. */
  readonly progress?: number;
}

interface FeedbackState {
  readonly toast: { readonly id: number; readonly message: string } | null;
  /** The first is showing and the others wait. */
  readonly prompts: readonly (Prompt & { readonly id: string })[];
  readonly comparison: Comparison | null;
  /** The last one is showing. */
  readonly tasks: readonly Task[];
}

const initialState: FeedbackState = { toast: null, prompts: [], comparison: null, tasks: [] };

/** What the app shows above the current screen. */
export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    toastShown(state, { payload }: PayloadAction<string>) {
      state.toast = { id: (state.toast?.id ?? 0) + 1, message: payload };
    },
    toastDismissed(state, { payload: id }: PayloadAction<number>) {
      if (state.toast?.id === id) state.toast = null;
    },
    promptShown: (state: FeedbackState, { payload }: PayloadAction<Prompt & { id: string }>) => ({
      ...state,
      prompts: [...state.prompts, payload],
    }),
    promptAnswered(state, { payload }: PayloadAction<{ id: string; choice: string | null }>) {
      state.prompts = state.prompts.filter(prompt => prompt.id !== payload.id);
    },
    comparisonChanged: (state: FeedbackState, { payload }: PayloadAction<Comparison | null>) => ({
      ...state,
      comparison: payload,
    }),
    taskStarted(state, { payload }: PayloadAction<Task>) {
      state.tasks.push(payload);
    },
    taskProgressed(state, { payload }: PayloadAction<number>) {
      for (const task of state.tasks) if (task.isCancellable) task.progress = payload;
    },
    taskEnded(state, { payload }: PayloadAction<string>) {
      state.tasks = state.tasks.filter(task => task.id !== payload);
    },
  },
});

export const {
  toastShown,
  toastDismissed,
  promptShown,
  promptAnswered,
  comparisonChanged,
  taskStarted,
  taskProgressed,
  taskEnded,
} = feedbackSlice.actions;
