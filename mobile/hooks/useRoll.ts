import type { Staff } from '@ymd/core/contract/accounts';
import type { Mark } from '@ymd/core/contract/events';
import type { Student } from '@ymd/core/contract/roster';
import { byId } from '@ymd/core/memo';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useMarks } from './useAttendance';
import { type List, useList } from './useList';
import { useStaff } from './useStaff';
import { useStudents } from './useStudents';

const MARKS_EVERY_MS = 4000;
/** Guests are counted on the event itself. */
const EVENTS_EVERY_MS = 20_000;

export type RollPerson = Student | Staff;

export const typeOf = (person: RollPerson): Mark['personType'] => ('role' in person ? 'staff' : 'student');

export interface Attendance {
  present: ReadonlySet<string>;
  students: number;
  staff: number;
}

export interface Roll {
  /** Active students, then active staff, with anyone inactive who has a mark here. A tap does not change it. */
  people: readonly RollPerson[];
  here: Attendance;
  students: List<Student>;
  /** Other phones' marks have never reached this one. */
  alone: boolean;
}

type People = ReadonlyMap<string, RollPerson>;

/** The ids of those who have a mark and are inactive or unknown: as text, so that they are equal from one tap to the next. */
function offTheRoll(
  marks: readonly Mark[],
  students: People,
  staff: People,
): Record<'inactive' | 'strangers', string> {
  const ids = { inactive: '', strangers: '' };
  for (const { personId } of marks) {
    const person = students.get(personId) ?? staff.get(personId);
    if (!person?.active) ids[person ? 'inactive' : 'strangers'] += `${personId},`;
  }
  return ids;
}

/** An event's roll, which follows other phones' marks while its screen is in front. */
export function useRoll(eventId: string): Roll {
  const focused = useIsFocused();
  const marks = useMarks(eventId, focused ? MARKS_EVERY_MS : undefined);
  useList('events.list', { everyMs: focused ? EVENTS_EVERY_MS : undefined });
  const students = useStudents();
  const staff = useStaff().items;

  const { inactive, strangers } = useMemo(
    () => offTheRoll(marks.items, byId(students.items), byId(staff)),
    [marks.items, students.items, staff],
  );

  // A mark for someone unknown means that another phone has just added them.
  const { refetch, isLoading } = students;
  useEffect(() => {
    if (strangers && !isLoading) void refetch();
  }, [strangers, isLoading, refetch]);

  const people = useMemo(() => {
    const marked = new Set(inactive.split(','));
    return [...students.items, ...staff].filter(({ id, active }) => active || marked.has(id));
  }, [students.items, staff, inactive]);

  const here = useMemo(() => {
    const present = marks.items.filter((mark) => mark.present);
    const staffHere = present.filter(({ personType }) => personType === 'staff').length;
    return {
      present: new Set(present.map(({ personId }) => personId)),
      students: present.length - staffHere,
      staff: staffHere,
    };
  }, [marks.items]);

  return { people, here, students, alone: marks.error !== null };
}
