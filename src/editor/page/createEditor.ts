import {
  cursorCharLeft,
  cursorCharRight,
  cursorLineDown,
  cursorLineUp,
} from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import { Compartment, EditorState, type Extension } from '@codemirror/state';
import {
  type Command,
  EditorView,
  highlightActiveLine,
  highlightActiveLineGutter,
  lineNumbers,
} from '@codemirror/view';
import {
  applyEditRequest,
  commitTransaction,
  createSelection,
  createSyncedState,
  EMPTY_DOCUMENT,
  getVersion,
} from '../documentSync';
import type { EditorApi, EditorCommand, EditorEvents } from '../protocol';
import { insertIndentation } from '../typing/indentation';
import { toggleComment } from '../typing/toggleComment';
import { typeText, typingAids } from '../typing/typingAids';
import { backgroundIndexing } from './backgroundIndexing';
import { folding } from './folding';
import { inactiveSelection } from './inactiveSelection';
import { issueMarkers, replaceIssueMarkers } from './issueMarkers';
import { keyboardInput } from './keyboardInput';
import { matchingTags } from './matchingTags';
import { cursorVisibility, revealSelection } from './scrolling';
import { createShortcuts } from './shortcuts';
import { createSourceDisplay } from './sourceDisplay';
import { createAppearance, createPageContainer, getColor } from './theme';

const COMMANDS: Record<EditorCommand, Command> = {
  cursorLeft: cursorCharLeft,
  cursorRight: cursorCharRight,
  cursorUp: cursorLineUp,
  cursorDown: cursorLineDown,
  indent: insertIndentation,
  toggleComment,
};

/** After an edit within this many characters of the cursor, the view moves as little as it can. */
const MAX_LOCAL_EDIT_DISTANCE = 200;

const activeLine: Extension = [
  highlightActiveLine(),
  highlightActiveLineGutter(),
  EditorView.theme({
    '.cm-activeLine': { backgroundColor: getColor('activeLine') },
    '.cm-activeLineGutter': { color: getColor('text'), backgroundColor: getColor('activeLine') },
  }),
];

function createEditorExtensions(events: EditorEvents): Extension {
  return [
    createSourceDisplay('XML source'),
    backgroundIndexing,
    typingAids,
    keyboardInput,
    createShortcuts(shortcut => events.onShortcut(shortcut)),
    // The gutters appear in this order.
    issueMarkers,
    lineNumbers(),
    folding,
    activeLine,
    matchingTags,
    inactiveSelection,
    cursorVisibility,
    EditorView.updateListener.of(({ focusChanged, view }) => {
      if (focusChanged) events.onFocusChange(view.hasFocus);
    }),
  ];
}

/** The view is read-only until the app loads a document. */
export function createEditorView(events: EditorEvents): EditorView {
  // With Chrome's EditContext API, Android keyboards crash or lose Select All. This switch is the
  // one that CodeMirror provides, although its types omit it.
  Object.assign(EditorView, { EDIT_CONTEXT: false });
  return new EditorView({
    parent: createPageContainer(),
    state: createSyncedState(EMPTY_DOCUMENT, [
      createEditorExtensions(events),
      EditorState.readOnly.of(true),
    ]),
    dispatchTransactions(transactions, view) {
      for (const transaction of transactions) {
        commitTransaction(transaction, () => view.update([transaction]), events);
      }
    },
  });
}

export function createEditorApi(view: EditorView, events: EditorEvents): EditorApi {
  const optionsCompartment = new Compartment();
  let optionsExtension: Extension = [];
  return {
    loadDocument(document) {
      const extensions = [createEditorExtensions(events), optionsCompartment.of(optionsExtension)];
      view.setState(createSyncedState(document, extensions));
      revealSelection(view, 'center');
    },
    setOptions(options) {
      optionsExtension = [createAppearance(options), indentUnit.of(' '.repeat(options.indent))];
      view.dispatch({ effects: optionsCompartment.reconfigure(optionsExtension) });
    },
    applyEdit(request) {
      const { head } = view.state.selection.main;
      const isDistant = request.changes.some(
        ({ from, to }) => Math.max(head - from, to - head) > MAX_LOCAL_EDIT_DISTANCE,
      );
      const isApplied = applyEditRequest(view, request);
      if (isApplied) revealSelection(view, isDistant ? 'center' : 'nearest');
      return isApplied;
    },
    flushEdits() {
      // Edits are sent as they happen, and every call waits for pending input.
    },
    selectRange(version, range) {
      if (version !== getVersion(view.state)) return;
      view.dispatch({ selection: createSelection(range, view.state.doc.length) });
      revealSelection(view, 'center');
    },
    setIssueMarkers(version, markers) {
      if (version !== getVersion(view.state)) return;
      view.dispatch({ effects: replaceIssueMarkers.of(markers) });
    },
    typeText: text => typeText(view, text),
    runCommand(command) {
      COMMANDS[command](view);
    },
    setFocus(hasFocus) {
      if (hasFocus) view.focus();
      else view.contentDOM.blur();
    },
  };
}
