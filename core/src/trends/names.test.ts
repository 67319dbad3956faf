import { describe, expect, it } from 'vitest';
import { ExampleMinistry, TODAY } from '../../testing/example';
import { parseDay } from '../calendar/days';
import { namesBehind } from './names';
import { lastWeeks } from './ranges';
import { reachOf } from './reach';
import { Scope } from './scope';
import { weekBehind } from './week';

const scopeOf = (ministry: ExampleMinistry) => new Scope(ministry.snapshot(), TODAY);
const firstNames = (students: { firstName: string }[]) => students.map(({ firstName }) => firstName);
const people = (ministry: ExampleMinistry, ...names: string[]) =>
  names.map((firstName) => ministry.student({ firstName }));
const THIS_WEEK = parseDay('2026-10-12');

describe('a week', () => {
  it('keeps archived students by name, and counts guests and erased students as unnamed', () => {
    const ministry = new ExampleMinistry();
    const present = [...ministry.crowd(38), ...ministry.crowd(12, { active: false }), ministry.student()];
    ministry.event('2026-03-04', { present, guests: 2 });
    const snapshot = ministry.snapshot();
    const students = snapshot.students.filter((student) => student !== present.at(-1));
    const week = weekBehind(new Scope({ ...snapshot, students }, TODAY), parseDay('2026-03-02'));
    expect(week.present).toHaveLength(50);
    expect(week).toMatchObject({ unnamed: 3, point: { attendance: 53, uniqueStudents: 51 } });
  });

  it('lists as absent those who came in 4 of the 8 held weeks before, however long the break between', () => {
    const ministry = new ExampleMinistry();
    const [four, three, longAgo, here] = people(ministry, 'Four', 'Three', 'LongAgo', 'Here');
    [1, 2, 3, 10, 11, 12, 13, 14, 15].forEach((weeksAgo, index) => {
      const also =
        index < 3 ? [four!, three!] : index === 7 ? [four!, longAgo!] : index > 4 ? [longAgo!] : [];
      ministry.event(TODAY - 7 * weeksAgo, { present: [here!, ...also] });
    });
    ministry.event(TODAY - 6, { present: [three!] });
    ministry.event(TODAY, { present: [here!] });
    expect(firstNames(weekBehind(scopeOf(ministry), THIS_WEEK).absentRegulars)).toEqual(['Four']);
  });

  it('has nobody absent when only heads were counted', () => {
    const ministry = new ExampleMinistry();
    const present = ministry.crowd(2);
    for (let weeksAgo = 1; weeksAgo <= 8; weeksAgo++) ministry.event(TODAY - 7 * weeksAgo, { present });
    ministry.event(TODAY, { guests: 40 });
    expect(weekBehind(scopeOf(ministry), THIS_WEEK)).toMatchObject({ absentRegulars: [], unnamed: 40 });
  });
});

describe('reach', () => {
  it('splits those who came into once, now and then, and more than half the weeks', () => {
    const ministry = new ExampleMinistry();
    const [once, half, most] = people(ministry, 'Once', 'Half', 'Most', 'Never');
    [[once!, half!], [half!, most!], [most!], [most!]].forEach((present, ago) =>
      ministry.event(TODAY - 7 * ago, { present }),
    );
    const range = lastWeeks(12, TODAY);
    expect(reachOf(scopeOf(ministry), range)).toMatchObject({
      once: 1,
      sometimes: 1,
      mostWeeks: 1,
      weeks: 4,
    });
    expect(firstNames(namesBehind(scopeOf(ministry), range, { figure: 'sometimes' }).items)).toEqual([
      'Half',
    ]);
  });

  it('ranks events by students for each adult, and counts those with no staff marked apart', () => {
    const ministry = new ExampleMinistry();
    ministry.event(TODAY - 1, { name: 'Big', guests: 90, staff: 15 });
    ministry.event(TODAY - 2, { name: 'Thin', guests: 30, staff: 2 });
    ministry.event(TODAY - 3, { name: 'Unmarked', guests: 50 });
    expect(reachOf(scopeOf(ministry), lastWeeks(4, TODAY))).toMatchObject({
      fewestAdults: [
        { name: 'Thin', ratio: 15 },
        { name: 'Big', ratio: 6 },
      ],
      eventsWithoutStaff: 1,
    });
  });
});

it('lists who stopped coming from a grade, but not those who moved up', () => {
  const ministry = new ExampleMinistry();
  const [left, movedUp] = people(ministry, 'Left', 'MovedUp');
  ministry.event('2026-07-15', { present: [left!, movedUp!].map((student) => ({ ...student, grade: 8 })) });
  ministry.event('2026-09-16', { present: [{ ...movedUp!, grade: 9 }] });
  const names = namesBehind(scopeOf(ministry), lastWeeks(12, TODAY), {
    figure: 'stopped',
    by: 'grade',
    key: '8',
  });
  expect(firstNames(names.items)).toEqual(['Left']);
});
