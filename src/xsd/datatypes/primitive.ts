import type { NamespaceLookup } from '../names';

/** The result of comparing two values that have no order, such as P1M and P30D. */
export const INCOMPARABLE = NaN;

/** The value space of a primitive type. Its optional methods decide which facets apply. */
export interface ValueSpace<Value = unknown> {
  /** Null when `text`, whose whitespace is already normalized, is not in the lexical space. */
  parseValue(text: string, lookupNamespace: NamespaceLookup): Value | null;
  /** Equal values, and only those, have equal keys. */
  getKey(value: Value): string;
  /** Negative, zero, positive or `INCOMPARABLE`. */
  compareValues?(left: Value, right: Value): number;
  /** Null where the length facets are allowed but always hold. */
  measureLength?(value: Value): number | null;
  /** Why a text of the right form names no value, such as "February 2024 has 29 days". */
  explainRefusal?(text: string): string | null;
}

export function compareOrdered<Value extends string | number | bigint>(
  left: Value,
  right: Value,
): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
