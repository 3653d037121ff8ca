import {
  CharCode,
  findNameEnd,
  findWhitespaceEnd,
  isNameCode,
  isNameStartCode,
  isQuoteCode,
} from '../characters';

export enum TokenKind {
  Text,
  /** `<` and the name, which may be empty. */
  StartTagOpen,
  /** `</` and the name, which may be empty. */
  EndTagOpen,
  /** `>` */
  TagClose,
  /** `/>` */
  EmptyTagClose,
  /** Has no length. Marks where a `<` interrupts a start tag. */
  MissingTagClose,
  AttributeName,
  /** Includes its quotes. */
  AttributeValue,
  /** Whitespace, `=` or a stray character in a tag. */
  TagSeparator,
  Comment,
  Cdata,
  /** The XML declaration, a processing instruction, or a part of the DOCTYPE. */
  Declaration,
}

export enum TokenizerMode {
  /** Between markup, in the document or in the internal subset. */
  Content,
  StartTag,
  /** In a start tag, after `=`. */
  BeforeValue,
  AttributeValue,
  EndTag,
  Comment,
  Cdata,
  Instruction,
  /** In the DOCTYPE or in a declaration of its internal subset. */
  Declaration,
  /** In a quoted string of a declaration. */
  Literal,
}

/** Everything that a tokenizer needs to continue where another one stopped. */
export interface TokenizerState {
  readonly mode: TokenizerMode;
  /** The name of the tag being read. Empty outside tags. */
  readonly tagName: string;
  /** The delimiter that ends the value, literal, comment, CDATA section or instruction being read. */
  readonly terminator: string;
  readonly isInSubset: boolean;
}

export const INITIAL_TOKENIZER_STATE: TokenizerState = {
  mode: TokenizerMode.Content,
  tagName: '',
  terminator: '',
  isInSubset: false,
};

export function isStartTagMode(mode: TokenizerMode): boolean {
  return (
    mode === TokenizerMode.StartTag ||
    mode === TokenizerMode.BeforeValue ||
    mode === TokenizerMode.AttributeValue
  );
}

export function isTagMode(mode: TokenizerMode): boolean {
  return isStartTagMode(mode) || mode === TokenizerMode.EndTag;
}

