import { CharCode, findNameEnd, isNameStartCode, isXmlCharacter } from '../characters';
import { parseCharacterReference, PREDEFINED_ENTITIES } from '../escape';
import type { NodeTable } from '../nodeTable';
import type { XmlDeclaration } from './declaration';
import type { Dtd, Entity } from './dtd';
import {
  type EntityMeasure,
  EntityMeasurer,
  type ExpansionBudget,
  GENERAL_REFERENCE,
} from './entityExpansion';
import type { Scanner } from './scanner';

type ReferenceContext = 'text' | 'attribute';

const CHARACTER_REFERENCE = /&#(?:x[\dA-Fa-f]+|\d+);/y;
const PREDEFINED_REFERENCE = /&(?:lt|gt|amp|quot|apos);/y;

export function createCdataEndError(scanner: Scanner, offset: number): Error {
  const message = '"]]>" is not allowed in text. Write "]]&gt;".';
  return scanner.createError('cdata-end-in-text', message, offset, offset + ']]>'.length);
}

/** Checks character and general entity references, and records what the entities expand to. */
export class ReferenceParser {
  private readonly measurer: EntityMeasurer;

  constructor(
    private readonly scanner: Scanner,
    private readonly table: NodeTable,
    private readonly declaration: XmlDeclaration,
    private readonly dtd: Dtd,
    private readonly budget: ExpansionBudget,
  ) {
    this.measurer = new EntityMeasurer(scanner, dtd.generalEntities, GENERAL_REFERENCE);
  }

  /** Moves past a reference in text. Returns its entity if that holds markup to be parsed. */
  parseTextReference(): Entity | null {
    if (this.skipPredefinedReference()) return null;
    const start = this.scanner.offset;
    const entity = this.readReference('text');
    if (typeof entity === 'string') return null;
    if (this.chargeExpansion(entity, start).hasMarkup) return entity;
    this.expandEntity(entity, start, 'text');
    return null;
  }

  /** Checks the references in the attribute value from `start` to `end`. */
  parseAttributeReferences(start: number, end: number): void {
    const { scanner } = this;
    const resumeOffset = scanner.offset;
    const value = scanner.text.slice(start, end);
    for (let index = value.indexOf('&'); index >= 0; index = value.indexOf('&', index + 1)) {
      scanner.offset = start + index;
      if (this.skipPredefinedReference()) continue;
      const entity = this.readReference('attribute');
      if (typeof entity === 'string') continue;
      this.chargeExpansion(entity, start + index);
      this.expandEntity(entity, start + index, 'attribute');
    }
    scanner.offset = resumeOffset;
  }

  /** Production [66]. Returns the character. */
  readCharacterReference(): string {
    const { scanner } = this;
    const start = scanner.offset;
    CHARACTER_REFERENCE.lastIndex = start;
    if (!CHARACTER_REFERENCE.test(scanner.text)) {
      const message = '"&#" must start a character reference, such as &#169; or &#xA9;.';
      throw scanner.createError('bare-ampersand', message, start, start + 1);
    }
    scanner.offset = CHARACTER_REFERENCE.lastIndex;
    const body = scanner.text.slice(start + 1, scanner.offset - 1);
    const codePoint = parseCharacterReference(body);
    const isXml11Control =
      this.declaration.version === '1.1' && codePoint > 0 && codePoint < CharCode.Space;
    if (!isXmlCharacter(codePoint) && !isXml11Control) {
      const message = `&${body}; is a character that XML does not allow.`;
      throw scanner.createError('invalid-character-reference', message, start, scanner.offset);
    }
    return String.fromCodePoint(codePoint);
  }

  /** Production [68]. Returns the name of the entity. */
  readEntityName(): string {
    const { scanner } = this;
    const { text, offset: start } = scanner;
    const nameEnd = findNameEnd(text, start + 1);
    if (!isNameStartCode(scanner.peekCode(1)) || text[nameEnd] !== ';') {
      const message = '"&" must start a reference that ends with ";". Write a plain "&" as &amp;.';
      throw scanner.createError('bare-ampersand', message, start, start + 1);
    }
    scanner.offset = nameEnd + 1;
    return text.slice(start + 1, nameEnd);
  }

