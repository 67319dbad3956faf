import type { Page } from '@playwright/test';
import { type Member, PASSWORD } from '@ymd/backend/testing/client';
import { openAs } from './support/app';
import { answer, button } from './support/roster';
import { expect, expectAccessible, test } from './support/test';

const NAMES = ['Ava', 'Ben', 'Cal', 'Dee', 'Eli', 'Fay', 'Gus'];

async function tonight(admin: Member) {
  const students = [];
  for (const firstName of NAMES)
    students.push(await admin.call('students.create', { body: { firstName, lastName: 'Quillfeather' } }));
  const event = await admin.call('events.create', {
    body: { name: 'Youth night', startAt: '2026-10-15T00:00:00Z', endAt: '2026-10-15T01:30:00Z' },
  });
  return { students, event, roll: `/events/${event.id}/roll` };
}

const row = (page: Page, name: string) => page.getByRole('checkbox', { name: new RegExp(`^${name} `) });
const stored = (page: Page) =>
  page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));

test('Acceptance check 5: attendance taken offline shows on another phone after reconnecting', async ({
  page,
  secondPage,
  admin,
}) => {
  const { roll } = await tonight(admin);
  await openAs(secondPage, admin, roll);
  await openAs(page, await admin.invite(), '/events');
  await button(page, /^Youth night, Today, 7:00 PM – 8:30 PM/).click();
  await expect(row(page, 'Ava')).toBeVisible();

  await page.context().setOffline(true);
  for (const name of NAMES.slice(0, 5)) await row(page, name).click();
  await expect(page.getByText('5 students here')).toBeVisible();
  await expect(page.getByText('Offline. 5 changes to send')).toBeVisible();
  await expectAccessible(page);
  await expect(secondPage.getByText('0 students here')).toBeVisible();
  expect(await stored(page)).not.toContain('Quillfeather');

  await page.context().setOffline(false);
  await expect(secondPage.getByText('5 students here')).toBeVisible();
  await expect(secondPage.getByRole('checkbox', { checked: true })).toHaveText(
    NAMES.slice(0, 5).map((name) => new RegExp(name)),
  );
  await expect(page.getByText(/^Offline/)).toBeHidden();
});

test('marks made behind a Wi-Fi portal outlast their tab, and go when the same person signs in again', async ({
  page,
  context,
  server,
  admin,
}) => {
  const { event, roll } = await tonight(admin);
  await openAs(page, admin, roll);
  await expect(row(page, 'Ava')).toBeVisible();
  server.faults.inject('portal', { times: Infinity });
  await row(page, 'Ava').click();
  await row(page, 'Ben').click();
  await expect(page.getByText('Offline. 2 changes to send')).toBeVisible();
  await page.close();

  server.faults.clear();
  const next = await context.newPage();
  await openAs(next, admin, roll);
  await expect(next.getByText('2 students here')).toBeVisible();
  await expect
    .poll(async () => (await admin.call('events.get', { params: { id: event.id } })).studentsPresent)
    .toBe(2);
});

test('a volunteer narrows the roll to a group, adds a first-timer and counts a guest', async ({
  page,
  admin,
}) => {
  const { students, event, roll } = await tonight(admin);
  await admin.call('groups.create', { body: { name: 'Band', type: 'managed', memberIds: [students[1].id] } });
  await openAs(page, await admin.invite(), roll);

  await page.getByRole('button', { name: 'Group' }).click();
  await page.getByRole('radio', { name: /Band/ }).click();
  await expect(page.getByRole('checkbox')).toHaveText([/Ben/]);
  await page.getByRole('searchbox').fill('ava');
  await expect(page.getByRole('checkbox')).toHaveText([/Ava/]);

  await page.getByRole('searchbox').fill('zoe');
  await button(page, 'Add “zoe”').click();
  await button(page, 'Add and mark present').click();
  await expect(page.getByText('Enter a last name')).toBeVisible();
  await page.getByLabel('Last name').fill('Park');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('button', { name: /^Grade/ }).click();
  await page.getByRole('radio', { name: 'Grade 9' }).click();
  await expectAccessible(page);
  await button(page, 'Add and mark present').click();
  await button(page, 'One more guest').click();
  await expect(page.getByText('2 students here')).toBeVisible();

  await expect
    .poll(() => admin.call('events.get', { params: { id: event.id } }))
    .toMatchObject({ studentsPresent: 1, guests: 1 });
  expect((await admin.call('students.list')).items).toContainEqual(
    expect.objectContaining({ firstName: 'Zoe', lastName: 'Park', gender: 'female', grade: 9 }),
  );
});

test('a refused change waits in Needs attention with its content, to be retried or discarded', async ({
  page,
  server,
  admin,
}) => {
  const { students, event, roll } = await tonight(admin);
  await openAs(page, admin, roll);
  await expect(row(page, 'Ava')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Add new student').first().click();
  await page.getByLabel('First name').fill('Zoe');
  await page.getByLabel('Last name').fill('Park');
  await button(page, 'Add and mark present').click();
  await row(page, 'Ava').click();
  await row(page, 'Ben').click();

  await admin.call('students.remove', { params: { id: students[0].id } });
  server.faults.inject({ status: 403 }, { match: /^POST \/students/ });
  await page.context().setOffline(false);
  await button(page, '2 changes need attention').click();
  await expect(page.getByText(/^Not allowed/)).toBeVisible();
  await expect(page.getByText('Park', { exact: true })).toBeVisible();
  await expect(page.getByText('Mark Zoe Park present at Youth night')).toBeVisible();
  await expectAccessible(page);
  const present = async () => (await admin.call('events.get', { params: { id: event.id } })).studentsPresent;
  expect(await present()).toBe(1);

  await button(page, 'Retry: Add Zoe Park').click();
  await button(page, 'Discard: Mark Ava Quillfeather present at Youth night').click();
  await answer(page, 'Discard');
  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(await present()).toBe(2);
});

test('a sign-in that expires during the roll keeps its marks for when the person signs in again', async ({
  page,
  server,
  admin,
}) => {
  const { event, roll } = await tonight(admin);
  await openAs(page, admin, '/events');
  await button(page, /^Youth night/).click();
  await expect(page).toHaveURL(new RegExp(roll));
  await expect(row(page, 'Ava')).toBeVisible();
  await page.context().setOffline(true);
  await row(page, 'Ava').click();
  server.faults.inject({ status: 401 }, { times: Infinity });
  await page.context().setOffline(false);
  await expect(page).toHaveURL(/sign-in/);
  await expect(page.getByText('Quillfeather')).toHaveCount(0);

  server.faults.clear();
  await page.getByLabel('Email').fill(admin.staff.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('tab', { name: 'Events' })).toBeVisible();
  await expect
    .poll(async () => (await admin.call('events.get', { params: { id: event.id } })).studentsPresent)
    .toBe(1);
});
