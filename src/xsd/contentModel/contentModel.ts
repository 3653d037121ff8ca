import { getOrInsert } from '../../xml/collections';
import { createCountingPosition } from '../automaton/countingPosition';
import { type MatchPosition, StateCache } from '../automaton/matchPosition';
import { collectLeaves, createSingleParticle } from '../automaton/particle';
import { UnorderedPosition } from '../automaton/unorderedPosition';
import { WorkLimitError } from '../automaton/workBudget';
import {
  ANY_ELEMENTS,
  type ContentLeaf,
  type ContentParticle,
  type ElementDeclaration,
} from '../components';
import { type ExpandedName, findSimilarNames } from '../names';
import { findMatchingLeaf, listConcreteElements, matchLeaf } from './leaves';

const MAX_SUGGESTIONS = 3;
/** With more distinct unknown names than this in one model, they are not typing mistakes. */
const MAX_SPELLING_SEARCHES = 1000;

export interface Transition {
  /** The declaration or wildcard that takes the element. */
  readonly leaf: ContentLeaf;
  readonly nextState: ContentState;
}

/**
 * The automaton of one content model. Its caches are keyed by the name objects of one document,
 * so it lives only as long as the work on that document.
 */
export class ContentModel {
  readonly initialState: ContentState;
  /** True once matching proved too costly, after which the remaining children were accepted. */
  hasExceededWorkLimit = false;
  private readonly leaves: readonly ContentLeaf[];
  private readonly leavesByName = new Map<ExpandedName, ContentLeaf | null>();
  private readonly similarElements = new Map<ExpandedName, ElementDeclaration[]>();
  private readonly states = new StateCache<ContentLeaf, ContentState>(
    (position, isCached) => new ContentState(this, position, isCached),
  );

  constructor(readonly particle: ContentParticle) {
    const { term, minOccurs } = particle;
    this.leaves = [...collectLeaves(particle)];
    this.initialState = this.states.getState(
      term.kind === 'all'
        ? new UnorderedPosition(term.particles, minOccurs === 0)
        : createCountingPosition(particle),
    );
  }

  /** The leaf that takes an element called `name` at some position. */
  findLeaf(name: ExpandedName): ContentLeaf | null {
    return getOrInsert(this.leavesByName, name, () => findMatchingLeaf(this.leaves, name));
  }

  findSimilarElements(name: ExpandedName): readonly ElementDeclaration[] {
    if (this.similarElements.size >= MAX_SPELLING_SEARCHES) {
      return this.similarElements.get(name) ?? [];
    }
    return getOrInsert(this.similarElements, name, () =>
      findSimilarNames(name, listConcreteElements(this.leaves)),
    );
  }

  computeNextState(
    state: ContentState,
    matches: (leaf: ContentLeaf) => boolean,
  ): ContentState | null {
    try {
      const position = state.position.advance(matches);
      return position && this.states.getState(position, state.isCached);
    } catch (error) {
      if (!(error instanceof WorkLimitError)) throw error;
      this.hasExceededWorkLimit = true;
      return new ContentModel(createSingleParticle(ANY_ELEMENTS)).initialState;
    }
  }
}

export class ContentState {
  readonly isAccepting: boolean;
  private readonly transitions: Map<ExpandedName, Transition | null> | null;
  private nextLeaves: readonly ContentLeaf[] | null = null;
  // In record-like documents a state nearly always sees the same name again.
  private lastName: ExpandedName | null = null;
  private lastTransition: Transition | null = null;

  constructor(
    readonly model: ContentModel,
    readonly position: MatchPosition<ContentLeaf>,
    readonly isCached: boolean,
  ) {
    this.isAccepting = position.isAccepting();
    this.transitions = isCached ? new Map() : null;
  }

  /** Null when an element called `name` cannot come next. */
  findTransition(name: ExpandedName): Transition | null {
    if (name === this.lastName) return this.lastTransition;
    let transition = this.transitions?.get(name);
    if (transition === undefined) {
      transition = this.computeTransition(name);
      // A link to a transient state would keep the whole chain after it alive.
      if (transition && !transition.nextState.isCached) return transition;
      this.transitions?.set(name, transition);
    }
    this.lastName = name;
    this.lastTransition = transition;
    return transition;
  }

  listNextLeaves(): readonly ContentLeaf[] {
    return (this.nextLeaves ??= this.position.listNextLeaves());
  }

  /** The elements of the model that `name` may be a mistake for, preferably those allowed here. */
  findSimilarElements(name: ExpandedName): readonly ElementDeclaration[] {
    const elements = this.model.findSimilarElements(name);
    const allowedElements = elements.filter(element => this.findTransition(element));
    return (allowedElements.length > 0 ? allowedElements : elements).slice(0, MAX_SUGGESTIONS);
  }

  /** The state after an element that `leaf` takes. Null if `leaf` cannot come next. */
  consumeLeaf(leaf: ContentLeaf): ContentState | null {
    if (leaf.kind === 'element') return this.findTransition(leaf)?.nextState ?? null;
    return this.model.computeNextState(this, candidate => candidate === leaf);
  }

  private computeTransition(name: ExpandedName): Transition | null {
    const leaf = findMatchingLeaf(this.listNextLeaves(), name);
    const nextState =
      leaf && this.model.computeNextState(this, each => matchLeaf(each, name) !== null);
    return nextState && { leaf, nextState };
  }
}
