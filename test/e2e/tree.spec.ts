import { expect, test } from './support/fixtures';

const createList = count =>
  `<r>\n${Array.from({ length: count }, (_, index) => `<i id="${index}"><v/></i>\n`).join('')}</r>`;
const scrollTree = (page, top) =>
  page.getByTestId('tree').evaluate((list, offset) => (list.scrollTop = offset), top);

async function dragToEnd(page) {
  await scrollTree(page, 200);
  await page.getByTestId('fast-scroller').hover();
  await page.mouse.down();
  await page.mouse.move(340, 739, { steps: 4 });
  await page.mouse.up();
}

test('the attribute chip shows every name and value', async ({ app, page }) => {
  await app.openSample();
  await app.tapButton('2 attributes of <price>');
  await expect(page.getByRole('dialog')).toContainText('itemNotebookcurrencyEUR');
});

for (const [action, expected] of [
  ['Copy path', '/catalogue/price[2]'],
  ['Copy text', '18.00'],
]) {
  test(`${action} copies ${expected}`, async ({ app }) => {
    await app.openSample();
    await app.chooseNodeAction('<price>', action, 1);
    await expect.poll(() => app.readClipboard()).toBe(expected);
  });
}

test('Show in source switches tabs and selects the node', async ({ app, page }) => {
  await app.openFile('<r><a>1</a><b/></r>');
  await app.chooseNodeAction('<a>', 'Show in source');
  await expect(page.getByRole('tab', { name: 'Source' })).toHaveAttribute('aria-selected', 'true');
  await page.evaluate(() => navigator.clipboard.writeText('x'));
  await app.tapButton('Paste');
  await expect(app).toShowSource('<r>x<b/></r>');
});

test('the expansion and the scroll position survive a broken edit and a change of tab', async ({
  app,
  page,
}) => {
  await app.openFile(createList(2000));
  await app.treeRows.first().waitFor();
  await scrollTree(page, 48 * 500);
  await app.tapButton(/^<i>, id 502,/);
  await app.showTab('Source');
  await app.moveCursor(1, 3);
  await page.keyboard.type(' k');
  await app.getButton(/^1 error/).waitFor();
  await page.keyboard.type('="1"');
  await app.getButton(/^Well-formed/).waitFor();
  await app.tapButton('Validate');
  await app.tapButton('Back');
  await app.showTab('Tree');
  await expect(app.getButton(/^<i>, id 502,/)).toHaveAttribute('aria-expanded', 'true');
  await expect(app.getButton(/^<v>/)).toBeInViewport();
});

test('"Show more" follows the first 5,000 children', async ({ app, page }) => {
  await app.openFile(createList(5002));
  await app.treeRows.first().waitFor();
  await dragToEnd(page);
  await expect(app.treeRows.last()).toContainText('"4999"');
  await app.tapButton('Show more');
  await expect(app.treeRows.last()).toContainText('"5001"');
});

test('the last row of a million nodes can be reached', async ({ app, page }) => {
  await app.openFile(`<r>${'<a/>'.repeat(999_998)}<last/></r>`);
  await app.treeRows.first().waitFor();
  await dragToEnd(page);
  await app.tapButton('Show all 999,999');
  await expect(app.getButton('Show more')).toBeHidden();
  await dragToEnd(page);
  await expect(app.getButton(/^<last>/)).toBeInViewport();
});

test('plain scrolling continues past the rows that the list holds at once', async ({
  app,
  page,
}) => {
  const groups = Array.from(
    { length: 4000 },
    (_, index) => `<g id="${index}">${'<a/>'.repeat(9)}</g>`,
  );
  await app.openFile(`<r>${groups.join('')}</r>`);
  await app.tapButton('Expand all');
  await app.getButton(/^<a>/).first().waitFor();
  await scrollTree(page, 48 * 19_800);
  await expect(app.getButton(/^<g>, id 1980,/)).toBeInViewport();
  await page.getByTestId('tree').evaluate(list => (list.scrollTop += 48 * 1000));
  await expect(app.getButton(/^<g>, id 2080,/)).toBeInViewport();
});

test('a deeply nested name keeps most of a narrow row', async ({ app, page }) => {
  await app.openFile(`${'<a>'.repeat(60)}<innermost/>${'</a>'.repeat(60)}`);
  await app.treeRows.first().waitFor();
  await scrollTree(page, 10_000);
  await expect(page.getByText('innermost')).toBeInViewport({ ratio: 1 });
  await expect(app.treeRows.last()).toContainText('L61');
});

test('setting an attribute in the tree changes exactly one byte', async ({ app }) => {
  const text = "<?xml version='1.0' encoding='UTF-8'?><c  v='1' ><e /></c>";
  await app.openFile(text);
  await app.chooseNodeAction('<c>', 'Edit or rename');
  await app.getField('v').fill('2');
  await app.tapButton('Apply');
  expect(String(await app.saveDocument())).toBe(text.replace("v='1'", "v='2'"));
});

test('a bad name gets its error beside the field', async ({ app, page }) => {
  await app.openFile('<c/>');
  await app.chooseNodeAction('<c>', 'Edit or rename');
  await app.getField('Element name').fill('1st');
  await app.tapButton('Apply');
  await expect(page.getByRole('alert')).toContainText('A name starts with a letter');
});

test('closing the edit sheet asks before it drops typed text', async ({ app }) => {
  await app.openFile('<c/>');
  await app.chooseNodeAction('<c>', 'Edit or rename');
  await app.getField('Text').fill('typed');
  await app.tapButton('Close');
  await app.tapButton('Keep editing');
  await expect(app.getField('Text')).toHaveValue('typed');
});

test('adding, duplicating and moving are one undo step each', async ({ app }) => {
  await app.openFile('<r>\n  <a/>\n</r>');
  await app.chooseNodeAction('<r>', 'Add child');
  await app.getField('Element name').fill('b');
  await app.tapButton('Add');
  await app.chooseNodeAction('<a>', 'Duplicate');
  await expect(app.treeRows).toHaveCount(4);
  await app.chooseNodeAction('<b>', 'Move up');
  await expect(app).toShowSource('<r>\n  <a/>\n  <b></b>\n  <a/>\n</r>');
  for (let step = 0; step < 3; step++) await app.tapButton('Undo');
  await expect(app).toShowSource('<r>\n  <a/>\n</r>');
});
