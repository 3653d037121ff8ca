import { readFile } from 'node:fs/promises';
import type { FrameLocator, Locator, Page } from '@playwright/test';

export type FileContents = string | Uint8Array;

/** Does in a browser what a user does. The browser tests, the benchmark and the screenshots use it. */
export class AppDriver {
  readonly editorFrame: FrameLocator;
  readonly editor: Locator;
  readonly treeRows: Locator;
  readonly toast: Locator;
  readonly dialog: Locator;
  readonly verdict: Locator;
  readonly issues: Locator;
  readonly statusBar: Locator;

  constructor(readonly page: Page) {
    this.editorFrame = page.frameLocator('iframe[title="Source editor"]');
    this.editor = this.editorFrame.getByRole('textbox', { name: 'XML source' });
    this.treeRows = page.getByTestId('tree-row');
    this.toast = page.getByTestId('toast');
    this.dialog = page.getByRole('alertdialog');
    this.verdict = page.getByTestId('verdict');
    this.issues = page.getByTestId('issue');
    this.statusBar = page.getByTestId('status-bar');
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).first().click();
  }

  async chooseOption(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  async chooseMenuItem(name: string, menu: string = 'More actions'): Promise<void> {
    await this.tapButton(menu);
    await this.page.getByRole('menuitem', { name, exact: true }).click();
  }

  async chooseNodeAction(node: string, action: string, index: number = 0): Promise<void> {
    await this.getButton(`Menu for ${node}`).nth(index).click();
    await this.tapButton(action);
  }

  async pickFiles(button: string, files: Record<string, FileContents>): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButton(button),
    ]);
    await chooser.setFiles(
      Object.entries(files).map(([name, contents]) => ({
        name,
        mimeType: 'text/xml',
        buffer: Buffer.from(contents),
      })),
    );
  }

  async waitUntilChecked(): Promise<void> {
    await this.getButton(/\. (Details|Next problem)$/).waitFor();
  }

  async openFile(contents: FileContents, name: string = 'a.xml'): Promise<void> {
    await this.pickFiles('Open file', { [name]: contents });
    await this.waitUntilChecked();
  }

  async openSample(title: string = 'Catalogue'): Promise<void> {
    await this.chooseMenuItem(title, 'Load sample');
    await this.treeRows.first().waitFor();
  }

  async showTab(name: 'Tree' | 'Source'): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async focusEditor(): Promise<void> {
    await this.editorFrame
      .locator('.cm-content[contenteditable="true"]')
      .click({ position: { x: 4, y: 8 } });
  }

  async moveCursor(line: number, column: number): Promise<void> {
    await this.focusEditor();
    await this.page.keyboard.press('Control+Home');
    for (let step = 1; step < line; step++) await this.page.keyboard.press('ArrowDown');
    for (let step = 1; step < column; step++) await this.page.keyboard.press('ArrowRight');
  }

  /** The lines that the editor has drawn, which for a short document are all of them. */
  async readEditorText(): Promise<string> {
    return (await this.editorFrame.locator('.cm-line').allTextContents()).join('\n');
  }

  readClipboard(): Promise<string> {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  async captureDownload(action: () => Promise<void>): Promise<{ name: string; bytes: Buffer }> {
    const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
    return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
  }

  async saveDocument(): Promise<Buffer> {
    return (await this.captureDownload(() => this.tapButton('Save'))).bytes;
  }

  async validateWithFiles(files: Record<string, FileContents>): Promise<void> {
    await this.tapButton('Validate');
    await this.chooseOption('XSD file');
    await this.pickFiles('Pick XSD, WSDL or ZIP files', files);
    await this.getButton('Pick more').waitFor();
    await this.tapButton('Run');
    await this.verdict.waitFor();
  }

  async validateWithUrl(url: string): Promise<void> {
    await this.tapButton('Validate');
    await this.chooseOption('URL');
    await this.getField('Schema URL').fill(url);
    await this.tapButton('Run');
  }

  async searchFor(query: string): Promise<void> {
    await this.tapButton('Search');
    await this.getField('Search for').fill(query);
  }

  async evaluateXPath(expression: string): Promise<void> {
    await this.tapButton('Search');
    await this.chooseOption('XPath');
    await this.getField('XPath expression').fill(expression);
  }
}
