import { holdEvent } from '@ymd/backend/testing/autumn';
import type { Member } from '@ymd/backend/testing/client';
import { DAY_MS } from '@ymd/core/calendar/days';
import { router } from 'expo-router';
import { act, cleanupAsync, screen, waitFor } from 'expo-router/testing-library';
import { studentWrites } from '@/hooks/useStudents';
import { listKey } from '@/lib/queryKeys';
import { useQueue } from '@/stores/queue';
import { account, signIn, signOut, useSession } from '@/stores/session';
import { writeValue } from '@/stores/values';
import { setAppState } from './fakes/appState';
import { setSignal } from './fakes/network';
import { tapNotification } from './fakes/notifications';
import { disk, storedText } from './fakes/storage';
import { allSent, launch, openAs, prefetched, press, standIn, type } from './support/app';

const server = standIn();
const names = async (member: Member) =>
  (await member.call('students.list')).items.map(({ lastName }) => lastName).sort();

afterEach(() => jest.restoreAllMocks());

/** A volunteer's phone that holds the roster, has lost its signal, and has one unsent student. */
async function phoneWithUnsentWrite() {
  const admin = await server.signUp();
  await admin.call('students.create', { body: { firstName: 'Ava', lastName: 'Quillfeather' } });
  const volunteer = await admin.invite({ lastName: 'Thistlewood' });
  await openAs(volunteer, '/events');
  await prefetched();
  await setSignal(false);
  await act(async () => void studentWrites.create({ firstName: 'Zoe', lastName: 'Marrowbone' }));
  return { admin, volunteer };
}

const changeStaff = ({ staff }: Member, changes: Partial<Member['staff']>) =>
  server.server.stores.write(staff.ministryId, (store) => store.staff.update(staff.id, changes));

function daysPass(days: number) {
  const { now } = Date;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + days * DAY_MS);
}

test('a cold start after 29 days without a signal shows the whole roster', async () => {
  await phoneWithUnsentWrite();
  daysPass(29);
  await launch('/students');
  expect(await screen.findByText('Ava Quillfeather')).toBeTruthy();
  expect(screen.getByText('Zoe Marrowbone')).toBeTruthy();
});

test('after 31 days the cache is gone, and the queue is not', async () => {
  const { admin } = await phoneWithUnsentWrite();
  daysPass(31);
  await launch('/attention');
  expect(await screen.findByText('Add Zoe Marrowbone')).toBeTruthy();
  expect(storedText()).not.toContain('Quillfeather');
  await setSignal(true);
  await allSent();
  expect(await names(admin)).toEqual(['Marrowbone', 'Quillfeather']);
});

test('names are stored only under a key, and none is left after signing out', async () => {
  await phoneWithUnsentWrite();
  writeValue('draft', 'Call Ava Quillfeather');
  const holding = [...disk.files.values()].filter(({ entries }) =>
    /Quillfeather|Marrowbone/.test([...entries].join()),
  );
  expect(holding.map(({ encryptionKey }) => encryptionKey?.length)).toEqual([32, 32, 32]);

  // A reply that arrives just before the wipe is saved on a timer, just after it.
  account().queryClient.setQueryData(listKey('students.list'), {
    items: [{ id: '1', firstName: 'Ava', lastName: 'Quillfeather' }],
  });
  await act(signOut);
  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  await launch('/students');
  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  expect(storedText()).not.toMatch(/Quillfeather|Marrowbone|Thistlewood|refreshToken/);
});

test('an expired sign-in keeps its queue for the same person, and never replays it as someone else', async () => {
  const { admin, volunteer } = await phoneWithUnsentWrite();
  server.faults.inject({ status: 401 }, { times: Infinity });
  await setSignal(true);
  await waitFor(() => expect(useSession.getState().left).toBe('expired'));
  server.faults.clear();

  await act(async () => signIn(server.url, admin.session));
  await prefetched();
  expect(useQueue.getState().unsent).toEqual([]);
  expect(await names(admin)).toEqual(['Quillfeather']);

  await act(async () => signIn(server.url, volunteer.session));
  await waitFor(async () => expect(await names(admin)).toEqual(['Marrowbone', 'Quillfeather']));
});

test('a deactivated person’s phone loses its cache and keeps its queue', async () => {
  const { volunteer } = await phoneWithUnsentWrite();
  await changeStaff(volunteer, { active: false });
  await setSignal(true);
  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  expect(useSession.getState().left).toBe('deactivated');
  expect(storedText()).not.toContain('Quillfeather');
  expect(storedText()).toContain('Marrowbone');
});

