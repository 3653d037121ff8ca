import { expect, type Page } from '@playwright/test';
import { test } from './editorFixture';
import {
  createRecords,
  DEFAULT_OPTIONS,
  findAccessibilityViolations,
  LARGE_RECORD_COUNT,
  minify,
} from './pageHost';

function findRange(text: string, substring: string) {
  const start = text.indexOf(substring);
  return { start, end: start + substring.length };
}

async function setFrameStyle(page: Page, style: string) {
  await page.locator('iframe').evaluate((iframe, text) => (iframe.style.cssText = text), style);
}

test('each kind of syntax has its own colour', async ({ editor }) => {
  await editor.loadText('<?xml version="1.0"?><r a="1"><!-- c --><![CDATA[d]]></r>');
  const { colors } = DEFAULT_OPTIONS;
  for (const [className, text, color] of [
    ['xml-declaration', '<?xml version="1.0"?>', colors.declaration],
    ['xml-tag', '<r', colors.tag],
    ['xml-attribute-name', 'a', colors.attributeName],
    ['xml-attribute-value', '"1"', colors.attributeValue],
    ['xml-comment', '<!-- c -->', colors.comment],
    ['xml-cdata', '<![CDATA[d]]>', colors.cdata],
  ]) {
    const span = editor.frame.locator(`.${className}`).first();
    await expect(span).toHaveText(text);
    await expect(span).toHaveCSS('color', color);
  }
});

for (const isMinified of [false, true]) {
  for (const wrap of [false, true]) {
    const title = `${isMinified ? 'minified' : 'pretty'} 5 MB, ${wrap ? 'wrapped' : 'unwrapped'}`;
    test(`the end of ${title}, is reached and coloured`, async ({ editor }) => {
      const records = createRecords(LARGE_RECORD_COUNT);
      const lastId = `"${LARGE_RECORD_COUNT - 1}"`;
      await editor.api.setOptions({ ...DEFAULT_OPTIONS, wrap });
      await editor.loadText(isMinified ? minify(records) : records);
      await editor.api.selectRange(0, findRange(editor.text, lastId));
      await expect(
        editor.frame.locator('.xml-attribute-value', { hasText: lastId }),
      ).toBeInViewport();
    });
  }
}

test('scrolling along a long line colours what comes into view', async ({ editor }) => {
  await editor.loadText(minify(createRecords(30)));
  await editor.frame.locator('.cm-scroller').evaluate(scroller => {
    scroller.scrollLeft = scroller.scrollWidth;
  });
  await expect(editor.frame.locator('.xml-tag', { hasText: '</catalog>' })).toBeInViewport();
});

test('a control character is shown by its code', async ({ editor }) => {
  await editor.loadText('<r>\u0001\u200b</r>');
  await expect(editor.frame.locator('.xml-control-character')).toHaveText(['01', '200B']);
});

test('the tag at the cursor and its partner are highlighted', async ({ editor }) => {
  await editor.loadText('<a|><a></a><b/></a>');
  await expect(editor.frame.locator('.xml-matching-tag')).toHaveText(['<a>', '</a>']);
});

for (const [state, style] of [
  ['visible', ''],
  ['not displayed', 'display: none'],
  ['off screen', 'left: 200%'],
  ['without height', 'height: 0'],
  ['without width', 'width: 0'],
]) {
  test(`a range selected while the page is ${state} shows without focus`, async ({
    editor,
    page,
  }) => {
    await setFrameStyle(page, style);
    await editor.api.setOptions({ ...DEFAULT_OPTIONS, wrap: true });
    await editor.loadText(createRecords(500));
    await editor.api.selectRange(0, findRange(editor.text, 'Product 300'));
    await page.screenshot();
    await setFrameStyle(page, '');
    const selection = editor.frame.locator('.xml-inactive-selection');
    await expect(selection).toHaveText('Product 300');
    await expect(selection).toBeInViewport({ ratio: 1 });
    await expect(editor.content).not.toBeFocused();
  });
}

test('a range and markers of an earlier version are ignored', async ({ editor }) => {
  await editor.loadText('<r/>|');
  await editor.api.typeText('x');
  await editor.api.selectRange(0, { start: 0, end: 2 });
  await editor.api.setIssueMarkers(0, [{ start: 0, end: 2, severity: 'error' }]);
  await expect(editor.frame.locator('.xml-inactive-selection, .xml-issue')).toHaveCount(0);
});

