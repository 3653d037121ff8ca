import { countDaysBeforeMonth, SECONDS_PER_DAY } from './calendar';
import { trimTrailingZeros } from './decimal';
import { compareOrdered, INCOMPARABLE, type ValueSpace } from './primitive';

const DURATION =
  /^-?P(?!$)(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)D)?(?:T(?!$)(?:(\d+)H)?(?:(\d+)M)?(?:(?=\.?\d)(\d*)(?:\.(\d+))?S)?)?$/;

/** The four dates of Part 2, 3.2.6.2, as `year * 12 + month - 1`. */
const REFERENCE_MONTHS = [1696n * 12n + 8n, 1697n * 12n + 1n, 1903n * 12n + 2n, 1903n * 12n + 6n];

interface Duration {
  readonly sign: bigint;
  readonly months: bigint;
  readonly seconds: bigint;
  readonly fractionDigits: string;
}

export const DURATION_SPACE: ValueSpace<Duration> = {
  parseValue: parseDuration,
  getKey: value => `${value.sign} ${value.months} ${value.seconds}.${value.fractionDigits}`,
  compareValues(left, right) {
    const scale = Math.max(left.fractionDigits.length, right.fractionDigits.length);
    const orders = REFERENCE_MONTHS.map(month =>
      compareOrdered(addToMonth(month, left, scale), addToMonth(month, right, scale)),
    );
    return orders.every(order => order === orders[0]) ? orders[0] : INCOMPARABLE;
  },
};

function parseDuration(text: string): Duration | null {
  const match = DURATION.exec(text);
  if (!match) return null;
  const [year, month, day, hour, minute, second] = match.slice(1, 7).map(part => BigInt(part ?? 0));
  const months = year * 12n + month;
  const seconds = day * SECONDS_PER_DAY + (hour * 60n + minute) * 60n + second;
  const fractionDigits = trimTrailingZeros(match[7] ?? '');
  const isZero = months === 0n && seconds === 0n && fractionDigits === '';
  return { sign: text.startsWith('-') && !isZero ? -1n : 1n, months, seconds, fractionDigits };
}

/** The instant `duration` after the start of a month, in units of 10^-`scale` seconds. */
function addToMonth(absoluteMonth: bigint, duration: Duration, scale: number): bigint {
  const { sign, months, seconds, fractionDigits } = duration;
  const monthStart = countDaysBeforeMonth(absoluteMonth + sign * months) * SECONDS_PER_DAY;
  const fraction = BigInt(fractionDigits.padEnd(scale, '0'));
  return (monthStart + sign * seconds) * 10n ** BigInt(scale) + sign * fraction;
}
