import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { type Member, signIn, signUp } from '../testing/client';
import { addEvent, addStudent, addStudents, at, mark, useServer } from './support';

const api = useServer();
const statsOf = (member: Member, { id }: { id: string }) => member.call('stats.event', { params: { id } });

describe('event stats', () => {
  it('shows any volunteer 60/40 and 1:5 for 6 girls, 4 boys and 2 staff', async () => {
    const admin = await signUp(api.url);
    const volunteer = await admin.invite();
    const event = await addEvent(admin, '2026-10-14');
    await mark(admin, event, await addStudents(admin, 6, { gender: 'female' }));
    await mark(admin, event, await addStudents(admin, 4, { gender: 'male' }));
    await mark(admin, event, [admin.staff, volunteer.staff], { personType: 'staff' });
    expect(await statsOf(volunteer, event)).toMatchObject({
      students: 10,
      guests: 0,
      staff: 2,
      ratio: '1:5',
      gender: [
        { key: 'female', label: 'Female', count: 6, percent: 60 },
        { key: 'male', label: 'Male', count: 4, percent: 40 },
      ],
    });
  });

  it('still says 50 for March after 12 are archived and one is erased', async () => {
    const admin = await signUp(api.url);
    const students = await addStudents(admin, 50);
    const event = await addEvent(admin, '2026-03-04');
    await mark(admin, event, students);
    for (const { id } of students.slice(0, 12))
      await admin.call('students.update', { params: { id }, body: { active: false } });
    await admin.call('students.remove', { params: { id: students[49]!.id } });
    const week = await admin.call('stats.week', { params: { weekStart: '2026-03-02' } });
    expect((await statsOf(admin, event)).students).toBe(50);
    expect([week.point.attendance, week.present.length, week.unnamed]).toEqual([50, 49, 1]);
  });

  it('keeps May’s grade after an edit in October', async () => {
    api.setNow(at('2026-05-06'));
    const admin = await signUp(api.url);
    const student = await addStudent(admin, { grade: 8 });
    const may = await addEvent(admin, '2026-05-06');
    await mark(admin, may, [student]);
    api.setNow(at('2026-10-14'));
    const later = await signIn(api.url, admin.staff.email);
    await later.call('students.update', { params: { id: student.id }, body: { grade: 9 } });
    expect((await statsOf(later, may)).grade).toMatchObject([{ key: 8, count: 1 }]);
  });
});

describe('trends', () => {
  it('counts tonight’s event as soon as someone is marked, before it starts', async () => {
    api.setNow(at('2026-10-14', '18:40'));
    const admin = await signUp(api.url);
    await mark(admin, await addEvent(admin, '2026-10-14'), [await addStudent(admin)]);
    const { points } = await admin.call('stats.trends', { query: { weeks: 4 } });
    expect(points.at(-1)).toEqual({
      weekStart: '2026-10-12',
      attendance: 1,
      visits: 1,
      events: 1,
      eventsWithoutRoll: 0,
      uniqueStudents: 1,
      newStudents: 1,
      ratio: null,
      partial: true,
    });
  });

  it('puts 23:30 on the Sunday that the clocks go back in the week of 26 October', async () => {
    api.setNow(at('2026-11-04'));
    const admin = await signUp(api.url);
    const span = { startAt: at('2026-11-01', '23:30'), endAt: at('2026-11-02', '07:00') };
    await addEvent(admin, '2026-11-01', { ...span, guests: 40 });
    const { points } = await admin.call('stats.trends');
    expect(points).toHaveLength(12);
    expect(points.filter(({ events }) => events > 0)).toMatchObject([{ weekStart: '2026-10-26' }]);
  });

  it('answers a range of ten whole years', async () => {
    const admin = await signUp(api.url);
    const { points, yearAgo } = await admin.call('stats.trends', {
      query: { from: '2016-10-14', to: '2026-10-14' },
    });
    expect([points.length, yearAgo.length]).toEqual([523, 523]);
  });

  const nobody = randomUUID();
  it.each([
    ['/stats/trends?from=2026-10-14&to=2026-10-13', 422, 'The end date cannot be before the start date'],
    ['/stats/summary?from=2016-01-01&to=2026-10-14', 422, 'Choose a range of at most 10 years'],
    ['/stats/trends?from=2026-10-01', 422, 'Choose an end date'],
    ['/stats/trends?from=2026-02-30&to=2026-10-14', 422, 'Check the date'],
    ['/stats/trends?weeks=5', 422, 'Choose 4, 12 or 52 weeks'],
    ['/stats/trends?weeks=many', 422, 'Choose 4, 12 or 52 weeks'],
    [
      '/stats/trends?weeks=4&from=2026-10-01&to=2026-10-14',
      422,
      'Give a number of weeks or two dates, not both',
    ],
    ['/stats/trends?by=age', 422, 'Break down by grade, school, gender or series'],
    [`/stats/trends?seriesId=${nobody}`, 404, 'That series was not found'],
    [`/stats/reach?groupId=${nobody}`, 404, 'That group was not found'],
    ['/stats/weeks/2026-10-14', 422, 'A week starts on a Monday'],
    ['/stats/weeks/2026-10-12?from=2026-01-01&to=2026-01-31', 422, 'That week is outside the chosen dates'],
    ['/stats/names?figure=came&by=grade', 422, 'Give “by” and “key” together'],
    ['/stats/names?figure=new&by=grade&key=9', 422, 'Only “came” and “stopped” can be broken down'],
    ['/stats/names?figure=came&by=grade&key=4', 404, 'That grade was not found'],
    [`/events/${nobody}/stats`, 404, 'That event was not found'],
    [`/students/${nobody}/attendance`, 404, 'That student was not found'],
  ])('refuses bad request %#', async (path, status, message) => {
    expect(await (await signUp(api.url)).raw('GET', path)).toMatchObject({ status, body: { message } });
  });
});
