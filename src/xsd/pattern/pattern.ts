import { createCountingPosition } from '../automaton/countingPosition';
import { type MatchPosition, StateCache } from '../automaton/matchPosition';
import { collectLeaves } from '../automaton/particle';
import type { CharacterSet } from './characterSets';
import { parsePattern } from './parsePattern';

const ASCII_SIZE = 0x80;
const LAST_BMP_CODE_POINT = 0xffff;
const UNCLASSIFIED = -1;

interface PatternState {
  readonly position: MatchPosition<CharacterSet>;
  readonly isAccepting: boolean;
  readonly isCached: boolean;
  /** By character class. Null where the character is refused; undefined until computed. */
  readonly transitions: (PatternState | null | undefined)[];
}

/**
 * A pattern facet, matched by a lazily built deterministic automaton. Characters that belong to
 * the same sets of the pattern share a class, and so a transition.
 */
export class Pattern {
  private readonly characterSets: readonly CharacterSet[];
  private readonly initialState: PatternState;
  private readonly asciiClasses = new Array<number>(ASCII_SIZE).fill(UNCLASSIFIED);
  private readonly otherClasses = new Map<number, number>();
  private readonly classesBySignature = new Map<string, number>();
  private readonly states = new StateCache<CharacterSet, PatternState>((position, isCached) => ({
    position,
    isAccepting: position.isAccepting(),
    isCached,
    transitions: [],
  }));

  /** @throws PatternSyntaxError */
  constructor(readonly source: string) {
    const particle = parsePattern(source);
    this.characterSets = [...collectLeaves(particle)];
    this.initialState = this.states.getState(createCountingPosition(particle));
  }

  /** @throws WorkLimitError */
  matches(text: string): boolean {
    let state = this.initialState;
    for (let offset = 0; offset < text.length; offset++) {
      const codePoint = text.codePointAt(offset) ?? 0;
      if (codePoint > LAST_BMP_CODE_POINT) offset++;
      let nextState = state.transitions[this.getClass(codePoint)];
      if (nextState === undefined) nextState = this.computeTransition(state, codePoint);
      if (nextState === null) return false;
      state = nextState;
    }
    return state.isAccepting;
  }

  private getClass(codePoint: number): number {
    const characterClass =
      codePoint < ASCII_SIZE
        ? this.asciiClasses[codePoint]
        : (this.otherClasses.get(codePoint) ?? UNCLASSIFIED);
    return characterClass === UNCLASSIFIED ? this.classifyCharacter(codePoint) : characterClass;
  }

  private classifyCharacter(codePoint: number): number {
    const signature = this.characterSets.map(contains => Number(contains(codePoint))).join('');
    const characterClass = this.classesBySignature.get(signature) ?? this.classesBySignature.size;
    this.classesBySignature.set(signature, characterClass);
    if (codePoint < ASCII_SIZE) this.asciiClasses[codePoint] = characterClass;
    else this.otherClasses.set(codePoint, characterClass);
    return characterClass;
  }

  private computeTransition(state: PatternState, codePoint: number): PatternState | null {
    const position = state.position.advance(contains => contains(codePoint));
    const nextState = position && this.states.getState(position, state.isCached);
    if (!nextState || nextState.isCached) state.transitions[this.getClass(codePoint)] = nextState;
    return nextState;
  }
}
