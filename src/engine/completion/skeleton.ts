import { DOCUMENT_NODE, type NodeTable } from '../../xml/nodeTable';
import { parseXml } from '../../xml/parser/parseXml';
import type { TextRange } from '../../xml/textChange';
import { formatTag, type OpenElement } from './openElements';
import { readTags } from './tolerantTags';

const LOOKAHEAD_LENGTH = 50_000;

export interface FollowingContent {
  /** The later siblings, each as an empty-element tag. */
  readonly siblingTags: string;
  readonly isParentUnclosed: boolean;
}

/** Reads what follows `offset` inside the element named `parentName`. */
export function readFollowingContent(
  text: string,
  offset: number,
  parentName: string,
): FollowingContent {
  let siblingTags = '';
  let depth = 0;
  for (const tag of readTags(text, offset, offset + LOOKAHEAD_LENGTH)) {
    if (tag.kind === 'end' && depth === 0)
      return { siblingTags, isParentUnclosed: tag.name !== parentName };
    if (depth === 0) siblingTags += formatTag(tag, '/>');
    if (tag.kind !== 'empty') depth += tag.kind === 'start' ? 1 : -1;
  }
  return { siblingTags, isParentUnclosed: offset + LOOKAHEAD_LENGTH >= text.length };
}

/** A small stand-in for the document that holds only what a schema needs to know of one position. */
export interface Skeleton {
  readonly table: NodeTable;
  /** The innermost of the open elements. */
  readonly element: number;
  /** The position among the children of `element`. */
  readonly insertionPoint: TextRange;
}

export function buildSkeleton(
  openElements: readonly OpenElement[],
  followingTags: string,
): Skeleton {
  const startTags = openElements
    .slice(1)
    .map(element => formatTag(element, '>'))
    .join('');
  const preceding = startTags + openElements[openElements.length - 1].formatChildren();
  // The end tags are left out: the parser keeps the elements that an error leaves open.
  const { table } = parseXml(preceding + followingTags);
  return {
    table,
    element: startTags === '' ? DOCUMENT_NODE : table.findLastNodeBefore(startTags.length),
    insertionPoint: { start: preceding.length, end: preceding.length },
  };
}
