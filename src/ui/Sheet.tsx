import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFrameSize } from './FrameSize';
import { commonStyles } from './commonStyles';
import { IconAction } from './IconAction';
import {
  MAX_BAR_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  SCREEN_MARGIN,
  SHEET_RADIUS,
  useAppTheme,
} from './theme';

export interface ClosableProps {
  readonly onClose: () => void;
}

interface SheetProps extends ClosableProps {
  readonly title: string;
  /** Takes all the height there is, so that it keeps still while its content changes. */
  readonly isTall?: boolean;
  /** Shown in the header, where it stays visible above the keyboard. */
  readonly headerAction?: ReactNode;
  readonly children: ReactNode;
}

/** A modal bottom sheet. */
export function Sheet({
  title,
  onClose,
  isTall,
  headerAction,
  children,
}: SheetProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  // On iOS, Paper splits these styles over two views, where `maxWidth` and `flex` stop working.
  const width = Math.min(MAX_CONTENT_WIDTH, useFrameSize().width);
  const size = isTall ? commonStyles.fill : commonStyles.shrink;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={styles.wrapper}
        contentContainerStyle={[
          styles.sheet,
          isTall && styles.tall,
          { width, backgroundColor: colors.elevation.level1, paddingBottom: insets.bottom },
        ]}
      >
        <View role="dialog" aria-label={title} style={size}>
          <View style={styles.header}>
            <Text
              role="heading"
              variant="titleLarge"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={commonStyles.fill}
            >
              {title}
            </Text>
            {headerAction}
            <IconAction label="Close" icon="close" onPress={onClose} />
          </View>
          {children}
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: 8 },
  sheet: {
    maxHeight: '100%',
    alignSelf: 'center',
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
  },
  tall: { height: '100%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingTop: 8,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
  },
});
