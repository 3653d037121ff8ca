import { DOCUMENT_NODE, NO_ATTRIBUTE, NO_NODE, NodeKind } from '../xml/nodeTable';
import { replaceAllMatches, replaceMatch, type ReplaceResult } from '../xml/search/replaceMatches';
import { searchDocument, type SearchOptions } from '../xml/search/searchDocument';
import type { Match } from '../xml/search/searchResult';
import { mergeManyChanges, type TextRange } from '../xml/textChange';
import { describeXPathNode } from '../xml/xpath/describeXPathNode';
import { convertResultToString, evaluateXPath } from '../xml/xpath/evaluateXPath';
import { getAttributePath, getNodePath } from '../xml/xpath/nodePath';
import { XPathError } from '../xml/xpath/xpathError';
import type { EngineContext } from './engineContext';
import type { EngineDocument } from './engineDocument';
import { createAnchor, type NodeAnchor } from './nodeAnchor';
import { createRowPage, EMPTY_ROW_PAGE, type RowPage } from './rowPage';
import type { Snapshot } from './snapshot';

export interface MatchRow extends Pick<Match, 'range' | 'preview'> {
  readonly line: number;
  /** Empty in a plain-text search. */
  readonly path: string;
  /** The tree row to reveal, if there is one. */
  readonly anchor: NodeAnchor | null;
}

export type SearchOutcome =
  | { readonly type: 'matches'; readonly matchCount: number; readonly isPlainText: boolean }
  | { readonly type: 'boolean' | 'number' | 'string'; readonly value: string }
  | { readonly type: 'error'; readonly message: string; readonly range?: TextRange };

export interface SearchService {
  searchText(options: SearchOptions): Promise<SearchOutcome | null>;
  searchXPath(expression: string): SearchOutcome;
  /** Rows of the latest search of either kind. */
  getMatchRows(firstRow: number, rowCount: number): RowPage<MatchRow>;
  /** Replaces the first match at or after `offset`, or with null every match. */
  replaceMatches(
    options: SearchOptions,
    replacement: string,
    offset: number | null,
  ): Promise<ReplaceResult | null>;
}

interface MatchList {
  readonly snapshot: Snapshot;
  readonly matchCount: number;
  readonly getMatch: (index: number) => Match;
}

function describeMatch(
  { table, lineIndex }: Snapshot,
  { node, attribute, range, preview }: Match,
): MatchRow {
  const row = { range, preview, line: lineIndex.getPosition(range.start).line };
  if (node === NO_NODE) return { ...row, path: '', anchor: null };
  const path =
    attribute === NO_ATTRIBUTE
      ? getNodePath(table, node)
      : getAttributePath(table, node, attribute);
  const visibleNode = table.getKind(node) === NodeKind.Whitespace ? table.getParent(node) : node;
  return {
    ...row,
    path,
    anchor: createAnchor(table, node === DOCUMENT_NODE ? table.rootElement : visibleNode),
  };
}

export function createSearchService(context: EngineContext): SearchService {
  const matchLists = new WeakMap<EngineDocument, MatchList>();
  return {
    async searchText(options) {
      const { document } = context;
      const snapshot = document.getSnapshot();
      const result = await context.runTask(searchDocument(snapshot.parseResult, options));
      if (!result) return null;
      const { matchCount, isPlainText } = result;
      matchLists.set(document, { snapshot, matchCount, getMatch: index => result.getMatch(index) });
      return { type: 'matches', matchCount, isPlainText };
    },
    searchXPath(expression) {
      const snapshot = context.document.getSnapshot();
      const { table, fatalError } = snapshot.parseResult;
      if (fatalError) {
        const { line } = snapshot.createIssue(fatalError);
        return {
          type: 'error',
          message: `XPath needs well-formed XML. Fix the error on line ${line} first.`,
        };
      }
      try {
        const result = evaluateXPath(table, expression);
        if (result.type !== 'node-set')
          return { type: result.type, value: convertResultToString(table, result) };
        const matchCount = result.nodes.length;
        const getMatch = (index: number): Match => describeXPathNode(table, result.nodes[index]);
        matchLists.set(context.document, { snapshot, matchCount, getMatch });
        return { type: 'matches', matchCount, isPlainText: false };
      } catch (error) {
        if (!(error instanceof XPathError)) throw error;
        return { type: 'error', message: error.message, range: error.range };
      }
    },
    getMatchRows(firstRow, rowCount) {
      const list = matchLists.get(context.document);
      if (!list) return EMPTY_ROW_PAGE;
      return createRowPage(list.matchCount, firstRow, rowCount, index =>
        describeMatch(list.snapshot, list.getMatch(index)),
      );
    },
    async replaceMatches(options, replacement, offset) {
      const { parseResult, table } = context.document.getSnapshot();
      const matches = await context.runTask(searchDocument(parseResult, options));
      if (!matches) return null;
      const index = matches.findMatchIndex(offset ?? 0);
      if (index === matches.matchCount) return { status: 'refused', message: 'No matches' };
      const job =
        offset === null
          ? replaceAllMatches(matches, replacement)
          : replaceMatch(matches, index, replacement);
      const result = await context.runTask(job);
      return result?.status === 'replaced'
        ? { ...result, changes: mergeManyChanges(table.text, result.changes) }
        : result;
    },
  };
}
