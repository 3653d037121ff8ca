import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { commonStyles } from './commonStyles';

interface InertProps {
  readonly isInert: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** Keeps screen readers and keyboard focus out of content that something else covers. */
export function Inert({ isInert, style = commonStyles.fill, children }: InertProps): ReactElement {
  // `inert` is the browser's name for this. A phone ignores it and reads `aria-hidden`.
  const inertProps = { inert: isInert, 'aria-hidden': isInert };
  return (
    <View {...inertProps} collapsable={false} style={style}>
      {children}
    </View>
  );
}
