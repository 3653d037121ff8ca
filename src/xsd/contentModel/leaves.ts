import { Group } from '../automaton/particle';
import type { ContentLeaf, ContentParticle, ElementDeclaration } from '../components';
import { areNamesEqual, type ExpandedName } from '../names';
import { allowsNamespace } from '../wildcards';

/** The declaration and the members of its substitution group. */
export function listSubstitutionGroup(element: ElementDeclaration): ElementDeclaration[] {
  return [element, ...element.substitutes];
}

/** The declarations that a document can use for `leaves`: no abstract ones, and no wildcards. */
export function listConcreteElements(leaves: Iterable<ContentLeaf>): ElementDeclaration[] {
  const elements = [...leaves]
    .filter(leaf => leaf.kind === 'element')
    .flatMap(listSubstitutionGroup);
  return [...new Set(elements)].filter(element => !element.isAbstract);
}

/** What `leaf` makes of an element called `name`: itself, one of its substitutes, or nothing. */
export function matchLeaf(leaf: ContentLeaf, name: ExpandedName): ContentLeaf | null {
  if (leaf.kind === 'wildcard') return allowsNamespace(leaf, name.namespaceUri) ? leaf : null;
  if (areNamesEqual(leaf, name)) return leaf;
  return leaf.substitutes.find(substitute => areNamesEqual(substitute, name)) ?? null;
}

/** Where several leaves match, a declaration wins over a wildcard. */
export function findMatchingLeaf(
  leaves: readonly ContentLeaf[],
  name: ExpandedName,
): ContentLeaf | null {
  let wildcard: ContentLeaf | null = null;
  for (const leaf of leaves) {
    const match = matchLeaf(leaf, name);
    if (match?.kind === 'element') return match;
    wildcard ??= match;
  }
  return wildcard;
}

/** The largest number of elements called `name` that `particle` can take. */
export function countMaxOccurrences(
  { term, maxOccurs }: ContentParticle,
  name: ExpandedName,
): number {
  if (!(term instanceof Group)) return matchLeaf(term, name) ? maxOccurs : 0;
  const count = term.particles
    .map(particle => countMaxOccurrences(particle, name))
    .reduce((left, right) => (term.kind === 'choice' ? Math.max(left, right) : left + right), 0);
  return count === 0 ? 0 : count * maxOccurs;
}
