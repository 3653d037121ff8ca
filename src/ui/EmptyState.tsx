import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { Caption } from './Caption';
import { useAppTheme } from './theme';

interface EmptyStateProps {
  readonly icon: string;
  readonly message: string;
  readonly children?: ReactNode;
}

export function EmptyState({ icon, message, children }: EmptyStateProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <Icon source={icon} size={40} color={colors.outline} />
      <Caption role="status" style={styles.message}>
        {message}
      </Caption>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 12, padding: 24 },
  message: { textAlign: 'center' },
});
