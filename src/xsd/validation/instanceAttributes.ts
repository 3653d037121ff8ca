import { NO_ATTRIBUTE } from '../../xml/nodeTable';
import { parseBoolean, resolveQualifiedName } from '../datatypes/textual';
import { collapseWhitespace } from '../datatypes/whitespace';
import { qualifyName } from '../documentNames';
import { XSI_NAMESPACE } from '../names';
import { formatTag } from '../tableQueries';
import {
  describeType,
  findType,
  isInstanceType,
  listInstanceTypes,
  UNKNOWN_TYPE,
} from '../typeHierarchy';
import { formatList, quoteValue } from '../wording';
import type { ElementRule } from './elementRules';
import type { ValidationContext } from './validationContext';

/** The rule for `element` once its xsi:type is applied. A bad xsi:type leaves it unchecked. */
export function applyInstanceType(
  context: ValidationContext,
  element: number,
  rule: ElementRule,
): ElementRule {
  const { schema, table, rules } = context;
  const attribute = table.findAttribute(element, 'type', XSI_NAMESPACE);
  if (attribute === NO_ATTRIBUTE || rule.assessment === 'skip') return rule;
  const text = collapseWhitespace(table.getAttributeValue(attribute));
  const name = resolveQualifiedName(text, prefix => table.lookupNamespace(element, prefix));
  const type = name && findType(schema, name);
  if (type && isInstanceType(type, rule.declaration)) return rules.getRetypedRule(rule, type);
  if (type || !name || !schema.incompleteNamespaces.has(name.namespaceUri)) {
    context.faults.addError(table.getAttributeValueRange(attribute), () => {
      let problem = 'is not a type name with a declared prefix';
      if (type) problem = `cannot replace ${describeType(rule.type)}`;
      else if (name) problem = 'is not a type in the schema';
      const message = `The xsi:type ${quoteValue(text)} of ${formatTag(table, element)} ${problem}.`;
      return {
        code: 'invalid-xsi-type',
        message: message + buildTypeAdvice(context, element, rule),
      };
    });
  }
  return rules.getRetypedRule(rule, UNKNOWN_TYPE);
}

export function reportAbstractType(
  context: ValidationContext,
  element: number,
  rule: ElementRule,
): void {
  context.reportElement(element, tag => ({
    code: 'abstract-type',
    message: `${tag} needs an xsi:type, because ${describeType(rule.type)} is abstract.${buildTypeAdvice(context, element, rule)}`,
  }));
}

/** Checks xsi:nil, and returns whether it exempts the content of `element` from validation. */
export function checkNil(
  context: ValidationContext,
  element: number,
  { declaration }: ElementRule,
): boolean {
  const { table } = context;
  const attribute = table.findAttribute(element, 'nil', XSI_NAMESPACE);
  if (attribute === NO_ATTRIBUTE || !declaration) return false;
  const isNil = parseBoolean(collapseWhitespace(table.getAttributeValue(attribute)));
  const isEmpty = !table.hasChildElement(element) && table.getTextContent(element) === '';
  const { qualifiedName } = table.getAttributeName(attribute);
  const reportFault = (predicate: string): void =>
    context.faults.addError(table.getAttributeNameRange(attribute), () => ({
      code: 'invalid-nil',
      message: `${formatTag(table, element)} ${predicate}.`,
      repair: { kind: 'replace-or-delete-attribute', element, attribute, candidates: [] },
    }));
  if (!declaration.isNillable) reportFault(`is not nillable, so it cannot have ${qualifiedName}`);
  else if (isNil === null) reportFault(`must have true or false as its ${qualifiedName}`);
  else if (isNil && !isEmpty) reportFault(`must be empty, because its ${qualifiedName} is true`);
  else if (isNil && declaration.valueConstraint?.isFixed) {
    reportFault('has a fixed value, so it cannot be nil');
  }
  return isNil === true && isEmpty;
}

function buildTypeAdvice(
  { schema, table }: ValidationContext,
  element: number,
  rule: ElementRule,
): string {
  const namespaces = table.getNamespacesInScope(element);
  const names = listInstanceTypes(schema, rule.declaration)
    .flatMap(type => type.name ?? [])
    .map(name => qualifyName(name, 'element', namespaces) ?? name.localName);
  return names.length > 0 ? ` Use ${formatList(names, 'or')}.` : '';
}
