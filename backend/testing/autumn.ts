import { isoDay, parseDay } from '@ymd/core/calendar/days';
import type { Student } from '@ymd/core/contract/roster';
import type { Member, Request } from './client';

type EventFields = Partial<Request<'events.create'>['body']>;

/** Adds an event at midday in Chicago, with these students and staff present, and gives its id. */
export async function holdEvent(
  member: Member,
  date: string,
  {
    students = [],
    staff = [],
    ...fields
  }: EventFields & Partial<Record<'students' | 'staff', { id: string }[]>>,
): Promise<string> {
  const span = { startAt: `${date}T17:00:00Z`, endAt: `${date}T19:00:00Z` };
  const { id } = await member.call('events.create', {
    body: { name: 'Wednesday Night', ...span, ...fields },
  });
  const marks = [
    ...students.map((student) => ({ personId: student.id, personType: 'student' as const, present: true })),
    ...staff.map((adult) => ({ personId: adult.id, personType: 'staff' as const, present: true })),
  ];
  await member.call('attendance.mark', { params: { id }, body: { marks } });
  return id;
}

/**
 * A small ministry whose figures can be worked out by eye, up to the week of 5 October 2026.
 * Wednesdays had 4 through August and early September, and then 3, as Dev and Eli (grade 9) gave way to
 * Noor (new, grade 7). A year before they had 2. The last week also has a Sunday, with a guest, and a Saturday with no roll.
 */
export async function seedAutumn(
  admin: Member,
  seriesName = 'Wednesday Night',
): Promise<Record<string, Student>> {
  const add = (firstName: string, grade: number, alreadyAttending = true): Promise<Student> =>
    admin.call('students.create', { body: { firstName, lastName: 'Example', grade, alreadyAttending } });
  const [ava, ben, dev, eli] = [
    await add('Ava', 7),
    await add('Ben', 8),
    await add('Dev', 9),
    await add('Eli', 9),
  ];
  const noor = await add('Noor', 7, false);
  const seriesId = (await admin.call('series.create', { body: { name: seriesName } })).id;
  const wednesday = (weeksAgo: number, fields: Parameters<typeof holdEvent>[2]): Promise<string> =>
    holdEvent(admin, isoDay(parseDay('2026-10-14') - 7 * weeksAgo), {
      seriesId,
      staff: [admin.staff],
      ...fields,
    });

  for (const weeksAgo of [53, 54, 55]) await wednesday(weeksAgo, { guests: 2 });
  for (const weeksAgo of [4, 5, 6, 7]) await wednesday(weeksAgo, { students: [ava, ben, dev, eli] });
  for (const weeksAgo of [2, 3]) await wednesday(weeksAgo, { students: [ava, ben, noor] });
  await wednesday(1, { students: [ava, ben, noor], note: 'Homecoming week' });
  await holdEvent(admin, '2026-10-10', { name: 'Car wash' });
  await holdEvent(admin, '2026-10-11', { name: 'Sunday School', students: [ava], guests: 1 });
  return { ava, ben, dev, eli, noor };
}
