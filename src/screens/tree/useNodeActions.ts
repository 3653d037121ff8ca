import type { NodeAnchor } from '../../engine/nodeAnchor';
import type { NodeDetails } from '../../engine/tree/nodeDetails';
import { copyText } from '../../store/files/outputCommands';
import { useAppDispatch, useAppSelector, useRunCommand } from '../../store/hooks';
import { copySelectedNode, editSelectedNode, exportAsJson } from '../../store/tree/treeCommands';
import { runValidation } from '../../store/validation/validationCommands';
import { targetChanged } from '../../store/validation/validationSlice';
import { openSheet, showInSource } from '../../store/view/viewCommands';
import type { Action } from '../../ui/IconAction';
import { useAppNavigation } from '../shell/navigation';

type OptionalAction = Action | false;

function keepOffered(actions: OptionalAction[]): Action[] {
  return actions.filter(action => action !== false);
}

/** The actions that read a node. */
export function useReadActions(anchor: NodeAnchor, node: NodeDetails): Action[] {
  const dispatch = useAppDispatch();
  const run = useRunCommand();
  const navigation = useAppNavigation();
  const hasSchemaSource = useAppSelector(state => state.validation.choice.source !== 'none');

  function validateElement(): void {
    dispatch(targetChanged(node.isTopLevel ? null : { ...anchor, name: node.name }));
    navigation.navigate('Validate');
    if (hasSchemaSource) run(runValidation());
  }

  return keepOffered([
    { label: 'Copy node XML', icon: 'xml', onPress: () => run(copySelectedNode('xml')) },
    { label: 'Copy path', icon: 'slash-forward', onPress: () => run(copyText(node.path)) },
    { label: 'Copy text', icon: 'format-text', onPress: () => run(copySelectedNode('txt')) },
    {
      label: 'Show in source',
      icon: 'text-search',
      onPress: () => dispatch(showInSource(node.range)),
    },
    node.hasRepeatingChildren && {
      label: 'View as table',
      icon: 'table',
      onPress: () => navigation.navigate('Table', { anchor }),
    },
    { label: 'Export as JSON', icon: 'code-json', onPress: () => run(exportAsJson(anchor)) },
    node.kind === 'element' && {
      label: 'Validate this element',
      icon: 'check-decagram-outline',
      onPress: validateElement,
    },
  ]);
}

/** The actions that change a node. */
export function useEditActions(node: NodeDetails): Action[] {
  const dispatch = useAppDispatch();
  const run = useRunCommand();
  const isElement = node.kind === 'element';
  const isRoot = isElement && node.isTopLevel;
  if (node.readOnlyReason !== null) return [];
  return keepOffered([
    {
      label: isElement ? 'Edit or rename' : 'Edit',
      icon: 'pencil-outline',
      onPress: () => dispatch(openSheet('editNode')),
    },
    isElement && {
      label: 'Add child',
      icon: 'subdirectory-arrow-right',
      onPress: () => dispatch(openSheet('addChild')),
    },
    !node.isTopLevel && {
      label: 'Add sibling',
      icon: 'playlist-plus',
      onPress: () => dispatch(openSheet('addSibling')),
    },
    !isRoot &&
      node.kind !== 'text' && {
        label: 'Duplicate',
        icon: 'content-duplicate',
        onPress: () => run(editSelectedNode({ type: 'duplicate' })),
      },
    node.canMoveUp && {
      label: 'Move up',
      icon: 'arrow-up',
      onPress: () => run(editSelectedNode({ type: 'moveUp' })),
    },
    node.canMoveDown && {
      label: 'Move down',
      icon: 'arrow-down',
      onPress: () => run(editSelectedNode({ type: 'moveDown' })),
    },
    !isRoot && {
      label: 'Delete',
      icon: 'delete-outline',
      onPress: () => run(editSelectedNode({ type: 'delete' })),
    },
  ]);
}
