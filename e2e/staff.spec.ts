import { signIn, PASSWORD } from '@ymd/backend/testing/client';
import { openAs } from './support/app';
import { addStudent, answer, button, field } from './support/roster';
import { expect, test } from './support/test';

test('editing a staff member saves what was changed, and keeps another admin’s change', async ({
  page,
  admin,
}) => {
  const { staff } = await admin.invite({ permissions: { viewMoments: true } });
  const params = { id: staff.id };
  await openAs(page, admin, `/staff/${staff.id}`);
  await button(page, 'Edit').click();
  await field(page, 'Phone').fill('12');
  await page.getByRole('switch', { name: 'Send texts' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Check phone number')).toBeVisible();

  await admin.call('staff.update', { params, body: { permissions: { viewMoments: false } } });
  await field(page, 'Phone').fill('202 555 0142');
  await button(page, 'Save').click();
  await expect(page.getByText('(202) 555-0142')).toBeVisible();
  expect(await admin.call('staff.get', { params })).toMatchObject({
    phone: '+12025550142',
    permissions: { sendTexts: true, viewMoments: false },
  });
});

test('the last admin cannot step down, and deleting an edited account asks once', async ({ page, admin }) => {
  const { staff } = await admin.invite();
  await openAs(page, admin, `/staff/${admin.staff.id}/edit`);
  await button(page, 'Role: Admin').click();
  await page.getByRole('radio', { name: /^Staff/ }).click();
  await button(page, 'Save').click();
  await expect(page.getByText(/A ministry needs an admin/)).toBeVisible();
  expect((await admin.call('auth.me')).staff.role).toBe('admin');

  await openAs(page, admin, `/staff/${staff.id}/edit`);
  await field(page, 'First name').fill('Valerie');
  await button(page, 'Delete account').click();
  await answer(page, 'Delete');
  await expect(page.getByText('1 active')).toBeVisible();
});

test('a volunteer changes their own name and password', async ({ page, admin }) => {
  const volunteer = await admin.invite();
  await openAs(page, volunteer, '/profile');
  await button(page, 'Name and phone').click();
  await field(page, 'First name').fill('Valerie');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Valerie Volunteer' })).toBeVisible();

  await button(page, 'Set a password').click();
  const password = page.getByLabel('New password');
  await password.fill(PASSWORD);
  await expect(password).toHaveAttribute('type', 'password');
  await button(page, 'Show what is typed').click();
  await expect(password).not.toHaveAttribute('type', 'password');
  await button(page, 'Save').click();
  await expect(button(page, 'Change password')).toBeVisible();
  expect((await signIn(admin.url, volunteer.staff.email)).staff.firstName).toBe('Valerie');
});

test('the ministry’s settings keep what was typed through a failed save, then take effect', async ({
  page,
  server,
  admin,
}) => {
  await openAs(page, admin, '/settings');
  await button(page, /^Example Youth/).click();
  await field(page, 'Ministry name').fill('Hillside Youth');
  await button(page, /^Time zone/).click();
  await page.getByRole('searchbox').fill('Denver');
  await answer(page, 'Denver (Mountain Time)', 'radio');

  server.faults.inject({ status: 503 }, { match: /^PATCH \/ministry/ });
  await button(page, 'Save').click();
  await expect(page.getByRole('status').filter({ hasText: /./ }).last()).toBeVisible();
  expect(await admin.call('ministry.get')).toMatchObject({ name: 'Example Youth' });

  await button(page, 'Save').click();
  await expect(button(page, /^Hillside Youth/)).toBeVisible();
  expect(await admin.call('ministry.get')).toMatchObject({
    name: 'Hillside Youth',
    timeZone: 'America/Denver',
  });
});

test('a volunteer chooses their own students, and only reads another’s', async ({ page, admin }) => {
  const volunteer = await admin.invite();
  const ava = await addStudent(admin, 'Ava Reyes');
  const ben = await addStudent(admin, 'Ben Ott');
  const connect = (staffId: string) =>
    admin.call('connections.create', { body: { staffId, studentId: ava.id, since: '2025-09-01' } });
  await connect(volunteer.staff.id);
  await connect(admin.staff.id);
  const own = async () =>
    (await admin.call('connections.list')).items
      .filter(({ staffId }) => staffId === volunteer.staff.id)
      .map(({ studentId, since }) => [studentId, since])
      .sort(([, a = ''], [, b = '']) => a.localeCompare(b));

  await openAs(page, volunteer, `/staff/${volunteer.staff.id}`);
  await button(page, 'Connect students').click();
  // Unticking by mistake must not cost Ava her date.
  for (const name of [/^Ava/, /^Ava/, /^Ben/]) await page.getByRole('checkbox', { name }).click();
  await answer(page, 'Done');
  await expect.poll(own).toEqual([
    [ava.id, '2025-09-01'],
    [ben.id, '2026-10-14'],
  ]);

  await button(page, 'Disconnect Ava Reyes').click();
  await answer(page, 'Disconnect');
  await expect.poll(own).toEqual([[ben.id, '2026-10-14']]);
  await button(page, 'Open as a list').click();
  await expect(page.getByRole('heading', { name: 'Connected to Val Volunteer' })).toBeVisible();

  await openAs(page, volunteer, `/staff/${admin.staff.id}`);
  await expect(page.getByText('Since Sep 1, 2025')).toBeVisible();
  await expect(page.getByRole('button', { name: /onnect/ })).toHaveCount(0);
});
