import fc from 'fast-check';

// prettier-ignore
const FRAGMENTS = [
  '<a>', '</a>', '<b>', '</b>', '<a', '<b k="', '<c/>', '<', '</', '>', '/>', '=', '"', "'", ' ', '\n',
  'x', '!', '?', '<!--', '-->', '<![CDATA[', ']]>', '<?p', '?>', '<!DOCTYPE a', '[', ']', '<!ENTITY e ',
];

/** Pieces of XML syntax in any order, so almost never well-formed. */
export const markupFragments = fc.string({
  unit: fc.constantFrom(...FRAGMENTS),
  maxLength: 30,
  size: 'max',
});
