import { countOccurrences } from '../encoding/fileFormat';
import { BYTES_PER_MEGABYTE, MAX_ENTITY_EXPANSION_LENGTH } from '../limits';
import type { Entity } from './dtd';
import type { Scanner } from './scanner';

/** What an entity amounts to once every reference inside it is expanded. */
export interface EntityMeasure {
  length: number;
  /** The part of `length` that is not from the entities inside it. */
  readonly ownLength: number;
  hasMarkup: boolean;
}

interface MeasureFrame extends EntityMeasure {
  readonly entity: Entity;
  readonly pendingReferences: Entity[];
}

// The alternatives before the last skip the constructs in which a reference is only text.
export const GENERAL_REFERENCE =
  /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:]]>|$)|<\?[^]*?(?:\?>|$)|&([^\s&;]+);/g;
export const PARAMETER_REFERENCE =
  /<!--[^]*?(?:-->|$)|<\?[^]*?(?:\?>|$)|"[^"]*"?|'[^']*'?|%([^\s%;]+);/g;

/** The bytes that a node or an attribute from the DTD takes in the node table, besides its text. */
export const ROW_OVERHEAD = 64;

/** Counts the rows too: 50 MB of `<a/>` would otherwise build 13 million of them. */
function measureReplacementText(text: string): number {
  const tagCount = countOccurrences(text, '<');
  const rowCount = tagCount === 0 ? 0 : tagCount + countOccurrences(text, '=');
  return text.length + rowCount * ROW_OVERHEAD;
}

/** The total size of the text and the rows that entities and attribute defaults add to one document. */
export class ExpansionBudget {
  private usedLength = 0;

  constructor(private readonly scanner: Scanner) {}

  /** Throws, on the range from `start` to the scanner, unless `length` more characters fit. */
  checkLength(length: number, start: number): void {
    if (this.usedLength + length <= MAX_ENTITY_EXPANSION_LENGTH) return;
    const megabytes = MAX_ENTITY_EXPANSION_LENGTH / BYTES_PER_MEGABYTE;
    const message = `The DTD's entities and defaults expand past the limit of ${megabytes} MB.`;
    throw this.scanner.createError('entity-expansion-limit', message, start, this.scanner.offset);
  }

  consumeLength(length: number, start: number): void {
    this.checkLength(length, start);
    this.usedLength += length;
  }
}

/** Measures entities without expanding them, so that a cycle or an excess is refused at once. */
export class EntityMeasurer {
  private readonly measures = new Map<Entity, EntityMeasure>();

  constructor(
    private readonly scanner: Scanner,
    private readonly entities: ReadonlyMap<string, Entity>,
    private readonly referencePattern: RegExp,
  ) {}

  /** The scanner is after the reference to `entity`, which starts at `referenceStart`. */
  measureEntity(entity: Entity, referenceStart: number): EntityMeasure {
    const cached = this.measures.get(entity);
    if (cached) return cached;
    const rootFrame = this.createFrame(entity);
    const stack = [rootFrame];
    const visited = new Set([entity]);
    while (stack.length > 0) {
      const frame = stack[stack.length - 1];
      const referenced = frame.pendingReferences.pop();
      const measure = referenced && this.measures.get(referenced);
      if (!referenced) {
        this.measures.set(frame.entity, frame);
        stack.pop();
      } else if (measure) {
        frame.length += measure.length;
        frame.hasMarkup ||= measure.hasMarkup;
      } else if (visited.has(referenced)) {
        throw createRecursionError(this.scanner, referenced, referenceStart);
      } else {
        visited.add(referenced);
        frame.pendingReferences.push(referenced);
        stack.push(this.createFrame(referenced));
      }
    }
    return rootFrame;
  }

  private createFrame(entity: Entity): MeasureFrame {
    const text = entity.replacementText;
    const pendingReferences: Entity[] = [];
    for (const [, name] of text.matchAll(this.referencePattern)) {
      const referenced = this.entities.get(name);
      if (referenced) pendingReferences.push(referenced);
    }
    const length = measureReplacementText(text);
    return { entity, pendingReferences, length, ownLength: length, hasMarkup: text.includes('<') };
  }
}

export function createRecursionError(scanner: Scanner, entity: Entity, start: number): Error {
  const message = `The entity "${entity.name}" refers to itself.`;
  return scanner.createError('recursive-entity', message, start, scanner.offset);
}
