import { act, screen, waitFor } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { holdEvent, seedAutumn } from '@ymd/backend/testing/autumn';
import { haptics } from '@/services/device/haptics';
import { shared } from './fakes/files';
import { setSignal } from './fakes/network';
import { allSent, launch, openAs, press, standIn } from './support/app';

const server = standIn();

it('makes no claim about a ministry with one week', async () => {
  const admin = await server.signUp();
  await holdEvent(admin, '2026-10-07', { guests: 12 });
  await openAs(admin, '/stats');
  expect(await screen.findByText('There is too little attendance here to call a trend.')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Week of Oct 5, 2026, Attendance 12' })).toBeTruthy();
});

it('reads the week under a finger, with one tick for each week that it reaches', async () => {
  const admin = await server.signUp();
  await seedAutumn(admin);
  await openAs(admin, '/stats');
  await screen.findByRole('button', { name: /^Week of Oct 5, 2026.*Attendance 2.5/ });
  const tick = jest.spyOn(haptics, 'tap');
  const drag = (...xs: number[]) =>
    act(async () =>
      fireGestureHandler(
        getByGestureTestId('Attendance'),
        xs.map((x) => ({ state: State.ACTIVE, x })),
      ),
    );

  await drag(150, 151);
  await drag(152);
  expect(screen.getByRole('button', { name: /^Week of Sep 7, 2026, Attendance 4/ })).toBeTruthy();
  expect(tick).toHaveBeenCalledTimes(1);
});

it('counts an event on the phone until its roll is sent, and by the server afterwards', async () => {
  const admin = await server.signUp();
  await seedAutumn(admin);
  const id = await holdEvent(admin, '2026-10-14', { guests: 1 });
  await openAs(admin, `/events/${id}/stats`);
  await screen.findByRole('button', { name: '1 Students' });
  await press('Take attendance');
  await screen.findByRole('checkbox', { name: /Ava Example/ });

  await act(async () => setSignal(false));
  await press(/Ava Example/, 'checkbox');
  await launch(`/events/${id}/stats`);
  expect(await screen.findByText(/^Counted on this phone/)).toBeTruthy();
  expect(screen.getByRole('button', { name: '2 Students' })).toBeTruthy();
  expect(screen.getByRole('button', { name: /^Grade \d+: 1, 100%/ })).toBeTruthy();

  await act(async () => setSignal(true));
  await waitFor(() => expect(screen.queryByText(/^Counted on this phone/)).toBeNull());
  expect(await screen.findByRole('button', { name: '2 Students' })).toBeTruthy();
});

it('counts on the phone without a signal only once the roll has moved on from the last stats', async () => {
  const admin = await server.signUp();
  await seedAutumn(admin);
  const id = await holdEvent(admin, '2026-10-14', { guests: 1, staff: [admin.staff] });
  await openAs(admin, `/events/${id}/roll`);
  await screen.findByRole('checkbox', { name: /Ava Example/ });
  await launch(`/events/${id}/stats`);
  await screen.findByRole('button', { name: '1 Students' });
  await act(async () => setSignal(false));
  expect(screen.queryByText(/^Counted on this phone/)).toBeNull();

  await act(async () => setSignal(true));
  await launch(`/events/${id}/roll`);
  await press(/Ava Example/, 'checkbox');
  await allSent();
  await act(async () => setSignal(false));
  await launch(`/events/${id}/stats`);
  expect(await screen.findByRole('button', { name: '2 Students' })).toBeTruthy();
  expect(screen.getByText(/^Counted on this phone/)).toBeTruthy();
});

it('opens who came back, and offers a volunteer only what they may do with them', async () => {
  const admin = await server.signUp();
  await seedAutumn(admin);
  await openAs(await admin.invite({ permissions: { sendTexts: true } }), '/stats');
  await press('Reach', 'radio');
  await press('Came back: 1, 100%');
  expect(await screen.findByText('Noor Example')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Text' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Save as group' })).toBeNull();
});

it('goes back to all events when the remembered series is deleted', async () => {
  const admin = await server.signUp();
  await seedAutumn(admin);
  await openAs(admin, '/stats');
  await press('All events');
  await press('Wednesday Night', 'radio');
  await screen.findByText(/^Wednesday Night averages/);
  const [series] = (await admin.call('series.list')).items;
  await admin.call('series.remove', { params: { id: series!.id } });
  await launch('/stats');
  expect(await screen.findByText(/^Attendance averages/)).toBeTruthy();
});

it('hands the summary to the share sheet as a PDF', async () => {
  const admin = await server.signUp();
  await seedAutumn(admin);
  await openAs(admin, '/stats/summary');
  await press('Share PDF');
  await waitFor(() => expect(shared).toHaveLength(1));
  expect(shared[0]).toMatchObject({ mimeType: 'application/pdf' });
});
