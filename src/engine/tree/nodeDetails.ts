import { findVisibleSibling, type Side } from '../../xml/edits/structureEdits';
import { DOCUMENT_NODE, NO_NODE, NodeKind, type NodeTable } from '../../xml/nodeTable';
import { hasRepeatingChildren } from '../../xml/table/recordTable';
import type { TextRange } from '../../xml/textChange';
import { getNodePath } from '../../xml/xpath/nodePath';
import { listValueCompletions, type Schema } from '../../xsd';
import { getTreeNodeKind, type TreeNodeKind } from './treeRow';

/** A native text field slows down on more than this. */
const MAX_EDITABLE_LENGTH = 20_000;

export interface EditableValue {
  /** Cut off if it is too long to edit. */
  readonly value: string;
  /** The schema's enumeration, if it has one. */
  readonly choices: string[];
  readonly readOnlyReason: string | null;
}

export interface AttributeDetails extends EditableValue {
  readonly name: string;
}

export interface NodeDetails {
  readonly kind: TreeNodeKind;
  readonly name: string;
  readonly path: string;
  readonly range: TextRange;
  readonly attributes: AttributeDetails[];
  /** Null for an element that holds more than one piece of text. */
  readonly text: EditableValue | null;
  readonly readOnlyReason: string | null;
  readonly isTopLevel: boolean;
  readonly canMoveUp: boolean;
  readonly canMoveDown: boolean;
  readonly hasRepeatingChildren: boolean;
}

function explainEntity(source: string): string | null {
  const reference = /&(?!#|(?:lt|gt|amp|quot|apos);)[^;]*;/.exec(source)?.[0];
  return reference === undefined
    ? null
    : `This comes from the entity ${reference}, so it can be changed only in the source.`;
}

function describeValue(
  value: string,
  choices: string[],
  readOnlyReason: string | null,
): EditableValue {
  if (value.length <= MAX_EDITABLE_LENGTH) return { value, choices, readOnlyReason };
  return {
    value: `${value.slice(0, MAX_EDITABLE_LENGTH)}…`,
    choices,
    readOnlyReason: 'This is too long to show in full or to change here. Use the source.',
  };
}

/** The node that holds the value of `node`: itself if it has no children, else its only text. */
export function findValueNode(table: NodeTable, node: number): number {
  const descendantCount = table.getSubtreeEnd(node) - node - 1;
  if (descendantCount === 0) return node;
  return descendantCount === 1 && table.isCharacterData(node + 1) ? node + 1 : NO_NODE;
}

/** The sibling that `node` would change places with, or NO_NODE. */
export function findSwapTarget(table: NodeTable, node: number, side: Side): number {
  // At the top level, a move could put the root element before the DOCTYPE.
  if (table.getParent(node) === DOCUMENT_NODE) return NO_NODE;
  const sibling = findVisibleSibling(table, node, side);
  return sibling === NO_NODE || table.isFromEntity(sibling) ? NO_NODE : sibling;
}

export function describeNode(
  table: NodeTable,
  node: number,
  schema: Schema | undefined,
): NodeDetails {
  const kind = getTreeNodeKind(table, node);
  const getSource = ({ start, end }: TextRange): string => table.text.slice(start, end);
  const listChoices = (attributeName: string | null): string[] => {
    if (!schema || kind === 'comment' || kind === 'pi') return [];
    const element = kind === 'element' ? node : table.getParent(node);
    return listValueCompletions(schema, table, element, attributeName).map(({ value }) => value);
  };

  const attributes: AttributeDetails[] = [];
  for (
    let attribute = table.getFirstAttribute(node);
    attribute < table.getAttributeEnd(node);
    attribute++
  ) {
    const name = table.getAttributeName(attribute).qualifiedName;
    const reason = table.isAttributeDefaulted(attribute)
      ? 'This is a default from the DTD.'
      : explainEntity(getSource(table.getAttributeValueRange(attribute)));
    attributes.push({
      name,
      ...describeValue(table.getAttributeValue(attribute), listChoices(name), reason),
    });
  }

  const valueNode = findValueNode(table, node);
  const mayHoldReference =
    table.getKind(valueNode) === NodeKind.Text || table.isFromEntity(valueNode);
  const textReason = mayHoldReference ? explainEntity(getSource(table.getRange(valueNode))) : null;
  return {
    kind,
    name: table.getName(node).qualifiedName,
    path: getNodePath(table, node),
    range: table.getRange(node),
    attributes,
    text:
      valueNode === NO_NODE
        ? null
        : describeValue(table.getValue(valueNode), listChoices(null), textReason),
    readOnlyReason: table.isFromEntity(node)
      ? explainEntity(getSource(table.getRange(node)))
      : null,
    isTopLevel: table.getParent(node) === DOCUMENT_NODE,
    canMoveUp: findSwapTarget(table, node, 'before') !== NO_NODE,
    canMoveDown: findSwapTarget(table, node, 'after') !== NO_NODE,
    hasRepeatingChildren: hasRepeatingChildren(table, node),
  };
}
