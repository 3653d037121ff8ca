import {
  type AttributeDeclaration,
  type AttributeSet,
  type AttributeUse,
  type Wildcard,
} from '../components';
import { ANY_SIMPLE_TYPE, UNKNOWN_SIMPLE_TYPE } from '../datatypes/builtInTypes';
import { splitList } from '../datatypes/whitespace';
import type { SchemaNode } from '../loading/schemaNode';
import { reportVersion11Usage } from '../loading/versioning';
import { type ExpandedName, getNameKey, XSI_NAMESPACE } from '../names';
import { keepsFixedValue, UNKNOWN_TYPE } from '../typeHierarchy';
import { intersectWildcards, uniteWildcards } from '../wildcards';
import {
  checkNameOrReference,
  checkNotationIsEnumerated,
  checkSingleTypeSource,
  checkValueConstraint,
  readDeclaredName,
  readValueConstraint,
  resolveSimpleTypes,
} from './commonProperties';
import type { CompileContext } from './compileContext';

export function compileAttribute(context: CompileContext, node: SchemaNode): AttributeDeclaration {
  const { localName, namespaceUri } = readDeclaredName(node);
  if (localName === 'xmlns' || namespaceUri === XSI_NAMESPACE) {
    const message = 'A schema cannot declare xmlns or an attribute of the xsi namespace.';
    node.reportFault('schema-invalid-declaration', message, 'name');
  }
  checkSingleTypeSource(node, 'type');
  const [type = ANY_SIMPLE_TYPE] = resolveSimpleTypes(context, node, 'type');
  checkNotationIsEnumerated(node, type);
  const valueConstraint = readValueConstraint(node);
  if (valueConstraint) checkValueConstraint(node, type, valueConstraint);
  return { localName, namespaceUri, source: node, type, valueConstraint };
}

export function createUnknownAttribute(node: SchemaNode, name: ExpandedName): AttributeDeclaration {
  return { ...name, source: node, type: UNKNOWN_SIMPLE_TYPE, valueConstraint: null };
}

/** The attributes that the children of `node` declare, added to those of `extendedSet`. */
export function compileAttributeSet(
  context: CompileContext,
  node: SchemaNode,
  extendedSet: AttributeSet | null = null,
): AttributeSet {
  if (extendedSet && node.children.length === 0) return extendedSet;
  const attributeUses = new Map(extendedSet?.attributeUses);
  const wildcards: Wildcard[] = [];
  for (const child of node.children) {
    if (child.name === 'attribute') {
      const use = compileAttributeUse(context, child);
      if (use) addAttributeUse(attributeUses, use, child);
    } else if (child.name === 'attributeGroup') {
      const group = resolveAttributeGroup(context, child);
      for (const use of group.attributeUses.values()) addAttributeUse(attributeUses, use, child);
      if (group.attributeWildcard) wildcards.push(group.attributeWildcard);
    } else if (child.name === 'anyAttribute') {
      // The first wildcard decides processContents.
      wildcards.unshift(compileWildcard(child));
    }
  }
  checkSingleId(node, attributeUses);
  const inheritedWildcard = extendedSet?.attributeWildcard ?? null;
  return { attributeUses, attributeWildcard: mergeWildcards(node, wildcards, inheritedWildcard) };
}

/** The attributes of a restriction: its own, and those of `base` that it does not mention. */
export function compileRestrictedAttributeSet(
  context: CompileContext,
  node: SchemaNode,
  base: AttributeSet,
): AttributeSet {
  const ownSet = compileAttributeSet(context, node);
  if (base.attributeUses.size === 0) return ownSet;
  const attributeUses = new Map(base.attributeUses);
  for (const child of node.children.filter(({ attributes }) => attributes.use === 'prohibited')) {
    const [name = readDeclaredName(child)] = child.getReferences('ref');
    attributeUses.delete(getNameKey(name));
  }
  for (const [key, use] of ownSet.attributeUses) attributeUses.set(key, use);
  checkSingleId(node, attributeUses);
  return { attributeUses, attributeWildcard: ownSet.attributeWildcard };
}

