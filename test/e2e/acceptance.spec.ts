import { ORDER, ORDER_SCHEMA } from '../support/orderFixtures';
import { startSchemaServer } from '../support/schemaServer';
import { expect, test } from './support/fixtures';

test('acceptance 1: the catalogue sample shows 4 elements and 6 attributes', async ({
  app,
  page,
}) => {
  await app.openSample();
  await expect(app.treeRows).toHaveCount(4);
  await expect(app.getButton('2 attributes of <price>')).toHaveCount(3);
  await expect(page.getByTestId('counts')).toHaveText('7nodes4elements6attributes');
});

test('acceptance 2: Collapse all leaves the root, and Expand all shows every element', async ({
  app,
}) => {
  await app.openSample();
  await app.tapButton('Collapse all');
  await expect(app.treeRows).toHaveText([/catalogue/]);
  await app.tapButton('Expand all');
  await expect(app.getButton(/^<(catalogue|price)>/)).toHaveCount(4);
  await expect(app.treeRows).toHaveCount(7);
});

test('acceptance 3: a search of element names lists each price and highlights one', async ({
  app,
  page,
}) => {
  await app.openSample();
  await app.tapButton('Collapse all');
  await app.searchFor('price');
  await page.getByRole('checkbox', { name: 'Attributes' }).click();
  await page.getByRole('checkbox', { name: 'Text' }).click();
  await expect(page.getByTestId('match')).toContainText(
    [1, 2, 3].map(index => `Line ${index + 2} · /catalogue/price[${index}]`),
  );
  await page.getByTestId('match').nth(1).click();
  await expect(page.getByTestId('selected-tree-row')).toContainText('Fountain pen');
});

test('acceptance 4: a mismatched end tag on line 5 is reported with both tags', async ({
  app,
  page,
}) => {
  const message = 'Line 5, column 47: </xprice> does not match <price>, opened on line 5.';
  await app.openSample();
  await app.showTab('Source');
  await app.moveCursor(5, 49);
  await page.keyboard.type('x');
  await app.tapButton('Validate');
  await expect(page.getByTestId('well-formed')).toContainText(message);
  await app.tapButton('Back');
  await app.showTab('Tree');
  await expect(page.getByTestId('tree-error')).toContainText(message);
});

test('acceptance 5: Format, Undo and Redo give three lines, one line and three lines', async ({
  app,
}) => {
  await app.openFile('<a><b>x</b></a>');
  await app.showTab('Source');
  await app.tapButton('Format');
  await expect(app).toShowSource('<a>\n  <b>x</b>\n</a>');
  await app.tapButton('Undo');
  await expect(app).toShowSource('<a><b>x</b></a>');
  await app.tapButton('Redo');
  await expect(app).toShowSource('<a>\n  <b>x</b>\n</a>');
});

test('acceptance 6: typing <r/> shows 1 line, 4 characters and 4 B', async ({ app, page }) => {
  await app.tapButton('New document');
  await app.focusEditor();
  await page.keyboard.type('<r/>');
  await expect(app.statusBar).toContainText('Ln 1, Col 5');
  await expect(app.statusBar).toContainText('1 line · 4 characters · 4 B');
});

test('acceptance 7: a picked XSD reports the removed id with its position', async ({ app }) => {
  await app.openFile(ORDER);
  await app.chooseNodeAction('<id>', 'Delete');
  await app.validateWithFiles({ 'order.xsd': ORDER_SCHEMA });
  await expect(app.issues).toHaveText([
    /Error · 2:4<order> is missing the required element <id> before <status>\./,
  ]);
});

test('acceptance 8: a schema URL while offline shows the no-connection message', async ({
  app,
  context,
}) => {
  const server = await startSchemaServer({});
  await app.openSample();
  await context.setOffline(true);
  await app.validateWithUrl(server.getUrl('/schema.xsd'));
  await expect(app.issues).toContainText(['No connection; pick a local XSD instead.']);
  expect(server.requests).toEqual([]);
  await server.close();
});

test('acceptance 9: a saved file is first on Home and holds the edit', async ({
  diskApp,
  disk,
  page,
}) => {
  await expect(page.getByText('No recent files. Open one or start from a sample.')).toBeVisible();
  await diskApp.openAndEditDiskFile();
  await diskApp.tapButton('Save');
  await expect(diskApp.toast).toHaveText('Saved a.xml.');
  await diskApp.tapButton('Back');
  await expect(page.getByTestId('library-card')).toHaveText([/a\.xmlDocuments14 B · Today, /]);
  expect(disk.readText('a.xml')).toBe('<r>new old</r>');
});

test('acceptance 10: Back asks about unsaved changes, and Discard leaves the file', async ({
  diskApp,
  disk,
  page,
}) => {
  await diskApp.openAndEditDiskFile();
  await diskApp.tapButton('Back');
  await expect(diskApp.dialog.getByRole('button')).toContainText(['Save', 'Discard', 'Cancel']);
  await diskApp.tapButton('Discard');
  await expect(page.getByTestId('library-card')).toBeVisible();
  expect(disk.readText('a.xml')).toBe('<r>old</r>');
});

test('acceptance 11: Copy node XML puts exactly that markup on the clipboard', async ({ app }) => {
  await app.openSample();
  await app.treeRows.nth(2).click({ delay: 800 });
  await app.tapButton('Copy node XML');
  await expect
    .poll(() => app.readClipboard())
    .toBe('<price item="Fountain pen" currency="GBP">18.00</price>');
});

test('acceptance 12: Share offers the current text as a .xml file', async ({ diskApp, disk }) => {
  disk.chosenName = 'drawing.svg';
  disk.writeText('drawing.svg', '<r>old</r>');
  await diskApp.openAndEditDiskFile();
  await diskApp.chooseMenuItem('Share');
  await expect
    .poll(() => disk.sharedFiles)
    .toMatchObject([{ name: 'drawing.xml', mimeType: 'text/xml' }]);
  expect(Buffer.from(disk.sharedFiles[0].bytes).toString()).toBe('<r>new old</r>');
});
