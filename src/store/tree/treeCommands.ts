import type { NodeAnchor } from '../../engine/nodeAnchor';
import type { NodeAction } from '../../engine/tree/nodeActions';
import type { NodeRow } from '../../engine/tree/treeRow';
import type { FieldError } from '../../engine/tree/treeService';
import type { TextChange } from '../../xml/textChange';
import { offerFixes } from '../check/fixCommands';
import { requestEdit } from '../document/requestEdit';
import { toastShown } from '../feedback/feedbackSlice';
import { copyText, exportText } from '../files/outputCommands';
import type { AppThunk, AsyncThunk } from '../types';
import { selectInSource } from '../view/viewCommands';
import { nodeRevealed, nodeSelected } from './treeSlice';

/** Expands the ancestors of a node, highlights it and scrolls to it. */
export function revealNode(anchor: NodeAnchor): AsyncThunk {
  return async (dispatch, getState, { engine }) => {
    const { document, tree } = getState();
    const revealed = await engine.call.revealNode(anchor, tree.expansion);
    if (revealed && getState().document.version === document.version)
      dispatch(nodeRevealed({ ...revealed, anchor }));
  };
}

export function showInTree(anchor: NodeAnchor): AsyncThunk {
  return (dispatch, _getState, { navigator }) => {
    navigator.showDocument('Tree');
    return dispatch(revealNode(anchor));
  };
}

/** Highlights a row. Beside the tree, the source selects the same text. */
export function selectRow({ anchor, range }: NodeRow): AppThunk {
  return (dispatch, getState, { editor }) => {
    dispatch(nodeSelected(anchor));
    if (getState().view.visibleTab !== 'Both') return;
    editor.setFocus(false);
    dispatch(selectInSource(range));
  };
}

export function copySelectedNode(part: 'xml' | 'txt'): AsyncThunk {
  return async (dispatch, getState, { engine }) => {
    const anchor = getState().tree.selectedNode;
    const text =
      anchor &&
      (await (part === 'xml' ? engine.call.getNodeXml(anchor) : engine.call.getNodeText(anchor)));
    if (text !== null) await dispatch(copyText(text, part));
  };
}

/** With a null anchor, exports the whole document. */
export function exportAsJson(anchor: NodeAnchor | null): AsyncThunk {
  return async (dispatch, _getState, { engine }) => {
    const { fatalIssue } = await engine.call.checkSyntax();
    if (fatalIssue) return dispatch(offerFixes('Cannot export yet', fatalIssue));
    return dispatch(exportText('json', () => engine.call.exportJson(anchor)));
  };
}

/** Edits the selected node. Resolves with what is wrong with the input, if anything. */
export function editSelectedNode(action: NodeAction): AsyncThunk<FieldError | null> {
  return async (dispatch, getState, { engine }) => {
    let error: FieldError | null = null;
    let changes: TextChange[] = [];
    const isApplied = await dispatch(
      requestEdit(async () => {
        const anchor = getState().tree.selectedNode;
        const result = anchor && (await engine.call.editNode(anchor, action));
        if (!result) throw new Error('That node is no longer in the document.');
        error = 'error' in result ? result.error : null;
        changes = 'error' in result ? [] : result.changes;
        // No field shows an error of the whole edit.
        if (error?.field === 'form') dispatch(toastShown(error.message));
        return changes.length > 0 ? { changes } : null;
      }),
    );
    if (isApplied && (action.type === 'add' || action.type === 'duplicate')) {
      const [{ from, insert }] = changes;
      await dispatch(revealNode({ start: from + insert.indexOf('<'), ordinal: 0 }));
    }
    if (!isApplied && changes.length > 0)
      return { field: 'form', message: 'The change could not be applied.' };
    return error;
  };
}
