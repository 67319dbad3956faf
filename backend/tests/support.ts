import { parseDay } from '@ymd/core/calendar/days';
import { instantAt } from '@ymd/core/calendar/zones';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { Member, Request } from '../testing/client';
import { EXAMPLE_NOW, startServer, type TestOptions, type TestServer } from '../testing/server';

/** One server for a test file. Its clock stands at the examples' now when each test begins. */
export function useServer(options: TestOptions = {}) {
  const api = {} as TestServer;
  beforeAll(
    async () => void Object.assign(api, await startServer({ now: EXAMPLE_NOW, frozen: true, ...options })),
  );
  beforeEach(() => api.setNow(options.now ?? EXAMPLE_NOW));
  afterAll(() => api.close());
  return api;
}

/** An instant on the wall in Chicago. */
export const at = (date: string, time = '19:00') =>
  new Date(instantAt(parseDay(date), time, 'America/Chicago')).toISOString();

export const addStudent = (member: Member, fields: Partial<Request<'students.create'>['body']> = {}) =>
  member.call('students.create', { body: { firstName: 'Sam', lastName: 'Student', ...fields } });

export async function addStudents(
  member: Member,
  count: number,
  fields: Parameters<typeof addStudent>[1] = {},
) {
  const students = [];
  for (let n = 1; n <= count; n++)
    students.push(await addStudent(member, { lastName: `Student ${n}`, ...fields }));
  return students;
}

export const addEvent = (
  member: Member,
  date: string,
  fields: Partial<Request<'events.create'>['body']> = {},
) =>
  member.call('events.create', {
    body: { name: 'Gathering', startAt: at(date), endAt: at(date, '20:30'), ...fields },
  });

export const mark = (
  member: Member,
  event: { id: string },
  people: { id: string }[],
  {
    present = true,
    personType = 'student' as 'student' | 'staff',
    updatedAt = undefined as string | undefined,
  } = {},
) =>
  member.call('attendance.mark', {
    params: { id: event.id },
    body: { marks: people.map(({ id }) => ({ personId: id, personType, present, updatedAt })) },
  });

export async function presentAt(member: Member, event: { id: string }) {
  const { items } = await member.call('attendance.list', { params: { id: event.id } });
  return items.flatMap((item) => (item.present ? item.personId : [])).sort();
}
