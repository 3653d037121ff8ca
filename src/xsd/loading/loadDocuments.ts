import { XML_NAMESPACE } from '../../xml/names';
import { formatTag, readTokenAttribute } from '../tableQueries';
import { describeNamespace } from '../wording';
import { readSchemaDocument } from './readSchemaDocument';
import { SchemaIssues } from './schemaIssues';
import type { SchemaNode } from './schemaNode';
import {
  findSchemaElements,
  readReference,
  type SchemaRequest,
  type SchemaResolver,
  type SchemaSource,
} from './schemaSource';
import { XML_NAMESPACE_SOURCE } from './xmlNamespaceSchema';

const MAX_SCHEMA_DOCUMENTS = 500;
const ABSOLUTE_URL = /^[a-z][a-z0-9+.-]*:/i;

export interface DocumentSet {
  /** The xs:schema nodes. Each comes after those that it refers to, cycles aside. */
  readonly roots: SchemaNode[];
  readonly entryLocations: Set<string>;
  /** By location. */
  readonly sources: Map<string, SchemaSource>;
  readonly unansweredRequests: SchemaRequest[];
  /** The namespaces of documents that were named but could not be used. */
  readonly incompleteNamespaces: Set<string>;
  readonly issues: SchemaIssues;
}

export async function loadDocuments(
  entries: readonly SchemaSource[],
  resolveSchema: SchemaResolver,
): Promise<DocumentSet> {
  const loader = new DocumentLoader(resolveSchema);
  for (const entry of entries) await loader.loadSource(entry, null);
  loader.addXmlNamespaceSchema();
  return loader.documents;
}

/** The request that led to a source, and the node that made it. */
interface Origin {
  readonly request: SchemaRequest;
  readonly node: SchemaNode;
}

class DocumentLoader {
  readonly documents: DocumentSet = {
    roots: [],
    entryLocations: new Set(),
    sources: new Map(),
    unansweredRequests: [],
    incompleteNamespaces: new Set(),
    issues: new SchemaIssues(),
  };
  private readonly documentKeys = new Set<string>();

  constructor(private readonly resolveSchema: SchemaResolver) {}

  /** Returns whether the source could be used. */
  async loadSource(candidate: SchemaSource, origin: Origin | null): Promise<boolean> {
    const source = this.documents.sources.get(candidate.location) ?? candidate;
    this.documents.sources.set(source.location, source);
    if (!origin) this.documents.entryLocations.add(source.location);
    const schemaElements = this.findUsableSchemaElements(source);
    if (schemaElements.length === 0) return false;
    const declaredNamespaces = schemaElements.map(
      element => readTokenAttribute(source.parseResult.table, element, 'targetNamespace') ?? '',
    );
    const inheritedNamespace =
      origin && origin.request.kind !== 'import' ? origin.request.namespace : '';
    const namespaces = declaredNamespaces.map(namespace => namespace || inheritedNamespace);
    if (origin && !namespaces.includes(origin.request.namespace)) {
      const message = `${source.fileName} is for ${describeNamespace(namespaces[0])}, but this ${origin.node.tag} needs ${describeNamespace(origin.request.namespace)}.`;
      origin.node.reportFault('schema-namespace-mismatch', message, 'schemaLocation');
      return false;
    }
    for (const [index, element] of schemaElements.entries()) {
      await this.loadDocument(source, element, namespaces[index]);
    }
    return !this.isOverLimit();
  }

  addXmlNamespaceSchema(): void {
    const { rootElement } = XML_NAMESPACE_SOURCE.parseResult.table;
    this.documents.roots.push(this.readDocument(XML_NAMESPACE_SOURCE, rootElement, XML_NAMESPACE));
  }

  private isOverLimit(): boolean {
    return this.documentKeys.size > MAX_SCHEMA_DOCUMENTS;
  }

  private findUsableSchemaElements(source: SchemaSource): number[] {
    const { table, diagnostics, fatalError } = source.parseResult;
    for (const error of diagnostics.filter(({ severity }) => severity === 'error')) {
      this.documents.issues.addIssue(source, error, 'schema-not-well-formed', error.message);
    }
    if (fatalError) return [];
    const schemaElements = findSchemaElements(table);
    if (schemaElements.length === 0) {
      const { rootElement } = table;
      const message = `${source.fileName} is not an XML schema: its root element is ${formatTag(table, rootElement)} in ${describeNamespace(table.getName(rootElement).namespaceUri)}.`;
      this.documents.issues.addIssue(
        source,
        table.getNameRange(rootElement),
        'not-a-schema',
        message,
      );
    }
    return schemaElements;
  }

  private async loadDocument(
    source: SchemaSource,
    element: number,
    namespace: string,
  ): Promise<void> {
    const key = `${element} ${namespace} ${source.location}`;
    if (this.documentKeys.has(key) || this.isOverLimit()) return;
    this.documentKeys.add(key);
    if (this.isOverLimit()) {
      const message = `A schema set may have at most ${MAX_SCHEMA_DOCUMENTS} documents.`;
      const range = source.parseResult.table.getNameRange(element);
      return this.documents.issues.addIssue(source, range, 'schema-limit', message);
    }
    const root = this.readDocument(source, element, namespace);
    for (const child of root.children) {
      const reference = readReference(child.table, child.element, namespace);
      if (reference) await this.followReference(child, { ...reference, referrer: source });
    }
    this.documents.roots.push(root);
  }

  private readDocument(source: SchemaSource, element: number, targetNamespace: string): SchemaNode {
    const declaredNamespace = readTokenAttribute(
      source.parseResult.table,
      element,
      'targetNamespace',
    );
    const document = {
      source,
      issues: this.documents.issues,
      targetNamespace,
      isChameleon: !declaredNamespace,
      importedNamespaces: new Set<string>(),
      usesVersion11: false,
    };
    const root = readSchemaDocument(document, element);
    checkNamespaceIsNotEmpty(root, 'targetNamespace');
    return root;
  }

  private async followReference(node: SchemaNode, request: SchemaRequest): Promise<void> {
    const { kind, namespace, schemaLocation } = request;
    if (kind === 'import') registerImport(node, namespace);
    const isBuiltIn = kind === 'import' && namespace === XML_NAMESPACE;
    if (isBuiltIn && (schemaLocation === null || ABSOLUTE_URL.test(schemaLocation))) return;
    if (!this.isOverLimit()) {
      const source = await this.resolveSchema(request);
      if (source ? await this.loadSource(source, { request, node }) : isBuiltIn) return;
      if (!source) this.documents.unansweredRequests.push(request);
    }
    if (schemaLocation !== null) this.documents.incompleteNamespaces.add(namespace);
  }
}

function registerImport(node: SchemaNode, namespace: string): void {
  checkNamespaceIsNotEmpty(node, 'namespace');
  node.document.importedNamespaces.add(namespace);
  if (namespace === node.document.targetNamespace) {
    const message = `A schema cannot import its own namespace. Use include for ${describeNamespace(namespace)}.`;
    node.reportFault('schema-namespace-mismatch', message, 'namespace');
  }
}

function checkNamespaceIsNotEmpty(node: SchemaNode, attributeName: string): void {
  if (node.attributes[attributeName] !== '') return;
  const message = `The attribute ${attributeName} cannot be empty. Leave it out for no namespace.`;
  node.reportFault('schema-syntax', message, attributeName);
}
