import type { NodeTable, XmlName } from '../nodeTable';
import { cachePerTable } from './cachePerTable';

/**
 * Identifies the namespace of `name` in name tests. Each undeclared prefix counts as a namespace
 * of its own, so that a pasted fragment can be queried. No namespace URI contains U+0000.
 */
export function getNamespaceKey({ prefix, namespaceUri }: XmlName): string {
  return prefix !== '' && namespaceUri === '' ? `\0${prefix}` : namespaceUri;
}

function collectPrefixBindings(table: NodeTable): Map<string, string> {
  const bindings = new Map([['', table.lookupNamespace(table.rootElement, '') ?? '']]);
  for (let node = 0; node < table.nodeCount; node++) {
    const declarations = table.getNamespaceDeclarations(node);
    if (!declarations) continue;
    for (const [prefix, namespaceUri] of declarations) {
      if (namespaceUri !== '' && !bindings.has(prefix)) bindings.set(prefix, namespaceUri);
    }
  }
  for (const name of table.names) {
    if (!bindings.has(name.prefix)) bindings.set(name.prefix, getNamespaceKey(name));
  }
  return bindings;
}

/**
 * Maps each prefix of the document to the namespace key of its first declaration, and the empty
 * prefix to the default namespace of the root element.
 */
export const getPrefixBindings = cachePerTable<ReadonlyMap<string, string>>(collectPrefixBindings);
