import { expect, test } from './support/fixtures';

test('Copy all and Paste go through the clipboard', async ({ app }) => {
  await app.openFile('<r/>');
  await app.tapButton('Copy all');
  await expect(app.toast).toHaveText('Copied.');
  await app.tapButton('Paste');
  await expect(app).toShowSource('<r/><r/>');
});

test('Save as is in the overflow menu and writes the text', async ({ app }) => {
  await app.openSample();
  const { name, bytes } = await app.captureDownload(() => app.chooseMenuItem('Save as'));
  expect([name, bytes.includes('<catalogue>')]).toEqual(['catalogue.xml', true]);
});

test('a minified file is offered Format', async ({ app }) => {
  await app.openFile(`<r>${'<a>1</a>'.repeat(100)}</r>`);
  await app.showTab('Source');
  await app.tapButton('Format it');
  await expect(app.statusBar).toContainText('102 lines');
});

test('Minify removes the indentation', async ({ app }) => {
  await app.openFile('<r>\n  <a/>\n</r>');
  await app.chooseMenuItem('Minify');
  await expect(app).toShowSource('<r><a/></r>');
});

test('Format is refused with the first error, and offers its fix', async ({ app }) => {
  await app.openFile('<r>R&D</r>');
  await app.tapButton('Format');
  await expect(app.dialog).toContainText('Line 1, column 5');
  await app.tapButton('Change to &amp;');
  await expect(app.treeRows).toContainText(['R&D']);
});

test('"Go to error" selects the end tag after CRLF and an emoji', async ({ app, page }) => {
  await app.openFile('<r>\r\n<a>😀</b>\r\n</r>');
  await app.tapButton('Go to error');
  await expect(app.statusBar).toContainText('Ln 2, Col 6');
  await page.evaluate(() => navigator.clipboard.writeText('</a>'));
  await app.tapButton('Paste');
  await expect(app).toShowSource('<r>\n<a>😀</a>\n</r>');
});

test('Go to line moves the cursor', async ({ app }) => {
  await app.openSample();
  await app.chooseMenuItem('Go to line');
  await app.getField('Line').fill('4');
  await app.tapButton('Go');
  await expect(app.statusBar).toContainText('Ln 4, Col 1');
});

test('the path of the cursor leads to an ancestor', async ({ app }) => {
  await app.openSample();
  await app.showTab('Source');
  await app.moveCursor(4, 6);
  await app.tapButton('Go to <catalogue>');
  await expect(app.statusBar).toContainText('Ln 2, Col 2');
});

test('the key row types with the typing aids and keeps the focus in the source', async ({
  app,
  page,
}) => {
  await app.tapButton('New document');
  await app.focusEditor();
  await app.tapButton('Type <');
  await expect(app).toShowSource('<');
  await expect(app.editor).toBeFocused();
  await page.keyboard.type('r');
  await app.tapButton('Type >');
  await expect(app).toShowSource('<r></r>');
});

test('Ctrl+Z undoes on a hardware keyboard', async ({ diskApp, page }) => {
  await diskApp.openAndEditDiskFile();
  await page.keyboard.press('Control+z');
  await expect(diskApp).toShowSource('<r>old</r>');
});

test('settings apply to the editor and survive a restart', async ({ app, page }) => {
  await app.tapButton('Settings');
  await app.chooseOption('4 spaces');
  await page.getByRole('switch', { name: 'Wrap lines' }).click();
  await app.tapButton('Larger font');
  await page.reload();
  await app.openFile('<a><b/></a>');
  await app.showTab('Source');
  await app.tapButton('Format');
  await expect(app).toShowSource('<a>\n    <b/>\n</a>');
  await expect(app.editor).toHaveCSS('font-size', '15px');
  await expect(app.editor).toHaveClass(/cm-lineWrapping/);
});

test('About has the backup advice, the disclaimer and where drafts stay', async ({ app, page }) => {
  await app.tapButton('Settings');
  for (const text of [
    /Keep backups.*no responsibility/,
    /not linked to.*standards body/,
    /drafts.*stay on the device/,
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
});

test('one line of 400,000 elements can be typed in and saved', async ({ app, page }) => {
  const body = `${'<a>é</a>'.repeat(400_000)}</r>`;
  await app.openFile(`<r>${body}`);
  await app.showTab('Source');
  await app.moveCursor(1, 4);
  await page.keyboard.type('ok');
  expect((await app.saveDocument()).equals(Buffer.from(`<r>ok${body}`))).toBe(true);
});
