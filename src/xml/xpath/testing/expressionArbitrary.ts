import fc from 'fast-check';
import { AXES } from '../syntax/syntaxTree';

/** Precedes each unprefixed element name, since libxml2 needs a prefix for a default namespace. */
export const DEFAULT_PREFIX_MARK = '§';

const MAX_DEPTH = 9;

// A context-free grammar. `{symbol}` is expanded, and each first alternative ends the recursion.
// prettier-ignore
const GRAMMAR: Record<string, readonly string[]> = {
  expression: ['{absolute}', '{absolute}', '//{test}[{predicate}]', '//*[{predicate}]', '//@*[{predicate}]', '{nodes}', '{number}', '{string}', '{boolean}'],
  nodes: ['{local}', '{step}', '{step}', '{relative}', '{absolute}', '({nodes} | {nodes})', '({nodes})[{predicate}]', '({nodes})/{step}', 'id(normalize-space({text}))'],
  local: ['.', '@k', '@m', '*', '§a', '§b', 'text()', '..', '../@k', '../*', '../../*/@k'],
  absolute: ['//{test}', '//{relative}', '//*/{relative}', '/*/{relative}', '//@*/{step}', '(/)'],
  relative: ['{local}', '{step}', '{step}/{step}', '{step}//{step}', '{step}/{local}'],
  step: ['{local}', '{test}', '{test}[{predicate}]', '{axis}::{test}', '{axis}::{test}', '{axis}::{test}[{predicate}]', '{axis}::{test}[{predicate}]', '{axis}::{test}[{predicate}][{predicate}]', '@{attribute}', '@{attribute}[{predicate}]'],
  axis: AXES,
  test: ['*', '*', '*', 'node()', 'node()', '§a', '§a', '§b', '§c', 'p:a', 'q:*', 'text()', 'comment()', 'processing-instruction()', "processing-instruction('t')"],
  attribute: ['*', 'k', 'm', 'p:k', 'p:*', 'xml:lang', 'node()'],
  predicate: ['1', '2', 'last()', 'last() - 1', 'position() {comparator} {number}', '{number}', '{nodes}', '{nodes}', '{boolean}', '{boolean}', '{boolean}', '{string}', 'position() mod 2 = 1', 'last() > 2 or {boolean}', '{local} = position()'],
  comparator: ['=', '=', '!=', '<', '<=', '>', '>='],
  any: ['{local}', '{nodes}', '{number}', '{string}', '({boolean})'],
  boolean: ['true()', 'false()', '{any} {comparator} {any}', '{any} {comparator} {any} {comparator} {any}', '{nodes} {comparator} {any}', '{nodes} {comparator} {nodes}', '{local} = {axis}::{test}/{local}', '{boolean} and {any}', '{any} or {boolean}', 'not({any})', 'boolean({any})', 'contains({text}, {text})', 'starts-with({text}, {text})', "lang('en')", "lang('EN-gb')"],
  number: ['{numeral}', '{numeral}', '{numeral}', 'count({nodes})', 'count({nodes})', 'sum({nodes})', 'number({any})', 'number()', 'string-length({text})', 'string-length()', '{number} {operator} {number}', '({any} {operator} {any})', '-{number}', 'floor({number})', 'ceiling({number})', 'round({any})'],
  numeral: ['1', '0', '2', '3', '1.5', '.5', '2.', '-2.5'],
  operator: ['+', '-', '*', 'div', 'mod'],
  text: ['{local}', '{string}', '{string}', '{nodes}', '{boolean}', 'round(({number}) * 4) mod 1000 div 4'],
  string: ['{literal}', '{literal}', '{literal}', 'string({text})', 'string()', 'name({nodes})', 'name()', 'local-name({nodes})', 'namespace-uri({nodes})', 'concat({text}, {text}, {text})', 'substring({text}, {number})', 'substring({text}, {number}, {number})', 'substring-before({text}, {text})', 'substring-after({text}, {text})', 'normalize-space({text})', 'normalize-space()', 'translate({text}, {text}, {text})'],
  literal: ["'1'", "''", '"2"', "'x'", "'y x'", "' '", "'a'", "'😀'", "'x1é'"],
};

function expandSymbol(symbol: string, depth: number, choices: Iterator<number, undefined>): string {
  const alternatives = GRAMMAR[symbol];
  const choice = depth < MAX_DEPTH ? (choices.next().value ?? 0) : 0;
  return alternatives[choice % alternatives.length].replace(/{(\w+)}/g, (_match, name: string) =>
    expandSymbol(name, depth + 1, choices),
  );
}

/**
 * Valid expressions over the names and values of `documentArbitrary`. They avoid three departures
 * of libxml2 from the standard, which have unit tests instead: it rounds numbers to 15 digits in
 * strings, misses the first ID after leading whitespace, and leaves the children of an element off
 * the following axis of its attributes.
 */
export const expressionArbitrary = fc
  .noBias(fc.array(fc.nat(9999), { minLength: 10, maxLength: 40, size: 'max' }))
  .map(choices => expandSymbol('expression', 0, choices.values()))
  .filter(expression => !/(?:@|attribute::).*following::/.test(expression));
