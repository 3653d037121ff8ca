import fc from 'fast-check';
import {
  deleteAttribute,
  renameAttribute,
  setAttributeValue,
} from '../../xml/edits/attributeEdits';
import {
  deleteNode,
  insertSibling,
  renameElement,
  replaceContent,
} from '../../xml/edits/structureEdits';
import { NodeKind, type NodeTable } from '../../xml/nodeTable';
import { parseXml } from '../../xml/parser/parseXml';
import { applyTextChanges, type TextChange } from '../../xml/textChange';
import { listAttributes } from '../tableQueries';

const EXTRA_VALUES = [
  '',
  '0',
  '-1',
  '2',
  '1e9',
  '99999999999',
  'unbounded',
  '#all',
  'xs:ID',
  'a b',
];
const EXTRA_ATTRIBUTES = ['block', 'final', 'mixed', 'form', 'default', 'fixed', 'nillable', 'use'];

const PATTERNS = [
  '[0-9-[47]]{2}',
  String.raw`(\w+\s?)*`,
  String.raw`\i\c*(:[^:\d]+)?`,
  '((a|ab){1,3}b?){2,}',
  String.raw`\p{Lu}\P{IsBasicLatin}?|[+\-.a-c]{0,4}`,
  '(a{2,3}|.b*){0,2}1',
];
const PATTERN_CHARACTERS = [...String.raw`ab1A2 ,.-^|?*+()[]{}\dwpé`];

/** Selects an item by one of the random integers of a mutation. */
type ItemSelector = <Item>(items: readonly Item[]) => Item;

/** `text` after one to three changes to its elements and attributes, with its own vocabulary. */
export function createMarkupMutations(text: string): fc.Arbitrary<string> {
  const integers = fc.array(fc.noBias(fc.nat()), { minLength: 5, maxLength: 5 });
  return fc
    .array(integers, { minLength: 1, maxLength: 3 })
    .map(mutations => mutations.reduce(mutateMarkup, text));
}

function mutateMarkup(text: string, integers: readonly number[]): string {
  const { table, fatalError } = parseXml(text);
  let index = 0;
  const selectItem: ItemSelector = items => items[integers[index++] % items.length];
  return fatalError ? text : applyTextChanges(text, createChanges(table, selectItem));
}

function createChanges(table: NodeTable, selectItem: ItemSelector): TextChange[] {
  const nodes = Array.from({ length: table.nodeCount }, (_, node) => node);
  const elements = nodes.filter(node => table.getKind(node) === NodeKind.Element).slice(1);
  const attributes = elements.flatMap(element => listAttributes(table, element));
  if (attributes.length === 0) return [];
  const values = [...attributes.map(each => table.getAttributeValue(each)), ...EXTRA_VALUES];
  const names = [
    ...attributes.map(each => table.getAttributeName(each).localName),
    ...EXTRA_ATTRIBUTES,
  ];
  const [element, donor, attribute] = [elements, elements, attributes].map(selectItem);
  return selectItem<() => TextChange[]>([
    () => [deleteNode(table, element)],
    () => [insertSibling(table, element, 'before', table.getSource(donor))],
    () => [insertSibling(table, element, 'after', table.getSource(element))],
    () => [replaceContent(table, element, selectItem([table.getSource(donor), ...EXTRA_VALUES]))],
    () => renameElement(table, element, table.getName(donor).qualifiedName),
    () => [deleteAttribute(table, attribute)],
    () => [renameAttribute(table, attribute, selectItem(names))],
    () => [setAttributeValue(table, attribute, selectItem(values))],
  ])();
}

const patternEdit = fc.record({
  offset: fc.nat(40),
  deletedCount: fc.nat(2),
  insert: fc.constantFrom('', ...PATTERN_CHARACTERS),
});

export const mutatedPatterns: fc.Arbitrary<string> = fc
  .tuple(fc.constantFrom(...PATTERNS), fc.array(patternEdit, { maxLength: 3 }))
  .map(([pattern, edits]) =>
    edits.reduce((text, { offset, deletedCount, insert }) => {
      const from = offset % (text.length + 1);
      return applyTextChanges(text, [{ from, to: from + deletedCount, insert }]);
    }, pattern),
  );

export const patternInputs: fc.Arbitrary<string> = fc.string({
  unit: fc.constantFrom(...'aaabb14A :-é😀'),
  maxLength: 7,
});
