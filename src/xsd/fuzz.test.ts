import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseXml } from '../xml/parser/parseXml';
import { listElementCompletions } from '.';
import { PatternSyntaxError } from './pattern/parsePattern';
import { Pattern } from './pattern/pattern';
import { DRAWING_DOCUMENT, DRAWING_SCHEMA, ORDER_DOCUMENT, ORDER_SCHEMA } from './testing/fixtures';
import { loadFiles, validateText } from './testing/harness';
import { createMarkupMutations, mutatedPatterns, patternInputs } from './testing/mutations';

const numRuns = Number(process.env.FUZZ_RUNS ?? 500);

async function useSchema(schemaText: string, document: string) {
  const { schema, issues } = await loadFiles({ 'main.xsd': schemaText });
  const result = validateText(schema, document);
  const fixes = result.diagnostics.flatMap(diagnostic => result.findQuickFixes(diagnostic));
  const completions = listElementCompletions(schema, parseXml('').table, 0, { start: 0, end: 0 });
  return [
    ...[...issues, ...result.diagnostics].map(each => each.message),
    ...fixes.map(fix => fix.title),
    ...completions.map(completion => completion.template),
  ];
}

describe('mutated input', { timeout: 60_000 + numRuns * 20 }, () => {
  it.each([
    ['order', ORDER_SCHEMA, ORDER_DOCUMENT],
    ['drawing', DRAWING_SCHEMA, DRAWING_DOCUMENT],
  ])('gives only complete messages for the %s schema', async (_name, schemaText, document) => {
    await fc.assert(
      fc.asyncProperty(createMarkupMutations(schemaText), async mutatedText => {
        expect((await useSchema(mutatedText, document)).join('\n')).not.toMatch(
          /undefined|NaN|\[object/,
        );
      }),
      { numRuns },
    );
  });

  it('gives a verdict or a syntax error for a pattern', () => {
    fc.assert(
      fc.property(mutatedPatterns, patternInputs, (source, input) => {
        try {
          return typeof new Pattern(source).matches(input) === 'boolean';
        } catch (error) {
          return error instanceof PatternSyntaxError;
        }
      }),
      { numRuns },
    );
  });
});
