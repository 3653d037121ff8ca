import { createSingleParticle } from './automaton/particle';
import {
  ANY_ELEMENTS,
  type AttributeDeclaration,
  type ComplexType,
  type ElementDeclaration,
  LAX_WILDCARD,
  type Schema,
  type TypeDefinition,
  type ValueConstraint,
} from './components';
import { findBuiltInType } from './datatypes/builtInTypes';
import { getValueKey } from './datatypes/checkValue';
import type { Derivation, SimpleType } from './datatypes/simpleType';
import { type ExpandedName, XSD_NAMESPACE } from './names';

export const ANY_TYPE: ComplexType = {
  kind: 'complex',
  name: { localName: 'anyType', namespaceUri: XSD_NAMESPACE },
  source: null,
  base: null,
  derivation: 'restriction',
  isAbstract: false,
  block: [],
  final: [],
  attributeUses: new Map(),
  attributeWildcard: LAX_WILDCARD,
  valueType: null,
  particle: createSingleParticle(ANY_ELEMENTS),
  isMixed: true,
  hasOpenContent: false,
  isUnknown: false,
};

export const UNKNOWN_TYPE: ComplexType = { ...ANY_TYPE, name: null, isUnknown: true };

export function findPredefinedType(name: ExpandedName): TypeDefinition | undefined {
  if (name.namespaceUri !== XSD_NAMESPACE) return undefined;
  return name.localName === 'anyType' ? ANY_TYPE : findBuiltInType(name.localName);
}

export function findType(schema: Schema, name: ExpandedName): TypeDefinition | undefined {
  return findPredefinedType(name) ?? schema.types.get(name);
}

/** The type of the text of an element of `type`. Null unless its content is simple. */
export function getValueType(type: TypeDefinition): SimpleType | null {
  return type.kind === 'simple' ? type : type.valueType;
}

/** The value key of a default or fixed value. Mixed content compares as text. */
export function getConstraintKey(type: TypeDefinition, constraint: ValueConstraint): string {
  const valueType = getValueType(type);
  if (!valueType) return constraint.text;
  return getValueKey(valueType, constraint.text, constraint.lookupNamespace);
}

export function getBlockedDerivations(type: TypeDefinition): readonly Derivation[] {
  return type.kind === 'complex' ? type.block : [];
}

/** Type Derivation OK (Part 1, 3.4.6 and 3.14.6), with no step that uses a `blocked` method. */
export function isDerivedFrom(
  type: TypeDefinition,
  ancestor: TypeDefinition,
  blocked: readonly Derivation[] = [],
): boolean {
  if (ancestor.isUnknown) return true;
  let step: TypeDefinition | null = type;
  for (; step; step = step.base) {
    if (step === ancestor || step.isUnknown) return true;
    if (blocked.includes(step.kind === 'complex' ? step.derivation : 'restriction')) break;
  }
  if (ancestor.kind === 'complex') return ancestor === ANY_TYPE && step === null;
  if (!ancestor.memberTypes || blocked.includes('restriction')) return false;
  return ancestor.memberTypes.some(member => isDerivedFrom(type, member, blocked));
}

export function describeType({ name }: TypeDefinition): string {
  return name ? `the type ${name.localName}` : 'an anonymous type';
}

type ValueDeclaration = Pick<ElementDeclaration, 'type' | 'valueConstraint'>;

/** False when `base` has a fixed value and `derived` does not fix the same one. */
export function keepsFixedValue(derived: ValueDeclaration, base: ValueDeclaration): boolean {
  if (!base.valueConstraint?.isFixed) return true;
  if (!derived.valueConstraint?.isFixed) return false;
  return (
    getConstraintKey(derived.type, derived.valueConstraint) ===
    getConstraintKey(derived.type, base.valueConstraint)
  );
}

/** Whether the xsi:type of an element with `declaration`, or with none, may name `type`. */
export function isInstanceType(
  type: TypeDefinition,
  declaration: ElementDeclaration | null,
): boolean {
  if (type.kind === 'complex' && type.isAbstract) return false;
  if (!declaration) return true;
  return isDerivedFrom(type, declaration.type, [
    ...declaration.block,
    ...getBlockedDerivations(declaration.type),
  ]);
}

export function listInstanceTypes(
  schema: Schema,
  declaration: ElementDeclaration | null,
): TypeDefinition[] {
  return schema.types
    .listValues()
    .filter(type => !type.isUnknown && isInstanceType(type, declaration));
}

/** The documentation of a declaration, or else that of its type. */
export function readDocumentation({
  source,
  type,
}: ElementDeclaration | AttributeDeclaration): string | null {
  return source.readDocumentation() ?? type.source?.readDocumentation() ?? null;
}
