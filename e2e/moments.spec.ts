import type { Member } from '@ymd/backend/testing/client';
import { openAs } from './support/app';
import { addStudent, button } from './support/roster';
import { expect, expectAccessible, test } from './support/test';

test('Acceptance check 8: staff without viewMoments see only their own moments on a student', async ({
  page,
  admin,
}) => {
  const ava = (await addStudent(admin, 'Ava Reyes')).id;
  const [her, other] = [await admin.invite(), await admin.invite({ permissions: { viewMoments: true } })];
  const note = (author: Member, body: string, visibility: 'staff' | 'private') =>
    author.call('moments.create', { body: { studentIds: [ava], body, visibility } });
  await note(her, 'Note: her own', 'private');
  await note(admin, 'Note: shared', 'staff');
  await note(other, 'Note: private', 'private');
  const notes = page.getByText(/^Note: /);

  await openAs(page, her, `/students/${ava}`);
  await expect(notes).toHaveText(['Note: her own']);
  await expect(page.getByText('You see only the moments that you wrote.')).toBeVisible();
  await expectAccessible(page);

  await openAs(page, other, `/students/${ava}`);
  await expect(notes).toHaveCount(2);
  await page.getByText('Note: shared').click();
  await expect(page.getByRole('heading', { name: 'Moment', exact: true })).toBeVisible();
  await expect(button(page, 'Save')).toHaveCount(0);

  await openAs(page, admin, `/students/${ava}`);
  await expect(notes).toHaveCount(3);
});

test('a moment about two students is written without a signal, then edited and deleted', async ({
  page,
  context,
  admin,
}) => {
  const studentIds = [(await addStudent(admin, 'Ava Reyes')).id, (await addStudent(admin, 'Ben Reyes')).id];
  const stored = async () => (await admin.call('moments.list')).items;
  await openAs(page, admin, `/students/${studentIds[0]}`);
  await expect(page.getByText('No moments yet')).toBeVisible();
  await context.setOffline(true);

  await button(page, 'Add moment').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Write what happened')).toBeVisible();
  await button(page, 'Students: Ava Reyes').click();
  await page.getByRole('checkbox', { name: /^Ben Reyes/ }).click();
  await button(page, /^Done/).click();
  await button(page, 'Type: Conversation').click();
  await page.getByRole('radio', { name: 'Prayer' }).click();
  await page.getByRole('textbox', { name: 'What happened' }).fill('Their gran is ill');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByText('Today · You · with Ben Reyes')).toBeVisible();
  expect(await stored()).toEqual([]);

  await context.setOffline(false);
  await expect
    .poll(stored)
    .toMatchObject([{ type: 'prayer', occurredOn: '2026-10-14', visibility: 'private' }]);
  expect((await stored())[0]!.studentIds.sort()).toEqual([...studentIds].sort());

  await page.getByText('Their gran is ill').click();
  await button(page, 'Who can read it: Private').click();
  await page.getByRole('radio', { name: /^All staff/ }).click();
  await button(page, 'Save').click();
  await expect.poll(stored).toMatchObject([{ visibility: 'staff', body: 'Their gran is ill' }]);

  await page.getByText('Their gran is ill').click();
  await page.getByRole('textbox', { name: 'What happened' }).fill('Never mind');
  await button(page, 'Delete moment').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No moments yet')).toBeVisible();
  await expect.poll(stored).toEqual([]);
});

test('a volunteer connects only themselves, and an admin connects anyone', async ({ page, admin }) => {
  const [ava, ben] = [(await addStudent(admin, 'Ava Reyes')).id, (await addStudent(admin, 'Ben Reyes')).id];
  const volunteer = await admin.invite();
  await admin.call('connections.create', { body: { studentId: ava } });
  const theirs = async () =>
    (await admin.call('connections.list')).items.flatMap((one) =>
      one.staffId === volunteer.staff.id ? one.studentId : [],
    );

  await openAs(page, volunteer, `/students/${ava}`);
  await button(page, 'Connect me').click();
  await expect(button(page, /^Disconnect /)).toHaveAccessibleName('Disconnect Val Volunteer');
  await expect.poll(theirs).toEqual([ava]);

  await button(page, 'Disconnect Val Volunteer').click();
  await button(page, 'Disconnect').click();
  await expect.poll(theirs).toEqual([]);

  await openAs(page, admin, `/students/${ben}`);
  await button(page, 'Connect staff').click();
  await page.getByRole('radio', { name: 'Val Volunteer' }).click();
  await expect.poll(theirs).toEqual([ben]);
});

test('an unsent moment survives a restart', async ({ page, server, admin }) => {
  const { id } = await addStudent(admin, 'Ava Reyes');
  const stored = async () => (await admin.call('moments.list')).items;
  server.faults.inject({ status: 503 }, { match: /^POST \/moments/, times: Infinity });
  await openAs(page, admin, `/students/${id}`);
  await button(page, 'Add moment').click();
  await page.getByRole('textbox', { name: 'What happened' }).fill('Asked about baptism');
  await button(page, 'Save').click();
  await expect.poll(() => server.faults.seen).toContain('POST /moments');

  await page.reload();
  await expect(page.getByText('Asked about baptism')).toBeVisible();
  expect(await stored()).toEqual([]);
  server.faults.clear();
  await page.reload();
  await expect.poll(stored).toMatchObject([{ body: 'Asked about baptism' }]);
});
