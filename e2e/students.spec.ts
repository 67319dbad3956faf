import type { Page } from '@playwright/test';
import type { Member } from '@ymd/backend/testing/client';
import { openAs, visit } from './support/app';
import { addStudent, answer, button, field } from './support/roster';
import { expect, expectAccessible, test } from './support/test';

const roster = async (member: Member) => (await member.call('students.list')).items;
const rows = (page: Page) => page.getByRole('button', { name: /, (Archived · )?(Grade \d+|No grade)/ });

test('Acceptance check 1: a new admin creates a ministry and is invited to add a student', async ({
  page,
  server,
}) => {
  await visit(page, server.url, '/');
  await button(page, 'Create a ministry').click();
  await field(page, 'Ministry name').fill('Harbour Youth');
  await field(page, 'First name').fill('Pat');
  await field(page, 'Last name').fill('Pastor');
  await field(page, 'Email').fill('pat@example.org');
  await field(page, 'Password').fill('a quiet harbour at dusk');
  await button(page, 'Create ministry').click();

  await expect(page.getByRole('heading', { name: 'Hi, Pat' })).toBeVisible();
  await expect(page.getByText('No upcoming events')).toBeVisible();
  await expect(page.getByText('No birthdays today')).toBeVisible();
  await expect(page.getByText('No moments yet')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Students' }).click();
  await expect(page.getByRole('heading', { name: 'Students' })).toBeVisible();
  await expect(page.getByText('No students yet – add your first').last()).toBeVisible();
  await expect(button(page, 'Import a roster')).toBeVisible();
  await button(page, 'Add your first student').click();
  await expect(page.getByRole('heading', { name: 'New student' })).toBeVisible();
});

test('Acceptance check 3: a birth date in the future blocks the save with an error', async ({
  page,
  admin,
}) => {
  await openAs(page, admin, '/students/new');
  await field(page, 'First name').fill('Ava');
  await field(page, 'Last name').fill('Diaz');
  await page.getByLabel('Birth date').fill('2026-10-15');
  await button(page, 'Save').click();
  await expect(page.getByText('Birth date cannot be in the future')).toBeVisible();
  await expectAccessible(page);
  expect(await roster(admin)).toEqual([]);

  await page.getByLabel('Birth date').fill('2011-10-15');
  await button(page, 'Save').click();
  await expect(page.getByText('Oct 15, 2011 · 14 years old')).toBeVisible();
  await expect.poll(() => roster(admin)).toMatchObject([{ firstName: 'Ava', birthDate: '2011-10-15' }]);
});

test('bad values are named beside their fields, and leaving asks first', async ({ page, admin }) => {
  await openAs(page, admin, '/students');
  await button(page, 'Add student').click();
  await field(page, 'Phone').fill('555-1234');
  await field(page, 'Email').fill('ava@');
  await button(page, 'Save').click();
  for (const message of [
    'Enter a first name',
    'Enter a last name',
    'Check phone number',
    'Check email address',
  ])
    await expect(page.getByText(message)).toBeVisible();

  await button(page, 'Back').click();
  await answer(page, 'Keep editing');
  await expect(field(page, 'Phone')).toHaveValue('555-1234');
  await button(page, 'Back').click();
  await answer(page, 'Discard');
  await expect(button(page, 'Add student')).toBeVisible();
});

test('a student, a new school and a new parent are saved offline and arrive together', async ({
  page,
  admin,
}) => {
  await openAs(page, admin, '/students');
  await button(page, 'Add your first student').click();
  await page.context().setOffline(true);
  await field(page, 'First name').fill('Ava');
  await field(page, 'Last name').fill('Diaz');
  await button(page, /^School:/).click();
  await page.getByRole('searchbox').fill('North High');
  await answer(page, 'Add “North High”');
  await button(page, 'Add a new parent').click();
  await page.getByRole('dialog').getByLabel('First name').fill('Ana');
  await page.getByRole('dialog').getByLabel('Phone').fill('202 555 0188');
  await answer(page, 'Add parent');
  await button(page, 'Save').click();
  await expect(page.getByText('No grade · North High').last()).toBeVisible();
  await expect(button(page, 'Ana Diaz, (202) 555-0188')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await admin.call('parents.list')).items)
    .toMatchObject([{ phone: '+12025550188' }]);
  const [ava] = await roster(admin);
  expect((await admin.call('parents.list')).items[0]?.studentIds).toEqual([ava?.id]);
  expect((await admin.call('schools.list')).items).toMatchObject([{ id: ava?.schoolId, name: 'North High' }]);
});

test("an edit sends only what changed, so another phone's edit is kept", async ({ page, admin }) => {
  const { id } = await addStudent(admin, 'Ava Diaz', { grade: 9, phone: '2025550101' });
  await openAs(page, admin, `/students/${id}`);
  await button(page, 'Edit student').click();
  await field(page, 'Preferred name').fill('Avi');
  await admin.call('students.update', { params: { id }, body: { grade: 10, phone: '2025550102' } });
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Avi Diaz' })).toBeVisible();
  await expect
    .poll(() => roster(admin))
    .toMatchObject([{ preferredName: 'Avi', grade: 10, phone: '+12025550102' }]);
});

