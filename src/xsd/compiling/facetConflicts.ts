import { compareToBound } from '../datatypes/checkValue';
import { compareOrdered } from '../datatypes/primitive';
import type { Bound, FacetName, SimpleType } from '../datatypes/simpleType';
import { WHITESPACE_RULES, type WhitespaceRule } from '../datatypes/whitespace';

type OrderedFacet = Exclude<FacetName, 'pattern' | 'enumeration'>;
type FacetValue = number | Bound | WhitespaceRule;
type Relation = keyof typeof VIOLATIONS;
type Requirements = Partial<Record<OrderedFacet, Relation>>;

interface Restriction {
  readonly type: SimpleType;
  readonly base: SimpleType;
  /** The facets that this derivation step gives. */
  readonly declaredFacets: readonly FacetName[];
}

/** An incomparable pair (NaN) violates only equality. */
const VIOLATIONS = {
  'equal to': (order: number) => order !== 0,
  'at least': (order: number) => order < 0,
  'at most': (order: number) => order > 0,
  'greater than': (order: number) => order <= 0,
  'less than': (order: number) => order >= 0,
  'as strict as': (order: number) => order < 0,
};

/** How a facet must relate to the facets of the base type (Part 2, 4.3). */
// prettier-ignore
const BASE_REQUIREMENTS: Record<OrderedFacet, Requirements> = {
  length: { length: 'equal to', minLength: 'at least', maxLength: 'at most' },
  minLength: { minLength: 'at least', length: 'at most' },
  maxLength: { maxLength: 'at most', minLength: 'at least', length: 'at least' },
  totalDigits: { totalDigits: 'at most' },
  fractionDigits: { fractionDigits: 'at most' },
  whiteSpace: { whiteSpace: 'as strict as' },
  minInclusive: { minInclusive: 'at least', minExclusive: 'greater than', maxInclusive: 'at most', maxExclusive: 'less than' },
  minExclusive: { minInclusive: 'at least', minExclusive: 'at least', maxInclusive: 'at most', maxExclusive: 'less than' },
  maxInclusive: { minInclusive: 'at least', minExclusive: 'greater than', maxInclusive: 'at most', maxExclusive: 'less than' },
  maxExclusive: { minInclusive: 'greater than', minExclusive: 'greater than', maxInclusive: 'at most', maxExclusive: 'at most' },
};

/** How a facet must relate to the other facets of its own type. */
const OWN_REQUIREMENTS: Partial<Record<OrderedFacet, Requirements>> = {
  minLength: { maxLength: 'at most' },
  totalDigits: { fractionDigits: 'at least' },
  fractionDigits: { totalDigits: 'at most' },
  minInclusive: { maxInclusive: 'at most', maxExclusive: 'less than' },
  minExclusive: { maxInclusive: 'less than', maxExclusive: 'at most' },
};

const EXCLUDED_FACETS: Partial<Record<OrderedFacet, OrderedFacet>> = {
  minLength: 'length',
  maxLength: 'length',
  minExclusive: 'minInclusive',
  maxExclusive: 'maxInclusive',
};

/** A message if the facet `name`, which `restriction` declares, contradicts another facet. */
export function findFacetConflict(name: FacetName, restriction: Restriction): string | null {
  if (name === 'pattern' || name === 'enumeration') return null;
  const { type, base, declaredFacets } = restriction;
  const excludedFacet = EXCLUDED_FACETS[name];
  const repeatsBase = type.facets[name] === base.facets[name];
  if (excludedFacet && declaredFacets.includes(excludedFacet) && !repeatsBase) {
    return `A restriction cannot have both ${excludedFacet} and ${name}.`;
  }
  const fixedRequirement = base.facets.fixedFacets.includes(name) ? { [name]: 'equal to' } : {};
  return (
    findViolation(type, name, base, fixedRequirement, "the base type's fixed") ??
    findViolation(type, name, base, BASE_REQUIREMENTS[name], "the base type's") ??
    findViolation(type, name, type, OWN_REQUIREMENTS[name] ?? {}, "the type's")
  );
}

function findViolation(
  type: SimpleType,
  name: OrderedFacet,
  otherType: SimpleType,
  requirements: Requirements,
  ownerPhrase: string,
): string | null {
  const value = type.facets[name];
  for (const [otherName, relation] of Object.entries(requirements)) {
    const otherValue = otherType.facets[otherName as OrderedFacet];
    if (value === null || otherValue === null) continue;
    if (VIOLATIONS[relation](compareFacetValues(type, value, otherValue))) {
      const otherText = typeof otherValue === 'object' ? otherValue.text : otherValue;
      return `${name} must be ${relation} ${ownerPhrase} ${otherName}, which is ${otherText}.`;
    }
  }
  return null;
}

function compareFacetValues(type: SimpleType, left: FacetValue, right: FacetValue): number {
  if (typeof left === 'object' && typeof right === 'object') {
    return compareToBound(type, left.value, right);
  }
  return compareOrdered(getFacetRank(left), getFacetRank(right));
}

function getFacetRank(value: FacetValue): number {
  return typeof value === 'string' ? WHITESPACE_RULES.indexOf(value) : Number(value);
}
