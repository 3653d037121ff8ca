import { decodeReferences, PREDEFINED_ENTITIES } from '../escape';
import { findLastIndexAtMost } from '../binarySearch';
import { NO_ATTRIBUTE, NodeKind, type NodeTable } from '../nodeTable';
import type { TextRange } from '../textChange';
import type { Field } from './field';

export interface SourceRange extends TextRange {
  /** False where any of the text came from an entity or from a default in the DTD. */
  readonly isEditable: boolean;
}

/** Maps a non-empty range of the decoded text of a field to the document text. */
export type SourceMap = (range: TextRange) => SourceRange;

type SegmentKind = 'literal' | 'character' | 'entity';

const CLOSING_DELIMITERS = new Map([
  [NodeKind.Cdata, ']]>'],
  [NodeKind.Comment, '-->'],
  [NodeKind.ProcessingInstruction, '?>'],
]);

function findReferences(source: string): Iterable<RegExpExecArray> {
  return source.includes('&') ? source.matchAll(/&([^;]+);/g) : [];
}

/** Splits a field into literal text, which maps one to one, and references, which map whole. */
class SegmentMap {
  private readonly kinds: SegmentKind[] = [];
  private readonly decodedStarts = [0];
  private readonly sourceStarts: number[];

  constructor(
    sourceStart: number,
    private readonly entityValues: ReadonlyMap<string, string>,
  ) {
    this.sourceStarts = [sourceStart];
  }

  addSource(source: string): this {
    let offset = 0;
    for (const { 0: reference, 1: name, index } of findReferences(source)) {
      const isCharacter = name.startsWith('#') || PREDEFINED_ENTITIES.has(name);
      const decodedLength = decodeReferences(reference, this.entityValues).length;
      this.addSegment('literal', index - offset, index - offset);
      this.addSegment(isCharacter ? 'character' : 'entity', reference.length, decodedLength);
      offset = index + reference.length;
    }
    return this.addSegment('literal', source.length - offset, source.length - offset);
  }

  addSegment(kind: SegmentKind, sourceLength: number, decodedLength: number): this {
    const segment = this.kinds.push(kind) - 1;
    this.sourceStarts.push(this.sourceStarts[segment] + sourceLength);
    this.decodedStarts.push(this.decodedStarts[segment] + decodedLength);
    return this;
  }

  readonly mapRange: SourceMap = ({ start, end }) => {
    const { kinds, decodedStarts, sourceStarts } = this;
    const first = findLastIndexAtMost(decodedStarts, start);
    const last = findLastIndexAtMost(decodedStarts, end - 1);
    const mapOffset = (segment: number, offset: number): number | null =>
      kinds[segment] === 'literal' ? sourceStarts[segment] + offset - decodedStarts[segment] : null;
    return {
      start: mapOffset(first, start) ?? sourceStarts[first],
      end: mapOffset(last, end) ?? sourceStarts[last + 1],
      isEditable: !kinds.slice(first, last + 1).includes('entity'),
    };
  };
}

function createLiteralMap(offset: number): SourceMap {
  return ({ start, end }) => ({ start: offset + start, end: offset + end, isEditable: true });
}

function createReadOnlyMap(range: TextRange): SourceMap {
  return () => ({ ...range, isEditable: false });
}

/** The offset in `original` of each offset in `collapsed`, which lacks some of its spaces. */
function alignCollapsedSpaces(original: string, collapsed: string): number[] {
  const offsets: number[] = [];
  let offset = 0;
  for (let index = 0; index < collapsed.length; index++) {
    offset = original.indexOf(collapsed[index], offset);
    offsets.push(offset++);
  }
  return [...offsets, offset];
}

function mapAttributeValue(table: NodeTable, attribute: number, value: string): SourceMap {
  const range = table.getAttributeValueRange(attribute);
  const source = table.text.slice(range.start, range.end).replace(/[\t\n\r]/g, ' ');
  const { mapRange } = new SegmentMap(range.start, table.attributeEntityValues).addSource(source);
  const uncollapsedValue = decodeReferences(source, table.attributeEntityValues);
  if (uncollapsedValue.length === value.length) return mapRange;
  // The DTD gives the attribute a tokenized type.
  const offsets = alignCollapsedSpaces(uncollapsedValue, value);
  return ({ start, end }) => mapRange({ start: offsets[start], end: offsets[end] });
}

function mapText(table: NodeTable, node: number, value: string): SourceMap {
  const { text, textEntityValues } = table;
  const source = text.slice(table.getStart(node), table.getEnd(node));
  const segments = new SegmentMap(table.getStart(node), textEntityValues);
  if (!table.isFromEntity(node)) return segments.addSource(source).mapRange;

  // The text runs into or out of an entity that holds markup. Only its ends are in the document.
  const references = [...findReferences(source)].filter(
    ([, name]) => !name.startsWith('#') && !textEntityValues.has(name),
  );
  const lastReference = references[references.length - 1];
  const head = source.slice(0, references[0].index);
  const tail = source.slice(lastReference.index + lastReference[0].length);
  const decodedLength = value.length - decodeReferences(head + tail, textEntityValues).length;
  return segments
    .addSource(head)
    .addSegment('entity', source.length - head.length - tail.length, decodedLength)
    .addSource(tail).mapRange;
}

/** `text` is the decoded text of `field`. */
export function createSourceMap(table: NodeTable, field: Field, text: string): SourceMap {
  const { node, attribute, part } = field;
  if (part === 'source') return createLiteralMap(0);
  if (attribute !== NO_ATTRIBUTE) {
    const nameRange = table.getAttributeNameRange(attribute);
    if (!table.isAttributeInText(attribute)) return createReadOnlyMap(nameRange);
    if (part === 'name') return createLiteralMap(nameRange.start);
    return mapAttributeValue(table, attribute, text);
  }
  if (table.getKind(node) === NodeKind.Text) return mapText(table, node, text);
  if (table.isFromEntity(node)) return createReadOnlyMap(table.getRange(node));
  const closingDelimiter = CLOSING_DELIMITERS.get(table.getKind(node));
  if (closingDelimiter === undefined) return createLiteralMap(table.getNameRange(node).start);
  return createLiteralMap(table.getEnd(node) - closingDelimiter.length - text.length);
}
