import { describe, expect, test } from 'vitest';
import { MarkedEditor } from '../../../test/support/markedEditor';
import { insertIndentation } from './indentation';
import { deleteEmptyPair, typeText } from './typingAids';

function typeInto(markedText: string, keys: string) {
  const editor = new MarkedEditor(markedText);
  typeText(editor, keys);
  return editor;
}

function testTyping(cases: [title: string, markedText: string, keys: string, expected: string][]) {
  test.each(cases)('%s', (_title, markedText, keys, expected) => {
    expect(typeInto(markedText, keys).getMarkedText()).toBe(expected);
  });
}

describe('>', () => {
  testTyping([
    ['adds the end tag', '<r><a b="1"|</r>', '>', '<r><a b="1">|</a></r>'],
    ['adds it inside a parent of the same name', '<a><a|</a>', '>', '<a><a>|</a></a>'],
    ['adds none if the element has one', '<a|<a/>x</a>', '>', '<a>|<a/>x</a>'],
    ['adds none to an empty-element tag', '<a/|', '>', '<a/>|'],
    ['adds none in an attribute value', '<a b="|"', '>', '<a b=">|"'],
    ['adds none in a comment', '<!-- <a| -->', '>', '<!-- <a>| -->'],
    ['types over the > that follows', '<a b="1"|></a>', '>', '<a b="1">|</a>'],
  ]);
});

describe('</', () => {
  testTyping([
    ['completes the innermost open element', '<r><a><b/>x|</r>', '</', '<r><a><b/>x</a>|</r>'],
    ['moves past the end tag that follows', '<a>x|</a>', '</', '<a>x</a>|'],
    ["leaves a parent's end tag of the same name", '<a><a>x|</a>', '</', '<a><a>x</a>|</a>'],
    ['moves past an automatic end tag despite an earlier mistake', '<a>|', '<a></', '<a><a></a>|'],
    ['removes the automatic indentation', '<a>|', '\n</', '<a>\n</a>|'],
    ['completes nothing in front of a name and >', '<a>x<|a>', '/', '<a>x</|a>'],
    ['completes nothing outside the root', '<a/>|', '</', '<a/></|'],
    ['lets the name be typed over', '<item>|', '</it', '<item></it|em>'],
    ['keeps text that only starts like the name', '<item>|', '</is', '<item></item>is|'],
    ['takes another name if the user types one', '<item>|', '</itme>', '<item></itme>|'],
  ]);
});

describe('quotes', () => {
  testTyping([
    ['= adds both', '<a b|>', '=', '<a b="|">'],
    ['= adds both before another attribute', '<a b| c="2">', '=', '<a b="|" c="2">'],
    ['= adds none before a value', '<a b|"1">', '=', '<a b=|"1">'],
    ['= adds none after the tag name', '<a|>', '=', '<a=|>'],
    ['= adds none in text', '<a>b|</a>', '=', '<a>b=|</a>'],
    ['the opening one is typed over', '<a b|>', '="', '<a b="|">'],
    ['a single quote replaces both', '<a b|>', "='", "<a b='|'>"],
    ['an opening one adds the closing one', '<a b=|>', "'", "<a b='|'>"],
    ['the closing one is typed over', '<a b|>', '=1"', '<a b="1"|>'],
    ['quoting a bare value adds nothing', '<a b=|1>', '"', '<a b="|1>'],
  ]);
});

describe('Enter', () => {
  testTyping([
    ['puts the cursor between the tags', '  <a>|</a>', '\n', '  <a>\n    |\n  </a>'],
    ['keeps the indentation of a sibling', '<r>\n   <a/>|', '\n', '<r>\n   <a/>\n   |'],
    ["uses the first child's indentation", '<r>|\n\t<a/>', '\n', '<r>\n\t|\n\t<a/>'],
    [
      'returns to the start of a long tag',
      '<r>\n <a\n    b="1"/>|',
      '\n',
      '<r>\n <a\n    b="1"/>\n |',
    ],
    ['aligns an end tag with its start tag', '<r>\n  <a/>|</r>', '\n', '<r>\n  <a/>\n|</r>'],
    ['adds nothing in front of the indentation', '<r>\n|  <a/>', '\n', '<r>\n\n|  <a/>'],
    ['leaves no whitespace on an empty line', '<r>|', '\n\n', '<r>\n\n  |'],
    ['does not indent in CDATA', '  <![CDATA[a|]]>', '\n', '  <![CDATA[a\n|]]>'],
    ['does not indent in a value', '  <a>x|</a>', '\n', '  <a>x\n|</a>'],
    ['replaces the selection', '<r>\n  <a/>|x|', '\n', '<r>\n  <a/>\n  |'],
    ['gives way to typed indentation', '<r>|', '\n   ', '<r>\n   |'],
  ]);
});

test('each key is one transaction, whatever its aid does', () => {
  const keys = '<a b="1">\n  x\n</a>';
  expect(typeInto('|', keys).transactionCount).toBe(keys.length);
});

test.each([
  ['<a>', '<a|'],
  ['<a b=', '<a b=|'],
])('Backspace after typing %s also removes what was added', (keys, expected) => {
  const editor = typeInto('|', keys);
  deleteEmptyPair(editor);
  expect(editor.getMarkedText()).toBe(expected);
});

test.each([
  ['an end tag that was already there', '<a>|</a>', ''],
  ["the parent's end tag after a child", '|', '<a><b/>'],
  ['the quote after a value', '|', '<a b=1'],
])('Backspace leaves %s', (_title, markedText, keys) => {
  expect(deleteEmptyPair(typeInto(markedText, keys))).toBe(false);
});

test('the indent command adds a level to the automatic indentation', () => {
  const editor = typeInto('<r>|', '\n');
  insertIndentation(editor);
  expect(editor.getMarkedText()).toBe('<r>\n    |');
});

test('the indent command indents every selected line', () => {
  const editor = new MarkedEditor('<a|/>\n<b|/>');
  insertIndentation(editor);
  expect(editor.getText()).toBe('  <a/>\n  <b/>');
});
