import { type Compositor, Group } from '../automaton/particle';
import { ANY_ELEMENTS, type ContentLeaf, type ContentParticle } from '../components';
import type { SchemaNode } from '../loading/schemaNode';
import { reportVersion11Usage } from '../loading/versioning';
import { compileWildcard } from './attributes';
import { checkNameOrReference } from './commonProperties';
import type { CompileContext } from './compileContext';
import { createUnknownElement } from './elements';

const MAX_CONTENT_MODEL_SIZE = 50_000;
const MAX_CONTENT_MODEL_DEPTH = 300;
const DECLARATION_ATTRIBUTES = ['name', 'type', 'form', 'default', 'fixed', 'nillable', 'block'];
const VERSION_11_ALL = 'all (as extended by XSD 1.1)';

/** Compiles a global xs:group, or an xs:all, xs:choice or xs:sequence. */
export function compileGroup(context: CompileContext, node: SchemaNode): Group<ContentLeaf> {
  const modelGroup = node.name === 'group' ? node.findChild('all', 'choice', 'sequence') : node;
  if (!modelGroup) return ANY_ELEMENTS;
  const particles = modelGroup.children
    .map(child => compileParticle(context, child))
    .filter(particle => particle !== null);
  return createModelGroup(modelGroup, modelGroup.name as Compositor, particles);
}

/** Null when the particle cannot occur. */
export function compileParticle(context: CompileContext, node: SchemaNode): ContentParticle | null {
  const term = compileTerm(context, node);
  const { minOccurs: minText = '1', maxOccurs: maxText = '1' } = node.attributes;
  const minOccurs = Number(minText);
  const maxOccurs = maxText === 'unbounded' ? Infinity : Number(maxText);
  if (minOccurs > maxOccurs) {
    const message = `minOccurs (${minText}) is greater than maxOccurs (${maxText}).`;
    node.reportFault('schema-invalid-content-model', message, 'minOccurs');
  }
  if (term?.kind === 'all' && maxOccurs !== 1) {
    node.reportFault(
      'schema-invalid-content-model',
      'An all group must have maxOccurs 1.',
      'maxOccurs',
    );
  }
  if (!term || maxOccurs === 0) return null;
  return { term, minOccurs, maxOccurs: Math.max(minOccurs, maxOccurs), source: node };
}

/** Creates a model group, or a permissive one if it would be invalid or past a limit. */
export function createModelGroup(
  node: SchemaNode,
  compositor: Compositor,
  particles: readonly ContentParticle[],
): Group<ContentLeaf> {
  const group = new Group(compositor, particles);
  if (group.expandedSize > MAX_CONTENT_MODEL_SIZE || group.depth > MAX_CONTENT_MODEL_DEPTH) {
    const message = `A content model may have at most ${MAX_CONTENT_MODEL_SIZE} particles and ${MAX_CONTENT_MODEL_DEPTH} levels.`;
    node.reportFault('schema-limit', message);
    return ANY_ELEMENTS;
  }
  if (compositor === 'all' ? group.depth > 1 : particles.some(({ term }) => term.kind === 'all')) {
    const message = 'An all group must be the whole content of a type, and cannot hold groups.';
    reportVersion11Usage(node, VERSION_11_ALL, message);
    return ANY_ELEMENTS;
  }
  if (
    compositor === 'all' &&
    particles.some(each => each.maxOccurs > 1 || each.term.kind === 'wildcard')
  ) {
    const message = 'In XSD 1.0, an all group can hold only elements that occur at most once.';
    reportVersion11Usage(node, VERSION_11_ALL, message);
  }
  return group;
}

function compileTerm(context: CompileContext, node: SchemaNode): ContentParticle['term'] | null {
  switch (node.name) {
    case 'element':
      return compileElementTerm(context, node);
    case 'any':
      return compileWildcard(node);
    case 'group': {
      const [name] = node.getReferences('ref');
      const definition = context.findDefinition('group', name, node, 'ref');
      return definition ? context.getGroup(definition) : ANY_ELEMENTS;
    }
    default:
      return context.getGroup(node);
  }
}

function compileElementTerm(context: CompileContext, node: SchemaNode): ContentLeaf | null {
  checkNameOrReference(node, DECLARATION_ATTRIBUTES);
  const [name] = node.getReferences('ref');
  if (!name) return node.attributes.name ? context.getElement(node) : null;
  const definition = context.findDefinition('element', name, node, 'ref');
  return definition ? context.getElement(definition) : createUnknownElement(node, name);
}
