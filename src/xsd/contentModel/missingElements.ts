import { getOrInsert } from '../../xml/collections';
import type { ContentLeaf } from '../components';
import type { ExpandedName } from '../names';
import type { ContentState, Transition } from './contentModel';

const MAX_SEARCHED_STATES = 200;

/** One missing element, as the leaves of which any would do. */
export type Requirement = readonly ContentLeaf[];

/** The fewest elements after which an element is allowed. */
export interface Gap {
  readonly requirements: readonly Requirement[];
  /** The transition of the element once the gap is filled. */
  readonly transition: Transition;
}

interface StateAnalysis {
  readonly gapsByName: Map<ExpandedName, Gap | null>;
  finalRequirements: readonly Requirement[] | null;
}

/** The same fault often recurs in every record, so each answer is kept with its state. */
const analyses = new WeakMap<ContentState, StateAnalysis>();

function getAnalysis(state: ContentState): StateAnalysis {
  let analysis = analyses.get(state);
  if (!analysis) {
    analysis = { gapsByName: new Map(), finalRequirements: null };
    if (state.isCached) analyses.set(state, analysis);
  }
  return analysis;
}

/** What is missing at `state` for an element called `name` to be allowed. Null if nothing helps. */
export function findGap(state: ContentState, name: ExpandedName): Gap | null {
  const transition = state.findTransition(name);
  if (transition) return { requirements: [], transition };
  if (state.model.particle.term.kind === 'all' || !state.model.findLeaf(name)) return null;
  return getOrInsert(getAnalysis(state).gapsByName, name, () => searchGap(state, name));
}

/** What is missing at `state` for the content to be complete. */
export function listFinalRequirements(state: ContentState): readonly Requirement[] {
  return (getAnalysis(state).finalRequirements ??= computeFinalRequirements(state));
}

function searchGap(start: ContentState, name: ExpandedName): Gap | null {
  // Breadth first: the loop also visits the entries that it adds.
  const pathsByState = new Map<ContentState, ContentLeaf[]>([[start, []]]);
  for (const [state, pathToState] of pathsByState) {
    const leaves = new Set(state.listNextLeaves());
    const requiredLeaf = findRequiredLeaf(state);
    for (const leaf of leaves) {
      const nextState = state.consumeLeaf(leaf);
      if (!nextState || pathsByState.has(nextState)) continue;
      const path = [...pathToState, leaf];
      const transition = nextState.findTransition(name);
      if (transition) return { requirements: listGapRequirements(start, path, name), transition };
      // An optional element that opens up nothing new cannot be part of a shortest path.
      const makesProgress =
        leaf === requiredLeaf ||
        leaf === findRequiredLeaf(nextState) ||
        nextState.listNextLeaves().some(next => !leaves.has(next));
      if (makesProgress && pathsByState.size < MAX_SEARCHED_STATES) {
        pathsByState.set(nextState, path);
      }
    }
  }
  return null;
}

function findRequiredLeaf(state: ContentState): ContentLeaf | undefined {
  return state.isAccepting ? undefined : state.position.findShortestCompletion()[0];
}

function listGapRequirements(
  start: ContentState,
  path: readonly ContentLeaf[],
  name: ExpandedName,
): Requirement[] {
  return addAlternatives(start, path, (state, index) =>
    Boolean(consumeLeaves(state, path.slice(index + 1))?.findTransition(name)),
  );
}

function computeFinalRequirements(start: ContentState): Requirement[] {
  if (start.isAccepting) return [];
  const path = start.position.findShortestCompletion();
  if (start.model.particle.term.kind === 'all') return path.map(leaf => [leaf]);
  return addAlternatives(
    start,
    path,
    (state, index) => !state.position.findShortestCompletion().includes(path[index]),
  );
}

/** Adds to each leaf of `path` the other leaves after which `canReplace` holds for its index. */
function addAlternatives(
  start: ContentState,
  path: readonly ContentLeaf[],
  canReplace: (stateAfterAlternative: ContentState, index: number) => boolean,
): Requirement[] {
  return path.map((pathLeaf, index) => {
    const state = consumeLeaves(start, path.slice(0, index));
    if (!state?.listNextLeaves().includes(pathLeaf)) return [pathLeaf];
    return state.listNextLeaves().filter(leaf => {
      const nextState = state.consumeLeaf(leaf);
      return leaf === pathLeaf || (nextState !== null && canReplace(nextState, index));
    });
  });
}

function consumeLeaves(start: ContentState, leaves: readonly ContentLeaf[]): ContentState | null {
  return leaves.reduce<ContentState | null>(
    (state, leaf) => state && state.consumeLeaf(leaf),
    start,
  );
}
