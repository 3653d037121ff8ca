import { beforeEach, describe, expect, it, vi } from 'vitest';
import { launchApp, launchWithFile } from '../../../test/support/headlessApp';
import { MemoryDevice } from '../../../test/support/memoryDevice';
import { FileAccessError } from '../../platform/files';
import { SAMPLES } from '../../samples';
import { MAX_DOCUMENT_BYTES } from '../../xml/limits';
import { undoEdit } from '../document/editCommands';
import { clearRecentFiles, removeLibraryEntry } from '../library/libraryCommands';
import { autosaveBeforeSuspend } from './autosave';
import { closeDocument } from './closeDocument';
import { openDraft, openSample } from './newDocument';
import { saveDocument } from './saveDocument';

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

async function restartApp({ device }) {
  vi.clearAllTimers();
  return launchApp(device);
}

async function launchWithDraft(contents = '<r>old</r>') {
  const app = await launchWithFile(contents);
  await app.replaceText('old', 'new');
  await app.runCommand(autosaveBeforeSuspend());
  return app;
}

describe('autosave', () => {
  it('stores a draft after 10 seconds', async () => {
    const app = await launchWithFile('<r>old</r>');
    await app.replaceText('old', 'new');
    await vi.advanceTimersByTimeAsync(10_000);
    await app.waitUntilIdle();
    expect((await restartApp(app)).libraryEntries[0].draft).toBeDefined();
  });

  it('deletes the draft once the edits are undone', async () => {
    const app = await launchWithDraft();
    await app.runCommand(undoEdit());
    await app.runCommand(autosaveBeforeSuspend());
    expect(app.device.privateFiles.size).toBe(0);
  });

  it('cannot bring back a draft that was discarded while it was being written', async () => {
    const app = await launchWithFile('<r>old</r>');
    await app.replaceText('old', 'new');
    await app.runCommand(closeDocument());
    app.startCommand(autosaveBeforeSuspend());
    await app.answerPrompt('Discard');
    expect(app.device.privateFiles.size).toBe(0);
  });

  it('leaves the draft alone while the restore prompt is open', async () => {
    const app = await restartApp(await launchWithDraft());
    const storedFiles = new Map(app.device.privateFiles);
    await app.openFile('a.xml');
    await app.runCommand(autosaveBeforeSuspend());
    expect(app.device.privateFiles).toEqual(storedFiles);
  });

  it('gives an edited sample a card', async () => {
    const app = await launchApp();
    await app.runCommand(openSample(SAMPLES[0]));
    await app.replaceText('Notebook', 'Diary');
    await app.runCommand(autosaveBeforeSuspend());
    const restarted = await restartApp(app);
    await restarted.runCommand(openDraft(restarted.libraryEntries[0].draft));
    expect(restarted.text).toContain('Diary');
  });
});

describe('restoring', () => {
  it('keeps UTF-16BE, its mark and its line ends', async () => {
    const encodeText = text => Buffer.from(`\ufeff${text}`, 'utf16le').swap16();
    const app = await restartApp(await launchWithDraft(encodeText('<r>\r\nж old</r>')));
    await app.openFile('a.xml');
    await app.answerPrompt('Restore');
    await app.runCommand(saveDocument());
    expect(Buffer.from(app.device.userFiles.get('a.xml'))).toEqual(encodeText('<r>\r\nж new</r>'));
  });

  it('says so if the file has changed since the draft', async () => {
    const app = await restartApp(await launchWithDraft());
    app.device.putFile('a.xml', '<r>other</r>');
    await app.openFile('a.xml');
    expect(app.prompt.message).toContain('The file has changed since then');
  });
});

describe('a file that cannot be read', () => {
  it('loses its entry with its grant, while its draft opens as a new document', async () => {
    const app = await restartApp(await launchWithDraft());
    app.device.userFiles.clear();
    await app.openFile('a.xml');
    await app.answerPrompt('Open unsaved changes');
    expect([app.state.library.recentFiles, app.text, app.state.document.handle]).toEqual([
      [],
      '<r>new</r>',
      null,
    ]);
  });

  it('keeps its entry if the failure may pass', async () => {
    const app = await restartApp(await launchWithFile('<r/>'));
    app.device.beforeOperation = () =>
      Promise.reject(new FileAccessError('unavailable', 'Offline.'));
    await app.openFile('a.xml');
    expect([app.prompt.message, app.libraryEntries.length]).toEqual(['Offline.', 1]);
  });

  it('leaves no document, draft or write if it is too large', async () => {
    const app = await launchWithFile(`<r>${'x'.repeat(6 * 1024 * 1024)}</r>`);
    const operations = [];
    app.device.beforeOperation = operation => void operations.push(operation);
    await app.runCommand(autosaveBeforeSuspend());
    expect([app.prompt.message, app.state.document.id, operations]).toEqual([
      'This file is too large. The limit is 5 MB.',
      '',
      [],
    ]);
  });
});

