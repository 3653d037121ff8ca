import { isName, isNmtoken, isNcName } from '../../xml/characters';
import { XSD_NAMESPACE } from '../names';
import { BASE64_BINARY_SPACE, HEX_BINARY_SPACE } from './binary';
import * as dates from './dateTime';
import { DECIMAL_SPACE, isWrittenAsInteger } from './decimal';
import { DURATION_SPACE } from './duration';
import { DOUBLE_SPACE, FLOAT_SPACE } from './floatingPoint';
import type { ValueSpace } from './primitive';
import {
  type Bound,
  type BuiltInTraits,
  copyRecord,
  deriveSimpleType,
  type Facets,
  type SimpleType,
} from './simpleType';
import { BOOLEAN_SPACE, QUALIFIED_NAME_SPACE, STRING_SPACE, URI_SPACE } from './textual';

const NAME_ADVICE = 'A name starts with a letter or _ and has no spaces.';
const LOCAL_NAME_ADVICE = 'It must start with a letter or _ and have no spaces or colons.';
const QUALIFIED_NAME_ADVICE = 'Write name or prefix:name, with a prefix that is declared.';

export const ANY_SIMPLE_TYPE: SimpleType = {
  kind: 'simple',
  name: { localName: 'anySimpleType', namespaceUri: XSD_NAMESPACE },
  source: null,
  base: null,
  final: [],
  builtIn: {
    name: 'anySimpleType',
    primitiveName: 'anySimpleType',
    valueSpace: STRING_SPACE,
    allowsSpaces: true,
    matchesForm: null,
    description: 'text',
    advice: '',
  },
  itemType: null,
  memberTypes: null,
  facets: {
    whiteSpace: 'preserve',
    patterns: [],
    enumeration: null,
    length: null,
    minLength: null,
    maxLength: null,
    totalDigits: null,
    fractionDigits: null,
    minInclusive: null,
    minExclusive: null,
    maxInclusive: null,
    maxExclusive: null,
    fixedFacets: [],
  },
  isUnknown: false,
};

export const UNKNOWN_SIMPLE_TYPE = deriveSimpleType(ANY_SIMPLE_TYPE, { isUnknown: true });

const builtInTypes = new Map([['anySimpleType', ANY_SIMPLE_TYPE]]);

export function findBuiltInType(localName: string): SimpleType | undefined {
  return builtInTypes.get(localName);
}

export function listBuiltInTypeNames(): string[] {
  return [...builtInTypes.keys()];
}

export function getBuiltInType(localName: string): SimpleType {
  const type = findBuiltInType(localName);
  if (!type) throw new RangeError(`localName "${localName}" is not a built-in type.`);
  return type;
}

export function createListType(itemType: SimpleType): SimpleType {
  return deriveSimpleType(ANY_SIMPLE_TYPE, {
    itemType,
    builtIn: copyRecord(ANY_SIMPLE_TYPE.builtIn, { description: 'a list of values' }),
    facets: copyRecord(ANY_SIMPLE_TYPE.facets, { whiteSpace: 'collapse' }),
  });
}

function defineType(
  name: string,
  base: SimpleType,
  traits: Partial<BuiltInTraits>,
  facets: Partial<Facets> = {},
): SimpleType {
  const type = deriveSimpleType(base, {
    name: { localName: name, namespaceUri: XSD_NAMESPACE },
    builtIn: copyRecord(base.builtIn, { name, ...traits }),
    facets: copyRecord(base.facets, facets),
  });
  builtInTypes.set(name, type);
  return type;
}

function definePrimitive(
  name: string,
  valueSpace: ValueSpace,
  description: string,
  advice = '',
): SimpleType {
  const allowsSpaces = ['string', 'anyURI', 'base64Binary'].includes(name);
  const traits = { primitiveName: name, valueSpace, allowsSpaces, description, advice };
  const whiteSpace = name === 'string' ? 'preserve' : 'collapse';
  return defineType(name, ANY_SIMPLE_TYPE, traits, { whiteSpace });
}

