/** The evaluation context of XPath 1.0 section 1. */
export interface Context {
  readonly node: number;
  readonly position: number;
  readonly size: number;
}

export type NodeCondition = (node: number) => boolean;

/** Half-open and 0-based. `end` may exceed the context size. */
export interface IndexRange {
  readonly start: number;
  readonly end: number;
}

/** Selects by position alone, as `[1]`, `[last()]` and `[position() < 4]` do. */
interface RangePredicate {
  readonly kind: 'range';
  /** The range ends at or before this index, whatever the context size. */
  readonly maxEnd: number;
  getRange(size: number): IndexRange;
}

/** A predicate, classified by what it needs of its context. */
export type Predicate =
  | RangePredicate
  | { readonly kind: 'node'; readonly test: NodeCondition }
  | { readonly kind: 'context'; readonly test: (context: Context) => boolean };

/** Filters `nodes`, whose order gives their positions. */
export function applyPredicate(nodes: readonly number[], predicate: Predicate): number[] {
  const size = nodes.length;
  switch (predicate.kind) {
    case 'node':
      return nodes.filter(node => predicate.test(node));
    case 'context':
      return nodes.filter((node, index) => predicate.test({ node, position: index + 1, size }));
    case 'range': {
      const { start, end } = predicate.getRange(size);
      return nodes.slice(start, end);
    }
  }
}
