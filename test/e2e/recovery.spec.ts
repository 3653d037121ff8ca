import { expect, test } from './support/fixtures';

test('a draft from the background is offered after a restart', async ({ diskApp, page }) => {
  await diskApp.openAndEditDiskFile();
  await diskApp.setForeground(false);
  await expect(page.getByTestId('library-card')).toContainText('modified');
  await page.reload();
  await diskApp.tapButton(/^a\.xml modified/);
  await expect(diskApp.dialog.getByRole('heading')).toHaveText('Restore unsaved changes?');
  await diskApp.tapButton('Restore');
  await expect(diskApp.treeRows).toContainText(['new old']);
});

test('Save in the unsaved-changes prompt writes the file and leaves', async ({ diskApp, disk }) => {
  await diskApp.openAndEditDiskFile();
  await diskApp.tapButton('Back');
  await diskApp.dialog.getByRole('button', { name: 'Save' }).click();
  await expect(diskApp.getButton('Open file')).toBeVisible();
  expect(disk.readText('a.xml')).toBe('<r>new old</r>');
});

test('a file from another app waits for the unsaved-changes prompt', async ({
  diskApp,
  disk,
  page,
}) => {
  await diskApp.openAndEditDiskFile();
  disk.writeText('b.xml', '<incoming/>');
  await page.evaluate(handle => window.sendFile(handle), disk.createHandle('b.xml'));
  await diskApp.tapButton('Discard');
  await expect(diskApp.getButton(/^<incoming>/)).toBeVisible();
});

test('a failed write offers Save as, and keeps the old bytes on Home', async ({
  diskApp,
  disk,
  page,
}) => {
  await diskApp.openAndEditDiskFile();
  Object.assign(disk, { writeErrorReason: 'unavailable', chosenName: 'b.xml' });
  await diskApp.tapButton('Save');
  await diskApp.tapButton('Save as');
  await expect(diskApp.toast).toHaveText('Saved b.xml.');
  expect(disk.readText('b.xml')).toBe('<r>new old</r>');
  await diskApp.tapButton('Back');
  await page.getByText('Copy from before a save that failed').click();
  await expect(diskApp.getButton(/^<r>, old/)).toBeVisible();
});

test('a change by another app is loaded on return', async ({ diskApp, disk }) => {
  await diskApp.tapButton('Open file');
  await diskApp.showTab('Source');
  await diskApp.setForeground(false);
  disk.writeText('a.xml', '<v>2</v>');
  await diskApp.setForeground(true);
  await expect(diskApp).toShowSource('<v>2</v>');
});

test('a killed editor returns with its text, cursor and history', async ({ diskApp, page }) => {
  await diskApp.openAndEditDiskFile();
  await Promise.all([
    page.waitForEvent('framedetached'),
    page.evaluate(() => window.terminators['Source editor']()),
  ]);
  await expect(diskApp).toShowSource('<r>new old</r>');
  await diskApp.tapButton('Cursor right');
  await expect(diskApp.statusBar).toContainText('Col 9');
  await diskApp.tapButton('Undo');
  await expect(diskApp).toShowSource('<r>old</r>');
});

test('a killed engine returns with the text', async ({ diskApp, page }) => {
  await diskApp.openAndEditDiskFile();
  await diskApp.showTab('Tree');
  await expect(diskApp.treeRows).toContainText(['new old']);
  await Promise.all([
    page.waitForEvent('framedetached'),
    page.evaluate(() => window.terminators['XML engine']()),
  ]);
  await diskApp.tapButton('Expand all');
  await expect(diskApp.treeRows).toContainText(['new old', 'new old']);
});

test('the text can be saved after a screen crashes', async ({ diskApp, disk, page }) => {
  await diskApp.openAndEditDiskFile();
  await page.evaluate(() => {
    window.shouldCrashScreen = true;
    window.terminators['Source editor']();
  });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await diskApp.tapButton('Save');
  await expect.poll(() => disk.readText('a.xml')).toBe('<r>new old</r>');
  await page.evaluate(() => (window.shouldCrashScreen = false));
  await diskApp.tapButton('Try again');
  await expect(diskApp.treeRows).toContainText(['new old']);
});