describe('removing recent files', () => {
  it('keeps drafts as cards when the list is cleared', async () => {
    const app = await restartApp(await launchWithDraft());
    await app.runCommand(clearRecentFiles());
    expect(app.libraryEntries).toMatchObject([{ name: 'a.xml', location: 'Unsaved changes' }]);
  });

  it('asks before deleting the draft of a removed card', async () => {
    const app = await restartApp(await launchWithDraft());
    await app.runCommand(removeLibraryEntry(app.libraryEntries[0]));
    expect(app.device.privateFiles.size).toBe(2);
    await app.answerPrompt('Delete');
    expect([app.device.privateFiles.size, app.device.releasedNames]).toEqual([0, ['a.xml']]);
  });
});

describe.each([
  ['a small document', ''],
  ['a 5 MB document', 'é'.repeat(MAX_DOCUMENT_BYTES / 2 - 10)],
])('when each step of open, autosave and save fails in turn for %s', (_size, padding) => {
  /** Returns the highest revision that the app confirmed as stored, or null if nothing failed. */
  async function runUntilFailure(device, failingStep, failOperation) {
    let stepCount = 0;
    let isAppending = false;
    device.beforeOperation = operation => {
      // The appends of one large draft are all alike, so they count as one step.
      if (!isAppending || operation !== 'private.appendFile') stepCount++;
      isAppending = operation === 'private.appendFile';
      return stepCount >= failingStep ? failOperation(stepCount === failingStep) : undefined;
    };
    const app = await launchWithFile(`<r>v1${padding}</r>`, device);
    let storedRevision = 1;
    for (const [index, command] of [
      autosaveBeforeSuspend,
      autosaveBeforeSuspend,
      saveDocument,
    ].entries()) {
      if (app.state.document.id === '') break;
      await app.replaceText(`v${index + 1}`, `v${index + 2}`);
      await app.runCommand(command());
      const { isModified, draftVersion, version } = app.state.document;
      if (!isModified || draftVersion === version) storedRevision = index + 2;
    }
    return stepCount >= failingStep ? storedRevision : null;
  }

  it.each([
    [
      'an error',
      isFailingStep => (isFailingStep ? Promise.reject(new Error('I/O error')) : undefined),
    ],
    ['the end of the process', () => new Promise(() => undefined)],
  ])(
    'recovers the last stored text after %s',
    async (_failure, failOperation) => {
      let failingStep = 1;
      for (; ; failingStep++) {
        const device = new MemoryDevice();
        const storedRevision = await runUntilFailure(device, failingStep, failOperation);
        if (storedRevision === null) break;
        device.beforeOperation = () => undefined;
        const app = await restartApp({ device });
        await app.openFile('a.xml');
        if (app.prompt) await app.answerPrompt(app.prompt.choices[0]);
        const revision = Number(app.text[4]);
        expect(revision, `step ${failingStep}`).toBeGreaterThanOrEqual(storedRevision);
        expect(app.text === `<r>v${revision}${padding}</r>`, `step ${failingStep}`).toBe(true);
      }
      expect(failingStep).toBeGreaterThan(30);
    },
    180_000,
  );
});

it('asks once to restore after a double tap on a recent file', async () => {
  const app = await restartApp(await launchWithDraft());
  await Promise.all([app.openFile('a.xml'), app.openFile('a.xml')]);
  await app.answerPrompt('Restore');
  expect(app.prompt).toBeUndefined();
});

it('opens a draft once after a double tap on its card', async () => {
  const app = await restartApp(await launchWithDraft());
  app.startCommand(openDraft(app.libraryEntries[0].draft));
  await app.runCommand(openDraft(app.libraryEntries[0].draft));
  expect([app.text, app.prompt]).toEqual(['<r>new</r>', undefined]);
});

describe('an unreadable draft', () => {
  async function openWithoutDraft() {
    const app = await restartApp(await launchWithDraft());
    app.device.beforeOperation = operation => {
      if (operation === 'private.readFile') throw new Error('EIO');
    };
    await app.openFile('a.xml');
    await app.answerPrompt('Open the file');
    app.device.beforeOperation = () => undefined;
    return app;
  }

  it('is kept, and does not lock its file', async () => {
    const app = await openWithoutDraft();
    expect([app.text, app.state.library.drafts.length]).toEqual(['<r>old</r>', 1]);
  });

  it('is not offered in place of a later draft', async () => {
    const app = await openWithoutDraft();
    vi.setSystemTime(Date.now() + 1000);
    await app.replaceText('old', 'newest');
    await app.runCommand(autosaveBeforeSuspend());
    const restarted = await restartApp(app);
    await restarted.openFile('a.xml');
    await restarted.answerPrompt('Restore');
    expect(restarted.text).toBe('<r>newest</r>');
  });
});
