import { WorkLimitError } from '../automaton/workBudget';
import type { NamespaceLookup } from '../names';
import type { Pattern } from '../pattern/pattern';
import { Decimal } from './decimal';
import { INCOMPARABLE } from './primitive';
import type { Bound, BoundFacet, SimpleType } from './simpleType';
import { STRING_SPACE } from './textual';
import {
  createBoundFault,
  createCountFault,
  createEnumerationFault,
  createLexicalFault,
  createPatternFault,
  createPatternLimitFault,
  type ValueFault,
} from './valueFault';
import { collapseWhitespace, normalizeWhitespace, splitList } from './whitespace';

/** NUL cannot occur in XML, so it separates the parts of a key safely. */
const KEY_SEPARATOR = '\0';

/** Checks `rawText`, whose whitespace is not yet normalized. Null when it is valid. */
export function findValueFault(
  type: SimpleType,
  rawText: string,
  lookupNamespace: NamespaceLookup,
): ValueFault | null {
  if (type.memberTypes) return findUnionFault(type, type.memberTypes, rawText, lookupNamespace);
  if (type.itemType) {
    return findListFault(type, type.itemType, collapseWhitespace(rawText), lookupNamespace);
  }
  return findAtomicFault(type, rawText, lookupNamespace);
}

/** A string that is equal for equal values of any two types. `rawText` must be valid. */
export function getValueKey(
  type: SimpleType,
  rawText: string,
  lookupNamespace: NamespaceLookup,
): string {
  const { itemType, builtIn, facets } = selectMemberType(type, rawText, lookupNamespace);
  if (itemType) {
    const itemKeys = splitList(rawText).map(item => getValueKey(itemType, item, lookupNamespace));
    return itemKeys.join(KEY_SEPARATOR);
  }
  const text = normalizeWhitespace(rawText, facets.whiteSpace);
  if (builtIn.valueSpace === STRING_SPACE) return text;
  const value = builtIn.valueSpace.parseValue(text, lookupNamespace);
  if (value === null) return text;
  return `${KEY_SEPARATOR}${builtIn.primitiveName} ${builtIn.valueSpace.getKey(value)}`;
}

/** For a union, the first member that accepts `rawText`. Otherwise `type`. */
export function selectMemberType(
  type: SimpleType,
  rawText: string,
  lookupNamespace: NamespaceLookup,
): SimpleType {
  if (!type.memberTypes) return type;
  const member = type.memberTypes.find(each => !findValueFault(each, rawText, lookupNamespace));
  return member ? selectMemberType(member, rawText, lookupNamespace) : type;
}

/** True when no text can be invalid, so that a value need not even be read. */
export function acceptsAnyText({ builtIn, itemType, memberTypes, facets }: SimpleType): boolean {
  return (
    builtIn.valueSpace === STRING_SPACE &&
    !(builtIn.matchesForm ?? itemType ?? memberTypes ?? facets.enumeration) &&
    (facets.length ?? facets.minLength ?? facets.maxLength) === null &&
    facets.patterns.length === 0
  );
}

function findAtomicFault(
  type: SimpleType,
  rawText: string,
  lookupNamespace: NamespaceLookup,
): ValueFault | null {
  const { valueSpace, allowsSpaces, matchesForm } = type.builtIn;
  const { whiteSpace, enumeration } = type.facets;
  let value = allowsSpaces ? null : valueSpace.parseValue(rawText, lookupNamespace);
  const text = value === null ? normalizeWhitespace(rawText, whiteSpace) : rawText;
  value ??= valueSpace.parseValue(text, lookupNamespace);
  if (value === null || matchesForm?.(text, value) === false) {
    return enumeration ? createEnumerationFault(type, text) : createLexicalFault(type, text);
  }
  const measuredLength = needsMeasuring(type, text)
    ? (valueSpace.measureLength?.(value) ?? null)
    : null;
  return (
    findEnumerationFault(type, text, lookupNamespace) ??
    (measuredLength === null ? null : findLengthFault(type, measuredLength, text)) ??
    findRangeFault(type, value, text) ??
    (value instanceof Decimal ? findDigitFault(type, value, text) : null) ??
    findPatternFault(type, text)
  );
}

/** False when the length facets hold however many of the code units of `text` are surrogates. */
function needsMeasuring({ builtIn, facets }: SimpleType, text: string): boolean {
  const { length, minLength, maxLength } = facets;
  if (length !== null || (maxLength !== null && text.length > maxLength)) return true;
  return minLength !== null && (builtIn.valueSpace !== STRING_SPACE || text.length < 2 * minLength);
}

