import { XML_NAMESPACE } from '../../xml/names';
import type { DocumentSet } from '../loading/loadDocuments';
import type { SchemaNode } from '../loading/schemaNode';
import type { SchemaRequest } from '../loading/schemaSource';
import { listBuiltInTypeNames } from '../datatypes/builtInTypes';
import { type ExpandedName, XSD_NAMESPACE } from '../names';
import { describeNamespace, formatSuggestion } from '../wording';
import type { DefinitionIndex, SymbolSpace } from './definitionIndex';

/** Advice scans every definition, so only this many undefined names get it. */
const MAX_ADVISED_REFERENCES = 200;

/** Resolves the names that schema nodes refer to, and explains those that have no definition. */
export class ReferenceResolver {
  undefinedReferenceCount = 0;
  readonly referencedDefinitions = new Set<SchemaNode>();
  readonly loadedNamespaces: ReadonlySet<string>;
  /** The imported namespaces that are referred to, but for which no document was loaded. */
  private readonly absentNamespaces = new Set<string>();

  constructor(
    private readonly documents: DocumentSet,
    private readonly index: DefinitionIndex,
  ) {
    this.loadedNamespaces = new Set(documents.roots.map(root => root.document.targetNamespace));
  }

  findDefinition(
    space: SymbolSpace,
    name: ExpandedName,
    referrer: SchemaNode,
    attributeName: string,
  ): SchemaNode | null {
    const definition =
      this.index.originalsByReference.get(referrer) ?? this.index.definitions[space].get(name);
    const reportFault = (predicate: string): void =>
      referrer.reportFault(
        'schema-undefined-reference',
        `The ${space} ${name.localName} ${predicate}`,
        attributeName,
      );
    if (!definition) {
      this.undefinedReferenceCount++;
      if (
        !this.recordMissingDocument(name.namespaceUri, referrer) &&
        !isDataSetReference(space, name, referrer)
      ) {
        reportFault(
          `is not defined${name.namespaceUri && ` in ${describeNamespace(name.namespaceUri)}`}.${this.buildAdvice(space, name)}`,
        );
      }
      return null;
    }
    if (!isVisible(definition, referrer)) {
      reportFault(
        `is in ${describeNamespace(name.namespaceUri)}, which this schema does not import.`,
      );
    }
    this.referencedDefinitions.add(definition);
    return definition;
  }

  /** An import without a location counts only if the schema needs something from it. */
  listUnresolvedReferences(): SchemaRequest[] {
    return this.documents.unansweredRequests.filter(
      request => request.schemaLocation !== null || this.absentNamespaces.has(request.namespace),
    );
  }

  /** Returns whether a document that could not be loaded explains a missing definition. */
  private recordMissingDocument(namespace: string, referrer: SchemaNode): boolean {
    if (this.documents.incompleteNamespaces.has(namespace)) return true;
    const isAbsent =
      referrer.document.importedNamespaces.has(namespace) && !this.loadedNamespaces.has(namespace);
    if (isAbsent) this.absentNamespaces.add(namespace);
    return isAbsent;
  }

  private buildAdvice(space: SymbolSpace, name: ExpandedName): string {
    if (this.undefinedReferenceCount > MAX_ADVISED_REFERENCES) return '';
    const names = this.index.definitions[space]
      .listValues()
      .flatMap(node => node.getGlobalName() ?? []);
    if (space === 'type') {
      names.push(
        ...listBuiltInTypeNames().map(localName => ({ localName, namespaceUri: XSD_NAMESPACE })),
      );
    }
    const homonym = names.find(({ localName }) => localName === name.localName);
    if (homonym) {
      return ` There is one in ${describeNamespace(homonym.namespaceUri)}: check the prefix.`;
    }
    const candidates = names.filter(({ namespaceUri }) => namespaceUri === name.namespaceUri);
    return formatSuggestion(
      name.localName,
      candidates.map(({ localName }) => localName),
    );
  }
}

/** The schemas of one WSDL commonly use each other without an import. */
function isVisible({ document: owner }: SchemaNode, { document }: SchemaNode): boolean {
  return (
    owner.targetNamespace === document.targetNamespace ||
    owner.targetNamespace === XML_NAMESPACE ||
    owner.source === document.source ||
    document.importedNamespaces.has(owner.targetNamespace)
  );
}

/** The WSDL of a .NET service refers to the element xs:schema wherever it returns a DataSet. */
function isDataSetReference(
  space: SymbolSpace,
  name: ExpandedName,
  { root, table }: SchemaNode,
): boolean {
  return (
    space === 'element' && name.namespaceUri === XSD_NAMESPACE && root.element !== table.rootElement
  );
}
