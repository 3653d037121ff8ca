import { expect, test, vi } from 'vitest';
import { createHeadlessEditor } from '../../test/support/headlessEditor';
import { DEFAULT_FILE_FORMAT } from '../xml/encoding/fileFormat';
import { MAX_DOCUMENT_BYTES } from '../xml/limits';

const LOADED_VERSION = 7;

function openEditor(text: string, sizeBytes = text.length) {
  const events = {
    onUserEdit: vi.fn(),
    onRequestApplied: vi.fn(),
    onSizeLimitExceeded: vi.fn(),
    onSelectionChange: vi.fn(),
    onFocusChange: vi.fn(),
    onShortcut: vi.fn(),
  };
  const editor = createHeadlessEditor(events);
  const selection = { start: text.length, end: text.length };
  const fileFormat = DEFAULT_FILE_FORMAT;
  editor.loadDocument({ text, version: LOADED_VERSION, selection, fileFormat, sizeBytes });
  return { editor, events };
}

function createInsertion(offset: number, insert: string, baseVersion = LOADED_VERSION) {
  const changes = [{ from: offset, to: offset, insert }];
  return { requestId: 1, baseVersion, changes, selection: { start: 0, end: 0 } };
}

test('a keystroke is reported as its change, with the version before it', () => {
  const { editor, events } = openEditor('ab');
  editor.typeText('c');
  expect(events.onUserEdit).toHaveBeenCalledExactlyOnceWith({
    baseVersion: LOADED_VERSION,
    changes: [{ from: 2, to: 2, insert: 'c' }],
    selection: { start: 3, end: 3 },
    isSeparateStep: false,
  });
});

test('a command is a separate undo step', () => {
  const { editor, events } = openEditor('<a/>');
  editor.runCommand('toggleComment');
  expect(events.onUserEdit.mock.calls).toMatchObject([[{ isSeparateStep: true }]]);
});

test('an applied request is confirmed, and is not reported as a user edit', () => {
  const { editor, events } = openEditor('ab');
  expect(editor.applyEdit(createInsertion(1, 'x'))).toBe(true);
  expect(editor.getText()).toBe('axb');
  expect(events.onRequestApplied).toHaveBeenCalledExactlyOnceWith(1);
  expect(events.onUserEdit).not.toHaveBeenCalled();
});

test('a request that a keystroke overtook is refused', () => {
  const { editor } = openEditor('ab');
  editor.typeText('c');
  expect(editor.applyEdit(createInsertion(1, 'x'))).toBe(false);
  expect(editor.getText()).toBe('abc');
});

test('a request counts as a version even if it changes nothing', () => {
  const { editor } = openEditor('ab');
  editor.applyEdit(createInsertion(0, ''));
  expect(editor.applyEdit(createInsertion(0, 'x', LOADED_VERSION + 1))).toBe(true);
});

test('no typing aid adds to a request', () => {
  const { editor } = openEditor('<a></a>');
  editor.applyEdit(createInsertion(2, 'b'));
  expect(editor.getText()).toBe('<ab></a>');
});

test('moving the cursor reports the selection and keeps the version', () => {
  const { editor, events } = openEditor('ab');
  editor.runCommand('cursorLeft');
  expect(events.onSelectionChange).toHaveBeenCalledExactlyOnceWith({ start: 1, end: 1 });
  expect(editor.applyEdit(createInsertion(0, 'x'))).toBe(true);
});

test('typing is refused from the first byte past the size limit', () => {
  const { editor, events } = openEditor('a', MAX_DOCUMENT_BYTES - 2);
  editor.typeText('éb');
  expect(editor.getText()).toBe('aé');
  expect(events.onSizeLimitExceeded).toHaveBeenCalledExactlyOnceWith(MAX_DOCUMENT_BYTES + 1);
});

test('a deletion passes in a document that is over the size limit', () => {
  const { editor } = openEditor('ab', MAX_DOCUMENT_BYTES + 10);
  editor.simulateUserEdit([{ from: 0, to: 1, insert: '' }]);
  expect(editor.getText()).toBe('b');
});

test('a request passes the size limit, as Undo must', () => {
  const { editor } = openEditor('a', MAX_DOCUMENT_BYTES);
  editor.applyEdit(createInsertion(1, 'b'));
  expect(editor.getText()).toBe('ab');
});
