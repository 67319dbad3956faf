import { describe, expect, it } from 'vitest';
import { isoDay, parseDay } from '../calendar/days';
import { birthdayReminders, upcomingBirthdays } from './upcoming';

const ZONE = 'America/Chicago';
const born = (firstName, birthDate, rest = {}) => ({
  firstName,
  lastName: 'Reyes',
  birthDate,
  active: true,
  ...rest,
});
const remind = (students, now, time = '08:00') =>
  birthdayReminders(students, time, ZONE, Date.parse(now)).map(({ at, names }) => [
    new Date(at).toISOString(),
    names,
  ]);

describe('upcoming birthdays', () => {
  it('run soonest first, without archived students or unknown dates', () => {
    const students = [
      born('Zoe', '2011-10-13'),
      born('Ben', '2010-10-14'),
      born('Ava', '2012-10-14'),
      born('Gone', '2012-10-14', { active: false }),
      born('Blank', null),
    ];
    const list = upcomingBirthdays(students, parseDay('2026-10-14'));
    expect(list.map(({ student, day, turns }) => [student.firstName, isoDay(day), turns])).toEqual([
      ['Ava', '2026-10-14', 14],
      ['Ben', '2026-10-14', 16],
      ['Zoe', '2027-10-13', 16],
    ]);
  });

  it('greet a leap-day student on 28 February in other years', () => {
    const [birthday] = upcomingBirthdays([born('Leap', '2012-02-29')], parseDay('2026-10-14'));
    expect([isoDay(birthday.day), birthday.turns]).toEqual(['2027-02-28', 15]);
  });
});

describe('birthday reminders', () => {
  it('name a day’s students once, as they are called, at the same wall time across a clock change', () => {
    const students = [
      born('Benjamin', '2010-10-31', { preferredName: 'Ben' }),
      born('Ava', '2012-10-31'),
      born('Cy', '2011-11-01'),
    ];
    expect(remind(students, '2026-10-14T12:00Z')).toEqual([
      ['2026-10-31T13:00:00.000Z', ['Ava', 'Ben']],
      ['2026-11-01T14:00:00.000Z', ['Cy']],
    ]);
  });

  it('keep today’s until its minute is over, then move it to next year', () => {
    const students = [born('Ava', '2012-10-14')];
    expect(remind(students, '2026-10-14T13:00:59Z')).toEqual([['2026-10-14T13:00:00.000Z', ['Ava']]]);
    expect(remind(students, '2026-10-14T13:01:00Z')).toEqual([['2027-10-14T13:00:00.000Z', ['Ava']]]);
  });

  it('judge today on the ministry’s wall when UTC is already tomorrow', () => {
    expect(remind([born('Ava', '2012-10-14')], '2026-10-15T02:00Z', '22:00')).toEqual([
      ['2026-10-15T03:00:00.000Z', ['Ava']],
    ]);
  });

  it('stop at 60 days, and keep everyone on the last', () => {
    const students = Array.from({ length: 200 }, (_, n) =>
      born(`S${n}`, isoDay(parseDay('2012-10-15') + (n >> 1))),
    );
    const reminders = remind(students, '2026-10-14T12:00Z');
    expect(reminders).toHaveLength(60);
    expect(reminders[59][1]).toEqual(['S118', 'S119']);
  });
});
