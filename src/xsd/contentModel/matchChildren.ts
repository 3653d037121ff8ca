import { getOrInsert } from '../../xml/collections';
import type { ContentLeaf, ElementDeclaration } from '../components';
import type { ExpandedName } from '../names';
import type { ContentState, Transition } from './contentModel';
import { listConcreteElements } from './leaves';
import { findGap, type Gap, listFinalRequirements, type Requirement } from './missingElements';

const LOOKAHEAD_COUNT = 6;
const IMPOSSIBLE_COST = 1_000_000;

/** `index` is that of a child, or the number of children for the end of the content. */
export type ContentFault = MissingFault | MisnamedFault | SurplusFault;

export interface MissingFault {
  readonly kind: 'missing';
  readonly index: number;
  readonly requirement: Requirement;
  count: number;
}

export interface MisnamedFault {
  readonly kind: 'misnamed';
  readonly index: number;
  readonly candidates: readonly ElementDeclaration[];
}

/** A child that matching had to leave out. */
export interface SurplusFault {
  readonly kind: 'surplus';
  readonly index: number;
  /** The index at which the same element is missing, if there is one. */
  destination: number | null;
  /** The missing element that this unknown one stands in for, if there is one. */
  replacedRequirement: Requirement | null;
}

export interface ChildrenMatch {
  readonly names: readonly ExpandedName[];
  /** For each child, the leaf to validate it against. Null for a child that the model lacks. */
  readonly leaves: readonly (ContentLeaf | null)[];
  /** The state before each child, then the state at the end. */
  readonly states: readonly ContentState[];
  readonly faults: readonly ContentFault[];
}

/** Matches the children called `names`, explaining each refusal by the repair that fits best. */
export function matchChildren(
  initialState: ContentState,
  names: readonly ExpandedName[],
): ChildrenMatch {
  const matcher = new ChildrenMatcher(initialState, names);
  for (let index = 0; index < names.length; index++) matcher.matchChild(index);
  const { leaves, states, faults } = matcher;
  matcher.addMissingFaults(names.length, listFinalRequirements(states[names.length]));
  return { names, leaves, states, faults: mergeRelatedFaults(faults, leaves) };
}

class ChildrenMatcher {
  readonly leaves: (ContentLeaf | null)[] = [];
  readonly states: ContentState[];
  readonly faults: ContentFault[] = [];

  constructor(
    initialState: ContentState,
    private readonly names: readonly ExpandedName[],
  ) {
    this.states = [initialState];
  }

  matchChild(index: number): void {
    const state = this.states[index];
    const name = this.names[index];
    const transition = state.findTransition(name);
    if (transition) return this.acceptChild(transition);
    const leaf = state.model.findLeaf(name);
    const candidates = leaf?.kind === 'element' ? [] : state.findSimilarElements(name);
    if (candidates.length > 0) this.repairName(index, candidates);
    else if (leaf) this.repairPosition(index, leaf);
    else this.skipChild(index, null);
  }

  addMissingFaults(index: number, requirements: readonly Requirement[]): void {
    const faultsByLeaf = new Map<ContentLeaf, MissingFault>();
    for (const requirement of requirements) {
      getOrInsert(faultsByLeaf, requirement[0], (): MissingFault => ({
        kind: 'missing',
        index,
        requirement,
        count: 0,
      })).count++;
    }
    this.faults.push(...faultsByLeaf.values());
  }

  private acceptChild({ leaf, nextState }: Transition): void {
    this.leaves.push(leaf);
    this.states.push(nextState);
  }

  private skipChild(index: number, leaf: ContentLeaf | null): void {
    this.faults.push(createSurplusFault(index));
    this.leaves.push(leaf);
    this.states.push(this.states[index]);
  }

  private repairName(index: number, candidates: readonly ElementDeclaration[]): void {
    const state = this.states[index];
    const readings = candidates
      .map(leaf => {
        const gap = findGap(state, leaf);
        return { leaf, gap, cost: this.estimateGapCost(gap, index) };
      })
      .sort((left, right) => left.cost - right.cost);
    const [{ leaf, gap, cost }] = readings;
    const fitsHere = gap && cost <= 1 + this.estimateCost(state, index);
    if (fitsHere) this.addMissingFaults(index, gap.requirements);
    this.faults.push({
      kind: 'misnamed',
      index,
      candidates: readings.map(reading => reading.leaf),
    });
    this.acceptChild(fitsHere ? gap.transition : { leaf, nextState: state });
  }

