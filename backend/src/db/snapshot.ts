import { EMPTY_ROLL } from '@ymd/core/attendance/roll';
import type { Gathering, SeatedStudent, Snapshot } from '@ymd/core/attendance/snapshot';
import { dayOf } from '@ymd/core/calendar/zones';
import type { Parent } from '@ymd/core/contract/roster';
import { memo } from '@ymd/core/memo';
import { byName, foldName } from '@ymd/core/people/names';
import { takeTurns } from '../turns';
import { isoInstant } from './codec';
import type { Stored } from './kinds';
import type { MinistryState } from './ministries';
import type { Mirror, Tables } from './mirror';

type ListName = Exclude<keyof Snapshot, 'ministry' | 'seatCount'>;

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
const byTitle = (a: { name: string }, b: { name: string }): number =>
  compare(foldName(a.name), foldName(b.name));
const byCreation = (a: Stored, b: Stored): number => compare(a.createdAt, b.createdAt);

/**
 * Ties go by id, so that every process and both engines give one order. Starting from the list as it was `before`
 * leaves the sort almost nothing to do.
 */
function sorted<Item extends { id: string }>(
  items: Iterable<Item>,
  order: (a: Item, b: Item) => number,
  before: readonly Item[] = [],
): Item[] {
  const added = new Set(items);
  const kept = before.filter((item) => added.delete(item));
  return kept.concat([...added]).sort((a, b) => order(a, b) || compare(a.id, b.id));
}

/** For a table of links, the sorted ids of each owner's students. */
function studentsBy<Owner extends string>(
  owner: Owner,
): (
  links: ReadonlyMap<string, Record<Owner | 'studentId', string> & { present: boolean }>,
) => (ownerId: string) => string[] {
  return memo((links) => {
    const sets = new Map<string, string[]>();
    for (const link of links.values())
      if (link.present && !sets.get(link[owner])?.push(link.studentId))
        sets.set(link[owner], [link.studentId]);
    for (const ids of sets.values()) ids.sort();
    return (ownerId) => sets.get(ownerId) ?? [];
  });
}
const studentsOfParent = studentsBy('parentId');
const studentsOfGroup = studentsBy('groupId');

const sameIds = (a: string[], b: string[]): boolean => a === b || a.join() === b.join();

/** What was last made from each row. A change of zone rereads every row, so none outlives the zone it was dated in. */
const madeFrom = new WeakMap<object, unknown>();

/** Each row as an item. `make` gives back the last one if it still holds, so that what was derived from it is kept. */
function itemsOf<Source extends object, Item>(
  rows: ReadonlyMap<string, Source>,
  make: (row: Source, last: Item | undefined) => Item,
): Item[] {
  const items = [];
  for (const row of rows.values()) {
    const last = madeFrom.get(row) as Item | undefined;
    const item = make(row, last);
    if (item !== last) madeFrom.set(row, item);
    items.push(item);
  }
  return items;
}

/** Puts a mirror's rows in the shape that core computes from, sharing with `base` each list that no write touched. */
export async function buildSnapshot(
  { ministry, studentSeats }: MinistryState,
  tables: Tables,
  base: Mirror | undefined,
): Promise<Snapshot> {
  const pause = takeTurns();
  async function list<Name extends ListName>(
    name: Name,
    sources: readonly (keyof Tables)[],
    build: (before?: Snapshot[Name]) => Snapshot[Name],
  ): Promise<Snapshot[Name]> {
    if (base && sources.every((source) => base.tables[source] === tables[source])) return base.snapshot[name];
    await pause();
    return build(base?.snapshot[name]);
  }
  const { timeZone } = ministry;
  return {
    ministry,
    seatCount: studentSeats + 1,
    staff: await list('staff', ['staff'], () => sorted(tables.staff.values(), byName)),
    schools: await list('schools', ['schools'], () => sorted(tables.schools.values(), byTitle)),
    series: await list('series', ['series'], () => sorted(tables.series.values(), byTitle)),
    checklists: await list('checklists', ['checklists'], () =>
      sorted(tables.checklists.values(), byCreation),
    ),
    contacts: await list('contacts', ['contacts'], (before) =>
      sorted(tables.contacts.values(), byCreation, before),
    ),
    // New keys go before the spread. After it, V8 gives each record a shape of its own, and every read of a field is slow.
    students: await list('students', ['students'], (before) => {
      const students = itemsOf(
        tables.students,
        (row, last?: SeatedStudent) => last ?? { addedOn: dayOf(row.createdAt, timeZone), ...row },
      );
      return sorted(students, byName, before);
    }),
    parents: await list('parents', ['parents', 'parentLinks'], (before) => {
      const children = studentsOfParent(tables.parentLinks);
      const parents = itemsOf(tables.parents, (row, last?: Parent) => {
        const studentIds = children(row.id);
        return last && sameIds(last.studentIds, studentIds) ? last : { studentIds, ...row };
      });
      return sorted(parents, byName, before);
    }),
    groups: await list('groups', ['groups', 'groupMembers'], () => {
      const members = studentsOfGroup(tables.groupMembers);
      return sorted(tables.groups.values(), byTitle).map((group) => ({
        ...group,
        memberIds: members(group.id),
      }));
    }),
    gatherings: await list('gatherings', ['events', 'rolls'], (before) => {
      const gatherings = itemsOf(tables.events, (event, last?: Gathering) => {
        const roll = tables.rolls.get(event.id) ?? EMPTY_ROLL;
        if (last?.roll === roll) return last;
        return {
          studentsPresent: roll.seats.length,
          day: last?.day ?? dayOf(event.startAt, timeZone),
          roll,
          ...event,
        };
      });
      return sorted(gatherings, (a, b) => compare(a.startAt, b.startAt), before);
    }),
    connections: await list('connections', ['connections'], () => {
      const present = [...tables.connections.values()].filter((element) => element.present);
      return sorted(present, (a, b) => compare(a.since, b.since)).map(
        ({ id, staffId, studentId, since }) => ({ id, staffId, studentId, since }),
      );
    }),
    ticks: await list('ticks', ['ticks'], () =>
      Array.from(tables.ticks.values(), ({ checklistId, itemId, studentId, present, updatedBy, stamp }) => ({
        checklistId,
        itemId,
        studentId,
        done: present,
        updatedBy,
        updatedAt: isoInstant(stamp),
      })),
    ),
  };
}
