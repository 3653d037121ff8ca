import { defaultKeymap, indentLess } from '@codemirror/commands';
import type { Extension } from '@codemirror/state';
import { EditorView, type KeyBinding, keymap } from '@codemirror/view';
import type { EditorShortcut } from '../protocol';
import { insertIndentation } from '../typing/indentation';
import { toggleComment } from '../typing/toggleComment';
import { applyTypingAid, deleteEmptyPair } from '../typing/typingAids';

const APP_SHORTCUTS: Record<string, EditorShortcut> = {
  'Mod-z': 'undo',
  'Mod-Shift-z': 'redo',
  'Mod-y': 'redo',
  'Mod-s': 'save',
  'Mod-Shift-s': 'saveAs',
  'Mod-f': 'search',
  'Mod-Shift-f': 'format',
  'Alt-Shift-f': 'format',
  'Mod-g': 'goToLine',
};

/** Sent by the system's own undo controls, such as the shake gesture and the Edit menu. */
const HISTORY_INPUT_TYPES = new Map<string, EditorShortcut>([
  ['historyUndo', 'undo'],
  ['historyRedo', 'redo'],
]);

function typeLineBreak(view: EditorView): boolean {
  return applyTypingAid(view, '\n');
}

const EDITING_KEYS: readonly KeyBinding[] = [
  { key: 'Enter', run: typeLineBreak, shift: typeLineBreak },
  { key: 'Backspace', run: deleteEmptyPair },
  { key: 'Tab', run: insertIndentation, shift: indentLess },
  { key: 'Mod-/', run: toggleComment },
];

/** CodeMirror lets Tab move the focus when Escape was the key before it. */
const KEYBOARD_EXIT_HINT = 'Press Escape, then Tab, to leave the editor.';

export function createShortcuts(onShortcut: (shortcut: EditorShortcut) => void): Extension {
  const forwardShortcut = (shortcut: EditorShortcut | undefined): boolean => {
    if (shortcut) onShortcut(shortcut);
    return shortcut !== undefined;
  };
  const appKeys = Object.entries(APP_SHORTCUTS).map(([key, shortcut]) => ({
    key,
    run: () => forwardShortcut(shortcut),
  }));
  return [
    keymap.of([...appKeys, ...EDITING_KEYS, ...defaultKeymap]),
    EditorView.domEventHandlers({
      beforeinput: event => forwardShortcut(HISTORY_INPUT_TYPES.get(event.inputType)),
    }),
    EditorView.contentAttributes.of({ 'aria-description': KEYBOARD_EXIT_HINT }),
  ];
}
