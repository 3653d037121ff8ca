import { expect, test } from './support/fixtures';

for (const [kind, contents, message] of [
  ['an empty file', '', 'This file is empty.'],
  ['a binary file', '\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\0', 'This is a binary file, not XML text.'],
  ['a binary plist', 'bplist00\x01\x02', 'This is a binary property list, not XML.'],
  ['a 6 MB file', 'x'.repeat(6 * 1024 * 1024), 'This file is 6 MB. The limit is 5 MB.'],
]) {
  test(`${kind} is refused with a message that names the cause`, async ({ app }) => {
    await app.pickFiles('All files', { 'a.xml': contents });
    await expect(app.dialog).toContainText(message);
  });
}

test('undeclared Latin-1 opens through "Open as…" and saves the same bytes', async ({ app }) => {
  const bytes = Buffer.from('<r>\r\ncafé</r>', 'latin1');
  await app.pickFiles('Open file', { 'A.XML': bytes });
  await expect(app.dialog).toContainText('Line 2 has bytes that are not valid UTF-8.');
  await app.tapButton('Open as…');
  await app.tapButton('ISO-8859-1 (Western)');
  await expect(app.treeRows).toContainText(['café']);
  expect(await app.saveDocument()).toEqual(bytes);
});

test('a dropped file opens', async ({ app, page }) => {
  await page.getByText('No recent files').waitFor();
  await page.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File(['<dropped/>'], 'd.xml'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  });
  await expect(app.treeRows).toContainText(['dropped']);
});

test('a saved file reopens from its card after a restart', async ({ app, page }) => {
  await app.openFile('<r><a/><b/></r>');
  await app.chooseNodeAction('<a>', 'Delete');
  await expect(app.treeRows).toHaveCount(2);
  await app.saveDocument();
  await expect(app.toast).toHaveText('Saved a.xml as a download.');
  await page.reload();
  await app.tapButton(/^a\.xml/);
  await expect(app.treeRows).toContainText(['r', 'b']);
});

test('swiping a card removes it from the list only', async ({ diskApp, disk, page }) => {
  await diskApp.tapButton('Open file');
  await diskApp.tapButton('Back');
  await diskApp.getButton(/^a\.xml/).hover();
  const { x, y } = await diskApp.getButton(/^a\.xml/).boundingBox();
  await page.mouse.move(x + 40, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 240, y + 30, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText('No recent files.')).toBeVisible();
  expect(disk.readText('a.xml')).toBe('<r>old</r>');
});

test('a card whose file is gone is removed with a toast', async ({ diskApp, disk, page }) => {
  await diskApp.tapButton('Open file');
  await diskApp.tapButton('Back');
  disk.deleteFile('a.xml');
  await diskApp.tapButton(/^a\.xml/);
  await expect(diskApp.toast).toHaveText('File is no longer available');
  await expect(page.getByTestId('library-card')).toHaveCount(0);
});
