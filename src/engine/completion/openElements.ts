import { escapeAttributeValue } from '../../xml/escape';
import { DOCUMENT_NODE, NO_NODE, NodeKind, type NodeTable } from '../../xml/nodeTable';
import type { ParsedPrefix } from '../engineDocument';
import { readTags, type Tag } from './tolerantTags';

/** An element that is open at some offset. The outermost is the document, with an empty name. */
export interface OpenElement extends Pick<Tag, 'name' | 'start' | 'attributes'> {
  /** The child elements so far, each as an empty-element tag. */
  formatChildren(): string;
}

interface Frame extends OpenElement {
  readonly tokenizedChildren: string[];
}

export function formatTag(
  { name, attributes }: Pick<Tag, 'name' | 'attributes'>,
  ending: '>' | '/>',
): string {
  return `<${name}${Array.from(attributes, ([key, literal]) => ` ${key}=${literal}`).join('')}${ending}`;
}

function readParsedTag(
  table: NodeTable,
  element: number,
): Pick<Tag, 'name' | 'start' | 'attributes'> {
  const attributes = new Map<string, string>();
  for (
    let attribute = table.getFirstAttribute(element);
    attribute < table.getAttributeEnd(element);
    attribute++
  ) {
    attributes.set(
      table.getAttributeName(attribute).qualifiedName,
      `"${escapeAttributeValue(table.getAttributeValue(attribute))}"`,
    );
  }
  return { name: table.getName(element).qualifiedName, start: table.getStart(element), attributes };
}

function formatParsedChildren(table: NodeTable, parent: number, end: number): string {
  const tagsByNameId: string[] = [];
  const tags: string[] = [];
  for (let child = parent + 1; child < end; child = table.getSubtreeEnd(child)) {
    if (table.getKind(child) !== NodeKind.Element) continue;
    const { id, qualifiedName } = table.getName(child);
    const declaresNamespace = table.getNamespaceDeclarations(child) !== undefined;
    tags.push(
      declaresNamespace
        ? formatTag(readParsedTag(table, child), '/>')
        : (tagsByNameId[id] ??= `<${qualifiedName}/>`),
    );
  }
  return tags.join('');
}

function createFrame(
  tag: Pick<Tag, 'name' | 'start' | 'attributes'>,
  formatEarlierChildren: () => string,
): Frame {
  const tokenizedChildren: string[] = [];
  return {
    ...tag,
    tokenizedChildren,
    formatChildren: () => formatEarlierChildren() + tokenizedChildren.join(''),
  };
}

/**
 * The elements open at `offset`, outermost first, in text that need not be well-formed. The parsed
 * prefix answers up to the first edit or error, and only the text from there on is tokenized.
 */
export function findOpenElements(
  text: string,
  offset: number,
  { table, validLength }: ParsedPrefix,
): OpenElement[] {
  let resumeNode = table.findLastNodeBefore(Math.min(offset, validLength));
  while (table.isFromEntity(table.getParent(resumeNode))) resumeNode = table.getParent(resumeNode);
  const frames: Frame[] = [];
  const innermost = resumeNode === DOCUMENT_NODE ? DOCUMENT_NODE : table.getParent(resumeNode);
  for (let element = innermost; element !== NO_NODE; element = table.getParent(element)) {
    frames.push(
      createFrame(readParsedTag(table, element), () =>
        formatParsedChildren(table, element, resumeNode),
      ),
    );
  }
  frames.reverse();

  for (const tag of readTags(text, table.getStart(resumeNode), offset)) {
    if (tag.kind === 'end') {
      // An end tag that matches nothing is taken as a misspelling of the innermost one.
      let index = frames.length - 1;
      while (index > 0 && frames[index].name !== tag.name) index--;
      frames.length = index > 0 ? index : Math.max(1, frames.length - 1);
    } else {
      frames[frames.length - 1].tokenizedChildren.push(formatTag(tag, '/>'));
      if (tag.kind === 'start') frames.push(createFrame(tag, () => ''));
    }
  }
  return frames;
}
