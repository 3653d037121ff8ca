import { test as base, expect } from '@playwright/test';
import { AppDriver } from './appDriver';
import { DiskDevice } from './diskDevice';

/** What the browser itself logs for a request that a test makes fail, and the injected crash. */
const EXPECTED_LOG = /Failed to load resource|blocked by CORS policy|Injected render failure/;

/** Opens an entry, and fails the test if it logs a warning or an error. */
async function provideApp(page, path: string, provide) {
  const logs: string[] = [];
  page.on('pageerror', error => logs.push(error.message));
  page.on(
    'console',
    message => ['warning', 'error'].includes(message.type()) && logs.push(message.text()),
  );
  await page.goto(path);
  await provide(new AppDriver(page));
  expect(logs.filter(log => !EXPECTED_LOG.test(log))).toEqual([]);
}

export const test = base.extend<{ app: AppDriver; disk: DiskDevice; diskApp: AppDriver }>({
  /** The app as `npm run dev` serves it. */
  app: ({ page }, provide) => provideApp(page, '/dev/', provide),
  disk: async ({ page }, provide, testInfo) => {
    const disk = new DiskDevice(testInfo.outputPath('disk'));
    await page.exposeFunction('callDisk', (method, ...args) => disk.handleCall(method, ...args));
    await provide(disk);
  },
  /** The app on `disk`, with a.xml there to be opened. */
  diskApp: ({ page, disk }, provide) => {
    disk.writeText('a.xml', '<r>old</r>');
    return provideApp(page, '/test/app/', provide);
  },
});

export { expect };
