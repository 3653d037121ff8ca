import type { TypeDefinition, ValueConstraint } from '../components';
import { getBuiltInType, UNKNOWN_SIMPLE_TYPE } from '../datatypes/builtInTypes';
import { findValueFault } from '../datatypes/checkValue';
import type { Derivation, SimpleType } from '../datatypes/simpleType';
import type { SchemaNode } from '../loading/schemaNode';
import {
  reportVersion11Construct,
  reportVersion11Usage,
  VERSION_11_TYPES,
} from '../loading/versioning';
import { type ExpandedName, XSD_NAMESPACE } from '../names';
import { describeType, findPredefinedType } from '../typeHierarchy';
import { capitalizeText } from '../wording';
import type { CompileContext } from './compileContext';

const DERIVATIONS: Record<'block' | 'final', readonly Derivation[]> = {
  block: ['extension', 'restriction', 'substitution'],
  final: ['extension', 'restriction', 'list', 'union'],
};

/** The types that an attribute of `node` names. An undefined one becomes an unknown type. */
export function resolveTypes(
  context: CompileContext,
  node: SchemaNode,
  attributeName: string,
): TypeDefinition[] {
  if (node.attributes[attributeName] === undefined) {
    return node.hasAttribute(attributeName) ? [UNKNOWN_SIMPLE_TYPE] : [];
  }
  return node.getReferences(attributeName).map(name => {
    const predefinedType = findPredefinedType(name) ?? findVersion11Substitute(node, name);
    if (predefinedType) return predefinedType;
    const definition = context.findDefinition('type', name, node, attributeName);
    return definition ? context.getType(definition) : UNKNOWN_SIMPLE_TYPE;
  });
}

function findVersion11Substitute(node: SchemaNode, name: ExpandedName): SimpleType | undefined {
  const substitute = name.namespaceUri === XSD_NAMESPACE && VERSION_11_TYPES.get(name.localName);
  if (!substitute) return undefined;
  reportVersion11Construct(node, name.localName);
  return getBuiltInType(substitute);
}

/** The simple types that an attribute of `node` names, followed by those that `node` contains. */
export function resolveSimpleTypes(
  context: CompileContext,
  node: SchemaNode,
  attributeName: string,
): SimpleType[] {
  const namedTypes = resolveTypes(context, node, attributeName).map(type => {
    if (type.kind === 'simple') return type;
    const message = `A simple type is needed here, but ${describeType(type)} is complex.`;
    node.reportFault('schema-invalid-derivation', message, attributeName);
    return UNKNOWN_SIMPLE_TYPE;
  });
  const inlineNodes = node.children.filter(child => child.name === 'simpleType');
  return [...namedTypes, ...inlineNodes.map(child => context.getSimpleType(child))];
}

export function checkSingleTypeSource(node: SchemaNode, attributeName: string): void {
  if (!node.hasAttribute(attributeName) || !node.findChild('simpleType', 'complexType')) return;
  const message = `${node.tag} cannot have both the attribute ${attributeName} and a type of its own.`;
  node.reportFault('schema-syntax', message, attributeName);
}

/** Reads `block` or `final`, or else the schema's default for it. */
export function readDerivations(
  node: SchemaNode,
  attributeName: 'block' | 'final',
): readonly Derivation[] {
  const value = node.attributes[attributeName] ?? node.root.attributes[`${attributeName}Default`];
  if (!value) return [];
  return DERIVATIONS[attributeName].filter(
    derivation => value === '#all' || value.includes(derivation),
  );
}

export function checkNotFinal(
  node: SchemaNode,
  base: TypeDefinition,
  derivation: Derivation,
): void {
  if (!base.final.includes(derivation)) return;
  const message = `${capitalizeText(describeType(base))} is final: it forbids derivation by ${derivation}.`;
  node.reportFault('schema-invalid-derivation', message, 'base');
}

/** The name that an xs:element or xs:attribute declares. */
export function readDeclaredName(node: SchemaNode): ExpandedName {
  const { name: localName = '', form, targetNamespace } = node.attributes;
  if (targetNamespace !== undefined) {
    const message = `The attribute targetNamespace is not allowed on ${node.tag} in XSD 1.0.`;
    reportVersion11Usage(node, `targetNamespace on a local ${node.name}`, message);
    return { localName, namespaceUri: targetNamespace };
  }
  const isGlobal = node.parent === node.root || node.parent?.name === 'override';
  const isQualified =
    isGlobal || (form ?? node.root.attributes[`${node.name}FormDefault`]) === 'qualified';
  return { localName, namespaceUri: isQualified ? node.document.targetNamespace : '' };
}

/** Checks that a local xs:element or xs:attribute either declares a name or refers to one. */
export function checkNameOrReference(
  node: SchemaNode,
  declarationAttributes: readonly string[],
): void {
  if (!node.hasAttribute('ref')) {
    if (node.hasAttribute('name')) return;
    return node.reportFault('schema-syntax', `${node.tag} needs the attribute name or ref.`);
  }
  for (const name of declarationAttributes.filter(each => each in node.attributes)) {
    node.reportFault('schema-syntax', `${node.tag} cannot have both ref and ${name}.`, name);
  }
  for (const child of node.children) {
    child.reportFault('schema-syntax', `${node.tag} cannot have both ref and ${child.tag}.`);
  }
}

export function readValueConstraint(node: SchemaNode): ValueConstraint | null {
  const { default: defaultText, fixed: fixedText } = node.attributes;
  const text = fixedText ?? defaultText;
  if (text === undefined) return null;
  if (fixedText !== undefined && defaultText !== undefined) {
    node.reportFault('schema-syntax', `${node.tag} cannot have both default and fixed.`, 'default');
  }
  return { text, isFixed: fixedText !== undefined, lookupNamespace: node.lookupNamespace };
}

export function checkValueConstraint(
  node: SchemaNode,
  type: SimpleType,
  constraint: ValueConstraint,
): void {
  const attributeName = constraint.isFixed ? 'fixed' : 'default';
  const message =
    type.builtIn.name === 'ID'
      ? `An ID cannot have a ${attributeName} value.`
      : findValueFault(type, constraint.text, constraint.lookupNamespace)?.describe(
          `the ${attributeName} value`,
        );
  if (message) node.reportFault('schema-invalid-declaration', message, attributeName);
}

export function checkNotationIsEnumerated(node: SchemaNode, type: TypeDefinition): void {
  if (type.kind === 'simple' && type.builtIn.name === 'NOTATION' && !type.facets.enumeration) {
    const message = 'NOTATION can be used only through a type that enumerates its values.';
    node.reportFault('schema-invalid-declaration', message, 'type');
  }
}
