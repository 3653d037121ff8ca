import { createNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Platform } from './platform/platform';
import { AppShell } from './screens/shell/AppShell';
import { createNavigator, type RouteParams } from './screens/shell/navigation';
import { createAppStore } from './store/createAppStore';
import { ServicesContext } from './store/hooks';
import { commonStyles } from './ui/commonStyles';
import { FrameSizeProvider } from './ui/FrameSize';
import { Glyph } from './ui/Glyph';
import { darkTheme, lightTheme } from './ui/theme';

const PAPER_SETTINGS = { icon: Glyph };

export function App({ platform }: { readonly platform: Platform }): ReactElement {
  const [navigation] = useState(() => createNavigationContainerRef<RouteParams>());
  const [{ store, services }] = useState(() =>
    createAppStore(platform, createNavigator(navigation)),
  );
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
        {/* At the root it also lifts dialogs and sheets, and removes the bottom inset under a keyboard. */}
        <KeyboardAvoidingView
          behavior="padding"
          style={[commonStyles.fill, { backgroundColor: theme.colors.background }]}
        >
          <SafeAreaProvider>
            <FrameSizeProvider>
              <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
                <AppShell navigation={navigation} />
              </PaperProvider>
            </FrameSizeProvider>
          </SafeAreaProvider>
        </KeyboardAvoidingView>
      </ServicesContext>
    </Provider>
  );
}
