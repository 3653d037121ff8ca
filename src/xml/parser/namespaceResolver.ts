import { getOrInsert } from '../collections';
import { XML_NAMESPACE, XMLNS_NAMESPACE } from '../names';
import { AttributeFlag, type NodeColumns, NodeFlag } from '../nodeColumns';
import type { TextRange } from '../textChange';
import type { RecoverableErrorCode } from './errorCodes';
import type { ParserContext } from './parserContext';
import type { NameSymbol, Namespace, PrefixBinding } from './symbolTable';

/** A binding to restore when `element` ends. */
interface ShadowedBinding {
  readonly element: number;
  readonly binding: PrefixBinding;
  readonly namespace: Namespace | undefined;
  readonly previous: ShadowedBinding | undefined;
}

/** Tracks the last element that had an attribute with one pair of namespace and local name. */
interface ExpandedName {
  lastOwnerElement: number;
}

/** Namespaces in XML 1.0, section 3, "Reserved Prefixes and Namespace Names". */
function describeInvalidDeclaration(prefix: string, uri: string, version: string): string | null {
  if (prefix === 'xmlns') return 'The prefix "xmlns" is reserved and cannot be declared.';
  if (uri === XMLNS_NAMESPACE) return `The namespace "${uri}" is reserved and cannot be declared.`;
  if ((prefix === 'xml') !== (uri === XML_NAMESPACE)) {
    return `The prefix "xml" and the namespace "${XML_NAMESPACE}" belong only to each other.`;
  }
  if (prefix !== '' && uri === '' && version !== '1.1') {
    return `The prefix "${prefix}" cannot be declared with an empty namespace.`;
  }
  return null;
}

/** Applies Namespaces in XML to each start tag. Its errors never stop the parser. */
export class NamespaceResolver {
  private readonly namespaces = new Map<string, Namespace>();
  private readonly bindings = new Map<string, PrefixBinding>();
  private readonly nodes: NodeColumns;
  private lastShadowed: ShadowedBinding | undefined = undefined;
  private readonly expandedNames = new Map<string, ExpandedName>();
  private readonly expandedNamesById: (ExpandedName | undefined)[] = [undefined];
  private readonly noNamespace = this.internNamespace('');
  private readonly xmlnsNamespace = this.internNamespace(XMLNS_NAMESPACE);

  constructor(private readonly context: ParserContext) {
    this.nodes = context.table.nodes;
    this.getBinding('').namespace = this.noNamespace;
    this.getBinding('xml').namespace = this.internNamespace(XML_NAMESPACE);
  }

  /** Binds the prefix that `attribute` declares, until `element` ends. */
  declareNamespace(element: number, attribute: number, symbol: NameSymbol): void {
    const { table, declaration } = this.context;
    table.attributes.flags[attribute] |= AttributeFlag.NamespaceDeclaration;
    table.attributes.nameIds[attribute] = this.getNameId(symbol, this.xmlnsNamespace);
    const prefix = symbol.prefix === '' ? '' : symbol.localName;
    const uri = table.getAttributeValue(attribute);
    // Generated documents repeat one declaration on every record.
    const repeated = symbol.declaredNamespace?.uri === uri ? symbol.declaredNamespace : undefined;
    const message = repeated ? null : describeInvalidDeclaration(prefix, uri, declaration.version);
    if (message !== null) {
      this.reportError(
        'invalid-namespace-declaration',
        message,
        table.getAttributeNameRange(attribute),
      );
      return;
    }
    const namespace = (symbol.declaredNamespace = repeated ?? this.internNamespace(uri));
    const binding = (symbol.declaredBinding ??= this.getBinding(prefix));
    this.lastShadowed = {
      element,
      binding,
      namespace: binding.namespace,
      previous: this.lastShadowed,
    };
    binding.namespace = prefix !== '' && namespace === this.noNamespace ? undefined : namespace;
    table.attributes.flags[attribute] |= AttributeFlag.BindsPrefix;
    table.nodes.flags[element] |= NodeFlag.DeclaresNamespace;
  }

  closeScope(element: number): void {
    while (this.lastShadowed?.element === element) this.restoreBinding(this.lastShadowed);
  }

