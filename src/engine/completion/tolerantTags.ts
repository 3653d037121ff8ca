import { isName } from '../../xml/characters';
import { Tokenizer, TokenKind } from '../../xml/tokenizer/tokenizer';

export interface Tag {
  readonly kind: 'start' | 'empty' | 'end';
  readonly name: string;
  readonly start: number;
  /** Name to quoted value. Both are safe to put in a well-formed tag. */
  readonly attributes: Map<string, string>;
}

/** The tokens at which a tag is known. */
const TAG_KINDS: Partial<Record<TokenKind, Tag['kind']>> = {
  [TokenKind.TagClose]: 'start',
  [TokenKind.EmptyTagClose]: 'empty',
  [TokenKind.MissingTagClose]: 'empty',
  [TokenKind.EndTagOpen]: 'end',
};

const WELL_FORMED_LITERAL = /^(?:"[^"<&]*"|'[^'<&]*')$/;

/** The tags of `text` that start from `start` up to `end`, whatever errors lie between them. */
export function* readTags(text: string, start: number, end: number): Generator<Tag> {
  const tokenizer = new Tokenizer(text.slice(start, end));
  let tagStart = start;
  let attributes = new Map<string, string>();
  let attributeName = '';
  while (tokenizer.readToken()) {
    const { kind, tagName: name } = tokenizer;
    const token = text.slice(start + tokenizer.start, start + tokenizer.end);
    if (kind === TokenKind.StartTagOpen || kind === TokenKind.EndTagOpen) {
      tagStart = start + tokenizer.start;
      attributes = new Map();
      attributeName = '';
    } else if (kind === TokenKind.AttributeName) {
      attributeName = token;
    } else if (kind === TokenKind.AttributeValue && isName(attributeName)) {
      attributes.set(attributeName, WELL_FORMED_LITERAL.test(token) ? token : '""');
    }
    const tagKind = TAG_KINDS[kind];
    const isRestOfEndTag = tagKind === 'start' && text[tagStart + 1] === '/';
    if (tagKind && !isRestOfEndTag && isName(name))
      yield { kind: tagKind, name, start: tagStart, attributes };
  }
}
