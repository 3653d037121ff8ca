import { expect, it } from 'vitest';
import { feedbackSlice, toastDismissed, toastShown } from './feedbackSlice';

it('keeps a new toast when the timer of the one before it fires', () => {
  const first = feedbackSlice.reducer(undefined, toastShown('First'));
  const second = feedbackSlice.reducer(first, toastShown('Second'));
  expect(feedbackSlice.reducer(second, toastDismissed(first.toast.id)).toast.message).toBe(
    'Second',
  );
});
