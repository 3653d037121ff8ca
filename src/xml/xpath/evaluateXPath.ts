import type { NodeTable } from '../nodeTable';
import { compileXPath } from './expressions/compiler';
import { ROOT_CONTEXT } from './expressions/expression';
import { convertNumberToString } from './expressions/numbers';
import { parseXPath } from './syntax/parseXPath';
import { getXPathDocument } from './xpathDocument';

/** `nodes` are in document order. They are not all rows: read them with `describeXPathNode`. */
export type XPathResult =
  | { readonly type: 'node-set'; readonly nodes: readonly number[] }
  | { readonly type: 'boolean' | 'number' | 'string'; readonly value: boolean | number | string };

/**
 * Evaluates an XPath 1.0 expression from the root node of a well-formed document. Throws an
 * XPathError for a fault in `source`.
 */
export function evaluateXPath(table: NodeTable, source: string): XPathResult {
  const document = getXPathDocument(table);
  const expression = compileXPath(document, parseXPath(source));
  if (expression.type !== 'node-set') {
    return { type: expression.type, value: expression.evaluate(ROOT_CONTEXT) };
  }
  const nodes = document.sortInDocumentOrder(expression.evaluate(ROOT_CONTEXT));
  return { type: 'node-set', nodes };
}

/** What the XPath function `string()` returns for `result`. */
export function convertResultToString(table: NodeTable, result: XPathResult): string {
  if (result.type === 'node-set') {
    return result.nodes.length === 0 ? '' : getXPathDocument(table).getStringValue(result.nodes[0]);
  }
  return typeof result.value === 'number'
    ? convertNumberToString(result.value)
    : String(result.value);
}
