import { getOrInsert } from '../../xml/collections';
import type { XmlName } from '../../xml/nodeTable';
import type { SchemaReference } from '../../xsd';
import { hasNamespace, type SchemaDocument } from './schemaLibrary';
import { getFileName, getReversedSegments, resolveLocation } from './schemaLocations';

/** How many segments, from the file name upwards, two locations share. Letter case is ignored. */
function countSharedSegments(left: string, right: string): number {
  const leftSegments = getReversedSegments(left.toLowerCase());
  const rightSegments = getReversedSegments(right.toLowerCase());
  const index = leftSegments.findIndex((segment, position) => segment !== rightSegments[position]);
  return index < 0 ? leftSegments.length : index;
}

function declaresElement({ summaries }: SchemaDocument, localName: string): boolean {
  return summaries.some(({ elementNames }) => elementNames.includes(localName));
}

/** The files that the user picked, which have lost the directories that their references assume. */
export class PickedSchemas {
  private readonly documentsByFileName = new Map<string, SchemaDocument[]>();
  /** The documents that no other includes or redefines. */
  private readonly mainDocuments: SchemaDocument[];

  constructor(readonly documents: readonly SchemaDocument[]) {
    for (const document of documents) {
      getOrInsert(this.documentsByFileName, document.fileName.toLowerCase(), () => []).push(
        document,
      );
    }
    const parts = new Set(
      documents.flatMap(({ location, summaries }) =>
        summaries
          .flatMap(({ references }) => references)
          .filter(({ kind }) => kind !== 'import')
          .map(reference => this.findByPath(reference, location)),
      ),
    );
    this.mainDocuments = documents.filter(document => !parts.has(document));
  }

  /** Matches by path, then by file name, then for an import by namespace, where unambiguous. */
  findDocument(reference: SchemaReference, baseLocation: string): SchemaDocument | null {
    const byPath = this.findByPath(reference, baseLocation);
    if (byPath || reference.kind !== 'import') return byPath;
    const candidates = this.mainDocuments.filter(document =>
      hasNamespace(document, reference.namespace),
    );
    return candidates.length === 1 ? candidates[0] : null;
  }

  /** The documents to load for a root element and the namespaces in use, the likeliest first. */
  chooseEntries(root: XmlName | null, usedNamespaces: ReadonlySet<string>): SchemaDocument[] {
    const { documents, mainDocuments } = this;
    const entries = mainDocuments.filter(({ summaries }) =>
      summaries.some(({ targetNamespace }) => usedNamespaces.has(targetNamespace)),
    );
    if (root) {
      const getRank = (document: SchemaDocument): number =>
        2 * Number(hasNamespace(document, root.namespaceUri)) +
        Number(declaresElement(document, root.localName));
      // With the root in another namespace, its schema is still needed to say so.
      if (!entries.some(entry => hasNamespace(entry, root.namespaceUri))) {
        entries.push(...documents.filter(document => declaresElement(document, root.localName)));
      }
      entries.sort((left, right) => getRank(right) - getRank(left));
    }
    return [entries, mainDocuments].find(candidates => candidates.length > 0) ?? [...documents];
  }

  /** Adds to `referenced` the documents that `entry` includes or imports, at any depth. */
  collectReferencedDocuments(entry: SchemaDocument, referenced: Set<SchemaDocument>): void {
    const referrers = [entry];
    for (const { location, summaries } of referrers) {
      for (const reference of summaries.flatMap(({ references }) => references)) {
        const document = this.findDocument(reference, location);
        if (!document || referenced.has(document)) continue;
        referenced.add(document);
        referrers.push(document);
      }
    }
  }

  private findByPath(
    { kind, namespace, schemaLocation }: SchemaReference,
    baseLocation: string,
  ): SchemaDocument | null {
    if (schemaLocation === null) return null;
    const location = resolveLocation(baseLocation, schemaLocation);
    const fitsNamespace = (document: SchemaDocument): boolean =>
      hasNamespace(document, namespace) || (kind !== 'import' && hasNamespace(document, ''));
    const [best, second] = (this.documentsByFileName.get(getFileName(location).toLowerCase()) ?? [])
      .filter(document => document.location === location || fitsNamespace(document))
      .map(document => ({ document, score: countSharedSegments(document.location, location) }))
      .sort((left, right) => right.score - left.score);
    return best && best.score !== second?.score ? best.document : null;
  }
}
