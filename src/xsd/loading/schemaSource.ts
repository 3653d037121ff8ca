import { NodeKind, type NodeTable } from '../../xml/nodeTable';
import type { ParseResult } from '../../xml/parser/parseXml';
import { XSD_NAMESPACE } from '../names';
import { readTokenAttribute } from '../tableQueries';

/** A schema document, or a document such as a WSDL that embeds schemas. */
export interface SchemaSource {
  /** The identity of the document: sources with equal locations are loaded once. */
  readonly location: string;
  /** The name that issues show. */
  readonly fileName: string;
  readonly parseResult: ParseResult;
}

export interface SchemaReference {
  readonly kind: 'include' | 'import' | 'redefine';
  readonly schemaLocation: string | null;
  /** The namespace that the referenced components will have. Empty for no namespace. */
  readonly namespace: string;
}

export interface SchemaRequest extends SchemaReference {
  readonly referrer: SchemaSource;
}

/** Resolves to null when the document is unavailable. A rejection aborts the load. */
export type SchemaResolver = (request: SchemaRequest) => Promise<SchemaSource | null>;

export interface SchemaSummary {
  /** Empty for no namespace. */
  readonly targetNamespace: string;
  /** The local names of the global elements. */
  readonly elementNames: readonly string[];
  readonly references: readonly SchemaReference[];
}

const REFERENCE_KINDS = new Map<string, SchemaReference['kind']>([
  ['include', 'include'],
  ['import', 'import'],
  ['redefine', 'redefine'],
  ['override', 'redefine'],
]);

/** One summary for each xs:schema element in `table`, without compiling or checking any. */
export function summarizeSchemas(table: NodeTable): SchemaSummary[] {
  return findSchemaElements(table).map(schemaElement => {
    const targetNamespace = readTokenAttribute(table, schemaElement, 'targetNamespace') ?? '';
    const children = table.listChildElements(schemaElement);
    return {
      targetNamespace,
      elementNames: children
        .filter(child => isXsdElement(table, child, 'element'))
        .flatMap(child => readTokenAttribute(table, child, 'name') ?? []),
      references: children.flatMap(child => readReference(table, child, targetNamespace) ?? []),
    };
  });
}

/** The outermost xs:schema elements. */
export function findSchemaElements(table: NodeTable): number[] {
  const schemaElements: number[] = [];
  for (let node = 1; node < table.nodeCount; node++) {
    if (!isXsdElement(table, node, 'schema')) continue;
    schemaElements.push(node);
    node = table.getSubtreeEnd(node) - 1;
  }
  return schemaElements;
}

export function isXsdElement(table: NodeTable, node: number, localName: string): boolean {
  if (table.getKind(node) !== NodeKind.Element) return false;
  const name = table.getName(node);
  return name.localName === localName && name.namespaceUri === XSD_NAMESPACE;
}

/** Null unless `element`, a child of xs:schema, refers to another schema document. */
export function readReference(
  table: NodeTable,
  element: number,
  targetNamespace: string,
): SchemaReference | null {
  const kind = REFERENCE_KINDS.get(table.getName(element).localName);
  if (!kind) return null;
  const schemaLocation = readTokenAttribute(table, element, 'schemaLocation');
  const importedNamespace = readTokenAttribute(table, element, 'namespace') ?? '';
  return {
    kind,
    schemaLocation,
    namespace: kind === 'import' ? importedNamespace : targetNamespace,
  };
}
