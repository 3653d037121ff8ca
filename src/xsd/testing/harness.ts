import type { QuickFix } from '../../xml/diagnostic';
import { runJob } from '../../xml/job';
import { parseXml } from '../../xml/parser/parseXml';
import {
  loadSchemaSet,
  type Schema,
  type SchemaSet,
  type SchemaSource,
  validateDocument,
  type ValidationResult,
} from '..';
import { XSD_NAMESPACE, XSI_NAMESPACE } from '../names';

export const XSI = `xmlns:xsi="${XSI_NAMESPACE}"`;

export function writeSchema(body: string, attributes = ''): string {
  return `<xs:schema xmlns:xs="${XSD_NAMESPACE}" ${attributes}>${body}</xs:schema>`;
}

/** A global element `r` whose anonymous complex type has `content`. */
export function writeRoot(content: string, constraints = ''): string {
  return `<xs:element name="r"><xs:complexType>${content}</xs:complexType>${constraints}</xs:element>`;
}

/** A model group of untyped elements from a list such as `a b? c* d+ e{2,3}`. */
export function writeGroup(compositor: string, elements: string, attributes = ''): string {
  const counts: Record<string, string> = {
    '': '1,1',
    '?': '0,1',
    '*': '0,unbounded',
    '+': '1,unbounded',
  };
  const particles = Array.from(elements.matchAll(/(\w+)(\S*)/g), ([, name, suffix]) => {
    const [minOccurs, maxOccurs] = (counts[suffix] ?? suffix.slice(1, -1)).split(',');
    return `<xs:element name="${name}" minOccurs="${minOccurs}" maxOccurs="${maxOccurs}"/>`;
  });
  return `<xs:${compositor} ${attributes}>${particles.join('')}</xs:${compositor}>`;
}

/** The element `r` with an empty child for each name in `childNames`. */
export function writeChildren(childNames: string): string {
  return `<r>${childNames.replace(/(\w+) ?/g, '<$1/>')}</r>`;
}

export function createSource(fileName: string, text: string): SchemaSource {
  return { location: fileName, fileName, parseResult: parseXml(text) };
}

/** Loads the first of `textsByFileName`, and resolves schema locations among all of them. */
export function loadFiles(textsByFileName: Record<string, string>): Promise<SchemaSet> {
  const sources = Object.entries(textsByFileName).map(([fileName, text]) =>
    createSource(fileName, text),
  );
  return loadSchemaSet([sources[0]], ({ schemaLocation }) =>
    Promise.resolve(sources.find(source => source.location === schemaLocation) ?? null),
  );
}

export function loadBody(body: string, attributes = ''): Promise<SchemaSet> {
  return loadFiles({ 'main.xsd': writeSchema(body, attributes) });
}

/** @throws Error when the schema has an issue. */
export async function compileBody(body: string, attributes = ''): Promise<Schema> {
  const { schema, issues } = await loadBody(body, attributes);
  if (issues.length > 0) throw new Error(`body has a schema issue: ${issues[0].message}`);
  return schema;
}

/** @throws Error when `text` is not well-formed. */
export function validateText(schema: Schema, text: string): ValidationResult {
  const { table, diagnostics } = parseXml(text);
  if (diagnostics.length > 0) throw new Error(`text is not well-formed: ${diagnostics[0].message}`);
  return runJob(validateDocument(schema, table));
}

export function listMessages(schema: Schema, text: string): string[] {
  return validateText(schema, text).diagnostics.map(diagnostic => diagnostic.message);
}

export function listCodes(schema: Schema, text: string): string[] {
  return validateText(schema, text).diagnostics.map(diagnostic => diagnostic.code);
}

/** The fixes of the first diagnostic of `text`. */
export function listFixes(schema: Schema, text: string): QuickFix[] {
  const result = validateText(schema, text);
  return result.findQuickFixes(result.diagnostics[0]);
}