function defineStringTypes(): void {
  const string = definePrimitive('string', STRING_SPACE, 'text');
  const normalizedString = defineType('normalizedString', string, {}, { whiteSpace: 'replace' });
  const token = defineType('token', normalizedString, {}, { whiteSpace: 'collapse' });
  defineType('language', token, {
    matchesForm: isLanguageTag,
    description: 'a language code',
    advice: 'A language code looks like en or pt-BR.',
  });
  defineType('NMTOKEN', token, {
    matchesForm: isNmtoken,
    description: 'a name token',
    advice: 'Use only letters, digits and . - _ :',
  });
  const name = defineType('Name', token, {
    matchesForm: isName,
    description: 'a name',
    advice: NAME_ADVICE,
  });
  const ncName = defineType('NCName', name, { matchesForm: isNcName, advice: LOCAL_NAME_ADVICE });
  defineType('ID', ncName, { description: 'an ID' });
  defineType('IDREF', ncName, { description: 'an ID' });
  defineType('ENTITY', ncName, { description: 'an entity name' });
  const listNames = { NMTOKENS: 'NMTOKEN', IDREFS: 'IDREF', ENTITIES: 'ENTITY' };
  for (const [listName, itemName] of Object.entries(listNames)) {
    defineType(listName, createListType(getBuiltInType(itemName)), {}, { minLength: 1 });
  }
}

function isLanguageTag(text: string): boolean {
  const [language, ...subtags] = text.split('-');
  return /^[a-z]{1,8}$/i.test(language) && subtags.every(tag => /^[a-z0-9]{1,8}$/i.test(tag));
}

function defineIntegerRange(
  name: string,
  base: SimpleType,
  minimum: bigint | null,
  maximum: bigint | null,
): SimpleType {
  const facets = { minInclusive: createBound(minimum), maxInclusive: createBound(maximum) };
  return defineType(name, base, {}, facets);
}

function createBound(limit: bigint | null): Bound | null {
  if (limit === null) return null;
  return { text: String(limit), value: DECIMAL_SPACE.parseValue(String(limit), () => undefined) };
}

function defineNumberTypes(): void {
  const advice = 'A number looks like 1234.56.';
  definePrimitive('float', FLOAT_SPACE, 'a number', advice);
  definePrimitive('double', DOUBLE_SPACE, 'a number', advice);
  const integer = defineType(
    'integer',
    definePrimitive('decimal', DECIMAL_SPACE, 'a number', advice),
    { matchesForm: isWrittenAsInteger, description: 'a whole number', advice: '' },
    { fractionDigits: 0, fixedFacets: ['fractionDigits'] },
  );
  const nonPositive = defineIntegerRange('nonPositiveInteger', integer, null, 0n);
  defineIntegerRange('negativeInteger', nonPositive, null, -1n);
  let signed = integer;
  let unsigned = defineIntegerRange('nonNegativeInteger', integer, 0n, null);
  defineIntegerRange('positiveInteger', unsigned, 1n, null);
  for (const [signedName, unsignedName, bitCount] of [
    ['long', 'unsignedLong', 64n],
    ['int', 'unsignedInt', 32n],
    ['short', 'unsignedShort', 16n],
    ['byte', 'unsignedByte', 8n],
  ] as const) {
    const valueCount = 1n << bitCount;
    signed = defineIntegerRange(signedName, signed, -valueCount / 2n, valueCount / 2n - 1n);
    unsigned = defineIntegerRange(unsignedName, unsigned, 0n, valueCount - 1n);
  }
}

function defineCalendarTypes(): void {
  for (const [name, valueSpace, noun, example] of [
    ['duration', DURATION_SPACE, 'duration', 'P1Y2M3D or PT1H30M'],
    ['dateTime', dates.DATE_TIME_SPACE, 'date and time', '2024-12-31T23:59:00'],
    ['date', dates.DATE_SPACE, 'date', '2024-12-31'],
    ['time', dates.TIME_SPACE, 'time', '23:59:00'],
    ['gYearMonth', dates.YEAR_MONTH_SPACE, 'year and month', '2024-12'],
    ['gYear', dates.YEAR_SPACE, 'year', '2024'],
    ['gMonthDay', dates.MONTH_DAY_SPACE, 'month and day', '--12-31'],
    ['gDay', dates.DAY_SPACE, 'day of the month', '---31'],
    ['gMonth', dates.MONTH_SPACE, 'month', '--12'],
  ] as const) {
    definePrimitive(name, valueSpace, `a ${noun}`, `A ${noun} looks like ${example}.`);
  }
}

defineStringTypes();
defineNumberTypes();
defineCalendarTypes();
definePrimitive('boolean', BOOLEAN_SPACE, 'true or false');
definePrimitive('hexBinary', HEX_BINARY_SPACE, 'hexadecimal data', 'Use pairs of 0-9 and A-F.');
definePrimitive('base64Binary', BASE64_BINARY_SPACE, 'Base64 data');
definePrimitive('anyURI', URI_SPACE, 'a URI');
definePrimitive('QName', QUALIFIED_NAME_SPACE, 'a qualified name', QUALIFIED_NAME_ADVICE);
definePrimitive('NOTATION', QUALIFIED_NAME_SPACE, 'a notation name', QUALIFIED_NAME_ADVICE);
