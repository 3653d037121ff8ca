import type { TextEdit, TextRange } from './textChange';

export type Severity = 'error' | 'warning';

/** An error or a warning on a range of text. Plain data, so it can cross the bridge as JSON. */
export interface Diagnostic<Code extends string = string> extends TextRange {
  /** Stable kebab-case identifier. It selects the quick fixes. */
  readonly code: Code;
  readonly kind: 'wellformed' | 'schema' | 'fetch';
  readonly severity: Severity;
  readonly message: string;
}

/** A diagnostic with its 1-based position. `column` counts UTF-16 code units. */
export interface Issue extends Diagnostic {
  readonly line: number;
  readonly column: number;
  /** Set when the range is in a schema document and not in the open document. */
  readonly fileName?: string;
  /** XPath of the element at the range. */
  readonly path?: string;
}

export interface QuickFix extends TextEdit {
  /** Button label, such as `Change to </order>`. */
  readonly title: string;
}
