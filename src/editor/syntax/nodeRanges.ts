import type { EditorState } from '@codemirror/state';
import type { TextRange } from '../../xml/textChange';
import { TokenKind } from '../../xml/tokenizer/tokenizer';
import { syntaxIndexField } from './syntaxIndex';
import { findPartnerTag } from './tagMatching';
import type { Token } from './tokens';

/** A whole tag, comment, CDATA section, instruction or declaration, or a run of text. */
export interface SyntaxNode extends TextRange {
  readonly firstToken: Token;
}

const INITIAL_SEARCH_RADIUS = 256;

/** The node with the character at `offset`, which must be less than the length of the text. */
export function findNodeAt(state: EditorState, offset: number): SyntaxNode {
  const { length } = state.doc;
  for (let radius = INITIAL_SEARCH_RADIUS; ; radius *= 4) {
    const tokens = state.field(syntaxIndexField).getTokens(offset - radius, offset + radius);
    const firstTokens = tokens.filter(({ isNodeStart }) => isNodeStart);
    const firstToken = firstTokens.filter(({ start }) => start <= offset).pop();
    const nextToken = firstTokens.find(({ start }) => start > offset);
    if (firstToken && (nextToken || offset + radius >= length)) {
      return { firstToken, start: firstToken.start, end: nextToken?.start ?? length };
    }
  }
}

/** The whole element of a start tag or an end tag. Without a partner, only that tag. */
export function findElementRange(state: EditorState, tag: Token): TextRange {
  const node = findNodeAt(state, tag.start);
  const partner = findPartnerTag(state.field(syntaxIndexField), tag);
  if (!partner || partner.kind === TokenKind.MissingTagClose) return node;
  const { start, end } = findNodeAt(state, partner.start);
  return { start: Math.min(start, node.start), end: Math.max(end, node.end) };
}
