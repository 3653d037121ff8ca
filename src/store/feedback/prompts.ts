import { nanoid, type UnknownAction } from '@reduxjs/toolkit';
import type { AsyncThunk } from '../types';
import { waitForAction } from '../waitForAction';
import { type Prompt, promptAnswered, promptShown } from './feedbackSlice';

/** Shows a dialog and resolves with the chosen label, or null if the dialog was dismissed. */
export function askUser<const Choice extends string>(
  prompt: Prompt<Choice>,
): AsyncThunk<Choice | null> {
  return async (dispatch, _getState, { editor }) => {
    const id = nanoid();
    const isAnswer = (action: UnknownAction): action is ReturnType<typeof promptAnswered> =>
      promptAnswered.match(action) && action.payload.id === id;
    const answer = dispatch(waitForAction(isAnswer));
    editor.setFocus(false);
    dispatch(promptShown({ ...prompt, id }));
    const { payload } = await answer;
    return prompt.choices.find(choice => choice === payload.choice) ?? null;
  };
}
