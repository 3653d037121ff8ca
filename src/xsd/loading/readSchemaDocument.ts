import { XML_NAMESPACE } from '../../xml/names';
import { NO_NODE, NodeKind } from '../../xml/nodeTable';
import { collapseWhitespace } from '../datatypes/whitespace';
import { XSD_NAMESPACE } from '../names';
import { isSignificantText, listAttributes, trimRange } from '../tableQueries';
import { formatList, formatSuggestion, quoteValue } from '../wording';
import { type AttributeSyntax, LANGUAGE, TEXT } from './attributeSyntax';
import { type ChildSlot, getGrammarRule, type GrammarRule } from './schemaGrammar';
import { type SchemaDocument, SchemaNode } from './schemaNode';
import {
  findExcludingAttribute,
  reportVersion11Construct,
  VERSION_11_ATTRIBUTES,
  VERSION_11_ELEMENTS,
} from './versioning';

const MAX_SCHEMA_DEPTH = 300;

/** Reads an xs:schema element, and reports and leaves out what the schema for schemas forbids. */
export function readSchemaDocument(document: SchemaDocument, schemaElement: number): SchemaNode {
  const root = new SchemaNode(document, schemaElement, null);
  const condition = findExcludingAttribute(root);
  if (condition !== undefined) {
    const name = root.table.getAttributeName(condition).qualifiedName;
    reportVersion11Construct(
      root,
      `${name}=${quoteValue(root.table.getAttributeValue(condition))}`,
    );
  }
  new SchemaDocumentReader().readNode(root, 'schema', 0);
  return root;
}

class SchemaDocumentReader {
  private readonly ids = new Set<string>();

  /** Returns whether `node` is complete enough to compile. */
  readNode(node: SchemaNode, ruleName: string, depth: number): boolean {
    if (depth > MAX_SCHEMA_DEPTH) {
      node.reportFault('schema-limit', `The schema nests deeper than ${MAX_SCHEMA_DEPTH} levels.`);
      return false;
    }
    const rule = getGrammarRule(ruleName);
    for (const attribute of listAttributes(node.table, node.element)) {
      readAttribute(node, rule, attribute);
    }
    this.checkId(node);
    if (ruleName !== 'appinfo' && ruleName !== 'documentation') {
      this.readChildren(node, rule.slots, depth + 1);
    }
    for (const name of rule.requiredAttributes) {
      if (node.hasAttribute(name)) continue;
      node.reportFault('schema-syntax', `${node.tag} is missing the required attribute ${name}.`);
    }
    return rule.requiredAttributes.every(name => node.attributes[name] !== undefined);
  }

  private checkId(node: SchemaNode): void {
    const { id } = node.attributes;
    if (id === undefined) return;
    if (this.ids.has(id)) node.reportFault('schema-syntax', `The id "${id}" is used twice.`, 'id');
    this.ids.add(id);
  }

  private readChildren(parent: SchemaNode, slots: readonly ChildSlot[], depth: number): void {
    const filledSlots: ChildSlot[] = [];
    let firstOpenIndex = 0;
    let hasRefusedChild = false;
    for (const child of listChildNodes(parent)) {
      if (this.readVersion11Child(parent, child, depth)) continue;
      const slotIndex = slots.findIndex(
        (slot, index) => index >= firstOpenIndex && slot.ruleNames.has(child.name),
      );
      const ruleName = slots[slotIndex]?.ruleNames.get(child.name);
      if (!ruleName || !isInXsdNamespace(child)) {
        child.reportFault('schema-syntax', describeRefusedChild(parent, child, slots));
        hasRefusedChild = true;
        continue;
      }
      const slot = slots[slotIndex];
      filledSlots.push(slot);
      firstOpenIndex = slot.isExclusive ? slots.length : slotIndex + (slot.isRepeatable ? 0 : 1);
      const isUsable = this.readNode(child, ruleName, depth);
      if (isUsable && ruleName !== 'annotation') parent.children.push(child);
    }
    const emptySlot = slots.find(slot => slot.isRequired && !filledSlots.includes(slot));
    if (emptySlot && !hasRefusedChild) {
      const names = formatList([...emptySlot.ruleNames.keys()], 'or');
      parent.reportFault('schema-syntax', `${parent.tag} needs a child element ${names}.`);
    }
  }

