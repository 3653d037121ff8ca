/** An immutable point in the matching of an input against a particle. */
export interface MatchPosition<Leaf> {
  /** Positions of one particle with equal keys accept the same remaining input. */
  getKey(): string;
  isAccepting(): boolean;
  /** The distinct leaves that can consume the next input item. */
  listNextLeaves(): Leaf[];
  /** Consumes one input item. Null when `matches` holds for none of the next leaves. */
  advance(matches: (leaf: Leaf) => boolean): MatchPosition<Leaf> | null;
  /** A shortest input that leads to an accepting position. Very long ones are cut. */
  findShortestCompletion(): Leaf[];
}

const MAX_CACHED_STATES = 4096;

/**
 * The states of a deterministic automaton that is built as input arrives. Past
 * `MAX_CACHED_STATES` new states are transient, so a large count costs no memory.
 */
export class StateCache<Leaf, State> {
  private readonly states = new Map<string, State>();

  constructor(
    private readonly createState: (position: MatchPosition<Leaf>, isCached: boolean) => State,
  ) {}

  /** @param mayBeCached False after a transient state, where a look-up would be wasted. */
  getState(position: MatchPosition<Leaf>, mayBeCached: boolean = true): State {
    if (!mayBeCached) return this.createState(position, false);
    const key = position.getKey();
    const cachedState = this.states.get(key);
    if (cachedState) return cachedState;
    const isCached = this.states.size < MAX_CACHED_STATES;
    const state = this.createState(position, isCached);
    if (isCached) this.states.set(key, state);
    return state;
  }
}
