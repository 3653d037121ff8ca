import type { NodeTable } from '../../xml/nodeTable';
import type { AttributeUse, Schema } from '../components';
import { getBuiltInType } from '../datatypes/builtInTypes';
import { resolveQualifiedName } from '../datatypes/textual';
import { qualifyName } from '../documentNames';
import {
  areNamesEqual,
  type ExpandedName,
  type NamespaceLookup,
  XSI_NIL,
  XSI_TYPE,
} from '../names';
import { hasAttribute } from '../tableQueries';
import { listInstanceTypes, readDocumentation } from '../typeHierarchy';
import { findElementRule } from '../validation/elementLookup';
import type { ElementRule } from '../validation/elementRules';
import type { NameCompletion } from './elementCompletions';
import { NamespaceScope } from './namespaceScope';
import { findCursorOffset, formatAttributes, getInitialValue } from './templates';
import { listValueChoices, type ValueChoice } from './valueChoices';

export interface ValueCompletion {
  /** Not escaped. */
  readonly value: string;
  readonly documentation: string | null;
}

/** The attributes that `element` can still take, required ones first. */
export function listAttributeCompletions(
  schema: Schema,
  table: NodeTable,
  element: number,
): NameCompletion[] {
  const rule = findElementRule(schema, table, element);
  const namespaces = table.getNamespacesInScope(element);
  return [...rule.listAttributeUses(), ...listInstanceAttributes(rule)]
    .filter(use => !hasAttribute(table, element, use))
    .sort((left, right) => Number(right.isRequired) - Number(left.isRequired))
    .map(use => {
      const scope = new NamespaceScope(schema, namespaces);
      const qualifiedName = scope.writeName(use, 'attribute');
      const template = formatAttributes([
        ...scope.declarations,
        { name: qualifiedName, value: getInitialValue(use) },
      ]);
      const documentation = readDocumentation(use);
      return {
        qualifiedName,
        isRequired: use.isRequired,
        documentation,
        template,
        cursorOffset: findCursorOffset(template),
      };
    });
}

/**
 * The values that the schema spells out for an attribute of `element`, which need not be present.
 * @param attributeName A qualified name, or null for the text of the element.
 */
export function listValueCompletions(
  schema: Schema,
  table: NodeTable,
  element: number,
  attributeName: string | null,
): ValueCompletion[] {
  return findValueChoices(schema, table, element, attributeName).map(({ text, source }) => ({
    value: text,
    documentation: source?.readDocumentation() ?? null,
  }));
}

function findValueChoices(
  schema: Schema,
  table: NodeTable,
  element: number,
  attributeName: string | null,
): ValueChoice[] {
  const rule = findElementRule(schema, table, element);
  const lookupNamespace: NamespaceLookup = prefix => table.lookupNamespace(element, prefix);
  let { valueRule } = rule;
  if (attributeName !== null) {
    const name = resolveQualifiedName(attributeName, prefix => prefix && lookupNamespace(prefix));
    if (!name) return [];
    if (areNamesEqual(name, XSI_NIL)) {
      return listValueChoices(getBuiltInType('boolean'), lookupNamespace);
    }
    if (areNamesEqual(name, XSI_TYPE)) {
      const namespaces = table.getNamespacesInScope(element);
      return listInstanceTypes(schema, rule.declaration)
        .flatMap(type => (type.name && qualifyName(type.name, 'element', namespaces)) ?? [])
        .map(text => ({ text }));
    }
    valueRule = rule.getAttributeRule(name).valueRule;
  }
  if (!valueRule) return [];
  return valueRule.constraint?.isFixed
    ? [valueRule.constraint]
    : listValueChoices(valueRule.type, lookupNamespace);
}

function listInstanceAttributes({ declaration, complexType }: ElementRule): AttributeUse[] {
  const uses: AttributeUse[] = [];
  if (complexType?.isAbstract) {
    uses.push(createInstanceAttribute(XSI_TYPE, true, 'The type of this element.'));
  }
  if (declaration?.isNillable) {
    uses.push(createInstanceAttribute(XSI_NIL, false, 'Whether this element has no value.'));
  }
  return uses;
}

function createInstanceAttribute(
  name: ExpandedName,
  isRequired: boolean,
  documentation: string,
): AttributeUse {
  const source = { readDocumentation: (): string => documentation };
  return { ...name, source, type: getBuiltInType('string'), valueConstraint: null, isRequired };
}
