import type { Member } from '@ymd/backend/testing/client';
import * as Clipboard from 'expo-clipboard';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { listKey } from '@/lib/queryKeys';
import { account } from '@/stores/session';
import { setSignal } from './fakes/network';
import { inMessages, messages, sendAndEndApp } from './fakes/sms';
import { allSent, launch, openAs, press, type, standIn } from './support/app';

const server = standIn();
const android = Platform.OS === 'android';
const PHONES = ['+12025550101', '+12025550102', '+12025550103'];

/** Ava, Ben and Cal have phones. Dee has none. */
async function band() {
  const admin = await server.signUp();
  const ids: string[] = [];
  for (const [at, firstName] of ['Ava', 'Ben', 'Cal', 'Dee'].entries()) {
    const body = { firstName, lastName: 'Reyes', phone: PHONES[at] };
    ids.push((await admin.call('students.create', { body })).id);
  }
  const group = await admin.call('groups.create', {
    body: { name: 'Band', type: 'managed', memberIds: ids },
  });
  return { admin, ids, composer: `/compose?groupId=${group.id}` };
}

async function log(admin: Member) {
  await allSent();
  const { items } = await admin.call('contacts.list');
  return items.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

async function startRun() {
  await screen.findByText('3 numbers, 1 skipped');
  await type('Message', 'Hi {first_name}, from {my_name}');
  await press('Start 3 texts');
  await screen.findByText('1 of 3');
}

async function text(button: string) {
  await press(button);
  await inMessages('send');
}

test('Acceptance check 9: a group of 4 with one student lacking a phone opens Messages with 3 numbers', async () => {
  const { admin, ids, composer } = await band();
  await openAs(admin, composer.replace('compose?groupId=', 'groups/'));
  await press('Text group');
  await screen.findByText('3 numbers, 1 skipped');
  expect(screen.getByText('No phone number')).toBeTruthy();
  expect(screen.getByRole('button', { name: /^Dee Reyes, No phone number/ })).toBeTruthy();

  await press('Group text', 'radio');
  await type('Message', 'Hi {first_name}!');
  await text('Open group text');
  expect(messages.opened).toEqual([{ to: PHONES, body: 'Hi everyone!' }]);
  await screen.findByText('3 students reached');
  const entries = await log(admin);
  expect(entries).toMatchObject([{ channel: 'text', outcome: android ? 'opened' : 'sent' }]);
  expect(entries[0]!.studentIds.sort()).toEqual(ids.slice(0, 3).sort());
});

test('a run opens one text a tap, rewords one, skips one, and logs no words', async () => {
  const { admin, ids, composer } = await band();
  await openAs(admin, composer);
  await startRun();
  expect(messages.opened).toEqual([]);

  const first = screen.getByRole('button', { name: 'Text Ava Reyes' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(first)));
  await inMessages('send');
  await screen.findByText('2 of 3');
  await press('Skip');
  await type('Message to Cal Reyes', 'Sorry about the match, {first_name}');
  expect(screen.getByRole('button', { name: 'Next: text Cal Reyes' })).toBeDisabled();
  await type('Message to Cal Reyes', 'Sorry about the match, "Cal" 🎉');
  await text('Next: text Cal Reyes');

  await screen.findByText('2 students reached');
  expect(messages.opened).toEqual([
    { to: [PHONES[0]], body: 'Hi Ava, from Pat' },
    { to: [PHONES[2]], body: 'Sorry about the match, "Cal" 🎉' },
  ]);
  const entries = await log(admin);
  expect(entries.map(({ studentIds }) => studentIds)).toEqual([[ids[0]], [ids[2]]]);
  expect(JSON.stringify(entries)).not.toMatch(/Hi Ava|Sorry/);
});

test('a text that was not sent keeps its turn and leaves nothing in the log', async () => {
  const { admin, composer } = await band();
  await openAs(admin, composer);
  await startRun();
  for (const deed of ['cancel', 'fail'] as const) {
    await press('Text Ava Reyes');
    await inMessages(deed);
    if (android) {
      expect(screen.getByRole('button', { name: 'Next: text Ben Reyes' })).toBeTruthy();
      await press("I didn't send it");
    }
    expect(screen.getByText('1 of 3')).toBeTruthy();
    expect(await log(admin)).toEqual([]);
  }
  await text('Text Ava Reyes');
  expect(await log(admin)).toHaveLength(1);
});

test('without a signal, a run resumes after the app is killed in Messages, and texts nobody twice', async () => {
  const { admin, ids, composer } = await band();
  await openAs(admin, composer);
  await waitFor(() => expect(account().queryClient.getQueryData(listKey('moments.list'))).toBeDefined());
  await screen.findByText('3 numbers, 1 skipped');
  await setSignal(false);
  await startRun();
  await text('Text Ava Reyes');
  await press('Next: text Ben Reyes');
  sendAndEndApp();

  await launch('/');
  await press(/^Texting Band/);
  await screen.findByText('3 of 3');
  expect(screen.getByText('Opened in Messages for Ben Reyes')).toBeTruthy();
  expect(screen.getByRole('button', { name: "I didn't send it" })).toBeTruthy();
  await text('Next: text Cal Reyes');
  await press('Done');
  expect(screen.queryByText('Texting Band')).toBeNull();
  expect(messages.sent.map(({ to }) => to.join())).toEqual(PHONES);

  await setSignal(true);
  const told = android ? 'opened' : 'sent';
  expect(await log(admin)).toMatchObject(
    [told, 'opened', told].map((outcome, at) => ({ outcome, studentIds: [ids[at]] })),
  );
});

test('a number marked "Do not text" while a run rests is not texted', async () => {
  const { admin, ids, composer } = await band();
  await openAs(admin, composer);
  await startRun();
  await text('Text Ava Reyes');
  await admin.call('students.update', { params: { id: ids[1]! }, body: { doNotText: true } });
  await launch('/');
  await press(/^Texting Band/);
  await screen.findByText(/marked “Do not text” after you began/);
  expect(screen.getByRole('button', { name: 'Next: text Ben Reyes' })).toBeDisabled();
});

test('when Messages cannot open, the message stays and nothing is logged', async () => {
  const { admin, ids } = await band();
  messages.hasApp = false;
  await openAs(admin, `/compose?studentId=${ids[0]}`);
  await type('Message', 'Hello');
  await press('Open in Messages');
  await screen.findByText(/The text didn’t go/);
  expect(screen.getByLabelText('Message').props.value).toBe('Hello');
  expect(await log(admin)).toEqual([]);
});

test('a device without SMS says so, and copies the numbers', async () => {
  const copy = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
  const { admin, composer } = await band();
  messages.available = false;
  await openAs(admin, composer);
  await screen.findByText("This device can't send texts");
  expect(screen.queryByRole('button', { name: 'Start 3 texts' })).toBeNull();
  await press('Copy numbers');
  expect(copy).toHaveBeenCalledWith(PHONES.join(', '));
});

test('someone without sendTexts cannot compose, but can call a parent and undo the entry', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { admin, ids, composer } = await band();
  const parent = { firstName: 'Mia', lastName: 'Reyes', phone: '2025550199', studentIds: [ids[0]!] };
  await admin.call('parents.create', { body: parent });
  await openAs(await admin.invite(), composer);
  await screen.findByText('Not allowed');

  await launch(`/students/${ids[0]}`);
  await press('Call Ava Reyes');
  expect(screen.queryByRole('button', { name: 'Text Ava Reyes' })).toBeNull();
  await press(/Parent · \(202\)/);
  expect(dial).toHaveBeenCalledWith('tel:+12025550199');
  expect(await log(admin)).toMatchObject([{ channel: 'call', audience: 'parents', studentIds: [ids[0]] }]);
  await press('Undo: Parent called today by you');
  await press('Remove');
  expect(await log(admin)).toEqual([]);
});
