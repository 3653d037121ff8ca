import type { TextRange } from '../../xml/textChange';
import { TokenKind } from '../../xml/tokenizer/tokenizer';
import type { SyntaxColors } from '../protocol';
import type { SyntaxIndex } from './syntaxIndex';

export type SyntaxColor = keyof SyntaxColors;

interface ColoredRange extends TextRange {
  readonly color: SyntaxColor;
}

const TOKEN_COLORS: Record<TokenKind, SyntaxColor | null> = {
  [TokenKind.Text]: null,
  [TokenKind.StartTagOpen]: 'tag',
  [TokenKind.EndTagOpen]: 'tag',
  [TokenKind.TagClose]: 'tag',
  [TokenKind.EmptyTagClose]: 'tag',
  [TokenKind.MissingTagClose]: null,
  [TokenKind.AttributeName]: 'attributeName',
  [TokenKind.AttributeValue]: 'attributeValue',
  [TokenKind.TagSeparator]: null,
  [TokenKind.Comment]: 'comment',
  [TokenKind.Cdata]: 'cdata',
  [TokenKind.Declaration]: 'declaration',
};

/**
 * The colours between `from` and `to`, in as few ranges as possible. No range spans two tags: an
 * input method loses its composition if renaming the end tag rewrites the same DOM node.
 */
export function getColoredRanges(index: SyntaxIndex, from: number, to: number): ColoredRange[] {
  const ranges: ColoredRange[] = [];
  for (const token of index.getTokens(from, to)) {
    const color = TOKEN_COLORS[token.kind];
    const start = Math.max(token.start, from);
    const end = Math.min(token.end, to);
    if (color === null || start >= end) continue;
    const previous = ranges.length > 0 ? ranges[ranges.length - 1] : null;
    if (previous?.color === color && previous.end === start && !token.isNodeStart) {
      ranges[ranges.length - 1] = { color, start: previous.start, end };
    } else {
      ranges.push({ color, start, end });
    }
  }
  return ranges;
}
