import { historyOf } from '@ymd/core/attendance/history';
import { TODAY } from '@ymd/core/testing/example';
import { expect, it } from 'vitest';
import { seedDemo } from '../src/demo/seed';
import { signIn } from '../testing/client';
import { useServer } from './support';

const api = useServer();

it('seeds a ministry that has something to show on every screen', async () => {
  const { email, password } = await seedDemo(api.server);
  const pastor = await signIn(api.url, email, password);
  const snapshot = await api.server.stores.write(pastor.staff.ministryId, (store) => store.snapshot());
  const students = (await pastor.call('students.list')).items.filter((student) => student.active);
  const history = historyOf(snapshot, TODAY);

  expect(students).toHaveLength(180);
  expect(students.filter((student) => student.birthDate?.endsWith('-10-14')).length).toBeGreaterThan(0);
  expect(students.some((student) => student.grade === null)).toBe(true);
  expect(snapshot.series.map((series) => series.name)).toEqual(['Sunday Class', 'Wednesday Night']);
  expect(TODAY - history.events[0].day).toBeGreaterThan(1080);
  expect(history.events.filter((event) => event.name === 'Fall Retreat')).toHaveLength(3);
  expect(snapshot.gatherings.filter((event) => /-12-2[4-9]/.test(event.startAt))).toEqual([]);
  expect(snapshot.gatherings.find((event) => event.day === TODAY)?.studentsPresent).toBe(0);
  expect(snapshot.parents.some((parent) => parent.studentIds.length > 1)).toBe(true);
});
