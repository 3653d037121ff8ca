import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { commonStyles } from './commonStyles';
import { TOUCH_TARGET, useAppTheme } from './theme';
import { getToneColors, type Tone } from './tones';

interface ActionChipProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly accessibilityLabel?: string;
  readonly icon?: string;
  /** A second, smaller line. */
  readonly detail?: string | null;
  /** Without one, the chip is outlined. */
  readonly tone?: Tone;
  readonly isCode?: boolean;
  readonly role?: 'button' | 'checkbox' | 'radio';
  readonly isChecked?: boolean;
}

/** A Material chip inside a full 48 dp touch target, which Paper's own chip does not have. */
export function ActionChip(props: ActionChipProps): ReactElement {
  const { label, onPress, detail, isCode, isChecked, role = 'button' } = props;
  const theme = useAppTheme();
  const tone = isChecked ? 'accent' : props.tone;
  const icon = isChecked ? 'check' : props.icon;
  const { color, backgroundColor } = getToneColors(theme, tone ?? 'neutral');
  const surface = tone
    ? { backgroundColor, borderColor: backgroundColor }
    : { borderColor: theme.colors.outline };
  return (
    <Pressable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      {({ pressed }) => (
        <View style={[styles.chip, surface, pressed && styles.pressed]}>
          {icon !== undefined && <Icon source={icon} size={18} color={color} />}
          <View style={commonStyles.shrink}>
            <Text
              variant="labelLarge"
              numberOfLines={2}
              style={[{ color }, isCode && commonStyles.code]}
            >
              {label}
            </Text>
            {Boolean(detail) && (
              <Text variant="bodySmall" numberOfLines={1} style={[styles.detail, { color }]}>
                {detail}
              </Text>
            )}
          </View>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexShrink: 1,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 32,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
    borderWidth: 1,
  },
  pressed: { opacity: 0.6 },
  detail: { maxWidth: 180 },
});
