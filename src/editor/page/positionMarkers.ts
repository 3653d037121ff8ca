import { EditorSelection } from '@codemirror/state';
import { type EditorView, RectangleMarker } from '@codemirror/view';

/**
 * A marker for a layer at `offset`, or none if that part of the text is not rendered. Unlike a
 * widget, it leaves the editable DOM alone, and so cannot disturb an input method.
 */
export function drawPositionMarker(
  view: EditorView,
  className: string,
  offset: number,
): readonly RectangleMarker[] {
  const isInViewport = view.viewport.from <= offset && offset <= view.viewport.to;
  return isInViewport
    ? RectangleMarker.forRange(view, className, EditorSelection.cursor(offset))
    : [];
}
