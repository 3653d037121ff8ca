import { StyleSheet } from 'react-native';
import { CARD_RADIUS, MAX_CONTENT_WIDTH, MONOSPACE_FONT, SCREEN_MARGIN } from './theme';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  untouchable: { pointerEvents: 'none' },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    maxWidth: '100%',
  },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  /** The scrolling content of a screen. */
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: SCREEN_MARGIN,
    gap: 12,
  },
  stack: { gap: 12 },
  card: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
  code: { fontFamily: MONOSPACE_FONT, letterSpacing: 0 },
});
