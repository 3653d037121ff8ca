import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import type { Platform } from '../src/platform/platform';
import './styles.css';

export function startApp(platform: Platform): void {
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { platform },
  });
}
