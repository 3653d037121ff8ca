import { getOrInsert } from '../../xml/collections';
import { DOCUMENT_NODE, NodeKind, type NodeTable } from '../../xml/nodeTable';
import type { TextRange } from '../../xml/textChange';
import { Group } from '../automaton/particle';
import type { ContentLeaf, ContentParticle, ElementDeclaration, Schema } from '../components';
import type { ContentModel, ContentState } from '../contentModel/contentModel';
import { listConcreteElements } from '../contentModel/leaves';
import { type ContentFault, matchChildren } from '../contentModel/matchChildren';
import { type ExpandedName, getNameKey } from '../names';
import { readDocumentation } from '../typeHierarchy';
import { findElementRule } from '../validation/elementLookup';
import { allowsNamespace } from '../wildcards';
import { ElementTemplate, findCursorOffset } from './templates';

const MAX_FOLLOWING_SIBLINGS = 100;

/** The last three properties are computed when they are read, so filter a long list first. */
export interface NameCompletion {
  /** In the document's prefixes, or in one that `template` declares. */
  readonly qualifiedName: string;
  /** True when the document lacks this item, or one of a choice that it belongs to. */
  readonly isRequired: boolean;
  readonly documentation: string | null;
  /** The markup to insert. Each line break is followed by one tab for each level. */
  readonly template: string;
  /** The offset in `template` of the first value to fill in. */
  readonly cursorOffset: number;
}

/**
 * The elements that can be inserted among the children of `parent`, required ones first.
 * @param range The insertion point, or the partly typed tag that the element will replace.
 */
export function listElementCompletions(
  schema: Schema,
  table: NodeTable,
  parent: number,
  range: TextRange,
): NameCompletion[] {
  const { preceding, following } = listSiblingNames(table, parent, range);
  const namespaces = table.getNamespacesInScope(parent);
  const createCompletion = (
    element: ElementDeclaration,
    isRequired: boolean,
    model?: ContentModel,
  ): NameCompletion => {
    const template = new ElementTemplate(schema, element, namespaces);
    return {
      qualifiedName: template.qualifiedName,
      isRequired,
      get documentation() {
        return (
          (model && readReferenceDocumentation(model.particle, element)) ??
          readDocumentation(element)
        );
      },
      get template() {
        return template.getMarkup();
      },
      get cursorOffset() {
        return findCursorOffset(template.getMarkup());
      },
    };
  };
  if (parent === DOCUMENT_NODE) {
    if (preceding.length + following.length > 0) return [];
    return schema.rootCandidates.map(element => createCompletion(element, false));
  }
  const model = findElementRule(schema, table, parent).contentModel;
  const state = matchChildren(model.initialState, preceding).states[preceding.length];
  return listInsertions(schema, state, following)
    .sort((left, right) => Number(right.isRequired) - Number(left.isRequired))
    .map(({ element, isRequired }) => createCompletion(element, isRequired, model));
}

function listSiblingNames(
  table: NodeTable,
  parent: number,
  range: TextRange,
): Record<'preceding' | 'following', ExpandedName[]> {
  const preceding: ExpandedName[] = [];
  const following: ExpandedName[] = [];
  const end = table.getSubtreeEnd(parent);
  for (let child = parent + 1; child < end; child = table.getSubtreeEnd(child)) {
    if (table.getKind(child) !== NodeKind.Element) continue;
    if (table.getStart(child) < range.start) preceding.push(table.getName(child));
    else if (table.getStart(child) >= range.end) following.push(table.getName(child));
    if (following.length === MAX_FOLLOWING_SIBLINGS) break;
  }
  return { preceding, following };
}

/** The elements that `state` allows and that push none of the `following` siblings out. */
function listInsertions(
  schema: Schema,
  state: ContentState,
  following: readonly ExpandedName[],
): { element: ElementDeclaration; isRequired: boolean }[] {
  const { faults } = matchChildren(state, following);
  const missingLeaves = faults.flatMap(fault =>
    fault.kind === 'missing' ? fault.requirement : [],
  );
  const missingElements = new Set(listConcreteElements(missingLeaves));
  const fitsByState = new Map<ContentState, boolean>();
  const fitsSiblings = (nextState: ContentState): boolean =>
    getOrInsert(
      fitsByState,
      nextState,
      () => countSurplus(matchChildren(nextState, following).faults) <= countSurplus(faults),
    );
  const elements = state.listNextLeaves().flatMap(leaf => listLeafElements(schema, leaf));
  return [...new Map(elements.map(element => [getNameKey(element), element])).values()]
    .filter(element => {
      const transition = state.findTransition(element);
      return transition && fitsSiblings(transition.nextState);
    })
    .map(element => ({ element, isRequired: missingElements.has(element) }));
}

function countSurplus(faults: readonly ContentFault[]): number {
  return faults.filter(fault => fault.kind === 'surplus').length;
}

function listLeafElements(schema: Schema, leaf: ContentLeaf): ElementDeclaration[] {
  if (leaf.kind === 'element') return listConcreteElements([leaf]);
  return schema.rootCandidates.filter(element => allowsNamespace(leaf, element.namespaceUri));
}

function readReferenceDocumentation(
  { term, source }: ContentParticle,
  element: ElementDeclaration,
): string | null {
  if (!(term instanceof Group)) {
    return term === element ? (source?.readDocumentation() ?? null) : null;
  }
  return (
    term.particles.map(particle => readReferenceDocumentation(particle, element)).find(Boolean) ??
    null
  );
}
