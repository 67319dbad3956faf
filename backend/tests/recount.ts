import type { TrendQuery } from '@ymd/core/contract/trends';
import { Scope } from '../src/db/scope';
import type { Member } from '../testing/client';
import type { TestServer } from '../testing/server';

// The slow and obvious way to every figure, from attendance rows. It shares no code with the fast way, its calendar included.

export const plus = (date: string, days: number) =>
  new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);
export const mondayOf = (date: string): string =>
  new Date(date).getUTCDay() === 1 ? date : mondayOf(plus(date, -1));
export const distinct = <Item>(items: Item[]) => [...new Set(items)];
const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

export async function readRows(api: TestServer, admin: Member, now: string) {
  const { id: ministryId, timeZone } = admin.session.ministry;
  const wall = new Intl.DateTimeFormat('sv', { timeZone });
  const dateOf = (instant: string) => wall.format(new Date(instant));
  const tables = new Scope(api.database.reader, ministryId, 0, 0);
  const marks: any[] = await tables.select('attendance').selectAll().where('present', '=', 1).execute();
  const seats: any[] = await tables.select('schools').selectAll().execute();
  const schools = (await admin.call('schools.list')).items.map(({ id }) =>
    seats.find((row) => row.id === id),
  );
  const students = (await admin.call('students.list')).items.map((each) => ({
    ...each,
    added: dateOf(each.createdAt),
  }));
  const events = (await admin.call('events.list')).items.map((event) => {
    const own = marks.filter((mark) => mark.event_id === event.id);
    const came = own
      .filter((mark) => mark.person_type === 'student')
      .map((mark) => ({
        id: mark.person_id as string,
        grade: mark.grade as number | null,
        school: (schools.find(({ seat }) => seat === mark.school_seat)?.id ?? null) as string | null,
        gender: students.find(({ id }) => id === mark.person_id)?.gender ?? 'unspecified',
        series: event.seriesId,
      }));
    return { ...event, date: dateOf(event.startAt), came, staff: own.length - came.length };
  });
  return { today: dateOf(now), students, events };
}

export type Rows = Awaited<ReturnType<typeof readRows>>;
export type Range = { from: string; to: string };

export function recounter({ today, students, events }: Rows, { seriesId }: TrendQuery, members?: string[]) {
  const counted = (id: string) => !members || members.includes(id);
  const within = ({ from, to }: Range) =>
    events
      .filter((event) => event.date >= from && event.date <= to && (!seriesId || event.seriesId === seriesId))
      .map((event) => ({
        ...event,
        held: event.date <= today && event.came.length + event.guests > 0,
        byName: event.came.length > 0,
        came: event.came.filter(({ id }) => counted(id)),
        guests: members ? 0 : event.guests,
      }));
  const held = (range: Range) => within(range).filter((event) => event.held);
  const heads = (some: ReturnType<typeof held>) => sum(some.map(({ came, guests }) => came.length + guests));
  const visitors = (range: Range) => held(range).flatMap(({ came }) => came.map(({ id }) => id));
  const namedWeeks = (range: Range) =>
    distinct(held(range).flatMap(({ byName, date }) => (byName ? mondayOf(date) : [])));
  const week = (monday: string): Range => ({ from: monday, to: plus(monday, 6) });

  const newcomers = ({ from, to }: Range) =>
    students.flatMap((student) => {
      const visits = events.filter(
        ({ date, came }) => date <= today && came.some(({ id }) => id === student.id),
      );
      const [first] = visits;
      const seen = first && first.date < student.added ? first.date : student.added;
      if (student.alreadyAttending || !counted(student.id) || seen < from || seen > to) return [];
      if (seriesId && first?.seriesId !== seriesId) return [];
      const start = first?.date ?? seen;
      const back = visits.some(({ date }) => date > start && date <= plus(start, 28));
      return {
        id: student.id,
        outcome: back ? 'returned' : today <= plus(start, 28) ? 'tooRecent' : 'notReturned',
      };
    });

  function totals(range: Range) {
    const staffed = held(range).filter(({ staff }) => staff > 0);
    const staff = sum(staffed.map((event) => event.staff));
    const [visits, count] = [heads(held(range)), held(range).length];
    return {
      average: count === 0 ? null : visits / count,
      visits,
      events: count,
      uniqueStudents: distinct(visitors(range)).length,
      newStudents: newcomers(range).length,
      ratio: staff === 0 ? null : Math.round((10 * heads(staffed)) / staff) / 10,
    };
  }

  function weeksOf({ from, to }: Range): Range[] {
    const sunday = plus(mondayOf(from), 6);
    return sunday >= to ? [{ from, to }] : [{ from, to: sunday }, ...weeksOf({ from: plus(sunday, 1), to })];
  }

  const points = (range: Range) =>
    weeksOf(range).map((days) => {
      const { average, ...figures } = totals(days);
      return {
        ...figures,
        weekStart: mondayOf(days.from),
        attendance: average,
        eventsWithoutRoll: within(days).filter((event) => !event.held && event.date < today).length,
        partial: mondayOf(days.from) === mondayOf(today),
      };
    });

  /** The ids behind each figure of a range. */
  function lists(range: Range) {
    const came = distinct(visitors(range));
    const often = (id: string) => {
      if (visitors(range).filter((other) => other === id).length === 1) return 'once';
      const weeks = weeksOf(range).filter((days) => visitors(days).includes(id));
      return weeks.length > namedWeeks(range).length / 2 ? 'mostWeeks' : 'sometimes';
    };
    const ended = (wanted?: string) =>
      newcomers(range).flatMap(({ id, outcome }) => (!wanted || outcome === wanted ? id : []));
    return {
      came,
      once: came.filter((id) => often(id) === 'once'),
      sometimes: came.filter((id) => often(id) === 'sometimes'),
      mostWeeks: came.filter((id) => often(id) === 'mostWeeks'),
      new: ended(),
      returned: ended('returned'),
      tooRecent: ended('tooRecent'),
      notReturned: ended('notReturned'),
    };
  }

  function absentRegulars(monday: string) {
    if (namedWeeks(week(monday)).length === 0) return [];
    const before = namedWeeks({ from: '1900', to: plus(monday, -1) }).slice(-8);
    return students
      .map(({ id }) => id)
      .filter((id) => !visitors(week(monday)).includes(id))
      .filter((id) => before.filter((earlier) => visitors(week(earlier)).includes(id)).length >= 4);
  }

  return { held, totals, weeksOf, points, lists, absentRegulars };
}
