import type { EditorView } from '@codemirror/view';
import { connectToApp } from '../../bridge/page/connectToApp';
import type { EditorApi, EditorEvents } from '../protocol';
import { createEditorApi, createEditorView } from './createEditor';
import { waitForPendingInput } from './pendingInput';

type ApiMethod = (...args: unknown[]) => unknown;

/** Runs each call, in order, after the keystrokes that came before it. */
function deferUntilInputIsRead(view: EditorView, api: EditorApi): Record<string, ApiMethod> {
  const methods = Object.entries(api) as [string, ApiMethod][];
  return Object.fromEntries(
    methods.map(([name, method]) => [
      name,
      (...args) => waitForPendingInput(view).then(() => method(...args)),
    ]),
  );
}

connectToApp<EditorEvents>(events => {
  const view = createEditorView(events);
  return deferUntilInputIsRead(view, createEditorApi(view, events));
});
