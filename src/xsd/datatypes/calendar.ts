export const SECONDS_PER_DAY = 86_400n;

const DAYS_IN_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** `month` is 1-based. `year` is decimal text of any length: its last four digits decide. */
export function countDaysInMonth(year: string, month: number): number {
  if (month !== 2) return DAYS_IN_MONTH[month - 1];
  const shortYear = Number(year.slice(-4));
  return shortYear % 4 === 0 && (shortYear % 100 !== 0 || shortYear % 400 === 0) ? 29 : 28;
}

/** The day number of the first day of a month, counted as `year * 12 + month - 1`. */
export function countDaysBeforeMonth(absoluteMonth: bigint): bigint {
  // Years start in March here, which puts the leap day last.
  const year = divideRoundingDown(absoluteMonth - 2n, 12n);
  const monthsSinceMarch = absoluteMonth - 2n - year * 12n;
  const leapDayCount =
    divideRoundingDown(year, 4n) - divideRoundingDown(year, 100n) + divideRoundingDown(year, 400n);
  return year * 365n + leapDayCount + (153n * monthsSinceMarch + 2n) / 5n;
}

function divideRoundingDown(dividend: bigint, divisor: bigint): bigint {
  return (dividend >= 0n ? dividend : dividend - divisor + 1n) / divisor;
}
