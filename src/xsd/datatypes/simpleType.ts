import type { ExpandedName } from '../names';
import type { Pattern } from '../pattern/pattern';
import type { ValueSpace } from './primitive';
import type { WhitespaceRule } from './whitespace';

export const LENGTH_FACETS = ['length', 'minLength', 'maxLength'] as const;
export const DIGIT_FACETS = ['totalDigits', 'fractionDigits'] as const;
export const BOUND_FACETS = [
  'minInclusive',
  'minExclusive',
  'maxInclusive',
  'maxExclusive',
] as const;
const FACET_NAMES = [
  ...LENGTH_FACETS,
  ...DIGIT_FACETS,
  ...BOUND_FACETS,
  'whiteSpace',
  'pattern',
  'enumeration',
] as const;

export type CountFacet = (typeof LENGTH_FACETS | typeof DIGIT_FACETS)[number];
export type BoundFacet = (typeof BOUND_FACETS)[number];
export type FacetName = (typeof FACET_NAMES)[number];

/** The keywords of a `block` or `final` attribute. */
export type Derivation = 'extension' | 'restriction' | 'substitution' | 'list' | 'union';

/** Documentation is read from the schema document only when someone asks for it. */
export interface Documented {
  readDocumentation(): string | null;
}

export interface Bound {
  readonly text: string;
  readonly value: unknown;
}

export interface EnumerationValue {
  readonly text: string;
  readonly source: Documented;
}

/** The facets in force on a type, inherited ones included. */
export interface Facets
  extends Record<CountFacet, number | null>, Record<BoundFacet, Bound | null> {
  whiteSpace: WhitespaceRule;
  /** One entry for each derivation step. A value must match one pattern of every entry. */
  patterns: readonly (readonly Pattern[])[];
  /** By value key. */
  enumeration: ReadonlyMap<string, EnumerationValue> | null;
  fixedFacets: readonly FacetName[];
}

/** What a type takes from its nearest built-in ancestor. */
export interface BuiltInTraits {
  readonly name: string;
  readonly primitiveName: string;
  readonly valueSpace: ValueSpace;
  /** False when a text that parses can have no whitespace, and so needs no normalization. */
  readonly allowsSpaces: boolean;
  /** Narrows the lexical space of the primitive type. */
  readonly matchesForm: ((text: string, value: unknown) => boolean) | null;
  /** For messages, such as "a whole number". */
  readonly description: string;
  /** A sentence on how to write a value, or empty. */
  readonly advice: string;
}

export interface SimpleType {
  readonly kind: 'simple';
  readonly name: ExpandedName | null;
  readonly source: Documented | null;
  /** Null for anySimpleType. */
  readonly base: SimpleType | null;
  readonly final: readonly Derivation[];
  readonly builtIn: BuiltInTraits;
  /** Set for a list. */
  readonly itemType: SimpleType | null;
  /** Set for a union. */
  readonly memberTypes: readonly SimpleType[] | null;
  readonly facets: Readonly<Facets>;
  /** True when the definition is missing or broken, so that any value is accepted. */
  readonly isUnknown: boolean;
}

/** Unlike a spread, this gives every copy the same hidden class, which keeps validation fast. */
export function copyRecord<Fields extends object>(
  record: Readonly<Fields>,
  changes: Partial<NoInfer<Fields>> = {},
): Fields {
  return Object.assign({}, record, changes);
}

/** An anonymous type with `base` as its base type, unless `changes` says otherwise. */
export function deriveSimpleType(base: SimpleType, changes: Partial<SimpleType>): SimpleType {
  return copyRecord<SimpleType>(base, { name: null, base, final: [], ...changes });
}

/** The atomic types that values of `type` can have, through lists and unions. */
export function listAtomicTypes(type: SimpleType): SimpleType[] {
  if (type.itemType) return listAtomicTypes(type.itemType);
  return type.memberTypes?.flatMap(listAtomicTypes) ?? [type];
}

export function isFacetName(name: string): name is FacetName {
  return (FACET_NAMES as readonly string[]).includes(name);
}
