import {
  appendChild,
  deleteNode,
  duplicateNode,
  insertSibling,
  swapNodes,
} from '../../xml/edits/structureEdits';
import { NO_NODE, type NodeTable } from '../../xml/nodeTable';
import type { TextChange } from '../../xml/textChange';
import { listElementCompletions, type NameCompletion, type Schema } from '../../xsd';
import { listUsedChildElements } from '../completion/documentUsage';
import { checkName } from './formChecks';
import { findSwapTarget } from './nodeDetails';
import { type NodeUpdate, updateNode } from './updateNode';

export type InsertPosition = 'child' | 'sibling';

export type NodeAction =
  | ({ readonly type: 'update' } & NodeUpdate)
  | { readonly type: 'add'; readonly position: InsertPosition; readonly name: string }
  | { readonly type: 'duplicate' | 'moveUp' | 'moveDown' | 'delete' };

/** The elements that could become the last child, or the next sibling, of `node`. */
export function suggestElements(
  table: NodeTable,
  node: number,
  position: InsertPosition,
  schema: Schema | undefined,
): NameCompletion[] {
  const parent = position === 'child' ? node : table.getParent(node);
  const offset = table.getEnd(node);
  return schema
    ? listElementCompletions(schema, table, parent, { start: offset, end: offset })
    : listUsedChildElements(table, table.getName(parent).qualifiedName);
}

/** @throws FormError */
export function computeNodeChanges(
  table: NodeTable,
  node: number,
  action: NodeAction,
  schema: Schema | undefined,
): TextChange[] {
  switch (action.type) {
    case 'update':
      return updateNode(table, node, action);
    case 'add': {
      const { position, name } = action;
      const parent = position === 'child' ? node : table.getParent(node);
      const suggestion = suggestElements(table, node, position, schema).find(
        ({ qualifiedName }) => qualifiedName === name,
      );
      // The template that a schema gives declares any prefix that it needs.
      if (!schema || !suggestion)
        checkName('name', name, prefix => table.lookupNamespace(parent, prefix) !== undefined);
      const template = suggestion?.template ?? `<${name}></${name}>`;
      return [
        position === 'child'
          ? appendChild(table, node, template)
          : insertSibling(table, node, 'after', template),
      ];
    }
    case 'duplicate':
      return [duplicateNode(table, node)];
    case 'delete':
      return [deleteNode(table, node)];
    case 'moveUp':
    case 'moveDown': {
      const sibling = findSwapTarget(table, node, action.type === 'moveUp' ? 'before' : 'after');
      return sibling === NO_NODE
        ? []
        : swapNodes(table, Math.min(node, sibling), Math.max(node, sibling));
    }
  }
}
