import { type Extension, Prec, RangeSetBuilder } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView, ViewPlugin } from '@codemirror/view';
import { getOrInsert } from '../../xml/collections';
import { getColoredRanges, type SyntaxColor } from '../syntax/coloredRanges';
import { syntaxIndexField } from '../syntax/syntaxIndex';
import {
  getOnScreenRanges,
  haveOnScreenRangesChanged,
  onScreenRangeTracking,
} from './onScreenRanges';
import { getColor } from './theme';

export const SYNTAX_CLASS_NAMES: Record<SyntaxColor, string> = {
  tag: 'xml-tag',
  attributeName: 'xml-attribute-name',
  attributeValue: 'xml-attribute-value',
  comment: 'xml-comment',
  cdata: 'xml-cdata',
  declaration: 'xml-declaration',
};

const syntaxTheme = EditorView.theme({
  // An alignment of 0 moves nothing, but ends the run of text that the browser shapes as a whole.
  // Without it, Chromium shapes all of a minified line again on every keystroke.
  '.xml-tag': { color: getColor('tag'), verticalAlign: '0' },
  '.xml-attribute-name': { color: getColor('attributeName') },
  '.xml-attribute-value': { color: getColor('attributeValue') },
  '.xml-comment': { color: getColor('comment'), fontStyle: 'italic' },
  '.xml-cdata': { color: getColor('cdata') },
  '.xml-declaration': { color: getColor('declaration') },
});

const marksByColor = new Map<SyntaxColor, Decoration>();

function getMark(color: SyntaxColor): Decoration {
  return getOrInsert(marksByColor, color, () =>
    Decoration.mark({ class: SYNTAX_CLASS_NAMES[color] }),
  );
}

function buildDecorations(view: EditorView): DecorationSet {
  const index = view.state.field(syntaxIndexField);
  const builder = new RangeSetBuilder<Decoration>();
  for (const range of getOnScreenRanges(view)) {
    for (const { start, end, color } of getColoredRanges(index, range.start, range.end)) {
      builder.add(start, end, getMark(color));
    }
  }
  return builder.finish();
}

const coloringPlugin = ViewPlugin.define(
  view => ({
    decorations: buildDecorations(view),
    update(update) {
      if (haveOnScreenRangesChanged(update)) this.decorations = buildDecorations(view);
    },
  }),
  { decorations: plugin => plugin.decorations },
);

/** The highest precedence makes these the innermost spans, so other marks are not split by them. */
export const syntaxColoring: Extension = [
  syntaxIndexField,
  onScreenRangeTracking,
  Prec.highest(coloringPlugin),
  syntaxTheme,
];
