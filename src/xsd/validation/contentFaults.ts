import { NO_NODE, type NodeTable } from '../../xml/nodeTable';
import { formatNumber } from '../../xml/quantities';
import type { ContentLeaf } from '../components';
import type { ContentModel } from '../contentModel/contentModel';
import { findDestination } from '../contentModel/findDestination';
import { countMaxOccurrences, listConcreteElements } from '../contentModel/leaves';
import {
  type ChildrenMatch,
  type ContentFault,
  matchChildren,
  type MisnamedFault,
  type MissingFault,
  type SurplusFault,
} from '../contentModel/matchChildren';
import { describeName } from '../documentNames';
import { areNamesEqual } from '../names';
import { formatTag } from '../tableQueries';
import { describeWildcardNamespaces } from '../wildcards';
import { describeNamespace, formatList } from '../wording';
import type { Explanation } from './faults';
import type { ValidationContext } from './validationContext';

/**
 * Reports every fault among the children of `parent`, which `model` has refused. Returns the leaf
 * to validate each child element against, or null to leave it unchecked.
 */
export function reportContentFaults(
  context: ValidationContext,
  parent: number,
  model: ContentModel,
): readonly (ContentLeaf | null)[] {
  const { table, faults } = context;
  context.incompleteElements.add(parent);
  const children = table.listChildElements(parent);
  const match = matchChildren(
    model.initialState,
    children.map(child => table.getName(child)),
  );
  const explainer = new ContentExplainer(table, parent, children, match);
  for (const fault of match.faults) {
    const element = fault.index < children.length ? children[fault.index] : parent;
    faults.addError(table.getNameRange(element), () => explainer.explainFault(fault));
  }
  if (match.faults.length === 0) {
    context.reportElement(parent, tag => ({
      code: 'missing-element',
      message: `${tag} cannot be completed: the schema requires a choice that has no options.`,
    }));
  }
  // The descendants of an element in the wrong namespace would all repeat its fault.
  return match.leaves.map((leaf, index) =>
    leaf?.kind === 'element' && leaf.namespaceUri !== match.names[index].namespaceUri ? null : leaf,
  );
}

class ContentExplainer {
  constructor(
    private readonly table: NodeTable,
    private readonly parent: number,
    private readonly children: readonly number[],
    private readonly match: ChildrenMatch,
  ) {}

  private get parentTag(): string {
    return formatTag(this.table, this.parent);
  }

  explainFault(fault: ContentFault): Explanation {
    switch (fault.kind) {
      case 'missing':
        return this.explainMissing(fault);
      case 'misnamed':
        return this.explainMisnamed(fault);
      case 'surplus':
        return this.explainExcess(fault) ?? this.explainOrder(fault) ?? this.explainRefusal(fault);
    }
  }

  private explainMissing({ index, requirement, count }: MissingFault): Explanation {
    const candidates = listConcreteElements(requirement);
    const names = this.describeLeaves(requirement);
    const position = index < this.children.length ? ` before ${this.formatChild(index)}` : '';
    const isSingleName = candidates.length === 1 && requirement.length === 1;
    let missing = `${count > 1 ? 'required elements' : 'a required element'}${position}. Add ${names}`;
    if (isSingleName) {
      missing =
        count > 1
          ? `several required ${names} elements${position}`
          : `the required element ${names}${position}`;
    }
    const nextSibling = this.children[index] ?? NO_NODE;
    return {
      code: 'missing-element',
      message: `${this.parentTag} is missing ${missing}.`,
      repair: { kind: 'insert-element', element: this.parent, nextSibling, candidates, count },
    };
  }

  private explainMisnamed({ index, candidates }: MisnamedFault): Explanation {
    const name = this.match.names[index];
    const [intended] = candidates;
    const tag = this.formatChild(index);
    const repair = { kind: 'rename-element', element: this.children[index], candidates } as const;
    if (intended.localName === name.localName) {
      const message = `${tag} is in ${describeNamespace(name.namespaceUri)}, but ${this.parentTag} needs it in ${describeNamespace(intended.namespaceUri)}.`;
      return { code: 'wrong-namespace', message, repair };
    }
    const suggestion = describeName(this.table, this.children[index], intended, 'element');
    const message = `${tag} is not allowed in ${this.parentTag}. Did you mean ${suggestion}?`;
    return { code: 'unexpected-element', message, repair };
  }

  private explainExcess({ index, destination }: SurplusFault): Explanation | null {
    const { names, states } = this.match;
    const maxCount = countMaxOccurrences(states[index].model.particle, names[index]);
    if (destination !== null || maxCount === 0 || maxCount >= names.length) return null;
    if (names.filter(name => areNamesEqual(name, names[index])).length <= maxCount) return null;
    const tag = this.formatChild(index);
    const limit =
      maxCount === 1 ? `only one ${tag}` : `at most ${formatNumber(maxCount)} ${tag} elements`;
    return {
      code: 'too-many-elements',
      message: `${this.parentTag} allows ${limit}.`,
      repair: { kind: 'replace-or-delete-element', element: this.children[index], candidates: [] },
    };
  }

  private explainOrder({ index, destination: knownDestination }: SurplusFault): Explanation | null {
    if (!this.match.leaves[index]) return null;
    const destination = knownDestination ?? findDestination(this.match, index);
    if (destination === null) return null;
    const position =
      destination < index
        ? `before ${this.formatChild(destination)}`
        : `after ${this.formatChild(destination - 1)}`;
    const nextSibling = this.children[destination] ?? NO_NODE;
    return {
      code: 'element-out-of-order',
      message: `${this.formatChild(index)} is out of order in ${this.parentTag}. Move it ${position}.`,
      repair: { kind: 'move-element', element: this.children[index], nextSibling },
    };
  }

  private explainRefusal({ index, replacedRequirement }: SurplusFault): Explanation {
    const state = this.match.states[index];
    const expectedLeaves = replacedRequirement ?? state.listNextLeaves();
    let position = '';
    if (this.match.leaves[index]) {
      position = index > 0 ? ` after ${this.formatChild(index - 1)}` : ' first';
    }
    const advice =
      expectedLeaves.length > 0 ? ` Expected ${this.describeLeaves(expectedLeaves)}.` : '';
    const candidates = listConcreteElements(replacedRequirement ?? []);
    return {
      code: 'unexpected-element',
      message: `${this.formatChild(index)} is not allowed${position} in ${this.parentTag}.${advice}`,
      repair: { kind: 'replace-or-delete-element', element: this.children[index], candidates },
    };
  }

  private formatChild(index: number): string {
    return formatTag(this.table, this.children[index]);
  }

  private describeLeaves(leaves: readonly ContentLeaf[]): string {
    const descriptions = leaves.flatMap(leaf => {
      if (leaf.kind === 'wildcard') return `an element from ${describeWildcardNamespaces(leaf)}`;
      const describeElement = (element: typeof leaf): string =>
        describeName(this.table, this.parent, element, 'element');
      const elements = listConcreteElements([leaf]);
      return elements.length > 0
        ? elements.map(describeElement)
        : `a substitute for ${describeElement(leaf)}`;
    });
    return formatList([...new Set(descriptions)], 'or');
  }
}
