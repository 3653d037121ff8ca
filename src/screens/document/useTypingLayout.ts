import { useFrameSize } from '../../ui/FrameSize';
import { useAppSelector } from '../../store/hooks';

const MIN_FULL_HEIGHT = 600;
const MIN_COMPACT_HEIGHT = 260;

/**
 * How far the bars make way for the text being typed: `compact` above a keyboard, and `minimal`,
 * with only the key row, above a keyboard in landscape.
 */
export function useTypingLayout(): 'full' | 'compact' | 'minimal' {
  const { height } = useFrameSize();
  const isTyping = useAppSelector(state => state.view.isTyping);
  if (!isTyping || height >= MIN_FULL_HEIGHT) return 'full';
  return height >= MIN_COMPACT_HEIGHT ? 'compact' : 'minimal';
}
