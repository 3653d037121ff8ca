import { type EditorState, MapMode, StateEffect, StateField } from '@codemirror/state';

/** Text that an aid put before the cursor. The user may still type it, and it must not double. */
interface AutoInsertion {
  readonly kind: 'indentation' | 'openingQuote' | 'endTagCompletion';
  readonly from: number;
  readonly to: number;
  /** What the aid inserted. An input method may since have changed the range. */
  readonly text: string;
}

const setAutoInsertion = StateEffect.define<AutoInsertion | null>();

/** The latest insertion, for as long as the user only types. */
const autoInsertionField = StateField.define<AutoInsertion | null>({
  create: () => null,
  update(insertion, transaction) {
    for (const effect of transaction.effects) {
      if (effect.is(setAutoInsertion)) return effect.value;
    }
    const { changes, newSelection, startState } = transaction;
    if (!insertion || (changes.empty && newSelection.eq(startState.selection))) return insertion;
    if (!transaction.isUserEvent('input.type')) return null;
    return { ...insertion, from: changes.mapPos(insertion.from), to: changes.mapPos(insertion.to) };
  },
});

/** `from` is an offset into the text after the transaction. */
export function recordAutoInsertion(
  kind: AutoInsertion['kind'],
  from: number,
  text: string,
): StateEffect<unknown> {
  return setAutoInsertion.of({ kind, from, to: from + text.length, text });
}

export function clearAutoInsertion(): StateEffect<unknown> {
  return setAutoInsertion.of(null);
}

export function getAutoInsertion(
  state: EditorState,
  kind: AutoInsertion['kind'],
): AutoInsertion | null {
  const insertion = state.field(autoInsertionField);
  return insertion?.kind === kind ? insertion : null;
}

/** Records the offset, after the transaction, of an end tag that an aid put after the cursor. */
export const recordAutoEndTag = StateEffect.define<number>();

/** The offsets of the automatic end tags that the cursor has not passed yet. */
const autoEndTagsField = StateField.define<readonly number[]>({
  create: () => [],
  update(offsets, { changes, effects, newSelection }) {
    const addedOffsets = effects.flatMap(effect =>
      effect.is(recordAutoEndTag) ? effect.value : [],
    );
    return offsets
      .flatMap(offset => changes.mapPos(offset, 1, MapMode.TrackAfter) ?? [])
      .filter(offset => offset >= newSelection.main.head)
      .concat(addedOffsets);
  },
});

export function isAutoEndTag(state: EditorState, offset: number): boolean {
  return state.field(autoEndTagsField).includes(offset);
}

export const autoInsertionFields = [autoInsertionField, autoEndTagsField];