test('a name that is already on the roster is pointed out', async ({ page, admin }) => {
  await addStudent(admin, 'Zoë Diaz', { grade: 8 });
  await openAs(page, admin, '/students/new');
  await field(page, 'First name').fill('zoe');
  await field(page, 'Last name').fill('diaz');
  await expect(page.getByText('There is already a student called Zoë Diaz.')).toBeVisible();
  await button(page, 'Save').click();
  await answer(page, 'Cancel');
  await expect(field(page, 'First name')).toHaveValue('zoe');
  await button(page, 'Save').click();
  await answer(page, 'Add anyway');
  await expect.poll(() => roster(admin)).toHaveLength(2);
});

test('the list is searched and filtered, and its filters become a smart group', async ({ page, admin }) => {
  const ava = await addStudent(admin, 'Ava Diaz', { grade: 9, gender: 'female' });
  await addStudent(admin, 'Benjamin Ott', { grade: 9, gender: 'male' });
  await addStudent(admin, 'Zoë O’Neil', { grade: 12, gender: 'female' });
  await admin.call('connections.create', { body: { studentId: ava.id } });
  await openAs(page, admin, '/students');
  await expect(rows(page)).toHaveCount(3);
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('oneil zoe');
  await expect(rows(page)).toHaveText([/Zoë O’Neil/]);
  await page.getByRole('searchbox').fill('benjamen');
  await expect(rows(page)).toHaveText([/Benjamin Ott/]);
  await page.getByRole('searchbox').fill('xqxqxq');
  await button(page, 'Clear filters').click();

  await button(page, '1 My students').click();
  await expect(rows(page)).toHaveText([/Ava Diaz/]);
  await button(page, '3 Active').click();
  for (const [chip, option] of [
    ['Grade', 'Grade 9'],
    ['Gender', 'Male'],
  ]) {
    await button(page, chip).click();
    await page.getByRole('checkbox', { name: option, exact: true }).click();
    await answer(page, 'Done');
  }
  await expect(rows(page)).toHaveText([/Benjamin Ott/]);
  await expect(button(page, 'Report')).toBeVisible();

  await button(page, 'Save as smart group').click();
  await field(page, 'Name').fill('Freshman boys');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await admin.call('groups.list')).items)
    .toMatchObject([{ name: 'Freshman boys', type: 'smart', memberCount: 1 }]);
});

test('an archived student leaves the list, and can be restored', async ({ page, admin }) => {
  await addStudent(admin, 'Ava Diaz');
  await addStudent(admin, 'Ben Ott');
  await openAs(page, admin, '/students');
  await button(page, /^Ava Diaz/).click();
  await expectAccessible(page);
  await button(page, /^Archive Keeps/).click();
  await button(page, 'Back').click();
  await expect(rows(page)).toHaveText([/Ben Ott/]);
  await expect.poll(async () => (await roster(admin)).filter(({ active }) => active)).toHaveLength(1);

  await button(page, '1 Archived').click();
  await button(page, /^Ava Diaz/).click();
  await button(page, 'Restore').click();
  await expect.poll(async () => (await roster(admin)).filter(({ active }) => active)).toHaveLength(2);
});

test('an admin merges a duplicate, whose details fill the blanks', async ({ page, admin }) => {
  const kept = await addStudent(admin, 'Ava Diaz', { grade: 9 });
  await addStudent(admin, 'Ava Diaz', { phone: '2025550101' });
  await openAs(page, admin, `/students/${kept.id}`);
  await button(page, 'Merge a duplicate').click();
  await button(page, /^Ava Diaz, No grade/).click();
  await answer(page, 'Merge');
  await expect(page.getByText('(202) 555-0101')).toBeVisible();
  expect(await roster(admin)).toMatchObject([{ id: kept.id, grade: 9 }]);
});

test('an admin erases a student, but only with a signal', async ({ page, admin }) => {
  await addStudent(admin, 'Ava Diaz');
  await addStudent(admin, 'Ben Ott');
  await openAs(page, admin, '/students');
  await button(page, /^Ava Diaz/).click();
  await page.context().setOffline(true);
  await button(page, 'Erase for good').click();
  await answer(page, 'Erase');
  await expect(page.getByRole('status').filter({ hasText: /reach the server|connection/ })).toBeVisible();
  expect(await roster(admin)).toHaveLength(2);

  await page.context().setOffline(false);
  await button(page, 'Erase for good').click();
  await answer(page, 'Erase');
  await expect(rows(page)).toHaveText([/Ben Ott/]);
  expect(await roster(admin)).toMatchObject([{ firstName: 'Ben' }]);
});

test('a volunteer without permissions can add a name, and is offered nothing more', async ({
  page,
  admin,
}) => {
  await openAs(page, await admin.invite(), '/students/new');
  await field(page, 'First name').fill('Ava');
  await field(page, 'Last name').fill('Diaz');
  await expect(field(page, 'Phone')).toHaveCount(0);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Ava Diaz' })).toBeVisible();
  await expect(button(page, /Edit student|^Archive|Merge|Erase|Add parent/)).toHaveCount(0);
  await expect.poll(() => roster(admin)).toHaveLength(1);

  await page.goto(`${page.url()}/edit`);
  await expect(page.getByText('Not allowed')).toBeVisible();
});
