import type { NodeTable } from '../xml/nodeTable';
import type { ExpandedName } from './names';
import { describeNamespace } from './wording';

export type NameRole = 'element' | 'attribute';

/** How to write `name` with the prefixes in `namespaces`. Null if none of them serves. */
export function qualifyName(
  name: ExpandedName,
  role: NameRole,
  namespaces: ReadonlyMap<string, string>,
): string | null {
  const unprefixedNamespace = role === 'element' ? namespaces.get('') : '';
  if (name.namespaceUri === unprefixedNamespace) return name.localName;
  for (const [prefix, namespaceUri] of namespaces) {
    if (prefix && namespaceUri && namespaceUri === name.namespaceUri) {
      return `${prefix}:${name.localName}`;
    }
  }
  return null;
}

/** Names an element or attribute for a message, in the prefixes that are in scope at `scope`. */
export function describeName(
  table: NodeTable,
  scope: number,
  name: ExpandedName,
  role: NameRole,
): string {
  const qualifiedName = qualifyName(name, role, table.getNamespacesInScope(scope));
  const text = qualifiedName ?? name.localName;
  const label = role === 'element' ? `<${text}>` : text;
  return qualifiedName ? label : `${label} (in ${describeNamespace(name.namespaceUri)})`;
}
