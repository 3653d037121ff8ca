import { NO_ATTRIBUTE, NO_NODE, NodeKind, type NodeTable } from '../../xml/nodeTable';
import {
  loadSchemaSet,
  readSchemaHints,
  type Schema,
  type SchemaHint,
  type SchemaReference,
  type SchemaSet,
} from '../../xsd';
import { XSI_NAMESPACE } from '../../xsd/names';
import { PickedSchemas } from './pickedSchemas';
import {
  createMissingSchemaIssue,
  createUnusedSchemaWarning,
  type ReportIssue,
} from './reportIssues';
import {
  areAlternatives,
  type SchemaDocument,
  SchemaLibrary,
  type SchemaReader,
} from './schemaLibrary';
import { isHttpUrl, resolveLocation } from './schemaLocations';

/** Where the schemas for a document come from. Locations are URIs. */
export interface SchemaPlan {
  /** Always loaded. */
  readonly entryLocations: string[];
  /** Loaded where the document or another schema needs them. */
  readonly pickedLocations: string[];
  /** Whether the user asked for the schemas that the document's hints name. */
  readonly usesHints: boolean;
  /** Other addresses that the user has agreed to fetch. */
  readonly approvedUrls: string[];
  /** The base of relative hints. */
  readonly documentLocation: string;
}

export interface LoadedSchemas {
  /** Undefined if no schema document could be read. */
  readonly schema: Schema | undefined;
  /** The file names of the entry documents. */
  readonly names: string[];
  /** Documents that are missing, and faults in the others. */
  readonly issues: ReportIssue[];
}

/** The namespaces of the elements, the prefixed attributes and the xsi:type values. */
function findUsedNamespaces(table: NodeTable): Set<string> {
  const namespaces = new Set(
    table.names.filter(name => name.prefix !== '').map(name => name.namespaceUri),
  );
  const hasXsiType = table.names.some(
    name => name.localName === 'type' && name.namespaceUri === XSI_NAMESPACE,
  );
  const isElementName = new Uint8Array(table.names.length);
  for (let node = 0; node < table.nodeCount; node++) {
    if (table.getKind(node) !== NodeKind.Element) continue;
    isElementName[table.getNameId(node)] = 1;
    const attribute = hasXsiType ? table.findAttribute(node, 'type', XSI_NAMESPACE) : NO_ATTRIBUTE;
    if (attribute === NO_ATTRIBUTE) continue;
    const prefix = table
      .getAttributeValue(attribute)
      .trim()
      .replace(/:?[^:]*$/, '');
    namespaces.add(table.lookupNamespace(node, prefix) ?? '');
  }
  for (const name of table.names)
    if (isElementName[name.id] === 1) namespaces.add(name.namespaceUri);
  return namespaces;
}

class SchemaLoader {
  private picked = new PickedSchemas([]);
  private readonly entries: SchemaDocument[] = [];
  private readonly imports = new Set<SchemaDocument>();
  private readonly failureMessages = new Map<string, string | null>();
  private readonly issues = new Map<string, ReportIssue>();

  constructor(
    private readonly plan: SchemaPlan,
    private readonly library: SchemaLibrary,
  ) {}

  async loadSchemas(table: NodeTable): Promise<LoadedSchemas> {
    const { plan, entries } = this;
    entries.push(...new Set(await this.readRequiredDocuments(plan.entryLocations)));
    this.picked = new PickedSchemas(await this.readRequiredDocuments(plan.pickedLocations));
    const usedNamespaces = findUsedNamespaces(table);
    const allHints = readSchemaHints(table);
    const usedHints = allHints.filter(hint => usedNamespaces.has(hint.namespace));
    // With a misspelt namespace no hint applies, but its schema is still needed to say so.
    const hints = usedHints.length > 0 ? usedHints : allHints;
    this.addPickedEntries(table, usedNamespaces, hints);

    let schemaSet = await this.compileEntries();
    const coveredNamespaces = schemaSet?.schema.targetNamespaces;
    if (
      await this.addHintedEntries(hints.filter(hint => !coveredNamespaces?.has(hint.namespace)))
    ) {
      schemaSet = await this.compileEntries();
    }
    for (const request of schemaSet?.unresolvedReferences ?? [])
      this.reportMissing(request, request.referrer.location);
    // With nothing usable in a faulty schema, checking the document would only blame its root.
    const isUnusable =
      schemaSet?.schema.elements.size === 0 &&
      schemaSet.issues.some(({ severity }) => severity === 'error');
    return {
      schema: isUnusable ? undefined : schemaSet?.schema,
      names: entries.map(entry => entry.fileName),
      issues: [...this.issues.values(), ...(schemaSet?.issues ?? [])],
    };
  }

