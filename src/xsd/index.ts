export {
  listAttributeCompletions,
  listValueCompletions,
  type ValueCompletion,
} from './assist/attributeCompletions';
export { listElementCompletions, type NameCompletion } from './assist/elementCompletions';
export type { Schema } from './components';
export { readSchemaHints, type SchemaHint } from './loading/schemaHints';
export {
  type SchemaReference,
  type SchemaSource,
  type SchemaSummary,
  summarizeSchemas,
} from './loading/schemaSource';
export { loadSchemaSet, type SchemaSet } from './loadSchemaSet';
export { validateDocument, type ValidationResult } from './validateDocument';
export type { UncheckedNamespace } from './validation/validationContext';
