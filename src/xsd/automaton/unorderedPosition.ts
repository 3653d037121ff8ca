import type { MatchPosition } from './matchPosition';
import { findShortestMatch, Group, isEmptiable, type Particle } from './particle';

/** A position in an `all` group, whose particles are leaves that occur in any order. */
export class UnorderedPosition<Leaf> implements MatchPosition<Leaf> {
  /**
   * @param remaining The group's particles, with the counts that are left.
   * @param canBeOmitted True before the first item of an optional group.
   */
  constructor(
    private readonly remaining: readonly Particle<Leaf>[],
    private readonly canBeOmitted: boolean,
  ) {}

  getKey(): string {
    const counts = this.remaining.map(({ minOccurs, maxOccurs }) => `${minOccurs},${maxOccurs}`);
    return `${this.canBeOmitted} ${counts.join(' ')}`;
  }

  isAccepting(): boolean {
    return this.canBeOmitted || this.remaining.every(isEmptiable);
  }

  listNextLeaves(): Leaf[] {
    return this.remaining.filter(isAvailableLeaf).map(particle => particle.term);
  }

  advance(matches: (leaf: Leaf) => boolean): MatchPosition<Leaf> | null {
    const index = this.remaining.findIndex(
      particle => isAvailableLeaf(particle) && matches(particle.term),
    );
    if (index < 0) return null;
    const remaining = [...this.remaining];
    const { term, minOccurs, maxOccurs } = remaining[index];
    remaining[index] = { term, minOccurs: Math.max(minOccurs - 1, 0), maxOccurs: maxOccurs - 1 };
    return new UnorderedPosition(remaining, false);
  }

  findShortestCompletion(): Leaf[] {
    return this.canBeOmitted ? [] : findShortestMatch(this.remaining);
  }
}

function isAvailableLeaf<Leaf>(
  particle: Particle<Leaf>,
): particle is Particle<Leaf> & { term: Leaf } {
  return particle.maxOccurs > 0 && !(particle.term instanceof Group);
}
