const NUMBER = /^[ \t\n\r]*-?(?:\d+(?:\.\d*)?|\.\d+)[ \t\n\r]*$/;

/** XPath 1.0 section 4.4. A plus sign, an exponent or an empty string gives NaN. */
export function parseNumber(text: string): number {
  return NUMBER.test(text) ? Number(text) : NaN;
}

/** XPath 1.0 section 4.2: the fewest digits that identify `value`, and never an exponent. */
export function convertNumberToString(value: number): string {
  const text = String(value);
  const exponentIndex = text.indexOf('e');
  if (exponentIndex < 0) return text;
  const sign = value < 0 ? '-' : '';
  const digits = text.slice(sign.length, exponentIndex).replace('.', '');
  const exponent = Number(text.slice(exponentIndex + 1));
  return exponent < 0
    ? `${sign}0.${'0'.repeat(-exponent - 1)}${digits}`
    : sign + digits.padEnd(exponent + 1, '0');
}