  /** Chooses between: elements are missing, this child is surplus, the previous child is. */
  private repairPosition(index: number, leaf: ContentLeaf): void {
    const state = this.states[index];
    const name = this.names[index];
    const gap = findGap(state, name);
    const isPreviousFaultless = index - 1 > (this.faults[this.faults.length - 1]?.index ?? -1);
    const bypass = isPreviousFaultless ? this.states[index - 1].findTransition(name) : null;
    const skipCost = 1 + Math.min(this.estimateCost(state, index), this.estimateSwapCost(index));
    const bypassCost = 1 + this.estimateCost(bypass?.nextState, index);
    if (gap && this.estimateGapCost(gap, index) <= Math.min(skipCost, bypassCost)) {
      this.addMissingFaults(index, gap.requirements);
      this.acceptChild(gap.transition);
    } else if (bypass && bypassCost < skipCost) {
      this.faults.push(createSurplusFault(index - 1));
      this.states[index] = this.states[index - 1];
      this.acceptChild(bypass);
    } else {
      this.skipChild(index, leaf);
    }
  }

  private estimateGapCost(gap: Gap | null, index: number): number {
    return (gap?.requirements.length ?? 0) + this.estimateCost(gap?.transition.nextState, index);
  }

  /** The cost once the child at `index` is exchanged with the next one. */
  private estimateSwapCost(index: number): number {
    if (index + 1 === this.names.length) return IMPOSSIBLE_COST;
    const stateAfterNext = this.states[index].findTransition(this.names[index + 1])?.nextState;
    return this.estimateCost(
      stateAfterNext?.findTransition(this.names[index])?.nextState,
      index + 1,
    );
  }

  /** The number of faults among the next few children after `index`, matched from `start`. */
  private estimateCost(start: ContentState | undefined, index: number): number {
    if (!start) return IMPOSSIBLE_COST;
    const end = Math.min(index + 1 + LOOKAHEAD_COUNT, this.names.length);
    let state = start;
    let cost = 0;
    for (let nextIndex = index + 1; nextIndex < end; nextIndex++) {
      // A transient state remembers no search, so looking further would multiply the work.
      if (!state.isCached) return cost;
      const gap = findGap(state, this.names[nextIndex]);
      cost += gap?.requirements.length ?? 1;
      state = gap?.transition.nextState ?? state;
    }
    return cost + (end === this.names.length ? listFinalRequirements(state).length : 0);
  }
}

function createSurplusFault(index: number): SurplusFault {
  return { kind: 'surplus', index, destination: null, replacedRequirement: null };
}

/**
 * Leaves one fault for each mistake. An element that is missing here and surplus there has moved,
 * and an unknown element directly before a missing one stands in its position.
 */
function mergeRelatedFaults(
  faults: ContentFault[],
  leaves: readonly (ContentLeaf | null)[],
): ContentFault[] {
  if (faults.length < 2) return faults;
  const surplusByLeaf = new Map<ContentLeaf | null, SurplusFault[]>();
  for (const fault of faults.filter(each => each.kind === 'surplus').reverse()) {
    getOrInsert(surplusByLeaf, leaves[fault.index], () => []).push(fault);
  }
  const unknownByIndex = new Map(surplusByLeaf.get(null)?.map(fault => [fault.index, fault]));
  return faults.filter(fault => {
    if (fault.kind !== 'missing') return true;
    const movedFault = listConcreteElements(fault.requirement)
      .map(element => surplusByLeaf.get(element))
      .find(surplus => surplus?.length)
      ?.pop();
    const unknownFault = unknownByIndex.get(fault.index - 1);
    if (movedFault) movedFault.destination = fault.index;
    else if (unknownFault?.replacedRequirement === null) {
      unknownFault.replacedRequirement = fault.requirement;
    } else return true;
    return --fault.count > 0;
  });
}
