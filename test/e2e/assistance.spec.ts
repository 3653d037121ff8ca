import { ORDER, ORDER_SCHEMA } from '../support/orderFixtures';
import { expect, test } from './support/fixtures';

async function loadOrderSchema(app) {
  await app.validateWithFiles({ 'order.xsd': ORDER_SCHEMA });
  await app.tapButton('Back');
}

test('a document with five different mistakes becomes valid with taps alone', async ({
  app,
  page,
}) => {
  await app.openFile(
    '<order currency=“EUR”>\n  <id>R&D</di>\n  <status>payed</status>\n  <noet>x</noet>\n</order>',
  );
  await loadOrderSchema(app);
  await app.tapButton(/^1 error/);
  for (const fix of ['straight quotes', '&amp;', '</id>', 'paid', '<note>']) {
    await page.getByTestId('issue-panel').getByRole('button', { name: fix }).first().click();
  }
  await expect(app.getButton('Valid. Details')).toBeVisible();
  await expect(app).toShowSource(
    '<order currency="EUR">\n  <id>R&amp;D</id>\n  <status>paid</status>\n  <note>x</note>\n</order>',
  );
});

test('a valid order is built from an empty document without typing "<"', async ({ app, page }) => {
  await app.tapButton('New document');
  await loadOrderSchema(app);
  await app.tapButton('Insert <order>');
  await app.tapButton('Insert EUR');
  await app.getButton('Insert rush=').waitFor();
  await app.tapButton('Next empty value');
  await app.getButton('Go to <id>').waitFor();
  await page.keyboard.type('7');
  await app.tapButton('Next empty value');
  await app.tapButton('Insert new');
  await expect(app).toShowSource(ORDER);
  await expect(app.getButton('Valid. Details')).toBeVisible();
});

test('a schema error is marked on a collapsed ancestor and underlined in the source', async ({
  app,
}) => {
  await app.openFile(ORDER.replace('new', 'payed'));
  await loadOrderSchema(app);
  await app.tapButton('Collapse all');
  await expect(app.getButton(/^<order>.*has error/)).toBeVisible();
  await app.showTab('Source');
  await expect(app.editorFrame.locator('.cm-content [class*="error"]')).toHaveText('payed');
});

test('the chip steps through the problems', async ({ app, page }) => {
  await app.openFile(ORDER.replace('new', 'payed').replace('EUR', 'GBP'));
  await loadOrderSchema(app);
  for (const value of ['"GBP"', '"payed"', '"GBP"']) {
    await app.tapButton(/^2 errors/);
    await expect(page.getByTestId('issue-panel')).toContainText(value);
  }
});

test('the edit sheet offers an enumeration as choices', async ({ app }) => {
  await app.openFile(ORDER);
  await loadOrderSchema(app);
  await app.chooseNodeAction('<status>', 'Edit or rename');
  await app.chooseOption('paid');
  await app.tapButton('Apply');
  await expect(app).toShowSource(ORDER.replace('new', 'paid'));
});
