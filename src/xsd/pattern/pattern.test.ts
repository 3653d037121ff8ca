import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compile } from 'xspattern';
import { WorkLimitError } from '../automaton/workBudget';
import { patternInputs } from '../testing/mutations';
import { PatternSyntaxError } from './parsePattern';
import { Pattern } from './pattern';

describe('the XSD dialect', () => {
  it.each([
    ['[0-9-[47]]{2}', '13', '14'],
    ['[^a-c-[1]]', '2', '1'],
    ['\\i\\c*', '_a-1', '1a'],
    ['\\p{IsGreek}+', 'αβ', 'ab'],
    ['\\p{Lu}\\P{Lu}', 'Éa', 'AA'],
    ['\\d', '٣', 'a'],
    ['\\w', '+', '_'],
    ['^a$', '^a$', 'a'],
    ['.', '😀', '\n'],
    ['[a-]|', '', 'b'],
    ['(a?){3,4}', 'a', 'aaaaa'],
  ])('%s matches %j and not %j', (source, matching, other) => {
    const pattern = new Pattern(source);
    expect([pattern.matches(matching), pattern.matches(other)]).toEqual([true, false]);
  });

  it.each([
    '(a',
    'a)',
    '[a',
    '[]',
    'a**',
    'a{2,1}',
    'a{,2}',
    '[b-a]',
    '\\b',
    '(?:a)',
    '\\p{IsKlingon}',
    '[a-\\d]',
    'a\\',
  ])('refuses %s', source => {
    expect(() => new Pattern(source)).toThrow(PatternSyntaxError);
  });

  it('refuses nesting that would overflow the stack', () => {
    expect(() => new Pattern('('.repeat(100_000))).toThrow(PatternSyntaxError);
  });
});

describe('costly patterns', () => {
  it('refuses a long value of a pattern that makes backtracking exponential', () => {
    expect(new Pattern('(\\w+\\s?)*').matches(`${'word '.repeat(100_000)}!`)).toBe(false);
  });

  it('counts beyond the size of its state cache', () => {
    const pattern = new Pattern('a{5000,20000}');
    const verdicts = [4999, 5000, 20_000, 20_001].map(count => pattern.matches('a'.repeat(count)));
    expect(verdicts).toEqual([false, true, true, false]);
  });

  it('does not unroll nested counts', () => {
    expect(new Pattern('((a{1,1000}){1,1000}){1,1000}').matches('a'.repeat(3000))).toBe(true);
  });

  it('gives up when thousands of interpretations stay open', () => {
    expect(() => new Pattern('.*a.{9000}').matches('ab'.repeat(50_000))).toThrow(WorkLimitError);
  });
});

it('agrees with xspattern on generated patterns', () => {
  const atom = fc.constantFrom(
    'a',
    'a',
    'b',
    '.',
    '\\d',
    '\\S',
    '\\w',
    '\\i',
    '[^a]',
    '[a-z-[b]]',
    '\\p{Ll}',
  );
  const quantifier = fc.constantFrom('', '', '?', '*', '+', '{2}', '{0}', '{0,2}', '{2,3}', '{2,}');
  const { branches } = fc.letrec<{ branches: string; piece: string }>(tie => ({
    branches: fc
      .array(fc.array(tie('piece'), { maxLength: 3 }), { minLength: 1, maxLength: 2 })
      .map(pieceLists => pieceLists.map(pieces => pieces.join('')).join('|')),
    piece: fc
      .tuple(
        fc.oneof(
          { maxDepth: 3 },
          atom,
          tie('branches').map(inner => `(${inner})`),
        ),
        quantifier,
      )
      .map(parts => parts.join('')),
  }));
  fc.assert(
    fc.property(branches, fc.array(patternInputs, { minLength: 10 }), (source, inputs) => {
      const pattern = new Pattern(source);
      const oracle = compile(source);
      expect(inputs.map(input => pattern.matches(input))).toEqual(
        inputs.map(input => oracle(input)),
      );
    }),
    { numRuns: 1000 },
  );
});
