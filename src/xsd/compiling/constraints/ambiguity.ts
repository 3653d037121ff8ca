import { getOrInsert } from '../../../xml/collections';
import { getRequiredCount, Group, isEmptiable } from '../../automaton/particle';
import type { ContentLeaf, ContentParticle } from '../../components';
import { listSubstitutionGroup } from '../../contentModel/leaves';
import { areNamesEqual } from '../../names';
import { allowsNamespace, doWildcardsOverlap } from '../../wildcards';

/** One use of a leaf. A group that is referenced twice gives two uses of each of its leaves. */
interface LeafUse {
  readonly leaf: ContentLeaf;
}

interface Boundary {
  /** The uses that can match the first element of a particle. */
  readonly first: readonly LeafUse[];
  /** The uses that can continue a particle at a point where it could also end. */
  readonly continuing: readonly LeafUse[];
}

/**
 * Unique Particle Attribution, Part 1, 3.8.6: a leaf that competes with another for one element.
 * In XSD 1.1 a declaration wins over a wildcard, so `ignoresWildcards` leaves those out.
 */
export function findAmbiguousLeaf(
  particle: ContentParticle,
  ignoresWildcards: boolean,
): ContentLeaf | null {
  const analysis = new AmbiguityAnalysis(ignoresWildcards);
  analysis.analyzeParticle(particle);
  return analysis.ambiguousLeaf;
}

class AmbiguityAnalysis {
  ambiguousLeaf: ContentLeaf | null = null;

  constructor(private readonly ignoresWildcards: boolean) {}

  analyzeParticle(particle: ContentParticle): Boundary {
    const boundary = this.analyzeTerm(particle.term);
    if (particle.maxOccurs <= 1) return boundary;
    const { first, continuing } = boundary;
    if (continuing.length > 0) this.checkCompetition(new LeafUseSet(continuing), first);
    // With an exact count, the count decides between repeating and ending.
    if (getRequiredCount(particle) === particle.maxOccurs) return boundary;
    return { first, continuing: [...new Set([...continuing, ...first])] };
  }

  private analyzeTerm(term: ContentParticle['term']): Boundary {
    if (term instanceof Group) {
      return term.kind === 'sequence' ? this.analyzeSequence(term) : this.analyzeAlternatives(term);
    }
    if (term.kind === 'element') {
      return { first: listSubstitutionGroup(term).map(leaf => ({ leaf })), continuing: [] };
    }
    return { first: this.ignoresWildcards ? [] : [{ leaf: term }], continuing: [] };
  }

  private analyzeAlternatives(group: Group<ContentLeaf>): Boundary {
    const boundaries = group.particles.map(particle => this.analyzeParticle(particle));
    const first = new LeafUseSet([]);
    for (const boundary of boundaries) {
      this.checkCompetition(first, boundary.first);
      first.addUses(boundary.first);
    }
    return {
      first: [...first.uses],
      continuing: boundaries.flatMap(({ continuing }) => continuing),
    };
  }

  private analyzeSequence(group: Group<ContentLeaf>): Boundary {
    const firstUses: (readonly LeafUse[])[] = [];
    let continuing = new LeafUseSet([]);
    let isAtStart = true;
    for (const particle of group.particles) {
      const boundary = this.analyzeParticle(particle);
      this.checkCompetition(continuing, boundary.first);
      if (isAtStart) firstUses.push(boundary.first);
      if (isEmptiable(particle)) {
        continuing.addUses(boundary.first);
        continuing.addUses(boundary.continuing);
      } else {
        continuing = new LeafUseSet(boundary.continuing);
        isAtStart = false;
      }
    }
    return { first: firstUses.flat(), continuing: [...continuing.uses] };
  }

  private checkCompetition(set: LeafUseSet, uses: readonly LeafUse[]): void {
    for (const use of uses) {
      if (this.ambiguousLeaf) return;
      const competitor = set.findCompetitor(use);
      if (competitor) this.ambiguousLeaf = use.leaf.kind === 'element' ? use.leaf : competitor.leaf;
    }
  }
}

/** Indexed by local name, so that a long group is checked in linear time. */
class LeafUseSet {
  readonly uses = new Set<LeafUse>();
  private readonly wildcardUses: LeafUse[] = [];
  private readonly usesByLocalName = new Map<string, LeafUse[]>();

  constructor(uses: readonly LeafUse[]) {
    this.addUses(uses);
  }

  addUses(uses: readonly LeafUse[]): void {
    for (const use of uses) {
      this.uses.add(use);
      if (use.leaf.kind === 'wildcard') this.wildcardUses.push(use);
      else getOrInsert(this.usesByLocalName, use.leaf.localName, () => []).push(use);
    }
  }

  findCompetitor(use: LeafUse): LeafUse | undefined {
    const competes = (other: LeafUse): boolean =>
      other !== use && doLeavesOverlap(use.leaf, other.leaf);
    if (use.leaf.kind === 'wildcard') return [...this.uses].find(competes);
    return (
      this.usesByLocalName.get(use.leaf.localName)?.find(competes) ??
      this.wildcardUses.find(competes)
    );
  }
}

function doLeavesOverlap(left: ContentLeaf, right: ContentLeaf): boolean {
  if (left.kind === 'element') {
    return right.kind === 'element'
      ? areNamesEqual(left, right)
      : allowsNamespace(right, left.namespaceUri);
  }
  return right.kind === 'element'
    ? allowsNamespace(left, right.namespaceUri)
    : doWildcardsOverlap(left, right);
}
