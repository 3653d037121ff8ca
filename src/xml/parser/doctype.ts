import { isNameStartCode } from '../characters';
import { parseAttributeListDeclaration } from './attributeListDeclaration';
import type { Entity } from './dtd';
import { skipElementDeclaration } from './elementDeclaration';
import {
  parseEntityDeclaration,
  skipExternalId,
  skipNotationDeclaration,
} from './entityDeclaration';
import { createRecursionError, EntityMeasurer, PARAMETER_REFERENCE } from './entityExpansion';
import { readProcessingInstruction, skipComment } from './leafMarkup';
import type { ParserContext } from './parserContext';

const CODE = 'invalid-doctype';

class InternalSubsetParser {
  private readonly measurer: EntityMeasurer;
  private readonly entityStack: Entity[] = [];
  private readonly openEntities = new Set<Entity>();
  /** False after an unread parameter entity, which could override what follows (section 5.1). */
  private appliesDeclarations = true;

  constructor(private readonly context: ParserContext) {
    const { scanner, dtd } = context;
    this.measurer = new EntityMeasurer(scanner, dtd.parameterEntities, PARAMETER_REFERENCE);
  }

  /** Production [28b] and the closing `]`. */
  parseSubset(doctypeStart: number): void {
    const { scanner } = this.context;
    while (true) {
      scanner.skipWhitespace();
      if (scanner.entityDepth === 0 && scanner.skipToken(']')) return;
      if (scanner.isAtEnd()) this.leaveParameterEntity(doctypeStart);
      else if (scanner.isAtToken('%')) this.enterParameterEntity();
      else if (scanner.isAtToken('<!--')) skipComment(scanner);
      else if (scanner.isAtToken('<?')) readProcessingInstruction(scanner);
      else this.parseMarkupDeclaration();
    }
  }

  private skipKeyword(keyword: string): boolean {
    const { scanner } = this.context;
    if (!scanner.skipToken(keyword)) return false;
    scanner.expectWhitespace(CODE);
    return true;
  }

  private parseMarkupDeclaration(): void {
    const { context, appliesDeclarations } = this;
    const { scanner } = context;
    if (this.skipKeyword('<!ELEMENT')) skipElementDeclaration(scanner);
    else if (this.skipKeyword('<!NOTATION')) skipNotationDeclaration(scanner);
    else if (this.skipKeyword('<!ENTITY')) parseEntityDeclaration(context, appliesDeclarations);
    else if (this.skipKeyword('<!ATTLIST'))
      parseAttributeListDeclaration(context, appliesDeclarations);
    else throw scanner.createExpectedError(CODE, 'a DTD declaration or "]"');
    scanner.skipWhitespace();
    scanner.expectToken('>', CODE);
  }

  /** Production [69], between declarations. */
  private enterParameterEntity(): void {
    const { scanner, dtd, declaration, budget } = this.context;
    const start = scanner.offset++;
    const name = scanner.readName(CODE);
    scanner.expectToken(';', CODE);
    dtd.mayHaveUnreadDeclarations = true;

    const entity = dtd.parameterEntities.get(name);
    if (!entity && declaration.isStandalone) {
      const message = `The parameter entity %${name}; is not defined.`;
      throw scanner.createError(CODE, message, start, scanner.offset);
    }
    if (entity?.kind !== 'internal') {
      this.appliesDeclarations = declaration.isStandalone;
      return;
    }
    // The measure misses the entities that this one declares, so cycles are also checked here.
    if (this.openEntities.has(entity)) throw createRecursionError(scanner, entity, start);
    const measure = this.measurer.measureEntity(entity, start);
    budget.checkLength(measure.length, start);
    budget.consumeLength(measure.ownLength, start);
    this.entityStack.push(entity);
    this.openEntities.add(entity);
    scanner.enterEntity(entity.replacementText, start);
  }

  private leaveParameterEntity(doctypeStart: number): void {
    const { scanner } = this.context;
    const entity = this.entityStack.pop();
    if (!entity)
      throw scanner.createUnclosedError(CODE, 'DOCTYPE', doctypeStart, '<!DOCTYPE'.length);
    this.openEntities.delete(entity);
    scanner.leaveEntity();
  }
}

/** Production [28]. The scanner is at `<!DOCTYPE`. The external subset is never read. */
export function parseDoctype(context: ParserContext): void {
  const { scanner, dtd } = context;
  const start = scanner.offset;
  scanner.offset += '<!DOCTYPE'.length;
  scanner.expectWhitespace(CODE);
  scanner.readName(CODE);
  if (scanner.skipWhitespace() && isNameStartCode(scanner.peekCode())) {
    skipExternalId(scanner, 'required');
    dtd.mayHaveUnreadDeclarations = true;
    scanner.skipWhitespace();
  }
  if (scanner.skipToken('[')) {
    new InternalSubsetParser(context).parseSubset(start);
    scanner.skipWhitespace();
  }
  scanner.expectToken('>', CODE);
}
