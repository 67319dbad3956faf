import type { Page } from '@playwright/test';
import { PASSWORD } from '@ymd/backend/testing/client';
import { openAs, visit } from './support/app';
import { expect, expectAccessible, test } from './support/test';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
const fill = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

test('an invited volunteer lands on Home, sets a password, and finds the link spent', async ({
  page,
  secondPage,
  admin,
  server,
}) => {
  await openAs(page, admin, '/staff');
  await press(page, 'Invite staff');
  await fill(page, 'First name', 'Val');
  await fill(page, 'Last name', 'Lee');
  await fill(page, 'Email', 'val@example.org');
  await page.getByRole('switch', { name: 'Send texts' }).click();
  await expectAccessible(page);
  await press(page, 'Invite');
  const link = await page.getByText('/link#').innerText();
  await expect(page.getByText(/opens only on the server’s own computer/)).toBeVisible();

  await secondPage.goto(link);
  await expect(secondPage.getByRole('link', { name: 'Open the phone app' })).toHaveAttribute(
    'href',
    /^youthministry:\/\/link\?server=.+&token=.+/,
  );
  await secondPage.getByRole('link', { name: 'Continue in this browser' }).click();
  await expect(secondPage.getByRole('tab', { name: 'Home' })).toBeVisible();
  await secondPage.reload();
  await press(secondPage, 'Set a password');
  await fill(secondPage, 'New password', PASSWORD);
  await press(secondPage, 'Save');
  await expect(secondPage.getByText('Password saved')).toBeVisible();
  await expect(secondPage.getByText(/You have no password yet/)).toBeHidden();
  const { staff } = await server.anonymous.call('auth.login', {
    body: { email: 'val@example.org', password: PASSWORD },
  });
  expect(staff.permissions).toMatchObject({ sendTexts: true, editStudents: false });

  await page.goto(link.replace('/link', '/app/link'));
  await press(page, 'Continue');
  await expect(page.getByText(/expired or was already used/)).toBeVisible();
});

test('a wrong password says so, and the right one signs in', async ({ page, admin, server }) => {
  await visit(page, server.url, '/sign-in');
  await expect(page.getByText(/Ask your admin for a sign-in link/)).toBeVisible();
  await fill(page, 'Email', admin.staff.email);
  await fill(page, 'Password', 'not this one');
  await press(page, 'Sign in');
  await expect(page.getByText('That email and password do not match')).toBeVisible();
  await expectAccessible(page);
  await fill(page, 'Password', PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('Acceptance check 2: a student is added with a photo, a grade, a school and a phone', async ({
  page,
  admin,
}) => {
  const school = await admin.call('schools.create', { body: { name: 'Lincoln High' } });
  await openAs(page, admin, '/students/new');
  await fill(page, 'First name', 'Ava');
  await fill(page, 'Last name', 'Reyes');
  await fill(page, 'Phone', '5551234567');
  await press(page, /^Grade/);
  await page.getByRole('radio', { name: 'Grade 9' }).click();
  await press(page, /^School/);
  await page.getByRole('radio', { name: 'Lincoln High' }).click();
  const buffer = await page.screenshot({ scale: 'css' });
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose photo');
  await (await chooser).setFiles({ name: 'ava.png', mimeType: 'image/png', buffer });
  await expect(page.getByTestId('chosen-photo')).toBeVisible();
  await press(page, 'Save');

  const stored = async () => (await admin.call('students.list')).items[0];
  await expect
    .poll(stored)
    .toMatchObject({ phone: '+15551234567', grade: 9, schoolId: school.id, photoKey: expect.any(String) });
  await page.reload();
  const photo = page.getByTestId('student-photo').locator('img').last();
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight]))
    .toEqual([390, 390]);
});

test('Acceptance check 10: the birthday list has a Text button for today’s student', async ({
  page,
  admin,
}) => {
  await admin.call('students.create', {
    body: { firstName: 'Ava', lastName: 'Reyes', birthDate: '2011-10-14', phone: '2025550123' },
  });
  await openAs(page, admin, '/birthdays');
  await expect(page.getByText('Turns 15 today')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Text Ava Reyes');
  await expect(page).toHaveURL(/\/compose/);
});

test('a new school year is previewed, started, logged and undone', async ({ page, admin }) => {
  for (const grade of [8, 12, null])
    await admin.call('students.create', { body: { firstName: 'Sam', lastName: `In ${grade}`, grade } });
  const grades = async () =>
    (await admin.call('students.list')).items.map(({ grade, active }) => String(active && grade)).sort();
  await openAs(page, admin, '/settings/school-year');
  await expect(page.getByText('1 student', { exact: true })).toHaveCount(3);
  await press(page, /^In grade 12/);
  await expect(page.getByText('Sam In 12')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Start school year');
  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  await press(page, 'Start school year');
  await expect.poll(grades).toEqual(['9', 'false', 'null']);
  await press(page, 'Undo');
  await page.getByRole('button', { name: 'Cancel' }).waitFor();
  await press(page, 'Undo');
  await expect.poll(grades).toEqual(['12', '8', 'null']);
  await visit(page, admin.url, '/settings/activity');
  await expect(page.getByText('Moved up: 1 · Archived: 1')).toBeVisible();
});

test('the last admin hands over, then deletes their account', async ({ page, admin }) => {
  const val = await admin.invite();
  await openAs(page, admin, '/profile/delete');
  await press(page, 'Choose a new admin');
  await page.getByRole('radio', { name: 'Val Volunteer' }).click();
  await press(page, 'Make admin');
  await press(page, 'Delete my account');
  await press(page, 'Delete');
  await expect(page).toHaveURL(/sign-in/);
  expect((await val.call('staff.list')).items).toMatchObject([{ firstName: 'Val', role: 'admin' }]);
});

test('a student is kept when the photo’s upload fails, and Retry sends it', async ({
  page,
  server,
  admin,
}) => {
  server.faults.inject({ status: 403 }, { match: /^POST .*\/photo/ });
  await openAs(page, admin, '/students/new');
  await fill(page, 'First name', 'Ava');
  await fill(page, 'Last name', 'Reyes');
  const buffer = await page.screenshot({ scale: 'css' });
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose photo');
  await (await chooser).setFiles({ name: 'ava.png', mimeType: 'image/png', buffer });
  await expect(page.getByTestId('chosen-photo')).toBeVisible();
  await press(page, 'Save');

  const stored = async () => (await admin.call('students.list')).items;
  await expect(page.getByText(/not allowed|told to fail/i).first()).toBeVisible();
  expect(await stored()).toMatchObject([{ firstName: 'Ava', photoKey: null }]);
  await press(page, 'Retry upload');
  await expect.poll(stored).toMatchObject([{ photoKey: expect.any(String) }]);
});
