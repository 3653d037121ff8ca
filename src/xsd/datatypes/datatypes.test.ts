import { describe, expect, it } from 'vitest';
import { compileBody, listCodes, listMessages, validateText } from '../testing/harness';

function compileType(definition: string) {
  return compileBody(
    `<xs:element name="v"><xs:simpleType>${definition}</xs:simpleType></xs:element>`,
  );
}

/** `facets` is a list such as `minLength=1 maxLength=3`. */
function writeRestriction(base: string, facets = '') {
  return `<xs:restriction base="xs:${base}">${facets.replace(/(\w+)=(\S+)/g, '<xs:$1 value="$2"/>')}</xs:restriction>`;
}

async function listVerdicts(definition: string, values: string[]) {
  const schema = await compileType(definition);
  return values.map(value => validateText(schema, `<v>${value}</v>`).errorCount === 0);
}

describe('built-in types', () => {
  it.each([
    ['boolean', ' 1 ', 'True'],
    ['decimal', '-.50', '1e3'],
    ['decimal', '5.', '.'],
    ['integer', '+007', '1.0'],
    ['long', '9223372036854775807', '9223372036854775808'],
    ['byte', '-128', '-129'],
    ['unsignedByte', '-0', '256'],
    ['positiveInteger', '1', '0'],
    ['double', '-INF', '+INF'],
    ['float', '1.5E-3', '0x10'],
    ['date', '2000-02-29', '1900-02-29'],
    ['date', '12024-01-31+14:00', '2024-01-31+14:01'],
    ['dateTime', '2024-12-31T24:00:00Z', '2024-12-31T24:00:01Z'],
    ['time', '23:59:59.999', '23:59'],
    ['gYear', '-0001', '0000'],
    ['gYearMonth', '2024-12', '2024-13'],
    ['gMonthDay', '--02-29', '--04-31'],
    ['gDay', '---31', '---32'],
    ['gMonth', '--12', '--12--'],
    ['duration', '-P1Y2MT0.5S', 'P1YT'],
    ['hexBinary', '0aFF', 'abc'],
    ['base64Binary', 'YW Jj\nZA==', 'ZB=='],
    ['anyURI', 'my file.xml#top', 'a%2'],
    ['QName', 'xml:lang', 'unbound:name'],
    ['language', 'pt-BR', 'pt_BR'],
    ['Name', 'a:b', '1a'],
    ['NCName', 'é', 'a:b'],
    ['NMTOKENS', '1 2', ' '],
  ])('%s accepts %j and refuses %j', async (base, valid, invalid) => {
    expect(await listVerdicts(writeRestriction(base), [valid, invalid])).toEqual([true, false]);
  });
});

describe('facets compare by value', () => {
  it.each([
    ['decimal', 'enumeration=1.5', '+01.50', '1.51'],
    ['decimal', 'maxInclusive=0.1', '0.1000', '0.10000000000000000000001'],
    ['decimal', 'minExclusive=-10', '-9.99', '-10.0'],
    ['decimal', 'totalDigits=3', '0012.300', '0.0001'],
    ['decimal', 'fractionDigits=1', '1.50', '1.05'],
    ['float', 'enumeration=0.1', '0.100000001', '0.1001'],
    ['double', 'maxExclusive=INF', '1e300', 'NaN'],
    [
      'dateTime',
      'enumeration=2024-03-01T00:30:00Z',
      '2024-02-29T23:30:00-01:00',
      '2024-03-01T00:30:00',
    ],
    ['dateTime', 'maxInclusive=2024-01-02T00:00:00Z', '2024-01-01T09:59:59', '2024-01-01T10:00:01'],
    ['time', 'maxInclusive=10:00:00', '10:00:00.0', '10:00:00.0000000000000000001'],
    ['gYear', 'maxInclusive=9007199254740992', '9007199254740992', '9007199254740993'],
    ['duration', 'enumeration=P1D', 'PT24H', 'P1M'],
    ['duration', 'maxInclusive=P1M', 'P27D', 'P30D'],
    ['string', 'length=1', '😀', ' a'],
    ['token', 'maxLength=3', ' a \n b ', 'abcd'],
    ['string', 'whiteSpace=collapse minLength=1', 'a', '  '],
    ['hexBinary', 'length=2', 'abcd', 'ab'],
    ['base64Binary', 'length=1', 'YQ==', 'YWI='],
    ['NMTOKENS', 'length=2', 'one two', 'ab'],
    ['string', 'pattern=a pattern=b', 'b', 'ab'],
  ])('%s with %s accepts %j and refuses %j', async (base, facets, valid, invalid) => {
    expect(await listVerdicts(writeRestriction(base, facets), [valid, invalid])).toEqual([
      true,
      false,
    ]);
  });

  it('requires the patterns of every derivation step', async () => {
    const base = `<xs:simpleType>${writeRestriction('string', 'pattern=a.')}</xs:simpleType>`;
    const definition = `<xs:restriction>${base}<xs:pattern value=".b"/></xs:restriction>`;
    expect(await listVerdicts(definition, ['ab', 'aa', 'bb'])).toEqual([true, false, false]);
  });

  it('compares a union value in the first member type that accepts it', async () => {
    const base = '<xs:simpleType><xs:union memberTypes="xs:int xs:string"/></xs:simpleType>';
    const definition = `<xs:restriction>${base}<xs:enumeration value="1"/></xs:restriction>`;
    expect(await listVerdicts(definition, ['01', '1.0'])).toEqual([true, false]);
  });
});

describe('messages', () => {
  it.each([
    [writeRestriction('int'), '1,5', '"1,5" in <v> is not a whole number.'],
    [
      writeRestriction('date'),
      '',
      '<v> is empty, but must be a date. A date looks like 2024-12-31.',
    ],
    [
      writeRestriction('int', 'maxExclusive=10'),
      '10',
      '"10" is not allowed for <v>. It must be less than 10.',
    ],
    [
      writeRestriction('string', 'maxLength=1'),
      'ab',
      '"ab" in <v> has 2 characters. It may have at most 1 character.',
    ],
    [
      writeRestriction('string', 'pattern=[A-Z]{2}'),
      'de',
      '"de" is not allowed for <v>. It must match the pattern [A-Z]{2}.',
    ],
    ['<xs:list itemType="xs:int"/>', '1 x 3', '"x" in <v> is not a whole number.'],
    [
      '<xs:union memberTypes="xs:int xs:gYearMonth"/>',
      'x',
      '"x" is not allowed for <v>. Use a whole number or a year and month. A year and month looks like 2024-12.',
    ],
  ])('explains %s given %j', async (definition, value, expected) => {
    expect(listMessages(await compileType(definition), `<v>${value}</v>`)).toEqual([expected]);
  });

  it('starts a long enumeration with the nearest value', async () => {
    const facets = 'AUD BRL CAD CHF CNY GBP INR JPY MXN EUR'.replace(/\w+/g, 'enumeration=$&');
    expect(
      listMessages(await compileType(writeRestriction('string', facets)), '<v>eur</v>'),
    ).toEqual(['"eur" is not allowed for <v>. Use EUR, AUD, BRL, CAD, CHF, CNY, GBP or 3 more.']);
  });

  it('warns where a pattern is too costly to decide', async () => {
    const schema = await compileType(writeRestriction('string', 'pattern=.*a.{9000}'));
    expect(listCodes(schema, `<v>${'ab'.repeat(50_000)}</v>`)).toEqual(['not-checked']);
  });
});
