import { expect, test } from 'vitest';
import { MarkedEditor } from '../../../test/support/markedEditor';
import { findFoldableLines, findFoldRange } from './foldRanges';

function foldAtCursor(markedText: string) {
  const { state } = new MarkedEditor(markedText);
  const range = findFoldRange(state, state.selection.main.head);
  return range && `${state.sliceDoc(0, range.from)}…${state.sliceDoc(range.to)}`;
}

test.each([
  ['|<a>\n<a>\n</a>\n</a>', '<a>…</a>'],
  ['|<x/><a><b>\n</b></a>', '<x/><a><b>…</a>'],
  ['|<a\n  b="1"/>', '<a…/>'],
  ['|<a>\n<!-- </a> -->\n</a>', '<a>…</a>'],
  ['|<a>x</a>\n<b/>', null],
  ['|<a>\n<b/>', null],
])('%j folds to %j', (markedText, expected) => {
  expect(foldAtCursor(markedText)).toBe(expected);
});

test('only lines whose element is closed on a later line are foldable', () => {
  const { state } = new MarkedEditor('|<r>\n<a>x</a>\n<b>\n</b>\n<unfinished\n<unclosed>\n</r>');
  const lineStarts = findFoldableLines(state, 0, state.doc.length);
  expect(lineStarts.map(offset => state.doc.lineAt(offset).number)).toEqual([1, 3]);
});

test('an element that is open at the end of the range counts as foldable', () => {
  const { state } = new MarkedEditor('|<r>\n<a/>\n</r>');
  expect(findFoldableLines(state, 0, state.doc.line(2).to)).toEqual([0]);
});
