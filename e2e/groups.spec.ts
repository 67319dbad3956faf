import type { Page } from '@playwright/test';
import type { Member } from '@ymd/backend/testing/client';
import { parseDay } from '@ymd/core/calendar/days';
import { instantAt } from '@ymd/core/calendar/zones';
import type { Rule } from '@ymd/core/contract/groups';
import { openAs } from './support/app';
import { addStudent, answer, button, field } from './support/roster';
import { expect, expectAccessible, test } from './support/test';

const NINTH_UP: Rule = { field: 'grade', op: 'gte', value: 9 };

const option = (page: Page, name: string | RegExp) => page.getByRole('dialog').getByRole('radio', { name });
const shown = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true });

async function roster(admin: Member) {
  const add = (name: string, grade: number | null) => addStudent(admin, `${name} Reyes`, { grade });
  return {
    ava: await add('Ava', 9),
    ben: await add('Ben', 8),
    cal: await add('Cal', 11),
    dee: await add('Dee', null),
  };
}

async function youthNight(admin: Member, weeksAgo: number, present: { id: string }[]) {
  const start = instantAt(parseDay('2026-10-14') - 7 * weeksAgo, '19:00', 'America/Chicago');
  const [startAt, endAt] = [new Date(start).toISOString(), new Date(start + 5_400_000).toISOString()];
  const { id } = await admin.call('events.create', { body: { name: 'Youth night', startAt, endAt } });
  const marks = present.map(({ id }) => ({ personId: id, personType: 'student' as const, present: true }));
  await admin.call('attendance.mark', { params: { id }, body: { marks } });
}

const smart = (admin: Member, name: string, rules: Rule[]) =>
  admin.call('groups.create', { body: { name, type: 'smart', rules } });
const savedGroups = async (admin: Member) => (await admin.call('groups.list')).items;

async function addRule(page: Page, label: string) {
  await button(page, 'Add a rule').click();
  await page.getByRole('dialog', { name: 'Add a rule' }).getByText(label, { exact: true }).click();
}

test('Drifting is four taps from Home, says why, and is then an ordinary group', async ({ page, admin }) => {
  const { ava, ben } = await roster(admin);
  for (let week = 1; week <= 11; week++)
    await youthNight(admin, week, [4, 5, 7, 8, 10, 11].includes(week) ? [ava, ben] : [ben]);
  await openAs(page, admin);

  await button(page, /^Needs a follow-up/).click();
  await expect(button(page, /^Ava Reyes.*Came 6 of 8 weeks, then missed 3\sNever contacted/)).toBeVisible();
  await button(page, 'Back').click();

  await page.getByRole('tab', { name: 'Groups' }).click();
  await button(page, 'New group').click();
  await button(page, /^Drifting.* 1$/).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Ava Reyes, Came 6 of 8 weeks, then missed 3')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Pin Drifting to Home').click();
  await button(page, 'Edit rules').click();
  await button(page, /Change the value of rule 1/).click();
  await page.getByRole('dialog').getByRole('button', { name: '0 weeks' }).click();
  await expect(button(page, '1 would join')).toBeVisible();
  await button(page, 'Back').click();
  await answer(page, 'Keep editing');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Ben Reyes, Came 8 of 8 weeks')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(button(page, 'Drifting 2 members')).toBeVisible();
});

test('Acceptance check 6: a grade-9 student marked present today joins a group built from blank', async ({
  page,
  admin,
}) => {
  const { ben, cal } = await roster(admin);
  await youthNight(admin, 4, [ben, cal]);
  await youthNight(admin, 0, []);
  await openAs(page, admin, '/groups');
  await button(page, 'New group').click();
  await button(page, /^Smart group/).click();
  await field(page, 'Name').fill('High school');

  await addRule(page, 'Grade');
  await expect(shown(page, '2 of 4')).toBeVisible();
  await expect(button(page, '1 left out: no grade')).toBeVisible();
  await addRule(page, 'Came recently');
  await expect(shown(page, 'Since Wed, Sep 16')).toBeVisible();
  await expect(shown(page, '1 of 4')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'Cal Reyes, Grade 11 · Last came 28 days ago')).toBeVisible();
  expect(await savedGroups(admin)).toMatchObject([
    { match: 'all', rules: [NINTH_UP, { field: 'attendedLastNWeeks', op: 'eq', value: 4 }] },
  ]);

  await button(page, 'Check a student').click();
  await button(page, /^Ava Reyes/).click();
  await expect(shown(page, 'Passed · Grade 9')).toBeVisible();
  await expect(shown(page, 'Failed · Never came')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await page.getByRole('tab', { name: 'Events' }).click();
  await button(page, /^Youth night, Today/).click();
  await page.getByRole('checkbox', { name: /^Ava Reyes/ }).click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Groups' }).click();
  await button(page, /^High school, 2 members/).click();
  await expect(button(page, 'Ava Reyes, Grade 9 · Last came today')).toBeVisible();
});

