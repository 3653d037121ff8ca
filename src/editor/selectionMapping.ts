import type { ChangeSet, Text } from '@codemirror/state';
import { findWhitespaceEnd, isWhitespaceCode } from '../xml/characters';

function countNonWhitespace(text: string): number {
  let count = 0;
  for (let index = 0; index < text.length; index++) {
    if (!isWhitespaceCode(text.charCodeAt(index))) count++;
  }
  return count;
}

/** The offset in `replacement` that as many non-whitespace characters precede as `precedingText` has. */
function findEquivalentOffset(precedingText: string, replacement: string): number {
  let remainingCount = countNonWhitespace(precedingText);
  let offset = 0;
  for (; remainingCount > 0 && offset < replacement.length; offset++) {
    if (!isWhitespaceCode(replacement.charCodeAt(offset))) remainingCount--;
  }
  const followsWhitespace = isWhitespaceCode(precedingText.charCodeAt(precedingText.length - 1));
  if (followsWhitespace) return findWhitespaceEnd(replacement, offset);
  const splitsSurrogatePair = (replacement.codePointAt(offset - 1) ?? 0) > 0xffff;
  return splitsSurrogatePair ? offset + 1 : offset;
}

/**
 * Maps an offset of `text` through `changes`. CodeMirror moves an offset inside a replaced range to
 * an end of it, which would lose the user's position when Format replaces the whole document.
 */
export function mapOffset(text: Text, changes: ChangeSet, offset: number): number {
  let mappedOffset = changes.mapPos(offset);
  changes.iterChanges((fromBefore, toBefore, fromAfter, _toAfter, inserted) => {
    if (offset <= fromBefore || offset >= toBefore) return;
    const precedingText = text.sliceString(fromBefore, offset);
    mappedOffset = fromAfter + findEquivalentOffset(precedingText, inserted.toString());
  });
  return mappedOffset;
}
