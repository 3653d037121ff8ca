import { useFrameSize } from '../../ui/FrameSize';
import { TOUCH_TARGET } from '../../ui/theme';
import type { ActionName } from './useDocumentActions';

// prettier-ignore
const DISPLAY_ORDER: ActionName[] = ['undo', 'redo', 'format', 'copyAll', 'paste', 'validate', 'save', 'saveAs', 'share'];
/** The first to leave the toolbar comes first. */
const OVERFLOW_ORDER: ActionName[] = ['share', 'saveAs', 'copyAll', 'paste'];
/** Leaves room for the label under each icon. */
const MIN_BUTTON_WIDTH = TOUCH_TARGET + 3;

interface ToolbarLayout {
  readonly toolbarActions: ActionName[];
  readonly overflowActions: ActionName[];
}

/** Splits the toolbar's actions into those that fit and those that go in the overflow menu. */
export function useToolbarLayout(): ToolbarLayout {
  const { width } = useFrameSize();
  const overflowCount = Math.max(0, DISPLAY_ORDER.length - Math.floor(width / MIN_BUTTON_WIDTH));
  const overflowing = OVERFLOW_ORDER.slice(0, overflowCount);
  return {
    toolbarActions: DISPLAY_ORDER.filter(name => !overflowing.includes(name)),
    overflowActions: DISPLAY_ORDER.filter(name => overflowing.includes(name)),
  };
}
