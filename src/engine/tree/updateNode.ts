import {
  addAttribute,
  deleteAttribute,
  renameAttribute,
  setAttributeValue,
} from '../../xml/edits/attributeEdits';
import { renameElement, replaceContent } from '../../xml/edits/structureEdits';
import { escapeCdata, escapeText } from '../../xml/escape';
import { NO_ATTRIBUTE, NodeKind, type NodeTable } from '../../xml/nodeTable';
import { type Field, getFieldText } from '../../xml/search/field';
import { replaceInField } from '../../xml/search/fieldReplacement';
import { createSourceMap } from '../../xml/search/fieldSourceMap';
import type { TextChange } from '../../xml/textChange';
import { checkName, checkValue, FormError } from './formChecks';
import { findValueNode } from './nodeDetails';

export interface AttributeUpdate {
  /** The position among the element's attributes, or null for a new attribute. */
  readonly index: number | null;
  readonly name: string;
  /** Null leaves the value as it is. */
  readonly value: string | null;
  readonly isDeleted: boolean;
}

export interface NodeUpdate {
  readonly name: string;
  readonly attributes: readonly AttributeUpdate[];
  /** Null leaves the text as it is. */
  readonly text: string | null;
}

/** Replaces only what differs in a value that is not empty, so that its references stay. */
function replaceDifference(table: NodeTable, field: Field, value: string): TextChange[] {
  const currentValue = getFieldText(table, field);
  if (value === currentValue) return [];
  const current = [...currentValue];
  const next = [...value];
  const maxCommonCount = Math.min(current.length, next.length);
  let prefixCount = 0;
  let suffixCount = 0;
  while (prefixCount < maxCommonCount && current[prefixCount] === next[prefixCount]) prefixCount++;
  while (
    prefixCount + suffixCount < maxCommonCount &&
    current.at(-1 - suffixCount) === next.at(-1 - suffixCount)
  )
    suffixCount++;
  const start = current.slice(0, prefixCount).join('').length;
  const end = current.slice(0, current.length - suffixCount).join('').length;
  const mapRange = createSourceMap(table, field, currentValue);
  // A source map takes no empty range, so each offset is mapped as the end of a prefix.
  const mapOffset = (offset: number): number =>
    offset === 0
      ? mapRange({ start: 0, end: currentValue.length }).start
      : mapRange({ start: 0, end: offset }).end;
  const range = { start: mapOffset(start), end: mapOffset(end) };
  return replaceInField(
    table,
    field,
    [range],
    next.slice(prefixCount, next.length - suffixCount).join(''),
  );
}

function formatLeaf(table: NodeTable, node: number, value: string): string {
  switch (table.getKind(node)) {
    case NodeKind.Comment:
      if (/--|-$/.test(value))
        throw new FormError('text', 'A comment cannot contain "--" or end with "-".');
      return `<!--${value}-->`;
    case NodeKind.ProcessingInstruction:
      if (value.includes('?>')) throw new FormError('text', 'An instruction cannot contain "?>".');
      return `<?${table.getName(node).qualifiedName} ${value}?>`;
    default:
      return `<![CDATA[${escapeCdata(value)}]]>`;
  }
}

/** `elementName` is for the end tag that an empty-element tag gains. */
function setText(table: NodeTable, node: number, value: string, elementName: string): TextChange[] {
  checkValue('text', value);
  if (value === table.getValue(node)) return [];
  const kind = table.getKind(node);
  if (kind === NodeKind.Element)
    return [replaceContent(table, node, escapeText(value), elementName)];
  if (kind === NodeKind.Text || kind === NodeKind.Whitespace) {
    return replaceDifference(table, { node, attribute: NO_ATTRIBUTE, part: 'value' }, value);
  }
  return [
    { from: table.getStart(node), to: table.getEnd(node), insert: formatLeaf(table, node, value) },
  ];
}

function updateAttribute(
  table: NodeTable,
  node: number,
  { index, name, value, isDeleted }: AttributeUpdate,
): TextChange[] {
  if (index === null) return isDeleted ? [] : [addAttribute(table, node, name, value ?? '')];
  const attribute = table.getFirstAttribute(node) + index;
  if (isDeleted) return [deleteAttribute(table, attribute)];
  const changes =
    name === table.getAttributeName(attribute).qualifiedName
      ? []
      : [renameAttribute(table, attribute, name)];
  const currentValue = table.getAttributeValue(attribute);
  if (value === null || value === currentValue) return changes;
  if (currentValue === '') return [...changes, setAttributeValue(table, attribute, value)];
  return [...changes, ...replaceDifference(table, { node, attribute, part: 'value' }, value)];
}

/** Only changed names are checked, so that a fragment with unbound prefixes stays editable. */
function checkElementUpdate(table: NodeTable, element: number, update: NodeUpdate): void {
  const keptNames = update.attributes.map(({ name, isDeleted }) => (isDeleted ? null : name));
  const isPrefixBound = (prefix: string): boolean =>
    table.lookupNamespace(element, prefix) !== undefined || keptNames.includes(`xmlns:${prefix}`);
  if (update.name !== table.getName(element).qualifiedName)
    checkName('name', update.name, isPrefixBound);
  update.attributes.forEach(({ index, name, value, isDeleted }, position) => {
    if (isDeleted) return;
    checkValue(`attributeValue${position}`, value ?? '');
    if (
      index !== null &&
      name === table.getAttributeName(table.getFirstAttribute(element) + index).qualifiedName
    )
      return;
    const field = `attributeName${position}`;
    checkName(field, name, prefix => prefix === 'xmlns' || isPrefixBound(prefix));
    if (keptNames.indexOf(name) !== keptNames.lastIndexOf(name)) {
      throw new FormError(field, `This element already has "${name}".`);
    }
  });
}

/** @throws FormError */
export function updateNode(table: NodeTable, node: number, update: NodeUpdate): TextChange[] {
  const textChanges =
    update.text === null
      ? []
      : setText(table, findValueNode(table, node), update.text, update.name);
  if (table.getKind(node) !== NodeKind.Element) return textChanges;
  checkElementUpdate(table, node, update);
  const changes = update.attributes.flatMap(attribute => updateAttribute(table, node, attribute));
  const isRenamed = update.name !== table.getName(node).qualifiedName;
  if (isRenamed) changes.push(...renameElement(table, node, update.name));
  changes.push(...textChanges);
  return changes.sort((left, right) => left.from - right.from);
}
