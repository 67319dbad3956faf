import type { StoredChecklist, StoredGroup } from '../attendance/snapshot';
import { type Day, utcDate } from '../calendar/days';
import { memo } from '../memo';
import { displayName, type Named } from '../people/names';

type Listed<Item> = readonly (Item & { id: string })[];

/** The records that a rule can name. A snapshot is one, and the phone builds one from its cache. */
export interface Catalog {
  schools: Listed<{ name: string }>;
  series: Listed<{ name: string }>;
  gatherings: Listed<{ name: string; day: Day }>;
  staff: Listed<Named>;
  groups: Listed<Pick<StoredGroup, 'name' | 'rules'>>;
  checklists: readonly Pick<StoredChecklist, 'groupId' | 'title' | 'items'>[];
}

export type RecordKind = 'school' | 'series' | 'event' | 'staff member' | 'group' | 'checklist item';
type Labels = ReadonlyMap<string, string>;

const labelsBy = <Item>(label: (item: Item) => string): ((items: Listed<Item>) => Labels) =>
  memo((items: Listed<Item>) => new Map(items.map((item) => [item.id, label(item)])));

const dates = new Intl.DateTimeFormat('en-US', {
  timeZone: 'UTC',
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});
const names = labelsBy(({ name }: { name: string }) => name);
const people = labelsBy(displayName);
const events = labelsBy(
  ({ name, day }: { name: string; day: Day }) => `${name} (${dates.format(utcDate(day))})`,
);
const items = memo(
  (checklists: Catalog['checklists']): Labels =>
    new Map(
      checklists.flatMap(({ title, items }) =>
        items.map(({ id, text }) => [id, text === title ? text : `${title}: ${text}`]),
      ),
    ),
);

const LABELS: Record<RecordKind, (catalog: Catalog) => Labels> = {
  school: (catalog) => names(catalog.schools),
  series: (catalog) => names(catalog.series),
  event: (catalog) => events(catalog.gatherings),
  'staff member': (catalog) => people(catalog.staff),
  group: (catalog) => names(catalog.groups),
  'checklist item': (catalog) => items(catalog.checklists),
};

/** What each record of a kind is called, by id. */
export function recordLabels(catalog: Catalog, kind: RecordKind): Labels {
  return LABELS[kind](catalog);
}

export function recordLabel(catalog: Catalog, kind: RecordKind, id: string): string {
  return recordLabels(catalog, kind).get(id) ?? `an unknown ${kind}`;
}
