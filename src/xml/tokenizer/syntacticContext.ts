import type { TextRange } from '../textChange';
import { isTagMode, Tokenizer, TokenKind } from './tokenizer';

export interface ContextTag {
  /** The offset of `<`. */
  readonly start: number;
  /** The offset after `>` or `/>`, or null if the tag is not closed. */
  readonly end: number | null;
  readonly name: string;
  /** On both sides of the offset, without the name that `word` covers. */
  readonly attributeNames: readonly string[];
}

interface ContextOutsideTag {
  /** `otherMarkup` is a comment, a CDATA section, a processing instruction or the DOCTYPE. */
  readonly kind: 'content' | 'otherMarkup';
  /** In content, the text around the offset up to whitespace or markup. Otherwise empty. */
  readonly word: TextRange;
}

interface NameContext {
  /** `attributeName` also applies between attributes, where `word` is empty. */
  readonly kind: 'startTagName' | 'endTagName' | 'attributeName';
  readonly tag: ContextTag;
  /** The whole name, on both sides of the offset. */
  readonly word: TextRange;
}

interface AttributeValueContext {
  readonly kind: 'attributeValue';
  readonly tag: ContextTag;
  readonly attributeName: string;
  /** Empty after an `=` that no quote follows yet. */
  readonly quote: '"' | "'" | '';
  readonly hasClosingQuote: boolean;
  /** The value without its quotes. Without a closing quote, it ends at the offset. */
  readonly word: TextRange;
}

export type SyntacticContext = ContextOutsideTag | NameContext | AttributeValueContext;

interface TagToken extends TextRange {
  readonly kind: TokenKind;
  readonly text: string;
}

/** Longer runs of text in content, such as Base64 data, are not words. */
const MAX_WORD_LENGTH = 256;

/** What surrounds `offset` in `text`, which need not be well-formed. */
export function getSyntacticContext(text: string, offset: number): SyntacticContext {
  const precedingText = text.slice(0, offset);
  const tokenizer = tokenizeToEnd(precedingText);
  if (isTagMode(tokenizer.mode)) {
    return getContextInTag(readTagTokens(text, precedingText.lastIndexOf('<')), offset);
  }
  if (!tokenizer.isInContent()) return { kind: 'otherMarkup', word: createEmptyRange(offset) };
  const textStart = tokenizer.kind === TokenKind.Text ? tokenizer.start : offset;
  return { kind: 'content', word: findContentWord(text, textStart, offset) };
}

/**
 * Tags have no effect past the next `<`, so this tokenizes only the markup that may contain a `<`,
 * and the last tag. The native search skips everything else.
 */
function tokenizeToEnd(text: string): Tokenizer {
  const tokenizer = new Tokenizer(text);
  let declarationStart = findMarkupStart(text, '!', 0);
  let instructionStart = findMarkupStart(text, '?', 0);
  while (Math.min(declarationStart, instructionStart) < text.length) {
    tokenizer.skipTo(Math.min(declarationStart, instructionStart));
    while (tokenizer.readToken() && !tokenizer.isInContent()) continue;
    const { end } = tokenizer;
    if (declarationStart < end) declarationStart = findMarkupStart(text, '!', end);
    if (instructionStart < end) instructionStart = findMarkupStart(text, '?', end);
  }
  tokenizer.skipTo(Math.max(tokenizer.end, text.lastIndexOf('<')));
  while (tokenizer.readToken()) continue;
  return tokenizer;
}

/** The next `<` that `marker` follows, or the length of `text`. `marker` is the rarer of the two. */
function findMarkupStart(text: string, marker: '!' | '?', from: number): number {
  let index = text.indexOf(marker, from + 1);
  while (index >= 0 && text[index - 1] !== '<') index = text.indexOf(marker, index + 1);
  return index < 0 ? text.length : index - 1;
}

function createEmptyRange(offset: number): TextRange {
  return { start: offset, end: offset };
}

function findContentWord(text: string, textStart: number, offset: number): TextRange {
  const isWordCharacter = (index: number): boolean => /[^<\s]/.test(text.charAt(index));
  const minStart = Math.max(textStart, offset - MAX_WORD_LENGTH);
  let start = offset;
  let end = offset;
  while (start > minStart && isWordCharacter(start - 1)) start--;
  while (end < offset + MAX_WORD_LENGTH && isWordCharacter(end)) end++;
  return { start, end };
}

function readTagTokens(text: string, tagStart: number): TagToken[] {
  const tokenizer = new Tokenizer(text);
  const tokens: TagToken[] = [];
  tokenizer.skipTo(tagStart);
  while (tokenizer.readToken()) {
    const { kind, start, end } = tokenizer;
    tokens.push({ kind, start, end, text: text.slice(start, end) });
    if (!isTagMode(tokenizer.mode) || text[end] === '<') break;
  }
  return tokens;
}

function getContextInTag(tokens: readonly TagToken[], offset: number): SyntacticContext {
  const [opening] = tokens;
  const isEndTag = opening.kind === TokenKind.EndTagOpen;
  const otherMarkup = { kind: 'otherMarkup', word: createEmptyRange(offset) } as const;
  // The offset is between the `<` and the `!` or `?` of markup that is not a tag.
  if (!isEndTag && opening.kind !== TokenKind.StartTagOpen) return otherMarkup;

  const attributeName = tokens.find(
    ({ kind, start, end }) => kind === TokenKind.AttributeName && start <= offset && offset <= end,
  );
  const tag = describeTag(tokens.filter(token => token !== attributeName));
  if (offset <= opening.end) {
    const word = { start: opening.end - tag.name.length, end: opening.end };
    if (offset < word.start) return otherMarkup;
    return { kind: isEndTag ? 'endTagName' : 'startTagName', tag, word };
  }
  if (isEndTag) return otherMarkup;
  const { start, end } = attributeName ?? createEmptyRange(offset);
  return (
    findValueContext(tokens, tag, offset) ?? { kind: 'attributeName', tag, word: { start, end } }
  );
}

function describeTag(tokens: readonly TagToken[]): ContextTag {
  const last = tokens[tokens.length - 1];
  const isClosed = last.kind === TokenKind.TagClose || last.kind === TokenKind.EmptyTagClose;
  return {
    start: tokens[0].start,
    end: isClosed ? last.end : null,
    name: tokens[0].text.replace(/^<\/?/, ''),
    attributeNames: getAttributeNames(tokens),
  };
}

function getAttributeNames(tokens: readonly TagToken[]): string[] {
  return tokens.filter(({ kind }) => kind === TokenKind.AttributeName).map(({ text }) => text);
}

function findValueContext(
  tokens: readonly TagToken[],
  tag: ContextTag,
  offset: number,
): AttributeValueContext | null {
  const precedingTokens = tokens.filter(({ start }) => start < offset);
  const { kind, start, end, text } = precedingTokens[precedingTokens.length - 1];
  const attributeName = getAttributeNames(precedingTokens).pop() ?? '';
  const context = { kind: 'attributeValue', tag, attributeName } as const;
  if (text.startsWith('=')) {
    return { ...context, quote: '', hasClosingQuote: false, word: createEmptyRange(offset) };
  }
  if (kind !== TokenKind.AttributeValue) return null;
  const quote = text.startsWith('"') ? '"' : "'";
  const hasClosingQuote = text.length > 1 && text.endsWith(quote);
  if (hasClosingQuote && offset === end) return null;
  const word = { start: start + 1, end: hasClosingQuote ? end - 1 : offset };
  return { ...context, quote, hasClosingQuote, word };
}
