import type { Severity } from '../xml/diagnostic';
import type { FileFormat } from '../xml/encoding/fileFormat';
import type { TextChange, TextEdit, TextRange } from '../xml/textChange';

export interface EditorDocument {
  readonly text: string;
  readonly version: number;
  readonly selection: TextRange;
  /** With `sizeBytes`, lets the page refuse typing or pasting past the size limit. */
  readonly fileFormat: FileFormat;
  readonly sizeBytes: number;
}

/** An edit computed outside the page. It applies only to the text of `baseVersion`. */
export interface EditRequest extends TextEdit {
  readonly requestId: number;
  /** The size after the edit, which the app has already measured. */
  readonly sizeBytes: number;
  readonly baseVersion: number;
  /** The page scrolls to it. */
  readonly selection: TextRange;
}

/** An edit that the page has applied. The resulting version is `baseVersion + 1`. */
export interface UserEdit {
  readonly baseVersion: number;
  readonly changes: readonly TextChange[];
  readonly selection: TextRange;
  /** True for a paste, a cut, a drop or a command: it never joins a neighbouring undo step. */
  readonly isSeparateStep: boolean;
}

export interface IssueMarker extends TextRange {
  readonly severity: Severity;
}

export interface SyntaxColors {
  readonly tag: string;
  readonly attributeName: string;
  readonly attributeValue: string;
  readonly comment: string;
  readonly cdata: string;
  readonly declaration: string;
}

export interface EditorColors extends SyntaxColors {
  readonly background: string;
  readonly text: string;
  readonly gutterBackground: string;
  readonly gutterText: string;
  readonly cursor: string;
  readonly selection: string;
  readonly activeLine: string;
  readonly matchingTag: string;
  readonly error: string;
  readonly warning: string;
  readonly insertedBackground: string;
  readonly deletedBackground: string;
}

export interface EditorOptions {
  readonly colors: EditorColors;
  readonly isDark: boolean;
  /** In CSS pixels, with the system's font scale applied. */
  readonly fontSize: number;
  readonly wrap: boolean;
  readonly indent: number;
}

export type EditorCommand =
  'cursorLeft' | 'cursorRight' | 'cursorUp' | 'cursorDown' | 'indent' | 'toggleComment';

/** Hardware keyboard shortcuts whose action belongs to the app. */
export type EditorShortcut = 'undo' | 'redo' | 'save' | 'saveAs' | 'search' | 'format' | 'goToLine';

/** Calls from the app to the editor page. */
export interface EditorApi {
  loadDocument(document: EditorDocument): void;
  setOptions(options: EditorOptions): void;
  /** Emits `onRequestApplied` and returns true, or returns false if `baseVersion` is stale. */
  applyEdit(request: EditRequest): boolean;
  /** Returns after every edit that the page holds has been sent. */
  flushEdits(): void;
  /** Selects `range` and scrolls to it. Ignored if `version` is stale. */
  selectRange(version: number, range: TextRange): void;
  /** Replaces the markers, which then follow later edits. Ignored if `version` is stale. */
  setIssueMarkers(version: number, markers: readonly IssueMarker[]): void;
  /** Inserts `text` as the keyboard would, typing aids included. */
  typeText(text: string): void;
  runCommand(command: EditorCommand): void;
  setFocus(hasFocus: boolean): void;
}

/** Events from the editor page to the app, in the order in which they happened. */
export interface EditorEvents {
  onUserEdit(edit: UserEdit): void;
  onRequestApplied(requestId: number): void;
  /** The user's edit was refused because the document would have had `sizeBytes`. */
  onSizeLimitExceeded(sizeBytes: number): void;
  onSelectionChange(selection: TextRange): void;
  onFocusChange(hasFocus: boolean): void;
  onShortcut(shortcut: EditorShortcut): void;
}
