import { beforeEach, describe, expect, it, vi } from 'vitest';
import { launchApp, launchWithFile } from '../../../test/support/headlessApp';
import { MemoryDevice } from '../../../test/support/memoryDevice';
import { FileAccessError } from '../../platform/files';
import { pasteText, undoEdit } from '../document/editCommands';
import { closeDocument } from './closeDocument';
import { checkForExternalChange } from './externalChanges';
import { createDocument, openDraft } from './newDocument';
import { copyDocument } from './outputCommands';
import { saveDocument, saveDocumentAs } from './saveDocument';

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

async function launchWithEdit() {
  const app = await launchWithFile('<r>old</r>');
  await app.replaceText('old', 'new');
  return app;
}

function failOperations(device, pattern, reason = 'unavailable') {
  device.beforeOperation = operation => {
    if (pattern.test(operation)) throw new FileAccessError(reason, 'The disk is full.');
  };
}

describe('the bytes', () => {
  it('are the original ones without an edit, even with mixed line ends', async () => {
    const app = await launchWithFile('\ufeff<r>\r\n\n\r</r>');
    await app.runCommand(saveDocument());
    expect(app.device.readText('a.xml')).toBe('\ufeff<r>\r\n\n\r</r>');
  });

  it('have CRLF on an added line', async () => {
    const app = await launchWithFile('<r>\r\n<a/>\r\n</r>');
    expect(app.state.document.isModified).toBe(false);
    await app.replaceText('<a/>', '<a/>\n<b/>');
    await app.runCommand(saveDocument());
    expect(app.device.readText('a.xml')).toBe('<r>\r\n<a/>\r\n<b/>\r\n</r>');
  });

  it('come with a note when mixed line ends were unified', async () => {
    const app = await launchWithFile('<r>\r\n\r\nold\n</r>');
    await app.replaceText('old', 'new');
    await app.runCommand(saveDocument());
    expect(app.toast).toBe('Saved a.xml. Its mixed line ends are now all CRLF.');
  });

  it('leave no tail of a longer file', async () => {
    const app = await launchWithFile('<r>0123456789</r>');
    await app.replaceText('>0123456789</r', '/');
    await app.runCommand(saveDocument());
    expect(app.device.readText('a.xml')).toBe('<r/>');
  });

  it('are written while both pages are dead', async () => {
    const app = await launchWithEdit();
    app.editor.terminate();
    app.engine.terminate();
    await app.runCommand(saveDocument());
    expect(app.device.readText('a.xml')).toBe('<r>new</r>');
  });
});

describe('a character that the encoding lacks', () => {
  const DECLARATION = '<?xml version="1.0" encoding="ISO-8859-1"?>';

  async function savePastedText(text) {
    const app = await launchApp();
    Object.assign(app.device, { clipboardText: DECLARATION + text, chosenNames: ['b.xml'] });
    await app.runCommand(createDocument());
    await app.runCommand(pasteText());
    await app.runCommand(saveDocument());
    return app;
  }

  it('can be written as a reference', async () => {
    const app = await savePastedText('<r>ñ€</r>');
    await app.answerPrompt('Write &#x20AC;');
    expect(app.device.readText('b.xml', 'latin1')).toBe(`${DECLARATION}<r>\xf1&#x20AC;</r>`);
  });

  it('can be kept by changing to UTF-8', async () => {
    const app = await savePastedText('<r>ñ€</r>');
    await app.answerPrompt('Use UTF-8');
    expect(app.device.readText('b.xml')).toBe('<?xml version="1.0" encoding="UTF-8"?><r>ñ€</r>');
  });

  it.each(['<r><![CDATA[€]]></r>', '<r><!--€--></r>', '<ж/>'])(
    'is not offered a reference in %s',
    async text => {
      expect((await savePastedText(text)).prompt.choices).toEqual([
        'Use UTF-8',
        'Show it',
        'Cancel',
      ]);
    },
  );
});

describe('a write that fails after truncation', () => {
  async function failToSave() {
    const app = await launchWithEdit();
    failOperations(app.device, /writeAfterTruncation/);
    await app.runCommand(saveDocument());
    return app;
  }

  it('shows the error and offers Save as', async () => {
    expect((await failToSave()).prompt).toMatchObject({
      message: 'The disk is full. Your text is still here.',
      choices: ['Save as', 'Cancel'],
    });
  });

  it('leaves the document modified, even after Undo', async () => {
    const app = await failToSave();
    await app.answerPrompt('Cancel');
    await app.runCommand(undoEdit());
    expect(app.state.document.isModified).toBe(true);
  });

  it('keeps the old text through a second failure and a restart', async () => {
    const app = await failToSave();
    await app.answerPrompt('Cancel');
    await app.runCommand(saveDocument());
    const restarted = await launchApp(app.device);
    await restarted.runCommand(
      openDraft(restarted.libraryEntries.find(entry => !entry.handle).draft),
    );
    expect(restarted.text).toBe('<r>old</r>');
  });

  it('offers the new text when the emptied file is opened after a restart', async () => {
    const restarted = await launchApp((await failToSave()).device);
    await restarted.openFile('a.xml');
    await restarted.answerPrompt('Open unsaved changes');
    expect(restarted.text).toBe('<r>new</r>');
  });

  it('leaves nothing stored once a later save succeeds', async () => {
    const app = await failToSave();
    await app.answerPrompt('Cancel');
    app.device.beforeOperation = () => undefined;
    await app.runCommand(saveDocument());
    expect([app.device.readText('a.xml'), app.device.privateFiles.size]).toEqual(['<r>new</r>', 0]);
  });
});

