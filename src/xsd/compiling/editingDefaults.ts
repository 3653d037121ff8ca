import type { DocumentSet } from '../loading/loadDocuments';
import type { SchemaNode } from '../loading/schemaNode';
import { XSI_NAMESPACE } from '../names';

/** The prefix that the schema documents use for each namespace. Entry documents have the last word. */
export function collectPrefixes({ roots }: DocumentSet): Map<string, string> {
  const prefixes = new Map([[XSI_NAMESPACE, 'xsi']]);
  for (const { table, element } of roots) {
    for (const [prefix, namespace] of table.getNamespacesInScope(element)) {
      if (prefix) prefixes.set(namespace, prefix);
    }
  }
  return prefixes;
}

/** Global elements of the entry documents first, and among them those that nothing refers to. */
export function sortRootCandidates(
  nodes: readonly SchemaNode[],
  { entryLocations }: DocumentSet,
  referencedDefinitions: ReadonlySet<SchemaNode>,
): SchemaNode[] {
  const getRank = (node: SchemaNode): number =>
    (entryLocations.has(node.document.source.location) ? 0 : 2) +
    Number(referencedDefinitions.has(node));
  return nodes
    .map(node => ({ node, rank: getRank(node) }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ node }) => node);
}
