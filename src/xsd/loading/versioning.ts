import { isFacetName } from '../datatypes/simpleType';
import { resolveQualifiedName } from '../datatypes/textual';
import { splitList } from '../datatypes/whitespace';
import { type ExpandedName, XSD_NAMESPACE } from '../names';
import { listAttributes } from '../tableQueries';
import { findPredefinedType } from '../typeHierarchy';
import type { SchemaNode } from './schemaNode';

const VERSIONING_NAMESPACE = 'http://www.w3.org/2007/XMLSchema-versioning';
const SUPPORTED_VERSION = 1;

export const VERSION_11_ELEMENTS: ReadonlySet<string> = new Set([
  'alternative',
  'assert',
  'assertion',
  'defaultOpenContent',
  'explicitTimezone',
  'openContent',
  'override',
]);

export const VERSION_11_ATTRIBUTES: ReadonlySet<string> = new Set([
  'defaultAttributes',
  'defaultAttributesApply',
  'inheritable',
  'notNamespace',
  'notQName',
  'xpathDefaultNamespace',
]);

/** Each built-in type of XSD 1.1, and the type of XSD 1.0 that is checked in its place. */
export const VERSION_11_TYPES: ReadonlyMap<string, string> = new Map([
  ['anyAtomicType', 'anySimpleType'],
  ['dateTimeStamp', 'dateTime'],
  ['dayTimeDuration', 'duration'],
  ['yearMonthDuration', 'duration'],
  ['error', 'anySimpleType'],
]);

/** Warns at `node` of a construct that only XSD 1.1 has, which belongs to `owner`. */
export function reportVersion11Construct(node: SchemaNode, construct: string, owner = node): void {
  node.document.usesVersion11 = true;
  (owner.version11Constructs ??= new Set()).add(construct);
  node.reportFault('not-checked', `not checked: ${construct}`);
}

/** Reports what XSD 1.0 forbids and 1.1 allows: a warning in a 1.1 document, otherwise an error. */
export function reportVersion11Usage(node: SchemaNode, construct: string, message: string): void {
  if (node.document.usesVersion11) reportVersion11Construct(node, construct);
  else node.reportFault('schema-syntax', message);
}

/** The first vc: attribute by which `node` is not meant for an XSD 1.0 processor. */
export function findExcludingAttribute(node: SchemaNode): number | undefined {
  const { table } = node;
  return listAttributes(table, node.element).find(attribute => {
    const { localName, namespaceUri } = table.getAttributeName(attribute);
    if (namespaceUri !== VERSIONING_NAMESPACE) return false;
    return isExcludedBy(node, localName, table.getAttributeValue(attribute));
  });
}

function isExcludedBy(node: SchemaNode, condition: string, value: string): boolean {
  const areAvailable = (isKnown: (name: ExpandedName) => boolean): boolean =>
    splitList(value).every(text => {
      const name = resolveQualifiedName(text, node.lookupNamespace);
      return name?.namespaceUri === XSD_NAMESPACE && isKnown(name);
    });
  switch (condition) {
    case 'minVersion':
      return Number(value) > SUPPORTED_VERSION;
    case 'maxVersion':
      return Number(value) <= SUPPORTED_VERSION;
    case 'typeAvailable':
      return !areAvailable(isKnownType);
    case 'typeUnavailable':
      return areAvailable(isKnownType);
    case 'facetAvailable':
      return !areAvailable(isKnownFacet);
    case 'facetUnavailable':
      return areAvailable(isKnownFacet);
    default:
      return false;
  }
}

function isKnownType(name: ExpandedName): boolean {
  return findPredefinedType(name) !== undefined;
}

function isKnownFacet(name: ExpandedName): boolean {
  return isFacetName(name.localName);
}
