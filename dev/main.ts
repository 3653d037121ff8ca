import { createBrowserPlatform } from './browserPlatform';
import { startApp } from './startApp';

startApp(createBrowserPlatform());
