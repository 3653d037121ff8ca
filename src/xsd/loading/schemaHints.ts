import type { NodeTable } from '../../xml/nodeTable';
import type { TextRange } from '../../xml/textChange';
import { collapseWhitespace, splitList } from '../datatypes/whitespace';
import { XSI_NAMESPACE } from '../names';

export interface SchemaHint {
  /** Empty for xsi:noNamespaceSchemaLocation. */
  readonly namespace: string;
  readonly schemaLocation: string;
  /** The value of the attribute that gives the hint. */
  readonly range: TextRange;
}

/** The distinct xsi:schemaLocation and xsi:noNamespaceSchemaLocation hints, in document order. */
export function readSchemaHints(table: NodeTable): SchemaHint[] {
  const hints = new Map<string, SchemaHint>();
  const isXsiName = table.names.map(name => name.namespaceUri === XSI_NAMESPACE);
  const attributeCount = table.getAttributeEnd(table.nodeCount - 1);
  for (let attribute = 0; attribute < attributeCount; attribute++) {
    if (!isXsiName[table.getAttributeNameId(attribute)]) continue;
    const items = readHintItems(table, attribute);
    for (let index = 0; index + 1 < items.length; index += 2) {
      const [namespace, schemaLocation] = items.slice(index, index + 2);
      const key = `${namespace} ${schemaLocation}`;
      if (schemaLocation === '' || hints.has(key)) continue;
      hints.set(key, { namespace, schemaLocation, range: table.getAttributeValueRange(attribute) });
    }
  }
  return [...hints.values()];
}

/** Namespaces and locations in turn. */
function readHintItems(table: NodeTable, attribute: number): string[] {
  switch (table.getAttributeName(attribute).localName) {
    case 'schemaLocation':
      return splitList(table.getAttributeValue(attribute));
    case 'noNamespaceSchemaLocation':
      return ['', collapseWhitespace(table.getAttributeValue(attribute))];
    default:
      return [];
  }
}
