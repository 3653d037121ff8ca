import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Caption } from './Caption';
import { IconAction } from './IconAction';
import { MAX_BAR_FONT_SCALE } from './theme';

interface TitleBarProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly onBack: () => void;
  /** The actions at the end of the bar. */
  readonly children?: ReactNode;
}

export function TitleBar({ title, subtitle, onBack, children }: TitleBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <IconAction label="Back" icon="arrow-left" onPress={onBack} />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={subtitle ? 'titleMedium' : 'titleLarge'}
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Caption isSmall numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {subtitle}
          </Caption>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 4 },
  titles: { flex: 1, paddingHorizontal: 4 },
});
