import { expect, test } from './support/fixtures';

test('a search finds decoded text in any letter case and shows the total', async ({
  app,
  page,
}) => {
  await app.openFile('<r><a>ЖУК &amp; x</a><a>жук &#38; y</a><a>жук</a></r>');
  await app.searchFor('Жук &');
  await expect(page.getByRole('status')).toHaveText('2 matches');
  await page.getByRole('checkbox', { name: 'Match case' }).click();
  await expect(page.getByRole('status')).toHaveText('No matches');
});

test('a match beyond the first 5,000 children is revealed', async ({ app, page }) => {
  await app.openFile(`<r>${'<a/>'.repeat(60_000)}<b><needle/></b></r>`);
  await app.searchFor('needle');
  await page.getByTestId('match').click();
  await expect(app.getButton(/^<needle>.*selected/)).toBeInViewport();
});

test('from the Source tab a match is selected there, even in broken text', async ({
  app,
  page,
}) => {
  await app.openFile('<r>\n<a>needle</b>');
  await app.showTab('Source');
  await app.searchFor('needle');
  await page.getByTestId('match').click();
  await expect(app.statusBar).toContainText('Ln 2, Col 4');
});

for (const [button, expected] of [
  ['Replace all', '<r k="&lt;&quot;">\n&lt;"</r>'],
  ['Replace the match on line 2', '<r k="x">\n&lt;"</r>'],
]) {
  test(`"${button}" escapes the new text for where it lands`, async ({ app }) => {
    await app.openFile('<r k="x">\nx</r>');
    await app.searchFor('x');
    await app.chooseOption('Replace');
    await app.getField('Replace with').fill('<"');
    await app.tapButton(button);
    await expect(app).toShowSource(expected);
  });
}

test('XPath lists nodes in the default namespace', async ({ app, page }) => {
  await app.openFile('<feed xmlns="urn:f"><e/><e/><x xmlns=""/></feed>');
  await app.evaluateXPath('/feed/e');
  await expect(page.getByTestId('match')).toHaveText([/\/feed\/e\[1]/, /\/feed\/e\[2]/]);
});

test('an XPath number is shown and can be copied', async ({ app }) => {
  await app.openSample();
  await app.evaluateXPath('count(//price[. > 10])');
  await app.tapButton('Copy value');
  await expect.poll(() => app.readClipboard()).toBe('2');
});

test('an XPath syntax error points at its place', async ({ app, page }) => {
  await app.openSample();
  await app.evaluateXPath('//price[)');
  await expect(page.getByTestId('xpath-error')).toContainText('Error at character 9');
});

test('a runaway XPath can be cancelled, and the document is untouched', async ({ app, page }) => {
  const text = `<r>${'<a/>'.repeat(100_000)}</r>`;
  await app.openFile(text);
  await app.evaluateXPath('//a[count(following::a[count(preceding::a) = position()]) = 1]');
  await app.tapButton('Cancel');
  await app.getField('XPath expression').fill('count(//a)');
  await expect(page.getByTestId('xpath-value')).toContainText('100000');
  await app.tapButton('Close');
  expect(String(await app.saveDocument()) === text).toBe(true);
});
