import { memo } from '@ymd/core/memo';

const wrap = memo((items: readonly unknown[]) => ({ items }));

/** A snapshot's list as a reply. The same list gives the same object, whose JSON and ETag are then made only once. */
export function listed<Item>(items: readonly Item[]): { items: Item[] } {
  return wrap(items) as { items: Item[] };
}
