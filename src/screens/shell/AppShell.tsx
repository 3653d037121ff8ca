import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { enginePageHtml } from '../../generated/enginePage';
import { useAppSelector, useServices } from '../../store/hooks';
import { Inert } from '../../ui/Inert';
import { ComparisonOverlay } from '../compare/ComparisonOverlay';
import { AppNavigator } from './AppNavigator';
import { AppPage } from './AppPage';
import { CrashScreen } from './CrashScreen';
import type { NavigationRef } from './navigation';
import { PromptDialog } from './PromptDialog';
import { TaskProgress } from './TaskProgress';
import { Toast } from './Toast';
import { useAppLifecycle } from './useAppLifecycle';

/** The screens, and beside them everything that outlives a screen. */
export function AppShell({ navigation }: { readonly navigation: NavigationRef }): ReactElement {
  const { engine } = useServices();
  const isCovered = useAppSelector(
    ({ feedback }) => feedback.prompts.length > 0 || feedback.comparison !== null,
  );
  useAppLifecycle();
  return (
    <>
      {/* iOS never starts a WebView that is not displayed. */}
      <Inert isInert style={styles.hiddenPage}>
        <AppPage client={engine} html={enginePageHtml} title="XML engine" isInteractive={false} />
      </Inert>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <Inert isInert={isCovered}>
          <Portal.Host>
            <AppNavigator navigation={navigation} />
          </Portal.Host>
        </Inert>
        <ComparisonOverlay />
      </ErrorBoundary>
      <TaskProgress />
      <PromptDialog />
      <Toast />
    </>
  );
}

const styles = StyleSheet.create({
  hiddenPage: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
