import { openAs } from './support/app';
import { answer, button } from './support/roster';
import { expect, expectAccessible, test } from './support/test';

test("Take attendance opens today's roll, and asks which when there are two", async ({ page, admin }) => {
  const add = (name: string, startAt: string, endAt: string) =>
    admin.call('events.create', { body: { name, startAt, endAt } });
  await add('Last night', '2026-10-14T00:00:00Z', '2026-10-14T02:00:00Z');
  const tonight = await add('Wednesday Night', '2026-10-15T00:00:00Z', '2026-10-15T01:30:00Z');
  await openAs(page, admin);
  await button(page, 'Take attendance Wednesday Night · 7:00 PM').click();
  await expect(page).toHaveURL(new RegExp(`/events/${tonight.id}/roll$`));

  const camp = await add('Camp', '2026-10-13T14:00:00Z', '2026-10-16T14:00:00Z');
  await openAs(page, admin);
  await button(page, 'Take attendance 2 events today').click();
  await answer(page, 'Camp 9:00 AM', 'radio');
  await expect(page).toHaveURL(new RegExp(`/events/${camp.id}/roll$`));
});

test('Home and a student are accessible with three years of history, light and dark', async ({
  page,
  demo,
}) => {
  await openAs(page, demo);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(button(page, /^\d+ Last event$/)).toBeVisible();
    await expectAccessible(page);
    await button(page, /^\d+ Students$/).click();
    await button(page, /, Grade \d+/)
      .first()
      .click();
    await expect(page.getByRole('heading', { name: 'Details' })).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Back').click();
  }
});

test('More offers a volunteer only what they may use', async ({ page, admin }) => {
  await openAs(page, await admin.invite(), '/more');
  await expect(button(page, 'Parents')).toBeVisible();
  await expect(button(page, /Import|Export|Text templates/)).toHaveCount(0);
});
