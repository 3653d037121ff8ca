import { type Frame, getFrameKey, getPathKey, mergeFrames } from './frame';
import type { MatchPosition } from './matchPosition';
import {
  findShortestMatch,
  getRequiredCount,
  Group,
  isEmptiable,
  type Particle,
  selectShortest,
} from './particle';
import { WorkBudget } from './workBudget';

// The costs of visiting a leaf and of keying a frame, relative to comparing two frames.
const OPERATIONS_PER_VISIT = 4;
const OPERATIONS_PER_FRAME = 100;

type FrameVisitor<Leaf> = (leaf: Leaf, frame: Frame<Leaf>) => void;

/** The position before any input, for a particle made of sequences and choices. */
export function createCountingPosition<Leaf>(particle: Particle<Leaf>): MatchPosition<Leaf> {
  return new CountingPosition([createInitialFrame(particle, 0, null)], new WorkBudget());
}

function createInitialFrame<Leaf>(
  particle: Particle<Leaf>,
  index: number,
  parent: Frame<Leaf> | null,
): Frame<Leaf> {
  const minRemaining = getRequiredCount(particle);
  return { particle, index, minRemaining, maxRemaining: particle.maxOccurs, parent };
}

/** The particles of the sequence that `frame` is in. Empty in a choice and at the root. */
function getSequenceSiblings<Leaf>(frame: Frame<Leaf>): readonly Particle<Leaf>[] {
  const group = frame.parent?.particle.term;
  return group instanceof Group && group.kind === 'sequence' ? group.particles : [];
}

/** Holds every interpretation of the input at once, so matching never backtracks. */
class CountingPosition<Leaf> implements MatchPosition<Leaf> {
  constructor(
    private readonly frames: readonly Frame<Leaf>[],
    private readonly budget: WorkBudget,
  ) {}

  getKey(): string {
    return this.frames.map(getFrameKey).sort().join(' ');
  }

  isAccepting(): boolean {
    return this.frames.some(frame => visitFollowers(frame, ignoreFrame));
  }

  listNextLeaves(): Leaf[] {
    const leaves = new Set<Leaf>();
    for (const frame of this.frames) visitFollowers(frame, leaf => leaves.add(leaf));
    return [...leaves];
  }

  advance(matches: (leaf: Leaf) => boolean): MatchPosition<Leaf> | null {
    const frames: Frame<Leaf>[] = [];
    this.budget.startStep();
    for (const previous of this.frames) {
      visitFollowers(previous, (leaf, frame) => {
        // One interpretation costs at most the size of the particle; only ambiguity is charged.
        if (this.frames.length > 1) this.budget.spendOperations(OPERATIONS_PER_VISIT);
        if (!matches(leaf)) return;
        this.budget.spendOperations(OPERATIONS_PER_FRAME);
        frames.push(frame);
      });
    }
    if (frames.length === 0) return null;
    return new CountingPosition(
      frames.length > 1 ? this.reduceFrames(frames) : frames,
      this.budget,
    );
  }

  findShortestCompletion(): Leaf[] {
    return selectShortest(this.frames.map(listRemainingParticles).map(findShortestMatch));
  }

  private reduceFrames(frames: readonly Frame<Leaf>[]): Frame<Leaf>[] {
    const framesByPath = new Map<string, Frame<Leaf>[]>();
    for (const frame of frames) {
      const path = getPathKey(frame);
      framesByPath.set(path, this.addFrame(framesByPath.get(path) ?? [], frame));
    }
    return [...framesByPath.values()].flat();
  }

  private addFrame(frames: readonly Frame<Leaf>[], addedFrame: Frame<Leaf>): Frame<Leaf>[] {
    this.budget.spendOperations(frames.length);
    const result: Frame<Leaf>[] = [];
    let widestFrame = addedFrame;
    for (const frame of frames) {
      const mergedFrame = mergeFrames(frame, widestFrame);
      if (mergedFrame) widestFrame = mergedFrame;
      else result.push(frame);
    }
    result.push(widestFrame);
    return result;
  }
}

function ignoreFrame(): void {}

/** Visits each leaf that can follow `leafFrame`, and returns whether the input can end instead. */
function visitFollowers<Leaf>(leafFrame: Frame<Leaf>, visit: FrameVisitor<Leaf>): boolean {
  for (let frame: Frame<Leaf> | null = leafFrame; frame; frame = frame.parent) {
    startOccurrence(frame, visit);
    if (frame.minRemaining > 0) return false;
    const siblings = getSequenceSiblings(frame);
    for (let index = frame.index + 1; index < siblings.length; index++) {
      startOccurrence(createInitialFrame(siblings[index], index, frame.parent), visit);
      if (!isEmptiable(siblings[index])) return false;
    }
  }
  return true;
}

/** Visits each leaf that can begin one more occurrence of the particle of `previous`. */
function startOccurrence<Leaf>(previous: Frame<Leaf>, visit: FrameVisitor<Leaf>): void {
  if (previous.maxRemaining === 0) return;
  const frame: Frame<Leaf> = {
    particle: previous.particle,
    index: previous.index,
    minRemaining: Math.max(previous.minRemaining - 1, 0),
    maxRemaining: previous.maxRemaining - 1,
    parent: previous.parent,
  };
  const { term } = frame.particle;
  if (!(term instanceof Group)) return visit(term, frame);
  for (let index = 0; index < term.particles.length; index++) {
    startOccurrence(createInitialFrame(term.particles[index], index, frame), visit);
    if (term.kind === 'sequence' && !isEmptiable(term.particles[index])) return;
  }
}

/** What is left to match after `leafFrame`, as a sequence. */
function listRemainingParticles<Leaf>(leafFrame: Frame<Leaf>): Particle<Leaf>[] {
  const particles: Particle<Leaf>[] = [];
  for (let frame: Frame<Leaf> | null = leafFrame; frame; frame = frame.parent) {
    const { particle, minRemaining, maxRemaining } = frame;
    particles.push({ term: particle.term, minOccurs: minRemaining, maxOccurs: maxRemaining });
    const siblings = getSequenceSiblings(frame);
    for (let index = frame.index + 1; index < siblings.length; index++) {
      particles.push(siblings[index]);
    }
  }
  return particles;
}
