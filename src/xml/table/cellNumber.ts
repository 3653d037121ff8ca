const NUMBER = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;

/** The value of a cell that holds one decimal number, with or without an exponent, or else NaN. */
export function parseCellNumber(cell: string): number {
  return NUMBER.test(cell) ? Number(cell) : NaN;
}
