import { isEmptiable } from '../automaton/particle';
import type { ElementDeclaration, TypeDefinition } from '../components';
import type { SchemaNode } from '../loading/schemaNode';
import { reportVersion11Usage } from '../loading/versioning';
import type { ExpandedName } from '../names';
import {
  ANY_TYPE,
  getBlockedDerivations,
  getValueType,
  isDerivedFrom,
  UNKNOWN_TYPE,
} from '../typeHierarchy';
import {
  checkNotationIsEnumerated,
  checkSingleTypeSource,
  checkValueConstraint,
  readDeclaredName,
  readDerivations,
  readValueConstraint,
  resolveTypes,
} from './commonProperties';
import type { CompileContext } from './compileContext';
import { isIdentityConstraint } from './definitionIndex';

export function compileElement(context: CompileContext, node: SchemaNode): ElementDeclaration {
  const element: ElementDeclaration = {
    ...createUnknownElement(node, readDeclaredName(node)),
    valueConstraint: readValueConstraint(node),
    isNillable: node.getBoolean('nillable') ?? false,
    isAbstract: node.getBoolean('abstract') ?? false,
    block: readDerivations(node, 'block'),
    final: readDerivations(node, 'final'),
    identityConstraints: node.children
      .filter(isIdentityConstraint)
      .flatMap(child => context.getIdentityConstraint(child) ?? []),
    substitutionHeads: findHeadNodes(context, node).map(head => context.getElement(head)),
  };
  context.deferTask(() => {
    element.type = context.getElementType(node);
    checkElementValue(node, element);
  });
  if (element.substitutionHeads.length > 0) {
    context.deferCheck(() => checkSubstitution(node, element));
  }
  return element;
}

/** Stands for an element whose declaration is missing. */
export function createUnknownElement(node: SchemaNode, name: ExpandedName): ElementDeclaration {
  return {
    kind: 'element',
    localName: name.localName,
    namespaceUri: name.namespaceUri,
    source: node,
    valueConstraint: null,
    isNillable: true,
    isAbstract: false,
    block: [],
    final: [],
    identityConstraints: [],
    substitutionHeads: [],
    substitutes: [],
    type: UNKNOWN_TYPE,
  };
}

export function compileElementType(context: CompileContext, node: SchemaNode): TypeDefinition {
  checkSingleTypeSource(node, 'type');
  const inlineNode = node.findChild('simpleType', 'complexType');
  const [type = findInheritedType(context, node)] = inlineNode
    ? [context.getType(inlineNode)]
    : resolveTypes(context, node, 'type');
  checkNotationIsEnumerated(node, type);
  return type.isUnknown || node.version11Constructs?.has('alternative') ? UNKNOWN_TYPE : type;
}

function findInheritedType(context: CompileContext, node: SchemaNode): TypeDefinition {
  const [headNode] = findHeadNodes(context, node);
  return headNode ? context.getElementType(headNode) : ANY_TYPE;
}

function findHeadNodes(context: CompileContext, node: SchemaNode): SchemaNode[] {
  if (node.attributes.substitutionGroup === undefined) return [];
  const names = node.getReferences('substitutionGroup');
  if (names.length !== 1) {
    const message = 'The attribute substitutionGroup must name exactly one element in XSD 1.0.';
    reportVersion11Usage(node, 'several substitution groups', message);
  }
  return names.flatMap(
    name => context.findDefinition('element', name, node, 'substitutionGroup') ?? [],
  );
}

function checkElementValue(node: SchemaNode, { type, valueConstraint }: ElementDeclaration): void {
  if (!valueConstraint) return;
  const valueType = getValueType(type);
  if (valueType) return checkValueConstraint(node, valueType, valueConstraint);
  if (type.kind === 'complex' && type.isMixed && type.particle && isEmptiable(type.particle)) {
    return;
  }
  const message = 'Only an element that can hold text alone may have a default or fixed value.';
  node.reportFault('schema-invalid-declaration', message);
}

function checkSubstitution(node: SchemaNode, element: ElementDeclaration): void {
  for (const head of element.substitutionHeads) {
    if (isDerivedFrom(element.type, head.type, head.final)) continue;
    const reason = isDerivedFrom(element.type, head.type)
      ? `${head.localName} is final`
      : `its type is not derived from the type of ${head.localName}`;
    const message = `The element ${element.localName} cannot substitute for ${head.localName}: ${reason}.`;
    node.reportFault('schema-invalid-declaration', message, 'substitutionGroup');
  }
}

/** Adds `element` to the substitutes of each direct or indirect head that does not block it. */
export function joinSubstitutionGroups(element: ElementDeclaration): void {
  if (element.substitutionHeads.length === 0) return;
  const heads = new Set(element.substitutionHeads);
  for (const head of heads) {
    if (canSubstitute(element, head)) head.substitutes.push(element);
    for (const outerHead of head.substitutionHeads) heads.add(outerHead);
  }
}

/** Substitution Group OK (Part 1, 3.3.6). */
function canSubstitute(element: ElementDeclaration, head: ElementDeclaration): boolean {
  if (head.block.includes('substitution')) return false;
  const blocked = new Set(head.block);
  for (let type = element.type; type !== head.type && type.base; type = type.base) {
    for (const derivation of getBlockedDerivations(type.base)) blocked.add(derivation);
  }
  return isDerivedFrom(element.type, head.type, [...blocked]);
}
