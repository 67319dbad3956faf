import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { openAs } from './support/app';
import { chooseFile } from './support/files';
import { expect, expectAccessible, test } from './support/test';

const ROSTER = `Pupil,Grade,Birthday,Cell,Parent,Favourite snack
"Hale, Meg",9,4/8/2012,312-555-0101,Nora Hale,Pretzels
Otis Hale,7,7/4,ask mum,Nora Hale,
Sam Lee,10,,,,Apples
Kit,8,,,,
Zed Vance,,1/2/2021,,,
`;

const tap = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: typeof name === 'string' }).click();

async function downloaded(page: Page, button: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, button)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('a roster goes from file to columns to preview to result, and can be undone', async ({
  page,
  admin,
}) => {
  await admin.call('students.create', { body: { firstName: 'Sam', lastName: 'Lee' } });
  const count = async () => (await admin.call('students.list')).items.length;
  await openAs(page, admin, '/import');
  await chooseFile(page, 'roster.pdf', '%PDF-1.7');
  await expect(page.getByRole('alert')).toContainText('A PDF cannot be imported');
  await expectAccessible(page);

  await chooseFile(page, 'roster.csv', ROSTER);
  await tap(page, 'Preview');
  await expect(page.getByRole('alert')).toContainText('needs a column headed “Name”');
  await expectAccessible(page);
  await tap(page, /^Pupil/);
  await page.getByRole('radio', { name: 'Full name' }).click();
  await tap(page, 'Preview');

  await expect(page.getByRole('heading', { name: '3 students, 2 parents' })).toBeVisible();
  await expect(page.getByText('“Kit” needs both a first and a last name')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Sam Lee' }).click();
  await expect(page.getByRole('heading', { name: '4 students, 2 parents' })).toBeVisible();
  await page.getByRole('switch', { name: 'Leave these out' }).click();
  await expect(page.getByRole('heading', { name: '3 students, 2 parents' })).toBeVisible();
  await tap(page, /^Date order/);
  await page.getByRole('radio', { name: 'Day first' }).click();
  await expect(page.getByText('3/4 is read as April 3.')).toBeVisible();
  expect(await count()).toBe(1);

  await tap(page, 'Import');
  await expect(page.getByRole('heading', { name: 'Imported' })).toBeVisible();
  expect((await admin.call('students.list')).items).toMatchObject([
    { birthDate: '2012-08-04' },
    { firstName: 'Otis' },
    {},
    {},
  ]);
  expect((await downloaded(page, 'Save problems as CSV')).bytes.toString()).toContain(
    '3,Cell,"“ask mum” is not a phone number',
  );

  await tap(page, 'Import another file');
  await tap(page, /^Undo the Roster import/);
  await page
    .getByRole('dialog')
    .or(page.getByRole('alertdialog'))
    .getByRole('button', { name: 'Undo import' })
    .click();
  await expect(page.getByText('Import undone')).toBeVisible();
  await expect(page.getByText('Past imports')).toBeHidden();
  expect(await count()).toBe(1);
});

test('a grid with no years goes into a new series, and later work keeps it from being undone', async ({
  page,
  admin,
}) => {
  await openAs(page, admin, '/import');
  await page.getByRole('radio', { name: 'Attendance' }).click();
  expect((await downloaded(page, 'Names and dates template')).bytes.toString()).toContain(
    'Last name,2026-09-23',
  );
  await chooseFile(page, 'fall.csv', 'Name,Sep 23,Sep 30\nMeg Hale,x,x\nOtis Hale,,x\n');
  await tap(page, /^Year of the first date/);
  await page.getByRole('radio', { name: '2026' }).click();
  await tap(page, /^Series/);
  await page
    .getByRole('dialog')
    .getByLabel(/Search/)
    .fill('Midweek');
  await tap(page, 'Add “Midweek”');
  await tap(page, 'Preview');
  await expect(page.getByText('New series: Midweek.')).toBeVisible();
  await tap(page, 'Import');
  await expect(page.getByRole('heading', { name: 'Imported' })).toBeVisible();
  await expect(page.getByRole('heading', { name: '2 students, 2 events, 3 marks' })).toBeVisible();

  const studentIds = (await admin.call('students.list')).items.slice(0, 1).map(({ id }) => id);
  await admin.call('moments.create', { body: { studentIds, body: 'Asked about camp' } });
  await tap(page, 'Undo import');
  await page
    .getByRole('dialog')
    .or(page.getByRole('alertdialog'))
    .getByRole('button', { name: 'Undo import' })
    .click();
  await expect(page.getByRole('alert')).toContainText('Meg Hale has a moment');
  await tap(page, 'See trends');
  await expect(page).toHaveURL(/\/stats$/);
});

test('an admin downloads everything as a zip, and nobody else is offered it', async ({
  page,
  secondPage,
  admin,
}) => {
  await openAs(page, admin, '/export');
  await expectAccessible(page);
  const { name, bytes } = await downloaded(page, 'Export');
  expect([name, bytes.includes('roster.csv')]).toEqual(['example-youth-2026-10-14.zip', true]);
  await openAs(secondPage, await admin.invite(), '/export');
  await expect(secondPage.getByText('Not allowed')).toBeVisible();
});
