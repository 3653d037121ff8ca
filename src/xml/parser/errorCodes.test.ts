import { expect, it } from 'vitest';
import { readMarkedText } from '../../../test/support/markedText';
import { parseXml } from './parseXml';

it.each([
  ['illegal-character', '<r>a«\x01»</r>'],
  ['illegal-character', '<r>😀«\ud83d»</r>'],
  ['invalid-declaration', '<?xml version=«"2.0"»?><r/>'],
  ['invalid-declaration', '«<?XML» version="1.0"?><r/>'],
  ['misplaced-declaration', '\n«<?xml» version="1.0"?><r/>'],
  ['invalid-doctype', '<!DOCTYPE r [<!ELEMENT r (a,b«|»c)>]><r/>'],
  ['misplaced-doctype', '<r/>«<!DOCTYPE» r>'],
  ['missing-root', '<!--c-->‸'],
  ['multiple-roots', '<a/><«b»/>'],
  ['text-outside-root', '<r/> «tail»\n'],
  ['bare-less-than', '<r>1 «<» 2</r>'],
  ['unclosed-tag', '<r>«<a k="1"»\n</r>'],
  ['invalid-tag', '<r«,»/>'],
  ['unclosed-element', '<r><a/>‸'],
  ['mismatched-end-tag', '<r><a>😀«</b>»</r>'],
  ['unexpected-end-tag', '<r/>«</r>»'],
  ['duplicate-attribute', '<r k="1" «k»="2"/>'],
  ['missing-attribute-space', '<r a="1"«b»="2"/>'],
  ['missing-attribute-value', '<r «checked»/>'],
  ['unquoted-attribute-value', '<r k=«a/b»/>'],
  ['curly-quote', '<r k=«“»1”/>'],
  ['curly-quote', '<r k="1«”»/>'],
  ['unclosed-quote', '<r k=«"»1/>'],
  ['unclosed-quote', '<r a=«"»1 b="2"/>'],
  ['less-than-in-attribute', '<r>\n<a k="1>\n«<»b/>\n</a>\n</r>'],
  ['unclosed-comment', '<r>«<!--» a <!-- b --></r>'],
  ['double-hyphen-in-comment', '<r><!-- a «--» b --></r>'],
  ['unclosed-cdata', '<r>«<![CDATA[»x</r>'],
  ['cdata-end-in-text', '<r>a«]]>»</r>'],
  ['unclosed-processing-instruction', '<r>«<?»p </r>'],
  ['invalid-processing-instruction', '<r><?« »p?></r>'],
  ['bare-ampersand', '<r k="a«&»b=1"/>'],
  ['invalid-character-reference', '<r>«&#1;»</r>'],
  ['undefined-entity', '<r>«&nbsp;»</r>'],
  ['recursive-entity', '<!DOCTYPE r [<!ENTITY a "&b;"><!ENTITY b "&a;">]><r>«&a;»</r>'],
  ['recursive-entity', '<!DOCTYPE r [<!ENTITY % a "&#37;a;">«%a;»]><r/>'],
  ['unbalanced-entity', '<!DOCTYPE r [<!ENTITY e "<a>">]><r>«&e;»</a></r>'],
  ['forbidden-entity-reference', '<!DOCTYPE r [<!ENTITY e SYSTEM "e">]><r k="«&e;»"/>'],
  ['unbound-prefix', '<«p:r»/>'],
  ['invalid-qualified-name', '<r «a:b:c»="1"/>'],
  ['invalid-namespace-declaration', '<r «xmlns:p»=""/>'],
  ['duplicate-expanded-attribute', '<r xmlns:a="u" xmlns:b="u" a:k="" «b:k»=""/>'],
])('reports %s on the marked range of %j', (code, marked) => {
  const { text, start, end } = readMarkedText(marked);
  expect(parseXml(text).diagnostics).toMatchObject([{ severity: 'error', code, start, end }]);
});

it.each([
  ['<r>\n<a>\n</b></r>', '</b> does not match <a>, opened on line 2.'],
  ['<r>\n<a>\n', '<a>, opened on line 2, is never closed.'],
  ['<r>\n <!-- x</r>', 'The comment opened at 2:2 is never closed.'],
  ['<r k=“1”/>', '“ is a curly quote. Values need straight quotes (").'],
  [
    '<r>\n<a k="1>\n<b/>\n</a>\n</r>',
    '"<" is not allowed in an attribute value. Close the quote opened at 2:6, or write &lt;.',
  ],
  ['<r\u00a0k="1"/>', 'The tag <r> cannot have a no-break space (U+00A0) here.'],
  ['', 'The document is empty. It needs one element, such as <root/>.'],
])('explains %j', (text, message) => {
  expect(parseXml(text).fatalError.message).toBe(message);
});
