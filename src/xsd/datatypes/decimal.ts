import { compareOrdered, type ValueSpace } from './primitive';

const ZERO_CODE = 0x30;
const NINE_CODE = 0x39;

/** An exact decimal. Zero has no digits and is not negative. */
export class Decimal {
  /**
   * @param integerDigits Without leading zeros.
   * @param fractionDigits Without trailing zeros.
   */
  constructor(
    readonly isNegative: boolean,
    readonly integerDigits: string,
    readonly fractionDigits: string,
  ) {}
}

export const DECIMAL_SPACE: ValueSpace<Decimal> = {
  parseValue: parseDecimal,
  getKey: value => `${value.isNegative ? '-' : ''}${value.integerDigits}.${value.fractionDigits}`,
  compareValues(left, right) {
    if (left.isNegative !== right.isNegative) return left.isNegative ? -1 : 1;
    const magnitudeOrder =
      left.integerDigits.length - right.integerDigits.length ||
      compareOrdered(left.integerDigits, right.integerDigits) ||
      compareOrdered(left.fractionDigits, right.fractionDigits);
    return left.isNegative ? -magnitudeOrder : magnitudeOrder;
  },
};

function parseDecimal(text: string): Decimal | null {
  if (text === '') return null;
  const hasMinus = text[0] === '-';
  let integerStart = hasMinus || text[0] === '+' ? 1 : 0;
  const integerEnd = skipDigits(text, integerStart);
  let fraction = '';
  if (integerEnd < text.length) {
    if (text[integerEnd] !== '.' || skipDigits(text, integerEnd + 1) < text.length) return null;
    fraction = text.slice(integerEnd + 1);
  }
  if (integerEnd === integerStart && fraction === '') return null;
  while (integerStart < integerEnd && text.charCodeAt(integerStart) === ZERO_CODE) integerStart++;
  const integerDigits = text.slice(integerStart, integerEnd);
  const fractionDigits = trimTrailingZeros(fraction);
  const isZero = integerDigits === '' && fractionDigits === '';
  return new Decimal(hasMinus && !isZero, integerDigits, fractionDigits);
}

function skipDigits(text: string, start: number): number {
  let offset = start;
  for (; offset < text.length; offset++) {
    const code = text.charCodeAt(offset);
    if (code < ZERO_CODE || code > NINE_CODE) break;
  }
  return offset;
}

export function trimTrailingZeros(digits: string): string {
  let end = digits.length;
  while (end > 0 && digits.charCodeAt(end - 1) === ZERO_CODE) end--;
  return digits.slice(0, end);
}
