import type { Member } from '@ymd/backend/testing/client';
import { DAY_MS } from '@ymd/core/calendar/days';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { studentWrites } from '@/hooks/useStudents';
import { listKey } from '@/lib/queryKeys';
import { useQueue } from '@/stores/queue';
import { account, signIn, signOut, useSession } from '@/stores/session';
import { writeValue } from '@/stores/values';
import { setAppState } from './fakes/appState';
import { setSignal } from './fakes/network';
import { disk, storedText } from './fakes/storage';
import { allSent, launch, openAs, press, standIn } from './support/app';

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
  await waitFor(() => expect(account().queryClient.getQueryData(listKey('moments.list'))).toBeDefined());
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
  await waitFor(() => expect(account().queryClient.getQueryData(listKey('moments.list'))).toBeDefined());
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
