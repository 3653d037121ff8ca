import type { Job } from '../job';
import { NO_ATTRIBUTE, NO_NODE, NodeKind, type NodeTable } from '../nodeTable';
import type { ParseResult } from '../parser/parseXml';
import { type Field, getFieldText } from './field';
import { createQueryPattern } from './queryPattern';
import { SearchResult } from './searchResult';

export interface SearchScopes {
  readonly elementNames: boolean;
  /** Names and values, namespace declarations included. */
  readonly attributes: boolean;
  /** Text, CDATA, comments and the data of processing instructions. */
  readonly text: boolean;
}

export interface SearchOptions {
  /** At most MAX_QUERY_LENGTH long. An empty query has no matches. */
  readonly query: string;
  readonly matchCase: boolean;
  readonly scopes: SearchScopes;
}

const NODES_PER_SLICE = 16_384;
const CHARACTERS_PER_SLICE = 131_072;
const SOURCE_FIELD: Field = { node: NO_NODE, attribute: NO_ATTRIBUTE, part: 'source' };

/** Lists the fields within the scopes that have a match. */
class FieldFinder {
  private readonly matchesByNameId: (boolean | undefined)[];

  constructor(
    private readonly table: NodeTable,
    private readonly pattern: RegExp,
    private readonly scopes: SearchScopes,
  ) {
    this.matchesByNameId = table.names.map(() => undefined);
  }

  findFields(firstNode: number, endNode: number): Field[] {
    const { table, scopes } = this;
    const fields: Field[] = [];
    for (let node = firstNode; node < endNode; node++) {
      const kind = table.getKind(node);
      if (kind === NodeKind.Element) {
        if (scopes.elementNames && this.matchesName(table.getNameId(node))) {
          fields.push({ node, attribute: NO_ATTRIBUTE, part: 'name' });
        }
        if (scopes.attributes) this.addAttributeFields(node, fields);
      } else if (
        scopes.text &&
        kind !== NodeKind.Whitespace &&
        this.matchesText(table.getValue(node))
      ) {
        fields.push({ node, attribute: NO_ATTRIBUTE, part: 'value' });
      }
    }
    return fields;
  }

  private addAttributeFields(node: number, fields: Field[]): void {
    const { table } = this;
    const end = table.getAttributeEnd(node);
    for (let attribute = table.getFirstAttribute(node); attribute < end; attribute++) {
      if (this.matchesName(table.getAttributeNameId(attribute))) {
        fields.push({ node, attribute, part: 'name' });
      }
      if (this.matchesText(table.getAttributeValue(attribute))) {
        fields.push({ node, attribute, part: 'value' });
      }
    }
  }

  private matchesName(nameId: number): boolean {
    const { qualifiedName } = this.table.names[nameId];
    return (this.matchesByNameId[nameId] ??= this.matchesText(qualifiedName));
  }

  private matchesText(text: string): boolean {
    return text.search(this.pattern) >= 0;
  }
}

/** Adds the matches in about CHARACTERS_PER_SLICE of `text`. Returns the offset to continue from. */
function addMatches(result: SearchResult, field: Field, text: string, start: number): number {
  const end = Math.min(start + CHARACTERS_PER_SLICE, text.length);
  let offset = start;
  while (offset < end) offset = result.addBlock(field, text, offset);
  return offset;
}

function* searchFields(result: SearchResult, fields: readonly Field[]): Job<void> {
  const { table } = result;
  for (const field of fields) {
    const text = getFieldText(table, field);
    let offset = addMatches(result, field, text, 0);
    while (offset < text.length) {
      yield result.isPlainText ? offset / text.length : field.node / table.nodeCount;
      offset = addMatches(result, field, text, offset);
    }
  }
}

/**
 * Searches the decoded names and values within the scopes. After a fatal error it searches the
 * text as written instead, whatever the scopes.
 */
export function* searchDocument(
  { table, fatalError }: Pick<ParseResult, 'table' | 'fatalError'>,
  { query, matchCase, scopes }: SearchOptions,
): Job<SearchResult> {
  const pattern = createQueryPattern(query, matchCase);
  const result = new SearchResult(table, pattern, fatalError !== null);
  if (query === '') return result;
  if (result.isPlainText) {
    yield* searchFields(result, [SOURCE_FIELD]);
    return result;
  }
  const finder = new FieldFinder(table, pattern, scopes);
  for (let node = 0; node < table.nodeCount; node += NODES_PER_SLICE) {
    const endNode = Math.min(node + NODES_PER_SLICE, table.nodeCount);
    yield* searchFields(result, finder.findFields(node, endNode));
    yield endNode / table.nodeCount;
  }
  return result;
}
