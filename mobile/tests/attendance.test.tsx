import type { Member } from '@ymd/backend/testing/client';
import { act, screen, waitFor } from 'expo-router/testing-library';
import * as personRow from '@/components/ui/PersonRow';
import { account } from '@/stores/session';
import { setSignal } from './fakes/network';
import { disk } from './fakes/storage';
import { allSent, launch, openAs, prefetched, press, type, standIn } from './support/app';

const server = standIn();
const NAMES = ['Ava', 'Ben', 'Cal', 'Dee', 'Eli', 'Fay'];

async function ministry(date = '2026-10-15') {
  const admin = await server.signUp();
  const students = [];
  for (const firstName of NAMES)
    students.push(await admin.call('students.create', { body: { firstName, lastName: 'Reyes' } }));
  const event = await admin.call('events.create', {
    body: { name: 'Youth night', startAt: `${date}T00:00:00Z`, endAt: `${date}T01:30:00Z` },
  });
  return { admin, students, event, roll: `/events/${event.id}/roll` };
}

const tap = (name: string) => press(new RegExp(`^${name} `), 'checkbox');
const ticked = (name: string) =>
  screen.findByRole('checkbox', { name: new RegExp(`^${name} `), checked: true });

async function presentAt(member: Member, { id }: { id: string }) {
  const { items } = await member.call('attendance.list', { params: { id } });
  return items.flatMap((mark) => (mark.present ? mark.personId : [])).sort();
}

test('a roll taken without a signal survives a relaunch and reaches the server in one request', async () => {
  const { admin, students, event, roll } = await ministry();
  await openAs(await admin.invite(), '/events');
  await press(/^Youth night, Today/);
  await prefetched();

  await setSignal(false);
  for (const name of NAMES) await tap(name);
  await tap('Fay');
  expect(screen.getByText('5 students here')).toBeTruthy();

  await launch(roll);
  await ticked('Eli');
  expect(screen.getByText('5 students here')).toBeTruthy();
  expect(await screen.findByText('Offline. 7 changes to send')).toBeTruthy();
  expect(await presentAt(admin, event)).toEqual([]);

  await setSignal(true);
  await allSent();
  expect(await presentAt(admin, event)).toEqual(
    students
      .slice(0, 5)
      .map(({ id }) => id)
      .sort(),
  );
  expect(server.faults.seen.filter((line) => line.startsWith('PUT'))).toHaveLength(1);

  await setSignal(false);
  await launch(roll);
  expect(await screen.findByText('5 students here')).toBeTruthy();
});

test('without a signal a volunteer adds a student and guests to an event whose marks were never fetched', async () => {
  const { admin, event } = await ministry('2026-08-20');
  await openAs(await admin.invite(), '/events');
  await prefetched();
  await setSignal(false);
  await press('1 Past');
  await press(/^Youth night/);
  expect(await screen.findByText(/Marks from other phones show when/)).toBeTruthy();

  await type('Search by name', 'zoe quill');
  await press('Add “zoe quill”');
  await press('Add and mark present');
  await ticked('Zoe');
  await press('One more guest');
  await press('One more guest');
  expect(screen.getByText('3 students here')).toBeTruthy();

  await admin.call('guests.add', { params: { id: event.id }, body: { count: 3 } });
  await setSignal(true);
  await allSent();
  expect(await screen.findByText('5 guests')).toBeTruthy();
  const zoe = (await admin.call('students.list')).items.find(({ firstName }) => firstName === 'Zoe');
  expect(zoe?.lastName).toBe('Quill');
  expect(await presentAt(admin, event)).toEqual([zoe?.id]);
  expect((await admin.call('events.get', { params: { id: event.id } })).guests).toBe(5);
});

test('quick add offers the student who already has that name', async () => {
  const { admin, students, event, roll } = await ministry();
  await openAs(admin, roll);
  await type('Search by name', 'áva REYES');
  await press(/^Add “/);
  expect(await screen.findByText('Ava Reyes is already on the roster.')).toBeTruthy();
  await press('Mark present: No grade');
  await allSent();
  expect(await presentAt(admin, event)).toEqual([students[0].id]);
  expect((await admin.call('students.list')).items).toHaveLength(NAMES.length);
});

test('a student whom another phone adds and marks appears while the roll is open', async () => {
  const { admin, event, roll } = await ministry();
  await openAs(admin, roll);
  await prefetched();
  const other = await admin.invite();
  const { id } = await other.call('students.create', { body: { firstName: 'Gus', lastName: 'Ortiz' } });
  await other.call('attendance.mark', {
    params: { id: event.id },
    body: { marks: [{ personId: id, personType: 'student', present: true }] },
  });
  expect(await ticked('Gus')).toBeTruthy();
});

test('a tap redraws one row, and does not fetch the roster again', async () => {
  const { admin, roll } = await ministry();
  const drawn = jest.spyOn(personRow, 'PersonRow');
  await openAs(admin, roll);
  await prefetched();
  await tap('Ava');
  await allSent();
  drawn.mockClear();
  server.faults.seen.length = 0;

  await tap('Cal');
  await allSent();
  await act(async () => account().refresher.hurry());
  await waitFor(() => expect(account().queryClient.isFetching()).toBe(0));
  expect(drawn.mock.calls.map(([{ name }]) => name)).toEqual(['Cal Reyes']);
  expect(server.faults.seen).toContain('GET /events');
  expect(server.faults.seen).not.toContain('GET /students');
  drawn.mockRestore();
});

test('a phone whose storage is full says that the mark was not saved', async () => {
  const { admin, roll } = await ministry();
  await openAs(admin, roll);
  await prefetched();
  disk.full = true;
  await tap('Ava');
  expect(await screen.findByText(/^Not saved: this device’s storage is full/)).toBeTruthy();
  expect(screen.getByText('0 students here')).toBeTruthy();
});

test('deleting the later events spares one whose marks are not sent yet', async () => {
  const { admin, event } = await ministry();
  const repeat = (date: string) =>
    admin.call('events.create', {
      body: { name: event.name, startAt: `${date}T00:00:00Z`, endAt: `${date}T01:30:00Z` },
    });
  const marked = await repeat('2026-10-22');
  await repeat('2026-10-29');
  await openAs(admin, `/events/${marked.id}/roll`);
  await prefetched();
  await setSignal(false);
  await tap('Ava');

  await launch(`/events/${event.id}/edit`);
  expect(await screen.findByRole('button', { name: 'Delete the 1 later event' })).toBeTruthy();
});
