import type { QuickFix } from '../../xml/diagnostic';
import { setAttributeValue } from '../../xml/edits/attributeEdits';
import { replaceContent } from '../../xml/edits/structureEdits';
import { escapeText } from '../../xml/escape';
import { NO_ATTRIBUTE, NO_NODE, type NodeTable } from '../../xml/nodeTable';
import { findNearMisses } from '../../xml/suggestions';
import type { TextChange } from '../../xml/textChange';
import { findValueFault } from '../datatypes/checkValue';
import type { SimpleType } from '../datatypes/simpleType';
import { collapseWhitespace, splitList } from '../datatypes/whitespace';
import type { NamespaceLookup } from '../names';
import type { ValueLocation } from '../validation/faults';
import { quoteValue } from '../wording';
import { listValueChoices } from './valueChoices';

const MAX_VALUE_FIXES = 6;

/** The valid values to offer in place of the invalid `text`, the likeliest first. */
export function suggestValues(
  type: SimpleType,
  text: string,
  lookupNamespace: NamespaceLookup,
): string[] {
  const value = collapseWhitespace(text);
  const isValid = (candidate: string): boolean => !findValueFault(type, candidate, lookupNamespace);
  if (isValid(value)) return [value];
  if (type.itemType && !type.facets.enumeration && value.includes(' ')) {
    return [correctListItems(type.itemType, value, lookupNamespace)].filter(isValid);
  }
  const choices = listValueChoices(type, lookupNamespace).map(choice => choice.text);
  const completions = choices.filter(choice =>
    choice.toLowerCase().startsWith(value.toLowerCase()),
  );
  const otherChoices = choices.length <= MAX_VALUE_FIXES ? choices : [];
  const suggestions = new Set([...findNearMisses(value, choices), ...completions, ...otherChoices]);
  return [...suggestions].slice(0, MAX_VALUE_FIXES);
}

function correctListItems(
  itemType: SimpleType,
  list: string,
  lookupNamespace: NamespaceLookup,
): string {
  const choices = listValueChoices(itemType, lookupNamespace).map(choice => choice.text);
  return splitList(list)
    .map(
      item =>
        (findValueFault(itemType, item, lookupNamespace) && findNearMisses(item, choices)[0]) ??
        item,
    )
    .join(' ');
}

export function createValueFix(
  table: NodeTable,
  { element, attribute }: ValueLocation,
  value: string,
): QuickFix {
  const changes =
    attribute === NO_ATTRIBUTE
      ? replaceText(table, element, escapeText(value))
      : [setAttributeValue(table, attribute, value)];
  return { title: `Change to ${quoteValue(value)}`, changes };
}

/** Replaces the character data of `element`, and keeps its comments and processing instructions. */
function replaceText(table: NodeTable, element: number, markup: string): TextChange[] {
  const firstChild = table.getFirstChild(element);
  if (firstChild === NO_NODE) return [replaceContent(table, element, markup)];
  const changes: TextChange[] = [];
  for (let child = firstChild; child !== NO_NODE; child = table.getNextSibling(child)) {
    const { start: from, end: to } = table.getRange(child);
    // The nodes of one entity reference share its range.
    const isNewRange = from >= (changes[changes.length - 1]?.to ?? 0);
    if (table.isCharacterData(child) && isNewRange) {
      changes.push({ from, to, insert: changes.length === 0 ? markup : '' });
    }
  }
  const contentStart = table.getStart(firstChild);
  return changes.length > 0 ? changes : [{ from: contentStart, to: contentStart, insert: markup }];
}
