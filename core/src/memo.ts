import type { Day } from './calendar/days';

interface Known<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): void;
}

function remembering<Key, Value>(
  known: Known<Key, Value>,
  compute: (key: Key) => Value,
): (key: Key) => Value {
  return (key) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = compute(key)));
    return value;
  };
}

/** Remembers what a pure function gave for an object, for as long as that object lives. The object must never change. */
export function memo<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  return remembering(new WeakMap<Key, Value>(), compute);
}

/** Remembers what a pure function gave for each id, for as long as the function that this returns lives. */
export function memoById<Id extends string | number | null, Value>(
  compute: (id: Id) => Value,
): (id: Id) => Value {
  return remembering(new Map<Id, Value>(), compute);
}

/** As `memo`, for what depends on the date too. Only the latest day's is kept. */
export function memoForDay<Key extends object, Value>(
  compute: (key: Key, today: Day) => Value,
): (key: Key, today: Day) => Value {
  const known = new WeakMap<Key, { today: Day; value: Value }>();
  return (key, today) => {
    let entry = known.get(key);
    if (entry?.today !== today) known.set(key, (entry = { today, value: compute(key, today) }));
    return entry.value;
  };
}

const indexById = memo(
  (records: readonly { id: string }[]) => new Map(records.map((record) => [record.id, record])),
);

/** A list that never changes, indexed by id. The index is built once for each list. */
export function byId<Item extends { id: string }>(records: readonly Item[]): ReadonlyMap<string, Item> {
  return indexById(records) as Map<string, Item>;
}
