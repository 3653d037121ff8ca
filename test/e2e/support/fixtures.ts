import { test as base, expect as baseExpect } from '@playwright/test';
import { AppDriver } from './appDriver';
import { DiskDevice } from './diskDevice';

/** What the browser itself logs for a request that a test makes fail, and the injected crash. */
const EXPECTED_LOG = /Failed to load resource|blocked by CORS policy|Injected render failure/;

export const expect = baseExpect.extend({
  /** Waits until the editor shows exactly `expected`. */
  async toShowSource(app: AppDriver, expected: string) {
    // Reading fails while the editor page is being replaced.
    await baseExpect.poll(() => app.readEditorText().catch(String)).toBe(expected);
    return { pass: true, message: () => `The editor shows ${expected}` };
  },
});

class DiskAppDriver extends AppDriver {
  /** Opens the chosen file and makes its text `<r>new old</r>`. */
  async openAndEditDiskFile() {
    await this.tapButton('Open file');
    await this.showTab('Source');
    await this.moveCursor(1, 4);
    await this.page.keyboard.insertText('new ');
    await expect(this.statusBar).toContainText('14 characters');
  }

  setForeground(isForeground: boolean) {
    return this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden',
    );
  }
}

/** Opens an entry, and fails the test if it logs a warning or an error. */
async function provideApp(app: AppDriver, path: string, provide) {
  const { page } = app;
  const logs: string[] = [];
  page.on('pageerror', error => logs.push(error.message));
  page.on(
    'console',
    message => ['warning', 'error'].includes(message.type()) && logs.push(message.text()),
  );
  await page.goto(path);
  await provide(app);
  expect(logs.filter(log => !EXPECTED_LOG.test(log))).toEqual([]);
}

export const test = base.extend<{ app: AppDriver; disk: DiskDevice; diskApp: DiskAppDriver }>({
  /** The app as `npm run dev` serves it. */
  app: ({ page }, provide) => provideApp(new AppDriver(page), '/dev/', provide),
  disk: async ({ page }, provide, testInfo) => {
    const disk = new DiskDevice(testInfo.outputPath('disk'));
    await page.exposeFunction('callDisk', (method, ...args) => disk.handleCall(method, ...args));
    await provide(disk);
  },
  /** The app on `disk`, with a.xml there to be opened. */
  diskApp: ({ page, disk }, provide) => {
    disk.writeText('a.xml', '<r>old</r>');
    return provideApp(new DiskAppDriver(page), '/test/app/', provide);
  },
});
