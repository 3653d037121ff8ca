import type { SchemaNode } from '../loading/schemaNode';
import { XML_NAMESPACE_SOURCE } from '../loading/xmlNamespaceSchema';
import { NameMap } from '../nameMap';
import { areNamesEqual, type ExpandedName } from '../names';

/** Each name is also the noun that messages use. */
export type SymbolSpace =
  | 'type'
  | 'element'
  | 'attribute'
  | 'group'
  | 'attribute group'
  | 'notation'
  | 'identity constraint';

const SYMBOL_SPACES: Partial<Record<string, SymbolSpace>> = {
  simpleType: 'type',
  complexType: 'type',
  element: 'element',
  attribute: 'attribute',
  group: 'group',
  attributeGroup: 'attribute group',
  notation: 'notation',
  key: 'identity constraint',
  keyref: 'identity constraint',
  unique: 'identity constraint',
};

export function isIdentityConstraint(node: SchemaNode): boolean {
  return SYMBOL_SPACES[node.name] === 'identity constraint';
}

/** The nodes that define the named components of a schema set, with redefinitions applied. */
export class DefinitionIndex {
  readonly definitions: Record<SymbolSpace, NameMap<SchemaNode>> = {
    type: new NameMap(),
    element: new NameMap(),
    attribute: new NameMap(),
    group: new NameMap(),
    'attribute group': new NameMap(),
    notation: new NameMap(),
    'identity constraint': new NameMap(),
  };
  /** The definition that each self-reference inside a redefinition stands for. */
  readonly originalsByReference = new Map<SchemaNode, SchemaNode>();
  /** For each redefined group that does not refer to itself, the original that it must restrict. */
  readonly originalsByRestriction = new Map<SchemaNode, SchemaNode>();
  private readonly earlierVersions = new Map<SchemaNode, readonly SchemaNode[]>();

  constructor(
    roots: readonly SchemaNode[],
    private readonly incompleteNamespaces: ReadonlySet<string>,
  ) {
    for (const root of roots) {
      for (const child of root.children) this.addDefinition(child);
      for (const node of findDescendants(root, isIdentityConstraint)) this.addDefinition(node);
    }
    for (const node of roots.flatMap(root => root.children)) {
      if (node.name !== 'redefine' && node.name !== 'override') continue;
      for (const child of node.children) this.replaceDefinition(child);
    }
  }

  private addDefinition(node: SchemaNode): void {
    const space = SYMBOL_SPACES[node.name];
    const name = node.getGlobalName();
    if (!space || !name) return;
    const existing = this.definitions[space].get(name);
    if (!existing) this.definitions[space].set(name, node);
    else if (!isHarmlessDuplicate(node, existing)) reportDuplicate(node, space, existing);
  }

  private replaceDefinition(node: SchemaNode): void {
    const space = SYMBOL_SPACES[node.name];
    const name = node.getGlobalName();
    if (!space || !name) return;
    const original = this.definitions[space].get(name);
    if (node.parent?.name === 'override') return this.definitions[space].set(name, node);
    if (original) {
      this.definitions[space].set(name, node);
      this.checkEarlierVersions(node, space, original);
      return this.linkRedefinition(node, name, original);
    }
    if (!this.incompleteNamespaces.has(name.namespaceUri)) {
      const message = `The redefined schema has no ${space} ${name.localName}.`;
      node.reportFault('schema-invalid-redefinition', message, 'name');
    }
  }

  /** A document cannot redefine what it has itself defined, even by way of another document. */
  private checkEarlierVersions(node: SchemaNode, space: SymbolSpace, original: SchemaNode): void {
    const versions = [original, ...(this.earlierVersions.get(original) ?? [])];
    const ownVersion = versions.find(version => version.root === node.root);
    if (ownVersion) reportDuplicate(node, space, ownVersion);
    else this.earlierVersions.set(node, versions);
  }

  private linkRedefinition(node: SchemaNode, name: ExpandedName, original: SchemaNode): void {
    const references = findSelfReferences(node, name);
    for (const reference of references) this.originalsByReference.set(reference, original);
    const reportFault = (requirement: string): void =>
      node.reportFault(
        'schema-invalid-redefinition',
        `The redefinition of ${name.localName} ${requirement}.`,
        'name',
      );
    if (references.length > 1 || references.some(hasOccurrenceRange)) {
      reportFault('may refer to the original only once');
    } else if (references.length === 0 && SYMBOL_SPACES[node.name] === 'type') {
      reportFault('must have the original as its base type');
    } else if (references.length === 0) {
      this.originalsByRestriction.set(node, original);
    }
  }
}

/** Schema sets often carry two copies of one file, and their own declarations of xml:lang. */
function isHarmlessDuplicate(node: SchemaNode, existing: SchemaNode): boolean {
  return (
    node.document.source === XML_NAMESPACE_SOURCE ||
    (node.element === existing.element && node.table.text === existing.table.text)
  );
}

function reportDuplicate(node: SchemaNode, space: SymbolSpace, existing: SchemaNode): void {
  const message = `The ${space} ${node.attributes.name} is already defined in ${existing.document.source.fileName}.`;
  node.reportFault('schema-duplicate-definition', message, 'name');
}

function hasOccurrenceRange({ attributes }: SchemaNode): boolean {
  return Number(attributes.minOccurs ?? 1) !== 1 || Number(attributes.maxOccurs ?? 1) !== 1;
}

function findSelfReferences(node: SchemaNode, name: ExpandedName): SchemaNode[] {
  const refersToName = (candidate: SchemaNode, attributeName: string): boolean =>
    candidate.getReferences(attributeName).some(reference => areNamesEqual(reference, name));
  if (SYMBOL_SPACES[node.name] !== 'type') {
    return findDescendants(node, each => each.name === node.name && refersToName(each, 'ref'));
  }
  const content = node.findChild('simpleContent', 'complexContent') ?? node;
  return content.children.filter(derivation => refersToName(derivation, 'base'));
}

function findDescendants(
  node: SchemaNode,
  matches: (descendant: SchemaNode) => boolean,
  descendants: SchemaNode[] = [],
): SchemaNode[] {
  for (const child of node.children) {
    if (matches(child)) descendants.push(child);
    findDescendants(child, matches, descendants);
  }
  return descendants;
}
