import { getOrInsert } from '../../xml/collections';
import { parseXml } from '../../xml/parser/parseXml';
import { type SchemaSource, type SchemaSummary, summarizeSchemas } from '../../xsd';
import { getFileName, isHttpUrl } from './schemaLocations';

export type SchemaReadResult =
  /** `location` is the URL after redirects. */
  | { readonly location: string; readonly text: string }
  /** `message` is for the user. It is null if there is simply no such document. */
  | { readonly message: string | null };

export type SchemaReader = (location: string) => Promise<SchemaReadResult>;

export interface SchemaDocument extends SchemaSource {
  /** One for each xs:schema element in the document. */
  readonly summaries: readonly SchemaSummary[];
}

export interface ReadFailure {
  readonly message: string | null;
}

function describeNonSchemaContent({
  parseResult: { table, fatalError },
  summaries,
}: SchemaDocument): string | null {
  if (summaries.length > 0) return null;
  if (/<(!doctype\s+)?html[\s>]/i.test(table.text.slice(0, 1000)))
    return 'the address gave a web page, not an XML schema.';
  return fatalError ? 'the content is not XML.' : null;
}

/** Reads and parses each schema document once. */
export class SchemaLibrary {
  private readonly reads = new Map<string, Promise<SchemaDocument | ReadFailure>>();
  private readonly documents = new Map<string, SchemaDocument>();

  constructor(private readonly readSchema: SchemaReader) {}

  readDocument(location: string): Promise<SchemaDocument | ReadFailure> {
    return getOrInsert(this.reads, location, async () => {
      const result = await this.readSchema(location);
      if ('message' in result) return result;
      const document = getOrInsert(this.documents, result.location, () => {
        const parseResult = parseXml(result.text);
        const summaries = summarizeSchemas(parseResult.table);
        return {
          location: result.location,
          fileName: getFileName(result.location),
          parseResult,
          summaries,
        };
      });
      const reason = isHttpUrl(location) ? describeNonSchemaContent(document) : null;
      return reason === null ? document : { message: `Schema fetch failed: ${reason}` };
    });
  }
}

export function hasNamespace({ summaries }: SchemaDocument, namespace: string): boolean {
  return summaries.some(({ targetNamespace }) => targetNamespace === namespace);
}

/** Whether two documents are copies or versions of one schema, which cannot be loaded together. */
export function areAlternatives(left: SchemaDocument, right: SchemaDocument): boolean {
  if (left.parseResult.table.text === right.parseResult.table.text) return true;
  return left.summaries.some(({ targetNamespace, elementNames }) =>
    right.summaries.some(other => {
      if (other.targetNamespace !== targetNamespace) return false;
      const otherNames = new Set(other.elementNames);
      return elementNames.some(name => otherNames.has(name));
    }),
  );
}
