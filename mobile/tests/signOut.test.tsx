import { Image } from 'expo-image';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { signOut } from '@/stores/session';
import { files } from './fakes/files';
import { setSignal } from './fakes/network';
import { notifications } from './fakes/notifications';
import { storedText } from './fakes/storage';
import { launch, openAs, press, standIn, type } from './support/app';

const server = standIn();

// Screens load when they are first shown, so this must be the file's first test.
test('signing out forgets the photos of earlier launches, although none was shown in this one', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  await openAs(await server.signUp(), '/profile/password');
  await screen.findByLabelText('New password');
  await act(signOut);
  expect(clearDiskCache).toHaveBeenCalled();
});

test('signing out leaves no private moment, unsent photo or birthday reminder', async () => {
  const admin = await server.signUp();
  const { id } = await admin.call('students.create', {
    body: { firstName: 'Ava', lastName: 'Quillfeather', birthDate: '2011-10-20' },
  });
  await admin.call('moments.create', { body: { studentIds: [id], body: 'Told in confidence' } });
  await openAs(admin, '/students/new');
  await waitFor(() => expect(storedText()).toContain('Told in confidence'));
  await type('First name', 'Zoe');
  await setSignal(false);
  await type('Last name', 'Marrowbone');
  await press('Take photo');
  await screen.findByTestId('chosen-photo');
  await press('Save');
  await screen.findByTestId('student-photo');

  await launch('/more');
  await waitFor(() => expect(notifications.scheduled).not.toEqual([]));
  expect([...files.keys()]).toContainEqual(expect.stringContaining('unsent-photos'));
  await press('Sign out');
  await press('Discard and sign out');
  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  await waitFor(() => expect(notifications.scheduled).toEqual([]));
  expect([...files.keys()]).toEqual([]);
  expect(storedText()).not.toMatch(/Told in confidence|Quillfeather|Marrowbone/);
});
