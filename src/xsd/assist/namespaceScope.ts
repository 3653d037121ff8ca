import type { Schema } from '../components';
import { type NameRole, qualifyName } from '../documentNames';
import type { ExpandedName } from '../names';

export interface AttributeText {
  readonly name: string;
  readonly value: string;
}

/** Writes names at one point of a document, and collects the declarations that they need. */
export class NamespaceScope {
  /** The xmlns attributes to add to the element that the names were written for. */
  readonly declarations: AttributeText[] = [];
  private namespaces: ReadonlyMap<string, string>;

  constructor(
    private readonly schema: Schema,
    namespacesInScope: ReadonlyMap<string, string>,
  ) {
    this.namespaces = namespacesInScope;
  }

  get defaultNamespace(): string {
    return this.namespaces.get('') ?? '';
  }

  set defaultNamespace(namespaceUri: string) {
    if (namespaceUri !== this.defaultNamespace) this.bindPrefix('', namespaceUri);
  }

  canWriteName(name: ExpandedName, role: NameRole): boolean {
    return qualifyName(name, role, this.namespaces) !== null;
  }

  /** An element in no namespace requires that `defaultNamespace` is empty. */
  writeName(name: ExpandedName, role: NameRole): string {
    return (
      qualifyName(name, role, this.namespaces) ??
      `${this.declarePrefix(name.namespaceUri)}:${name.localName}`
    );
  }

  private declarePrefix(namespaceUri: string): string {
    const preferredPrefix = this.schema.prefixes.get(namespaceUri) ?? 'ns';
    let prefix = preferredPrefix;
    for (let suffix = 2; this.namespaces.has(prefix); suffix++) {
      prefix = `${preferredPrefix}${suffix}`;
    }
    this.bindPrefix(prefix, namespaceUri);
    this.declarations.push({ name: `xmlns:${prefix}`, value: namespaceUri });
    return prefix;
  }

  private bindPrefix(prefix: string, namespaceUri: string): void {
    this.namespaces = new Map(this.namespaces).set(prefix, namespaceUri);
  }
}