it('reports a short write that raised no error', async () => {
  const app = await launchWithEdit();
  app.device.beforeOperation = operation => {
    if (operation === 'user.readFile' && app.device.readText('a.xml').includes('new'))
      app.device.putFile('a.xml', '<r>ne');
  };
  await app.runCommand(saveDocument());
  expect([app.prompt.title, app.state.document.isModified]).toEqual(['Could not save a.xml', true]);
});

it('saves although no draft can be stored', async () => {
  const app = await launchWithEdit();
  failOperations(app.device, /^private/);
  await app.runCommand(saveDocument());
  expect([app.device.readText('a.xml'), app.state.document.isModified]).toEqual([
    '<r>new</r>',
    false,
  ]);
});

it('falls back to Save as for a read-only file', async () => {
  const app = await launchWithEdit();
  failOperations(app.device, /user.writeFile/, 'readOnly');
  app.device.chosenNames = ['b.xml'];
  await app.runCommand(saveDocument());
  expect(['a.xml', 'b.xml'].map(name => app.device.readText(name))).toEqual([
    '<r>old</r>',
    '<r>new</r>',
  ]);
});

it('continues in the new file after Save as', async () => {
  const app = await launchWithEdit();
  app.device.chosenNames = ['b.xml'];
  await app.runCommand(saveDocumentAs());
  expect([app.state.document.name, app.libraryEntries[0].name]).toEqual(['b.xml', 'b.xml']);
});

it('keeps what is typed during a save as a modification', async () => {
  const app = await launchWithEdit();
  app.device.beforeOperation = operation =>
    operation === 'user.writeFile' ? app.replaceText('new', 'newer') : undefined;
  await app.runCommand(saveDocument());
  await vi.waitUntil(() => !app.state.document.isSaving);
  expect([app.device.readText('a.xml'), app.state.document.isModified]).toEqual([
    '<r>new</r>',
    true,
  ]);
});

describe('a file that another app changed', () => {
  it('is reloaded on return if the document is unmodified', async () => {
    const app = await launchWithFile('<v>1</v>');
    app.device.putFile('a.xml', '<v>2</v>');
    await app.runCommand(checkForExternalChange());
    expect([app.text, app.editor.page.api.getText()]).toEqual(['<v>2</v>', '<v>2</v>']);
  });

  it('is asked about once on return if the document is modified', async () => {
    const app = await launchWithEdit();
    app.device.putFile('a.xml', '<v>2</v>');
    await app.runCommand(checkForExternalChange());
    await app.answerPrompt('Keep mine');
    await app.runCommand(checkForExternalChange());
    expect([app.text, app.prompt]).toEqual(['<r>new</r>', undefined]);
  });

  it.each([
    ['Cancel', '<v>2</v>'],
    ['Reload', '<v>2</v>'],
    ['Overwrite', '<r>new</r>'],
  ])('holds the right text after Save and then %s', async (choice, expected) => {
    const app = await launchWithEdit();
    app.device.putFile('a.xml', '<v>2</v>');
    await app.runCommand(saveDocument());
    await app.answerPrompt(choice);
    expect(app.device.readText('a.xml')).toBe(expected);
  });
});

it('offers Share for a copy that is too large for the clipboard', async () => {
  const app = await launchWithFile(
    '<r>old</r>',
    Object.assign(new MemoryDevice(), { maxClipboardLength: 5 }),
  );
  await app.runCommand(copyDocument());
  await app.answerPrompt('Share');
  expect(Buffer.from(app.device.sharedFiles[0].bytes).toString()).toBe('<r>old</r>');
});

describe('the next Save after a failed write', () => {
  async function failSave(pattern) {
    const app = await launchWithEdit();
    failOperations(app.device, pattern);
    await app.runCommand(saveDocument());
    await app.answerPrompt('Cancel');
    app.device.beforeOperation = () => undefined;
    return app;
  }

  it('still notices a change by another app', async () => {
    const app = await failSave(/user.writeFile/);
    app.device.putFile('a.xml', '<r>theirs</r>');
    await app.runCommand(saveDocument());
    expect(app.prompt?.title).toBe('Changed by another app');
  });

  it('keeps the only copy of the old bytes if the edits were discarded', async () => {
    const app = await failSave(/writeAfterTruncation/);
    await app.runCommand(closeDocument());
    await app.answerPrompt('Discard');
    await app.openFile('a.xml');
    await app.answerPrompt('Open it anyway');
    await app.runCommand(saveDocument());
    expect(app.state.library.drafts).toMatchObject([{ kind: 'backup' }]);
  });
});
