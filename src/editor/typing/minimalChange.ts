import type { Text } from '@codemirror/state';
import type { TextChange } from '../../xml/textChange';

/** `change` without the characters at either end that it would replace with themselves. */
export function minimizeChange(text: Text, change: TextChange): TextChange {
  const removed = [...text.sliceString(change.from, change.to)];
  const inserted = [...change.insert];
  let { from, to } = change;
  while (removed.length > 0 && removed[0] === inserted[0]) {
    from += removed[0].length;
    removed.shift();
    inserted.shift();
  }
  while (removed.length > 0 && removed[removed.length - 1] === inserted[inserted.length - 1]) {
    to -= removed[removed.length - 1].length;
    removed.pop();
    inserted.pop();
  }
  return { from, to, insert: inserted.join('') };
}
