import { expect, type Page, test } from '@playwright/test';
import type { CompareApi } from '../../../src/compare/protocol';
import { comparePageHtml } from '../../../src/generated/comparePage';
import {
  createRecords,
  DEFAULT_OPTIONS,
  findAccessibilityViolations,
  hostPage,
  LARGE_RECORD_COUNT,
  minify,
} from './pageHost';

async function showComparison(page: Page, original: string, current: string) {
  const { api, frame } = await hostPage<CompareApi>(page, comparePageHtml);
  await api.setOptions(DEFAULT_OPTIONS);
  return { api, frame, position: await api.showComparison(original, current) };
}

const ORIGINAL = createRecords(100);
const EDITED = ORIGINAL.replace('Product 20', 'Teapot 20').replace('Product 80', 'Kettle 80');

test('changed lines are shown with their numbers and signs', async ({ page }) => {
  const { frame } = await showComparison(page, ORIGINAL, EDITED);
  await expect(frame.getByRole('deletion')).toHaveText([/Product 20/, /Product 80/]);
  await expect(frame.getByRole('insertion')).toHaveText([/Teapot 20/, /Kettle 80/]);
  await expect(frame.locator('.xml-row-deleted')).toHaveText(['83−', '323−']);
  await expect(frame.locator('.xml-row-inserted')).toHaveText(['83+', '323+']);
});

test('a deleted line is coloured as it was in its own document', async ({ page }) => {
  const { frame } = await showComparison(page, '<a\n  b="1"\n/>', '<a\n/>');
  await expect(frame.getByRole('deletion').locator('.xml-attribute-value')).toHaveText('"1"');
});

test('a deleted control character is visible', async ({ page }) => {
  const { frame } = await showComparison(page, '<a>\u0001</a>', '<a></a>');
  await expect(frame.getByRole('deletion')).toHaveText('<a>01</a>');
});

test('unchanged lines are collapsed until they are tapped', async ({ page }) => {
  const { frame } = await showComparison(page, ORIGINAL, EDITED);
  await expect(frame.getByText('Product 22')).toBeHidden();
  await frame.getByRole('button', { name: '235 unchanged lines' }).click();
  await expect(frame.getByText('Product 22')).toBeVisible();
});

test('the text cannot be edited', async ({ page }) => {
  const { frame } = await showComparison(page, ORIGINAL, EDITED);
  await expect(frame.getByRole('textbox', { name: 'Changes' })).not.toBeEditable();
});

test('moving through the changes wraps around in both directions', async ({ page }) => {
  const { api, position } = await showComparison(page, ORIGINAL, EDITED);
  expect(position).toEqual({ changeCount: 2, changeIndex: 0 });
  expect(await api.moveToChange(-1)).toEqual({ changeCount: 2, changeIndex: 1 });
  expect(await api.moveToChange(1)).toEqual({ changeCount: 2, changeIndex: 0 });
});

test('equal texts have no change to move to', async ({ page }) => {
  const { api } = await showComparison(page, ORIGINAL, ORIGINAL);
  expect(await api.moveToChange(1)).toEqual({ changeCount: 0, changeIndex: 0 });
});

test('a change far along an unwrapped line is scrolled into view', async ({ page }) => {
  const padding = 'word '.repeat(40);
  const { frame } = await showComparison(page, `${padding}old`, `${padding}new`);
  await expect(frame.getByText('new', { exact: true })).toBeInViewport();
});

for (const isMinified of [false, true]) {
  const layout = isMinified ? 'minified' : 'pretty';
  test(`each of 500 changes in a ${layout} 5 MB document is found`, async ({ page }) => {
    const records = createRecords(LARGE_RECORD_COUNT);
    const original = isMinified ? minify(records) : records;
    const current = original.replace(/Product (\d*99)</g, 'Kettle $1<');
    const { api, frame } = await showComparison(page, original, current);
    expect(await api.moveToChange(-1)).toEqual({ changeCount: 500, changeIndex: 499 });
    await expect(frame.getByRole('insertion').filter({ hasText: '49999' })).toBeInViewport();
  });
}

test('a long run of deleted lines is shown in portions, in order', async ({ page }) => {
  const lines = Array.from({ length: 1000 }, (_, index) => `line ${index}`);
  const { frame } = await showComparison(page, `${lines.join('\n')}\nend`, 'end');
  await frame.getByRole('button', { name: '800 more deleted lines' }).click();
  await expect(frame.getByRole('deletion')).toHaveText(lines.slice(0, 400));
  await expect(frame.getByRole('deletion').nth(200)).toBeInViewport();
});

test('the comparison has no serious accessibility violation', async ({ page }) => {
  const { frame } = await showComparison(page, ORIGINAL, EDITED);
  expect(await findAccessibilityViolations(frame)).toEqual([]);
});
