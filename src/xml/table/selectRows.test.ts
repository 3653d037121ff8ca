import { describe, expect, it } from 'vitest';
import { runJob } from '../job';
import { parseXml } from '../parser/parseXml';
import { buildRecordTable } from './recordTable';
import { selectRows } from './selectRows';

const ASCENDING = { columnIndex: 0, direction: 'ascending' };
const DESCENDING = { columnIndex: 0, direction: 'descending' };

function buildTable(values) {
  const { table } = parseXml(`<r>${values.map(value => `<a v="${value}">end</a>`).join('')}</r>`);
  return runJob(buildRecordTable(table, table.rootElement));
}

function selectValues(values, sort, filter = '') {
  const recordTable = buildTable(values);
  return runJob(selectRows(recordTable, { filter, sort })).map(row => recordTable.getCells(row)[0]);
}

describe('sorting', () => {
  it.each([
    ['numbers by value', ['-10', '-4.5', '.25', '0.5', '9', '10', '1e3']],
    ['integers beyond the precision of a double', ['90071992547409921', '90071992547409922']],
    ['numbers inside text by value', ['item2', 'item10']],
    ['text alphabetically', ['apple', 'Éclair', 'fig', 'Grape']],
    ['numbers, then text, then empty cells', ['5', '1 kg', '']],
  ])('orders %s', (_title, expected) => {
    expect(selectValues([...expected].reverse(), ASCENDING)).toEqual(expected);
  });

  it('keeps empty cells last when descending', () => {
    expect(selectValues(['', '1', '2'], DESCENDING)).toEqual(['2', '1', '']);
  });

  const recordTable = buildTable(Array.from({ length: 100_000 }, (_unused, index) => index % 97));

  it.each([
    [ASCENDING, 1],
    [DESCENDING, -1],
  ])('keeps equal cells of 100,000 rows in document order (%j)', (sort, sign) => {
    const values = new Map(recordTable.rows.map((row, index) => [row, sign * (index % 97)]));
    const expected = recordTable.rows.toSorted(
      (left, right) => values.get(left) - values.get(right),
    );
    expect(runJob(selectRows(recordTable, { filter: '', sort }))).toEqual(expected);
  });

  it('reports progress that never decreases', () => {
    const progress = [0, ...selectRows(recordTable, { filter: 'end', sort: ASCENDING }), 1];
    expect(progress.length).toBeGreaterThan(100);
    expect(progress).toEqual(progress.toSorted((left, right) => left - right));
  });
});

describe('filtering', () => {
  it('matches decoded text and ignores case', () => {
    expect(selectValues(['Ж&amp;', 'x', 'аж&amp;'], null, 'ж&')).toEqual(['Ж&', 'аж&']);
  });

  it('looks in every column', () => {
    expect(selectValues(['1', '2'], null, 'end')).toEqual(['1', '2']);
  });

  it('combines with sorting', () => {
    expect(selectValues(['10', '2', '1'], ASCENDING, '1')).toEqual(['1', '10']);
  });
});
