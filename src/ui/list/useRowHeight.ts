import { useWindowDimensions } from 'react-native';
import { TOUCH_TARGET } from '../theme';

const ROW_PADDING = 12;

/** The height of a row whose text is `textHeight` tall at the system's normal text size. */
export function useRowHeight(textHeight: number): number {
  const { fontScale } = useWindowDimensions();
  return Math.max(TOUCH_TARGET, Math.ceil(textHeight * fontScale) + ROW_PADDING);
}
