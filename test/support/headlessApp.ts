import { vi } from 'vitest';
import { READY_MESSAGE } from '../../src/bridge/rpc';
import { EngineDocument } from '../../src/engine/engineDocument';
import { createAppStore } from '../../src/store/createAppStore';
import { getErrorMessage } from '../../src/store/feedback/errors';
import { promptAnswered } from '../../src/store/feedback/feedbackSlice';
import { openFile } from '../../src/store/files/openFile';
import { selectLibraryEntries } from '../../src/store/library/libraryEntries';
import { loadStoredData } from '../../src/store/persistence';
import { createHandle, MemoryDevice } from './memoryDevice';
import { startMemoryPage } from './memoryPages';

const realSetImmediate = setImmediate;

export function flushPromises() {
  return new Promise(resolve => realSetImmediate(resolve));
}

/** A page whose messages wait in two queues until the test delivers them. */
class QueuedPage {
  toPage: string[] = [];
  toApp: string[] = [];
  page;
  private connection;

  constructor(
    private readonly kind: 'editor' | 'engine',
    private readonly client,
  ) {
    this.restart();
  }

  /** Ends the page as the system would, losing the messages in flight. */
  terminate() {
    this.toPage = [];
    this.toApp = [];
    this.connection?.close();
    this.connection = null;
  }

  restart() {
    this.terminate();
    const { toPage, toApp } = this;
    this.page = startMemoryPage(
      this.kind,
      message => message !== READY_MESSAGE && toApp.push(message),
    );
    this.connection = this.client.connectPage({
      postMessage: message => toPage.push(message),
      requestFocus: () => undefined,
      restartPage: () => this.restart(),
    });
  }

  deliverToPage() {
    if (this.toPage.length > 0) this.page.receiveMessage(this.toPage.shift());
  }

  deliverToApp() {
    if (this.toApp.length > 0) this.connection.receiveMessage(this.toApp.shift());
  }
}

/** The whole app without its screens: the store, both pages and a device, all in memory. */
class HeadlessApp {
  readonly store;
  readonly editor: QueuedPage;
  readonly engine: QueuedPage;
  readonly commandErrors: string[] = [];

  constructor(readonly device: MemoryDevice) {
    const navigator = { showHome: () => undefined, showDocument: () => undefined };
    const { store, services } = createAppStore(device.createPlatform(), navigator);
    this.store = store;
    this.engine = new QueuedPage('engine', services.engine);
    this.editor = new QueuedPage('editor', services.editor);
    // The source pane mounts a new editor page for each load.
    let { loadCount } = this.state.document;
    store.subscribe(() => {
      if (this.state.document.loadCount === loadCount) return;
      loadCount = this.state.document.loadCount;
      this.editor.restart();
    });
  }

  get state() {
    return this.store.getState();
  }

  get text() {
    return this.state.document.text.toString();
  }

  get prompt() {
    return this.state.feedback.prompts[0];
  }

  get toast() {
    return this.state.feedback.toast?.message;
  }

  get libraryEntries() {
    return selectLibraryEntries(this.state);
  }

  /** The app never asks the engine for its text, so this observes the document that it parses. */
  readEngineText() {
    const getSnapshot = vi.spyOn(EngineDocument.prototype, 'getSnapshot');
    this.engine.page.api.checkSyntax();
    const [{ text }] = getSnapshot.mock.contexts;
    getSnapshot.mockRestore();
    return text;
  }

  /** Delivers messages until nothing more can happen without the user or a timer. */
  async waitUntilIdle() {
    const pages = [this.editor, this.engine];
    do {
      for (const page of pages) {
        page.deliverToPage();
        page.deliverToApp();
      }
      await flushPromises();
    } while (pages.some(page => page.toPage.length + page.toApp.length > 0));
  }

  startCommand(command) {
    Promise.resolve(this.store.dispatch(command)).catch(error =>
      this.commandErrors.push(getErrorMessage(error)),
    );
  }

  async runCommand(command) {
    this.startCommand(command);
    await this.waitUntilIdle();
  }

  async answerPrompt(choice: string) {
    if (!this.prompt?.choices.includes(choice))
      throw new Error(`No prompt offers "${choice}": ${JSON.stringify(this.prompt?.choices)}`);
    await this.runCommand(promptAnswered({ id: this.prompt.id, choice }));
  }

  openFile(name: string) {
    return this.runCommand(openFile(createHandle(name)));
  }

  /** Types over the first occurrence of `search` in the editor. */
  async replaceText(search: string, insert: string) {
    const from = this.editor.page.api.getText().indexOf(search);
    this.editor.page.api.simulateUserEdit([{ from, to: from + search.length, insert }]);
    await this.waitUntilIdle();
  }
}

export async function launchApp(device = new MemoryDevice()) {
  const app = new HeadlessApp(device);
  await app.runCommand(loadStoredData());
  return app;
}

/** Launches the app with `contents` open as a.xml. */
export async function launchWithFile(contents: string | Uint8Array, device = new MemoryDevice()) {
  device.putFile('a.xml', contents);
  const app = await launchApp(device);
  await app.openFile('a.xml');
  return app;
}
