import { getOrInsert } from '../../xml/collections';
import { findValueFault, getValueKey } from '../datatypes/checkValue';
import {
  BOUND_FACETS,
  type Bound,
  copyRecord,
  deriveSimpleType,
  DIGIT_FACETS,
  type EnumerationValue,
  type FacetName,
  type Facets,
  isFacetName,
  LENGTH_FACETS,
  type SimpleType,
} from '../datatypes/simpleType';
import { collapseWhitespace, type WhitespaceRule } from '../datatypes/whitespace';
import type { SchemaNode } from '../loading/schemaNode';
import { PatternSyntaxError } from '../pattern/parsePattern';
import { Pattern } from '../pattern/pattern';
import { describeType } from '../typeHierarchy';
import type { CompileContext } from './compileContext';
import { findFacetConflict } from './facetConflicts';

/** The type that the facets among the children of `restriction` derive from `base`. */
export function restrictSimpleType(
  context: CompileContext,
  restriction: SchemaNode,
  base: SimpleType,
): SimpleType {
  const facets = copyRecord(base.facets);
  const type = deriveSimpleType(base, { facets });
  if (base.isUnknown) return type;
  const nodesByFacet = groupApplicableFacets(restriction, base);
  for (const [name, nodes] of nodesByFacet) {
    if (name === 'pattern') facets.patterns = [...facets.patterns, ...compilePatterns(nodes)];
    else if (name === 'enumeration') facets.enumeration = compileEnumeration(context, nodes, base);
    else applySingleFacet(facets, name, nodes, base);
  }
  const declaredFacets = [...nodesByFacet.keys()];
  for (const [name, [node]] of nodesByFacet) {
    const conflict = findFacetConflict(name, { type, base, declaredFacets });
    if (conflict) node.reportFault('schema-invalid-facet', conflict, 'value');
  }
  return type;
}

function groupApplicableFacets(
  restriction: SchemaNode,
  base: SimpleType,
): Map<FacetName, SchemaNode[]> {
  const applicableFacets = listApplicableFacets(base);
  const nodesByFacet = new Map<FacetName, SchemaNode[]>();
  for (const node of restriction.children) {
    if (!isFacetName(node.name)) continue;
    if (applicableFacets.includes(node.name)) {
      getOrInsert(nodesByFacet, node.name, () => []).push(node);
    } else {
      node.reportFault(
        'schema-invalid-facet',
        `${node.tag} does not apply to ${describeType(base)}.`,
      );
    }
  }
  return nodesByFacet;
}

function listApplicableFacets({ memberTypes, itemType, builtIn }: SimpleType): FacetName[] {
  if (memberTypes) return ['pattern', 'enumeration'];
  const { primitiveName, valueSpace } = builtIn;
  if (!itemType && primitiveName === 'anySimpleType') return [];
  const names: FacetName[] = ['pattern', 'whiteSpace'];
  if (primitiveName !== 'boolean') names.push('enumeration');
  if (primitiveName === 'decimal') names.push(...DIGIT_FACETS);
  if ('measureLength' in valueSpace) names.push(...LENGTH_FACETS);
  if ('compareValues' in valueSpace) names.push(...BOUND_FACETS);
  return names;
}

function applySingleFacet(
  facets: Facets,
  name: Exclude<FacetName, 'pattern' | 'enumeration'>,
  [node, ...duplicates]: readonly SchemaNode[],
  base: SimpleType,
): void {
  for (const duplicate of duplicates) {
    duplicate.reportFault('schema-invalid-facet', `A restriction may have only one ${node.tag}.`);
  }
  if (node.getBoolean('fixed')) facets.fixedFacets = [...facets.fixedFacets, name];
  switch (name) {
    case 'whiteSpace':
      facets.whiteSpace = getFacetText(node) as WhitespaceRule;
      break;
    case 'minInclusive':
    case 'minExclusive':
    case 'maxInclusive':
    case 'maxExclusive':
      facets[name] = compileBound(node, base) ?? facets[name];
      break;
    default:
      facets[name] = Number(getFacetText(node));
  }
}

function getFacetText(node: SchemaNode): string {
  return node.attributes.value ?? '';
}

function checkFacetValue(node: SchemaNode, type: SimpleType): boolean {
  const fault = findValueFault(type, getFacetText(node), node.lookupNamespace);
  if (fault) node.reportFault('schema-invalid-facet', fault.describe(node.tag), 'value');
  return !fault;
}

function compileBound(node: SchemaNode, base: SimpleType): Bound | null {
  // The bounds of the base have rules of their own: an exclusive bound may be repeated.
  const facets = copyRecord(base.facets);
  for (const name of BOUND_FACETS) facets[name] = null;
  if (!checkFacetValue(node, deriveSimpleType(base, { facets }))) return null;
  const text = collapseWhitespace(getFacetText(node));
  return { text, value: base.builtIn.valueSpace.parseValue(text, node.lookupNamespace) };
}

/** One derivation step, or none if a pattern is invalid: the others are only its alternatives. */
function compilePatterns(nodes: readonly SchemaNode[]): Pattern[][] {
  const patterns = nodes.flatMap(node => {
    try {
      return new Pattern(getFacetText(node));
    } catch (error) {
      if (!(error instanceof PatternSyntaxError)) throw error;
      node.reportFault(
        'schema-invalid-facet',
        `The pattern is not valid: ${error.message}.`,
        'value',
      );
      return [];
    }
  });
  return patterns.length === nodes.length ? [patterns] : [];
}

function compileEnumeration(
  context: CompileContext,
  nodes: readonly SchemaNode[],
  base: SimpleType,
): Map<string, EnumerationValue> {
  const enumeration = new Map<string, EnumerationValue>();
  for (const node of nodes) {
    if (checkFacetValue(node, base) && base.builtIn.name === 'NOTATION') {
      for (const name of node.getReferences('value')) {
        context.findDefinition('notation', name, node, 'value');
      }
    }
    const text = getFacetText(node);
    enumeration.set(getValueKey(base, text, node.lookupNamespace), { text, source: node });
  }
  return enumeration;
}
