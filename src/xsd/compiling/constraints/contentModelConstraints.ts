import { collectLeaves } from '../../automaton/particle';
import type { ContentParticle, ElementDeclaration } from '../../components';
import { listSubstitutionGroup } from '../../contentModel/leaves';
import type { SchemaNode } from '../../loading/schemaNode';
import { getNameKey } from '../../names';
import { getOrInsert } from '../../../xml/collections';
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
function findInconsistentElement(particle: ContentParticle): ElementDeclaration | undefined {
  const elementsByName = new Map<string, ElementDeclaration>();
  return [...collectLeaves(particle)]
    .filter(leaf => leaf.kind === 'element')
    .flatMap(listSubstitutionGroup)
    .find(
      element =>
        getOrInsert(elementsByName, getNameKey(element), () => element).type !== element.type,
    );
}
