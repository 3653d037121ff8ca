import { isNcName } from '../../xml/characters';
import type { IdentityConstraint, IdentityField, IdentityPath, NameTest } from '../components';
import type { SchemaNode } from '../loading/schemaNode';
import { quoteValue } from '../wording';
import type { CompileContext } from './compileContext';

const DESCENDANT_PREFIX = /^\s*\.\s*\/\//;
const CHILD_AXIS = /^child\s*::\s*/;
const ATTRIBUTE_AXIS = /^(?:@|attribute\s*::)\s*/;

/** Null when the constraint has a fault that prevents checking it. */
export function compileIdentityConstraint(
  context: CompileContext,
  node: SchemaNode,
): IdentityConstraint | null {
  const [selector, ...fields] = node.children.map(compileExpression);
  const hasSelector = selector && node.children[0].name === 'selector';
  if (!hasSelector || fields.length === 0 || !fields.every(field => field !== null)) return null;
  const category = node.name as IdentityConstraint['category'];
  const referencedKey = category === 'keyref' ? resolveKey(context, node, fields.length) : null;
  if (category === 'keyref' && !referencedKey) return null;
  return { category, name: node.attributes.name ?? '', selector, fields, referencedKey };
}

function resolveKey(
  context: CompileContext,
  node: SchemaNode,
  fieldCount: number,
): IdentityConstraint | null {
  const [name] = node.getReferences('refer');
  const definition = context.findDefinition('identity constraint', name, node, 'refer');
  const key = definition && context.getIdentityConstraint(definition);
  if (!key || (key.category !== 'keyref' && key.fields.length === fieldCount)) return key;
  const message =
    'A keyref must refer to a key or unique constraint with as many fields as it has.';
  node.reportFault('schema-invalid-declaration', message, 'refer');
  return null;
}

/** Parses the XPath subset of Part 1, 3.11.6. */
function compileExpression(node: SchemaNode): IdentityField | null {
  const { xpath = '' } = node.attributes;
  const paths = xpath.split('|').map(source => parsePath(node, source));
  if (paths.every(path => path !== null)) return { xpath: xpath.trim(), paths };
  const example = node.name === 'field' ? 'id or @id' : 'items/item or .//item';
  const message = `${quoteValue(xpath)} is not allowed in ${node.tag}. Use a path such as ${example}, with declared prefixes.`;
  node.reportFault('schema-syntax', message, 'xpath');
  return null;
}

function parsePath(node: SchemaNode, source: string): IdentityPath | null {
  const stepSources = source
    .replace(DESCENDANT_PREFIX, '')
    .split('/')
    .map(step => step.trim());
  const lastStep = stepSources[stepSources.length - 1];
  let attribute: NameTest | null = null;
  if (node.name === 'field' && ATTRIBUTE_AXIS.test(lastStep)) {
    attribute = parseNameTest(node, lastStep.replace(ATTRIBUTE_AXIS, ''));
    if (!attribute) return null;
    stepSources.pop();
  }
  const steps = stepSources
    .filter(step => step !== '.')
    .map(step => parseNameTest(node, step.replace(CHILD_AXIS, '')));
  if (!steps.every(step => step !== null)) return null;
  return { isDescendant: DESCENDANT_PREFIX.test(source), steps, attribute };
}

function parseNameTest(node: SchemaNode, source: string): NameTest | null {
  if (source === '*') return { localName: null, namespaceUri: null };
  if (isNcName(source)) return { localName: source, namespaceUri: '' };
  const [prefix, localName = '', ...rest] = source.split(':');
  const namespaceUri = isNcName(prefix) ? node.lookupNamespace(prefix) : undefined;
  if (namespaceUri === undefined || rest.length > 0) return null;
  if (localName === '*') return { localName: null, namespaceUri };
  return isNcName(localName) ? { localName, namespaceUri } : null;
}
