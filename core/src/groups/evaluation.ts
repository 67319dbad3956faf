import { historyOf } from '../attendance/history';
import { bySeat, type SeatedStudent, type Snapshot, type StoredGroup } from '../attendance/snapshot';
import type { Day } from '../calendar/days';
import type { Rule, RuleSet } from '../contract/groups';
import { notFound } from '../contract/refusal';
import { byId, memo, memoForDay } from '../memo';
import type { Actual, Scene } from './fields/definition';
import { FIELDS } from './fields/table';
import { valuesOf } from './values';

const activeOf = memo((students: readonly SeatedStudent[]) => students.filter(({ active }) => active));

/** One field for all students. They share few distinct values, and a rule judges each of those once. */
interface Column {
  /** Starts with unknown, which is also what an archived student's or an empty seat has. */
  distinct: readonly Actual[];
  /** By seat, a position in `distinct`. */
  positions: Uint32Array;
}

/** What an older evaluation knew, and the only students for whom it may be out of date. */
interface Loan {
  columns: ReadonlyMap<string, Column>;
  changed: readonly SeatedStudent[];
}

/** The seats that marks have changed between two scenes, or null if anything else differs. */
function markedBetween(older: Scene, { snapshot, today }: Scene): number[] | null {
  // The ministry is a new object each time. Rules read only its zone, and a change of that replaces every list.
  const { gatherings, ministry, ...rest } = snapshot;
  const sameRest = Object.entries(rest).every(
    ([name, list]) => list === older.snapshot[name as keyof Snapshot],
  );
  if (!sameRest || older.today !== today) return null;
  return historyOf(snapshot, today).changedSince(historyOf(older.snapshot, today));
}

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
  private readonly columns = new Map<string, Column>();
  private readonly groups = new Map<string, Uint8Array>();
  private readonly loan?: Loan;

  /** An `older` evaluation changes no answer. If only marks were made since, just the students marked are read again. */
  constructor(
    readonly snapshot: Snapshot,
    readonly today: Day,
    older?: Evaluation,
  ) {
    this.students = activeOf(snapshot.students);
    const marked = older && markedBetween(older, this);
    if (!marked) return;
    this.loan = {
      columns: older.columns,
      changed: marked.flatMap((seat) => bySeat(this.students).get(seat) ?? []),
    };
    for (const [id, seats] of older.groups) if (this.group(id).type === 'managed') this.groups.set(id, seats);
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
    const { distinct, positions } = this.column(rule);
    const verdicts = Uint8Array.from(distinct.map(judge(rule)), Number);
    const result = this.nobody();
    for (let seat = 0; seat < result.length; seat++) result[seat] = verdicts[positions[seat]!]!;
    return result;
  }

  /** Gives an active student's own value for a rule, by seat. */
  actuals(rule: Rule): (seat: number) => Actual {
    const { distinct, positions } = this.column(rule);
    return (seat) => distinct[positions[seat] as number] as Actual;
  }

  studentsAt(seats: Uint8Array): SeatedStudent[] {
    return this.students.filter(({ seat }) => seats[seat] === 1);
  }

  private column(rule: Rule): Column {
    const { asks, read } = FIELDS[rule.field];
    const key = [rule.field, rule.seriesId, rule.weeks, asks && rule.value].join('|');
    let column = this.columns.get(key);
    if (!column) {
      const actualOf = read(this, rule);
      const lent = this.loan?.columns.get(key);
      const seen = new Map<Actual, number>((lent?.distinct ?? [null]).map((actual, at) => [actual, at]));
      const positions = lent?.positions.slice() ?? new Uint32Array(this.snapshot.seatCount);
      for (const student of (lent && this.loan?.changed) ?? this.students) {
        const actual = actualOf(student);
        let position = seen.get(actual);
        if (position === undefined) seen.set(actual, (position = seen.size));
        positions[student.seat] = position;
      }
      this.columns.set(key, (column = { distinct: [...seen.keys()], positions }));
    }
    return column;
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

/** The evaluation last made for each state of the roster, for the next to start from. */
const latest = new WeakMap<Snapshot['students'], Evaluation>();

/** The evaluation of saved groups that requests share, until a write or midnight replaces it. */
export const evaluationOf = memoForDay((snapshot: Snapshot, today) => {
  const evaluation = new Evaluation(snapshot, today, latest.get(snapshot.students));
  latest.set(snapshot.students, evaluation);
  return evaluation;
});
