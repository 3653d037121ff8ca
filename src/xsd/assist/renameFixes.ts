import type { QuickFix } from '../../xml/diagnostic';
import { addAttribute, renameAttribute, setAttributeValue } from '../../xml/edits/attributeEdits';
import { renameElement } from '../../xml/edits/structureEdits';
import { XMLNS_NAMESPACE } from '../../xml/names';
import { NO_ATTRIBUTE, type NodeTable } from '../../xml/nodeTable';
import type { TextChange } from '../../xml/textChange';
import type { Schema } from '../components';
import type { ExpandedName } from '../names';
import type { ValueLocation } from '../validation/faults';
import { NamespaceScope } from './namespaceScope';

export function createElementRenameFix(
  schema: Schema,
  table: NodeTable,
  element: number,
  target: ExpandedName,
): QuickFix {
  const { prefix, namespaceUri } = table.getName(element);
  const scope = new NamespaceScope(schema, table.getNamespacesInScope(element));
  let qualifiedName = prefix ? `${prefix}:${target.localName}` : target.localName;
  const changes: TextChange[] = [];
  if (target.namespaceUri !== namespaceUri) {
    const declaration = findOwnDeclaration(table, element, prefix);
    if (declaration !== NO_ATTRIBUTE && (target.namespaceUri || !prefix)) {
      // This moves the descendants that share the declaration too.
      changes.push(setAttributeValue(table, declaration, target.namespaceUri));
    } else {
      if (!scope.canWriteName(target, 'element') && (!prefix || !target.namespaceUri)) {
        scope.defaultNamespace = target.namespaceUri;
        changes.push(setDefaultNamespace(table, element, target.namespaceUri));
      }
      qualifiedName = scope.writeName(target, 'element');
    }
  }
  const isRenamed = qualifiedName !== table.getName(element).qualifiedName;
  if (isRenamed) changes.push(...renameElement(table, element, qualifiedName));
  const namespaceTitle = target.namespaceUri
    ? `Use namespace "${target.namespaceUri}"`
    : 'Use no namespace';
  const title = isRenamed ? `Change to <${qualifiedName}>` : namespaceTitle;
  return { title, changes: addDeclarations(table, element, scope, changes) };
}

export function createAttributeRenameFix(
  schema: Schema,
  table: NodeTable,
  { element, attribute }: ValueLocation,
  target: ExpandedName,
): QuickFix {
  const scope = new NamespaceScope(schema, table.getNamespacesInScope(element));
  const name = scope.writeName(target, 'attribute');
  return {
    title: `Change to ${name}`,
    changes: addDeclarations(table, element, scope, [renameAttribute(table, attribute, name)]),
  };
}

/** `changes` and those that declare the new prefixes of `scope` on `element`, in text order. */
export function addDeclarations(
  table: NodeTable,
  element: number,
  scope: NamespaceScope,
  changes: readonly TextChange[],
): TextChange[] {
  return scope.declarations
    .map(({ name, value }) => addAttribute(table, element, name, value))
    .concat(changes)
    .sort((left, right) => left.from - right.from);
}

function findOwnDeclaration(table: NodeTable, element: number, prefix: string): number {
  const attribute = table.findAttribute(element, prefix || 'xmlns', XMLNS_NAMESPACE);
  return attribute !== NO_ATTRIBUTE && table.isAttributeInText(attribute)
    ? attribute
    : NO_ATTRIBUTE;
}

function setDefaultNamespace(table: NodeTable, element: number, namespaceUri: string): TextChange {
  const declaration = findOwnDeclaration(table, element, '');
  return declaration === NO_ATTRIBUTE
    ? addAttribute(table, element, 'xmlns', namespaceUri)
    : setAttributeValue(table, declaration, namespaceUri);
}
