import axe from 'axe-core';
import { expect, test } from './support/fixtures';
import { visitEveryScreen } from './support/screenTour';

const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch', 'menuitem']
  .map(role => `[role=${role}]`)
  .join();

/** Dialogs and menus fade and grow into view, which would distort contrast and sizes. */
async function waitForAnimations(page) {
  let previousMarkup;
  await expect
    .poll(
      async () =>
        previousMarkup ===
        (previousMarkup = await page.evaluate(() =>
          Array.from(document.querySelectorAll('[style]'), element => element.style.cssText).join(),
        )),
      { intervals: [200] },
    )
    .toBe(true);
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no serious violation on any screen in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await visitEveryScreen(app, async screenName => {
      await waitForAnimations(page);
      for (const frame of page.frames()) {
        if (
          frame.parentFrame() &&
          (await (
            await frame.frameElement()
          ).evaluate(element => element.closest('[inert]') !== null))
        )
          continue;
        await frame.evaluate(`window.axe || (() => { ${axe.source} })(); true`);
        const { violations } = await frame.evaluate(() =>
          window.axe.run({ iframes: false, resultTypes: ['violations'] }),
        );
        const serious = violations.filter(
          ({ impact }) => impact === 'serious' || impact === 'critical',
        );
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            screenName,
          )
          .toEqual([]);
      }
    });
  });
}

for (const viewport of [
  { width: 320, height: 568 },
  { width: 740, height: 360 },
]) {
  test(`every screen works at ${viewport.width} × ${viewport.height}, with 48 dp controls`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.setViewportSize(viewport);
    await visitEveryScreen(app, async screenName => {
      await waitForAnimations(page);
      const smallControls = await page.locator(CONTROLS).evaluateAll(controls =>
        controls
          .filter(control => control.checkVisibility() && !control.closest('[inert]'))
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < 48)
          .map(control => control.ariaLabel ?? control.textContent),
      );
      expect.soft(smallControls, screenName).toEqual([]);
    });
  });
}

test('eight lines of source show above the keyboard of a 360 × 640 phone', async ({
  app,
  page,
}) => {
  await app.openSample('RSS-like feed');
  await app.showTab('Source');
  await app.focusEditor();
  await page.setViewportSize({ width: 360, height: 340 });
  await expect(app.getButton('Hide keyboard')).toBeVisible();
  const frame = await app.editorFrame.owner().boundingBox();
  const eighthLine = await app.editorFrame.locator('.cm-line').nth(7).boundingBox();
  expect(eighthLine.y + eighthLine.height).toBeLessThanOrEqual(frame.y + frame.height);
});

test('the node menu can be used with the keyboard alone', async ({ app, page }) => {
  await app.openFile('<r/>');
  await app.treeRows.first().focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(async () => {
    await page.keyboard.press('Tab');
    await expect(app.getButton('Copy node XML')).toBeFocused({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await page.keyboard.press('Enter');
  await expect.poll(() => app.readClipboard()).toBe('<r/>');
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1100, height: 700 }, isMobile: false });

  test('the source follows the selection in the tree', async ({ app }) => {
    await app.openSample();
    await app.treeRows.nth(3).click();
    await expect(app.statusBar).toContainText('Ln 5, Col 3');
  });

  test('the tree follows the cursor in the source', async ({ app, page }) => {
    await app.openSample();
    await app.moveCursor(4, 10);
    await expect(page.getByTestId('selected-tree-row')).toContainText('Fountain pen');
  });
});
