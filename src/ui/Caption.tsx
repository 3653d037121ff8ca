import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme } from './theme';

interface CaptionProps extends Pick<
  TextProps,
  'style' | 'numberOfLines' | 'role' | 'testID' | 'maxFontSizeMultiplier'
> {
  readonly isSmall?: boolean;
  readonly children: ReactNode;
}

/** Secondary text. */
export function Caption({ isSmall, style, ...props }: CaptionProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text
      {...props}
      variant={isSmall ? 'bodySmall' : 'bodyMedium'}
      style={[{ color: colors.onSurfaceVariant }, style]}
    />
  );
}
