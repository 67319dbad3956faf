import { readFile } from 'node:fs/promises';
import { PASSWORD } from '@ymd/backend/testing/client';
import { visit } from './support/app';
import { chooseFile } from './support/files';
import { button, field } from './support/roster';
import { expect, test } from './support/test';

// A new ministry takes its zone from the device.
test.use({ timezoneId: 'America/Chicago' });

const ROSTER = `First Name,Last Name,Gender,Grade,School,Parent Name,Parent Phone
Meg,Hale,F,9,Ridge High,Nora Hale,312-555-0190
Otis,Hale,M,7,Brook Middle,Nora Hale,312-555-0190
Inés,Muñoz,F,11,Ridge High,Paz Muñoz,312-555-0191
Sam,Lee,M,10,Ridge High,,
Ivy,Lund,F,6,Brook Middle,Kay Lund,312-555-0192
`;

test('from a new ministry and a roster file to attendance, stats, a smart group and its report', async ({
  page,
  server,
}) => {
  const tab = (name: string) => page.getByRole('tab', { name }).click();
  const shown = (text: string | RegExp) => page.getByText(text).filter({ visible: true });

  await test.step('create a ministry', async () => {
    await visit(page, server.url, '/create-ministry');
    const answers = {
      'Ministry name': 'Harbor Youth',
      'First name': 'Pat',
      'Last name': 'Pastor',
      Email: 'pat@example.org',
    };
    for (const [label, text] of Object.entries(answers)) await field(page, label).fill(text);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await button(page, 'Create ministry').click();
  });

  await test.step('import the roster', async () => {
    await tab('Students');
    await button(page, 'Import a roster').click();
    await chooseFile(page, 'roster.csv', ROSTER);
    await button(page, 'Preview').click();
    await expect(shown('5 students, 3 parents')).toBeVisible();
    await button(page, 'Import').click();
    await button(page, 'See students').click();
    await expect(button(page, /^Inés Muñoz, Grade 11 · Ridge High/)).toBeVisible();
  });

  await test.step('take attendance with no signal', async () => {
    await tab('Events');
    await page.context().setOffline(true);
    await button(page, 'Add event').first().click();
    await field(page, 'Name').fill('Youth night');
    await button(page, 'Save').click();
    await button(page, /^Youth night, Today/).click();
    for (const name of ['Meg', 'Otis', 'Inés', 'Ivy', 'Pat'])
      await page.getByRole('checkbox', { name: new RegExp(`^${name} `) }).click();
    await expect(shown('4 students here')).toBeVisible();
    await expect(shown(/^Offline\. \d changes to send/)).toBeVisible();
    await page.context().setOffline(false);
    await expect(shown(/changes? to send|^Offline/)).toBeHidden();
  });

  await test.step('see the event’s stats and the trend', async () => {
    await button(page, 'Event stats').click();
    await expect(button(page, /^Female/)).toContainText('75%');
    await expect(shown(/^1:4$/)).toBeVisible();
    for (let screens = 2; screens > 0; screens--) await button(page, 'Back').click();
    await tab('Stats');
    await expect(button(page, /^Week of Oct 12, 2026.*Attendance 4/)).toBeVisible();
    await expect(button(page, '0 New students')).toBeVisible();
  });

  await test.step('make a smart group and export its report', async () => {
    await tab('Groups');
    await button(page, 'New group').first().click();
    await button(page, /^Smart group/).click();
    await field(page, 'Name').fill('High school, here lately');
    for (const rule of ['Grade', 'Came recently']) {
      await button(page, 'Add a rule').click();
      await page.getByRole('dialog', { name: 'Add a rule' }).getByText(rule, { exact: true }).click();
    }
    await expect(shown('2 of 5')).toBeVisible();
    await button(page, 'Save').click();
    await button(page, 'Report').click();
    await expect(page.getByRole('row').filter({ hasText: 'Meg Hale' })).toContainText('(312) 555-0190');
    await button(page, 'Export').click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, /^Spreadsheet \(CSV\)/).click(),
    ]);
    const rows = (await readFile(await download.path(), 'utf8')).trim().split('\r\n').slice(1);
    expect(rows.map((row) => row.split(',')[0])).toEqual(['Inés Muñoz', 'Meg Hale']);
  });
});
