import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { escapeAttributeValue } from '../escape';
import { runJob } from '../job';
import { parseXml } from '../parser/parseXml';
import { buildRecordTable } from '../table/recordTable';
import { exportCsv } from './exportCsv';

function exportContent(content, selectRows = rows => rows) {
  const recordTable = runJob(buildRecordTable(parseXml(`<r>${content}</r>`).table, 1));
  return runJob(exportCsv(recordTable, selectRows(recordTable.rows)));
}

function exportCell(value) {
  const csv = exportContent(`<a v="${escapeAttributeValue(value)}"/>`);
  return Papa.parse(csv, { delimiter: ',' }).data[1][0];
}

it('writes a header and the given rows in their order', () => {
  const content = ['1', '2', '3'].map(value => `<a><n>${value}</n><t>é</t></a>`).join('');
  expect(exportContent(content, rows => [rows[2], rows[0]])).toBe('n,t\r\n3,é\r\n1,é\r\n');
});

it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\tx', '\rx', ' =1', '=1\n+2', '-1\n+2', '＝1'])(
  'keeps %j from becoming a formula',
  value => {
    expect(exportCell(value)).toBe(`'${value}`);
  },
);

it.each(['-4.5', '-1E-3', 'a=b', 'a,"b"\nc', ' x '])('writes %j so that it reads back', value => {
  expect(exportCell(value)).toBe(value);
});

it('protects headers too', () => {
  expect(exportContent('<a id="-4.5"/>')).toBe(`"'@id"\r\n-4.5\r\n`);
});

it('quotes a cell with a semicolon', () => {
  expect(exportContent('<a>x;y</a>')).toBe('#text\r\n"x;y"\r\n');
});

it('keeps a row whose only cell is empty', () => {
  expect(exportContent('<a/><a>x</a>')).toBe('#text\r\n""\r\nx\r\n');
});

it('writes each row of a long table once', () => {
  expect(exportContent('<a>x</a>'.repeat(5000))).toBe(`#text\r\n${'x\r\n'.repeat(5000)}`);
});
