import { parentsByStudent } from '../attendance/snapshot';
import { isoDay } from '../calendar/days';
import type { Cell } from '../contract/reports';
import type { Parent } from '../contract/roster';
import { displayName } from '../people/names';
import { hasSeat, rollBits } from '../trends/seatBits';
import type { Kind, ReadColumn, Scope } from './scope';

export const PARENT_PARTS = {
  Name: { kind: 'text', label: 'name', read: displayName },
  Phone: { kind: 'phone', label: 'phone', read: (parent) => parent.phone },
  Email: { kind: 'email', label: 'email', read: (parent) => parent.email },
} satisfies Record<string, { kind: Kind; label: string; read: (parent: Parent) => Cell }>;
export type ParentPart = keyof typeof PARENT_PARTS;

/** Columns for as many parents as the largest family in the report has. */
export const parentColumns =
  (parts: readonly ParentPart[]) =>
  ({ snapshot, students }: Scope): ReadColumn[] => {
    const parents = parentsByStudent(snapshot.parents);
    const most = students.reduce((count, { id }) => Math.max(count, parents.get(id)?.length ?? 0), 1);
    return Array.from({ length: most }, (_, at) =>
      parts.map((part): ReadColumn => ({
        key: `parent${at + 1}${part}`,
        label: `Parent ${at + 1} ${PARENT_PARTS[part].label}`,
        read: ({ id }) => {
          const parent = parents.get(id)?.[at];
          return parent ? PARENT_PARTS[part].read(parent) : null;
        },
      })),
    ).flat();
  };

export const GRID_PREFIX = 'attended:';

/** A column for each event of the range at which someone was marked by name. */
export function gridColumns({ history, range }: Scope): ReadColumn[] {
  let nthOfDay = 0;
  return history.eventsIn(range).map(({ day, name, roll }, at, events) => {
    nthOfDay = events[at - 1]?.day === day ? nthOfDay + 1 : 1;
    const came = rollBits(roll);
    return {
      key: `${GRID_PREFIX}${isoDay(day)}${nthOfDay > 1 ? `:${nthOfDay}` : ''}`,
      label: `${isoDay(day)} ${name}`,
      read: ({ seat }) => hasSeat(came, seat),
    };
  });
}
