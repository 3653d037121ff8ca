import type { QuickFix } from '../../xml/diagnostic';
import { addAttribute, deleteAttribute } from '../../xml/edits/attributeEdits';
import { appendChild, deleteNode, insertSibling, moveNode } from '../../xml/edits/structureEdits';
import { NO_ATTRIBUTE, NO_NODE, type NodeTable } from '../../xml/nodeTable';
import type { TextChange } from '../../xml/textChange';
import type { Schema } from '../components';
import type { ExpandedName } from '../names';
import { formatTag } from '../tableQueries';
import type { Repair } from '../validation/faults';
import { NamespaceScope } from './namespaceScope';
import { addDeclarations, createAttributeRenameFix, createElementRenameFix } from './renameFixes';
import { ElementTemplate, findCursorOffset, getInitialValue } from './templates';
import { createValueFix, suggestValues } from './valueFixes';

const MAX_CANDIDATE_FIXES = 5;

type RepairOf<Kind extends Repair['kind']> = Extract<Repair, { kind: Kind }>;

/** The likeliest first. A fix that removes content says so in its title, and comes last. */
export function createQuickFixes(schema: Schema, table: NodeTable, repair: Repair): QuickFix[] {
  if (!isEditable(table, repair)) return [];
  const { element } = repair;
  switch (repair.kind) {
    case 'rename-element':
      return createRenameFixes(schema, table, element, repair.candidates);
    case 'replace-or-delete-element':
      return [
        ...createRenameFixes(schema, table, element, repair.candidates),
        createElementDeletionFix(table, element),
      ];
    case 'move-element':
      return [createMoveFix(table, repair)];
    case 'insert-element':
      return createInsertionFixes(schema, table, repair);
    case 'replace-or-delete-attribute':
      return [
        ...repair.candidates
          .slice(0, MAX_CANDIDATE_FIXES)
          .map(name => createAttributeRenameFix(schema, table, repair, name)),
        createAttributeDeletionFix(table, repair.attribute),
      ];
    case 'add-attribute':
      return [createAttributeAdditionFix(schema, table, repair)];
    case 'choose-value':
      return suggestValues(repair.type, repair.text, prefix =>
        table.lookupNamespace(element, prefix),
      ).map(value => createValueFix(table, repair, value));
    case 'set-value':
      return [createValueFix(table, repair, repair.value)];
  }
}

/** What came from an entity or from the DTD is not in the text that a fix would change. */
function isEditable(table: NodeTable, repair: Repair): boolean {
  if ('attribute' in repair && repair.attribute !== NO_ATTRIBUTE) {
    return table.isAttributeInText(repair.attribute);
  }
  const isBeforeEntityContent =
    'nextSibling' in repair &&
    repair.nextSibling !== NO_NODE &&
    table.isFromEntity(repair.nextSibling);
  return !table.isFromEntity(repair.element) && !isBeforeEntityContent;
}

function createRenameFixes(
  schema: Schema,
  table: NodeTable,
  element: number,
  candidates: readonly ExpandedName[],
): QuickFix[] {
  return candidates
    .slice(0, MAX_CANDIDATE_FIXES)
    .map(name => createElementRenameFix(schema, table, element, name));
}

function createElementDeletionFix(table: NodeTable, element: number): QuickFix {
  const hasContent = table.getFirstChild(element) !== NO_NODE;
  const title = `Delete ${formatTag(table, element)}${hasContent ? ' and its content' : ''}`;
  return { title, changes: [deleteNode(table, element)] };
}

function createAttributeDeletionFix(table: NodeTable, attribute: number): QuickFix {
  const title = `Delete the attribute ${table.getAttributeName(attribute).qualifiedName}`;
  return { title, changes: [deleteAttribute(table, attribute)] };
}

function createMoveFix(
  table: NodeTable,
  { element, nextSibling }: RepairOf<'move-element'>,
): QuickFix {
  const side = nextSibling !== NO_NODE && nextSibling < element ? 'before' : 'after';
  const target =
    side === 'before'
      ? nextSibling
      : findPreviousElement(table, table.getParent(element), nextSibling);
  const title = `Move ${formatTag(table, element)} ${side} ${formatTag(table, target)}`;
  return { title, changes: moveNode(table, element, target, side) };
}

/** The child element of `parent` before `nextSibling`, or its last one for NO_NODE. */
function findPreviousElement(table: NodeTable, parent: number, nextSibling: number): number {
  const children = table.listChildElements(parent);
  return children[(nextSibling === NO_NODE ? children.length : children.indexOf(nextSibling)) - 1];
}

function createInsertionFixes(
  schema: Schema,
  table: NodeTable,
  repair: RepairOf<'insert-element'>,
): QuickFix[] {
  const { element: parent, nextSibling, candidates, count } = repair;
  return candidates.slice(0, MAX_CANDIDATE_FIXES).map(candidate => {
    const template = new ElementTemplate(schema, candidate, table.getNamespacesInScope(parent));
    const markup = new Array<string>(count).fill(template.getMarkup()).join('\n');
    const change =
      nextSibling === NO_NODE
        ? appendChild(table, parent, markup)
        : insertSibling(table, nextSibling, 'before', markup);
    return createAdditionFix(`Add <${template.qualifiedName}>`, [change]);
  });
}

function createAttributeAdditionFix(
  schema: Schema,
  table: NodeTable,
  { element, use }: RepairOf<'add-attribute'>,
): QuickFix {
  const scope = new NamespaceScope(schema, table.getNamespacesInScope(element));
  const name = scope.writeName(use, 'attribute');
  const change = addAttribute(table, element, name, getInitialValue(use));
  return createAdditionFix(
    `Add the attribute ${name}`,
    addDeclarations(table, element, scope, [change]),
  );
}

/** Joins `changes`, which share one range, and puts the cursor on the first value to fill in. */
function createAdditionFix(title: string, changes: readonly TextChange[]): QuickFix {
  const insert = changes.map(change => change.insert).join('');
  const cursor = changes[0].from + findCursorOffset(insert);
  return { title, changes: [{ ...changes[0], insert }], selection: { start: cursor, end: cursor } };
}
