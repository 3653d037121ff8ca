import { zipSync } from 'fflate';
import { createSchemaText, ORDER, ORDER_SCHEMA, XSI_DECLARATION } from '../support/orderFixtures';
import { expect, test } from './support/fixtures';

const MAIN_SCHEMA = createSchemaText('<xs:include schemaLocation="../parts/order.xsd"/>');

test('a learner sees a sample validated in four taps', async ({ app }) => {
  await app.openSample('RSS-like feed');
  await app.tapButton('Validate');
  await app.tapButton('Run');
  await expect(app.verdict).toContainText('Matches feed.xsd. Checked 22 of 22 elements.');
});

test('without a schema the result says that none was checked', async ({ app }) => {
  await app.openFile('<!DOCTYPE r><r/>');
  await app.tapButton('Validate');
  await app.tapButton('Run');
  await expect(app.verdict).toContainText('Well-formed. No schema was checked.');
  await expect(app.issues).toContainText(['not checked: DTD']);
});

test('a schema set loads from a ZIP', async ({ app }) => {
  await app.openFile(ORDER);
  await app.validateWithFiles({
    'set.zip': zipSync({
      'main/main.xsd': Buffer.from(MAIN_SCHEMA),
      'parts/order.xsd': Buffer.from(ORDER_SCHEMA),
    }),
  });
  await expect(app.verdict).toContainText('Matches main.xsd. Checked 3 of 3 elements.');
});

test('a missing include is named, and "Pick file" supplies it', async ({ app }) => {
  await app.openFile(ORDER);
  await app.validateWithFiles({ 'main.xsd': MAIN_SCHEMA });
  await expect(app.issues.first()).toContainText('The schema ../parts/order.xsd is missing.');
  await app.pickFiles('Pick file', { 'order.xsd': ORDER_SCHEMA });
  await expect(app.verdict).toContainText('Matches main.xsd.');
});

test('a relative hint asks for its file', async ({ app }) => {
  await app.openFile(
    ORDER.replace('>', ` ${XSI_DECLARATION} xsi:noNamespaceSchemaLocation="order.xsd">`),
  );
  await app.tapButton('Validate');
  await app.chooseOption('Hint');
  await app.tapButton('Run');
  await app.pickFiles('Pick file', { 'order.xsd': ORDER_SCHEMA });
  await expect(app.verdict).toContainText('Matches order.xsd.');
});

test('Copy results gives the file, the schema and a line for each issue', async ({ app }) => {
  await app.openFile(ORDER.replace('new', 'payed'));
  await app.validateWithFiles({ 'order.xsd': ORDER_SCHEMA });
  await app.tapButton('Copy results');
  await expect
    .poll(() => app.readClipboard())
    .toBe(
      [
        'File: a.xml',
        'Schema: order.xsd',
        'Does not match order.xsd. Checked 3 of 3 elements.',
        'error 3:11 /order/status: "payed" is not allowed for <status>. Use new or paid.',
      ].join('\n'),
    );
});

test('tapping an issue jumps to it, and an edit marks the results as stale', async ({ app }) => {
  await app.openFile(ORDER.replace('new', 'payed'));
  await app.validateWithFiles({ 'order.xsd': ORDER_SCHEMA });
  await app.tapButton(/"payed" is not allowed/);
  await expect(app.statusBar).toContainText('Ln 3, Col 11');
  await app.chooseMenuItem('Minify');
  await app.tapButton('Validate');
  await expect(app.verdict).toContainText('Out of date');
});

test('the list ends with "+N more" after 200 issues', async ({ app, page }) => {
  await app.openFile(ORDER.replace('</order>', `${'<quantity>x</quantity>'.repeat(207)}</order>`));
  await app.validateWithFiles({ 'order.xsd': ORDER_SCHEMA });
  await expect(page.getByText('+7 more', { exact: true })).toBeAttached();
});

test('a SOAP payload validates in place against a WSDL', async ({ app }) => {
  const wsdl = `<definitions xmlns="http://schemas.xmlsoap.org/wsdl/" xmlns:s="http://www.w3.org/2001/XMLSchema">
    <types><s:schema targetNamespace="urn:t"><s:element name="count" type="s:int"/></s:schema></types></definitions>`;
  await app.openFile(
    '<Envelope xmlns="http://schemas.xmlsoap.org/soap/envelope/"><Body><count xmlns="urn:t">3</count></Body></Envelope>',
  );
  await app.validateWithFiles({ 'service.wsdl': wsdl });
  await app.tapButton('Validate <count>');
  await expect(app.verdict).toContainText(
    'Matches service.wsdl. Checked 1 of 1 element in <count>',
  );
});

test('the node menu validates one element', async ({ app }) => {
  await app.openSample('RSS-like feed');
  await app.chooseNodeAction('<item>', 'Validate this element');
  await expect(app.verdict).toContainText('Checked 5 of 5 elements in <item>');
});
