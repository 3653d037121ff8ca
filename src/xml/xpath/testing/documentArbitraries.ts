import fc from 'fast-check';

interface Vocabulary {
  readonly elementNames: readonly string[];
  /** Each entry lists the alternatives for one attribute. */
  readonly attributes: readonly (readonly string[])[];
}

// The space after -4.5 keeps adjacent digits out of its fraction, which libxml2 parses inexactly.
const VALUES = ['1', '2', '3', '-4.5 ', ' 7 ', 'x', 'y x', 'é😀', 'a&amp;b', '\n  '];
const LEAVES = [...VALUES, '<![CDATA[2]]>', '<![CDATA[<x>]]>', '<!--1-->', '<?t 2?>', '<?u?>'];
const MAX_DEPTH = 3;

function listAttributes(name: string, values: readonly string[]): string[] {
  return values.map(value => ` ${name}="${value}"`);
}

function createContentArbitrary(vocabulary: Vocabulary, depth: number): fc.Arbitrary<string> {
  const leaf = fc.constantFrom(...LEAVES);
  if (depth === MAX_DEPTH) return leaf;
  const attributes = vocabulary.attributes.map(alternatives =>
    fc.constantFrom('', '', ...alternatives.flatMap(attribute => ['', attribute])),
  );
  const element = fc
    .tuple(
      fc.constantFrom(...vocabulary.elementNames),
      fc.tuple(...attributes),
      createContentArbitrary(vocabulary, depth + 1),
    )
    .map(
      ([name, attributeList, content]) => `<${name}${attributeList.join('')}>${content}</${name}>`,
    );
  return fc
    .array(fc.oneof(leaf, element, element), { minLength: depth === 0 ? 2 : 0, maxLength: 5 })
    .map(children => children.join(''));
}

export const PREFIX_NAMESPACES = { p: 'urn:p', q: 'urn:q', d: 'urn:d' };

/** Namespace-well-formed documents whose prefixes are bound as in PREFIX_NAMESPACES. */
export const documentArbitrary = fc
  .tuple(
    fc.boolean(),
    createContentArbitrary(
      {
        elementNames: ['a', 'a', 'b', 'b', 'c', 'p:a', 'q:b'],
        attributes: [
          listAttributes('k', VALUES),
          listAttributes('m', ['1', '2', '']),
          listAttributes('p:k', ['1']),
          ['', ...listAttributes('xml:lang', ['en', 'en-GB', 'de'])],
          ['', '', '', ...listAttributes('xmlns', ['', 'urn:d'])],
        ],
      },
      0,
    ),
  )
  .map(([hasDefaultNamespace, content]) => {
    const declarations = `xmlns:p="urn:p" xmlns:q="urn:q"${hasDefaultNamespace ? ' xmlns="urn:d"' : ''}`;
    const identified = content.replace('<a', '<a xml:id="x"').replace('<b', '<b xml:id="y"');
    return { hasDefaultNamespace, text: `<!--0--><a ${declarations}>${identified}</a><?t 3?>` };
  });

/** Documents with rebound, unbound and equivalent prefixes, and names that are not QNames. */
export const namespaceEdgeCaseArbitrary = fc
  .tuple(
    fc.constantFrom('', ' xmlns="urn:1"', ' xmlns:p="urn:1"'),
    createContentArbitrary(
      {
        elementNames: ['a', 'a', 'p:a', 'q:a', 'p:q:a', ':a', 'text', 'div', 'xmlns:a'],
        attributes: [
          ...['xmlns', 'xmlns:p', 'xmlns:q'].map(name =>
            listAttributes(name, ['', 'urn:1', 'urn:2']),
          ),
          ...['k', 'p:k', 'q:k', 'k:'].map(name => listAttributes(name, ['1'])),
        ],
      },
      0,
    ),
  )
  .map(([declaration, content]) => `<?t?><a${declaration}>${content}</a><!--0-->`);
