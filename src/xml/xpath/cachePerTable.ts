import type { NodeTable } from '../nodeTable';

/** Memoizes `createValue` for as long as each table is alive. */
export function cachePerTable<Value>(
  createValue: (table: NodeTable) => Value,
): (table: NodeTable) => Value {
  const values = new WeakMap<NodeTable, Value>();
  return table => {
    const value = values.get(table) ?? createValue(table);
    values.set(table, value);
    return value;
  };
}
