import type { ChangeSet } from '@codemirror/state';
import type { TextChange } from '../xml/textChange';

export function listChanges(changes: ChangeSet): TextChange[] {
  const textChanges: TextChange[] = [];
  changes.iterChanges((from, to, _fromAfter, _toAfter, inserted) => {
    textChanges.push({ from, to, insert: inserted.toString() });
  });
  return textChanges;
}
