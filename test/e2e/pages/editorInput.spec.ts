import { devices, expect, type Page } from '@playwright/test';
import { MAX_DOCUMENT_BYTES } from '../../../src/xml/limits';
import { test } from './editorFixture';

/** Sends each step as an input method's composition, then commits the last one. */
async function composeText(page: Page, steps: string[], shouldCommit = true) {
  const session = await page.context().newCDPSession(page);
  for (const text of steps) {
    const selection = { selectionStart: text.length, selectionEnd: text.length };
    await session.send('Input.imeSetComposition', { text, ...selection });
  }
  if (shouldCommit) await page.keyboard.insertText(steps[steps.length - 1]);
}

const PRETTY_DOCUMENT = `<?xml version="1.0"?>
<order id='7'>
    <!-- rush -->
    <item sku="" note="a>b">Tea</item>
    <gift/>
</order>
`;

test('typing a document key by key gives exactly that document', async ({ editor, page }) => {
  await editor.startEditing('');
  await page.keyboard.type(PRETTY_DOCUMENT);
  await editor.expectText(PRETTY_DOCUMENT);
  await expect(editor.content.locator('.cm-line')).toHaveText(PRETTY_DOCUMENT.split('\n'));
});

test('the keyboard is told not to correct, capitalize or check the text', async ({ editor }) => {
  await editor.loadText('<r/>');
  await expect(editor.content).toHaveAttribute('autocorrect', 'off');
  await expect(editor.content).toHaveAttribute('autocapitalize', 'off');
  await expect(editor.content).toHaveAttribute('spellcheck', 'false');
});

test('typed curly quotes become straight ones', async ({ editor, page }) => {
  await editor.startEditing('');
  await page.keyboard.type('<r a=“1” b=‘2’/>');
  await editor.expectText(`<r a="1" b='2'/>`);
});

test('a dash that replaces a typed hyphen becomes two hyphens', async ({ editor, page }) => {
  await editor.startEditing('<!-|');
  await page.keyboard.press('Shift+ArrowLeft');
  await page.keyboard.insertText('—');
  await editor.expectText('<!--');
});

test('pasted text changes only in its line ends, and is its own undo step', async ({ editor }) => {
  await editor.startEditing('');
  await editor.pasteText('<r a=“1”>\r\n—\r');
  await editor.expectText('<r a=“1”>\n—\n');
  expect(editor.edits).toMatchObject([{ isSeparateStep: true }]);
});

test('a keystroke past the size limit is refused and does not show', async ({ editor, page }) => {
  await editor.startEditing('ab|', MAX_DOCUMENT_BYTES);
  await page.keyboard.type('c');
  await expect.poll(() => editor.refusedSizes).toEqual([MAX_DOCUMENT_BYTES + 1]);
  await expect(editor.content).toHaveText('ab');
});

test('Backspace after > removes the automatic end tag', async ({ editor, page }) => {
  await editor.startEditing('');
  await page.keyboard.type('<a>');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('/>');
  await editor.expectText('<a/>');
});

test("the app's keys type with the aids and move the cursor", async ({ editor }) => {
  await editor.startEditing('<a|');
  await editor.api.typeText('>');
  await editor.api.runCommand('cursorLeft');
  await editor.api.typeText('b');
  await editor.expectText('<ab></ab>');
});

test('a tap places the cursor, and the app is told', async ({ editor }) => {
  await editor.loadText('<a>\n</a>');
  await editor.content.locator('.cm-line').first().click();
  await expect.poll(() => editor.selection).toEqual({ start: 3, end: 3 });
});

test('hardware shortcuts are forwarded to the app', async ({ editor, page }) => {
  await editor.startEditing('');
  for (const key of ['z', 'Shift+Z', 's', 'Shift+S', 'f', 'Shift+F', 'g']) {
    await page.keyboard.press(`ControlOrMeta+${key}`);
  }
  await expect
    .poll(() => editor.shortcuts)
    .toEqual(['undo', 'redo', 'save', 'saveAs', 'search', 'format', 'goToLine']);
});

test("the system's undo command is forwarded and changes nothing", async ({ editor, page }) => {
  await editor.startEditing('a|');
  await page.keyboard.type('b');
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchKeyEvent', { type: 'keyDown', commands: ['undo'] });
  await expect.poll(() => editor.shortcuts).toEqual(['undo']);
  await expect(editor.content).toHaveText('ab');
});

test('Tab indents, and the comment shortcut comments out', async ({ editor, page }) => {
  await editor.startEditing('|<a/>');
  await page.keyboard.press('Tab');
  await page.keyboard.press('ControlOrMeta+/');
  await editor.expectText('  <!-- <a/> -->');
});

test('Escape and then Tab moves the focus out of the editor', async ({ editor, page }) => {
  await editor.startEditing('<a/>');
  await page.keyboard.press('Escape');
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'After the page' })).toBeFocused();
  await expect.poll(() => editor.hasFocus).toBe(false);
});

test.describe("with Android's input handling", () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent });

  test('the EditContext API is not used', async ({ editor }) => {
    await editor.startEditing('');
    await expect(editor.content).toHaveJSProperty('editContext', null);
  });

  test('composing a name renames the end tag at every step', async ({ editor, page }) => {
    await editor.startEditing('<a|></a>');
    await page.keyboard.press('Backspace');
    await editor.expectText('<></>');
    await composeText(page, ['n', 'na', 'nam'], false);
    await editor.expectText('<nam></nam>');
    await composeText(page, ['name', '名前']);
    await editor.expectText('<名前></名前>');
  });

  test('symbols in a composition get their aids when it is committed', async ({ editor, page }) => {
    await editor.startEditing('');
    await composeText(page, ['<', '<a', '<a>']);
    await editor.expectText('<a></a>');
  });

  test("the app's key ends a composition without repeating it", async ({ editor, page }) => {
    await editor.startEditing('<|');
    await composeText(page, ['i', 'it'], false);
    await editor.api.typeText('>');
    await composeText(page, ['x', 'xy']);
    await editor.expectText('<it>xy</it>');
  });

  test('issue markers do not interrupt a composition', async ({ editor, page }) => {
    await editor.startEditing('<r><|</r>');
    await composeText(page, ['i', 'it'], false);
    await editor.expectText('<r><it</r>');
    await editor.api.setIssueMarkers(2, [{ start: 3, end: 6, severity: 'error' }]);
    await expect(editor.frame.locator('.xml-gutter-error')).toBeVisible();
    await composeText(page, ['ite', 'item']);
    await editor.expectText('<r><item</r>');
    await expect(editor.frame.locator('.xml-issue')).toBeVisible();
  });

  test('a request does not overtake a key that is read a frame late', async ({ editor }) => {
    await editor.startEditing('ab|');
    const request = {
      requestId: 1,
      baseVersion: 0,
      changes: [{ from: 0, to: 1, insert: '' }],
      selection: { start: 0, end: 0 },
    };
    // Presses Enter in the same task that delivers the request, just before it.
    await editor.content.evaluate(content => {
      const deliverEvent = window.dispatchEvent.bind(window);
      window.dispatchEvent = event => {
        content.dispatchEvent(new InputEvent('beforeinput', { inputType: 'insertParagraph' }));
        return deliverEvent(event);
      };
    });
    expect(await editor.api.applyEdit(request)).toBe(false);
    await editor.expectText('ab\n');
  });
});
