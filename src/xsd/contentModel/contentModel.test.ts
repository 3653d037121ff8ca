import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  compileBody,
  listCodes,
  listMessages,
  loadBody,
  validateText,
  writeChildren,
  writeGroup,
  writeRoot,
} from '../testing/harness';

async function explainChildren(group: string, childNames: string) {
  return listMessages(await compileBody(writeRoot(group)), writeChildren(childNames));
}

describe('one issue for each mistake in a sequence', () => {
  it.each([
    ['a b c', 'a b', '<r> is missing the required element <c>.'],
    ['a b{3,3} c', 'a b c', '<r> is missing several required <b> elements before <c>.'],
    ['a b c d', 'b c d a', '<a> is out of order in <r>. Move it before <b>.'],
    ['a b c d', 'd a b c', '<d> is out of order in <r>. Move it after <c>.'],
    ['a? b? c? d?', 'd a b c', '<d> is out of order in <r>. Move it after <c>.'],
    ['a? b? c?', 'a c b', '<b> is out of order in <r>. Move it before <c>.'],
    ['a b', 'a a b', '<r> allows only one <a>.'],
    ['a b c', 'a x c', '<x> is not allowed in <r>. Expected <b>.'],
    ['a b? c', 'a x c', '<x> is not allowed in <r>. Expected <b> or <c>.'],
    ['', 'x', '<x> is not allowed in <r>.'],
  ])('%j given %j', async (elements, childNames, expected) => {
    expect(await explainChildren(writeGroup('sequence', elements), childNames)).toEqual([expected]);
  });

  it('sees two swapped members of a repeating group as one mistake', async () => {
    expect(await explainChildren(writeGroup('sequence', 'a b', 'maxOccurs="9"'), 'b a')).toEqual([
      '<b> is out of order in <r>. Move it after <a>.',
    ]);
  });

  it('gives five issues for five independent mistakes among siblings', async () => {
    const group = writeGroup('sequence', 'id status buyer seller price tax total date');
    expect(
      await explainChildren(group, 'status byuer seller seller tax price total extra date'),
    ).toEqual([
      '<r> is missing the required element <id> before <status>.',
      '<byuer> is not allowed in <r>. Did you mean <buyer>?',
      '<r> allows only one <seller>.',
      '<tax> is out of order in <r>. Move it after <price>.',
      '<extra> is not allowed in <r>. Expected <date>.',
    ]);
  });
});

describe('choice and all', () => {
  it('lists the options of a missing choice', async () => {
    expect(await explainChildren(writeGroup('choice', 'a b'), '')).toEqual([
      '<r> is missing a required element. Add <a> or <b>.',
    ]);
  });

  it('refuses a second option of a choice', async () => {
    expect(await explainChildren(writeGroup('choice', 'a b'), 'a b')).toEqual([
      '<b> is not allowed after <a> in <r>.',
    ]);
  });

  it('refuses any content for a choice without options', async () => {
    expect(await explainChildren(writeGroup('choice', ''), '')).toHaveLength(1);
  });

  it.each([
    ['c a', []],
    ['', []],
    ['b c', ['<r> is missing the required element <a>.']],
    ['a c a', ['<r> allows only one <a>.']],
  ])('checks %j against an optional all group', async (childNames, expected) => {
    expect(await explainChildren(writeGroup('all', 'a b? c', 'minOccurs="0"'), childNames)).toEqual(
      expected,
    );
  });
});

describe('counts', () => {
  const group = writeGroup('sequence', 'a b?', 'maxOccurs="60000"');

  it('accepts 60,000 occurrences of a group with that maxOccurs', async () => {
    expect(await explainChildren(group, 'a '.repeat(60_000))).toEqual([]);
  });

  it('refuses one more', async () => {
    expect(await explainChildren(group, 'a '.repeat(60_001))).toEqual([
      '<r> allows at most 60,000 <a> elements.',
    ]);
  });

  it('warns where an ambiguous model is too costly to follow', async () => {
    const groups =
      writeGroup('choice', 'a b', 'maxOccurs="unbounded"') +
      writeGroup('sequence', 'a') +
      writeGroup('choice', 'a b', 'minOccurs="9000" maxOccurs="9000"');
    const { schema } = await loadBody(writeRoot(`<xs:sequence>${groups}</xs:sequence>`));
    expect(listCodes(schema, writeChildren('a b '.repeat(10_000)))).toEqual(['not-checked']);
  });
});

it('accepts exactly the children that the equivalent regular expression does', async () => {
  const counts = fc.constantFrom([1, 1], [0, 1], [0, 3], [2, 2], [2, 3]);
  const { group } = fc.letrec<Record<'group' | 'leaf', { markup: string; expression: string }>>(
    tie => ({
      leaf: fc.tuple(fc.constantFrom('a', 'b'), counts).map(([name, [min, max]]) => ({
        markup: `<xs:element name="${name}" minOccurs="${min}" maxOccurs="${max}"/>`,
        expression: `${name}{${min},${max}}`,
      })),
      group: fc
        .tuple(
          fc.constantFrom('sequence', 'choice'),
          counts,
          fc.array(fc.oneof({ maxDepth: 1 }, tie('leaf'), tie('group')), {
            minLength: 1,
            maxLength: 3,
          }),
        )
        .map(([kind, [min, max], parts]) => ({
          markup: `<xs:${kind} minOccurs="${min}" maxOccurs="${max}">${parts.map(part => part.markup).join('')}</xs:${kind}>`,
          expression: `(?:${parts.map(part => part.expression).join(kind === 'choice' ? '|' : '')}){${min},${max}}`,
        })),
    }),
  );
  const inputs = fc.array(fc.array(fc.constantFrom('a', 'b'), { maxLength: 6 }), { minLength: 10 });
  await fc.assert(
    fc.asyncProperty(group, inputs, async ({ markup, expression }, nameLists) => {
      const { schema } = await loadBody(writeRoot(markup));
      for (const names of nameLists) {
        const { errorCount } = validateText(schema, writeChildren(names.join(' ')));
        expect(errorCount === 0).toBe(new RegExp(`^${expression}$`).test(names.join('')));
      }
    }),
  );
});
