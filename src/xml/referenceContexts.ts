import type { TextChange } from './textChange';
import { Tokenizer, TokenKind } from './tokenizer/tokenizer';

/** Whether each of `changes` lies where a character reference stands for its character. */
export function areReferencesLegal(text: string, changes: readonly TextChange[]): boolean {
  const tokenizer = new Tokenizer(text);
  return changes.every(({ from }) => {
    while (tokenizer.end <= from) tokenizer.readToken();
    const isInEntityName = /&[^\s&;<]*$/.test(
      text.slice(Math.max(tokenizer.start, from - 100), from),
    );
    return (
      (tokenizer.kind === TokenKind.Text || tokenizer.kind === TokenKind.AttributeValue) &&
      !isInEntityName
    );
  });
}
