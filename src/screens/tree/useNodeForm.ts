import { useRef, useState } from 'react';
import type { NodeAction } from '../../engine/tree/nodeActions';
import type { FieldError } from '../../engine/tree/treeService';
import { useRunCommand } from '../../store/hooks';
import { editSelectedNode } from '../../store/tree/treeCommands';

interface NodeForm {
  readonly submitAction: (action: NodeAction) => void;
  readonly getFieldError: (field: string) => string | undefined;
}

/** Submits an edit of the selected node. The engine holds the rules and names the field at fault. */
export function useNodeForm(onApplied: () => void): NodeForm {
  const run = useRunCommand();
  const [error, setError] = useState<FieldError | null>(null);
  const isSubmitting = useRef(false);
  return {
    submitAction(action) {
      if (isSubmitting.current) return;
      isSubmitting.current = true;
      run(async dispatch => {
        try {
          const fieldError = await dispatch(editSelectedNode(action));
          setError(fieldError);
          if (!fieldError) onApplied();
        } finally {
          isSubmitting.current = false;
        }
      });
    },
    getFieldError: field => (error?.field === field ? error.message : undefined),
  };
}