test('Acceptance check 12: the Students list shows only a smart group’s members', async ({ page, admin }) => {
  await roster(admin);
  const group = await smart(admin, 'High school', [NINTH_UP]);
  await openAs(page, admin, '/students');
  const names = page.getByText(/^\w+ Reyes$/).filter({ visible: true });
  await expect(names).toHaveCount(4);

  await button(page, 'Group').click();
  await option(page, /^High school/).click();
  await expect.poll(async () => (await names.allTextContents()).sort()).toEqual(['Ava Reyes', 'Cal Reyes']);

  await button(page, 'Grade').click();
  await page.getByRole('checkbox', { name: 'Grade 11' }).click();
  await button(page, 'Done').click();
  await expect(names).toHaveText(['Cal Reyes']);

  await button(page, /smart group/i).click();
  await field(page, 'Name').fill('Juniors');
  await button(page, 'Save').click();
  await expect(button(page, /^Cal Reyes.*In High school/)).toBeVisible();
  expect((await savedGroups(admin))[1]?.rules).toContainEqual({
    field: 'inGroup',
    op: 'eq',
    value: group.id,
  });
});

test('a cycle made by two phones is refused on replay and lands in Needs attention', async ({
  page,
  admin,
}) => {
  await roster(admin);
  const [older, band] = [await smart(admin, 'Older', [NINTH_UP]), await smart(admin, 'Band', [NINTH_UP])];
  await openAs(page, admin, `/groups/${older.id}`);
  await expect(button(page, 'Ava Reyes, Grade 9')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText(/^Last updated Wed, Oct 14, 12:0/)).toBeVisible();
  await button(page, 'Edit rules').click();
  await addRule(page, 'Another group');
  await expect(option(page, /./)).toHaveText(['Band']);
  await option(page, 'Band').click();
  await expect(shown(page, 'The count needs a connection. You can still save.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Smart group · Not synced')).toBeVisible();

  const rules: Rule[] = [{ field: 'inGroup', op: 'eq', value: older.id }];
  await admin.call('groups.update', { params: { id: band.id }, body: { rules } });
  await page.context().setOffline(false);
  await button(page, '1 change needs attention').click();
  await expect(page.getByText('“Band” already uses this group, so the two would form a cycle')).toBeVisible();
  await expect(page.getByText('Grade is at least 9 · Is in Band')).toBeVisible();
  expect(await savedGroups(admin)).toMatchObject([{ rules }, { rules: [NINTH_UP] }]);
});

test('a slow preview never overwrites a newer one', async ({ page, admin }) => {
  await roster(admin);
  const { id } = await smart(admin, 'Older', [NINTH_UP]);
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/groups/preview', async (route) => {
    if (route.request().postDataJSON().rules[0].value === 6) await held;
    await route.continue();
  });
  const chooseGrade = async (name: string) => {
    await button(page, /Change the value of rule 1/).click();
    await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  };
  await openAs(page, admin, `/groups/${id}/edit`);
  await expect(shown(page, '2 of 4')).toBeVisible();

  await chooseGrade('6');
  await expect(shown(page, 'Counting…')).toBeVisible();
  await chooseGrade('10');
  await expect(shown(page, '1 of 4')).toBeVisible();
  const late = page.waitForEvent('requestfinished', (request) => request.url().endsWith('/groups/preview'));
  release();
  await late;
  await button(page, '1 would leave').click();
  await expect(button(page, /^Ava Reyes/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, '1 of 4')).toBeVisible();
});

test('a managed group is picked with select-all, changed, duplicated and deleted', async ({
  page,
  admin,
}) => {
  const { ava, cal, dee } = await roster(admin);
  await openAs(page, admin, '/groups');
  await button(page, 'Make your first group').click();
  await button(page, /^Managed group/).click();
  await field(page, 'Name').fill('Band');
  await button(page, 'Choose students').click();
  await button(page, 'Select all').click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Managed group · 4 members')).toBeVisible();

  await button(page, 'Edit members').click();
  await button(page, 'Remove Ben Reyes').click();
  await button(page, 'Save').click();
  await button(page, 'More actions').click();
  await button(page, /^Duplicate/).click();
  await button(page, 'Save').click();
  const memberIds = [ava.id, cal.id, dee.id].sort();
  await expect
    .poll(() => savedGroups(admin))
    .toMatchObject([
      { name: 'Band', memberIds },
      { name: 'Band copy', memberIds },
    ]);

  await button(page, 'More actions').click();
  await button(page, 'Delete group').click();
  await button(page, 'Delete').click();
  await expect.poll(() => savedGroups(admin)).toMatchObject([{ name: 'Band' }]);
});
