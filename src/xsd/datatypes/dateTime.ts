import { countDaysBeforeMonth, countDaysInMonth, SECONDS_PER_DAY } from './calendar';
import { trimTrailingZeros } from './decimal';
import { compareOrdered, INCOMPARABLE, type ValueSpace } from './primitive';

const YEAR = String.raw`(?<year>-?(?:[1-9]\d{3,}|(?!0000)0\d{3}))`;
const MONTH = '(?<month>0[1-9]|1[0-2])';
const DAY = String.raw`(?<day>0[1-9]|[12]\d|3[01])`;
const TIME = String.raw`(?<time>(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?|24:00:00(?:\.0+)?)`;
const ZONE = String.raw`(?<zone>Z|[+-](?:(?:0\d|1[0-3]):[0-5]\d|14:00))?`;
const GROUP_NAMES = /\?<\w+>/g;
const DAY_OF_EVERY_MONTH = String.raw`(?:0[1-9]|1\d|2[0-8])`;

/** A leap year, so that --02-29 exists. */
const DEFAULT_YEAR = '1972';
const MAX_ZONE_SECONDS = 14n * 3600n;
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

type DateFields = Partial<Record<'year' | 'month' | 'day' | 'time' | 'zone', string>>;

interface Instant {
  /** In UTC when `hasZone`. */
  readonly seconds: bigint;
  readonly fractionDigits: string;
  readonly hasZone: boolean;
}

/** A value is its checked text: most values are never compared, so instants are made on demand. */
function createDateSpace(form: string): ValueSpace<string> {
  const expression = new RegExp(`^${form}${ZONE}$`);
  // Most values are settled by a test that captures nothing and needs no calendar.
  const earlyDayExpression = new RegExp(
    expression.source.replace(DAY, DAY_OF_EVERY_MONTH).replace(GROUP_NAMES, '?:'),
  );
  const readFields = (text: string): DateFields | undefined => expression.exec(text)?.groups;
  const readInstant = (text: string): Instant => convertToInstant(readFields(text) ?? {});
  return {
    parseValue(text) {
      if (earlyDayExpression.test(text)) return text;
      const fields = readFields(text);
      return fields && explainMissingDay(fields) === null ? text : null;
    },
    getKey(text) {
      const { seconds, fractionDigits, hasZone } = readInstant(text);
      return `${seconds}.${fractionDigits}${hasZone ? 'Z' : ''}`;
    },
    compareValues: (left, right) => compareInstants(readInstant(left), readInstant(right)),
    explainRefusal: text => explainMissingDay(readFields(text) ?? {}),
  };
}

function explainMissingDay({ year, month, day }: DateFields): string | null {
  if (!month || !day) return null;
  const dayCount = countDaysInMonth(year ?? DEFAULT_YEAR, Number(month));
  if (Number(day) <= dayCount) return null;
  return `${MONTH_NAMES[Number(month) - 1]}${year ? ` ${year}` : ''} has ${dayCount} days`;
}

function convertToInstant(fields: DateFields): Instant {
  const { year = DEFAULT_YEAR, month = '01', day = '01', time = '00:00:00', zone } = fields;
  const [hour, minute, second, fraction = ''] = time.split(/[:.]/);
  // Without a date there is no next day for 24:00:00 to begin.
  const hourOfDay = fields.day ? Number(hour) : Number(hour) % 24;
  const minuteOfDay = hourOfDay * 60 + Number(minute) - getZoneMinutes(zone);
  const dayNumber = countDaysBeforeMonth(BigInt(year) * 12n + BigInt(month) - 1n) + BigInt(day);
  return {
    seconds: dayNumber * SECONDS_PER_DAY + BigInt(minuteOfDay * 60 + Number(second)),
    fractionDigits: trimTrailingZeros(fraction),
    hasZone: zone !== undefined,
  };
}

function getZoneMinutes(zone = 'Z'): number {
  if (zone === 'Z') return 0;
  const minutes = Number(zone.slice(1, 3)) * 60 + Number(zone.slice(4));
  return zone.startsWith('-') ? -minutes : minutes;
}

function compareInstants(left: Instant, right: Instant): number {
  const compareShifted = (shift: bigint): number =>
    compareOrdered(left.seconds + shift, right.seconds) ||
    compareOrdered(left.fractionDigits, right.fractionDigits);
  if (left.hasZone === right.hasZone) return compareShifted(0n);
  // A value without a zone is ordered only if every zone would give the same answer.
  const order = compareShifted(MAX_ZONE_SECONDS);
  return order === compareShifted(-MAX_ZONE_SECONDS) ? order : INCOMPARABLE;
}

export const DATE_TIME_SPACE = createDateSpace(`${YEAR}-${MONTH}-${DAY}T${TIME}`);
export const DATE_SPACE = createDateSpace(`${YEAR}-${MONTH}-${DAY}`);
export const TIME_SPACE = createDateSpace(TIME);
export const YEAR_MONTH_SPACE = createDateSpace(`${YEAR}-${MONTH}`);
export const YEAR_SPACE = createDateSpace(YEAR);
export const MONTH_DAY_SPACE = createDateSpace(`--${MONTH}-${DAY}`);
export const DAY_SPACE = createDateSpace(`---${DAY}`);
export const MONTH_SPACE = createDateSpace(`--${MONTH}`);
