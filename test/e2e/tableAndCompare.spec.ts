import { expect, test } from './support/fixtures';

const ITEMS =
  '<r><i><n>café</n><p>10</p></i><i><n>=1+1</n><p>-4.5</p></i><i><n>tea</n><p>9</p></i></r>';

async function openTable(app, text = ITEMS) {
  await app.openFile(text);
  await app.chooseNodeAction('<r>', 'View as table');
  await app.page.getByTestId('table-row').first().waitFor();
}

test('a table sorts numbers by value', async ({ app, page }) => {
  await openTable(app);
  await app.tapButton('Sort by p');
  await expect(page.getByTestId('table-row')).toHaveText(['=1+1-4.5', 'tea9', 'café10']);
});

test('a filtered row of 100,000 leads to its node', async ({ app, page }) => {
  await openTable(
    app,
    `<r>${Array.from({ length: 100_000 }, (_, index) => `<i id="n${index}"/>`).join('')}</r>`,
  );
  await app.getField('Filter rows').fill('n87654');
  await expect(page.getByTestId('table-row')).toHaveCount(1);
  await page.getByTestId('table-row').click();
  await expect(app.getButton(/^<i>, id n87654.*selected/)).toBeInViewport();
});

test('CSV has a byte order mark and no formulas', async ({ app }) => {
  await openTable(app);
  await app.tapButton('Export as CSV');
  const { name, bytes } = await app.captureDownload(() => app.tapButton('Save to a file'));
  expect([name, String(bytes).trimEnd()]).toEqual([
    'a.csv',
    `\ufeffn,p\r\ncafé,10\r\n"'=1+1",-4.5\r\ntea,9`,
  ]);
});

test('a node is exported as JSON to the clipboard', async ({ app }) => {
  await app.openFile(ITEMS);
  await app.chooseNodeAction('<i>', 'Export as JSON');
  await app.tapButton('Copy');
  await app.toast.waitFor();
  expect(JSON.parse(await app.readClipboard())).toEqual({ i: { n: 'café', p: '10' } });
});

test('the document is exported as JSON to Share', async ({ diskApp, disk }) => {
  await diskApp.tapButton('Open file');
  await diskApp.chooseMenuItem('Export as JSON');
  await diskApp.tapButton('Share');
  await expect.poll(() => disk.sharedFiles).toMatchObject([{ name: 'a.json' }]);
  expect(JSON.parse(Buffer.from(disk.sharedFiles[0].bytes))).toEqual({ r: 'old' });
});

test('a comparison with another file steps through the changes', async ({ app, page }) => {
  const createText = value =>
    `<r>\n<a>${value}</a>\n${'<same/>\n'.repeat(40)}<b>${value}</b>\n</r>`;
  await app.openFile(createText('new'));
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.chooseMenuItem('Compare with a file'),
  ]);
  await chooser.setFiles({
    name: 'b.xml',
    mimeType: 'text/xml',
    buffer: Buffer.from(`\ufeff${createText('old').replaceAll('\n', '\r\n')}`, 'utf16le'),
  });
  await expect(page.getByRole('status')).toHaveText('Change 1 of 2');
  await app.tapButton('Next change');
  await expect(page.getByRole('status')).toHaveText('Change 2 of 2');
});

test('a comparison with the saved version can ignore formatting', async ({ app, page }) => {
  await app.openFile(ITEMS);
  await app.tapButton('Format');
  await page.getByText('Modified').waitFor();
  await app.chooseMenuItem('Compare with saved');
  await expect(page.getByRole('status')).toContainText('Change 1');
  await page.getByRole('switch', { name: 'Ignore formatting' }).click();
  await expect(page.getByRole('status')).toHaveText('No differences');
});
