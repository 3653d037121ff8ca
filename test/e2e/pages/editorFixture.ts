import { test as base, expect, type Frame, type Locator, type Page } from '@playwright/test';
import type { Remote } from '../../../src/bridge/rpc';
import type { EditorApi, EditorEvents, UserEdit } from '../../../src/editor/protocol';
import { editorPageHtml } from '../../../src/generated/editorPage';
import { DEFAULT_FILE_FORMAT } from '../../../src/xml/encoding/fileFormat';
import { applyTextChanges, type TextRange } from '../../../src/xml/textChange';
import { DEFAULT_OPTIONS, hostPage } from './pageHost';

/** The app's side of the editor page. It rebuilds the text from the edits that the page reports. */
class EditorHost implements EditorEvents {
  // Assigned by `connect`, which needs this object as the receiver of the page's events.
  api!: Remote<EditorApi>;
  frame!: Frame;
  text = '';
  selection: TextRange = { start: 0, end: 0 };
  hasFocus = false;
  readonly edits: UserEdit[] = [];
  readonly shortcuts: string[] = [];
  readonly refusedSizes: number[] = [];

  onUserEdit = (edit: UserEdit) => {
    this.edits.push(edit);
    this.text = applyTextChanges(this.text, edit.changes);
    this.selection = edit.selection;
  };
  onRequestApplied = () => {};
  onSelectionChange = (selection: TextRange) => (this.selection = selection);
  onSizeLimitExceeded = (sizeBytes: number) => this.refusedSizes.push(sizeBytes);
  onFocusChange = (hasFocus: boolean) => (this.hasFocus = hasFocus);
  onShortcut = (shortcut: string) => this.shortcuts.push(shortcut);

  get content(): Locator {
    return this.frame.getByRole('textbox', { name: 'XML source' });
  }

  async connect(page: Page) {
    Object.assign(this, await hostPage<EditorApi>(page, editorPageHtml, this));
    await this.api.setOptions(DEFAULT_OPTIONS);
  }

  /** Loads version 0 of a text in which `|` marks the cursor. */
  async loadText(markedText: string, sizeBytes?: number) {
    const cursor = Math.max(0, markedText.indexOf('|'));
    this.text = markedText.replace('|', '');
    this.selection = { start: cursor, end: cursor };
    await this.api.loadDocument({
      text: this.text,
      version: 0,
      selection: this.selection,
      fileFormat: DEFAULT_FILE_FORMAT,
      sizeBytes: sizeBytes ?? Buffer.byteLength(this.text),
    });
  }

  async startEditing(markedText: string, sizeBytes?: number) {
    await this.loadText(markedText, sizeBytes);
    await this.api.setFocus(true);
    await expect.poll(() => this.hasFocus).toBe(true);
  }

  async expectText(expectedText: string) {
    await expect.poll(() => this.text).toBe(expectedText);
  }

  async pasteText(text: string) {
    await this.content.evaluate((element, pastedText) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/plain', pastedText);
      element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, cancelable: true }));
    }, text);
  }
}

export const test = base.extend<{ editor: EditorHost }>({
  editor: async ({ page }, provide) => {
    const editor = new EditorHost();
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => problems.push(message.text()));
    await editor.connect(page);
    await provide(editor);
    expect(problems).toEqual([]);
  },
});
