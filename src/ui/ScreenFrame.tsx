import type { ReactElement, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { commonStyles } from './commonStyles';
import { useAppTheme } from './theme';

/** The opaque background of a screen, with its content clear of the system's bars and cut-outs. */
export function ScreenFrame({ children }: { readonly children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <SafeAreaView style={[commonStyles.fill, { backgroundColor: colors.background }]}>
      {children}
    </SafeAreaView>
  );
}
