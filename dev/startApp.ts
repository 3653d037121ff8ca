import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import type { Platform } from '../src/platform/platform';
import './styles.css';

/** Paper always asks for the native animation driver, whose absence in a browser is no fault. */
function silenceNativeDriverNotice(): void {
  const logWarning = console.warn;
  console.warn = (...parts: unknown[]): void => {
    if (!String(parts[0]).startsWith('Animated: `useNativeDriver` is not supported'))
      logWarning(...parts);
  };
}

export function startApp(platform: Platform): void {
  silenceNativeDriverNotice();
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { platform },
  });
}
