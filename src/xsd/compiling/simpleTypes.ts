import { ANY_SIMPLE_TYPE, createListType, UNKNOWN_SIMPLE_TYPE } from '../datatypes/builtInTypes';
import { deriveSimpleType, type SimpleType } from '../datatypes/simpleType';
import type { SchemaNode } from '../loading/schemaNode';
import {
  checkNotFinal,
  checkSingleTypeSource,
  readDerivations,
  resolveSimpleTypes,
} from './commonProperties';
import type { CompileContext } from './compileContext';
import { restrictSimpleType } from './facets';

const MAX_UNION_SIZE = 1000;

export function compileSimpleType(context: CompileContext, node: SchemaNode): SimpleType {
  const type = compileDerivation(context, node.findChild('restriction', 'list', 'union'));
  return deriveSimpleType(type, {
    source: node,
    base: type.base,
    name: node.getGlobalName(),
    final: readDerivations(node, 'final'),
  });
}

function compileDerivation(context: CompileContext, node: SchemaNode | undefined): SimpleType {
  switch (node?.name) {
    case 'restriction':
      return compileRestriction(context, node);
    case 'list':
      return compileList(context, node);
    case 'union':
      return compileUnion(context, node);
    default:
      return UNKNOWN_SIMPLE_TYPE;
  }
}

function resolveRequiredTypes(
  context: CompileContext,
  node: SchemaNode,
  attributeName: string,
): SimpleType[] {
  const types = resolveSimpleTypes(context, node, attributeName);
  if (types.length > 0) return types;
  node.reportFault(
    'schema-syntax',
    `${node.tag} needs the attribute ${attributeName} or a simpleType.`,
  );
  return [UNKNOWN_SIMPLE_TYPE];
}

function compileRestriction(context: CompileContext, node: SchemaNode): SimpleType {
  checkSingleTypeSource(node, 'base');
  const [base] = resolveRequiredTypes(context, node, 'base');
  checkNotFinal(node, base, 'restriction');
  if (base === ANY_SIMPLE_TYPE) {
    const message = 'anySimpleType cannot be restricted. Use a built-in type such as string.';
    node.reportFault('schema-invalid-derivation', message, 'base');
    return UNKNOWN_SIMPLE_TYPE;
  }
  return restrictSimpleType(context, node, base);
}

function compileList(context: CompileContext, node: SchemaNode): SimpleType {
  checkSingleTypeSource(node, 'itemType');
  const [itemType] = resolveRequiredTypes(context, node, 'itemType');
  checkNotFinal(node, itemType, 'list');
  if (expandUnions(itemType).some(type => type.itemType ?? type === ANY_SIMPLE_TYPE)) {
    const message = 'The items of a list must be single values, not lists.';
    node.reportFault('schema-invalid-derivation', message, 'itemType');
    return UNKNOWN_SIMPLE_TYPE;
  }
  return itemType.isUnknown ? UNKNOWN_SIMPLE_TYPE : createListType(itemType);
}

function compileUnion(context: CompileContext, node: SchemaNode): SimpleType {
  const memberTypes = resolveRequiredTypes(context, node, 'memberTypes');
  for (const member of memberTypes) checkNotFinal(node, member, 'union');
  if (memberTypes.some(member => member.isUnknown)) return UNKNOWN_SIMPLE_TYPE;
  if (memberTypes.flatMap(expandUnions).length > MAX_UNION_SIZE) {
    node.reportFault('schema-limit', `A union may have at most ${MAX_UNION_SIZE} member types.`);
    return UNKNOWN_SIMPLE_TYPE;
  }
  return deriveSimpleType(ANY_SIMPLE_TYPE, { memberTypes });
}

/** `type` and its members at every depth. */
function expandUnions(type: SimpleType): SimpleType[] {
  return [type, ...(type.memberTypes?.flatMap(expandUnions) ?? [])];
}