test('a server that fails signs nobody out, and its writes go when the app next comes to the front', async () => {
  const { admin } = await phoneWithUnsentWrite();
  server.faults.inject({ status: 503 }, { times: Infinity });
  await setSignal(true);
  expect(await screen.findByText('1 change not sent yet')).toBeTruthy();
  await setAppState('background');
  server.faults.clear();
  await setAppState('active');
  await allSent();
  expect(await names(admin)).toEqual(['Marrowbone', 'Quillfeather']);
});

test('a reinstalled app does not pick up the sign-in that the keychain kept', async () => {
  await phoneWithUnsentWrite();
  disk.files.clear();
  await launch('/students');
  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
});

test('a phone forgets what its owner is no longer allowed to read', async () => {
  const admin = await server.signUp();
  const { id } = await admin.call('students.create', { body: { firstName: 'Ava', lastName: 'Reyes' } });
  await admin.call('moments.create', {
    body: { studentIds: [id], body: 'Told in confidence', visibility: 'staff' },
  });
  await admin.call('templates.create', { body: { name: 'Camp', body: 'Bring a sleeping bag' } });
  const leader = await admin.invite({ permissions: { viewMoments: true, sendTexts: true } });
  await openAs(leader, '/events');
  await waitFor(() => expect(storedText()).toContain('Told in confidence'));
  expect(storedText()).toContain('sleeping bag');

  const permissions = { ...leader.staff.permissions, viewMoments: false, sendTexts: false };
  await changeStaff(leader, { permissions });
  await setSignal(false);
  await setSignal(true);
  await waitFor(() => expect(storedText()).not.toMatch(/Told in confidence|sleeping bag/));
});

test('signing out leaves no screen to go back to', async () => {
  await openAs(await server.signUp(), '/events');
  await press('Series');
  await screen.findByText('No series yet');
  await act(signOut);
  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  expect(router.canGoBack()).toBe(false);
});

test('signing out with an unsent change says so, and offers to stay or to discard it', async () => {
  const { admin } = await phoneWithUnsentWrite();
  await launch('/more');
  await press('Sign out');
  expect(await screen.findByText('1 change has not been sent')).toBeTruthy();
  await press('Stay signed in');
  expect(useSession.getState().signedIn).toBe(true);
  expect(storedText()).toContain('Marrowbone');

  await press('Sign out');
  await press('Discard and sign out');
  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  expect(storedText()).not.toContain('Marrowbone');
  expect(await names(admin)).toEqual(['Quillfeather']);
});

test('a tap on a notification that launches the app opens the birthdays, once', async () => {
  const admin = await server.signUp();
  await admin.call('students.create', {
    body: { firstName: 'Ava', lastName: 'Reyes', birthDate: '2011-10-14' },
  });
  await openAs(admin, '/events');
  await prefetched();
  await setSignal(false);
  await cleanupAsync();
  tapNotification();
  await launch('/');
  await waitFor(() => expect(screen).toHavePathname('/birthdays'));
  expect(await screen.findByRole('button', { name: 'Text Ava Reyes' })).toBeTruthy();

  await launch('/');
  await screen.findByRole('tab', { name: 'Home' });
  expect(screen).toHavePathname('/');
});

test('a phone whose storage is full keeps the form open, and says that it was not saved', async () => {
  const admin = await server.signUp();
  await openAs(admin, '/students/new');
  await prefetched();
  await type('First name', 'Zoe');
  await type('Last name', 'Marrowbone');
  disk.full = true;
  await press('Save');
  expect(await screen.findByText(/^Not saved: this device’s storage is full/)).toBeTruthy();
  expect(screen).toHavePathname('/students/new');

  disk.full = false;
  await press('Save');
  await waitFor(async () => expect(await names(admin)).toEqual(['Marrowbone']));
});

test('a choice that cannot be stored says so, and an old result is dated by the server’s clock', async () => {
  daysPass(400);
  const admin = await server.signUp();
  await holdEvent(admin, '2026-10-07', { guests: 12 });
  await openAs(admin, '/stats');
  await prefetched();
  await setSignal(false);
  expect(await screen.findByText(/^Last updated .*Oct 14.* 12:0\d/)).toBeTruthy();

  disk.full = true;
  await press('52 weeks');
  expect(await screen.findByText(/^Not saved: this device’s storage is full/)).toBeTruthy();
});

test('a list that never arrives, while the others do, fails with Retry and is not asked for in a loop', async () => {
  const admin = await server.signUp();
  server.faults.inject('drop', { match: /^GET \/students$/, times: Infinity });
  await openAs(admin, '/students');
  await screen.findByRole('button', { name: 'Retry' });
  await waitFor(() => expect(account().queryClient.isFetching()).toBe(0));
  expect(server.faults.seen.filter((line) => line === 'GET /students').length).toBeLessThan(10);

  server.faults.clear();
  await press('Retry');
  expect(await screen.findByText(/^No students yet/)).toBeTruthy();
});