  private readVersion11Child(parent: SchemaNode, child: SchemaNode, depth: number): boolean {
    const isConstraintReference =
      parent.document.usesVersion11 &&
      ['key', 'keyref', 'unique'].includes(child.name) &&
      child.hasAttribute('ref');
    if (!isConstraintReference && !VERSION_11_ELEMENTS.has(child.name)) return false;
    if (!isInXsdNamespace(child)) return false;
    reportVersion11Construct(
      child,
      child.name + (isConstraintReference ? ' with ref' : ''),
      parent,
    );
    // The overridden document holds definitions that the rest of the schema needs.
    const isOverride = child.name === 'override' && parent.name === 'schema';
    if (isOverride && this.readNode(child, 'override', depth)) parent.children.push(child);
    return true;
  }
}

function isInXsdNamespace(node: SchemaNode): boolean {
  return node.table.getName(node.element).namespaceUri === XSD_NAMESPACE;
}

/** The child elements that vc: attributes do not exclude. Text among them is reported. */
function listChildNodes(parent: SchemaNode): SchemaNode[] {
  const { table, element } = parent;
  const children: SchemaNode[] = [];
  for (
    let node = table.getFirstChild(element);
    node !== NO_NODE;
    node = table.getNextSibling(node)
  ) {
    if (table.getKind(node) === NodeKind.Element) {
      const child = new SchemaNode(parent.document, node, parent);
      if (findExcludingAttribute(child) === undefined) children.push(child);
    } else if (isSignificantText(table, node)) {
      const range = trimRange(table, table.getRange(node));
      parent.reportFaultAt(range, 'schema-syntax', `Text is not allowed in ${parent.tag}.`);
    }
  }
  return children;
}

function describeRefusedChild(
  parent: SchemaNode,
  child: SchemaNode,
  slots: readonly ChildSlot[],
): string {
  const allowedNames = slots.flatMap(slot => [...slot.ruleNames.keys()]);
  if (isInXsdNamespace(child) && allowedNames.includes(child.name)) {
    return `${child.tag} is repeated or out of order in ${parent.tag}.`;
  }
  return `${child.tag} is not allowed in ${parent.tag}.${formatSuggestion(child.name, allowedNames)}`;
}

function readAttribute(node: SchemaNode, rule: GrammarRule, attribute: number): void {
  const { localName, namespaceUri, qualifiedName } = node.table.getAttributeName(attribute);
  const syntax = rule.attributes.get(qualifiedName);
  if (syntax) {
    node.attributes[localName] = readAttributeValue(node, attribute, syntax);
  } else if (namespaceUri === XML_NAMESPACE && localName === 'lang') {
    if (node.table.getAttributeValue(attribute)) readAttributeValue(node, attribute, LANGUAGE);
  } else if (VERSION_11_ATTRIBUTES.has(qualifiedName)) {
    reportVersion11Construct(node, qualifiedName);
  } else if (namespaceUri === '' || namespaceUri === XSD_NAMESPACE) {
    const suggestion = formatSuggestion(localName, rule.attributes.keys());
    const message = `The attribute ${qualifiedName} is not allowed on this ${node.tag}.${suggestion}`;
    node.reportFaultAt(node.table.getAttributeNameRange(attribute), 'schema-syntax', message);
  }
}

function readAttributeValue(
  node: SchemaNode,
  attribute: number,
  syntax: AttributeSyntax,
): string | undefined {
  const rawValue = node.table.getAttributeValue(attribute);
  const value = syntax === TEXT ? rawValue : collapseWhitespace(rawValue);
  if (syntax.accepts(value, node.lookupNamespace)) return value;
  const { qualifiedName } = node.table.getAttributeName(attribute);
  const message = `${quoteValue(value)} is not allowed for the attribute ${qualifiedName}. Use ${syntax.description}.`;
  node.reportFaultAt(node.table.getAttributeValueRange(attribute), 'schema-syntax', message);
  return undefined;
}
