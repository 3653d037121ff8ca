import type { EditorState, Extension } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView } from '@codemirror/view';
import { TokenKind } from '../../xml/tokenizer/tokenizer';
import { syntaxIndexField } from '../syntax/syntaxIndex';
import { findPartnerTag, findTagAround } from '../syntax/tagMatching';
import { getColor } from './theme';

const matchingTagMark = Decoration.mark({ class: 'xml-matching-tag' });

function markMatchingTags(state: EditorState): DecorationSet {
  const { empty, head } = state.selection.main;
  const index = state.field(syntaxIndexField);
  const tag = empty ? findTagAround(index, head) : null;
  const partner = tag && findPartnerTag(index, tag);
  if (!partner || ![tag.kind, partner.kind].includes(TokenKind.EndTagOpen)) return Decoration.none;
  const marks = [tag, partner].map(({ start, end }) =>
    matchingTagMark.range(start, state.sliceDoc(end, end + 1) === '>' ? end + 1 : end),
  );
  return Decoration.set(marks, true);
}

/** Highlights the tag at the cursor and its partner. */
export const matchingTags: Extension = [
  EditorView.decorations.compute(['doc', 'selection'], markMatchingTags),
  EditorView.theme({
    '.xml-matching-tag': { backgroundColor: getColor('matchingTag'), borderRadius: '3px' },
  }),
];
