import { countAttributes } from '../../xml/counts';
import { NO_ATTRIBUTE, NodeKind, type NodeTable } from '../../xml/nodeTable';
import type { TextRange } from '../../xml/textChange';
import { createAnchor, type NodeAnchor } from '../nodeAnchor';
import { countVisibleChildren, type VisibleRows } from './visibleRows';

const PREVIEW_LENGTH = 120;
const MAX_PREVIEWED_NODES = 40;
const TELLING_ATTRIBUTE_NAMES = ['id', 'name', 'key'];

export type TreeNodeKind = 'element' | 'text' | 'comment' | 'cdata' | 'pi';

const TREE_NODE_KINDS: Partial<Record<NodeKind, TreeNodeKind>> = {
  [NodeKind.Element]: 'element',
  [NodeKind.Comment]: 'comment',
  [NodeKind.Cdata]: 'cdata',
  [NodeKind.ProcessingInstruction]: 'pi',
};

export interface NodeRow {
  readonly kind: TreeNodeKind;
  readonly anchor: NodeAnchor;
  readonly depth: number;
  readonly name: string;
  readonly preview: string;
  /** The attribute that best tells the element from its siblings. */
  readonly tellingAttribute: { readonly name: string; readonly value: string } | null;
  readonly attributeCount: number;
  readonly namespaceCount: number;
  /** Null for a node without visible children. */
  readonly isExpanded: boolean | null;
  /** The text that this row stands for: the start tag if expanded, else the whole node. */
  readonly range: TextRange;
}

export interface ShowMoreRow {
  readonly kind: 'showMore';
  /** The parent. */
  readonly anchor: NodeAnchor;
  readonly depth: number;
  readonly shownCount: number;
  readonly childCount: number;
}

export type TreeRow = NodeRow | ShowMoreRow;

export function getTreeNodeKind(table: NodeTable, node: number): TreeNodeKind {
  return TREE_NODE_KINDS[table.getKind(node)] ?? 'text';
}

/** The start of `value`, on one line. */
export function abbreviateValue(value: string): string {
  const line = value
    .trimStart()
    .slice(0, 4 * PREVIEW_LENGTH)
    .replace(/\s+/g, ' ')
    .trimEnd();
  return line.length > PREVIEW_LENGTH ? `${[...line].slice(0, PREVIEW_LENGTH).join('')}…` : line;
}

/** An element previews its text, unless it only holds other elements. */
function previewNode(table: NodeTable, node: number): string {
  if (!table.hasChildElement(node)) return abbreviateValue(table.getTextContent(node));
  const end = Math.min(table.getSubtreeEnd(node), node + MAX_PREVIEWED_NODES);
  let content = '';
  let isMixed = false;
  for (let descendant = node + 1; descendant < end; descendant++) {
    if (!table.isCharacterData(descendant)) continue;
    isMixed ||=
      table.getParent(descendant) === node && table.getKind(descendant) !== NodeKind.Whitespace;
    if (content.length < 4 * PREVIEW_LENGTH) content += table.getValue(descendant);
  }
  return isMixed ? abbreviateValue(content) : '';
}

function findTellingAttribute(table: NodeTable, element: number): number {
  let bestAttribute = NO_ATTRIBUTE;
  let bestRank = Infinity;
  for (
    let attribute = table.getFirstAttribute(element);
    attribute < table.getAttributeEnd(element);
    attribute++
  ) {
    const index = TELLING_ATTRIBUTE_NAMES.indexOf(
      table.getAttributeName(attribute).localName.toLowerCase(),
    );
    const rank = index < 0 ? TELLING_ATTRIBUTE_NAMES.length : index;
    if (rank >= bestRank || table.isNamespaceDeclaration(attribute)) continue;
    bestAttribute = attribute;
    bestRank = rank;
  }
  return bestAttribute;
}

export function describeRow(table: NodeTable, rows: VisibleRows, rowIndex: number): TreeRow {
  const node = rows.nodes[rowIndex];
  const depth = rows.depths[rowIndex];
  if (node < 0) {
    const parent = ~node;
    return {
      kind: 'showMore',
      anchor: createAnchor(table, parent),
      depth,
      shownCount: rows.getChildLimit(parent),
      childCount: countVisibleChildren(table, parent),
    };
  }
  const firstAttribute = table.getFirstAttribute(node);
  const attributeEnd = table.getAttributeEnd(node);
  const attributeCount = countAttributes(table, firstAttribute, attributeEnd);
  const telling = findTellingAttribute(table, node);
  // Two whitespace rows are never adjacent, so the first two children decide.
  const hasVisibleChild =
    countVisibleChildren(table, node, Math.min(table.getSubtreeEnd(node), node + 3)) > 0;
  const isExpanded = hasVisibleChild ? rows.isExpanded(node) : null;
  const startTagEnd = isExpanded ? table.getContentRange(node)?.start : undefined;
  return {
    kind: getTreeNodeKind(table, node),
    anchor: createAnchor(table, node),
    depth,
    name: abbreviateValue(table.getName(node).qualifiedName),
    preview: previewNode(table, node),
    tellingAttribute:
      telling === NO_ATTRIBUTE
        ? null
        : {
            name: table.getAttributeName(telling).qualifiedName,
            value: abbreviateValue(table.getAttributeValue(telling)),
          },
    attributeCount,
    namespaceCount: attributeEnd - firstAttribute - attributeCount,
    isExpanded,
    range: { start: table.getStart(node), end: startTagEnd ?? table.getEnd(node) },
  };
}
