import { describe, expect, it } from 'vitest';
import { runJob } from '../job';
import { parseXml } from '../parser/parseXml';
import { buildRecordTable, hasRepeatingChildren, MAX_COLUMN_COUNT } from './recordTable';

function buildTable(content) {
  const { table } = parseXml(`<r>${content}</r>`);
  return runJob(buildRecordTable(table, table.rootElement));
}

function readLines(content) {
  const { columns, rows, getCells } = buildTable(content);
  return [columns.map(column => column.title), ...rows.map(getCells)].map(cells => cells.join());
}

describe('hasRepeatingChildren', () => {
  it.each([
    ['<r><a/><b/><a/></r>', true],
    ['<r> <a><a/></a> <b/> </r>', false],
    ['<r><?a?><a/></r>', false],
  ])('answers for %s with %s', (text, expected) => {
    expect(hasRepeatingChildren(parseXml(text).table, 1)).toBe(expected);
  });
});

describe('buildRecordTable', () => {
  it.each([
    [
      'has a column for each attribute and leaf of any row',
      '<a id="1"><n> x&amp;y </n></a><a><p>2</p><e/></a>',
      ['@id,n,p,e', '1,x&y,,', ',,2,'],
    ],
    [
      'titles nested values by their relative path',
      '<a><b k="1"><c>x</c></b><c>y</c><d k="2"/></a>',
      ['b/@k,b/c,c,d/@k', '1,x,y,2'],
    ],
    ["shows a row's own text", '<a k="1">x</a><a>y</a>', ['@k,#text', '1,x', ',y']],
    ['joins repeated leaves', '<a><t>x</t><t/><t>y</t></a>', ['t', 'x |  | y']],
    ['keeps mixed content in one cell', '<a><p>un<b>do</b>ne</p></a>', ['p', 'undone']],
    ['names rows whose names differ', '<a>1</a><b>2</b>', ['#name,#text', 'a,1', 'b,2']],
    ['names rows that have no values', '<a/><a/>', ['#name', 'a', 'a']],
    ['leaves out namespace declarations', '<a xmlns:p="u" p:k="1"/>', ['@p:k', '1']],
  ])('%s', (_title, content, expectedLines) => {
    expect(readLines(content)).toEqual(expectedLines);
  });

  it('identifies each row by its node', () => {
    expect(buildTable('<a>1</a><!--c--><a>2</a>').rows).toEqual([2, 5]);
  });

  it('hints at the width of the longest cell, within a bound', () => {
    const { columns } = buildTable(`<a title="1" b="12345" c="${'x'.repeat(99)}"/><a b="1"/>`);
    expect(columns.map(column => column.widthHint)).toEqual([6, 5, 40]);
  });

  it('marks the columns that hold only numbers', () => {
    const { columns } = buildTable('<a n="-4.5" t="1" e=""/><a n="" t="x"/>');
    expect(columns.map(column => column.isNumeric)).toEqual([true, false, false]);
  });

  it('counts the columns past the limit', () => {
    const leaves = Array.from({ length: MAX_COLUMN_COUNT + 3 }, (_unused, index) => `<c${index}/>`);
    const { columns, omittedColumnCount } = buildTable(`<a>${leaves.join('')}</a>`.repeat(2));
    expect([columns.length, omittedColumnCount]).toEqual([MAX_COLUMN_COUNT, 3]);
  });

  it('reads a leaf 10,000 levels deep', () => {
    expect(readLines(`${'<a>'.repeat(9999)}x${'</a>'.repeat(9999)}`)[1]).toBe('x');
  });
});
