import type { Extension } from '@codemirror/state';
import { Decoration, EditorView, layer } from '@codemirror/view';
import { drawPositionMarker } from './positionMarkers';
import { getColor } from './theme';

const selectionMark = Decoration.mark({ class: 'xml-inactive-selection' });

const selectedRange = EditorView.outerDecorations.of(view => {
  const { empty, from, to } = view.state.selection.main;
  return view.hasFocus || empty ? Decoration.none : Decoration.set(selectionMark.range(from, to));
});

const cursorLayer = layer({
  above: true,
  update: ({ focusChanged, selectionSet }) => focusChanged || selectionSet,
  markers(view) {
    const { empty, head } = view.state.selection.main;
    return empty && !view.hasFocus ? drawPositionMarker(view, 'xml-inactive-cursor', head) : [];
  },
});

/**
 * Draws the selection while the editor has no focus, since focusing it would open the keyboard.
 * With focus the system draws it, along with its own handles and magnifier.
 */
export const inactiveSelection: Extension = [
  selectedRange,
  cursorLayer,
  EditorView.theme({
    '&:not(.cm-focused) .cm-content ::selection': { backgroundColor: 'transparent' },
    '.xml-inactive-selection': { padding: '0.17em 0', backgroundColor: getColor('selection') },
    '.xml-inactive-cursor': {
      borderLeft: `2px solid ${getColor('cursor')}`,
      marginLeft: '-1px',
      opacity: '0.45',
      pointerEvents: 'none',
    },
  }),
];
