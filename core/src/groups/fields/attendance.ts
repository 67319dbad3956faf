import { type DayRange, firstSeenOn, HABIT_WEEKS, type History, historyOf } from '../../attendance/history';
import { isOnRoll } from '../../attendance/roll';
import type { SeatedStudent } from '../../attendance/snapshot';
import { windowStart } from '../../calendar/days';
import type { Rule } from '../../contract/groups';
import { byId } from '../../memo';
import { recordLabel } from '../catalog';
import { DAYS, WEEKS } from '../values';
import { counted, daysAgo, lastWeeks } from '../words';
import { AMOUNTS, BOUNDS, type FieldDefinition, reading, type Scene } from './definition';

const CAME = { eq: 'Came', neq: 'Did not come' };

function historyFor({ snapshot, today }: Scene, rule: Rule): History {
  return historyOf(snapshot, today, rule.seriesId);
}

function windowOf({ today }: Scene, weeks: Rule['weeks']): DayRange {
  return { from: weeks == null ? -Infinity : windowStart(today, weeks), to: today };
}

function toSeries({ snapshot }: Scene, { seriesId }: Rule): string {
  return seriesId ? ` to ${recordLabel(snapshot, 'series', seriesId)}` : '';
}

const lastVisit = reading(
  (scene, rule) => {
    const history = historyFor(scene, rule);
    return ({ seat }) => {
      const visit = history.lastVisit(seat);
      return visit && scene.today - visit.day;
    };
  },
  (days, rule, scene) =>
    days === null
      ? `Never came${toSeries(scene, rule)}`
      : `Last came${toSeries(scene, rule)} ${daysAgo(days)}`,
);

/** Both habit fields tell the whole story, so a member's reason says it once. */
function habit(part: 'weeksMissed' | 'regularWeeks'): Pick<FieldDefinition, 'read' | 'tell'> {
  return {
    read: (scene, rule) => {
      const history = historyFor(scene, rule);
      return ({ seat }) => history.habit(seat)?.[part] ?? null;
    },
    tell: (scene, rule) => {
      const history = historyFor(scene, rule);
      const series = toSeries(scene, rule);
      return ({ seat }) => {
        const found = history.habit(seat);
        if (!found) return `Never came${series}`;
        const came = `Came${series} ${found.regularWeeks} of ${counted(found.outOfWeeks, 'week')}`;
        return found.weeksMissed === 0 ? came : `${came}, then missed ${found.weeksMissed}`;
      };
    },
  };
}

