import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MarkedEditor } from '../../../test/support/markedEditor';
import { markupFragments } from '../../../test/support/markupFragments';
import { toggleComment } from './toggleComment';

function applyToggle(markedText: string) {
  const editor = new MarkedEditor(markedText);
  toggleComment(editor);
  return editor.getMarkedText();
}

test.each([
  ['the whole element of a start tag', '<a|>\n<b/>\n</a>', '<!-- <a|>\n<b/>\n</a> -->'],
  ['the whole element of an end tag', '<a>\n</a>|', '<!-- <a>\n</a>| -->'],
  ['the element after the indentation', '<r>\n|  <a/>\n</r>', '<r>\n  <!-- |<a/> -->\n</r>'],
  ['one element of a minified line', '<r><a>x|y</a><b/></r>', '<r><!-- <a>x|y</a> --><b/></r>'],
  ['one line of text', '<a>\n one|\n two\n</a>', '<a>\n <!-- one| -->\n two\n</a>'],
  ['selected text', '<a>x |y| z</a>', '<a>x <!-- |y| --> z</a>'],
  ['whole tags where the selection cuts them', '<a|/><b|/>', '<!-- <a|/><b|/> -->'],
  ['nothing on an empty line', '<a>\n|\n</a>', '<a>\n<!-- | -->\n</a>'],
])('a new comment encloses %s', (_title, markedText, expected) => {
  expect(applyToggle(markedText)).toBe(expected);
});

test.each([
  ['<!-- <a|/> -->', '<a|/>'],
  ['<!--a|-->', 'a|'],
  ['<!-- | -->', '|'],
  ['<!--\n|\n-->', '\n|\n'],
  ['<!-- unclosed|', 'unclosed|'],
])('the comment %j is removed', (markedText, expected) => {
  expect(applyToggle(markedText)).toBe(expected);
});

test('a nested comment is escaped', () => {
  expect(applyToggle('|<a><!-- b --></a>')).toBe('<!-- |<a><!-\\- b -\\-></a> -->');
});

const elementWithHyphens = fc
  .string({ unit: fc.constantFrom('-', '--', '\\', ' ', 'x', '<!-- c -->', '<!-- -\\- -->') })
  .map(content => `|<a>${content}</a>`);

test('a new comment never contains --', () => {
  fc.assert(
    fc.property(elementWithHyphens, markedText => {
      expect(applyToggle(markedText).slice('<!--'.length, -'-->'.length)).not.toContain('--');
    }),
  );
});

test('toggling twice restores the text', () => {
  fc.assert(
    fc.property(elementWithHyphens, markedText => {
      expect(applyToggle(applyToggle(markedText))).toBe(markedText);
    }),
  );
});

test('the command has an effect at any position of any text', () => {
  fc.assert(
    fc.property(fc.array(markupFragments, { minLength: 2, maxLength: 3 }), parts => {
      expect(applyToggle(parts.join('|')).replaceAll('|', '')).not.toBe(parts.join(''));
    }),
    { numRuns: 1000 },
  );
});
