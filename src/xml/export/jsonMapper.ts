import { getOrInsert } from '../collections';
import { hasTextChild } from '../edits/structureEdits';
import { findTextContainers, preservesSpace } from '../format/textContainers';
import { DOCUMENT_NODE, NO_NODE, NodeKind, type NodeTable } from '../nodeTable';
import { getTextRunValue, isTextNodeStart } from '../xpath/textNodes';
import type { JsonContainer, JsonValue } from './jsonWriter';

/** Stands for the DOCTYPE, which has no row, among the children of the document. */
const DOCTYPE_NODE = -2;

/** A child node, or the decoded text of adjacent text and CDATA rows. */
type Child = number | string;
type Member = readonly [key: string, getValue: () => JsonValue];

function createObject(members: readonly Member[]): JsonContainer {
  return {
    size: members.length,
    getKey: index => members[index][0],
    getValue: index => members[index][1](),
  };
}

function createArray(children: readonly Child[], map: (child: Child) => JsonValue): JsonContainer {
  return { size: children.length, getValue: index => map(children[index]) };
}

function isText(child: Child): child is string {
  return typeof child === 'string';
}

/** Maps nodes to JSON one level at a time. docs/queries.md describes the mapping. */
export class JsonMapper {
  private readonly isTextContainer: Uint8Array;
  private lastMappedNode: number;

  constructor(
    private readonly table: NodeTable,
    private readonly root: number,
  ) {
    this.isTextContainer = findTextContainers(table);
    this.lastMappedNode = root;
  }

  get progress(): number {
    const { table, root } = this;
    return (this.lastMappedNode - root) / (table.getSubtreeEnd(root) - root);
  }

  mapRoot(): JsonValue {
    const { table, root } = this;
    if (root === DOCUMENT_NODE) return createObject(this.mapChildren(this.listTopLevel(), false));
    let keepsSpace = false;
    for (let row = table.getParent(root); row !== NO_NODE; row = table.getParent(row)) {
      keepsSpace ||= this.hasSignificantSpace(row);
    }
    return this.mapKeyedChild(root, keepsSpace);
  }

  private mapKeyedChild(child: number, keepsSpace: boolean): JsonValue {
    return createObject([[this.getKey(child), () => this.mapChild(child, keepsSpace)]]);
  }

  private mapChild(child: Child, keepsSpace: boolean): JsonValue {
    const { table } = this;
    if (isText(child)) return child;
    if (child === DOCTYPE_NODE) {
      return table.text.slice(table.doctypeRange?.start, table.doctypeRange?.end);
    }
    this.lastMappedNode = child;
    if (table.getKind(child) !== NodeKind.Element) return table.getValue(child);
    return this.mapElement(child, keepsSpace || this.hasSignificantSpace(child));
  }

  private mapElement(element: number, keepsSpace: boolean): JsonValue {
    const attributes = this.mapAttributes(element);
    const children = this.listChildren(element);
    if (children.every(isText)) {
      const text = children.join('');
      if (attributes.length === 0) return text;
      return createObject(text === '' ? attributes : [...attributes, ['#text', () => text]]);
    }
    // Without `keepsSpace` the content is not mixed, so any text is blank.
    const isIndented =
      !keepsSpace && children.every(child => !isText(child) || child.includes('\n'));
    const content = isIndented ? children.filter(child => !isText(child)) : children;
    return createObject(attributes.concat(this.mapChildren(content, keepsSpace)));
  }

  private mapAttributes(element: number): Member[] {
    const { table } = this;
    const members: Member[] = [];
    const end = table.getAttributeEnd(element);
    for (let attribute = table.getFirstAttribute(element); attribute < end; attribute++) {
      const key = `@${table.getAttributeName(attribute).qualifiedName}`;
      members.push([key, () => table.getAttributeValue(attribute)]);
    }
    return members;
  }

  private mapChildren(children: readonly Child[], keepsSpace: boolean): Member[] {
    const groups = this.groupByKey(children);
    if (!groups) {
      const mapItem = (child: Child): JsonValue =>
        isText(child) ? child : this.mapKeyedChild(child, keepsSpace);
      return [['#content', () => createArray(children, mapItem)]];
    }
    const mapChild = (child: Child): JsonValue => this.mapChild(child, keepsSpace);
    return [...groups].map(([key, group]) => [
      key,
      () => (group.length === 1 ? mapChild(group[0]) : createArray(group, mapChild)),
    ]);
  }

  /** Null when the children include text, or when grouping would change their order. */
  private groupByKey(children: readonly Child[]): Map<string, number[]> | null {
    const groups = new Map<string, number[]>();
    let previousKey = '';
    for (const child of children) {
      if (isText(child)) return null;
      const key = this.getKey(child);
      if (key !== previousKey && groups.has(key)) return null;
      getOrInsert(groups, key, () => []).push(child);
      previousKey = key;
    }
    return groups;
  }

  private getKey(node: number): string {
    if (node === DOCTYPE_NODE) return '#doctype';
    const { qualifiedName } = this.table.getName(node);
    switch (this.table.getKind(node)) {
      case NodeKind.Element:
        return qualifiedName;
      case NodeKind.ProcessingInstruction:
        return `?${qualifiedName}`;
      case NodeKind.Comment:
        return '#comment';
      default:
        return '#text';
    }
  }

  private listChildren(parent: number): Child[] {
    const { table } = this;
    const children: Child[] = [];
    const end = table.getSubtreeEnd(parent);
    for (let child = parent + 1; child < end; child = table.getSubtreeEnd(child)) {
      if (!table.isCharacterData(child)) children.push(child);
      else if (isTextNodeStart(table, child)) children.push(getTextRunValue(table, child));
    }
    return children;
  }

  private listTopLevel(): Child[] {
    const { table } = this;
    const children = this.listChildren(DOCUMENT_NODE);
    if (table.doctypeRange) {
      // Only comments and processing instructions, one row each, can precede the DOCTYPE.
      let index = 0;
      while (table.getStart(index + 1) < table.doctypeRange.start) index++;
      children.splice(index, 0, DOCTYPE_NODE);
    }
    return children;
  }

  /** Whether whitespace anywhere inside `element` is content, by the rules of Format. */
  private hasSignificantSpace(element: number): boolean {
    const { table } = this;
    return (
      this.isTextContainer[table.getNameId(element)] === 1 ||
      preservesSpace(table, element) ||
      hasTextChild(table, element)
    );
  }
}
