import { expect, test } from 'vitest';
import { MarkedEditor } from '../../../test/support/markedEditor';

/** Replaces the selection with each of `inputs` in turn. */
function replaceSelection(markedText: string, ...inputs: string[]) {
  const editor = new MarkedEditor(markedText);
  for (const input of inputs) editor.applyUpdate(editor.state.replaceSelection(input));
  return editor.getMarkedText();
}

test('a letter added to the name of a start tag is added to its end tag', () => {
  expect(replaceSelection('<a| k="1"><a/><a></a></a>', 'b')).toBe('<ab| k="1"><a/><a></a></ab>');
});

test('the tags stay linked while the name is empty', () => {
  expect(replaceSelection('<|old| k="1">x</old>', '', 'n', 'ew')).toBe('<new| k="1">x</new>');
});

test("the tags stay linked while the name equals the parent's", () => {
  expect(replaceSelection('<ab><a|></a></ab>', 'b', 'c')).toBe('<ab><abc|></abc></ab>');
});

test('the tags stay linked while a composition holds characters that no name has', () => {
  const editor = new MarkedEditor('<|>x</>');
  editor.applyUpdate({ changes: { from: 1, insert: "ni'hao" } });
  editor.applyUpdate({ changes: { from: 1, to: 7, insert: '你好' } });
  expect(editor.getText()).toBe('<你好>x</你好>');
});

test.each([
  ['an end tag', '<a>x</a|>', 'b', '<a>x</ab|>'],
  ['an attribute', '<a k|="1"></a>', 'b', '<a kb|="1"></a>'],
  ['an empty-element tag', '<a><a|/></a>', 'b', '<a><ab|/></a>'],
  ['an unfinished tag', '<a><a|</a>', 'b', '<a><ab|</a>'],
  ['a tag whose end tag is missing', '<a><a|></a>', 'b', '<a><ab|></a>'],
  ['a tag into a comment', '<|a></a>', '!--', '<!--|a></a>'],
  ['a range that leaves the tag', '<a|><b|></b></a>', 'x', '<ax|></b></a>'],
])('editing %s changes nothing else', (_title, markedText, input, expected) => {
  expect(replaceSelection(markedText, input)).toBe(expected);
});
