import fc from 'fast-check';
import { expect, test } from 'vitest';
import { markupFragments } from '../../test/support/markupFragments';
import { createDisplayText, removeRowBreaks } from './displayText';

function listRows(source: string) {
  return createDisplayText(source).text.toJSON();
}

test('short lines stay as they are', () => {
  expect(listRows('<r><a/></r>\n<b/>')).toEqual(['<r><a/></r>', '<b/>']);
});

test('a long line gets a row for each leaf element', () => {
  expect(listRows(`<r>${'<a>text</a>'.repeat(50)}</r>`)).toHaveLength(52);
});

test('only the first row of a line has a number', () => {
  const { lineNumbers } = createDisplayText(`a\n<r><a>${'x'.repeat(390)}</a></r>\nb`);
  expect(lineNumbers).toEqual([1, 2, null, null, 3]);
});

test('a row break differs from a line break at the same offset', () => {
  const tags = Array(200).fill('<a/>');
  expect(listRows(tags.join(''))).not.toEqual(listRows(tags.join('\n')));
});

test.each([
  ['words', ' '],
  ['text without spaces', ''],
])('an insertion into %s leaves the later rows as they were', (_title, separator) => {
  const source = Array.from({ length: 5000 }, (_, index) => index * 7919).join(separator);
  const laterRows = listRows(source).slice(5);
  expect(laterRows.length).toBeGreaterThan(50);
  expect(listRows(`new${source}`).slice(-laterRows.length)).toEqual(laterRows);
});

test('removing the row breaks restores the source', () => {
  fc.assert(
    fc.property(markupFragments, fragment => {
      const source = `${fragment.replaceAll('\n', '').repeat(100)}\n${fragment}`;
      expect(removeRowBreaks(listRows(source).join('\n'))).toBe(source);
    }),
  );
});
