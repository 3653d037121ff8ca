import { createSingleParticle, isEmptiable } from '../automaton/particle';
import {
  type ComplexType,
  type ContentType,
  NO_ELEMENTS,
  type TypeDefinition,
} from '../components';
import type { SimpleType } from '../datatypes/simpleType';
import type { SchemaNode } from '../loading/schemaNode';
import {
  ANY_TYPE,
  describeType,
  getValueType,
  isDerivedFrom,
  UNKNOWN_TYPE,
} from '../typeHierarchy';
import { compileAttributeSet, compileRestrictedAttributeSet } from './attributes';
import { checkNotFinal, readDerivations, resolveTypes } from './commonProperties';
import type { CompileContext } from './compileContext';
import { checkContentModel } from './constraints/contentModelConstraints';
import { findRestrictionFault } from './constraints/typeRestriction';
import { restrictSimpleType } from './facets';
import { relaxForVersion11 } from './openTypes';
import { compileParticle, createModelGroup } from './particles';

export function compileComplexType(context: CompileContext, node: SchemaNode): ComplexType {
  const contentNode = node.findChild('simpleContent', 'complexContent');
  const body = contentNode ? contentNode.findChild('extension', 'restriction') : node;
  const name = node.getGlobalName();
  if (!body) return { ...UNKNOWN_TYPE, name };
  const [base = ANY_TYPE] = resolveTypes(context, body, 'base');
  const derivation = body.name === 'extension' ? 'extension' : 'restriction';
  checkNotFinal(body, base, derivation);

  const complexBase = base.kind === 'complex' ? base : null;
  const { attributeUses, attributeWildcard } =
    derivation === 'restriction' && complexBase
      ? compileRestrictedAttributeSet(context, body, complexBase)
      : compileAttributeSet(context, body, complexBase);
  const isMixed = contentNode?.getBoolean('mixed') ?? node.getBoolean('mixed') ?? false;
  const content =
    contentNode?.name === 'simpleContent'
      ? compileSimpleContent(context, body, base)
      : compileComplexContent(context, body, base, isMixed);
  if (!content) return { ...UNKNOWN_TYPE, name };

  const type: ComplexType = {
    kind: 'complex',
    name,
    source: node,
    base,
    derivation,
    isAbstract: node.getBoolean('abstract') ?? false,
    block: readDerivations(node, 'block'),
    final: readDerivations(node, 'final'),
    attributeUses,
    attributeWildcard,
    valueType: content.valueType,
    particle: content.particle,
    isMixed: content.isMixed,
    hasOpenContent: false,
    isUnknown: false,
  };
  if (!complexBase?.hasOpenContent) context.deferCheck(() => checkComplexType(body, type, base));
  return relaxForVersion11(type, [node.root, node, body]);
}

function checkComplexType(body: SchemaNode, type: ComplexType, base: TypeDefinition): void {
  if (type.particle) checkContentModel(body, type.particle);
  if (type.derivation === 'extension' || base.kind === 'simple' || base === ANY_TYPE) return;
  const fault = findRestrictionFault(type, base);
  if (fault) reportDerivationFault(body, base, fault);
}

function reportDerivationFault(body: SchemaNode, base: TypeDefinition, reason: string): null {
  const message = `This is not a valid ${body.name} of ${describeType(base)}: ${reason}.`;
  body.reportFault('schema-invalid-derivation', message, 'base');
  return null;
}

/** Null when the content cannot be known. */
function compileSimpleContent(
  context: CompileContext,
  body: SchemaNode,
  base: TypeDefinition,
): ContentType | null {
  if (base.isUnknown) return null;
  if (body.name === 'restriction' && base.kind === 'simple') {
    return reportDerivationFault(body, base, 'a complex type can only extend a simple type');
  }
  const valueType =
    body.name === 'restriction' && base.kind === 'complex'
      ? restrictValueType(context, body, base)
      : getValueType(base);
  if (!valueType) return reportDerivationFault(body, base, 'it does not have simple content');
  return valueType.isUnknown ? null : { valueType, particle: null, isMixed: false };
}

function restrictValueType(
  context: CompileContext,
  body: SchemaNode,
  base: ComplexType,
): SimpleType | null {
  const inlineNode = body.findChild('simpleType');
  if (!inlineNode) return base.valueType && restrictSimpleType(context, body, base.valueType);
  const inlineType = context.getSimpleType(inlineNode);
  if (base.valueType && !isDerivedFrom(inlineType, base.valueType)) {
    reportDerivationFault(body, base, 'the simple type is not derived from its content type');
  }
  const allowsTextAlone =
    base.valueType ?? (base.isMixed && base.particle && isEmptiable(base.particle));
  return allowsTextAlone ? restrictSimpleType(context, body, inlineType) : null;
}

/** Null when the content cannot be known. */
function compileComplexContent(
  context: CompileContext,
  body: SchemaNode,
  base: TypeDefinition,
  isMixed: boolean,
): ContentType | null {
  const content = compileExplicitContent(context, body, isMixed);
  if (base.isUnknown) return null;
  if (base.kind === 'simple') {
    return reportDerivationFault(body, base, 'a simple base type needs simpleContent');
  }
  return body.name === 'extension' ? extendContent(body, base, content) : content;
}

function compileExplicitContent(
  context: CompileContext,
  body: SchemaNode,
  isMixed: boolean,
): ContentType {
  const node = body.findChild('group', 'all', 'choice', 'sequence');
  const particle = node && compileParticle(context, node);
  if (particle && (node.name === 'group' || node.children.length > 0 || !isEmptiable(particle))) {
    return { valueType: null, particle, isMixed };
  }
  return { valueType: null, particle: isMixed ? NO_ELEMENTS : null, isMixed };
}

function extendContent(
  body: SchemaNode,
  base: ComplexType,
  content: ContentType,
): ContentType | null {
  if (!content.particle) return base;
  if (base.valueType) {
    return reportDerivationFault(body, base, 'elements cannot be added to simple content');
  }
  if (!base.particle) return content;
  if (base.isMixed !== content.isMixed) {
    reportDerivationFault(body, base, 'either both types or neither must be mixed');
  }
  if (content.particle === NO_ELEMENTS) return base;
  const sequence = createModelGroup(body, 'sequence', [base.particle, content.particle]);
  return { ...content, particle: createSingleParticle(sequence) };
}
