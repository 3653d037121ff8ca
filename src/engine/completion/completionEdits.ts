import { getIndentationAt, indentTemplate } from '../../xml/edits/indentation';
import type { TextEdit, TextRange } from '../../xml/textChange';
import type { NameCompletion } from '../../xsd';

/** A longer line is taken as minified, and gets no line breaks. */
const MAX_INDENTED_LINE_LENGTH = 1000;

/** Replaces `range`, and leaves the cursor between the two parts of the new text. */
export function createInsertion(
  { start, end }: TextRange,
  beforeCursor: string,
  afterCursor: string = '',
): TextEdit {
  const cursor = start + beforeCursor.length;
  return {
    changes: [{ from: start, to: end, insert: beforeCursor + afterCursor }],
    selection: { start: cursor, end: cursor },
  };
}

/** Inserts an element's template, on a line of its own where its neighbours have theirs. */
export function createElementInsertion(
  text: string,
  range: TextRange,
  completion: NameCompletion,
  indentUnit: string,
): TextEdit {
  let head = completion.template.slice(0, completion.cursorOffset);
  let tail = completion.template.slice(completion.cursorOffset);
  let indentation = getIndentationAt(text, range.start);
  if (indentation === null) {
    const line = text
      .slice(Math.max(0, range.start - MAX_INDENTED_LINE_LENGTH), range.start)
      .replace(/^[^]*\n/, '');
    const isAtLineEnd = range.end === text.length || text[range.end] === '\n';
    const isAfterStartTag = /^\s*<[^/!?<>][^<>]*>$/.test(line) && !line.endsWith('/>');
    const lineIndentation = line.slice(0, line.length - line.trimStart().length);
    if (isAfterStartTag && (isAtLineEnd || text.startsWith('</', range.end))) {
      head = `\n${head}`.replaceAll('\n', '\n\t');
      tail = tail.replaceAll('\n', '\n\t') + (isAtLineEnd ? '' : '\n');
      indentation = lineIndentation;
    } else if (isAtLineEnd && line.endsWith('>') && line.length < MAX_INDENTED_LINE_LENGTH) {
      head = `\n${head}`;
      indentation = lineIndentation;
    }
  }
  return createInsertion(
    range,
    indentTemplate(head, indentation, indentUnit),
    indentTemplate(tail, indentation, indentUnit),
  );
}

/** Completes the attribute name `word`, or inserts before it if `offset` is at its start. */
export function createAttributeInsertion(
  text: string,
  word: TextRange,
  offset: number,
  { qualifiedName, template, cursorOffset }: NameCompletion,
): TextEdit {
  const space = /\s/.test(text[word.start - 1]) ? '' : ' ';
  const head = space + template.slice(0, cursorOffset);
  const tail = template.slice(cursorOffset);
  if (offset === word.start)
    return createInsertion(
      { start: offset, end: offset },
      head,
      word.end > offset ? `${tail} ` : tail,
    );
  const hasValue = /^\s*=/.test(text.slice(word.end, word.end + 100));
  return hasValue ? createInsertion(word, qualifiedName) : createInsertion(word, head, tail);
}
