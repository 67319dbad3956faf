import { EMPTY_ROLL } from '@ymd/core/attendance/roll';
import type { Gathering, Snapshot } from '@ymd/core/attendance/snapshot';
import { dayOf } from '@ymd/core/calendar/zones';
import { memo } from '@ymd/core/memo';
import { byName, foldName } from '@ymd/core/people/names';
import { isoInstant } from './codec';
import type { Stored } from './kinds';
import type { MinistryState } from './ministries';
import type { Mirror, Tables } from './mirror';

type ListName = Exclude<keyof Snapshot, 'ministry' | 'seatCount'>;

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
const byTitle = (a: { name: string }, b: { name: string }): number =>
  compare(foldName(a.name), foldName(b.name));
const byCreation = (a: Stored, b: Stored): number => compare(a.createdAt, b.createdAt);

/** Ties go by id, so that every process and both engines give one order. */
function sorted<Item extends { id: string }>(
  items: Iterable<Item>,
  order: (a: Item, b: Item) => number,
): Item[] {
  return [...items].sort((a, b) => order(a, b) || compare(a.id, b.id));
}

function studentsBy<Owner extends string>(
  elements: Iterable<Record<Owner | 'studentId', string> & { present: boolean }>,
  owner: Owner,
): (ownerId: string) => string[] {
  const sets = new Map<string, string[]>();
  for (const element of elements) {
    if (element.present && !sets.get(element[owner])?.push(element.studentId))
      sets.set(element[owner], [element.studentId]);
  }
  return (ownerId) => sets.get(ownerId)?.sort() ?? [];
}

/** What was last made from each row. A change of zone rereads every row, so none outlives the zone it was dated in. */
const madeFrom = memo((_row: object): { last?: unknown } => ({}));

/** Puts a mirror's rows in the shape that core computes from, sharing with `base` each list that no write touched. */
export function buildSnapshot(
  { ministry, studentSeats }: MinistryState,
  tables: Tables,
  base: Mirror | undefined,
): Snapshot {
  function list<Name extends ListName>(
    name: Name,
    sources: readonly (keyof Tables)[],
    build: () => Snapshot[Name],
  ): Snapshot[Name] {
    return base && sources.every((source) => base.tables[source] === tables[source])
      ? base.snapshot[name]
      : build();
  }
  return {
    ministry,
    seatCount: studentSeats + 1,
    staff: list('staff', ['staff'], () => sorted(tables.staff.values(), byName)),
    schools: list('schools', ['schools'], () => sorted(tables.schools.values(), byTitle)),
    series: list('series', ['series'], () => sorted(tables.series.values(), byTitle)),
    checklists: list('checklists', ['checklists'], () => sorted(tables.checklists.values(), byCreation)),
    contacts: list('contacts', ['contacts'], () => sorted(tables.contacts.values(), byCreation)),
    // New keys go before the spread. After it, V8 gives each record a shape of its own, and every read of a field is slow.
    students: list('students', ['students'], () => {
      const students = Array.from(
        tables.students.values(),
        (row) =>
          (madeFrom(row).last ??= {
            addedOn: dayOf(row.createdAt, ministry.timeZone),
            ...row,
          }) as Snapshot['students'][number],
      );
      return sorted(students, byName);
    }),
    parents: list('parents', ['parents', 'parentLinks'], () => {
      const children = studentsBy(tables.parentLinks.values(), 'parentId');
      return sorted(tables.parents.values(), byName).map((parent) => ({
        ...parent,
        studentIds: children(parent.id),
      }));
    }),
    groups: list('groups', ['groups', 'groupMembers'], () => {
      const members = studentsBy(tables.groupMembers.values(), 'groupId');
      return sorted(tables.groups.values(), byTitle).map((group) => ({
        ...group,
        memberIds: members(group.id),
      }));
    }),
    gatherings: list('gatherings', ['events', 'rolls'], () => {
      const gatherings = Array.from(tables.events.values(), (event) => {
        const made = madeFrom(event) as { last?: Gathering };
        const roll = tables.rolls.get(event.id) ?? EMPTY_ROLL;
        if (made.last?.roll !== roll) {
          made.last = {
            studentsPresent: roll.seats.length,
            day: made.last?.day ?? dayOf(event.startAt, ministry.timeZone),
            roll,
            ...event,
          };
        }
        return made.last;
      });
      return sorted(gatherings, (a, b) => compare(a.startAt, b.startAt));
    }),
    connections: list('connections', ['connections'], () => {
      const present = [...tables.connections.values()].filter((element) => element.present);
      return sorted(present, (a, b) => compare(a.since, b.since)).map(
        ({ id, staffId, studentId, since }) => ({ id, staffId, studentId, since }),
      );
    }),
    ticks: list('ticks', ['ticks'], () =>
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
