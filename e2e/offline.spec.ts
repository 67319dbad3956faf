import type { Page } from '@playwright/test';
import type { Member } from '@ymd/backend/testing/client';
import { openAs } from './support/app';
import { addStudent, answer, button } from './support/roster';
import { expect, test } from './support/test';

async function tonight(admin: Member) {
  for (const name of ['Ava', 'Ben', 'Cal']) await addStudent(admin, `${name} Reyes`);
  const { id } = await admin.call('events.create', {
    body: { name: 'Youth night', startAt: '2026-10-15T00:00:00Z', endAt: '2026-10-15T01:30:00Z' },
  });
  return { roll: `/events/${id}/roll`, event: () => admin.call('events.get', { params: { id } }) };
}

const row = (page: Page, name: string) => page.getByRole('checkbox', { name: new RegExp(`^${name} `) });

async function openRoll(page: Page, member: Member, roll: string) {
  await openAs(page, member, roll);
  await expect(row(page, 'Ava')).toBeVisible();
}

test('two tabs share their unsent changes, and each change reaches the server once', async ({
  page,
  context,
  server,
  admin,
}) => {
  const { roll, event } = await tonight(admin);
  const other = await context.newPage();
  for (const tab of [page, other]) await openRoll(tab, admin, roll);
  await context.setOffline(true);
  await row(page, 'Ava').click();
  await button(page, 'One more guest').click();
  await row(other, 'Ben').click();
  await button(other, 'One more guest').click();
  for (const tab of [page, other]) {
    await expect(tab.getByText('Offline. 4 changes to send')).toBeVisible();
    await expect(tab.getByText('4 students here')).toBeVisible();
  }

  // Slowed, so that both tabs send the first guest before either hears back.
  server.faults.inject({ delayMs: 500 }, { match: /^POST .*guests/, times: 2 });
  await context.setOffline(false);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).not.toContain('queue.');
  expect(await event()).toMatchObject({ studentsPresent: 2, guests: 2 });
  for (const tab of [page, other]) await expect(tab.getByText('4 students here')).toBeVisible();
});

test('signing out counts the changes that another tab has not sent', async ({ page, context, admin }) => {
  const { roll, event } = await tonight(admin);
  const other = await context.newPage();
  await openAs(other, admin, '/more');
  await expect(button(other, 'Sign out')).toBeVisible();
  await openRoll(page, admin, roll);
  await context.setOffline(true);
  await row(page, 'Ava').click();
  await expect(other.getByText('Offline. 1 change to send')).toBeVisible();
  await page.close();

  await button(other, 'Sign out').click();
  await expect(other.getByText('1 change has not been sent')).toBeVisible();
  await answer(other, 'Stay signed in');
  await context.setOffline(false);
  await expect.poll(event).toMatchObject({ studentsPresent: 1 });
});

test('a browser whose storage is full says that the mark was not saved', async ({ page, admin }) => {
  const { roll, event } = await tonight(admin);
  await openRoll(page, admin, roll);
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler${size}`, 'x'.repeat(size));
      } catch {
        // Too large for what is left. The next is half the size.
      }
    }
  });
  await row(page, 'Ava').click();
  await expect(page.getByText(/^Not saved: this device’s storage is full/)).toBeVisible();
  await expect(row(page, 'Ava')).not.toBeChecked();
  await expect(page.getByText('0 students here')).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await row(page, 'Ben').click();
  await expect.poll(event).toMatchObject({ studentsPresent: 1 });
});

test('a list that another screen covers draws no more rows, and keeps its place', async ({ page, demo }) => {
  await openAs(page, demo, '/students');
  const rows = page.locator('[aria-label*=", Grade "]');
  await rows.first().hover();
  await page.mouse.wheel(0, 3000);
  await expect(rows.filter({ hasText: /^A/ })).toHaveCount(0);
  await page.mouse.click(195, 400);
  await expect(page).toHaveURL(/students\/./);
  await page.waitForLoadState('networkidle');
  expect(await rows.count()).toBeLessThan(40);

  await button(page, 'Back').click();
  await expect(page.getByRole('searchbox')).not.toBeInViewport();
});

test('a relaunch shows the roster while no request is answered', async ({ page, admin }) => {
  await tonight(admin);
  await openAs(page, admin, '/students');
  await expect(button(page, /^Cal Reyes/)).toBeVisible();
  await page.waitForLoadState('networkidle');

  await page.addInitScript('XMLHttpRequest.prototype.send = () => {}');
  await page.reload();
  await expect(button(page, /^Cal Reyes/)).toBeVisible();
});