export const ATTENDANCE_FIELDS = {
  attendedLastNWeeks: {
    label: 'Came recently',
    hint: 'Came, or did not, in the last few weeks',
    topic: 'attendance',
    ops: CAME,
    value: WEEKS,
    initial: { op: 'eq', value: 4 },
    sentence: '{op} to {series} in the last {value}',
    asks: true,
    read: (scene, rule) => {
      const history = historyFor(scene, rule);
      const from = windowStart(scene.today, Number(rule.value));
      return ({ seat }) => (history.lastVisit(seat)?.day ?? -Infinity) >= from;
    },
    tell: lastVisit.tell,
  },
  timesAttended: {
    label: 'Number of visits',
    hint: 'How many times they came, lately or ever',
    topic: 'attendance',
    ops: AMOUNTS,
    value: { kind: 'number', min: 0, max: 10_000, unit: 'time', usual: [0, 1, 2, 3, 4, 5, 10, 20] },
    initial: { op: 'gte', value: 3, weeks: 8 },
    sentence: 'Came {op} {value} to {series} {weeks}',
    ...reading(
      (scene, rule) => {
        const history = historyFor(scene, rule);
        const range = rule.weeks == null ? undefined : windowOf(scene, rule.weeks);
        return ({ seat }) => history.timesAttended(seat, range);
      },
      (times, rule, scene) => `${counted(times, 'visit')}${toSeries(scene, rule)} ${lastWeeks(rule.weeks)}`,
    ),
  },
  attendanceRate: {
    label: 'Attendance rate',
    hint: 'Their share of the events since they were first seen',
    topic: 'attendance',
    ops: BOUNDS,
    value: { kind: 'number', min: 0, max: 100, unit: '%', usual: [10, 25, 50, 75, 90, 100] },
    initial: { op: 'gte', value: 50, weeks: 12 },
    sentence: 'Came to {series} {op} {value} of the time {weeks}',
    unknown: 'no events since they were first seen',
    ...reading(
      (scene, rule) => {
        const history = historyFor(scene, rule);
        const range = windowOf(scene, rule.weeks);
        return (student) =>
          history.attendanceRate(student.seat, firstSeenOn(scene.snapshot, student, scene.today), range);
      },
      (rate, rule, scene) =>
        rate === null
          ? 'No events since they were first seen'
          : `Came${toSeries(scene, rule)} ${Math.round(rate)}% of the time ${lastWeeks(rule.weeks)}`,
    ),
  },
  lastAttendedDaysAgo: {
    label: 'Last visit',
    hint: 'How many days ago they last came',
    topic: 'attendance',
    ops: AMOUNTS,
    value: DAYS,
    initial: { op: 'gte', value: 30 },
    sentence: 'Last came to {series} {op} {value} ago',
    unknown: 'never came',
    ...lastVisit,
  },
  weeksMissed: {
    label: 'Weeks missed',
    hint: 'Weeks away since their last visit. Breaks do not count',
    topic: 'attendance',
    ops: AMOUNTS,
    value: { ...WEEKS, min: 0, usual: [0, 1, 2, 3, 4, 6, 8, 12] },
    initial: { op: 'gte', value: 3 },
    sentence: 'Has missed {op} {value} of {series}',
    withoutSeries: 'their usual series',
    unknown: 'never came',
    ...habit('weeksMissed'),
  },
  regularWeeks: {
    label: 'How regular',
    hint: `How many of ${HABIT_WEEKS} weeks they came in, up to their last visit`,
    topic: 'attendance',
    ops: AMOUNTS,
    value: { kind: 'number', min: 0, max: HABIT_WEEKS, usual: [1, 2, 3, 4, 5, 6, 7, 8] },
    initial: { op: 'gte', value: 4 },
    sentence: `Came to {series} in {op} {value} of the ${HABIT_WEEKS} weeks up to their last visit`,
    unknown: 'never came',
    ...habit('regularWeeks'),
  },
  firstSeenDaysAgo: {
    label: 'First seen',
    hint: 'How long ago they were new',
    topic: 'attendance',
    ops: AMOUNTS,
    value: DAYS,
    initial: { op: 'lte', value: 30 },
    sentence: 'First seen {op} {value} ago',
    unknown: 'already attending when added',
    ...reading(
      ({ snapshot, today }) =>
        (student: SeatedStudent) =>
          student.alreadyAttending ? null : today - firstSeenOn(snapshot, student, today),
      (days) => (days === null ? 'Already attending when added' : `First seen ${daysAgo(days)}`),
    ),
  },
  attendedEvent: {
    label: 'One event',
    hint: 'Came, or did not, to an event such as a retreat',
    topic: 'attendance',
    ops: CAME,
    value: { kind: 'record', of: 'event' },
    initial: { op: 'eq' },
    sentence: '{op} to {value}',
    asks: true,
    ...reading(
      ({ snapshot, today }, rule) => {
        const event = byId(snapshot.gatherings).get(String(rule.value));
        return ({ seat }) => event !== undefined && event.day <= today && isOnRoll(event.roll, seat);
      },
      (came, rule, { snapshot }) =>
        `${came ? CAME.eq : CAME.neq} to ${recordLabel(snapshot, 'event', String(rule.value))}`,
    ),
  },
} satisfies Record<string, FieldDefinition>;
