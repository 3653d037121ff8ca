import { isQualifiedName } from '../characters';
import { renameAttribute } from '../edits/attributeEdits';
import { renameElement } from '../edits/structureEdits';
import { escapeAttributeValue, escapeCdata, escapeText } from '../escape';
import { NO_ATTRIBUTE, NodeKind, type NodeTable } from '../nodeTable';
import type { TextChange, TextRange } from '../textChange';
import type { Field } from './field';

/** A replacement that must not be made. The message is for the user. */
export class ReplacementError extends Error {}

const CDATA_END = ']]>';

/** `replacement` as it has to be written in `field`. */
function escapeReplacement(table: NodeTable, field: Field, replacement: string): string {
  const { node, attribute, part } = field;
  if (part !== 'value') return replacement;
  if (attribute !== NO_ATTRIBUTE) {
    const quote = table.text[table.getAttributeValueRange(attribute).end];
    return escapeAttributeValue(replacement, quote);
  }
  return table.getKind(node) === NodeKind.Text ? escapeText(replacement) : replacement;
}

/** One change that puts `insert` in the position of each of `ranges`. */
function mergeReplacements(text: string, ranges: readonly TextRange[], insert: string): TextChange {
  const keptTexts = ranges.map(({ end }, index) =>
    text.slice(end, ranges[index + 1]?.start ?? end),
  );
  return {
    from: ranges[0].start,
    to: ranges[ranges.length - 1].end,
    insert: insert + keptTexts.join(insert),
  };
}

/** The equivalent of `change` that covers all of the range from `from` to `to`. */
function widenChange(text: string, change: TextChange, from: number, to: number): TextChange {
  const insert = text.slice(from, change.from) + change.insert + text.slice(change.to, to);
  return { from, to, insert };
}

/** Escapes each `]]>`, which the new text may also form together with the text beside it. */
function escapeCdataEnds(
  text: string,
  change: TextChange,
  content: TextRange,
  escape: (source: string) => string,
): TextChange {
  const from = Math.max(content.start, change.from - (CDATA_END.length - 1));
  const to = Math.min(content.end, change.to + (CDATA_END.length - 1));
  const { insert } = widenChange(text, change, from, to);
  if (!insert.includes(CDATA_END)) return change;
  return { from, to, insert: insert.replaceAll(CDATA_END, escape(CDATA_END)) };
}

function replaceInName(table: NodeTable, field: Field, change: TextChange): TextChange[] {
  const { node, attribute } = field;
  const isElement = attribute === NO_ATTRIBUTE;
  const range = isElement ? table.getNameRange(node) : table.getAttributeNameRange(attribute);
  const name = widenChange(table.text, change, range.start, range.end).insert;
  if (isQualifiedName(name)) {
    return isElement ? renameElement(table, node, name) : [renameAttribute(table, attribute, name)];
  }
  const oldName = table.text.slice(range.start, range.end);
  const outcome = name === '' ? 'have no name' : `become "${name}", which is not a valid XML name`;
  throw new ReplacementError(
    `The ${isElement ? 'element' : 'attribute'} "${oldName}" would ${outcome}.`,
  );
}

function replaceInLeaf(table: NodeTable, node: number, change: TextChange): TextChange {
  const { text } = table;
  const { start, end } = table.getRange(node);
  switch (table.getKind(node)) {
    case NodeKind.Cdata: {
      const content = { start: start + '<![CDATA['.length, end: end - CDATA_END.length };
      return escapeCdataEnds(text, change, content, escapeCdata);
    }
    case NodeKind.Comment: {
      const { insert } = widenChange(text, change, start + '<!--'.length, end - '-->'.length);
      if (!insert.includes('--') && !insert.endsWith('-')) return change;
      throw new ReplacementError('A comment cannot contain "--" or end with "-".');
    }
    case NodeKind.ProcessingInstruction:
      if (!widenChange(text, change, start, end - '?>'.length).insert.includes('?>')) return change;
      throw new ReplacementError('A processing instruction cannot contain "?>".');
    default:
      return escapeCdataEnds(text, change, { start, end }, escapeText);
  }
}

/**
 * The changes that replace `ranges`, which are sorted source ranges in `field`. Throws a
 * ReplacementError if the field cannot hold the result.
 */
export function replaceInField(
  table: NodeTable,
  field: Field,
  ranges: readonly TextRange[],
  replacement: string,
): TextChange[] {
  const insert = escapeReplacement(table, field, replacement);
  const change = mergeReplacements(table.text, ranges, insert);
  if (field.part === 'name') return replaceInName(table, field, change);
  const isLeaf = field.part === 'value' && field.attribute === NO_ATTRIBUTE;
  return [isLeaf ? replaceInLeaf(table, field.node, change) : change];
}
