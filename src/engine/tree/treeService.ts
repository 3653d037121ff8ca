import { exportJson } from '../../xml/export/exportJson';
import { DOCUMENT_NODE, NO_NODE, type NodeTable } from '../../xml/nodeTable';
import type { TextChange } from '../../xml/textChange';
import type { Schema } from '../../xsd';
import type { EngineContext } from '../engineContext';
import { createAnchor, findAnchoredNode, type NodeAnchor } from '../nodeAnchor';
import { checkWellFormedness, FormError } from './formChecks';
import {
  computeNodeChanges,
  type InsertPosition,
  type NodeAction,
  suggestElements,
} from './nodeActions';
import { describeNode, type NodeDetails } from './nodeDetails';
import type { TreeExpansion } from './treeExpansion';
import { describeRow, type TreeRow } from './treeRow';
import { VisibleRows } from './visibleRows';
import { createRowPage, type RowPage } from '../rowPage';

export interface FieldError {
  readonly field: string;
  readonly message: string;
}

type NodeEditResult = { readonly changes: TextChange[] } | { readonly error: FieldError };

export interface RevealedNode {
  readonly expansion: TreeExpansion;
  readonly rowIndex: number;
}

/** A method that takes an anchor returns null if the node is gone or the text is not well-formed. */
export interface TreeService {
  getTreeRows(expansion: TreeExpansion, firstRow: number, rowCount: number): RowPage<TreeRow>;
  /** The element, comment or instruction at `offset` in the text. */
  findNodeAt(offset: number): NodeAnchor | null;
  revealNode(anchor: NodeAnchor, expansion: TreeExpansion): RevealedNode | null;
  describeNode(anchor: NodeAnchor): NodeDetails | null;
  getNodeXml(anchor: NodeAnchor): string | null;
  getNodeText(anchor: NodeAnchor): string | null;
  suggestElementNames(anchor: NodeAnchor, position: InsertPosition): string[] | null;
  editNode(anchor: NodeAnchor, action: NodeAction): NodeEditResult | null;
  /** With a null anchor, exports the whole document. */
  exportJson(anchor: NodeAnchor | null): Promise<string | null> | null;
}

export function createTreeService(context: EngineContext): TreeService {
  const cachedRows = new WeakMap<NodeTable, { key: string; rows: VisibleRows }>();

  function getVisibleRows(table: NodeTable, expansion: TreeExpansion): VisibleRows {
    const key = JSON.stringify(expansion);
    const cached = cachedRows.get(table);
    const rows = cached?.key === key ? cached.rows : new VisibleRows(table, expansion);
    cachedRows.set(table, { key, rows });
    return rows;
  }

  function readNode<Result>(
    anchor: NodeAnchor | null,
    read: (table: NodeTable, node: number, schema: Schema | undefined) => Result,
  ): Result | null {
    const { table, fatalError } = context.document.getSnapshot().parseResult;
    const node = anchor ? findAnchoredNode(table, anchor) : DOCUMENT_NODE;
    return fatalError || node === NO_NODE
      ? null
      : read(table, node, context.document.schemas?.schema);
  }

  return {
    getTreeRows(expansion, firstRow, rowCount) {
      const { table } = context.document.getSnapshot();
      const rows = getVisibleRows(table, expansion);
      return createRowPage(rows.count, firstRow, rowCount, rowIndex =>
        describeRow(table, rows, rowIndex),
      );
    },
    findNodeAt: offset =>
      readNode(null, table => {
        const found = table.findNodeAt(offset);
        if (found === DOCUMENT_NODE) return null;
        return createAnchor(table, table.isCharacterData(found) ? table.getParent(found) : found);
      }),
    revealNode: (anchor, currentExpansion) =>
      readNode(anchor, (table, node) => {
        const expansion = getVisibleRows(table, currentExpansion).createRevealingExpansion(node);
        return { expansion, rowIndex: getVisibleRows(table, expansion).findRowIndex(node) };
      }),
    describeNode: anchor => readNode(anchor, describeNode),
    getNodeXml: anchor => readNode(anchor, (table, node) => table.getSource(node)),
    getNodeText: anchor => readNode(anchor, (table, node) => table.getTextContent(node)),
    suggestElementNames: (anchor, position) =>
      readNode(anchor, (table, node, schema) =>
        suggestElements(table, node, position, schema).map(({ qualifiedName }) => qualifiedName),
      ),
    editNode: (anchor, action) =>
      readNode(anchor, (table, node, schema) => {
        try {
          if (table.isFromEntity(node)) return { changes: [] };
          const changes = computeNodeChanges(table, node, action, schema);
          checkWellFormedness(context.document.getSnapshot().parseResult, changes);
          return { changes };
        } catch (error) {
          if (!(error instanceof FormError)) throw error;
          return { error: { field: error.field, message: error.message } };
        }
      }),
    exportJson: anchor =>
      readNode(anchor, (table, node) => context.runTask(exportJson(table, node))),
  };
}
