import { NO_ATTRIBUTE, type NodeTable } from '../nodeTable';
import type { TextRange } from '../textChange';
import { type Field, getFieldText } from './field';

/** One line of decoded text around a match. An ellipsis marks each cut. */
export interface Preview {
  readonly before: string;
  readonly match: string;
  readonly after: string;
}

// Little comes before the match, so that it is still on the screen of a narrow phone.
const MAX_BEFORE_LENGTH = 20;
const MAX_MATCH_LENGTH = 100;
const MAX_AFTER_LENGTH = 60;

function collapseWhitespace(text: string): string {
  return text.replace(/[ \t\n\r]+/g, ' ');
}

function truncateStart(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `…${text.slice(-maxLength).replace(/^[\udc00-\udfff]/, '')}`;
}

function truncateEnd(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '')}…`;
}

export function createPreview(before: string, match: string, after: string): Preview {
  return {
    before: collapseWhitespace(truncateStart(before, MAX_BEFORE_LENGTH)).trimStart(),
    match: collapseWhitespace(truncateEnd(match, MAX_MATCH_LENGTH)),
    after: collapseWhitespace(truncateEnd(after, MAX_AFTER_LENGTH)).trimEnd(),
  };
}

/** The markup that shows what kind of field a match is in. */
function getFieldDelimiters(table: NodeTable, field: Field): [prefix: string, suffix: string] {
  if (field.attribute === NO_ATTRIBUTE) return field.part === 'name' ? ['<', '>'] : ['', ''];
  return field.part === 'name'
    ? ['', `="${getFieldText(table, { ...field, part: 'value' })}"`]
    : [`${getFieldText(table, { ...field, part: 'name' })}="`, '"'];
}

/** Previews the range from `start` to `end` of `text`, which is the text of `field`. */
export function createFieldPreview(
  table: NodeTable,
  field: Field,
  text: string,
  { start, end }: TextRange,
): Preview {
  const [prefix, suffix] = getFieldDelimiters(table, field);
  // Slicing first keeps megabytes of text out of the concatenation.
  const before = text.slice(Math.max(0, start - MAX_BEFORE_LENGTH - 1), start);
  const after = text.slice(end, end + MAX_AFTER_LENGTH + 1);
  return createPreview(prefix + before, text.slice(start, end), after + suffix);
}
