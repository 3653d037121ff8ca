import { NO_ATTRIBUTE, NO_NODE } from '../../xml/nodeTable';
import type { ValueConstraint } from '../components';
import { findValueFault, getValueKey, selectMemberType } from '../datatypes/checkValue';
import type { SimpleType } from '../datatypes/simpleType';
import type { ValueFault } from '../datatypes/valueFault';
import { collapseWhitespace, splitList } from '../datatypes/whitespace';
import type { NamespaceLookup } from '../names';
import { formatSuggestion, quoteValue } from '../wording';
import type { ValueRule } from './elementRules';
import type { Explanation, ValueLocation } from './faults';
import type { ValidationContext } from './validationContext';

/** With more IDs than this, a near miss is likely to be chance. */
const MAX_SUGGESTED_IDS = 1000;

/** Checks the values of elements and attributes, and the IDs and references among them. */
export class ValueValidator {
  private currentElement = NO_NODE;
  private readonly elementsById = new Map<string, number>();
  private readonly forwardReferences: { id: string; location: ValueLocation }[] = [];
  private readonly lookupNamespace: NamespaceLookup = prefix =>
    this.context.table.lookupNamespace(this.currentElement, prefix);

  constructor(private readonly context: ValidationContext) {}

  checkValue(rule: ValueRule, text: string, element: number, attribute: number): void {
    this.currentElement = element;
    const { type, fixedKey } = rule;
    const fault = findValueFault(type, text, this.lookupNamespace);
    if (fault) {
      this.reportValueFault({ element, attribute }, fault, rule, text);
    } else if (fixedKey !== null && getValueKey(type, text, this.lookupNamespace) !== fixedKey) {
      this.reportFixedValue({ element, attribute }, text, rule.constraint?.text ?? '');
    } else if (rule.hasIdentifiers) {
      this.recordIdentifiers({ element, attribute }, type, text);
    }
  }

  /** Checks the value that an empty element takes, which its xsi:type may not allow. */
  checkDefaultValue(
    rule: ValueRule,
    { text, lookupNamespace }: ValueConstraint,
    element: number,
  ): void {
    if (rule.hasIdentifiers || findValueFault(rule.type, text, lookupNamespace)) {
      this.checkValue(rule, text, element, NO_ATTRIBUTE);
    }
  }

  reportFixedValue(location: ValueLocation, text: string, value: string): void {
    this.reportError(location, subject => ({
      code: 'fixed-value-mismatch',
      message: `${quoteValue(text)} is not allowed for ${subject}. Its value is fixed at ${quoteValue(value)}.`,
      repair: { kind: 'set-value', ...location, value },
    }));
  }

  checkReferences(): void {
    const { elementsById } = this;
    for (const { id, location } of this.forwardReferences) {
      if (elementsById.has(id)) continue;
      this.reportError(location, subject => {
        const suggestion =
          elementsById.size > MAX_SUGGESTED_IDS ? '' : formatSuggestion(id, elementsById.keys());
        const message = `${quoteValue(id)} in ${subject} is not the ID of any element.${suggestion}`;
        return { code: 'unresolved-idref', message };
      });
    }
  }

  private reportValueFault(
    location: ValueLocation,
    fault: ValueFault,
    rule: ValueRule,
    text: string,
  ): void {
    const { context } = this;
    const explain = (): Explanation => ({
      code: fault.code,
      message: fault.describe(context.describeLocation(location)),
      repair: { kind: 'choose-value', ...location, type: rule.type, text },
    });
    if (fault.code === 'not-checked') {
      context.faults.addWarning(context.getRange(location), explain);
    } else if (rule.constraint?.isFixed)
      this.reportFixedValue(location, text, rule.constraint.text);
    else this.reportError(location, explain);
  }

  private recordIdentifiers(location: ValueLocation, type: SimpleType, text: string): void {
    const { itemType, builtIn } = selectMemberType(type, text, this.lookupNamespace);
    const value = collapseWhitespace(text);
    if (itemType) {
      for (const item of splitList(value)) this.recordIdentifiers(location, itemType, item);
    } else if (builtIn.name === 'ID') {
      const owner = this.elementsById.get(value);
      if (owner === undefined) this.elementsById.set(value, location.element);
      else this.reportDuplicateId(location, value, owner);
    } else if (builtIn.name === 'IDREF' && !this.elementsById.has(value)) {
      this.forwardReferences.push({ id: value, location });
    } else if (builtIn.name === 'ENTITY' && !this.context.table.unparsedEntityNames.has(value)) {
      this.reportUndeclaredEntity(location, value);
    }
  }

  private reportDuplicateId(location: ValueLocation, id: string, owner: number): void {
    this.reportError(location, subject => ({
      code: 'duplicate-id',
      message: `The ID ${quoteValue(id)} in ${subject} is already used on line ${this.context.getLine(owner)}.`,
    }));
  }

  private reportUndeclaredEntity(location: ValueLocation, name: string): void {
    this.reportError(location, subject => ({
      code: 'undeclared-entity-name',
      message: `${quoteValue(name)} in ${subject} is not an unparsed entity that the DOCTYPE declares.`,
    }));
  }

  private reportError(location: ValueLocation, explain: (subject: string) => Explanation): void {
    const { context } = this;
    context.faults.addError(context.getRange(location), () =>
      explain(context.describeLocation(location)),
    );
  }
}
