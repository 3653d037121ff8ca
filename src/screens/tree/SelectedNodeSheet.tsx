import { type ComponentType, type ReactElement, useCallback, useEffect } from 'react';
import type { NodeAnchor } from '../../engine/nodeAnchor';
import type { NodeDetails } from '../../engine/tree/nodeDetails';
import { useAppSelector, useServices } from '../../store/hooks';
import type { ClosableProps } from '../../ui/Sheet';
import { useAsyncResult } from '../../ui/useAsyncResult';

export interface NodeSheetProps extends ClosableProps {
  readonly anchor: NodeAnchor;
  readonly node: NodeDetails;
}

interface SelectedNodeSheetProps extends ClosableProps {
  readonly Content: ComponentType<NodeSheetProps>;
}

/** Loads the selected node for a sheet about it, and closes if the node is gone. */
export function SelectedNodeSheet({
  Content,
  onClose,
}: SelectedNodeSheetProps): ReactElement | null {
  const { engine } = useServices();
  const anchor = useAppSelector(state => state.tree.selectedNode);
  const loadNode = useCallback(
    async () => anchor && engine.call.describeNode(anchor),
    [anchor, engine],
  );
  const { value: node, hasFailed } = useAsyncResult(loadNode);

  useEffect(() => {
    if (node === null || hasFailed) onClose();
  }, [hasFailed, node, onClose]);

  return node && anchor ? <Content anchor={anchor} node={node} onClose={onClose} /> : null;
}
