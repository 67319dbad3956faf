import { PASSWORD } from '@ymd/backend/testing/client';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { runErrand } from '@/services/device/away';
import { useSession } from '@/stores/session';
import { setAppState } from './fakes/appState';
import { pickDateTime } from './fakes/dateTimePicker';
import { sensor } from './fakes/fingerprint';
import { notifications, tapNotification } from './fakes/notifications';
import { launch, openAs, prefetched, press, standIn, type } from './support/app';

const server = standIn();

async function ministryWithAva() {
  const admin = await server.signUp();
  await admin.call('students.create', {
    body: { firstName: 'Ava', lastName: 'Reyes', birthDate: '2011-10-14' },
  });
  return admin;
}

async function touchSensor(result: { success: boolean; error?: string }) {
  await waitFor(() => expect(sensor.answer).toBeDefined());
  await act(async () => sensor.answer!(result));
}

async function turnOnFingerprint() {
  await openAs(await ministryWithAva(), '/profile');
  fireEvent(await screen.findByLabelText('Fingerprint unlock'), 'valueChange', true);
  await touchSensor({ success: true });
}

async function stayAway(ms: number) {
  await setAppState('background');
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);
  await setAppState('active');
  now.mockRestore();
}

test('Acceptance check 10: a birthday notification set to now names the student and opens a list with Text', async () => {
  await openAs(await ministryWithAva(), '/settings');
  await waitFor(() => expect(notifications.scheduled).toHaveLength(1));
  expect(notifications.shown).toEqual([]);

  server.setNow('2026-10-14T18:00:00Z');
  await launch('/settings');
  await press(/^Time/);
  await waitFor(() => expect(new Date(require('@/lib/clock').clock.now()).getUTCHours()).toBe(18));
  await pickDateTime(new Date(2000, 0, 1, 13, 0));
  await waitFor(() =>
    expect(notifications.shown).toEqual([{ title: 'Birthday today', body: 'Ava. Tap to send a text.' }]),
  );

  await act(async () => tapNotification());
  expect(await screen.findByRole('button', { name: 'Text Ava Reyes' })).toBeTruthy();
  expect(notifications.lastResponse).toBeNull();
});

test('settings explain a denied notification permission', async () => {
  notifications.allowed = false;
  await openAs(await ministryWithAva(), '/settings');
  expect(await screen.findByText(/Notifications are turned off/)).toBeTruthy();
  expect(notifications.scheduled).toEqual([]);
});

test('Acceptance check 11: after a relaunch the fingerprint prompt comes before any data', async () => {
  await turnOnFingerprint();
  await launch('/birthdays');
  await touchSensor({ success: false, error: 'user_cancel' });
  expect(await screen.findByText('Locked')).toBeTruthy();
  expect(screen.queryByText(/Birthdays|Ava/, { includeHiddenElements: true })).toBeNull();

  await press('Unlock');
  await touchSensor({ success: true });
  expect(await screen.findByText('Ava Reyes')).toBeTruthy();
});

test('an errand that never ended does not hold off the lock once the app has started again', async () => {
  await turnOnFingerprint();
  void runErrand(() => new Promise(() => undefined));
  sensor.answer = undefined;
  await launch();
  await touchSensor({ success: true });
  await screen.findByText('Hi, Pat');
  await stayAway(61_000);
  expect(await screen.findByText('Locked')).toBeTruthy();
});

test('a minute away locks the app, unless it sent the person away itself', async () => {
  await turnOnFingerprint();
  await runErrand(() => stayAway(5 * 60_000));
  expect(screen.queryByText('Locked')).toBeNull();

  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10_000);
  await setAppState('background');
  now.mockReturnValue(Date.now() + 60_000);
  await setAppState('active');
  now.mockRestore();
  expect(await screen.findByText('Locked')).toBeTruthy();
  expect(screen.queryByText('Pat Pastor')).toBeNull();
});

test('a fingerprint that is no longer set up falls back to the password', async () => {
  await turnOnFingerprint();
  sensor.enrolled = false;
  await launch('/birthdays');
  await type('Password', PASSWORD);
  await press('Sign in');
  await waitFor(() => expect(useSession.getState().signedIn).toBe(true));
});

test('a link for an unknown server asks before it is spent', async () => {
  const body = { firstName: 'Val', lastName: 'Lee', email: 'val@example.org' };
  const { token } = await (await server.signUp()).call('auth.invite', { body });
  await launch(`/link?server=${encodeURIComponent(server.url)}&token=${token}`);
  expect(await screen.findByText(/This link is for the server at http:\/\/127/)).toBeTruthy();
  expect(useSession.getState().signedIn).toBe(false);
  await press('Continue');
  await waitFor(() => expect(useSession.getState().profile?.staff.firstName).toBe('Val'));
  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('the new school year shows the server’s counts while the phone’s roster is behind', async () => {
  const admin = await server.signUp();
  await openAs(admin, '/settings');
  await prefetched();
  for (const grade of [8, 9, 12])
    await admin.call('students.create', { body: { firstName: 'Sam', lastName: `In ${grade}`, grade } });
  await act(async () => router.push('/settings/school-year'));
  expect(await screen.findByText('2 students')).toBeTruthy();
  expect(screen.getByText('1 student')).toBeTruthy();
});