function findListFault(
  type: SimpleType,
  itemType: SimpleType,
  text: string,
  lookupNamespace: NamespaceLookup,
): ValueFault | null {
  const items = splitList(text);
  for (const item of items) {
    const fault = findValueFault(itemType, item, lookupNamespace);
    if (fault) return fault;
  }
  return (
    findEnumerationFault(type, text, lookupNamespace) ??
    findLengthFault(type, items.length, text) ??
    findPatternFault(type, text)
  );
}

function findUnionFault(
  type: SimpleType,
  memberTypes: readonly SimpleType[],
  rawText: string,
  lookupNamespace: NamespaceLookup,
): ValueFault | null {
  let facetFault: ValueFault | null = null;
  for (const member of memberTypes) {
    const fault = findValueFault(member, rawText, lookupNamespace);
    if (!fault) return findUnionFacetFault(type, member, rawText, lookupNamespace);
    // A member whose form the text has explains the refusal better than a list of all members.
    if (fault.code !== 'invalid-value' && fault.code !== 'value-not-in-enumeration') {
      facetFault ??= fault;
    }
  }
  return facetFault ?? createEnumerationFault(type, rawText.trim());
}

function findUnionFacetFault(
  type: SimpleType,
  member: SimpleType,
  rawText: string,
  lookupNamespace: NamespaceLookup,
): ValueFault | null {
  if (!type.facets.enumeration && type.facets.patterns.length === 0) return null;
  const { whiteSpace } = selectMemberType(member, rawText, lookupNamespace).facets;
  const text = normalizeWhitespace(rawText, whiteSpace);
  return findEnumerationFault(type, text, lookupNamespace) ?? findPatternFault(type, text);
}

function findEnumerationFault(
  type: SimpleType,
  text: string,
  lookupNamespace: NamespaceLookup,
): ValueFault | null {
  const { enumeration } = type.facets;
  if (!enumeration || enumeration.has(getValueKey(type, text, lookupNamespace))) return null;
  return createEnumerationFault(type, text);
}

function findPatternFault(type: SimpleType, text: string): ValueFault | null {
  for (const patterns of type.facets.patterns) {
    try {
      if (!matchesAnyPattern(patterns, text)) return createPatternFault(patterns, text);
    } catch (error) {
      if (error instanceof WorkLimitError) return createPatternLimitFault(patterns);
      throw error;
    }
  }
  return null;
}

function matchesAnyPattern(patterns: readonly Pattern[], text: string): boolean {
  for (const pattern of patterns) if (pattern.matches(text)) return true;
  return false;
}

function findLengthFault(type: SimpleType, count: number, text: string): ValueFault | null {
  const { length, minLength, maxLength } = type.facets;
  if (count !== (length ?? count)) return createCountFault(type, 'length', count, text);
  if (count < (minLength ?? count)) return createCountFault(type, 'minLength', count, text);
  if (count > (maxLength ?? count)) return createCountFault(type, 'maxLength', count, text);
  return null;
}

function findDigitFault(type: SimpleType, value: Decimal, text: string): ValueFault | null {
  const { totalDigits, fractionDigits } = type.facets;
  const fractionCount = value.fractionDigitCount;
  const totalCount = value.integerDigitCount + fractionCount;
  if (fractionDigits !== null && fractionCount > fractionDigits) {
    return createCountFault(type, 'fractionDigits', fractionCount, text);
  }
  if (totalDigits !== null && totalCount > totalDigits) {
    return createCountFault(type, 'totalDigits', totalCount, text);
  }
  return null;
}

function findRangeFault(type: SimpleType, value: unknown, text: string): ValueFault | null {
  const facet = findViolatedBound(type, value);
  return facet && createBoundFault(facet, type.facets[facet]?.text ?? '', text);
}

/** Each test is negated, so that an incomparable value (NaN) violates the bound. */
function findViolatedBound(type: SimpleType, value: unknown): BoundFacet | null {
  const { minInclusive, minExclusive, maxInclusive, maxExclusive } = type.facets;
  if (minInclusive && !(compareToBound(type, value, minInclusive) >= 0)) return 'minInclusive';
  if (minExclusive && !(compareToBound(type, value, minExclusive) > 0)) return 'minExclusive';
  if (maxInclusive && !(compareToBound(type, value, maxInclusive) <= 0)) return 'maxInclusive';
  if (maxExclusive && !(compareToBound(type, value, maxExclusive) < 0)) return 'maxExclusive';
  return null;
}

export function compareToBound(type: SimpleType, value: unknown, bound: Bound): number {
  return type.builtIn.valueSpace.compareValues?.(value, bound.value) ?? INCOMPARABLE;
}
