import { collectLeaves } from '../../automaton/particle';
import type { ContentParticle, ElementDeclaration, TypeDefinition } from '../../components';
import { listSubstitutionGroup } from '../../contentModel/leaves';
import type { SchemaNode } from '../../loading/schemaNode';
import { NameMap } from '../../nameMap';
import { findAmbiguousLeaf } from './ambiguity';

export function checkContentModel(node: SchemaNode, particle: ContentParticle): void {
  const inconsistentElement = findInconsistentElement(particle);
  if (inconsistentElement) {
    const message = `The element ${inconsistentElement.localName} is declared with two different types in one content model.`;
    return node.reportFault('schema-invalid-content-model', message);
  }
  const leaf = findAmbiguousLeaf(particle, node.document.usesVersion11);
  if (leaf) {
    const subject = leaf.kind === 'element' ? `the element ${leaf.localName}` : 'an element';
    const message = `The content model is ambiguous: ${subject} can match two of its parts.`;
    node.reportFault('schema-ambiguous-content-model', message);
  }
}

/** Element Declarations Consistent, Part 1, 3.8.6. */
function findInconsistentElement(particle: ContentParticle): ElementDeclaration | null {
  const typesByName = new NameMap<TypeDefinition>();
  for (const leaf of collectLeaves(particle)) {
    if (leaf.kind === 'wildcard') continue;
    for (const element of listSubstitutionGroup(leaf)) {
      if ((typesByName.get(element) ?? element.type) !== element.type) return element;
      typesByName.set(element, element.type);
    }
  }
  return null;
}