  private skipPredefinedReference(): boolean {
    PREDEFINED_REFERENCE.lastIndex = this.scanner.offset;
    if (!PREDEFINED_REFERENCE.test(this.scanner.text)) return false;
    this.scanner.offset = PREDEFINED_REFERENCE.lastIndex;
    return true;
  }

  /** Returns the internal entity that the reference names, or else the text that it stands for. */
  private readReference(context: ReferenceContext): Entity | string {
    const { scanner, dtd, declaration } = this;
    if (scanner.peekCode(1) === CharCode.Hash) return this.readCharacterReference();
    const start = scanner.offset;
    const name = this.readEntityName();
    const predefined = PREDEFINED_ENTITIES.get(name);
    if (predefined !== undefined) return predefined;

    const entity = dtd.generalEntities.get(name);
    const reference = `&${name};`;
    if (!entity || (declaration.isStandalone && entity.isDeclaredInParameterEntity)) {
      if (declaration.isStandalone || !dtd.mayHaveUnreadDeclarations) {
        const message = `The entity ${reference} is not defined.`;
        throw scanner.createError('undefined-entity', message, start, scanner.offset);
      }
      const message = `${reference} may be declared in an external DTD, which is never read. It stays as written.`;
      scanner.reportWarning('unread-entity', message, start, scanner.offset);
      return reference;
    }
    if (entity.kind === 'internal') return entity;
    if (entity.kind === 'unparsed' || context === 'attribute') {
      const message = `${reference} is an ${entity.kind} entity, which cannot be used here.`;
      throw scanner.createError('forbidden-entity-reference', message, start, scanner.offset);
    }
    const message = `${reference} is an external entity, which is never read. It stays as written.`;
    scanner.reportWarning('unread-entity', message, start, scanner.offset);
    return reference;
  }

  private chargeExpansion(entity: Entity, referenceStart: number): EntityMeasure {
    const measure = this.measurer.measureEntity(entity, referenceStart);
    this.budget.checkLength(measure.length, referenceStart);
    // The references inside markup are charged when the parser reaches them.
    this.budget.consumeLength(
      measure.hasMarkup ? measure.ownLength : measure.length,
      referenceStart,
    );
    return measure;
  }

  /** Records the value of `entity`, and of each entity inside it, in the node table. */
  private expandEntity(entity: Entity, referenceStart: number, context: ReferenceContext): void {
    const { scanner, table } = this;
    const values = context === 'text' ? table.textEntityValues : table.attributeEntityValues;
    if (values.has(entity.name)) return;
    const stack = [{ name: entity.name, value: '' }];
    scanner.enterEntity(entity.replacementText, referenceStart);
    while (stack.length > 0) {
      const frame = stack[stack.length - 1];
      frame.value += this.readLiteralText(context);
      if (scanner.isAtEnd()) {
        scanner.leaveEntity();
        values.set(frame.name, frame.value);
        stack.pop();
        if (stack.length > 0) stack[stack.length - 1].value += frame.value;
        continue;
      }
      const start = scanner.offset;
      const inner = this.readReference(context);
      if (typeof inner === 'string') {
        frame.value += inner;
      } else if (values.has(inner.name)) {
        frame.value += values.get(inner.name);
      } else {
        stack.push({ name: inner.name, value: '' });
        scanner.enterEntity(inner.replacementText, start);
      }
    }
  }

  /** Reads replacement text up to the next reference. */
  private readLiteralText(context: ReferenceContext): string {
    const { scanner } = this;
    const { text, offset: start } = scanner;
    const ampersand = text.indexOf('&', start);
    scanner.offset = ampersand < 0 ? text.length : ampersand;
    const literal = text.slice(start, scanner.offset);
    if (context === 'text') {
      if (literal.includes(']]>')) throw createCdataEndError(scanner, start);
      return literal;
    }
    if (literal.includes('<')) {
      const message = '"<" is not allowed in an attribute value.';
      throw scanner.createError('forbidden-entity-reference', message, start, scanner.offset);
    }
    return literal.replace(/[\t\n\r]/g, ' ');
  }
}