  resolveElementName(element: number, symbol: NameSymbol): void {
    const { namespace } = (symbol.binding ??= this.getBinding(symbol.prefix));
    this.nodes.nameIds[element] = this.getNameId(symbol, namespace ?? this.noNamespace);
    if (namespace === undefined || !symbol.isQualifiedName) {
      this.reportUnresolvedName(symbol, this.context.table.getNameRange(element));
    }
  }

  /** Resolves the name of an attribute that has a colon and is not a namespace declaration. */
  resolvePrefixedAttribute(element: number, attribute: number, symbol: NameSymbol): void {
    const { table } = this.context;
    const { namespace } = (symbol.binding ??= this.getBinding(symbol.prefix));
    if (!namespace || !symbol.isQualifiedName) {
      table.attributes.nameIds[attribute] = this.getUnqualifiedNameId(symbol);
      this.reportUnresolvedName(symbol, table.getAttributeNameRange(attribute));
      return;
    }
    const nameId = this.getNameId(symbol, namespace);
    table.attributes.nameIds[attribute] = nameId;
    const expandedName = (this.expandedNamesById[nameId] ??= this.internExpandedName(
      symbol,
      namespace,
    ));
    if (expandedName.lastOwnerElement === element) {
      const message = `The attribute "${symbol.localName}" of namespace "${namespace.uri}" appears twice in this tag, under two prefixes.`;
      this.reportError(
        'duplicate-expanded-attribute',
        message,
        table.getAttributeNameRange(attribute),
      );
    }
    expandedName.lastOwnerElement = element;
  }

  getUnqualifiedNameId(symbol: NameSymbol): number {
    return this.getNameId(symbol, this.noNamespace);
  }

  private restoreBinding({ binding, namespace, previous }: ShadowedBinding): void {
    binding.namespace = namespace;
    this.lastShadowed = previous;
  }

  private getNameId(symbol: NameSymbol, namespace: Namespace): number {
    if (symbol.resolvedNamespace !== namespace) this.resolveSymbol(symbol, namespace);
    return symbol.resolvedNameId;
  }

  private resolveSymbol(symbol: NameSymbol, namespace: Namespace): void {
    // Most symbols stay in one namespace, so a name enters the map only when it is displaced.
    symbol.resolvedNamespace?.nameIds.set(symbol, symbol.resolvedNameId);
    symbol.resolvedNameId = namespace.nameIds.get(symbol) ?? this.addName(symbol, namespace.uri);
    symbol.resolvedNamespace = namespace;
  }

  private addName({ text, prefix, localName }: NameSymbol, namespaceUri: string): number {
    const { names } = this.context.table;
    const id = names.length;
    names.push({ id, qualifiedName: text, prefix, localName, namespaceUri });
    this.expandedNamesById.push(undefined);
    return id;
  }

  private internNamespace(uri: string): Namespace {
    return getOrInsert(this.namespaces, uri, () => ({ uri, nameIds: new Map() }));
  }

  private internExpandedName(symbol: NameSymbol, namespace: Namespace): ExpandedName {
    const key = `${symbol.localName} ${namespace.uri}`;
    return getOrInsert(this.expandedNames, key, () => ({ lastOwnerElement: 0 }));
  }

  private getBinding(prefix: string): PrefixBinding {
    return getOrInsert(this.bindings, prefix, () => ({ namespace: undefined }));
  }

  private reportUnresolvedName(symbol: NameSymbol, range: TextRange): void {
    if (symbol.isReported) return;
    symbol.isReported = true;
    const { prefix, text } = symbol;
    if (!symbol.isQualifiedName) {
      const message = `"${text}" is not a valid name. A colon may only separate a prefix from a name.`;
      this.reportError('invalid-qualified-name', message, range);
    } else if (prefix === 'xmlns') {
      this.reportError(
        'invalid-qualified-name',
        'An element cannot have the prefix "xmlns".',
        range,
      );
    } else {
      const message = `The prefix "${prefix}" is not declared. Add xmlns:${prefix}="…" to this element or one around it.`;
      this.reportError('unbound-prefix', message, range);
    }
  }

  private reportError(code: RecoverableErrorCode, message: string, range: TextRange): void {
    this.context.scanner.reportError(code, message, range.start, range.end);
  }
}
