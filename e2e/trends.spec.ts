import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { holdEvent, seedAutumn } from '@ymd/backend/testing/autumn';
import { openAs } from './support/app';
import { expect, expectAccessible, test } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });

test('Acceptance check 4: 6 girls, 4 boys and 2 staff show as 60%, 40% and 1:5', async ({ page, admin }) => {
  const students = [];
  for (let n = 0; n < 10; n++) {
    const body = {
      firstName: n < 6 ? 'Girl' : 'Boy',
      lastName: `No. ${n}`,
      gender: n < 6 ? 'female' : 'male',
    } as const;
    students.push(await admin.call('students.create', { body }));
  }
  const id = await holdEvent(admin, '2026-10-14', {
    students,
    staff: [admin.staff, (await admin.invite()).staff],
  });
  await openAs(page, admin, `/events/${id}/stats`);

  await expect(button(page, /^Female/)).toContainText('60%');
  await expect(button(page, /^Male/)).toContainText('40%');
  await expect(page.getByText('1:5', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, '2 Staff').click();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Pat Pastor' })).toBeVisible();
  await button(page, 'Close').click();

  await button(page, /^Male/).click();
  await expect(text(page, /^Boy No/)).toHaveCount(4);
  await expect(text(page, /^Girl No/)).toHaveCount(0);
});

test('an empty ministry is told how to get its first trend', async ({ page, admin }) => {
  await openAs(page, admin, '/stats');
  await expect(button(page, 'Import past attendance')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Go to Events').click();
  await expect(page).toHaveURL(/\/events$/);
});

test('from Stats to a week, to its names, to a saved group', async ({ page, admin }) => {
  const { dev, eli } = await seedAutumn(admin);
  await openAs(page, admin, '/stats');
  await button(page, '4 weeks').click();
  await expect(text(page, 'Attendance averages 2.8, up 38% on the same weeks last year.')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Week of Oct 5, 2026, 1 roll missing, Attendance 2.5, Last year 2$/).click();
  await expect(text(page, '(3 + 2) ÷ 2 = 2.5')).toBeVisible();
  await expect(button(page, /Homecoming week/)).toBeVisible();
  await expect(button(page, /Car wash.*Take roll/)).toBeVisible();
  await expectAccessible(page);

  await expect(button(page, /^Who came/)).toHaveText(/4$/);
  await button(page, /^Who came/).click();
  await expect(text(page, /Example$/)).toHaveText(['Ava Example', 'Ben Example', 'Noor Example']);
  await expect(text(page, 'and 1 unnamed')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, /^Regulars who were absent/).click();
  await button(page, 'Save as group').click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Missed homecoming');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(async () =>
      (await admin.call('groups.list')).items.map(({ name, type, memberIds }) => [
        name,
        type,
        memberIds.sort(),
      ]),
    )
    .toEqual([['Missed homecoming', 'managed', [dev!.id, eli!.id].sort()]]);
});

test('three taps from Home say which grade is slipping, and one more says who', async ({ page, admin }) => {
  await seedAutumn(admin);
  await openAs(page, admin);
  await page.getByRole('tab', { name: 'Stats' }).click();
  await button(page, '4 weeks').click();
  await page.getByRole('radio', { name: 'Breakdown' }).click();
  const steepest = button(page, /^Grade \d+/).first();
  await expect(steepest).toHaveText(/Grade 9.*0, was 2.*Down 2/);
  await expectAccessible(page);

  await steepest.click();
  await page.getByRole('radio', { name: 'Stopped coming' }).click();
  await expect(text(page, /Example$/)).toHaveText(['Dev Example', 'Eli Example']);
});

test('the choice outlasts a reload, and the last figures outlast the signal', async ({
  page,
  admin,
  context,
}) => {
  await seedAutumn(admin);
  await openAs(page, admin, '/stats');
  await button(page, '4 weeks').click();
  await button(page, 'All events').click();
  await page.getByRole('radio', { name: 'Wednesday Night' }).click();
  const sentence = text(page, 'Wednesday Night averages 3, up 50% on the same weeks last year.');
  await expect(sentence).toBeVisible();
  await page.reload();
  await expect(sentence).toBeVisible();

  await context.setOffline(true);
  await expect(text(page, /^Last updated Wed, Oct 14, 12:0/)).toBeVisible();
  await expect(sentence).toBeVisible();
});

test('dragging across ten years moves the cursor and leaves the chart alone', async ({ page, admin }) => {
  await seedAutumn(admin);
  await openAs(page, admin, '/stats');
  await button(page, 'More ranges').click();
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await page.getByLabel('From', { exact: true }).fill('2016-01-01');
  await button(page, 'Show these dates').click();
  await expect(page.getByRole('alert')).toHaveText('Choose a range of at most 10 years');
  await page.getByLabel('From', { exact: true }).fill('2016-10-31');
  await button(page, 'Show these dates').click();
  await expect(text(page, 'Oct 31, 2016 – Oct 18, 2026')).toBeVisible();

  const chart = page.getByRole('img', { name: /Chart of Attendance/ });
  await chart.hover();
  const changes = await chart.locator('svg').evaluateHandle((svg) => {
    const seen: unknown[] = [];
    new MutationObserver((records) => seen.push(...records)).observe(svg, {
      subtree: true,
      attributes: true,
      childList: true,
    });
    return seen;
  });
  const { x, y, width } = (await chart.boundingBox())!;
  await page.mouse.move(x + width - 2, y + 50);
  await page.mouse.down();
  await page.mouse.move(x + 2, y + 50, { steps: 40 });
  await page.mouse.up();
  await expect(button(page, 'Week of Oct 31, 2016, Attendance no figure')).toBeVisible();
  expect(await changes.evaluate((seen) => seen.length)).toBe(0);

  await button(page, 'Attendance as a table').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Week of Sep 14, 2026, Attendance 4/ })
    .click();
  await expect(text(page, '4 ÷ 1 = 4')).toBeVisible();
});

