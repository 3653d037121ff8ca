import fc from 'fast-check';
import { ParseOption, XmlDocument } from 'libxml2-wasm';
import { expect, it } from 'vitest';
import { DEFAULT_FILE_FORMAT } from '../encoding/fileFormat';
import { findSyntaxFixes } from '../fixes/findSyntaxFixes';
import { formatXml } from '../format/formatXml';
import { parseXml } from './parseXml';

const SEED_DOCUMENTS = [
  `<?xml version="1.0" standalone='yes'?><!--c--><r a="1" b='&lt;'>t&#65;<![CDATA[<]]><?p d?><e/></r >`,
  '<p:r xmlns:p="urn:p" xmlns="urn:d" p:k="1" xml:lang="en">\n  <a xmlns="">é</a>\n</p:r>',
  `<!DOCTYPE r [<!ENTITY t "a&#38;#60;"><!ENTITY m "<b k='&t;'>&t;</b>">]><r k="&t;">x&m;y</r>`,
  '<!DOCTYPE r [<!ELEMENT r (a,(b|c)*)+><!ELEMENT a (#PCDATA|b)*><!ATTLIST r k (x|y) "x" i ID #IMPLIED>]><r/>',
  `<!DOCTYPE r [<!ENTITY % p "<!ENTITY e 'v'>">%p;<!NOTATION n PUBLIC "n">]><r>&e;</r>`,
];
const INSERTIONS = [
  '',
  ...'<>/&;%#"\'=:!?-[]()|,* \nxr1é\x01',
  '--',
  ']]>',
  '<a>',
  '</a>',
  '&t;',
  '&m;',
  'xmlns',
];

const mutation = fc.tuple(fc.nat(), fc.nat(3), fc.constantFrom(...INSERTIONS));
const mutatedDocument = fc
  .tuple(
    fc.constantFrom(...SEED_DOCUMENTS),
    fc.array(fc.noBias(mutation), { minLength: 1, maxLength: 3 }),
  )
  .map(([seed, mutations]) =>
    mutations.reduce((text, [position, deletedLength, inserted]) => {
      const offset = position % text.length;
      return text.slice(0, offset) + inserted + text.slice(offset + deletedLength);
    }, seed),
  );

const numRuns = Number(process.env.FUZZ_RUNS ?? 3000);

/** The text of the root, or null if libxml2 refuses the document, or undefined if it has no answer. */
function readWithLibxml2(text) {
  try {
    const document = XmlDocument.fromString(text, {
      option: ParseOption.XML_PARSE_NOENT | ParseOption.XML_PARSE_NO_XXE,
    });
    const { content } = document.root;
    document.dispose();
    return content;
  } catch (error) {
    return LIBXML2_EXTRA_CHECKS.test(error.message) ? undefined : null;
  }
}

// The standard does not make these well-formedness errors.
const LIBXML2_EXTRA_CHECKS = /not a valid URI|is not absolute/;

// libxml2 accepts these, though the standard does not.
const LIBXML2_OMITTED_CHECKS = /in an entity value|is not a valid name|version must be/;

it.each([
  ['"PEs in Internal Subset"', '<!DOCTYPE r [<!ENTITY % p "%p;">]><r/>'],
  ['QName', '<!DOCTYPE r [<!ATTLIST r : CDATA "x">]><r/>'],
  ['VersionNum', '<?xml version="1."?><r/>'],
])('enforces the rule %s, which libxml2 does not', (_rule, text) => {
  expect(parseXml(text).diagnostics[0].message).toMatch(LIBXML2_OMITTED_CHECKS);
});

it('agrees with libxml2 on the verdict and the text of mutated documents', { timeout: 0 }, () => {
  fc.assert(
    fc.property(mutatedDocument, text => {
      const expected = readWithLibxml2(text);
      const { table, diagnostics } = parseXml(text);
      fc.pre(expected !== undefined && !diagnostics.some(({ code }) => code === 'unread-entity'));
      fc.pre(expected === null || !LIBXML2_OMITTED_CHECKS.test(diagnostics[0]?.message));
      expect(diagnostics.length > 0 ? null : table.getTextContent(table.rootElement)).toBe(
        expected,
      );
    }),
    { numRuns },
  );
});

it(
  'keeps the ranges of diagnostics, fixes and Format inside mutated documents',
  { timeout: 0 },
  () => {
    fc.assert(
      fc.property(mutatedDocument, text => {
        const result = parseXml(text);
        const fixes = result.diagnostics.flatMap(diagnostic =>
          findSyntaxFixes(result, diagnostic, DEFAULT_FILE_FORMAT),
        );
        const changes = [
          ...fixes.flatMap(fix => fix.changes),
          !result.fatalError && formatXml(result.table, 2).change,
        ].filter(Boolean);
        const ranges = [
          ...result.diagnostics,
          ...changes.map(({ from, to }) => ({ start: from, end: to })),
        ];
        expect(
          ranges.filter(({ start, end }) => !(0 <= start && start <= end && end <= text.length)),
        ).toEqual([]);
      }),
      { numRuns },
    );
  },
);
