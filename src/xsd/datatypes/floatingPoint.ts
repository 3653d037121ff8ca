import { compareOrdered, INCOMPARABLE, type ValueSpace } from './primitive';

const FINITE_NUMBER = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][+-]?\d+)?$/;
const SPECIAL_VALUES = new Map([
  ['INF', Infinity],
  ['-INF', -Infinity],
  ['NaN', NaN],
]);

function createFloatingPointSpace(round: (value: number) => number): ValueSpace<number> {
  return {
    parseValue: text =>
      FINITE_NUMBER.test(text) ? round(Number(text)) : (SPECIAL_VALUES.get(text) ?? null),
    getKey: String,
    compareValues(left, right) {
      // In XSD 1.0, NaN equals itself and has no order with any other value.
      if (Number.isNaN(left) && Number.isNaN(right)) return 0;
      return Number.isNaN(left) || Number.isNaN(right) ? INCOMPARABLE : compareOrdered(left, right);
    },
  };
}

export const FLOAT_SPACE = createFloatingPointSpace(Math.fround);
export const DOUBLE_SPACE = createFloatingPointSpace(value => value);
