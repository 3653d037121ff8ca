/** An object, or without `getKey` an array, whose values are computed as they are written. */
export interface JsonContainer {
  readonly size: number;
  readonly getKey?: (index: number) => string;
  readonly getValue: (index: number) => JsonValue;
}

export type JsonValue = string | JsonContainer;

/** Deeper levels are written on one line, since their indentation would be quadratic in depth. */
const MAX_INDENTED_DEPTH = 24;
const LINE_BREAKS = Array.from(
  { length: MAX_INDENTED_DEPTH + 1 },
  (_unused, depth) => `\n${'  '.repeat(depth)}`,
);

/** Serializes a slice at a time and without recursion, neither of which `JSON.stringify` does. */
export class JsonWriter {
  private readonly stack: { readonly container: JsonContainer; nextIndex: number }[] = [];
  private parts: string[] = [];

  constructor(value: JsonValue) {
    this.startValue(value);
  }

  get isDone(): boolean {
    return this.stack.length === 0;
  }

  /** Returns the text of up to `entryCount` more members, items and closing brackets. */
  writeSlice(entryCount: number): string {
    for (let count = 0; count < entryCount && !this.isDone; count++) this.writeEntry();
    const text = this.parts.join('');
    this.parts = [];
    return text;
  }

  private writeEntry(): void {
    const { stack, parts } = this;
    const depth = stack.length;
    const frame = stack[depth - 1];
    const { size, getKey, getValue } = frame.container;
    const index = frame.nextIndex++;
    const isIndented = depth <= MAX_INDENTED_DEPTH;
    if (index === size) {
      stack.pop();
      parts.push(isIndented ? LINE_BREAKS[depth - 1] : '', getKey ? '}' : ']');
      return;
    }
    if (index > 0) parts.push(',');
    if (isIndented) parts.push(LINE_BREAKS[depth]);
    if (getKey) parts.push(JSON.stringify(getKey(index)), ': ');
    this.startValue(getValue(index));
  }

  private startValue(value: JsonValue): void {
    if (typeof value === 'string') {
      this.parts.push(JSON.stringify(value));
    } else {
      this.parts.push(value.getKey ? '{' : '[');
      this.stack.push({ container: value, nextIndex: 0 });
    }
  }
}
