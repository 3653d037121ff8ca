import fc from 'fast-check';
import { expect, it } from 'vitest';
import { arbitraryXml } from '../../../test/support/arbitraryXml';
import { checkEncoding } from '../encoding/checkEncoding';
import { DEFAULT_FILE_FORMAT } from '../encoding/fileFormat';
import { parseXml } from '../parser/parseXml';
import { applyTextChanges } from '../textChange';
import { findSyntaxFixes } from './findSyntaxFixes';

function listFixedTexts(text, fileFormat = DEFAULT_FILE_FORMAT) {
  const result = parseXml(text);
  const diagnostic = checkEncoding(text, fileFormat) ?? result.diagnostics[0];
  return findSyntaxFixes(result, diagnostic, fileFormat).map(fix =>
    applyTextChanges(text, fix.changes),
  );
}

it.each([
  ['a wrong end tag', '<r><a>1</b></r>', '<r><a>1</a></r>'],
  ['an end tag with the name of the parent', '<r><a>1</r></r>', '<r><a>1</a></r>'],
  ['a stray end tag', '<r><a/></a></r>', '<r><a/></r>'],
  ['a missing end tag', '<r>\n  <a>1\n  <b/>\n</r>', '<r>\n  <a>1</a>\n  <b/>\n</r>'],
  [
    'a missing end tag after children',
    '<r>\n  <a>\n    <b/>\n</r>',
    '<r>\n  <a>\n    <b/>\n  </a>\n</r>',
  ],
  ['a missing slash', '<r><a>1<a></r>', '<r><a>1</a></r>'],
  ['a truncated document', '<r>\n  <a>1', '<r>\n  <a>1</a>\n</r>'],
  ['a missing ">"', '<r><a>1</a\n</r>', '<r><a>1</a>\n</r>'],
  ['a bare "&"', '<r>R&D</r>', '<r>R&amp;D</r>'],
  ['a bare "<"', '<r>1 < 2</r>', '<r>1 &lt; 2</r>'],
  ['a bare "<" before a letter', '<r>a<b and c</r>', '<r>a&lt;b and c</r>'],
  ['a "<" in a value', '<r k="a<b"/>', '<r k="a&lt;b"/>'],
  ['an HTML entity', '<r>&nbsp;</r>', '<r>&#xA0;</r>'],
  ['an unknown entity', '<r>&constructor;</r>', '<r>&amp;constructor;</r>'],
  ['curly quotes', '<r a=“it’s” b="“x”" c=‘2’/>', '<r a="it’s" b="“x”" c="2"/>'],
  ['curly quotes in the declaration', '<?xml version=“1.0”?><r/>', '<?xml version="1.0"?><r/>'],
  ['missing quotes', '<r a=1 b="2"/>', '<r a="1" b="2"/>'],
  ['a missing opening quote', '<r a=x y"/>', '<r a="x y"/>'],
  ['a missing closing quote', '<r><a j="0" k="1>x</a></r>', '<r><a j="0" k="1">x</a></r>'],
  ['a value that runs into the next', '<r a="1 b="2"/>', '<r a="1" b="2"/>'],
  ['space before the declaration', '\n <?xml version="1.0"?><r/>', '<?xml version="1.0"?><r/>'],
  [
    'a comment before the declaration',
    '<!--c--><?xml version="1.0"?><r/>',
    '<?xml version="1.0"?>\n<!--c--><r/>',
  ],
  ['a pasted byte order mark', '\ufeff<r/>', '<r/>'],
  [
    'an unknown encoding',
    '<?xml version="1.0" encoding="UFT-8"?><r/>',
    '<?xml version="1.0" encoding="UTF-8"?><r/>',
  ],
  [
    'a well-known prefix',
    '<r><a xlink:href=""/></r>',
    '<r xmlns:xlink="http://www.w3.org/1999/xlink"><a xlink:href=""/></r>',
  ],
  ['a JSON string', '"<r k=\\"1\\">\\r\\n<\\/r>"', '<r k="1">\n</r>'],
  ['a JSON string without its quotes', '<r k=\\"1\\"/>', '<r k="1"/>'],
  ['two roots', '<a/><b/>', '<root>\n<a/><b/>\n</root>'],
])('offers the right fix first for %s', (_mistake, text, expected) => {
  expect(listFixedTexts(text)[0]).toBe(expected);
});

it('declares the encoding that a file was opened as', () => {
  const [fixed] = listFixedTexts('<r>é</r>', { ...DEFAULT_FILE_FORMAT, encoding: 'iso-8859-1' });
  expect(fixed).toBe('<?xml version="1.0" encoding="ISO-8859-1"?>\n<r>é</r>');
});

it('makes a document with one mistake well-formed with each fix that it offers', () => {
  const mistake = fc.constantFrom(
    ['</p>', '</q>'],
    ['</a>', ''],
    ['</root>', ''],
    ['&amp;', '& '],
    ['&#169;', '&copy;'],
    ['"1"', '1'],
    ['"1"', '“1”'],
    [' two ', ' < '],
  );
  fc.assert(
    fc.property(arbitraryXml, mistake, (text, [correct, wrong]) => {
      fc.pre(text.includes(correct));
      const fixedTexts = listFixedTexts(text.replace(correct, wrong));
      expect(fixedTexts.length).toBeGreaterThan(0);
      expect(fixedTexts.flatMap(fixed => parseXml(fixed).diagnostics)).toEqual([]);
    }),
    { numRuns: 500 },
  );
});