  private async readDocument(location: string): Promise<SchemaDocument | null> {
    const result = await this.library.readDocument(location);
    if (!('message' in result)) return result;
    this.failureMessages.set(location, result.message);
    return null;
  }

  private async readRequiredDocuments(locations: string[]): Promise<SchemaDocument[]> {
    const documents = await Promise.all(locations.map(location => this.readDocument(location)));
    for (const [location, message] of this.failureMessages) {
      this.issues.set(location, createMissingSchemaIssue(location, message));
    }
    return documents.filter(document => document !== null);
  }

  private addPickedEntries(
    table: NodeTable,
    usedNamespaces: Set<string>,
    hints: SchemaHint[],
  ): void {
    const root = table.rootElement === NO_NODE ? null : table.getName(table.rootElement);
    const hinted = new Set(
      hints.map(hint =>
        this.picked.findDocument({ ...hint, kind: 'import' }, this.plan.documentLocation),
      ),
    );
    const candidates = [...new Set(this.picked.chooseEntries(root, usedNamespaces))];
    const referenced = new Set<SchemaDocument>();
    for (const document of candidates) {
      const isVersion = (other: SchemaDocument): boolean => areAlternatives(other, document);
      let entry = this.entries.find(isVersion);
      if (!entry) {
        const versions = candidates.filter(isVersion);
        entry =
          versions.find(version => referenced.has(version)) ??
          versions.find(version => hinted.has(version)) ??
          document;
        this.entries.push(entry);
        this.picked.collectReferencedDocuments(entry, referenced);
      }
      if (entry !== document && !hinted.has(entry) && !referenced.has(entry)) {
        this.issues.set(
          document.location,
          createUnusedSchemaWarning(document.fileName, entry.fileName),
        );
      }
    }
  }

  /** Resolves with whether any entry was added. */
  private async addHintedEntries(hints: SchemaHint[]): Promise<boolean> {
    const { plan, entries } = this;
    const entryCount = entries.length;
    for (const hint of hints) {
      const reference = { ...hint, kind: 'import' } as const;
      if (!plan.usesHints && !plan.approvedUrls.includes(hint.schemaLocation)) continue;
      const document = await this.resolveReference(reference, plan.documentLocation, true);
      if (!document) this.reportMissing(reference, plan.documentLocation);
      else if (!entries.includes(document)) entries.push(document);
    }
    return entries.length > entryCount;
  }

  private async compileEntries(): Promise<SchemaSet | null> {
    if (this.entries.length === 0) return null;
    return loadSchemaSet(this.entries, async request => {
      const base = request.referrer.location;
      const document = await this.resolveReference(request, base, isHttpUrl(base));
      if (!document || request.kind !== 'import') return document;
      // Schema families publish one schema at several addresses, with and without a version.
      const alternative = [...this.entries, ...this.imports].find(loaded =>
        areAlternatives(loaded, document),
      );
      if (!alternative) this.imports.add(document);
      return alternative ?? document;
    });
  }

  private async resolveReference(
    reference: SchemaReference,
    base: string,
    mayFetch: boolean,
  ): Promise<SchemaDocument | null> {
    const picked = this.picked.findDocument(reference, base);
    if (picked || reference.schemaLocation === null) return picked;
    const location = resolveLocation(base, reference.schemaLocation);
    // A fetched schema can lead only to other addresses, never to a local file.
    const isAllowed = isHttpUrl(location)
      ? mayFetch || this.plan.approvedUrls.includes(location)
      : !isHttpUrl(base);
    return isAllowed ? this.readDocument(location) : null;
  }

  private reportMissing({ schemaLocation, namespace }: SchemaReference, base: string): void {
    if (schemaLocation === null) {
      this.issues.set(
        namespace,
        createMissingSchemaIssue('', `The schema for the namespace "${namespace}" is missing.`),
      );
      return;
    }
    const location = resolveLocation(base, schemaLocation);
    const message = this.failureMessages.get(location) ?? null;
    this.issues.set(
      location,
      createMissingSchemaIssue(isHttpUrl(location) ? location : schemaLocation, message),
    );
  }
}

/** Chooses, reads and compiles the schemas for the document in `table`. */
export function loadSchemas(
  plan: SchemaPlan,
  table: NodeTable,
  readSchema: SchemaReader,
): Promise<LoadedSchemas> {
  return new SchemaLoader(plan, new SchemaLibrary(readSchema)).loadSchemas(table);
}
