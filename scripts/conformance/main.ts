import { readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { getOrInsert } from '../../src/xml/collections';
import { answerCase } from './answerCase';
import { type Answer, type ConformanceCase, isExpectedAnswer } from './cases';

function formatAnswer(answer: Answer): string {
  const issues = answer.issues.map(({ severity, line, column, message, kind, fileName }) => ({
    severity,
    line,
    column,
    message,
    kind,
    fileName,
  }));
  return JSON.stringify({ ...answer, issues });
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { out: { type: 'string' } },
});
if (positionals.length !== 1) {
  console.error('Usage: npm run conformance -- DIR [--out FILE]');
  process.exit(2);
}
// npm runs scripts in the project's root, while the arguments are relative to where it was called.
const callerDirectory = process.env.INIT_CWD ?? '';
const directory = resolve(callerDirectory, positionals[0]);
const lines = readFileSync(resolve(directory, 'cases.jsonl'), 'utf8').split('\n');

const scores = new Map<string, { caseCount: number; wrongIds: string[] }>();
const outputLines: string[] = [];
for (const line of lines.map(text => text.trim()).filter(Boolean)) {
  const testCase = JSON.parse(line) as ConformanceCase;
  const score = getOrInsert(scores, testCase.set, () => ({ caseCount: 0, wrongIds: [] }));
  score.caseCount++;
  try {
    const answer = await answerCase(testCase, directory);
    outputLines.push(formatAnswer(answer));
    if (!isExpectedAnswer(testCase, answer)) score.wrongIds.push(testCase.id);
  } catch (error) {
    outputLines.push(JSON.stringify({ id: testCase.id, issues: [], exception: String(error) }));
    score.wrongIds.push(`${testCase.id} (${String(error)})`);
  }
}

if (values.out !== undefined)
  writeFileSync(resolve(callerDirectory, values.out), `${outputLines.join('\n')}\n`);
let wrongCount = 0;
for (const [set, { caseCount, wrongIds }] of scores) {
  console.log(`${set}: ${caseCount - wrongIds.length} of ${caseCount}`);
  for (const id of wrongIds) console.log(`  wrong: ${id}`);
  wrongCount += wrongIds.length;
}
console.log(`total: ${outputLines.length - wrongCount} of ${outputLines.length}`);
