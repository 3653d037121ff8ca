import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Text, TouchableRipple } from 'react-native-paper';
import { commonStyles } from './commonStyles';
import { useAppTheme } from './theme';
import { getToneColors, type Tone, TONE_ICONS } from './tones';

interface StatusCardProps {
  readonly tone: Tone;
  readonly title: string;
  readonly message?: string;
  /** Keeps the neutral background, for a card that is one of many. */
  readonly isPlain?: boolean;
  readonly onPress?: () => void;
  /** Buttons and chips, under the text. */
  readonly children?: ReactNode;
  readonly testID?: string;
}

export function StatusCard({
  tone,
  title,
  message,
  isPlain,
  onPress,
  children,
  testID,
}: StatusCardProps): ReactElement {
  const theme = useAppTheme();
  const { color } = getToneColors(theme, tone);
  const { backgroundColor } = getToneColors(theme, isPlain ? 'neutral' : tone);
  const content = (
    <View style={styles.content}>
      <Icon source={TONE_ICONS[tone]} size={24} color={color} />
      <View style={styles.text}>
        <Text variant={isPlain ? 'titleSmall' : 'titleMedium'} style={{ color }}>
          {title}
        </Text>
        {message !== undefined && <Text variant="bodyMedium">{message}</Text>}
      </View>
      {onPress && <Icon source="chevron-right" size={24} color={theme.colors.onSurfaceVariant} />}
    </View>
  );
  return (
    <Card mode="contained" testID={testID} style={[commonStyles.card, { backgroundColor }]}>
      <View style={styles.body}>
        {onPress ? (
          <TouchableRipple role="button" onPress={onPress}>
            {content}
          </TouchableRipple>
        ) : (
          content
        )}
        <View style={[commonStyles.wrappingRow, styles.actions]}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: 8 },
  content: { flexDirection: 'row', gap: 12, padding: 16, paddingBottom: 8 },
  text: { flex: 1, gap: 2 },
  actions: { paddingLeft: 52, paddingRight: 16 },
});
