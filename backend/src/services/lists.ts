import { memo } from '@ymd/core/memo';
import { Written } from './written';

export type List<Item> = Promise<Written<{ items: Item[] }>>;

const ITEMS_A_PIECE = 100;

function* listJson<Item>(items: readonly Item[], write: (some: Item[]) => string): Generator<string> {
  yield '{"items":[';
  for (let at = 0; at < items.length; at += ITEMS_A_PIECE)
    yield (at === 0 ? '' : ',') + write(items.slice(at, at + ITEMS_A_PIECE));
  yield ']}';
}

const writtenList = memo((items: readonly unknown[]) =>
  Written.from(listJson(items, (some) => JSON.stringify(some).slice(1, -1))),
);

/** A list that never changes as a reply. Its JSON is written once. */
export function listed<Item>(items: readonly Item[]): List<Item> {
  return writtenList(items) as List<Item>;
}

/** As `listed`, for a snapshot's long lists. Each record's JSON is kept too, so an edit rewrites only its own. */
export function recordLister<Record extends object, Item>(
  show: (record: Record) => Item,
): (records: readonly Record[]) => List<Item> {
  const jsonOf = memo((record: Record) => JSON.stringify(show(record)));
  return memo((records) => Written.from(listJson(records, (some) => some.map(jsonOf).join())));
}
