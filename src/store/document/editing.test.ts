import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { arbitraryXml } from '../../../test/support/arbitraryXml';
import { flushPromises, launchWithFile } from '../../../test/support/headlessApp';
import { MAX_DOCUMENT_BYTES } from '../../xml/limits';
import { editSelectedNode } from '../tree/treeCommands';
import { nodeSelected, nodeToggled } from '../tree/treeSlice';
import { formatDocument, minifyDocument, pasteText, redoEdit, undoEdit } from './editCommands';

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

describe('history', () => {
  it('joins keystrokes less than 500 ms apart into one step', async () => {
    const app = await launchWithFile('<r>a</r>');
    await app.replaceText('a', 'ab');
    vi.advanceTimersByTime(499);
    await app.replaceText('ab', 'abc');
    await app.runCommand(undoEdit());
    expect(app.text).toBe('<r>a</r>');
  });

  it('starts a new step after a pause of 500 ms', async () => {
    const app = await launchWithFile('<r>a</r>');
    await app.replaceText('a', 'ab');
    vi.advanceTimersByTime(500);
    await app.replaceText('ab', 'abc');
    await app.runCommand(undoEdit());
    expect(app.text).toBe('<r>ab</r>');
  });

  it('makes a paste a step of its own', async () => {
    const app = await launchWithFile('<r>a</r>');
    app.device.clipboardText = 'x\r\ny';
    await app.replaceText('a', 'b');
    await app.runCommand(pasteText());
    expect(app.text).toBe('<r>bx\ny</r>');
    await app.runCommand(undoEdit());
    expect(app.text).toBe('<r>b</r>');
  });

  it('clears "modified" when undone back to the saved text', async () => {
    const app = await launchWithFile('<r><a/></r>');
    await app.runCommand(formatDocument());
    await app.runCommand(undoEdit());
    expect(app.state.document.isModified).toBe(false);
  });

  it('compresses the oldest steps past 50 MB and can still undo them all', async () => {
    const text = `<r>${`<a>${'😀 long value '.repeat(2000)}</a>`.repeat(150)}</r>`;
    const app = await launchWithFile(text);
    for (let step = 0; step < 8; step++)
      await app.runCommand(step % 2 ? minifyDocument() : formatDocument());
    await vi.advanceTimersByTimeAsync(5000);
    expect(app.state.history.undoSteps[0].changes).toBeInstanceOf(Uint8Array);
    for (let step = 0; step < 8; step++) await app.runCommand(undoEdit());
    expect([app.text === text, app.state.history.redoSteps.length]).toEqual([true, 8]);
  });
});

it('checks the text 300 ms after the last keystroke', async () => {
  const app = await launchWithFile('<r/>');
  await app.replaceText('/', '');
  await vi.advanceTimersByTimeAsync(299);
  await app.waitUntilIdle();
  expect(app.state.check.errorCount).toBe(0);
  await vi.advanceTimersByTimeAsync(1);
  await app.waitUntilIdle();
  expect(app.state.check.errorCount).toBe(1);
});

describe('the size limit', () => {
  const fullText = `<r><a>${'x'.repeat(MAX_DOCUMENT_BYTES - '<r><a></a></r>'.length)}</a></r>`;

  it.each([
    ['a keystroke', app => app.replaceText('x', 'é')],
    ['Format', app => app.runCommand(formatDocument())],
  ])('refuses %s that would pass it, naming the size', async (_edit, makeEdit) => {
    const app = await launchWithFile(fullText);
    await makeEdit(app);
    expect(app.state.document.isModified).toBe(false);
    expect(app.toast).toBe(
      'Nothing was changed: the document would be 5.01 MB. The limit is 5 MB.',
    );
  });
});

