import { devices, type Page } from '@playwright/test';
import type { Member } from '@ymd/backend/testing/client';
import { openAs } from './support/app';
import { answer, button, field } from './support/roster';
import { expect, expectAccessible, test } from './support/test';
import { ANDROID_BROWSER, watchTexts } from './support/texts';

const PHONES = ['+12025550101', '+12025550102', '+12025550103'];
const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true });
const message = (page: Page) => field(page, 'Message');

/** Ava, Ben and Cal have phones. Dee has none. */
async function band(admin: Member) {
  const ids: string[] = [];
  for (const [at, firstName] of ['Ava', 'Ben', 'Cal', 'Dee'].entries()) {
    const body = { firstName, lastName: 'Reyes', phone: PHONES[at] };
    ids.push((await admin.call('students.create', { body })).id);
  }
  const { id } = await admin.call('groups.create', {
    body: { name: 'Band', type: 'managed', memberIds: ids },
  });
  return { ids, group: `/groups/${id}`, composer: `/compose?groupId=${id}` };
}

for (const device of ['Pixel 7', 'iPhone 15']) {
  test.describe(`with the user agent of ${device}`, () => {
    test.use({ userAgent: devices[device]!.userAgent });

    test('Acceptance check 9: Text group opens with 3 numbers, and the student without a phone is skipped', async ({
      page,
      admin,
    }) => {
      const texts = await watchTexts(page);
      await openAs(page, admin, (await band(admin)).group);
      await button(page, 'Text group').click();
      await expect(page.getByText('3 numbers, 1 skipped')).toBeVisible();
      await expect(page.getByText('No phone number', { exact: true })).toBeVisible();
      await expect(button(page, /^Dee Reyes, No phone number/)).toBeVisible();

      await page.getByRole('radio', { name: 'Group text' }).click();
      await expect(page.getByText(/sees each other’s numbers/)).toBeVisible();
      const words = '=1+1 & "pizza", café?\n50% #yes 🍕';
      await message(page).fill(`Hi {first_name}! ${words}`);
      await expect(page.getByTestId('text-preview')).toContainText('Hi everyone!');
      await expectAccessible(page);
      await button(page, 'Open group text').click();
      await expect.poll(() => texts).toEqual([{ to: PHONES, body: `Hi everyone! ${words}` }]);
      await expect(page.getByText('3 students reached')).toBeVisible();
    });
  });
}

