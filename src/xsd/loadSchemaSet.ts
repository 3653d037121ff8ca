import type { Issue } from '../xml/diagnostic';
import { SchemaCompiler } from './compiling/schemaCompiler';
import type { Schema } from './components';
import { loadDocuments } from './loading/loadDocuments';
import type { SchemaRequest, SchemaResolver, SchemaSource } from './loading/schemaSource';

export interface SchemaSet {
  /** Always usable: what a fault or a missing document affects is left unchecked. */
  readonly schema: Schema;
  /** Errors in the schema documents, and "not checked" warnings for XSD 1.1 constructs. */
  readonly issues: readonly Issue[];
  /** The requests for needed documents that the resolver answered with null. */
  readonly unresolvedReferences: readonly SchemaRequest[];
  /** The distinct sources that were read. */
  readonly sources: readonly SchemaSource[];
}

/** Loads `entries` and every document that they refer to, and compiles them into one schema. */
export async function loadSchemaSet(
  entries: readonly SchemaSource[],
  resolveSchema: SchemaResolver,
): Promise<SchemaSet> {
  const documents = await loadDocuments(entries, resolveSchema);
  const compiler = new SchemaCompiler(documents);
  const schema = compiler.compileSchema();
  return {
    schema,
    issues: documents.issues.listIssues(),
    unresolvedReferences: compiler.references.listUnresolvedReferences(),
    sources: [...documents.sources.values()],
  };
}