describe('tree state', () => {
  it('follows its nodes through Format', async () => {
    const app = await launchWithFile('<r><a><x/></a><b><x/></b></r>');
    await app.runCommand(nodeToggled({ start: app.text.indexOf('<b>'), ordinal: 0 }));
    await app.runCommand(formatDocument());
    expect(app.state.tree.expansion.toggled).toEqual([
      { start: app.text.indexOf('<b>'), ordinal: 0 },
    ]);
  });

  it('follows a node that is moved', async () => {
    const app = await launchWithFile('<r><a/><long/></r>');
    await app.runCommand(nodeSelected({ start: 3, ordinal: 0 }));
    await app.runCommand(editSelectedNode({ type: 'moveDown' }));
    expect(app.state.tree.selectedNode.start).toBe(app.text.indexOf('<a/>'));
  });
});

describe('when typing, Undo and Format race over delayed messages', () => {
  const typeAt = (position, insert) => app => {
    const from = position % (app.editor.page.api.getText().length + 1);
    app.editor.page.api.simulateUserEdit([{ from, to: from, insert }]);
  };
  const deliveries = ['editor', 'engine'].flatMap(page => [
    app => app[page].deliverToPage(),
    app => app[page].deliverToApp(),
  ]);
  const delivery = { arbitrary: fc.constantFrom(...deliveries), weight: 6 };
  const createCommandStep = (...commands) =>
    fc.constantFrom(...commands).map(command => app => app.startCommand(command()));
  const anyStep = fc.oneof(
    delivery,
    createCommandStep(undoEdit, redoEdit, formatDocument, minifyDocument),
    fc
      .tuple(fc.nat(), fc.constantFrom(' ', '\n', 'k'))
      .map(([position, insert]) => typeAt(position, insert)),
  );
  const createSteps = step => fc.array(step, { minLength: 20, maxLength: 80 });

  async function runRace(text, steps) {
    const app = await launchWithFile(text);
    for (const step of steps) {
      step(app);
      await flushPromises();
    }
    await app.waitUntilIdle();
    return app;
  }

  it('leaves the store and both pages with the same text', async () => {
    await fc.assert(
      fc.asyncProperty(arbitraryXml, createSteps(anyStep), async (text, steps) => {
        const app = await runRace(text, steps);
        expect(app.editor.page.api.getText()).toBe(app.text);
        expect(app.readEngineText()).toBe(app.text);
      }),
    );
  });

  it('gives the first text when everything is undone', async () => {
    await fc.assert(
      fc.asyncProperty(arbitraryXml, createSteps(anyStep), async (text, steps) => {
        const app = await runRace(text, steps);
        while (app.state.history.undoSteps.length > 0) await app.runCommand(undoEdit());
        expect(app.text).toBe(text);
      }),
    );
  });

  it('neither loses nor misplaces a keystroke', async () => {
    const typeInValue = app => typeAt(app.editor.page.api.getText().indexOf('</v>'), 'k')(app);
    const step = fc.oneof(
      delivery,
      createCommandStep(formatDocument, minifyDocument),
      fc.constant(typeInValue),
    );
    await fc.assert(
      fc.asyncProperty(createSteps(step), async steps => {
        const app = await runRace('<r><a/><b><v></v></b></r>', steps);
        expect(app.text).toContain(
          `<v>${'k'.repeat(steps.filter(each => each === typeInValue).length)}</v>`,
        );
      }),
    );
  });
});

describe('a page that the system ends', () => {
  it('returns with the text and the history', async () => {
    const app = await launchWithFile('<r>old</r>');
    await app.replaceText('old', 'new');
    app.editor.restart();
    await app.waitUntilIdle();
    expect(app.editor.page.api.getText()).toBe('<r>new</r>');
    await app.runCommand(undoEdit());
    expect(app.editor.page.api.getText()).toBe('<r>old</r>');
  });

  it('does not repeat the check during which the engine ended', async () => {
    const app = await launchWithFile('<r>old</r>');
    await app.replaceText('old', 'new');
    await vi.advanceTimersByTimeAsync(300);
    app.engine.restart();
    await app.waitUntilIdle();
    expect(app.state.check.hasFailed).toBe(true);
  });
});