test('the cursor stays in view when the keyboard shrinks the page', async ({ editor, page }) => {
  await editor.startEditing(createRecords(50).replace('Product 5', 'Product 5|'));
  await expect(editor.frame.locator('.cm-activeLine')).toBeInViewport();
  await setFrameStyle(page, 'height: 180px');
  await expect(editor.frame.getByText('Product 2', { exact: true })).not.toBeInViewport();
  await expect(editor.frame.locator('.cm-activeLine')).toBeInViewport();
});

test('eight lines fit into 180 px', async ({ editor, page }) => {
  await setFrameStyle(page, 'height: 180px');
  await editor.loadText('<a/>\n'.repeat(20));
  await expect(editor.frame.locator('.cm-line').nth(7)).toBeInViewport({ ratio: 1 });
});

test('replacing the whole text keeps the view at the cursor', async ({ editor }) => {
  const pretty = createRecords(2000);
  await editor.loadText(minify(pretty).replace('Product 1500', '|Product 1500'));
  await expect(editor.frame.locator('.xml-inactive-cursor')).toBeInViewport();
  const cursor = pretty.indexOf('Product 1500');
  await editor.api.applyEdit({
    requestId: 1,
    baseVersion: 0,
    changes: [{ from: 0, to: editor.text.length, insert: pretty }],
    selection: { start: cursor, end: cursor },
  });
  await expect(editor.frame.getByText('"1500"')).toBeInViewport();
  await expect(editor.frame.locator('.cm-scroller')).toHaveJSProperty('scrollLeft', 0);
});

test('an underline follows its text through an edit', async ({ editor }) => {
  await editor.loadText('|<a></b>');
  await editor.api.setIssueMarkers(0, [{ start: 3, end: 7, severity: 'error' }]);
  await editor.api.typeText('\n');
  await expect(editor.frame.locator('.xml-issue')).toHaveText('</b>');
});

test('an issue without text to underline is marked all the same', async ({ editor }) => {
  await editor.loadText('<a>\n');
  await editor.api.setIssueMarkers(0, [
    { start: 1, end: 1, severity: 'error' },
    { start: 3, end: 4, severity: 'warning' },
    { start: 4, end: 5, severity: 'error' },
  ]);
  await expect(editor.frame.locator('.xml-issue-point:visible')).toHaveCount(3);
});

test('the gutter marks errors and warnings with different shapes', async ({ editor }) => {
  await editor.loadText('<a>\n<b>');
  await editor.api.setIssueMarkers(0, [
    { start: 0, end: 3, severity: 'error' },
    { start: 4, end: 7, severity: 'warning' },
  ]);
  await expect(editor.frame.locator('.xml-gutter-error')).toHaveCSS('border-radius', '50%');
  await expect(editor.frame.locator('.xml-gutter-warning')).toHaveCSS('clip-path', /polygon/);
});

test.describe('folding', () => {
  // On the number of line 2, a line below the fold marker and to its left.
  const tapNearMarker = (page: Page) => page.mouse.click(12, 36);

  test.beforeEach(async ({ editor, page }) => {
    await editor.loadText('<a>\n  inner\n</a>');
    await expect(editor.frame.locator('.xml-inactive-cursor')).toBeVisible();
    await tapNearMarker(page);
    await expect(editor.content).toHaveText('<a>…</a>');
  });

  test('a second tap near the marker unfolds, without taking the focus', async ({
    editor,
    page,
  }) => {
    await tapNearMarker(page);
    await expect(editor.content).toContainText('inner');
    await expect(editor.content).not.toBeFocused();
  });

  test('selecting a range that starts in a fold opens it', async ({ editor }) => {
    await editor.api.selectRange(0, findRange(editor.text, 'inner\n</a>'));
    await expect(editor.content).toContainText('inner');
  });
});

test('the editor has no serious accessibility violation', async ({ editor }) => {
  await editor.loadText(createRecords(50));
  expect(await findAccessibilityViolations(editor.frame)).toEqual([]);
});
