import type { ValueSpace } from './primitive';

const HEX_DIGITS = /^[0-9a-fA-F]*$/;
/** The character before padding must leave the unused bits zero. */
const BASE64_DIGITS = /^[A-Za-z0-9+/]*(?:[AEIMQUYcgkosw048]=|[AQgw]==)?$/;

export const HEX_BINARY_SPACE: ValueSpace<string> = {
  parseValue: text => (text.length % 2 === 0 && HEX_DIGITS.test(text) ? text : null),
  getKey: digits => digits.toUpperCase(),
  measureLength: digits => digits.length / 2,
};

export const BASE64_BINARY_SPACE: ValueSpace<string> = {
  parseValue(text) {
    const digits = text.replaceAll(' ', '');
    return digits.length % 4 === 0 && BASE64_DIGITS.test(digits) ? digits : null;
  },
  getKey: digits => digits,
  measureLength: digits => Math.floor((digits.replaceAll('=', '').length * 3) / 4),
};
