/**
 * Finds the next occurrence of a delimiter with the native `indexOf`, and caches it: one search
 * then answers for all the text up to it. The offsets asked for must never decrease.
 */
class DelimiterSearch {
  private nextOffset = -1;

  constructor(
    private readonly text: string,
    private readonly delimiter: string,
  ) {}

  /** The first occurrence at or after `offset`, or the length of the text. */
  findNext(offset: number): number {
    if (this.nextOffset < offset) {
      const index = this.text.indexOf(this.delimiter, offset);
      this.nextOffset = index < 0 ? this.text.length : index;
    }
    return this.nextOffset;
  }
}

/** The searches over one input. */
export class Delimiters {
  readonly lessThan: DelimiterSearch;
  readonly ampersand: DelimiterSearch;
  readonly cdataEnd: DelimiterSearch;
  private plainTextLimit = 0;

  constructor(text: string) {
    this.lessThan = new DelimiterSearch(text, '<');
    this.ampersand = new DelimiterSearch(text, '&');
    this.cdataEnd = new DelimiterSearch(text, ']]>');
  }

  /** The offset of the next `<`, or -1 if `&`, `]]>` or the end of the input comes first. */
  findPlainTextEnd(offset: number): number {
    const end = this.lessThan.findNext(offset);
    if (end < this.plainTextLimit) return end;
    this.plainTextLimit = Math.min(this.ampersand.findNext(offset), this.cdataEnd.findNext(offset));
    return end < this.plainTextLimit ? end : -1;
  }
}
