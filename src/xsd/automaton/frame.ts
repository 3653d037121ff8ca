import type { Particle } from './particle';

/**
 * One level of the path from the root particle to the leaf that matched last. The counts are the
 * occurrences of `particle` that remain after the current one.
 */
export interface Frame<Leaf> {
  readonly particle: Particle<Leaf>;
  /** Index of `particle` in its group. */
  readonly index: number;
  readonly minRemaining: number;
  readonly maxRemaining: number;
  readonly parent: Frame<Leaf> | null;
}

/** One frame that accepts exactly what two frames with the same path accept, or null. */
export function mergeFrames<Leaf>(left: Frame<Leaf>, right: Frame<Leaf>): Frame<Leaf> | null {
  if (containsCounts(left, right)) return left;
  if (containsCounts(right, left)) return right;
  return joinCounts(left, right);
}

function containsCounts<Leaf>(outer: Frame<Leaf> | null, inner: Frame<Leaf> | null): boolean {
  if (outer === inner || !outer || !inner) return true;
  return (
    outer.minRemaining <= inner.minRemaining &&
    outer.maxRemaining >= inner.maxRemaining &&
    containsCounts(outer.parent, inner.parent)
  );
}

/** Joins frames that differ at one level only, where their count intervals touch. */
function joinCounts<Leaf>(left: Frame<Leaf>, right: Frame<Leaf>): Frame<Leaf> | null {
  if (left.minRemaining === right.minRemaining && left.maxRemaining === right.maxRemaining) {
    const parent = left.parent && right.parent && joinCounts(left.parent, right.parent);
    return parent && { ...left, parent };
  }
  const canJoin =
    left.minRemaining <= right.maxRemaining + 1 &&
    right.minRemaining <= left.maxRemaining + 1 &&
    containsCounts(left.parent, right.parent) &&
    containsCounts(right.parent, left.parent);
  if (!canJoin) return null;
  return {
    ...left,
    minRemaining: Math.min(left.minRemaining, right.minRemaining),
    maxRemaining: Math.max(left.maxRemaining, right.maxRemaining),
  };
}

export function getPathKey<Leaf>(frame: Frame<Leaf> | null): string {
  return frame ? `${getPathKey(frame.parent)}/${frame.index}` : '';
}

export function getFrameKey<Leaf>(frame: Frame<Leaf> | null): string {
  if (!frame) return '';
  return `${getFrameKey(frame.parent)}/${frame.index},${frame.minRemaining},${frame.maxRemaining}`;
}
