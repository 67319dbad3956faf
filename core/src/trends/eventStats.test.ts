import { describe, expect, it } from 'vitest';
import { ExampleMinistry, TODAY } from '../../testing/example';
import { eventStats } from './eventStats';
import { ratioText } from './ratio';
import { studentAttendance } from './studentAttendance';

describe('event stats', () => {
  it.each([
    [10, 2, '1:5'],
    [23, 20, '1:1.2'],
    [10, 0, 'no staff'],
    [0, 3, 'no students'],
  ])('writes %i students with %i staff as %s', (students, staff, text) => {
    expect(ratioText(students, staff)).toBe(text);
  });

  it('gives the unknown their own rows, hides empty rows and keeps guests out of percentages', () => {
    const ministry = new ExampleMinistry();
    const oak = ministry.school('Oak');
    ministry.school('Pine');
    const present = [
      ...ministry.crowd(5, { gender: 'female', grade: 9 }),
      ...ministry.crowd(4, { gender: 'male', grade: 9, schoolId: oak.id }),
      ministry.student(),
    ];
    const event = ministry.event(TODAY, { present, guests: 2, staff: 2 });
    const stats = eventStats(ministry.snapshot(), TODAY, event);
    expect(stats).toMatchObject({ students: 12, guests: 2, staff: 2, ratio: '1:6', previous: null });
    expect(stats.gender.map(({ percent }) => percent)).toEqual([50, 40, 10]);
    expect(stats.grade).toEqual([
      { key: 9, label: 'Grade 9', count: 9, percent: 90 },
      { key: null, label: 'No grade', count: 1, percent: 10 },
    ]);
    expect(stats.school).toEqual([
      { key: oak.id, label: 'Oak', count: 4, percent: 40 },
      { key: null, label: 'No school', count: 6, percent: 60 },
    ]);
    expect(stats.present.filter(({ school }) => school === oak.id)).toHaveLength(4);
  });

  it('compares an event with the eight held before it in its series', () => {
    const ministry = new ExampleMinistry();
    const seriesId = ministry.series('Wednesday').id;
    for (let ago = 3; ago <= 11; ago++) ministry.event(TODAY - 7 * ago, { seriesId, guests: ago });
    ministry.event(TODAY - 14, { seriesId });
    ministry.event(TODAY - 10, { guests: 500 });
    const event = ministry.event(TODAY - 7, { seriesId, guests: 20 });
    ministry.event(TODAY, { seriesId, guests: 500 });
    const { previous } = eventStats(ministry.snapshot(), TODAY, event);
    expect(previous?.events.map(({ students }) => students)).toEqual([10, 9, 8, 7, 6, 5, 4, 3]);
    expect(previous?.average).toBe(6.5);
  });
});

describe('a student’s attendance', () => {
  it('is 75% for one who joined 4 events ago and came to 3, whatever bare headcounts lie between', () => {
    const ministry = new ExampleMinistry();
    const other = ministry.student();
    const joiner = ministry.student({ addedOn: TODAY - 21 });
    for (let ago = 0; ago < 10; ago++)
      ministry.event(TODAY - 7 * ago, { present: [0, 2, 3].includes(ago) ? [other, joiner] : [other] });
    ministry.event(TODAY - 3, { guests: 30 });
    const { rate, recent, weeks } = studentAttendance(ministry.snapshot(), TODAY, joiner);
    expect(rate).toBe(75);
    expect(recent.map(({ present }) => present)).toEqual([true, false, true, true]);
    expect(weeks).toHaveLength(52);
    expect(weeks.slice(-5).map(({ events, visits }) => `${visits}/${events}`)).toEqual([
      '0/0',
      '1/1',
      '1/1',
      '0/1',
      '1/1',
    ]);
  });

  it('covers only the last 20 events, and has no rate before the first', () => {
    const ministry = new ExampleMinistry();
    const [other, faded] = [ministry.student(), ministry.student()];
    const brandNew = ministry.student({ addedOn: TODAY });
    for (let ago = 1; ago <= 30; ago++)
      ministry.event(TODAY - ago, { present: ago > 15 ? [faded] : [other] });
    expect(studentAttendance(ministry.snapshot(), TODAY, faded).rate).toBe(25);
    expect(studentAttendance(ministry.snapshot(), TODAY, brandNew)).toMatchObject({ rate: null, recent: [] });
  });
});
