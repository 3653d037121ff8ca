import { getOrInsert } from '../../xml/collections';
import type { TextRange } from '../../xml/textChange';
import { TokenKind } from '../../xml/tokenizer/tokenizer';

export interface Token extends TextRange {
  readonly kind: TokenKind;
  /** For a token of a tag, the name of that tag. */
  readonly tagName: string;
  /** False for a token that continues the markup of the token before it. */
  readonly isNodeStart: boolean;
}

export function opensElement({ kind }: Pick<Token, 'kind'>): boolean {
  return kind === TokenKind.StartTagOpen;
}

/** An unfinished start tag closes itself, so that it does not take the end tag of an ancestor. */
export function closesElement({ kind }: Pick<Token, 'kind'>): boolean {
  return (
    kind === TokenKind.EndTagOpen ||
    kind === TokenKind.EmptyTagClose ||
    kind === TokenKind.MissingTagClose
  );
}

/** In this directory, a tag is a token that opens or closes an element. */
export function isTag(token: Pick<Token, 'kind'>): boolean {
  return opensElement(token) || closesElement(token);
}

/** Maps each tag to its partner. Pairing by name keeps a mistake from affecting other names. */
export function pairTags(tags: readonly Token[]): Map<Token, Token> {
  const partners = new Map<Token, Token>();
  const openTagsByName = new Map<string, Token[]>();
  for (const tag of tags) {
    const openTags = getOrInsert(openTagsByName, tag.tagName, () => []);
    if (opensElement(tag)) {
      openTags.push(tag);
      continue;
    }
    const startTag = openTags.pop();
    if (startTag) partners.set(startTag, tag).set(tag, startTag);
  }
  return partners;
}
