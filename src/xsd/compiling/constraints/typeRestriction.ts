import { isEmptiable } from '../../automaton/particle';
import type { AttributeSet, AttributeUse, ComplexType } from '../../components';
import { isDerivedFrom, keepsFixedValue } from '../../typeHierarchy';
import { allowsNamespace, isAtLeastAsStrict, isWildcardSubset } from '../../wildcards';
import { findParticleRestrictionFault } from './particleRestriction';

// Each function returns the reason why a restriction is not valid, as a clause, or null.

/** Derivation Valid (Restriction, Complex), Part 1, 3.4.6. */
export function findRestrictionFault(type: ComplexType, base: ComplexType): string | null {
  return findAttributeRestrictionFault(type, base) ?? findContentFault(type, base);
}

export function findAttributeRestrictionFault(
  set: AttributeSet,
  base: AttributeSet,
): string | null {
  for (const [key, use] of set.attributeUses) {
    const fault = findAttributeUseFault(use, base.attributeUses.get(key), base);
    if (fault) return `the attribute ${use.localName} ${fault}`;
  }
  for (const [key, baseUse] of base.attributeUses) {
    if (baseUse.isRequired && !set.attributeUses.get(key)?.isRequired) {
      return `the attribute ${baseUse.localName} must stay required`;
    }
  }
  const { attributeWildcard: wildcard } = set;
  const { attributeWildcard: baseWildcard } = base;
  const isWildcardValid =
    !wildcard ||
    (baseWildcard &&
      isWildcardSubset(wildcard, baseWildcard) &&
      isAtLeastAsStrict(wildcard, baseWildcard));
  return isWildcardValid ? null : 'anyAttribute allows more than the base does';
}

function findAttributeUseFault(
  use: AttributeUse,
  baseUse: AttributeUse | undefined,
  { attributeWildcard }: AttributeSet,
): string | null {
  if (!baseUse) {
    const isAllowed = attributeWildcard && allowsNamespace(attributeWildcard, use.namespaceUri);
    return isAllowed ? null : 'is not in the base';
  }
  if (!isDerivedFrom(use.type, baseUse.type)) return 'must have a type derived from its base type';
  return keepsFixedValue(use, baseUse) ? null : 'must keep its fixed value';
}

function findContentFault(type: ComplexType, base: ComplexType): string | null {
  if (type.valueType) return null;
  if (base.valueType) return 'the base has simple content';
  if (!type.particle) {
    return !base.particle || isEmptiable(base.particle) ? null : 'the base requires child elements';
  }
  if (type.isMixed && !base.isMixed) return 'the base does not have mixed content';
  return findParticleRestrictionFault(type.particle, base.particle);
}
