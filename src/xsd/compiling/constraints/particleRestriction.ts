import { collectLeaves, createSingleParticle, Group, isEmptiable } from '../../automaton/particle';
import {
  type ContentLeaf,
  type ContentParticle,
  type ElementDeclaration,
  LAX_WILDCARD,
  type Wildcard,
} from '../../components';
import { areNamesEqual } from '../../names';
import { isDerivedFrom, keepsFixedValue } from '../../typeHierarchy';
import { allowsNamespace, isAtLeastAsStrict, isWildcardSubset } from '../../wildcards';

// Particle Valid (Restriction), Part 1, 3.9.6. The comments give the standard's name for each case.

type ContentGroup = Group<ContentLeaf>;
type OccurrenceRange = Pick<ContentParticle, 'minOccurs' | 'maxOccurs'>;

interface Mismatch {
  readonly particle: ContentParticle;
  /** Completes a clause whose subject is `particle`. */
  readonly predicate: string;
}

const NO_COUNTERPART = 'has no counterpart at its position in the base';

/** The reason why `particle` does not restrict `base`, as a clause, or null. */
export function findParticleRestrictionFault(
  particle: ContentParticle,
  base: ContentParticle | null,
): string | null {
  const simplified = simplifyParticle(particle);
  const simplifiedBase = base && simplifyParticle(base);
  if (!simplified) {
    return !simplifiedBase || isEmptiable(simplifiedBase)
      ? null
      : 'the base requires child elements';
  }
  if (!simplifiedBase) return 'the base allows no child elements';
  const mismatch = findMismatch(simplified, simplifiedBase);
  return mismatch && `${describeParticle(mismatch.particle)} ${mismatch.predicate}`;
}

function describeParticle({ term }: ContentParticle): string {
  if (term.kind === 'element') return `the element ${term.localName}`;
  return term.kind === 'all' ? 'an all group' : `a ${term.kind}`;
}

function occursOnce({ minOccurs, maxOccurs }: OccurrenceRange): boolean {
  return minOccurs === 1 && maxOccurs === 1;
}

/** Removes pointless groups, and turns substitution groups into choices. Null if nothing is left. */
function simplifyParticle(particle: ContentParticle): ContentParticle | null {
  const { term } = particle;
  if (term.kind === 'element' && term.substitutes.length > 0) {
    const members = [...term.substitutes, term].map(createSingleParticle<ContentLeaf>);
    return { ...particle, term: new Group('choice', members) };
  }
  if (!(term instanceof Group)) return particle;
  const children = term.particles.flatMap(original => {
    const child = simplifyParticle(original);
    if (!child) return [];
    const isPointless =
      child.term instanceof Group && child.term.kind === term.kind && occursOnce(child);
    return isPointless ? child.term.particles : [child];
  });
  if (children.length === 0 && (term.kind !== 'choice' || particle.minOccurs === 0)) return null;
  if (children.length === 1 && occursOnce(particle)) return children[0];
  return { ...particle, term: new Group(term.kind, children) };
}

function findMismatch(particle: ContentParticle, base: ContentParticle): Mismatch | null {
  const { term } = particle;
  const { term: baseTerm } = base;
  if (baseTerm.kind === 'wildcard') return findWildcardMismatch(particle, base, baseTerm);
  if (baseTerm.kind === 'element') {
    if (term.kind !== 'element' || !areNamesEqual(term, baseTerm)) {
      return { particle, predicate: NO_COUNTERPART };
    }
    const predicate = findDeclarationFault(term, baseTerm);
    return predicate ? { particle, predicate } : findRangeMismatch(particle, particle, base);
  }
  if (term.kind === 'wildcard') return { particle, predicate: NO_COUNTERPART };
  if (term.kind !== 'element') return findGroupMismatch(particle, term, base, baseTerm);
  // RecurseAsIfGroup
  return findMismatch(createSingleParticle(new Group(baseTerm.kind, [particle])), base);
}

function findRangeMismatch(
  particle: ContentParticle,
  range: OccurrenceRange,
  base: OccurrenceRange,
): Mismatch | null {
  if (range.minOccurs < base.minOccurs) {
    return { particle, predicate: `needs a minOccurs of at least ${base.minOccurs}` };
  }
  if (range.maxOccurs > base.maxOccurs) {
    return { particle, predicate: `needs a maxOccurs of at most ${base.maxOccurs}` };
  }
  return null;
}