test('the summary prints on one page with no student names, and its weeks download', async ({
  page,
  server,
  context,
}) => {
  const admin = await server.signUp({ ministryName: 'St. <b>Mark</b> & Co' });
  await seedAutumn(admin, '<img src=x> Night');
  // Seven series in all. These meet in this unfinished week, so they change no average.
  for (const name of ['A', 'B', 'C', 'D', 'E'])
    await holdEvent(admin, '2026-10-13', {
      seriesId: (await admin.call('series.create', { body: { name } })).id,
      guests: 1,
    });
  await openAs(page, admin, '/stats');
  await button(page, '4 weeks').click();
  await button(page, 'Leadership summary').click();
  await expect(text(page, /^Attendance averages 2.8/)).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await button(page, 'Weekly CSV').click();
  expect((await readFile(await (await download).path(), 'utf8')).split('\r\n').slice(3)).toEqual([
    '2026-10-05,2.5,2,5,2,1,3,0,3,No',
    '2026-10-12,1,,5,5,0,0,0,,Yes',
    '',
  ]);

  // The frame is taken away as soon as it has printed.
  const printed = await page.evaluateHandle(() => {
    const pages: string[] = [];
    new MutationObserver((records) => {
      for (const node of records.flatMap((record) => [...record.addedNodes]))
        if (node instanceof HTMLIFrameElement) pages.push(node.srcdoc);
    }).observe(document.body, { childList: true });
    return pages;
  });
  await button(page, 'Print').click();
  await expect.poll(() => printed.jsonValue()).toHaveLength(1);
  const paper = await context.newPage();
  await paper.setContent((await printed.jsonValue())[0]!);
  await expect(paper.getByRole('heading', { level: 1 })).toHaveText('St. <b>Mark</b> & Co');
  await expect(
    paper.getByRole('row', { name: '<img src=x> Night 3 3 4 (now down 25%) 2 (now up 50%)' }),
  ).toBeVisible();
  await expect(paper.getByRole('row', { name: 'Events with no roll, left out 1' })).toBeVisible();
  await expect(paper.locator('body')).not.toContainText('Example');
  expect((await paper.pdf()).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('a quarter’s summary is one tap away, and each of its figures opens what is behind it', async ({
  page,
  admin,
}) => {
  await seedAutumn(admin);
  await openAs(page, admin, '/stats/summary');
  await button(page, /^Events with no roll/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Week of Oct 5/ })
    .click();
  await expect(button(page, /Car wash.*Take roll/)).toBeVisible();
  await button(page, /^Back$/).click();

  await button(page, 'Last quarter').click();
  await expect(text(page, 'Jul 1 – Sep 30, 2026')).toBeVisible();
  await button(page, /^Wednesday Night/).click();
  await expect(page.getByRole('heading', { name: 'Wednesday Night: Who came' })).toBeVisible();
  await expect(button(page, /^Dev Example/)).toBeVisible();
  await button(page, /^Back$/).click();

  await button(page, /^Staff ratio/).click();
  await page.getByRole('dialog').getByRole('button', { name: /staff/ }).first().click();
  await expect(page).toHaveURL(/events\/.+\/stats/);
});

test('Home, a student and a group each show their own trend', async ({ page, admin }) => {
  const { ava, dev, noor } = await seedAutumn(admin);
  const memberIds = [ava!.id, dev!.id];
  const group = await admin.call('groups.create', { body: { name: 'Band', type: 'managed', memberIds } });

  await openAs(page, admin);
  await button(page, /^Attendance averages 3.4.* Open Stats$/).click();
  await expect(page.getByRole('img', { name: /Chart of Staff ratio/ })).toBeVisible();

  await openAs(page, admin, `/students/${noor!.id}`);
  await expect(text(page, 'Came to 3 of the last 4 events')).toBeVisible();
  await expect(text(page, '75%')).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'Last 52 weeks: came in 3 of the 3 with a roll' }),
  ).toBeVisible();

  await openAs(page, admin, `/groups/${group.id}`);
  await page.getByRole('radio', { name: 'Trend' }).click();
  await expect(text(page, /^Attendance averages 1.5/)).toBeVisible();
  await button(page, 'Open Stats').click();
  await expect(text(page, /^Band averages 1.5/)).toBeVisible();
  await expect(text(page, /leaves guests out/)).toBeVisible();
});
