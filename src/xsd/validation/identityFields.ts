import { NO_ATTRIBUTE, type NodeTable } from '../../xml/nodeTable';
import type { IdentityField, NameTest, ValueConstraint } from '../components';
import { ANY_SIMPLE_TYPE } from '../datatypes/builtInTypes';
import { getValueKey } from '../datatypes/checkValue';
import type { SimpleType } from '../datatypes/simpleType';
import { parseBoolean } from '../datatypes/textual';
import { XSI_NAMESPACE } from '../names';
import { hasAttribute, readTokenAttribute } from '../tableQueries';
import { getConstraintKey } from '../typeHierarchy';
import type { ElementRule } from './elementRules';
import type { ValueLocation } from './faults';
import { matchesNameTest, selectElements } from './identityPaths';

/** A node that a field selects. */
export interface FieldValue extends ValueLocation {
  readonly text: string;
  /** Null for an element that is nil or does not have simple content. */
  readonly key: string | null;
}

/** Reads the typed values of the fields of identity constraints. */
export class FieldReader {
  /** @param rules The rule that each element was validated by. */
  constructor(
    private readonly table: NodeTable,
    private readonly rules: readonly (ElementRule | undefined)[],
  ) {}

  /** The distinct nodes that `field` selects from `target`. */
  readField(target: number, { paths }: IdentityField): FieldValue[] {
    const values: FieldValue[] = [];
    for (const path of paths) {
      for (const element of selectElements(this.table, target, path)) {
        const rule = this.rules[element];
        if (!rule) continue;
        if (path.attribute) this.readAttributes(element, rule, path.attribute, values);
        else values.push(this.readElement(element, rule));
      }
    }
    if (values.length < 2) return values;
    return [
      ...new Map(values.map(value => [`${value.element} ${value.attribute}`, value])).values(),
    ];
  }

  private readElement(element: number, { valueRule }: ElementRule): FieldValue {
    const text = valueRule ? this.table.getTextContent(element) : '';
    if (!valueRule || (text === '' && this.isNil(element))) {
      return { element, attribute: NO_ATTRIBUTE, text, key: null };
    }
    return text === '' && valueRule.constraint
      ? createDefaultValue(element, valueRule.type, valueRule.constraint)
      : this.createValue(element, NO_ATTRIBUTE, valueRule.type, text);
  }

  private readAttributes(
    element: number,
    rule: ElementRule,
    test: NameTest,
    values: FieldValue[],
  ): void {
    const { table } = this;
    const previousCount = values.length;
    const end = table.getAttributeEnd(element);
    for (let attribute = table.getFirstAttribute(element); attribute < end; attribute++) {
      const name = table.getAttributeName(attribute);
      if (table.isNamespaceDeclaration(attribute) || !matchesNameTest(test, name)) continue;
      const { assessment, valueRule } = rule.getAttributeRule(name);
      // An attribute that a wildcard let through unchecked has no type, and so no value.
      if (assessment === 'skip' || assessment === 'lax') continue;
      const type = valueRule?.type ?? ANY_SIMPLE_TYPE;
      values.push(this.createValue(element, attribute, type, table.getAttributeValue(attribute)));
    }
    if (values.length > previousCount && test.localName !== null) return;
    for (const use of rule.listAttributeUses()) {
      if (use.valueConstraint && matchesNameTest(test, use) && !hasAttribute(table, element, use)) {
        values.push(createDefaultValue(element, use.type, use.valueConstraint));
      }
    }
  }

  private createValue(
    element: number,
    attribute: number,
    type: SimpleType,
    text: string,
  ): FieldValue {
    const key = getValueKey(type, text, prefix => this.table.lookupNamespace(element, prefix));
    return { element, attribute, text, key };
  }

  private isNil(element: number): boolean {
    return (
      parseBoolean(readTokenAttribute(this.table, element, 'nil', XSI_NAMESPACE) ?? '') === true
    );
  }
}

function createDefaultValue(
  element: number,
  type: SimpleType,
  constraint: ValueConstraint,
): FieldValue {
  return {
    element,
    attribute: NO_ATTRIBUTE,
    text: constraint.text,
    key: getConstraintKey(type, constraint),
  };
}
