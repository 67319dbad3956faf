import type { Locator, Page } from '@playwright/test';
import { openAs, visit } from './support/app';
import { chooseFile } from './support/files';
import { addStudent, answer, button, field } from './support/roster';
import { expect, test } from './support/test';

const SMALL_PHONE = { width: 320, height: 568 };
const ABOVE_KEYBOARD = { width: 320, height: 300 };

/** Android's browsers shorten the page when the keyboard opens. */
async function expectClearOfKeyboard(page: Page, input: Locator, save: Locator) {
  await page.setViewportSize(SMALL_PHONE);
  await input.click();
  await page.setViewportSize(ABOVE_KEYBOARD);
  await expect(input).toBeInViewport({ ratio: 0.99 });
  await expect(save).toBeInViewport({ ratio: 0.99 });
  await page.setViewportSize(SMALL_PHONE);
}

/** Waits for the page to draw first, as a person's hand would. */
const pressBack = (page: Page) =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    history.back();
  });

test('the keyboard hides neither the field nor its button, on a page, a sheet or a dialog', async ({
  page,
  admin,
}) => {
  await openAs(page, admin, '/students/new');
  await expect(page.locator('meta[name=viewport]')).toHaveAttribute('content', /resizes-content/);
  await expectClearOfKeyboard(page, field(page, 'Notes'), button(page, 'Save'));

  await button(page, 'Add a new parent').click();
  const sheet = page.getByRole('dialog');
  const add = sheet.getByRole('button', { name: 'Add parent' });
  await expectClearOfKeyboard(page, sheet.getByRole('textbox', { name: 'Email' }), add);

  await openAs(page, admin, '/schools');
  await button(page, 'Add school').first().click();
  await expectClearOfKeyboard(page, field(page, 'Name'), button(page, 'Save'));
});

test('a reload warns only while a form is changed', async ({ page, admin }) => {
  await openAs(page, admin, '/students/new');
  await page.getByText('First name').click();
  await page.keyboard.type('Ava');
  const warning = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await warning).type()).toBe('beforeunload');
  await (await warning).dismiss();
  await expect(field(page, 'First name')).toHaveValue('Ava');

  await field(page, 'Last name').fill('Reyes');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Details' })).toBeVisible();
  page.on('dialog', () => {
    throw new Error('A saved form must not warn');
  });
  await page.reload();
});

test('the browser’s Back button asks before it leaves a changed form', async ({ page, admin }) => {
  await addStudent(admin, 'Ava Reyes');
  await openAs(page, admin);
  await page.getByRole('tab', { name: 'Students' }).click();
  await button(page, /^Ava Reyes/).click();
  await button(page, 'Edit student').click();
  await field(page, 'Notes').fill('Plays the oboe');
  for (let tries = 0; tries < 2; tries++) {
    await pressBack(page);
    await answer(page, 'Keep editing');
    await expect(page).toHaveURL(/edit$/);
  }
  await expect(field(page, 'Notes')).toHaveValue('Plays the oboe');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Details' })).toBeVisible();

  await button(page, 'Edit student').click();
  await field(page, 'Notes').fill('Plays the tuba');
  await pressBack(page);
  await answer(page, 'Discard');
  await expect(page.getByText('Plays the oboe')).toBeVisible();
  await expect(page).not.toHaveURL(/edit$/);
  await pressBack(page);
  await expect(page).toHaveURL(/students$/);
});

test('a half-typed parent, sign-up or import is not dropped without a question', async ({
  page,
  secondPage,
  admin,
}) => {
  await openAs(page, admin, '/students/new');
  await button(page, 'Add a new parent').click();
  const parentName = page.getByRole('dialog').getByRole('textbox', { name: 'First name' });
  await parentName.fill('Maria');
  await button(page, 'Close').click();
  // At once, while the sheet is still on its way down.
  await button(page, 'Keep editing').dispatchEvent('click');
  await page.waitForTimeout(1000);
  await expect(button(page, 'Keep editing')).toBeHidden();
  await expect(parentName).toHaveValue('Maria');
  await expect(parentName).toBeInViewport();

  await openAs(page, admin, '/more');
  await button(page, 'Import').click();
  await chooseFile(page, 'roster.csv', 'First name,Last name\nAva,Reyes\n');
  await expect(page.getByRole('heading', { name: 'Check the columns' })).toBeVisible();
  await pressBack(page);
  await answer(page, 'Stay');
  await expect(page.getByRole('heading', { name: 'Check the columns' })).toBeVisible();

  await visit(secondPage, admin.url, '/sign-in');
  await button(secondPage, 'Create a ministry').click();
  await field(secondPage, 'Ministry name').fill('Hillside Youth');
  await button(secondPage, 'I already have an account').click();
  await answer(secondPage, 'Keep editing');
  await expect(field(secondPage, 'Ministry name')).toHaveValue('Hillside Youth');
});

for (const [path, name] of [
  ['/students', 'Ava Reyes'],
  ['/parents', 'Ana Reyes'],
] as const) {
  test(`the browser’s Back button returns to a reloaded ${path} as it was left`, async ({ page, admin }) => {
    await admin.call('students.create', { body: { firstName: 'Ava', lastName: 'Reyes' } });
    await admin.call('parents.create', { body: { firstName: 'Ana', lastName: 'Reyes' } });
    await openAs(page, admin, path);
    await page.getByRole('searchbox').fill('rey');
    await page.getByText(name).click();
    await expect(page).toHaveURL(new RegExp(`${path}/.+`));
    await pressBack(page);
    await expect(page.getByRole('searchbox')).toHaveValue('rey');
    await expect(page).toHaveURL(`${admin.url}/app${path}`);
  });
}
