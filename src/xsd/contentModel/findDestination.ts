import type { ContentState } from './contentModel';
import type { ChildrenMatch } from './matchChildren';

const MAX_TRIED_DESTINATIONS = 20;
const MAX_VERIFIED_CHILDREN = 1000;

/** The index of the child before which the surplus child at `surplusIndex` would fit, or null. */
export function findDestination(match: ChildrenMatch, surplusIndex: number): number | null {
  const { names, states } = match;
  let triedCount = 0;
  for (let distance = 1; distance <= names.length; distance++) {
    for (const index of [surplusIndex - distance, surplusIndex + 1 + distance]) {
      const transition = states[index]?.findTransition(names[surplusIndex]);
      if (!transition) continue;
      if (canContinue(match, transition.nextState, index)) return index;
      if (++triedCount === MAX_TRIED_DESTINATIONS) return null;
    }
  }
  return null;
}

/** Whether the children that `match` accepted from `startIndex` on are accepted from `start` too. */
function canContinue(
  { names, states }: ChildrenMatch,
  start: ContentState,
  startIndex: number,
): boolean {
  let state = start;
  for (let index = startIndex; index < names.length; index++) {
    if (state === states[index] || index - startIndex === MAX_VERIFIED_CHILDREN) return true;
    const wasAccepted = states[index].findTransition(names[index])?.nextState === states[index + 1];
    if (!wasAccepted && states[index] === states[index + 1]) continue;
    const transition = state.findTransition(names[index]);
    if (!transition) return false;
    state = transition.nextState;
  }
  return state.isAccepting || !states[names.length].isAccepting;
}
