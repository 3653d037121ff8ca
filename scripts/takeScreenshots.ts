// Pictures every screen into build/screenshots, and draws the README's strip from five of them.
import { chromium } from '@playwright/test';
import { AppDriver } from '../test/e2e/support/appDriver';
import { visitEveryScreen } from '../test/e2e/support/screenTour';
import { getChromiumOptions, PHONE_CONTEXT } from './chromium';
import { withPreviewServer } from './previewServer';

const STRIP_SCREENS = ['home-light', 'tree-light', 'source-dark', 'validate-light', 'search-dark'];
const ANIMATION_MS = 500;

const browser = await chromium.launch(getChromiumOptions());
const screenshots = new Map<string, Buffer>();

await withPreviewServer(async url => {
  for (const colorScheme of ['light', 'dark'] as const) {
    const page = await browser.newPage({ ...PHONE_CONTEXT, colorScheme });
    await page.goto(url);
    await visitEveryScreen(new AppDriver(page), async screenName => {
      const name = `${screenName}-${colorScheme}`;
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_MS);
      screenshots.set(name, await page.screenshot({ path: `build/screenshots/${name}.png` }));
    });
  }
});

const images = STRIP_SCREENS.map(
  name =>
    `<img style="border: 1px solid #757686; border-radius: 20px" src="data:image/png;base64,${screenshots.get(name)?.toString('base64')}">`,
);
const stripPage = await browser.newPage();
await stripPage.setContent(`<div style="display: inline-flex; gap: 16px">${images.join('')}</div>`);
await stripPage.locator('div').screenshot({ path: 'docs/screenshots.png', omitBackground: true });
await browser.close();
