import { EditorState } from '@codemirror/state';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { MarkedEditor } from '../../../test/support/markedEditor';
import { markupFragments } from '../../../test/support/markupFragments';
import { Tokenizer } from '../../xml/tokenizer/tokenizer';
import { typeText } from '../typing/typingAids';
import { getColoredRanges } from './coloredRanges';
import { syntaxIndexField } from './syntaxIndex';
import { findPartnerTag } from './tagMatching';
import { isTag, pairTags, type Token } from './tokens';

function createState(text: string) {
  return EditorState.create({ doc: text, extensions: syntaxIndexField });
}

function readTagsInOnePass(text: string) {
  const tokenizer = new Tokenizer(text);
  const tags: Token[] = [];
  while (tokenizer.readToken()) {
    const { kind, start, end, tagName } = tokenizer;
    if (isTag(tokenizer)) tags.push({ kind, start, end, tagName, isNodeStart: false });
  }
  return tags;
}

const filler = fc.constantFrom(
  '',
  'word '.repeat(810),
  'word '.repeat(150),
  ' ' + '+'.repeat(6000),
);
const longText = fc
  .array(fc.tuple(markupFragments, filler), { minLength: 4, maxLength: 10 })
  .map(parts => parts.flat().join(''));
const edit = fc.record({ offset: fc.nat(), length: fc.nat(5000), insert: markupFragments });

/** States of several chunks, whose summaries were cached before each of their edits. */
const editedState = fc.tuple(longText, fc.array(edit, { maxLength: 4 })).map(([text, edits]) =>
  edits.reduce((state, { offset, length, insert }) => {
    state.field(syntaxIndexField).getStateAt(state.doc.length);
    const from = offset % (state.doc.length + 1);
    const to = Math.min(from + length, state.doc.length);
    return state.update({ changes: { from, to, insert } }).state;
  }, createState(text)),
);

test('after any edits, the index has the tags of one pass over the text', () => {
  const describeTag = ({ kind, start, tagName }: Token) => [kind, start, tagName];
  fc.assert(
    fc.property(editedState, state => {
      const tags = state.field(syntaxIndexField).getTokens(0, state.doc.length).filter(isTag);
      expect(tags.map(describeTag)).toEqual(readTagsInOnePass(state.sliceDoc()).map(describeTag));
    }),
  );
});

test('after any edits, tags match across chunks as they do in one pass', () => {
  fc.assert(
    fc.property(editedState, state => {
      const tags = readTagsInOnePass(state.sliceDoc());
      const expectedPartners = pairTags(tags);
      expect(tags.map(tag => findPartnerTag(state.field(syntaxIndexField), tag)?.start)).toEqual(
        tags.map(tag => expectedPartners.get(tag)?.start),
      );
    }),
  );
});

test.each([
  ['comment', '<!--', '<a> '],
  ['cdata', '<![CDATA[', '<a>\n'],
  ['declaration', '<?target ', '<a> '],
  ['declaration', '<!DOCTYPE r [<!ENTITY e "', '<a>]>'],
  ['attributeValue', '<r a="', 'b>c'],
  ['attributeValue', '<r a="', 'ABCD'],
])('the colour is still %s a megabyte after %s', (color, opening, unit) => {
  const state = createState(opening + unit.repeat(1_000_000 / unit.length));
  const [start, end] = [state.doc.length - 10, state.doc.length];
  expect(getColoredRanges(state.field(syntaxIndexField), start, end)).toEqual([
    { color, start, end },
  ]);
});

test('renaming the root tokenizes no more in a document a hundred times as long', () => {
  const countTokensOfKeystroke = (recordCount: number) => {
    const editor = new MarkedEditor(`<root|>${'<a b="1">x</a>\n'.repeat(recordCount)}</root>`);
    typeText(editor, 'x');
    const readToken = vi.spyOn(Tokenizer.prototype, 'readToken');
    typeText(editor, 'y');
    const tokenCount = readToken.mock.calls.length;
    readToken.mockRestore();
    return tokenCount;
  };
  expect(countTokensOfKeystroke(100_000)).toBeLessThan(2 * countTokensOfKeystroke(1000));
});
