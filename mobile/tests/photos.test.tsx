import { screen, waitFor } from 'expo-router/testing-library';
import { useQueue } from '@/stores/queue';
import { keepDraftDuring } from '@/stores/studentDraft';
import { camera } from './fakes/camera';
import { files } from './fakes/files';
import { setSignal } from './fakes/network';
import { launch, openAs, press, standIn, type } from './support/app';

const server = standIn();

// Photo bytes cannot travel under jest, so the browser's test of the same name covers the upload.
test('Acceptance check 2: a new student keeps a square photo through a relaunch without signal', async () => {
  await openAs(await server.signUp(), '/students/new');
  await type('First name', 'Ava');
  await setSignal(false);
  await type('Last name', 'Reyes');
  await type('Phone', '5551234567');
  await press('Take photo');
  await screen.findByTestId('chosen-photo');
  await press('Save');
  await screen.findByTestId('student-photo');

  const [student, upload] = useQueue.getState().unsent;
  expect(student.body).toMatchObject({ phone: '+15551234567' });
  await launch(`/students/${student.body!.id}`);
  expect(await screen.findByRole('img', { name: 'Photo not sent yet' })).toBeTruthy();
  expect(JSON.parse(files.get(`file:///documents/unsent-photos/${upload.photo}`) as string)).toEqual({
    originX: 500,
    originY: 0,
    width: 800,
    height: 800,
    format: 'jpeg',
    compress: 0.8,
  });
});

test('a denied camera is explained, with a way to Settings', async () => {
  camera.allowed = false;
  await openAs(await server.signUp(), '/students/new');
  await press('Take photo');
  expect(await screen.findByText(/not allowed to use the camera/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeTruthy();
});

test('a form and its photo come back when Android closes the app for the camera', async () => {
  const admin = await server.signUp();
  const { id } = await admin.call('students.create', { body: { firstName: 'Ava', lastName: 'Reyes' } });
  await openAs(admin, `/students/${id}/edit`);
  await type('Notes', 'Allergic to nuts');
  camera.closesApp = true;
  await press('Take photo');
  await waitFor(() => expect(camera.held).not.toBeNull());
  await admin.call('students.update', { params: { id }, body: { grade: 10 } });

  await launch();
  expect(await screen.findByDisplayValue('Allergic to nuts')).toBeTruthy();
  await screen.findByTestId('chosen-photo');
  await setSignal(false);
  await press('Save');
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(useQueue.getState().unsent.map(({ route, body }) => [route, body])).toEqual([
    ['students.update', expect.objectContaining({ notes: 'Allergic to nuts' })],
    ['photos.upload', undefined],
  ]);
  expect(useQueue.getState().unsent[0].body).not.toHaveProperty('grade');

  await launch();
  await screen.findByText('Hi, Pat');
  expect(screen).toHavePathname('/');
});

test('a photo that Android lost is asked for again', async () => {
  await openAs(await server.signUp(), '/students/new');
  await type('Notes', 'Allergic to nuts');
  camera.closesApp = true;
  await press('Take photo');
  await waitFor(() => expect(camera.held).not.toBeNull());
  camera.held = null;
  await launch();
  expect(await screen.findByDisplayValue('Allergic to nuts')).toBeTruthy();
  expect(await screen.findByText(/Take the photo again/)).toBeTruthy();
});

test('a cut-off form whose student is gone is led back to only once', async () => {
  await openAs(await server.signUp());
  await screen.findByText('Hi, Pat');
  const studentId = '00000000-0000-4000-8000-000000000000';
  void keepDraftDuring({ studentId, form: {} }, () => new Promise(() => undefined));
  await launch();
  await waitFor(() => expect(screen).toHavePathname(`/students/${studentId}/edit`));
  await launch();
  await screen.findByText('Hi, Pat');
  expect(screen).toHavePathname('/');
});
