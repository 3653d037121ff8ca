import { useFrameSize } from '../../ui/FrameSize';
import { TOUCH_TARGET } from '../../ui/theme';
import type { ActionName } from './useDocumentActions';
import { useIsShortWindow } from './useIsShortWindow';

// prettier-ignore
const DISPLAY_ORDER: ActionName[] = ['undo', 'redo', 'format', 'copyAll', 'paste', 'validate', 'save', 'saveAs', 'share'];
/** The first to leave the toolbar comes first. */
const OVERFLOW_ORDER: ActionName[] = ['share', 'saveAs', 'copyAll', 'paste'];
/** Leaves room for the label under each icon. */
export const MIN_BUTTON_WIDTH = TOUCH_TARGET + 3;
/** The header's own buttons and title, and a display cut-out at each end. */
const HEADER_CONTENT_WIDTH = 380;

interface ToolbarLayout {
  /** In a short window the toolbar shares the header's row. */
  readonly isInHeader: boolean;
  readonly toolbarActions: ActionName[];
  readonly overflowActions: ActionName[];
}

/** Splits the toolbar's actions into those that fit and those that go in the overflow menu. */
export function useToolbarLayout(): ToolbarLayout {
  const isInHeader = useIsShortWindow();
  const width = useFrameSize().width - (isInHeader ? HEADER_CONTENT_WIDTH : 0);
  const overflowCount = Math.max(0, DISPLAY_ORDER.length - Math.floor(width / MIN_BUTTON_WIDTH));
  const overflowing = OVERFLOW_ORDER.slice(0, overflowCount);
  return {
    isInHeader,
    toolbarActions: DISPLAY_ORDER.filter(name => !overflowing.includes(name)),
    overflowActions: DISPLAY_ORDER.filter(name => overflowing.includes(name)),
  };
}
