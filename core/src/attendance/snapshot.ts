import type { Day } from '../calendar/days';
import type { Ministry, Staff } from '../contract/accounts';
import type { Contact } from '../contract/care';
import type { Checklist, Tick } from '../contract/checklists';
import type { MinistryEvent, Series } from '../contract/events';
import type { Group } from '../contract/groups';
import type { Connection, Parent, School, Student } from '../contract/roster';
import { memo } from '../memo';
import type { Roll } from './roll';

export interface SeatedStudent extends Student {
  /** A small number that stands for this student in rolls. It is never reused. */
  seat: number;
  /** The ministry's date at `createdAt`. */
  addedOn: Day;
}

export interface SeatedSchool extends School {
  /** As a student's seat, counted from 1. */
  seat: number;
}

/** An event with its date in the ministry's zone, and who came. */
export interface Gathering extends MinistryEvent {
  day: Day;
  roll: Roll;
}

/** `memberIds` are those picked by hand, archived students included. */
export type StoredGroup = Omit<Group, 'memberCount'>;
export type StoredChecklist = Omit<Checklist, 'items'> & { items: { id: string; text: string }[] };

/**
 * One ministry at one revision: all that trends, groups, reports and recipients are computed from.
 * It never changes, and a later snapshot shares each list that no write touched, so anything derived
 * from a list can be remembered with `memo`. Moments are left out on purpose: no figure may reveal one.
 */
export interface Snapshot {
  ministry: Ministry;
  staff: readonly Staff[];
  /** In name order, archived students included. */
  students: readonly SeatedStudent[];
  /** One more than the highest seat ever given. A seat in a roll with no student is an erased student's. */
  seatCount: number;
  parents: readonly Parent[];
  schools: readonly SeatedSchool[];
  series: readonly Series[];
  /** Oldest first, future events included. */
  gatherings: readonly Gathering[];
  connections: readonly Connection[];
  groups: readonly StoredGroup[];
  checklists: readonly StoredChecklist[];
  ticks: readonly (Tick & { checklistId: string })[];
  /** Oldest first. */
  contacts: readonly Contact[];
}

const indexBySeat = memo(
  (records: readonly { seat: number }[]) => new Map(records.map((record) => [record.seat, record])),
);

/** A snapshot's students or schools, indexed by seat. */
export function bySeat<Item extends { seat: number }>(records: readonly Item[]): ReadonlyMap<number, Item> {
  return indexBySeat(records) as Map<number, Item>;
}

/** Each student's parents, in name order. Pass `snapshot.parents`, or the phone's cached list. */
export const parentsByStudent = memo((parents: readonly Parent[]): ReadonlyMap<string, readonly Parent[]> => {
  const found = new Map<string, Parent[]>();
  for (const parent of parents) {
    for (const studentId of parent.studentIds)
      found.set(studentId, [...(found.get(studentId) ?? []), parent]);
  }
  return found;
});
