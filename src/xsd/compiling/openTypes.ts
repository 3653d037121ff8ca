import { collectLeaves, createSingleParticle, Group } from '../automaton/particle';
import { type ComplexType, type ContentLeaf, LAX_WILDCARD, NO_ELEMENTS } from '../components';
import type { SchemaNode } from '../loading/schemaNode';

/**
 * Relaxes `type` where XSD 1.1 constructs on `nodes` may allow more than its declarations do.
 * The declared elements and attributes are still checked, but not their order or number.
 */
export function relaxForVersion11(type: ComplexType, nodes: readonly SchemaNode[]): ComplexType {
  const hasConstruct = (name: string): boolean =>
    nodes.some(node => node.version11Constructs?.has(name));
  const inheritsOpenContent =
    type.derivation === 'extension' && type.base?.kind === 'complex' && type.base.hasOpenContent;
  let relaxedType = type;
  if (hasConstruct('defaultAttributes')) relaxedType = { ...type, attributeWildcard: LAX_WILDCARD };
  if (
    !type.valueType &&
    (inheritsOpenContent || hasConstruct('openContent') || hasConstruct('defaultOpenContent'))
  ) {
    const leaves = [...collectLeaves(type.particle ?? NO_ELEMENTS).add(LAX_WILDCARD)];
    const term = new Group('choice', leaves.map(createSingleParticle<ContentLeaf>));
    relaxedType = {
      ...relaxedType,
      particle: { term, minOccurs: 0, maxOccurs: Infinity },
      hasOpenContent: true,
    };
  }
  return relaxedType;
}
