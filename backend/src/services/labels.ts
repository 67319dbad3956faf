import type { SeatedSchool } from '@ymd/core/attendance/snapshot';
import type { Series } from '@ymd/core/contract/events';
import { conflict } from '@ymd/core/contract/refusal';
import { refuseIfNamed } from '@ymd/core/groups/references';
import { foldName } from '@ymd/core/people/names';
import type { RecordTable } from '../db/records';
import type { Store } from '../db/store';
import type { Body } from './context';

/** Schools and series are both just a name that other records point to. */
export type Label = Series;
type LabelKind = 'schools' | 'series';

const tableOf = (store: Store, kind: LabelKind): RecordTable<Label> => store[kind] as RecordTable<Label>;

export function shownLabel({ seat, ...label }: Label & Partial<SeatedSchool>): Label {
  return label;
}

async function namesake(table: RecordTable<Label>, name: string): Promise<Label | undefined> {
  return (await table.all()).find((label) => foldName(label.name) === foldName(name));
}

/** Two phones that add "North High" offline get one school: the second id becomes another way to name the first. */
export async function createLabel(
  store: Store,
  kind: LabelKind,
  body: Body<'schools.create'>,
): Promise<Label> {
  const table = tableOf(store, kind);
  const same = await namesake(table, body.name);
  if (!same) return shownLabel(await table.create(body));
  const own = body.id === undefined ? undefined : await table.find(body.id);
  if (body.id && !own) await table.removeMany([body.id], same.id);
  return shownLabel(own ?? same);
}

export async function renameLabel(
  store: Store,
  kind: LabelKind,
  id: string,
  body: Body<'schools.update'>,
): Promise<Label> {
  const table = tableOf(store, kind);
  const renamed = await table.update(id, body, async ({ name }) => {
    const same = await namesake(table, name);
    if (same && same.id !== id)
      throw conflict('name_taken', `There is already a ${table.kind.one} named “${same.name}”`, 'name');
  });
  return shownLabel(renamed);
}

/** Its students, or its events, stay without one. */
export async function removeLabel(store: Store, kind: LabelKind, id: string): Promise<void> {
  refuseIfNamed((await store.snapshot()).groups, [id], store[kind].kind.one);
  await (kind === 'schools' ? store.students.forget('school_id', id) : store.events.forget('series_id', id));
  await tableOf(store, kind).remove(id);
}
