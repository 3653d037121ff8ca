import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { closeDocument } from '../../store/files/closeDocument';
import { useAppSelector, useRunCommand } from '../../store/hooks';
import { Inert } from '../../ui/Inert';
import { useAppTheme } from '../../ui/theme';
import { DocumentScreen } from '../document/DocumentScreen';
import { HomeScreen } from '../home/HomeScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { TableScreen } from '../table/TableScreen';
import { ValidateScreen } from '../validate/ValidateScreen';
import type { NavigationRef, RouteParams } from './navigation';

const Stack = createNativeStackNavigator<RouteParams>();

// Android detaches a screen that an opaque one covers, and a detached WebView cannot reply.
// On iOS a modal screen would cover the dialogs.
const OVER_DOCUMENT_OPTIONS: NativeStackNavigationOptions =
  Platform.OS === 'ios' ? {} : { presentation: 'transparentModal', animation: 'slide_from_right' };

function FocusedOnly({ children }: { readonly children: ReactNode }): ReactElement {
  return <Inert isInert={!useIsFocused()}>{children}</Inert>;
}

export function AppNavigator({ navigation }: { readonly navigation: NavigationRef }): ReactElement {
  const run = useRunCommand();
  const { dark, colors } = useAppTheme();
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  // A document is already open when the navigator restarts after a crash.
  const hasDocument = useAppSelector(state => state.document.id !== '');
  return (
    <NavigationContainer
      ref={navigation}
      theme={{
        ...baseTheme,
        colors: {
          ...baseTheme.colors,
          primary: colors.primary,
          background: colors.background,
          card: colors.background,
        },
      }}
      documentTitle={{ enabled: false }}
      initialState={hasDocument ? { routes: [{ name: 'Home' }, { name: 'Document' }] } : undefined}
      onStateChange={state => {
        if (state?.routes.length === 1 && hasDocument) run(closeDocument());
      }}
    >
      {/* On iOS, a swipe back from anywhere would compete with scrolling sideways. */}
      <Stack.Navigator
        screenLayout={({ children }) => <FocusedOnly>{children}</FocusedOnly>}
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Document" component={DocumentScreen} />
        <Stack.Group screenOptions={OVER_DOCUMENT_OPTIONS}>
          <Stack.Screen name="Validate" component={ValidateScreen} />
          <Stack.Screen name="Table" component={TableScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