test('a computer says that it cannot text, and copies numbers and emails', async ({
  page,
  context,
  admin,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { ids, composer } = await band(admin);
  await admin.call('students.update', {
    params: { id: ids[1]! },
    body: { doNotText: true, email: 'ben@example.org' },
  });
  await openAs(page, admin, composer);
  await expect(page.getByText("This device can't send texts")).toBeVisible();
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await button(page, 'Copy numbers').click();
  await expect.poll(clipboard).toBe(`${PHONES[0]}, ${PHONES[2]}`);
  await button(page, 'Copy emails').click();
  await expect.poll(clipboard).toBe('ben@example.org');
});

test.describe('on a phone', () => {
  test.use(ANDROID_BROWSER);

  test('from Home, texting each student who needs a follow-up empties the card', async ({ page, admin }) => {
    const { ids } = await band(admin);
    for (let week = 1; week <= 9; week++) {
      const start = Date.parse('2026-10-15T00:00:00Z') - week * 7 * 86_400_000;
      const [startAt, endAt] = [start, start + 3_600_000].map((at) => new Date(at).toISOString()) as [
        string,
        string,
      ];
      const { id } = await admin.call('events.create', { body: { name: 'Youth night', startAt, endAt } });
      const marks = ids
        .slice(week > 4 ? 0 : 2)
        .map((personId) => ({ personId, personType: 'student' as const, present: true }));
      await admin.call('attendance.mark', { params: { id }, body: { marks } });
    }
    const texts = await watchTexts(page);
    await openAs(page, admin);
    await expect(button(page, 'Text 2')).toBeVisible();
    await button(page, /^Needs a follow-up/).click();
    await button(page, 'Text').click();
    await button(page, 'Use the template We missed you').click();
    await button(page, 'Start 2 texts').click();
    await button(page, 'Text Ava Reyes').click();
    await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Next: text Ben Reyes').click();
    await expect(page.getByText('2 students reached')).toBeVisible();
    expect(texts).toMatchObject(
      ['Ava', 'Ben'].map((name, at) => ({
        to: [PHONES[at]],
        body: expect.stringContaining(`Hi ${name}, it’s Pat`),
      })),
    );
    await expectAccessible(page);

    await button(page, 'Add moment').click();
    await expect(button(page, 'Students: Ava Reyes and Ben Reyes')).toBeVisible();
    await page.getByRole('textbox', { name: 'What happened' }).fill('Both have football until November');
    await button(page, 'Save').click();
    await button(page, 'Done').click();
    await expect(shown(page, 'Nobody is slipping away unnoticed')).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, /^Nobody is slipping away unnoticed/)).toBeVisible();
    await expect(page.getByText('Both have football until November')).toBeVisible();
  });

  test('a run outlasts a reload, and a text that was not sent can be taken back', async ({ page, admin }) => {
    const { ids, composer } = await band(admin);
    const logged = async () =>
      (await admin.call('contacts.list')).items.flatMap((one) => one.studentIds).sort();
    const texts = await watchTexts(page);
    await openAs(page, admin, composer);
    await button(page, 'Start 3 texts').click();
    await button(page, 'Text Ava Reyes').dblclick();
    await button(page, 'Next: text Ben Reyes').click();
    await expect.poll(logged).toEqual(ids.slice(0, 2).sort());

    await openAs(page, admin);
    await button(page, /^Texting Band.*3 of 3/).click();
    await button(page, "I didn't send it").click();
    await expect(page.getByText('2 of 3', { exact: true })).toBeVisible();
    await expect.poll(logged).toEqual([ids[0]]);
    await button(page, 'Stop').click();
    await expect(button(page, /^2 not sent/)).toBeVisible();
    await button(page, 'Done').click();
    await expect(page.getByText('Texting Band')).toHaveCount(0);
    expect(texts.flatMap(({ to }) => to)).toEqual(PHONES.slice(0, 2));
  });

  test('the composer offers to leave out who was contacted, and to reach the skipped through a parent', async ({
    page,
    admin,
  }) => {
    const { ids, composer } = await band(admin);
    await admin.call('contacts.create', {
      body: { studentIds: [ids[0]!], channel: 'call', createdAt: '2026-10-12T18:00:00Z' },
    });
    await admin.call('parents.create', {
      body: { firstName: 'Mia', lastName: 'Reyes', phone: '2025550199', studentIds: ids.slice(2) },
    });
    await openAs(page, admin, composer);
    await button(page, /^3 numbers/).click();
    await expect(page.getByText('Called 2 days ago by you')).toBeVisible();
    await button(page, 'Close').click();
    await page.getByRole('switch', { name: 'Leave out 1 contacted this week' }).click();
    await expect(button(page, 'Start 2 texts')).toBeVisible();

    await message(page).fill('About {first_name}');
    await page.getByRole('radio', { name: 'Parents' }).click();
    await expect(page.getByTestId('text-preview')).toContainText('About Cal and Dee');
    await expect(button(page, /^Ben Reyes, No parent linked/)).toBeVisible();
    await page.getByRole('radio', { name: 'Students' }).click();
    await button(page, 'Text the parents of Dee instead').click();
    await expect(page.getByTestId('text-preview').filter({ visible: true })).toContainText(
      /To Mia Reyes\s*About Dee/,
    );
  });

  test('someone who is unticked is left out of a group text', async ({ page, admin }) => {
    const texts = await watchTexts(page);
    await openAs(page, admin, (await band(admin)).composer);
    await button(page, /^3 numbers/).click();
    await page.getByRole('checkbox', { name: /^Ben Reyes/ }).click();
    await answer(page, 'Done');
    await page.getByRole('radio', { name: 'Group text' }).click();
    await button(page, 'Open group text').click();
    await expect.poll(() => texts).toMatchObject([{ to: [PHONES[0], PHONES[2]] }]);
  });

  test('leaving a written message asks first, and a discarded one does not come back', async ({
    page,
    admin,
  }) => {
    await openAs(page, admin, (await band(admin)).group);
    await button(page, 'Text group').click();
    await message(page).fill('Bring a coat');
    await button(page, 'Back').click();
    await answer(page, 'Keep editing');
    await button(page, 'Use the template Birthday').click();
    await button(page, 'Undo').click();
    await expect(message(page)).toHaveValue('Bring a coat');

    await button(page, 'Back').click();
    await answer(page, 'Discard');
    await button(page, 'Text group').click();
    await expect(message(page)).toHaveValue('');
  });

  test('a missing number can be added from the composer, which keeps the message', async ({
    page,
    admin,
  }) => {
    await openAs(page, admin, (await band(admin)).composer);
    await message(page).fill('Bring a coat');
    await button(page, /^Dee Reyes, No phone number/).click();
    await page.getByRole('textbox', { name: 'Phone' }).fill('202 555 0104');
    await button(page, 'Save').click();
    await expect(button(page, 'Start 4 texts')).toBeVisible();
    await expect(message(page)).toHaveValue('Bring a coat');
  });

  test('merge fields go in at the cursor, an unknown one blocks sending, and a template is kept', async ({
    page,
    admin,
  }) => {
    await openAs(page, admin, (await band(admin)).composer);
    await message(page).pressSequentially('Hi !');
    await page.keyboard.press('ArrowLeft');
    await button(page, 'Insert First name').click();
    await page.keyboard.type(' {nick}');
    await expect(message(page)).toHaveValue('Hi {first_name} {nick}!');
    await expect(page.getByText(/^\{nick\} is not a merge field/)).toBeVisible();
    await expect(button(page, 'Start 3 texts')).toBeDisabled();

    await message(page).fill('Hi {first_name}!');
    await button(page, 'Templates').click();
    await button(page, 'Save this message as a template').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Hello');
    await button(page, 'Save').click();
    const saved = async () => (await admin.call('templates.list')).items;
    await expect.poll(saved).toMatchObject([{ name: 'Hello', body: 'Hi {first_name}!' }]);

    await button(page, 'Templates').click();
    await button(page, 'Manage templates').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await button(page, /^Hello/).click();
    await message(page).fill('Hey {first_name}');
    await expectAccessible(page);
    await button(page, 'Back').click();
    await answer(page, 'Keep editing');
    await button(page, 'Save').click();
    await expect.poll(saved).toMatchObject([{ body: 'Hey {first_name}' }]);
    await button(page, /^Hello/).click();
    await button(page, 'Delete template').click();
    await button(page, 'Delete').click();
    await expect(page.getByText('No templates yet')).toBeVisible();
    await expect.poll(saved).toEqual([]);
  });

  test('a group text to more than 10 warns, and offers to send individually', async ({ page, admin }) => {
    const memberIds = [];
    for (let at = 10; at <= 20; at++) {
      const body = { firstName: 'Kid', lastName: `No ${at}`, phone: `20255501${at}` };
      memberIds.push((await admin.call('students.create', { body })).id);
    }
    const { id } = await admin.call('groups.create', { body: { name: 'Bus', type: 'managed', memberIds } });
    await openAs(page, admin, `/compose?groupId=${id}`);
    await page.getByRole('radio', { name: 'Group text' }).click();
    await expect(page.getByRole('alert')).toContainText('more than 10');
    await button(page, 'Send individually').click();
    await expect(button(page, 'Start 11 texts')).toBeVisible();
  });

  test('an empty group has no composer', async ({ page, admin }) => {
    const { id } = await admin.call('groups.create', { body: { name: 'Empty', type: 'managed' } });
    await openAs(page, admin, `/compose?groupId=${id}`);
    await expect(page.getByText('This list has no students in it.')).toBeVisible();
    await expect(message(page)).toHaveCount(0);
  });
});