export function compileWildcard(node: SchemaNode): Wildcard {
  const { namespace = '##any', processContents = 'strict' } = node.attributes;
  const { targetNamespace } = node.document;
  const keywords = new Map([
    ['##any', []],
    ['##other', [targetNamespace, '']],
    ['##targetNamespace', [targetNamespace]],
    ['##local', ['']],
  ]);
  return {
    kind: 'wildcard',
    isNegated: namespace === '##any' || namespace === '##other',
    namespaces: [...new Set(splitList(namespace).flatMap(item => keywords.get(item) ?? item))],
    processContents: processContents as Wildcard['processContents'],
  };
}

function resolveAttributeGroup(context: CompileContext, node: SchemaNode): AttributeSet {
  const [name] = node.getReferences('ref');
  const definition = context.findDefinition('attribute group', name, node, 'ref');
  return definition ? context.getAttributeGroup(definition) : UNKNOWN_TYPE;
}

/** Null for a prohibited attribute, and for one without a name. */
function compileAttributeUse(context: CompileContext, node: SchemaNode): AttributeUse | null {
  checkNameOrReference(node, ['name', 'type', 'form']);
  const { use = 'optional', name, ref } = node.attributes;
  if (node.attributes.default !== undefined && use !== 'optional') {
    node.reportFault('schema-syntax', 'An attribute with a default value must be optional.', 'use');
  }
  if (!name && !ref) return null;
  const declaration = ref ? resolveAttribute(context, node) : context.getAttribute(node);
  return use === 'prohibited' ? null : { ...declaration, isRequired: use === 'required' };
}

function resolveAttribute(context: CompileContext, node: SchemaNode): AttributeDeclaration {
  const [name] = node.getReferences('ref');
  const definition = context.findDefinition('attribute', name, node, 'ref');
  if (!definition) return createUnknownAttribute(node, name);
  const declaration = context.getAttribute(definition);
  const valueConstraint = readValueConstraint(node);
  if (!valueConstraint) return declaration;
  checkValueConstraint(node, declaration.type, valueConstraint);
  const use = { ...declaration, valueConstraint };
  if (!keepsFixedValue(use, declaration)) {
    const message = `The attribute ${name.localName} must keep the fixed value of its declaration.`;
    node.reportFault('schema-invalid-declaration', message, 'ref');
  }
  return use;
}

function addAttributeUse(
  uses: Map<string, AttributeUse>,
  use: AttributeUse,
  node: SchemaNode,
): void {
  const key = getNameKey(use);
  if ((uses.get(key) ?? use) !== use) {
    const message = `The attribute ${use.localName} is declared twice for one element.`;
    node.reportFault('schema-duplicate-definition', message);
  }
  uses.set(key, use);
}

function checkSingleId(node: SchemaNode, uses: ReadonlyMap<string, AttributeUse>): void {
  if (uses.size < 2) return;
  const [first, second] = [...uses.values()].filter(use => use.type.builtIn.name === 'ID');
  if (!second) return;
  const message = `An element may have only one ID attribute, but ${first.localName} and ${second.localName} are both IDs.`;
  reportVersion11Usage(node, 'several ID attributes on one element', message);
}

function mergeWildcards(
  node: SchemaNode,
  wildcards: readonly Wildcard[],
  inheritedWildcard: Wildcard | null,
): Wildcard | null {
  if (wildcards.length === 0) return inheritedWildcard;
  const ownWildcard = wildcards.reduce(intersectWildcards);
  const wildcard = inheritedWildcard ? uniteWildcards(ownWildcard, inheritedWildcard) : ownWildcard;
  if (!isExpressible(ownWildcard) || !isExpressible(wildcard)) {
    const message = 'XSD 1.0 cannot express the combination of these attribute wildcards.';
    reportVersion11Usage(node, 'a combination of attribute wildcards', message);
  }
  return wildcard;
}

/** The only negation in XSD 1.0 excludes names without a namespace and at most one namespace. */
function isExpressible({ isNegated, namespaces }: Wildcard): boolean {
  return (
    !isNegated || namespaces.length === 0 || (namespaces.includes('') && namespaces.length <= 2)
  );
}
