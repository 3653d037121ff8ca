import type { NodeAnchor } from '../nodeAnchor';

/** How many children an element shows before a "show more" row. */
export const CHILD_PAGE_SIZE = 5000;

export interface ChildLimit extends NodeAnchor {
  readonly limit: number;
}

/** Which elements are expanded: a default, and the exceptions to it. */
export interface TreeExpansion {
  /** `branches` expands the elements that have child elements. */
  readonly mode: 'all' | 'none' | 'root' | 'branches';
  readonly toggled: NodeAnchor[];
  /** The elements that show more than CHILD_PAGE_SIZE children. */
  readonly childLimits: ChildLimit[];
}
