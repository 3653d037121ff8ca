import {
  Annotation,
  EditorSelection,
  EditorState,
  type Extension,
  StateField,
  type Transaction,
} from '@codemirror/state';
import {
  exceedsSizeLimit,
  measureEditedDocument,
  type MeasuredText,
} from '../xml/encoding/documentSize';
import { DEFAULT_FILE_FORMAT } from '../xml/encoding/fileFormat';
import type { TextRange } from '../xml/textChange';
import { listChanges } from './listChanges';
import type { EditorDocument, EditorEvents, EditRequest } from './protocol';

/** An EditorView, or anything else that holds an editor state. */
export interface EditorTarget {
  readonly state: EditorState;
  readonly dispatch: (transaction: Transaction) => void;
}

interface VersionedText extends MeasuredText {
  readonly version: number;
}

/** What an editor holds until the app loads a document. No request names its version. */
export const EMPTY_DOCUMENT: EditorDocument = {
  text: '',
  version: -1,
  selection: { start: 0, end: 0 },
  fileFormat: DEFAULT_FILE_FORMAT,
  sizeBytes: 0,
};

/** Marks the transaction of an `EditRequest`. Any other change of the text is the user's. */
const requestAnnotation = Annotation.define<EditRequest>();

const versionedTextField = StateField.define<VersionedText>({
  create() {
    throw new Error('versionedTextField must be initialized by createSyncedState');
  },
  update(previous, transaction) {
    const request = transaction.annotation(requestAnnotation);
    if (!transaction.docChanged && !request) return previous;
    return {
      text: transaction.newDoc,
      version: previous.version + 1,
      sizeBytes:
        request?.sizeBytes ??
        measureEditedDocument(previous, transaction.changes, transaction.newDoc),
      fileFormat: previous.fileFormat,
    };
  },
});

/** The user events of single keys. Only these join their neighbours in one undo step. */
const KEYSTROKE_EVENTS = ['input.type', 'delete.backward', 'delete.forward', 'delete.selection'];

export function createSelection({ start, end }: TextRange, textLength: number): EditorSelection {
  return EditorSelection.single(Math.min(start, textLength), Math.min(end, textLength));
}

export function createSyncedState(document: EditorDocument, extensions: Extension): EditorState {
  const { text, selection, version, sizeBytes, fileFormat } = document;
  return EditorState.create({
    doc: text,
    selection: createSelection(selection, text.length),
    extensions: [
      versionedTextField.init(state => ({ text: state.doc, version, sizeBytes, fileFormat })),
      extensions,
    ],
  });
}

export function getVersion(state: EditorState): number {
  return state.field(versionedTextField).version;
}

/** Returns false, and changes nothing, if the request was computed for another version. */
export function applyEditRequest(target: EditorTarget, request: EditRequest): boolean {
  const { state } = target;
  if (request.baseVersion !== getVersion(state)) return false;
  const changes = state.changes(request.changes);
  target.dispatch(
    state.update({
      changes,
      selection: createSelection(request.selection, changes.newLength),
      annotations: requestAnnotation.of(request),
      // The app applies the same changes to its own text, so no typing aid may add to them.
      filter: false,
    }),
  );
  return true;
}

/**
 * Every transaction of a target passes through here. Calls `applyTransaction` and reports the
 * result to the app, unless it is a user edit past the size limit.
 */
export function commitTransaction(
  transaction: Transaction,
  applyTransaction: () => void,
  events: EditorEvents,
): void {
  const { startState, state, docChanged } = transaction;
  const before = startState.field(versionedTextField);
  const after = state.field(versionedTextField);
  const requestId = transaction.annotation(requestAnnotation)?.requestId;
  if (requestId === undefined && exceedsSizeLimit(before.sizeBytes, after.sizeBytes)) {
    events.onSizeLimitExceeded(after.sizeBytes);
    return;
  }

  applyTransaction();
  const selection = { start: state.selection.main.from, end: state.selection.main.to };
  if (requestId !== undefined) {
    events.onRequestApplied(requestId);
  } else if (docChanged) {
    events.onUserEdit({
      baseVersion: before.version,
      changes: listChanges(transaction.changes),
      selection,
      isSeparateStep: !KEYSTROKE_EVENTS.some(event => transaction.isUserEvent(event)),
    });
  } else if (!state.selection.eq(startState.selection)) {
    events.onSelectionChange(selection);
  }
}
