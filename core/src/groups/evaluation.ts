import type { SeatedStudent, Snapshot, StoredGroup } from '../attendance/snapshot';
import type { Day } from '../calendar/days';
import type { Rule, RuleSet } from '../contract/groups';
import { notFound } from '../contract/refusal';
import { byId, memo } from '../memo';
import type { Actual, Scene } from './fields/definition';
import { FIELDS } from './fields/table';
import { valuesOf } from './values';

const activeOf = memo((students: readonly SeatedStudent[]) => students.filter(({ active }) => active));
const seatsOf = memo((students: readonly SeatedStudent[]) => Uint32Array.from(students, ({ seat }) => seat));

/** Whether a student's own value passes a rule. Unknown fails every comparison, `neq` too. */
export function judge(rule: Rule): (actual: Actual) => boolean {
  const { op, value } = rule;
  if (FIELDS[rule.field].asks) return (actual) => actual === (op !== 'neq');
  if (op === 'gte') return (actual) => actual !== null && actual >= value;
  if (op === 'lte') return (actual) => actual !== null && actual <= value;
  if (op === 'neq') return (actual) => actual !== null && actual !== value;
  const among = new Set<Actual>(valuesOf(rule));
  return (actual) => among.has(actual);
}

/**
 * Judges rules against one snapshot on one day. A field is read once for all students however many rules
 * use it, and a group is judged once however many groups name it. A set of students is one byte a seat.
 */
export class Evaluation implements Scene {
  /** The active students, in name order. Nobody else is in any group. */
  readonly students: readonly SeatedStudent[];
  private readonly seats: Uint32Array;
  private readonly columns = new Map<string, Actual[]>();
  private readonly groups = new Map<string, Uint8Array>();

  constructor(
    readonly snapshot: Snapshot,
    readonly today: Day,
  ) {
    this.students = activeOf(snapshot.students);
    this.seats = seatsOf(this.students);
  }

  group(groupId: string): StoredGroup {
    const group = byId(this.snapshot.groups).get(groupId);
    if (!group) throw notFound('group');
    return group;
  }

  seatsIn(groupId: string): Uint8Array {
    let seats = this.groups.get(groupId);
    if (!seats) {
      const group = this.group(groupId);
      seats = group.type === 'smart' ? this.matching(group) : this.picked(group.memberIds);
      this.groups.set(groupId, seats);
    }
    return seats;
  }

  matching({ match, rules }: RuleSet): Uint8Array {
    const [result = this.nobody(), ...others] = rules.map((rule) => this.passing(rule));
    for (const other of others) {
      if (match === 'all') for (let seat = 0; seat < result.length; seat++) result[seat]! &= other[seat]!;
      else for (let seat = 0; seat < result.length; seat++) result[seat]! |= other[seat]!;
    }
    return result;
  }

  passing(rule: Rule): Uint8Array {
    const { seats } = this;
    const actuals = this.actuals(rule);
    const passes = judge(rule);
    const result = this.nobody();
    for (let i = 0; i < seats.length; i++) {
      const seat = seats[i] as number;
      if (passes(actuals[seat] as Actual)) result[seat] = 1;
    }
    return result;
  }

  /** Each active student's own value for a rule, by seat. */
  actuals(rule: Rule): readonly Actual[] {
    const { asks, read } = FIELDS[rule.field];
    const key = [rule.field, rule.seriesId, rule.weeks, asks && rule.value].join('|');
    let column = this.columns.get(key);
    if (!column) {
      const actualOf = read(this, rule);
      column = new Array<Actual>(this.snapshot.seatCount).fill(null);
      for (const student of this.students) column[student.seat] = actualOf(student);
      this.columns.set(key, column);
    }
    return column;
  }

  studentsAt(seats: Uint8Array): SeatedStudent[] {
    return this.students.filter(({ seat }) => seats[seat] === 1);
  }

  private picked(studentIds: readonly string[]): Uint8Array {
    const seats = this.nobody();
    const active = byId(this.students);
    for (const id of studentIds) {
      const student = active.get(id);
      if (student) seats[student.seat] = 1;
    }
    return seats;
  }

  private nobody(): Uint8Array {
    return new Uint8Array(this.snapshot.seatCount);
  }
}

export function countSeats(seats: Uint8Array): number {
  let count = 0;
  for (let seat = 0; seat < seats.length; seat++) count += seats[seat] as number;
  return count;
}

const latest = new WeakMap<Snapshot, Evaluation>();

/** The evaluation of saved groups that requests share, until a write or midnight replaces it. */
export function evaluationOf(snapshot: Snapshot, today: Day): Evaluation {
  let evaluation = latest.get(snapshot);
  if (evaluation?.today !== today) latest.set(snapshot, (evaluation = new Evaluation(snapshot, today)));
  return evaluation;
}
