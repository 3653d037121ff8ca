import { type Extension, Prec, RangeSetBuilder } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView, ViewPlugin } from '@codemirror/view';
import { getOrInsert } from '../../xml/collections';
import { getColoredRanges, type SyntaxColor } from '../syntax/coloredRanges';
import { syntaxIndexField } from '../syntax/syntaxIndex';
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
  '.xml-tag': { color: getColor('tag') },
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
  for (const { from, to } of view.visibleRanges) {
    for (const { start, end, color } of getColoredRanges(index, from, to)) {
      builder.add(start, end, getMark(color));
    }
  }
  return builder.finish();
}

const coloringPlugin = ViewPlugin.define(
  view => ({
    decorations: buildDecorations(view),
    update({ docChanged, viewportChanged }) {
      if (docChanged || viewportChanged) this.decorations = buildDecorations(view);
    },
  }),
  { decorations: plugin => plugin.decorations },
);

/** The highest precedence makes these the innermost spans, so other marks are not split by them. */
export const syntaxColoring: Extension = [
  syntaxIndexField,
  Prec.highest(coloringPlugin),
  syntaxTheme,
];
