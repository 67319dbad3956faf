/** Remembers what a pure function gave for an object, for as long as that object lives. The object must never change. */
export function memo<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new WeakMap<Key, Value>();
  return (key) => {
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key) as Value;
  };
}

const indexById = memo(
  (records: readonly { id: string }[]) => new Map(records.map((record) => [record.id, record])),
);

/** A list that never changes, indexed by id. The index is built once for each list. */
export function byId<Item extends { id: string }>(records: readonly Item[]): ReadonlyMap<string, Item> {
  return indexById(records) as Map<string, Item>;
}
