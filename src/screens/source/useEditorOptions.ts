import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { EditorOptions } from '../../editor/protocol';
import { useAppSelector } from '../../store/hooks';
import { useAppTheme } from '../../ui/theme';

export function useEditorOptions(): EditorOptions {
  const { editor: colors, dark: isDark } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const settings = useAppSelector(state => state.settings);
  return useMemo(
    () => ({ ...settings, fontSize: settings.fontSize * fontScale, colors, isDark }),
    [colors, fontScale, isDark, settings],
  );
}
