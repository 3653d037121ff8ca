import { unifiedMergeView } from '@codemirror/merge';
import { Compartment, EditorState, type Extension } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';
import { connectToApp } from '../../bridge/page/connectToApp';
import { createSourceDisplay } from '../../editor/page/sourceDisplay';
import { createAppearance, createPageContainer } from '../../editor/page/theme';
import { findChunksBetween, getEmphasizedRanges } from '../chunks';
import { createDisplayText, removeRowBreaks } from '../displayText';
import { findChanges } from '../findChanges';
import type { CompareApi } from '../protocol';
import { currentChange, getChangeIndex, showChange } from './currentChange';
import { createDeletedLines } from './deletedLines';
import { createRowGutter } from './rowGutter';
import { comparisonTheme } from './theme';

const changedTextMark = Decoration.mark({ class: 'xml-changed-text' });

const changedText = EditorView.decorations.of(({ state, viewport }) =>
  Decoration.set(
    findChunksBetween(state, viewport.from, viewport.to)
      .flatMap(chunk => getEmphasizedRanges(chunk, 'B'))
      .map(({ start, end }) => changedTextMark.range(start, end)),
  ),
);

function createComparisonState(
  originalSource: string,
  currentSource: string,
  appearance: Extension,
): EditorState {
  const original = createDisplayText(originalSource);
  const current = createDisplayText(currentSource);
  return EditorState.create({
    doc: current.text,
    extensions: [
      appearance,
      createSourceDisplay('Changes'),
      comparisonTheme,
      EditorState.readOnly.of(true),
      EditorView.editable.of(false),
      EditorView.clipboardOutputFilter.of(removeRowBreaks),
      unifiedMergeView({
        original: original.text,
        diffConfig: { override: findChanges },
        collapseUnchanged: { margin: 2 },
        mergeControls: false,
        highlightChanges: false,
        gutter: false,
      }),
      changedText,
      createDeletedLines(original),
      createRowGutter(original, current),
      currentChange,
    ],
  });
}

function createCompareApi(): CompareApi {
  const appearanceCompartment = new Compartment();
  let appearance: Extension = [];
  const view = new EditorView({
    parent: createPageContainer(),
    state: createComparisonState('', '', appearanceCompartment.of(appearance)),
  });
  return {
    setOptions(options) {
      appearance = createAppearance(options);
      view.dispatch({ effects: appearanceCompartment.reconfigure(appearance) });
    },
    showComparison(original, current) {
      view.setState(createComparisonState(original, current, appearanceCompartment.of(appearance)));
      return showChange(view, 0);
    },
    moveToChange: direction => showChange(view, getChangeIndex(view.state) + direction),
  };
}

connectToApp(createCompareApi);
