import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { applyTextChanges } from '../xml/textChange';
import { findChanges } from './findChanges';

function listReplacements(original: string, current: string) {
  return findChanges(original, current).map(({ fromA, toA, fromB, toB }) => [
    original.slice(fromA, toA),
    current.slice(fromB, toB),
  ]);
}

test('equal texts have no changes', () => {
  expect(findChanges('a\nb', 'a\nb')).toEqual([]);
});

test('a changed line is narrowed to the characters that differ', () => {
  expect(listReplacements('<a>1</a>\n<b/>\n<c>3</c>', '<a>2</a>\n<b/>\n<c>4</c>')).toEqual([
    ['1', '2'],
    ['3', '4'],
  ]);
});

test('applying the changes to the original gives the current text', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', '😀', '😁', '\n', '<a/>\n') });
  fc.assert(
    fc.property(text, text, (original, current) => {
      const changes = findChanges(original, current).map(({ fromA, toA, fromB, toB }) => ({
        from: fromA,
        to: toA,
        insert: current.slice(fromB, toB),
      }));
      expect(applyTextChanges(original, changes)).toBe(current);
    }),
    { numRuns: 1000 },
  );
});

test('after a timeout, one change spans the first difference to the last', () => {
  let time = 0;
  const clock = vi.spyOn(Date, 'now').mockImplementation(() => (time += 60_000));
  onTestFinished(() => clock.mockRestore());
  const lines = Array.from({ length: 2000 }, (_, index) => `${index}\n`);
  const [ascending, descending] = [lines.join(''), lines.reverse().join('')];
  expect(listReplacements(`<r>\n${ascending}</r>`, `<r>\n${descending}</r>`)).toEqual([
    [ascending, descending],
  ]);
});
