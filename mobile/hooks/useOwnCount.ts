import { changeRoll, EMPTY_ROLL } from '@ymd/core/attendance/roll';
import type { Snapshot } from '@ymd/core/attendance/snapshot';
import type { MinistryEvent } from '@ymd/core/contract/events';
import type { EventStats } from '@ymd/core/contract/trends';
import { byId } from '@ymd/core/memo';
import { eventStats } from '@ymd/core/trends/eventStats';
import { useMemo } from 'react';
import { useMarks } from './useAttendance';
import { useMinistry } from './useMe';
import { useSchools } from './useSchools';
import { useStudents } from './useStudents';
import { useToday } from './useToday';

const whoCame = ({ present, staff, guests }: EventStats): string =>
  [staff, guests, ...present.map(({ id }) => id).sort()].join();

/** Whether two counts of an event are of the same roll. */
export function sameRoll(one: EventStats, other: EventStats): boolean {
  return whoCame(one) === whoCame(other);
}

const NOTHING_ELSE = {
  staff: [],
  parents: [],
  series: [],
  connections: [],
  groups: [],
  checklists: [],
  ticks: [],
  contacts: [],
};

/**
 * An event's stats from the marks that this phone holds, by the server's own function. The phone knows
 * only today's grades and schools. Undefined without an event, or without any of its marks.
 */
export function useOwnCount(eventId: string, event: MinistryEvent | undefined): EventStats | undefined {
  const ministry = useMinistry();
  const today = useToday();
  const roster = useStudents().items;
  const schoolList = useSchools().items;
  const { items: marks, data } = useMarks(eventId);
  const known = data !== undefined || marks.length > 0;

  return useMemo(() => {
    if (!event || !known) return undefined;
    const present = marks.filter((mark) => mark.present);
    const schools = schoolList.map((school, at) => ({ ...school, seat: at + 1 }));
    const presentIds = new Set(present.map(({ personId }) => personId));
    const students = roster
      .filter(({ id }) => presentIds.has(id))
      .map((student, seat) => ({ ...student, seat, addedOn: today }));
    const entries = students.map(({ seat, grade, schoolId }) => {
      const school = byId(schools).get(schoolId ?? '')?.seat ?? 0;
      return [seat, { seat, grade: grade ?? 0, school }] as const;
    });
    const staff = present.filter(({ personType }) => personType === 'staff').length;
    const gathering = { ...event, day: today, roll: changeRoll(EMPTY_ROLL, new Map(entries), staff) };
    const snapshot: Snapshot = {
      ...NOTHING_ELSE,
      ministry,
      students,
      schools,
      seatCount: students.length,
      gatherings: [gathering],
    };
    return eventStats(snapshot, today, gathering);
  }, [event, known, marks, ministry, roster, schoolList, today]);
}
