import { NodeKind, type NodeTable } from '../../xml/nodeTable';
import type { NameCompletion } from '../../xsd';

/** A value used by more distinct strings than this is free text and not worth offering. */
const MAX_USED_VALUES = 12;
const MAX_USED_VALUE_LENGTH = 60;

/** Flags, by name id, the names that are written as `qualifiedName`. */
function flagName(table: NodeTable, qualifiedName: string): Uint8Array {
  return Uint8Array.from(table.names, name => Number(name.qualifiedName === qualifiedName));
}

function listNamesByFrequency(table: NodeTable, counts: Uint32Array): string[] {
  const names = table.names
    .filter(({ id }) => counts[id] > 0)
    .sort((left, right) => counts[right.id] - counts[left.id]);
  return [...new Set(names.map(name => name.qualifiedName))];
}

function createCompletion(
  qualifiedName: string,
  beforeCursor: string,
  afterCursor: string,
): NameCompletion {
  const template = beforeCursor + afterCursor;
  return {
    qualifiedName,
    isRequired: false,
    documentation: null,
    template,
    cursorOffset: beforeCursor.length,
  };
}

/** Calls `visit` for each attribute of the elements named `elementName`, until it returns false. */
function visitAttributes(
  table: NodeTable,
  elementName: string,
  visit: (attribute: number) => boolean,
): void {
  const isElementName = flagName(table, elementName);
  for (let node = 1; node < table.nodeCount; node++) {
    if (isElementName[table.getNameId(node)] === 0) continue;
    for (
      let attribute = table.getFirstAttribute(node);
      attribute < table.getAttributeEnd(node);
      attribute++
    ) {
      if (!visit(attribute)) return;
    }
  }
}

/** The elements that occur inside elements named `parentName`, commonest first. */
export function listUsedChildElements(table: NodeTable, parentName: string): NameCompletion[] {
  const isParentName = flagName(table, parentName);
  const counts = new Uint32Array(table.names.length);
  for (let node = table.rootElement + 1; node < table.nodeCount; node++) {
    if (
      table.getKind(node) === NodeKind.Element &&
      isParentName[table.getNameId(table.getParent(node))] === 1
    ) {
      counts[table.getNameId(node)]++;
    }
  }
  return listNamesByFrequency(table, counts).map(name =>
    createCompletion(name, `<${name}>`, `</${name}>`),
  );
}

/** The attributes that occur on elements named `elementName`, commonest first. */
export function listUsedAttributes(table: NodeTable, elementName: string): NameCompletion[] {
  const counts = new Uint32Array(table.names.length);
  visitAttributes(table, elementName, attribute => {
    counts[table.getAttributeNameId(attribute)]++;
    return true;
  });
  return listNamesByFrequency(table, counts).map(name => createCompletion(name, `${name}="`, '"'));
}

/** The values of an attribute that has only a few, as an enumeration would. */
export function listUsedValues(
  table: NodeTable,
  elementName: string,
  attributeName: string,
): string[] {
  const values = new Set<string>();
  visitAttributes(table, elementName, attribute => {
    if (table.getAttributeName(attribute).qualifiedName === attributeName)
      values.add(table.getAttributeValue(attribute));
    return values.size <= MAX_USED_VALUES;
  });
  if (values.size > MAX_USED_VALUES) return [];
  return [...values].filter(value => value !== '' && value.length <= MAX_USED_VALUE_LENGTH);
}
