import { checkCompleted } from '../check/checkSlice';
import { selectionChanged } from '../document/documentSlice';
import type { StartListening } from '../types';
import { revealNode } from './treeCommands';

const FOLLOW_DELAY_MS = 150;

/** Beside the source, the tree highlights the node in which the user puts the cursor. */
export function registerCursorFollowing(startListening: StartListening): void {
  startListening({
    predicate: (action, { view }) =>
      view.visibleTab === 'Both' &&
      view.isTyping &&
      (selectionChanged.match(action) || checkCompleted.match(action)),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      await listener.delay(FOLLOW_DELAY_MS);
      const { document, check } = listener.getState();
      if (check.version !== document.version) return;
      const anchor = await listener.extra.engine.call.findNodeAt(document.selection.start);
      if (anchor && listener.getState().document.version === document.version)
        await listener.dispatch(revealNode(anchor));
    },
  });
}
