import { indentUnit } from '@codemirror/language';
import { Compartment, findClusterBreak, type EditorState } from '@codemirror/state';
import {
  applyEditRequest,
  commitTransaction,
  createSelection,
  createSyncedState,
  EMPTY_DOCUMENT,
  getVersion,
  type EditorTarget,
} from '../../src/editor/documentSync';
import type { EditorApi, EditorCommand, EditorEvents } from '../../src/editor/protocol';
import { insertIndentation } from '../../src/editor/typing/indentation';
import { toggleComment } from '../../src/editor/typing/toggleComment';
import { typeText, typingAids } from '../../src/editor/typing/typingAids';
import type { TextChange } from '../../src/xml/textChange';

export interface HeadlessEditor extends EditorApi {
  getText(): string;
  /** Applies exactly `changes` as one keystroke, without typing aids. The cursor ends after them. */
  simulateUserEdit(changes: readonly TextChange[]): void;
}

function findAdjacentCharacter({ doc, selection }: EditorState, isForward: boolean): number {
  const { empty, from, to } = selection.main;
  if (empty) return findClusterBreak(doc.toString(), from, isForward);
  return isForward ? to : from;
}

function findAdjacentLine({ doc, selection }: EditorState, lineDelta: 1 | -1): number {
  const line = doc.lineAt(selection.main.head);
  const lineNumber = line.number + lineDelta;
  if (lineNumber < 1) return 0;
  if (lineNumber > doc.lines) return doc.length;
  const { from, to } = doc.line(lineNumber);
  return Math.min(from + selection.main.head - line.from, to);
}

/** The editor page without a DOM: the same synchronization and typing aids on a bare state. */
export function createHeadlessEditor(events: EditorEvents): HeadlessEditor {
  const indentation = new Compartment();
  let indentExtension = indentUnit.of('  ');
  const getExtensions = () => [typingAids, indentation.of(indentExtension)];
  let state = createSyncedState(EMPTY_DOCUMENT, getExtensions());

  const target: EditorTarget = {
    get state() {
      return state;
    },
    dispatch: transaction =>
      commitTransaction(transaction, () => (state = transaction.state), events),
  };
  const moveCursor = (anchor: number) => target.dispatch(state.update({ selection: { anchor } }));
  const commands: Record<EditorCommand, () => void> = {
    cursorLeft: () => moveCursor(findAdjacentCharacter(state, false)),
    cursorRight: () => moveCursor(findAdjacentCharacter(state, true)),
    cursorUp: () => moveCursor(findAdjacentLine(state, -1)),
    cursorDown: () => moveCursor(findAdjacentLine(state, 1)),
    indent: () => insertIndentation(target),
    toggleComment: () => toggleComment(target),
  };
  let isFocused = false;

  return {
    loadDocument(document) {
      state = createSyncedState(document, getExtensions());
    },
    setOptions({ indent }) {
      indentExtension = indentUnit.of(' '.repeat(indent));
      target.dispatch(state.update({ effects: indentation.reconfigure(indentExtension) }));
    },
    applyEdit: request => applyEditRequest(target, request),
    // Without a DOM, no input is ever pending and there is nothing to draw markers on.
    flushEdits() {},
    setIssueMarkers() {},
    selectRange(version, range) {
      if (version !== getVersion(state)) return;
      target.dispatch(state.update({ selection: createSelection(range, state.doc.length) }));
    },
    typeText: text => typeText(target, text),
    runCommand(command) {
      commands[command]();
    },
    setFocus(hasFocus) {
      if (hasFocus === isFocused) return;
      isFocused = hasFocus;
      events.onFocusChange(hasFocus);
    },
    getText: () => state.doc.toString(),
    simulateUserEdit(textChanges) {
      const changes = state.changes(textChanges);
      const anchor = changes.mapPos(textChanges.at(-1)?.to ?? state.selection.main.head, 1);
      target.dispatch(
        state.update({ changes, selection: { anchor }, userEvent: 'input.type', filter: false }),
      );
    },
  };
}
