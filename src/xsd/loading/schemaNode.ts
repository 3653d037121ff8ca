import { NO_ATTRIBUTE, type NodeTable } from '../../xml/nodeTable';
import type { TextRange } from '../../xml/textChange';
import type { Documented } from '../datatypes/simpleType';
import { parseBoolean, resolveQualifiedName } from '../datatypes/textual';
import { collapseWhitespace, splitList } from '../datatypes/whitespace';
import type { ExpandedName, NamespaceLookup } from '../names';
import { formatTag, isSignificantText } from '../tableQueries';
import type { SchemaFaultCode, SchemaIssues } from './schemaIssues';
import { isXsdElement, type SchemaSource } from './schemaSource';

/** One xs:schema element, loaded for one target namespace. */
export interface SchemaDocument {
  readonly source: SchemaSource;
  readonly issues: SchemaIssues;
  readonly targetNamespace: string;
  /** True when the document has no target namespace and takes that of the one including it. */
  readonly isChameleon: boolean;
  readonly importedNamespaces: Set<string>;
  /** True when the document says that it needs XSD 1.1, or uses syntax that only 1.1 has. */
  usesVersion11: boolean;
}

/** A schema element with only the attributes and children that the schema for schemas allows. */
export class SchemaNode implements Documented {
  readonly name: string;
  readonly root: SchemaNode;
  readonly attributes: Partial<Record<string, string>> = {};
  /** Without annotations. */
  readonly children: SchemaNode[] = [];
  /** The names of the XSD 1.1 attributes and children that were left out. */
  version11Constructs: Set<string> | null = null;

  constructor(
    readonly document: SchemaDocument,
    readonly element: number,
    readonly parent: SchemaNode | null,
  ) {
    this.name = this.table.getName(element).localName;
    this.root = parent?.root ?? this;
  }

  get table(): NodeTable {
    return this.document.source.parseResult.table;
  }

  /** The name as written, in angle brackets. */
  get tag(): string {
    return formatTag(this.table, this.element);
  }

  get lookupNamespace(): NamespaceLookup {
    return prefix => this.table.lookupNamespace(this.element, prefix);
  }

  findChild(...names: string[]): SchemaNode | undefined {
    return this.children.find(child => names.includes(child.name));
  }

  hasAttribute(attributeName: string): boolean {
    return this.table.findAttribute(this.element, attributeName) !== NO_ATTRIBUTE;
  }

  getBoolean(attributeName: string): boolean | null {
    return parseBoolean(this.attributes[attributeName] ?? '');
  }

  /** The name of the global component that this node defines. Null if it has no name. */
  getGlobalName(): ExpandedName | null {
    const localName = this.attributes.name;
    return localName ? { localName, namespaceUri: this.document.targetNamespace } : null;
  }

  /** The component names in an attribute that holds a QName or a list of them. */
  getReferences(attributeName: string): ExpandedName[] {
    const value = this.attributes[attributeName];
    if (value === undefined) return [];
    const { isChameleon, targetNamespace } = this.document;
    return splitList(value)
      .map(text => resolveQualifiedName(text, this.lookupNamespace))
      .filter(name => name !== null)
      .map(name =>
        isChameleon && !name.namespaceUri ? { ...name, namespaceUri: targetNamespace } : name,
      );
  }

  /** Reports on the value of `attributeName` if the node has it, otherwise on the node's name. */
  reportFault(code: SchemaFaultCode, message: string, attributeName = ''): void {
    const attribute = this.table.findAttribute(this.element, attributeName);
    const range =
      attribute === NO_ATTRIBUTE
        ? this.table.getNameRange(this.element)
        : this.table.getAttributeValueRange(attribute);
    this.reportFaultAt(range, code, message);
  }

  reportFaultAt(range: TextRange, code: SchemaFaultCode, message: string): void {
    this.document.issues.addIssue(this.document.source, range, code, message);
  }

  readDocumentation(): string | null {
    const { table } = this;
    const paragraphs = table
      .listChildElements(this.element)
      .filter(child => isXsdElement(table, child, 'annotation'))
      .flatMap(annotation => table.listChildElements(annotation))
      .filter(child => isXsdElement(table, child, 'documentation'))
      .map(documentation => readProse(table, documentation));
    return paragraphs.filter(Boolean).join('\n') || null;
  }
}

/** UBL and other CCTS schemas document with a record, whose prose is its Definition element. */
function readProse(table: NodeTable, documentation: number): string {
  const end = table.getSubtreeEnd(documentation);
  let proseElement = documentation;
  for (let node = documentation + 1; node < end; node++) {
    const parent = table.getParent(node);
    if (table.getName(parent).localName === 'Definition' && isSignificantText(table, node)) {
      proseElement = parent;
    }
  }
  return collapseWhitespace(table.getTextContent(proseElement));
}
