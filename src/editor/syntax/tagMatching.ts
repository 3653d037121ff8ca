import { isTagMode } from '../../xml/tokenizer/tokenizer';
import type { SyntaxIndex } from './syntaxIndex';
import { closesElement, opensElement, type Token } from './tokens';

/** The tags that satisfy `isOutward` and whose partner does not come before them in `tags`. */
function* filterUnpaired(
  tags: Iterable<Token>,
  isOutward: (tag: Token) => boolean,
): Generator<Token, undefined> {
  const depthsByName = new Map<string, number>();
  for (const tag of tags) {
    const depth = depthsByName.get(tag.tagName) ?? 0;
    if (isOutward(tag) && depth === 0) yield tag;
    else depthsByName.set(tag.tagName, depth + (isOutward(tag) ? -1 : 1));
  }
}

/** The start tag of the innermost element that is open at `offset`. */
export function findOpenTag(index: SyntaxIndex, offset: number): Token | null {
  return filterUnpaired(index.iterateTagsBefore(offset), opensElement).next().value ?? null;
}

function findStartTag(index: SyntaxIndex, { start, end, tagName }: Token): Token | null {
  // A missing tag close has no length, so one that precedes this tag can share its start.
  const tags = index.iterateTagsBefore(end, tagName);
  const startsWithOwnTag = start < end;
  if (startsWithOwnTag) tags.next();
  return filterUnpaired(tags, opensElement).next().value ?? null;
}

/** The other end of the element that `tag` opens or closes. */
export function findPartnerTag(index: SyntaxIndex, tag: Token): Token | null {
  if (closesElement(tag)) return findStartTag(index, tag);
  const closingTags = filterUnpaired(index.iterateTagsAfter(tag.end, tag.tagName), closesElement);
  return closingTags.next().value ?? null;
}

/** The tag between whose angle brackets `offset` lies. */
export function findTagAround(index: SyntaxIndex, offset: number): Token | null {
  if (!isTagMode(index.getStateAt(offset).mode)) return null;
  const [nearestTag] = index.iterateTagsBefore(offset);
  return nearestTag;
}

/** True if the closing tags after `startTag` suffice only for its ancestors of the same name. */
export function isEndTagMissing(index: SyntaxIndex, { end, tagName }: Token): boolean {
  const openTags = [...filterUnpaired(index.iterateTagsBefore(end, tagName), opensElement)];
  const closingTags = filterUnpaired(index.iterateTagsAfter(end, tagName), closesElement);
  return openTags.some(() => closingTags.next().done);
}
