import fc from 'fast-check';

const joinParts = (parts: string[]) => parts.join('');
const whitespace = fc.constantFrom('', '', ' ', '\n', '\n\n', '\n    ', '\t');
const text = fc.constantFrom('x', ' two words ', '&amp;', '&#169;', 'é😀', '<![CDATA[ <c> ]]>');
const otherMarkup = fc.constantFrom('<!-- note -->', '<?keep me?>');
const attributes = fc.subarray([' id="1"', " k='a&amp;b'", '\n  n = ""']).map(joinParts);

function createArbitraryElement(depth: number) {
  const child =
    depth === 0
      ? otherMarkup
      : fc.oneof({ arbitrary: createArbitraryElement(depth - 1), weight: 5 }, otherMarkup);
  const elementContent = fc
    .tuple(
      fc.array(fc.tuple(whitespace, child).map(joinParts), { maxLength: 3 }).map(joinParts),
      whitespace,
    )
    .map(joinParts);
  const mixedContent = fc.array(fc.oneof(text, child), { maxLength: 3 }).map(joinParts);
  return fc
    .tuple(
      fc.oneof(
        fc.tuple(fc.constantFrom('a', 'b'), elementContent),
        fc.tuple(fc.constant('p'), mixedContent),
      ),
      attributes,
    )
    .map(([[name, content], attributeList]) =>
      content === ''
        ? `<${name}${attributeList}/>`
        : `<${name}${attributeList}>${content}</${name}>`,
    );
}

/** Well-formed documents with irregular whitespace, mixed content and every kind of node. */
export const arbitraryXml = fc
  .tuple(
    fc.constantFrom('', '<?xml version="1.0"?>', '<!DOCTYPE root><!-- top -->'),
    whitespace,
    fc.array(fc.tuple(whitespace, createArbitraryElement(2)).map(joinParts), {
      minLength: 1,
      maxLength: 4,
    }),
    whitespace,
  )
  .map(
    ([prolog, gap, children, end]) =>
      `${prolog}${gap}<root>${joinParts(children)}${end}</root>${end}`,
  );
