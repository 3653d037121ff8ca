import type { AttributeUse } from '../components';
import { describeName } from '../documentNames';
import { formatTag, hasAttribute, listAttributes } from '../tableQueries';
import { formatList } from '../wording';
import { describeMissingDeclaration } from './declarationFaults';
import type { Assessment, ElementRule } from './elementRules';
import type { ValidationContext } from './validationContext';
import type { ValueValidator } from './valueValidator';

export class AttributeValidator {
  constructor(
    private readonly context: ValidationContext,
    private readonly values: ValueValidator,
  ) {}

  checkAttributes(element: number, rule: ElementRule): void {
    const { table } = this.context;
    const end = table.getAttributeEnd(element);
    let requiredCount = 0;
    let idCount = 0;
    for (let attribute = table.getFirstAttribute(element); attribute < end; attribute++) {
      if (table.isNamespaceDeclaration(attribute)) continue;
      const { assessment, isRequired, valueRule } = rule.getAttributeRule(
        table.getAttributeName(attribute),
      );
      if (isRequired) requiredCount++;
      if (valueRule?.needsCheck) {
        if (valueRule.isId) idCount++;
        this.values.checkValue(valueRule, table.getAttributeValue(attribute), element, attribute);
      } else if (assessment === 'refused') {
        this.reportRefusedAttribute(element, rule, attribute);
      } else if (
        assessment !== 'declared' &&
        rule.assessment === 'declared' &&
        !rule.type.isUnknown
      ) {
        this.recordUndeclaredAttribute(attribute, assessment);
      }
    }
    if (idCount > 1 && rule.complexType?.attributeWildcard) this.reportSeveralIds(element);
    if (requiredCount < rule.requiredAttributes.length) this.reportMissingAttributes(element, rule);
  }

  /** The absent attributes that `attribute` may be a mistake for. */
  private listIntendedUses(element: number, rule: ElementRule, attribute: number): AttributeUse[] {
    const { table } = this.context;
    const { similarUses } = rule.getAttributeRule(table.getAttributeName(attribute));
    return similarUses.filter(use => !hasAttribute(table, element, use));
  }

  private reportRefusedAttribute(element: number, rule: ElementRule, attribute: number): void {
    const { table, faults } = this.context;
    faults.addError(table.getAttributeNameRange(attribute), () => {
      const candidates = this.listIntendedUses(element, rule, attribute);
      const { qualifiedName } = table.getAttributeName(attribute);
      const advice = this.buildAdvice(element, rule, candidates);
      return {
        code: 'unexpected-attribute',
        message: `The attribute ${qualifiedName} is not allowed on ${formatTag(table, element)}.${advice}`,
        repair: { kind: 'replace-or-delete-attribute', element, attribute, candidates },
      };
    });
  }

  private buildAdvice(
    element: number,
    rule: ElementRule,
    candidates: readonly AttributeUse[],
  ): string {
    const { table } = this.context;
    const describeUse = (use: AttributeUse): string =>
      describeName(table, element, use, 'attribute');
    if (candidates.length > 0) return ` Did you mean ${describeUse(candidates[0])}?`;
    const names = rule
      .listAttributeUses()
      .filter(use => !hasAttribute(table, element, use))
      .map(describeUse);
    return names.length > 0 ? ` It can take ${formatList(names, 'or')}.` : '';
  }

  private reportMissingAttributes(element: number, rule: ElementRule): void {
    const { table } = this.context;
    this.context.incompleteElements.add(element);
    const misspeltUses = listAttributes(table, element).map(
      attribute => this.listIntendedUses(element, rule, attribute)[0],
    );
    for (const use of rule.requiredAttributes) {
      if (hasAttribute(table, element, use) || misspeltUses.includes(use)) continue;
      this.context.reportElement(element, tag => ({
        code: 'missing-attribute',
        message: `${tag} is missing the required attribute ${describeName(table, element, use, 'attribute')}.`,
        repair: { kind: 'add-attribute', element, use },
      }));
    }
  }

  /** Without a wildcard, the schema's own constraints already rule this out. */
  private reportSeveralIds(element: number): void {
    this.context.reportElement(element, tag => ({
      code: 'duplicate-id',
      message: `${tag} may have only one attribute that is an ID.`,
    }));
  }

  private recordUndeclaredAttribute(attribute: number, assessment: Assessment): void {
    const { context } = this;
    const name = context.table.getAttributeName(attribute);
    const range = context.table.getAttributeNameRange(attribute);
    context.recordUnchecked(name.namespaceUri, range, assessment);
    if (!context.requiresDeclaration(name.namespaceUri, assessment)) return;
    context.faults.addError(range, () => ({
      code: 'undeclared-attribute',
      message: `The attribute ${name.qualifiedName} ${describeMissingDeclaration(context.schema, name)}`,
    }));
  }
}
