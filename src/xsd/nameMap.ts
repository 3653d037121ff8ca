import { getOrInsert } from '../xml/collections';
import type { ExpandedName } from './names';

/** A map by expanded name. It has two levels, so that no long namespace is hashed for each name. */
export class NameMap<Value> {
  private readonly valuesByNamespace = new Map<string, Map<string, Value>>();

  get size(): number {
    return [...this.valuesByNamespace.values()].reduce((count, values) => count + values.size, 0);
  }

  get({ namespaceUri, localName }: ExpandedName): Value | undefined {
    return this.valuesByNamespace.get(namespaceUri)?.get(localName);
  }

  set({ namespaceUri, localName }: ExpandedName, value: Value): void {
    getOrInsert(this.valuesByNamespace, namespaceUri, () => new Map()).set(localName, value);
  }

  listValues(): Value[] {
    return [...this.valuesByNamespace.values()].flatMap(values => [...values.values()]);
  }

  mapValues<Result>(convert: (value: Value) => Result): NameMap<Result> {
    const results = new NameMap<Result>();
    for (const [namespaceUri, values] of this.valuesByNamespace) {
      values.forEach((value, localName) =>
        results.set({ namespaceUri, localName }, convert(value)),
      );
    }
    return results;
  }
}
