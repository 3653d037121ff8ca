import type { ValueSpace } from './primitive';

const PLUS_CODE = 0x2b;
const MINUS_CODE = 0x2d;
const POINT_CODE = 0x2e;
const ZERO_CODE = 0x30;
const NINE_CODE = 0x39;

/** An exact decimal, as offsets into its text. Zero has no digits and is not negative. */
export class Decimal {
  /**
   * @param pointOffset The length of `text` if it has no decimal point.
   * @param integerDigitCount Without leading zeros.
   * @param fractionDigitCount Without trailing zeros.
   */
  constructor(
    readonly text: string,
    readonly isNegative: boolean,
    readonly pointOffset: number,
    readonly integerDigitCount: number,
    readonly fractionDigitCount: number,
  ) {}
}

export const DECIMAL_SPACE: ValueSpace<Decimal> = {
  parseValue: parseDecimal,
  getKey({ text, isNegative, pointOffset, integerDigitCount, fractionDigitCount }) {
    const integerDigits = text.slice(pointOffset - integerDigitCount, pointOffset);
    const fractionDigits = text.slice(pointOffset + 1, pointOffset + 1 + fractionDigitCount);
    return `${isNegative ? '-' : ''}${integerDigits}.${fractionDigits}`;
  },
  compareValues(left, right) {
    if (left.isNegative !== right.isNegative) return left.isNegative ? -1 : 1;
    return left.isNegative ? compareMagnitudes(right, left) : compareMagnitudes(left, right);
  },
};

export function isWrittenAsInteger(text: string, value: unknown): boolean {
  return value instanceof Decimal && value.pointOffset === text.length;
}

function parseDecimal(text: string): Decimal | null {
  const { length } = text;
  if (length === 0) return null;
  const signCode = text.charCodeAt(0);
  const start = signCode === MINUS_CODE || signCode === PLUS_CODE ? 1 : 0;
  let pointOffset = length;
  let firstNonZeroOffset = length;
  let lastNonZeroOffset = -1;
  for (let offset = start; offset < length; offset++) {
    const code = text.charCodeAt(offset);
    if (code > ZERO_CODE && code <= NINE_CODE) {
      if (lastNonZeroOffset < 0) firstNonZeroOffset = offset;
      lastNonZeroOffset = offset;
    } else if (code === POINT_CODE && pointOffset === length) {
      pointOffset = offset;
    } else if (code !== ZERO_CODE) {
      return null;
    }
  }
  const digitCount = length - start - (pointOffset < length ? 1 : 0);
  if (digitCount === 0) return null;
  return new Decimal(
    text,
    signCode === MINUS_CODE && lastNonZeroOffset >= 0,
    pointOffset,
    Math.max(pointOffset - firstNonZeroOffset, 0),
    Math.max(lastNonZeroOffset - pointOffset, 0),
  );
}

function compareMagnitudes(left: Decimal, right: Decimal): number {
  const { integerDigitCount } = left;
  if (integerDigitCount !== right.integerDigitCount) {
    return integerDigitCount - right.integerDigitCount;
  }
  const sharedFractionCount = Math.min(left.fractionDigitCount, right.fractionDigitCount);
  // Distances from the point. Negating a count of 0 would give -0, which is not a small integer.
  for (let distance = 0 - integerDigitCount; distance <= sharedFractionCount; distance++) {
    if (distance === 0) continue;
    const order =
      left.text.charCodeAt(left.pointOffset + distance) -
      right.text.charCodeAt(right.pointOffset + distance);
    if (order !== 0) return order;
  }
  return left.fractionDigitCount - right.fractionDigitCount;
}

export function trimTrailingZeros(digits: string): string {
  let end = digits.length;
  while (end > 0 && digits.charCodeAt(end - 1) === ZERO_CODE) end--;
  return digits.slice(0, end);
}
