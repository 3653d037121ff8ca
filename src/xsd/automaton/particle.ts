/** A regular expression with counts. Patterns and content models differ only in their leaves. */
export interface Particle<Leaf> {
  readonly term: Leaf | Group<Leaf>;
  readonly minOccurs: number;
  /** Infinity for unbounded. */
  readonly maxOccurs: number;
}

export type Compositor = 'sequence' | 'choice' | 'all';

export class Group<Leaf> {
  readonly isEmptiable: boolean;
  readonly depth: number;
  /** The number of particles once every shared group is expanded. */
  readonly expandedSize: number;

  constructor(
    readonly kind: Compositor,
    readonly particles: readonly Particle<Leaf>[],
  ) {
    this.isEmptiable =
      kind === 'choice' ? particles.some(isEmptiable) : particles.every(isEmptiable);
    this.depth = 1;
    this.expandedSize = particles.length;
    for (const { term } of particles) {
      if (term instanceof Group) {
        this.depth = Math.max(this.depth, term.depth + 1);
        this.expandedSize += term.expandedSize;
      }
    }
  }
}

export function createSingleParticle<Leaf>(term: Leaf | Group<Leaf>): Particle<Leaf> {
  return { term, minOccurs: 1, maxOccurs: 1 };
}

export function isEmptiable<Leaf>({ term, minOccurs }: Particle<Leaf>): boolean {
  return minOccurs === 0 || (term instanceof Group && term.isEmptiable);
}

/** The minimum number of occurrences that must consume input. */
export function getRequiredCount<Leaf>(particle: Particle<Leaf>): number {
  return isEmptiable(particle) ? 0 : particle.minOccurs;
}

/** The distinct leaves under `particle`, in source order. */
export function collectLeaves<Leaf>({ term }: Particle<Leaf>, leaves = new Set<Leaf>()): Set<Leaf> {
  if (term instanceof Group) {
    for (const child of term.particles) collectLeaves(child, leaves);
  } else {
    leaves.add(term);
  }
  return leaves;
}

const MAX_SHORTEST_MATCH_LENGTH = 100;

/** A shortest input for `particles` in sequence, cut at `MAX_SHORTEST_MATCH_LENGTH` leaves. */
export function findShortestMatch<Leaf>(particles: readonly Particle<Leaf>[]): Leaf[] {
  const leaves: Leaf[] = [];
  for (const particle of particles) {
    if (isEmptiable(particle)) continue;
    const occurrence = findShortestOccurrence(particle.term);
    const count = Math.min(particle.minOccurs, MAX_SHORTEST_MATCH_LENGTH - leaves.length);
    for (let index = 0; index < count; index++) leaves.push(...occurrence);
  }
  return leaves.slice(0, MAX_SHORTEST_MATCH_LENGTH);
}

function findShortestOccurrence<Leaf>(term: Leaf | Group<Leaf>): Leaf[] {
  if (!(term instanceof Group)) return [term];
  if (term.kind !== 'choice') return findShortestMatch(term.particles);
  return selectShortest(term.particles.map(branch => findShortestMatch([branch])));
}

export function selectShortest<Leaf>(matches: Leaf[][]): Leaf[] {
  return matches.sort((left, right) => left.length - right.length)[0] ?? [];
}