const SUBSET_TEXT = /[^<\]]*/y;
const DECLARATION_TEXT = /[^<>["']*/y;
const DOUBLE_QUOTED_TEXT = /[^<"]*/y;
const SINGLE_QUOTED_TEXT = /[^<']*/y;

/**
 * Splits any text into consecutive tokens, without checking it. A `<` ends an unfinished tag or
 * attribute value, so a mistake affects only its own tag.
 *
 * `text` may be a fragment of a document, cut anywhere outside a name and a delimiter. The token
 * that was cut continues in the tokenizer that starts from `getState()`.
 */
export class Tokenizer {
  kind = TokenKind.Text;
  start = 0;
  end = 0;
  mode: TokenizerMode;
  /** The name of the latest tag. */
  tagName: string;
  private terminator: string;
  private isInSubset: boolean;

  constructor(
    private readonly text: string,
    state: TokenizerState = INITIAL_TOKENIZER_STATE,
  ) {
    this.mode = state.mode;
    this.tagName = state.tagName;
    this.terminator = state.terminator;
    this.isInSubset = state.isInSubset;
  }

  /** The state after the latest token. */
  getState(): TokenizerState {
    const { mode, terminator, isInSubset } = this;
    return { mode, tagName: isTagMode(mode) ? this.tagName : '', terminator, isInSubset };
  }

  /** True between markup, outside the DOCTYPE. */
  isInContent(): boolean {
    return this.mode === TokenizerMode.Content && !this.isInSubset;
  }

  /** Continues at `offset` in the same state. */
  skipTo(offset: number): void {
    this.end = offset;
  }

  /** Sets `kind`, `start` and `end` to the next token, or returns false at the end of the text. */
  readToken(): boolean {
    if (this.end >= this.text.length) return false;
    this.start = this.end;
    this.kind = this.readInCurrentMode();
    return true;
  }

  private readInCurrentMode(): TokenKind {
    switch (this.mode) {
      case TokenizerMode.Content:
        return this.readContent();
      case TokenizerMode.StartTag:
      case TokenizerMode.BeforeValue:
        return this.readInStartTag();
      case TokenizerMode.AttributeValue:
        return this.readAttributeValue();
      case TokenizerMode.EndTag:
        return this.readInEndTag();
      case TokenizerMode.Comment:
        return this.readToTerminator(TokenKind.Comment, TokenizerMode.Content);
      case TokenizerMode.Cdata:
        return this.readToTerminator(TokenKind.Cdata, TokenizerMode.Content);
      case TokenizerMode.Instruction:
        return this.readToTerminator(TokenKind.Declaration, TokenizerMode.Content);
      case TokenizerMode.Literal:
        return this.readToTerminator(TokenKind.Declaration, TokenizerMode.Declaration);
      case TokenizerMode.Declaration:
        return this.readDeclaration();
    }
  }

  /** Consumes a delimiter of `length` characters, which leads to `mode`. */
  private enterMode(mode: TokenizerMode, length: number, terminator = ''): void {
    this.mode = mode;
    this.end += length;
    this.terminator = terminator;
  }

  private consumePattern(stickyPattern: RegExp): void {
    stickyPattern.lastIndex = this.end;
    stickyPattern.test(this.text);
    this.end = stickyPattern.lastIndex;
  }

  private readContent(): TokenKind {
    if (this.text.charCodeAt(this.end) === CharCode.LessThan) return this.readMarkup();
    if (this.isInSubset) return this.readSubsetText();
    const markupStart = this.text.indexOf('<', this.end);
    this.end = markupStart < 0 ? this.text.length : markupStart;
    return TokenKind.Text;
  }

  private readMarkup(): TokenKind {
    const { text, end } = this;
    const nextCode = text.charCodeAt(end + 1);
    const isTag = this.isInSubset
      ? isNameStartCode(nextCode)
      : nextCode !== CharCode.ExclamationMark && nextCode !== CharCode.QuestionMark;
    if (isTag) return this.readTagOpen(nextCode === CharCode.Slash);

    if (text.startsWith('<!--', end)) this.enterMode(TokenizerMode.Comment, 4, '-->');
    else if (text.startsWith('<![CDATA[', end)) this.enterMode(TokenizerMode.Cdata, 9, ']]>');
    else if (text.startsWith('<?', end)) this.enterMode(TokenizerMode.Instruction, 2, '?>');
    else this.enterMode(TokenizerMode.Declaration, 1);
    return this.readInCurrentMode();
  }

  private readTagOpen(isEndTag: boolean): TokenKind {
    const nameStart = this.end + (isEndTag ? 2 : 1);
    this.end = findNameEnd(this.text, nameStart);
    this.tagName = this.text.slice(nameStart, this.end);
    this.mode = isEndTag ? TokenizerMode.EndTag : TokenizerMode.StartTag;
    // An element ends an internal subset that lacks its `]>`.
    this.isInSubset = false;
    return isEndTag ? TokenKind.EndTagOpen : TokenKind.StartTagOpen;
  }

  private readInStartTag(): TokenKind {
    const code = this.text.charCodeAt(this.end);
    if (code === CharCode.GreaterThan) return this.closeTag(TokenKind.TagClose, 1);
    if (code === CharCode.LessThan) return this.closeTag(TokenKind.MissingTagClose, 0);
    if (code === CharCode.Slash && this.text.charCodeAt(this.end + 1) === CharCode.GreaterThan) {
      return this.closeTag(TokenKind.EmptyTagClose, 2);
    }
    if (isQuoteCode(code) && this.mode === TokenizerMode.BeforeValue) {
      this.enterMode(TokenizerMode.AttributeValue, 1, this.text[this.end]);
      return this.readAttributeValue();
    }
    if (isNameCode(code)) {
      this.mode = TokenizerMode.StartTag;
      this.end = findNameEnd(this.text, this.end);
      return TokenKind.AttributeName;
    }
    if (code === CharCode.Equals) this.mode = TokenizerMode.BeforeValue;
    return this.readTagSeparator();
  }

  private readInEndTag(): TokenKind {
    const code = this.text.charCodeAt(this.end);
    if (code === CharCode.GreaterThan) return this.closeTag(TokenKind.TagClose, 1);
    return code === CharCode.LessThan ? this.readMarkup() : this.readTagSeparator();
  }

  private readTagSeparator(): TokenKind {
    this.end = findWhitespaceEnd(this.text, this.end + 1);
    return TokenKind.TagSeparator;
  }

  private closeTag(kind: TokenKind, length: number): TokenKind {
    this.enterMode(TokenizerMode.Content, length);
    return kind;
  }

  private readAttributeValue(): TokenKind {
    this.consumePattern(this.terminator === '"' ? DOUBLE_QUOTED_TEXT : SINGLE_QUOTED_TEXT);
    if (this.end < this.text.length) {
      const isClosed = this.text[this.end] === this.terminator;
      this.enterMode(TokenizerMode.StartTag, isClosed ? 1 : 0);
    }
    return TokenKind.AttributeValue;
  }

  private readToTerminator(kind: TokenKind, nextMode: TokenizerMode): TokenKind {
    const terminatorStart = this.text.indexOf(this.terminator, this.end);
    if (terminatorStart < 0) {
      this.end = this.text.length;
    } else {
      this.end = terminatorStart;
      this.enterMode(nextMode, this.terminator.length);
    }
    return kind;
  }

  private readDeclaration(): TokenKind {
    this.consumePattern(DECLARATION_TEXT);
    const delimiter = this.text.charAt(this.end);
    if (delimiter === '"' || delimiter === "'") {
      this.enterMode(TokenizerMode.Literal, 1, delimiter);
    } else if (delimiter !== '') {
      if (delimiter === '[') this.isInSubset = true;
      this.enterMode(TokenizerMode.Content, delimiter === '<' ? 0 : 1);
    }
    return TokenKind.Declaration;
  }

  private readSubsetText(): TokenKind {
    this.consumePattern(SUBSET_TEXT);
    if (this.text.charAt(this.end) === ']') {
      this.isInSubset = false;
      this.enterMode(TokenizerMode.Declaration, 1);
    }
    return TokenKind.Declaration;
  }
}