/** NameAndTypeOK */
function findDeclarationFault(
  element: ElementDeclaration,
  base: ElementDeclaration,
): string | null {
  if (element.isNillable && !base.isNillable) return 'is not nillable in the base';
  if (!keepsFixedValue(element, base)) return 'must keep its fixed value';
  if (!element.identityConstraints.every(each => base.identityConstraints.includes(each))) {
    return 'cannot add identity constraints';
  }
  if (!base.block.every(derivation => element.block.includes(derivation))) {
    return 'must block what it blocks in the base';
  }
  if (!isDerivedFrom(element.type, base.type, ['extension'])) {
    return 'must have a type that restricts its type in the base';
  }
  return null;
}

/** NSCompat, NSSubset and NSRecurseCheckCardinality */
function findWildcardMismatch(
  particle: ContentParticle,
  base: OccurrenceRange,
  wildcard: Wildcard,
): Mismatch | null {
  for (const leaf of collectLeaves(particle)) {
    const isAllowed =
      leaf.kind === 'element'
        ? allowsNamespace(wildcard, leaf.namespaceUri)
        : isWildcardSubset(leaf, wildcard) &&
          (wildcard === LAX_WILDCARD || isAtLeastAsStrict(leaf, wildcard));
    if (!isAllowed) {
      return { particle: createSingleParticle(leaf), predicate: "goes beyond the base's wildcard" };
    }
  }
  return findRangeMismatch(particle, getTotalRange(particle), base);
}

/** Effective Total Range */
function getTotalRange(particle: ContentParticle): OccurrenceRange {
  const { term } = particle;
  if (!(term instanceof Group)) return particle;
  if (term.particles.length === 0) return { minOccurs: 0, maxOccurs: 0 };
  const isChoice = term.kind === 'choice';
  const range = term.particles.map(getTotalRange).reduce((left, right) => ({
    minOccurs: isChoice
      ? Math.min(left.minOccurs, right.minOccurs)
      : left.minOccurs + right.minOccurs,
    maxOccurs: isChoice
      ? Math.max(left.maxOccurs, right.maxOccurs)
      : left.maxOccurs + right.maxOccurs,
  }));
  return {
    minOccurs: particle.minOccurs * range.minOccurs,
    maxOccurs: range.maxOccurs === 0 ? 0 : particle.maxOccurs * range.maxOccurs,
  };
}

function findGroupMismatch(
  particle: ContentParticle,
  group: ContentGroup,
  base: OccurrenceRange,
  baseGroup: ContentGroup,
): Mismatch | null {
  if (group.kind === baseGroup.kind) {
    return findOrderedMismatch(group, baseGroup) ?? findRangeMismatch(particle, particle, base);
  }
  if (group.kind !== 'sequence') return { particle, predicate: NO_COUNTERPART };
  const factor = baseGroup.kind === 'choice' ? group.particles.length : 1;
  const range = { minOccurs: particle.minOccurs * factor, maxOccurs: particle.maxOccurs * factor };
  return findUnorderedMismatch(group, baseGroup) ?? findRangeMismatch(particle, range, base);
}

/** Recurse and RecurseLax */
function findOrderedMismatch(group: ContentGroup, baseGroup: ContentGroup): Mismatch | null {
  const isChoice = baseGroup.kind === 'choice';
  let baseIndex = 0;
  for (const particle of group.particles) {
    let bestMismatch: Mismatch = { particle, predicate: NO_COUNTERPART };
    for (;;) {
      if (baseIndex === baseGroup.particles.length) return bestMismatch;
      const candidate = baseGroup.particles[baseIndex++];
      const mismatch = findMismatch(particle, candidate);
      if (!mismatch) break;
      if (mismatch.predicate !== NO_COUNTERPART) bestMismatch = mismatch;
      if (!isChoice && !isEmptiable(candidate)) return bestMismatch;
    }
  }
  return isChoice ? null : findOmission(baseGroup.particles.slice(baseIndex));
}

/** RecurseUnordered and MapAndSum */
function findUnorderedMismatch(group: ContentGroup, baseGroup: ContentGroup): Mismatch | null {
  const candidates = [...baseGroup.particles];
  for (const particle of group.particles) {
    const index = candidates.findIndex(candidate => !findMismatch(particle, candidate));
    if (index < 0) return { particle, predicate: NO_COUNTERPART };
    if (baseGroup.kind === 'all') candidates.splice(index, 1);
  }
  return baseGroup.kind === 'all' ? findOmission(candidates) : null;
}

function findOmission(omittedParticles: readonly ContentParticle[]): Mismatch | null {
  const particle = omittedParticles.find(omitted => !isEmptiable(omitted));
  return particle ? { particle, predicate: 'is required by the base' } : null;
}
