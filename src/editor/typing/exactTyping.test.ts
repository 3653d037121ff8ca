import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MarkedEditor } from '../../../test/support/markedEditor';
import { typeText } from './typingAids';

interface Element {
  name: string;
  attributes: string[];
  spaceBeforeClose: string;
  children: (Element | string)[] | null;
}

const name = fc.constantFrom('a', 'ab', 'b', 'x:item', 'é', '𐐀');
const optionalSpace = fc.constantFrom('', '', '', ' ', ' \n ');
const text = fc.string({
  unit: fc.constantFrom(...'ab =>/"\'-😀', '&amp;', 'a>'),
  maxLength: 5,
});
const attribute = fc
  .tuple(name, optionalSpace, optionalSpace, fc.constantFrom('"', "'"), text)
  .map(
    ([attributeName, spaceBefore, spaceAfter, quote, value]) =>
      `${attributeName}${spaceBefore}=${spaceAfter}${quote}${value.replaceAll(quote, '')}${quote}`,
  );
const leaf = fc.oneof(
  text,
  fc.constantFrom('<!-- <a b="> </ -->', '<![CDATA[<b>="</a]]>', '<?p a="1"?>'),
);
const { element } = fc.letrec<{ element: Element }>(tie => ({
  element: fc.record({
    name,
    attributes: fc.array(attribute, { maxLength: 2 }),
    spaceBeforeClose: optionalSpace,
    children: fc.option(
      fc.array(fc.oneof({ maxDepth: 4 }, leaf, tie('element'), tie('element')), { maxLength: 3 }),
    ),
  }),
}));
const prolog = fc.constantFrom(
  '',
  '<?xml version="1.0"?>\n',
  '<!DOCTYPE a [\n  <!ENTITY e "<b c=\'1\'>x</b>">\n]>\n',
);

/** `lineBreak` is empty for one line, or else a line feed and the indentation of `node`. */
function serializeNode(node: Element | string, lineBreak: string, indentUnit: string): string {
  if (typeof node === 'string') return node;
  const childBreak = lineBreak + indentUnit;
  const attributeSeparator = node.attributes.length > 1 && lineBreak ? childBreak : ' ';
  const opening = [`<${node.name}`, ...node.attributes].join(attributeSeparator);
  if (!node.children) return `${opening}${node.spaceBeforeClose}/>`;
  const content = node.children.map(
    child => childBreak + serializeNode(child, childBreak, indentUnit),
  );
  return `${opening}>${content.join('')}${lineBreak}</${node.name}${node.spaceBeforeClose}>`;
}

function expectExactTyping(document: string) {
  const editor = new MarkedEditor('|');
  typeText(editor, document);
  expect(editor.getMarkedText()).toBe(`${document}|`);
}

test('typing a one-line document key by key gives exactly that document', () => {
  fc.assert(
    fc.property(prolog, element, (prologText, root) =>
      expectExactTyping(prologText + serializeNode(root, '', '')),
    ),
  );
});

test('typing a pretty-printed document key by key gives exactly that document', () => {
  const lineBreak = fc.constantFrom('\n', '\n\n');
  const indentUnit = fc.constantFrom(' ', '  ', '    ', '\t');
  fc.assert(
    fc.property(prolog, element, lineBreak, indentUnit, (prologText, ...layout) =>
      expectExactTyping(`${prologText}${serializeNode(...layout)}\n`),
    ),
  );
});
