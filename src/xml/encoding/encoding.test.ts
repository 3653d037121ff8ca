import { ChangeSet, Text } from '@codemirror/state';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { checkEncoding } from './checkEncoding';
import { decodeDocument } from './decodeDocument';
import { measureDocument, measureEditedDocument } from './documentSize';
import { encodeDocument } from './encodeDocument';
import { DEFAULT_FILE_FORMAT } from './fileFormat';

const createDeclaration = label => `<?xml version="1.0" encoding="${label}"?>`;
const createBytes = (label, body) =>
  Buffer.from(`${createDeclaration(label)}<r>${body}</r>`, 'latin1');

describe.each([
  ['UTF-8', Buffer.from('<r>ж😀</r>'), 'ж😀'],
  ['UTF-8 with a mark', Buffer.from('\ufeff<r>ж</r>'), 'ж'],
  ['UTF-16LE', Buffer.from('\ufeff<r>ж</r>', 'utf16le'), 'ж'],
  ['UTF-16BE', Buffer.from('\ufeff<r>ж</r>', 'utf16le').swap16(), 'ж'],
  ['UTF-16 without a mark', Buffer.from(`${createDeclaration('UTF-16')}<r>ж</r>`, 'utf16le'), 'ж'],
  ['ISO-8859-1', createBytes('ISO-8859-1', '\xf1\x80'), 'ñ\x80'],
  ['latin1', createBytes('latin1', '\x80'), '\x80'],
  ['windows-1252', createBytes('Windows-1252', '\x80'), '€'],
  ['ascii', createBytes('ascii', 'a'), 'a'],
  ['gb2312', createBytes('gb2312', '\xc4\xe3'), '你'],
  ['Shift_JIS', createBytes('Shift_JIS', '\x82\xa0'), 'あ'],
  ['ISO-2022-JP', createBytes('ISO-2022-JP', '\x1b$B$"\x1b(B'), 'あ'],
  ['CRLF line ends', Buffer.from('<r>\r\n</r>'), '\n'],
  ['CR line ends', Buffer.from('<r>\r</r>'), '\n'],
])('a file in %s', (_format, bytes, content) => {
  it('decodes to its text', () => {
    expect(decodeDocument(bytes).text.replace(/<\?.*\?>/, '')).toBe(`<r>${content}</r>`);
  });

  it('encodes back to its bytes', () => {
    const { text, fileFormat } = decodeDocument(bytes);
    expect(Buffer.from(encodeDocument(text, fileFormat))).toEqual(bytes);
  });
});

it.each([
  ['an empty file', Buffer.alloc(0), 'This file is empty.'],
  ['an image', Buffer.from('\x89PNG\r\n\x1a\n\0\0\0\rIHDR', 'latin1'), 'binary file'],
  ['a binary plist', Buffer.from('bplist00'), 'binary property list'],
  ['a ZIP archive', Buffer.from('PK\x03\x04'), 'ZIP archive'],
  ['an unknown label', createBytes('klingon', ''), 'unknown encoding "klingon"'],
  [
    'undeclared Latin-1',
    Buffer.from('<r>\n\xe9</r>', 'latin1'),
    'Line 2 has bytes that are not valid UTF-8',
  ],
  ['a high byte in ASCII', createBytes('us-ascii', '\xe9'), 'not valid US-ASCII'],
])('refuses %s with a message that names the cause', (_file, bytes, message) => {
  expect(() => decodeDocument(bytes)).toThrow(message);
});

it('gives mixed line ends the commonest one', () => {
  const decoded = decodeDocument(Buffer.from('<r>\r\n\r\n\n</r>'));
  expect(decoded).toMatchObject({ hasMixedLineEndings: true, fileFormat: { lineEnding: '\r\n' } });
});

it.each([
  [
    'UTF-16 in single bytes',
    Buffer.from(`${createDeclaration('UTF-16')}<r/>`),
    'UTF-16, but the file is saved as UTF-8',
  ],
  [
    'another encoding than its mark',
    Buffer.from(`\ufeff${createDeclaration('UTF-8')}<r/>`, 'utf16le'),
    'UTF-8, but the file is saved as UTF-16LE',
  ],
])('opens a file that declares %s, with an error', (_mismatch, bytes, message) => {
  const { text, fileFormat } = decodeDocument(bytes);
  expect(checkEncoding(text, fileFormat).message).toContain(message);
});

describe('saving', () => {
  it('follows an edited declaration', () => {
    const bytes = encodeDocument(`${createDeclaration('ISO-8859-1')}<r>ñ</r>`, DEFAULT_FILE_FORMAT);
    expect(Buffer.from(bytes)).toEqual(createBytes('ISO-8859-1', '\xf1'));
  });

  it('uses UTF-8 once the declaration is removed', () => {
    const { fileFormat } = decodeDocument(createBytes('ISO-8859-1', ''));
    expect(Buffer.from(encodeDocument('<r>ñ</r>', fileFormat)).toString()).toBe('<r>ñ</r>');
  });

  it.each([
    ['ISO-8859-1', '€'],
    ['us-ascii', 'é'],
    ['Shift_JIS', '¥'],
  ])('never substitutes a character that %s lacks', (label, character) => {
    expect(
      encodeDocument(`${createDeclaration(label)}<r>${character}</r>`, DEFAULT_FILE_FORMAT),
    ).toBeNull();
  });
});

it('measures an edit as it would measure the whole edited document', () => {
  const label = fc.constantFrom('UTF-8', 'UTF-16', 'Shift_JIS', 'ISO-8859-1');
  const fragment = fc.string({ unit: fc.constantFrom('a', '\n', 'é', 'あ'), maxLength: 6 });
  fc.assert(
    fc.property(
      label,
      fragment,
      fragment,
      fc.nat(),
      fc.nat(5),
      (encoding, body, insert, position, length) => {
        const source = createDeclaration(encoding) + body;
        const fileFormat = { ...DEFAULT_FILE_FORMAT, lineEnding: '\r\n' };
        const from = position % source.length;
        const changes = ChangeSet.of(
          { from, to: Math.min(source.length, from + length), insert },
          source.length,
        );
        const before = {
          text: Text.of(source.split('\n')),
          sizeBytes: measureDocument(source, fileFormat),
          fileFormat,
        };
        const after = changes.apply(before.text);
        expect(measureEditedDocument(before, changes, after)).toBe(
          measureDocument(after.toString(), fileFormat),
        );
      },
    ),
    { numRuns: 500 },
  );
});

it('measures an edit that replaces most of the document', () => {
  const fileFormat = { ...DEFAULT_FILE_FORMAT, lineEnding: '\r\n' };
  const before = { text: Text.of(['<r><ab/></r>']), sizeBytes: 12, fileFormat };
  const changes = ChangeSet.of({ from: 1, to: 11, insert: 'é>\n</é' }, before.text.length);
  expect(measureEditedDocument(before, changes, changes.apply(before.text))).toBe(
    Buffer.byteLength('<é>\r\n</é>'),
  );
});
