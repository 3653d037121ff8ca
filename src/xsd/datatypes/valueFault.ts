import { formatCount } from '../../xml/quantities';
import { findNearMisses } from '../../xml/suggestions';
import type { Pattern } from '../pattern/pattern';
import { capitalizeText, formatList, MAX_LISTED_ITEMS, quoteValue } from '../wording';
import type { BoundFacet, CountFacet, SimpleType } from './simpleType';

export type ValueFaultCode =
  | 'invalid-value'
  | 'value-not-in-enumeration'
  | 'value-pattern-mismatch'
  | 'value-out-of-range'
  | 'value-length'
  | 'value-digits'
  | 'not-checked';

/** Messages are built on demand, because most faults in a long document are only counted. */
export interface ValueFault {
  readonly code: ValueFaultCode;
  /** @param subject What holds the value, such as `<status>` or `the attribute id`. */
  describe(subject: string): string;
}

const BOUND_PHRASES: Record<BoundFacet, string> = {
  minInclusive: 'at least',
  minExclusive: 'greater than',
  maxInclusive: 'at most',
  maxExclusive: 'less than',
};

const COUNT_PHRASES: Record<CountFacet, string> = {
  length: 'must have exactly',
  minLength: 'must have at least',
  maxLength: 'may have at most',
  totalDigits: 'may have at most',
  fractionDigits: 'may have at most',
};

export function createLexicalFault(type: SimpleType, text: string): ValueFault {
  return { code: 'invalid-value', describe: subject => describeLexicalFault(type, text, subject) };
}

function describeLexicalFault({ builtIn }: SimpleType, text: string, subject: string): string {
  const { description, advice, valueSpace } = builtIn;
  const reason = valueSpace.explainRefusal?.(text);
  if (reason) return `${quoteValue(text)} is not ${description}: ${reason}.`;
  const problem =
    text === ''
      ? `${capitalizeText(subject)} is empty, but must be ${description}.`
      : `${quoteValue(text)} in ${subject} is not ${description}.`;
  return `${problem} ${advice}`.trimEnd();
}

/** For a value outside an enumeration, or one that no member of a union accepts. */
export function createEnumerationFault(type: SimpleType, text: string): ValueFault {
  return {
    code: 'value-not-in-enumeration',
    describe(subject) {
      const alternatives = listAlternatives(type);
      const values = [...new Set(alternatives.flatMap(describeValues))];
      const nearestFirst = [...new Set([...findNearMisses(text, values), ...values])];
      const list = formatList(values.length > MAX_LISTED_ITEMS ? nearestFirst : values, 'or');
      const openTypes = alternatives.filter(alternative => !alternative.facets.enumeration);
      const advice = new Set(openTypes.map(({ builtIn }) => builtIn.advice).filter(Boolean));
      return [describeRefusal(text, subject), `Use ${list}.`, ...advice].join(' ');
    },
  };
}

function listAlternatives(type: SimpleType): SimpleType[] {
  if (type.facets.enumeration || !type.memberTypes) return [type];
  return type.memberTypes.flatMap(listAlternatives);
}

function describeValues({ facets, builtIn }: SimpleType): string[] {
  if (!facets.enumeration) return [builtIn.description];
  return Array.from(facets.enumeration.values(), ({ text }) =>
    /^[^\s,]+$/.test(text) ? text : quoteValue(text),
  );
}

function describeRefusal(text: string, subject: string): string {
  if (text === '') return `${capitalizeText(subject)} is empty.`;
  return `${quoteValue(text)} is not allowed for ${subject}.`;
}

export function createPatternFault(patterns: readonly Pattern[], text: string): ValueFault {
  return {
    code: 'value-pattern-mismatch',
    describe: subject =>
      `${describeRefusal(text, subject)} It must match the pattern ${formatPatterns(patterns)}.`,
  };
}

export function createPatternLimitFault(patterns: readonly Pattern[]): ValueFault {
  return {
    code: 'not-checked',
    describe: subject =>
      `not checked: the pattern ${formatPatterns(patterns)}, which is too ambiguous for the value of ${subject}`,
  };
}

export function createBoundFault(facet: BoundFacet, limit: string, text: string): ValueFault {
  return {
    code: 'value-out-of-range',
    describe: subject =>
      `${describeRefusal(text, subject)} It must be ${BOUND_PHRASES[facet]} ${limit}.`,
  };
}

export function createCountFault(
  type: SimpleType,
  facet: CountFacet,
  count: number,
  text: string,
): ValueFault {
  return {
    code: facet === 'totalDigits' || facet === 'fractionDigits' ? 'value-digits' : 'value-length',
    describe(subject) {
      const unit = getCountUnit(type, facet);
      const problem =
        text === ''
          ? describeRefusal(text, subject)
          : `${quoteValue(text)} in ${subject} has ${formatCount(count, unit)}.`;
      return `${problem} It ${COUNT_PHRASES[facet]} ${formatCount(type.facets[facet] ?? 0, unit)}.`;
    },
  };
}

function getCountUnit(type: SimpleType, facet: CountFacet): string {
  if (facet === 'totalDigits') return 'digit';
  if (facet === 'fractionDigits') return 'decimal place';
  if (type.itemType) return 'item';
  return type.builtIn.primitiveName.endsWith('Binary') ? 'byte' : 'character';
}

function formatPatterns(patterns: readonly Pattern[]): string {
  return formatList(
    patterns.map(pattern => pattern.source),
    'or',
  );
}
