import { NO_ATTRIBUTE, type NodeTable } from '../nodeTable';

/** One string that a search looks in. */
export interface Field {
  readonly node: number;
  /** NO_ATTRIBUTE for the name or the value of the node itself. */
  readonly attribute: number;
  /** `source` is the whole text of a document that is not well-formed. */
  readonly part: 'name' | 'value' | 'source';
}

/** The decoded text of `field`. */
export function getFieldText(table: NodeTable, { node, attribute, part }: Field): string {
  if (part === 'source') return table.text;
  if (attribute === NO_ATTRIBUTE) {
    return part === 'name' ? table.getName(node).qualifiedName : table.getValue(node);
  }
  return part === 'name'
    ? table.getAttributeName(attribute).qualifiedName
    : table.getAttributeValue(attribute);
}
