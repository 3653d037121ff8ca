import type { Diagnostic } from '../diagnostic';

/** Errors that stop the parser. */
export type FatalErrorCode =
  | 'illegal-character'
  | 'invalid-declaration'
  | 'misplaced-declaration'
  | 'invalid-doctype'
  | 'misplaced-doctype'
  | 'missing-root'
  | 'multiple-roots'
  | 'text-outside-root'
  | 'bare-less-than'
  | 'unclosed-tag'
  | 'invalid-tag'
  | 'unclosed-element'
  | 'mismatched-end-tag'
  | 'unexpected-end-tag'
  | 'duplicate-attribute'
  | 'missing-attribute-space'
  | 'missing-attribute-value'
  | 'unquoted-attribute-value'
  | 'curly-quote'
  | 'unclosed-quote'
  | 'less-than-in-attribute'
  | 'unclosed-comment'
  | 'double-hyphen-in-comment'
  | 'unclosed-cdata'
  | 'cdata-end-in-text'
  | 'unclosed-processing-instruction'
  | 'invalid-processing-instruction'
  | 'bare-ampersand'
  | 'invalid-character-reference'
  | 'undefined-entity'
  | 'recursive-entity'
  | 'unbalanced-entity'
  | 'forbidden-entity-reference'
  | 'nesting-limit'
  | 'entity-expansion-limit';

/** Errors after which the tree, search and Format still work. */
export type RecoverableErrorCode =
  | 'unbound-prefix'
  | 'invalid-qualified-name'
  | 'invalid-namespace-declaration'
  | 'duplicate-expanded-attribute'
  | 'unknown-encoding'
  | 'encoding-mismatch'
  | 'missing-encoding';

export type WarningCode = 'unread-entity';

export type XmlErrorCode = FatalErrorCode | RecoverableErrorCode | WarningCode;
export type XmlDiagnostic = Diagnostic<XmlErrorCode>;
