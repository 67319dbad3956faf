import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { holdEvent } from '@ymd/backend/testing/autumn';
import type { Member } from '@ymd/backend/testing/client';
import { DAY_MS } from '@ymd/core/calendar/days';
import { STUDENT_DEFAULTS } from '@ymd/core/contract/roster';
import { openAs } from './support/app';
import { answer, button } from './support/roster';
import { expect, expectAccessible, test } from './support/test';

const AWKWARD = '=1+1, "<b>hi</b>"\n🎉';

async function seniors(admin: Member) {
  const createdAt = '2026-01-01T18:00:00Z';
  const add = (body: any) => admin.call('students.create', { body: { createdAt, ...body } });
  const ava = await add({ firstName: 'Ava', lastName: 'Diaz', grade: 10, phone: '2025550101' });
  const ben = await add({ firstName: 'Ben', lastName: 'Ott', grade: 9 });
  const zoe = await add({
    firstName: 'Zoë',
    lastName: 'Diaz',
    grade: 12,
    phone: '2025550123',
    notes: AWKWARD,
  });
  await admin.call('parents.create', {
    body: { firstName: 'Ana', lastName: 'Diaz', phone: '2025550188', studentIds: [ava.id, zoe.id] },
  });
  await admin.call('contacts.create', {
    body: { studentIds: [ava.id, ben.id], channel: 'text', createdAt: '2026-10-01T18:00:00Z' },
  });
  for (const [date, present] of [
    ['2026-09-02', [ava, ben]],
    ['2026-10-07', [ava, zoe]],
  ] as const) {
    const { id } = await admin.call('events.create', {
      body: { name: 'Youth night', startAt: `${date}T23:00:00Z`, endAt: `${date}T23:59:00Z` },
    });
    const marks = present.map((student) => ({
      personId: student.id,
      personType: 'student' as const,
      present: true,
    }));
    await admin.call('attendance.mark', { params: { id }, body: { marks } });
  }
  const group = await admin.call('groups.create', {
    body: { name: 'High school', type: 'managed', memberIds: [ava.id, ben.id, zoe.id] },
  });
  return { group, path: `/report?groupId=${group.id}` };
}

const row = (page: Page, name: string) => page.getByRole('row').filter({ hasText: name });

const eventsOnScreen = (page: Page) => page.getByRole('columnheader').filter({ hasText: /^\w{3} \d/ });

/** From the top down. Rows are recycled, so their order in the page says nothing. */
const namesOnScreen = (page: Page) =>
  page
    .getByRole('checkbox', { name: /^Select (?!all)/ })
    .evaluateAll((boxes) =>
      boxes
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((box) => box.ariaLabel!.replace('Select ', '')),
    );

async function chooseLayout(page: Page, name: string) {
  await page.getByRole('button', { name: /^Layout:/ }).click();
  await page.getByRole('radio', { name }).click();
}

async function exportedCsv(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Spreadsheet (CSV)' }).click();
  expect((await download).suggestedFilename()).toBe('high-school-2026-10-14.csv');
  return readFile(await (await download).path(), 'utf8');
}

test('the CSV holds the rows, columns and order on screen, and the layout is there next time', async ({
  page,
  admin,
}) => {
  const { group } = await seniors(admin);
  await openAs(page, admin, `/groups/${group.id}`);
  await button(page, 'Report').click();
  await expect(row(page, 'Ava Diaz')).toContainText('(202) 555-0188');
  await expectAccessible(page);

  await button(page, 'Columns').click();
  for (const name of ['Remove School', 'Remove Email', 'Remove Parents', 'Add Notes', 'Move Grade up'])
    await button(page, name).click();
  await expectAccessible(page);
  await button(page, 'Save layout').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bus list');
  await button(page, 'Save').click();
  await expect(page.getByRole('columnheader')).toHaveText(['Name', 'Grade', 'Phone', 'Notes', 'Contact']);

  await button(page, 'Sort by Grade').click();
  await expect.poll(() => namesOnScreen(page)).toEqual(['Ben Ott', 'Ava Diaz', 'Zoë Diaz']);
  await button(page, 'Grade, sorted lowest first').click();
  await page.getByRole('searchbox', { name: 'Search this report' }).fill('diaz');
  await expect.poll(() => namesOnScreen(page)).toEqual(['Zoë Diaz', 'Ava Diaz']);

  await button(page, 'Export').click();
  expect(await exportedCsv(page)).toBe(
    `\uFEFFName,Grade,Phone,Notes\r\nZoë Diaz,12,(202) 555-0123,"'=1+1, ""<b>hi</b>""\n🎉"\r\nAva Diaz,10,(202) 555-0101,\r\n`,
  );
  await expect
    .poll(async () => (await admin.call('audit.list')).items)
    .toMatchObject([{ action: 'report', subjectId: group.id, detail: { rows: 2, columns: 4 } }]);
  expect((await admin.call('layouts.list')).items).toMatchObject([
    { name: 'Bus list', fields: ['name', 'grade', 'phone', 'notes'] },
  ]);

  await page.reload();
  await expect(button(page, 'Layout: Bus list')).toBeVisible();
  await expect(row(page, 'Zoë Diaz')).toContainText('<b>hi</b>');
});

test('the grid follows the range, and a total opens its names, which have a report of their own', async ({
  page,
  admin,
}) => {
  await openAs(page, admin, (await seniors(admin)).path);
  await chooseLayout(page, 'Attendance grid');
  await expect(row(page, 'Ben Ott').getByRole('img', { name: 'Present' })).toHaveCount(1);
  await button(page, 'Last 12 weeks').click();
  await page.getByRole('radio', { name: 'Last 4 weeks' }).click();
  await expect(row(page, 'Ben Ott').getByRole('img', { name: 'Present' })).toHaveCount(0);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Youth night, Oct 7, 2026: 2' }).click();
  await button(page, 'Report').click();
  await expect.poll(() => namesOnScreen(page)).toEqual(['Ava Diaz', 'Zoë Diaz']);
});

test('a series narrows the grid, and is offered only while a column depends on it', async ({
  page,
  admin,
}) => {
  const { group, path } = await seniors(admin);
  const { id: seriesId } = await admin.call('series.create', { body: { name: 'Sunday Class' } });
  await holdEvent(admin, '2026-10-11', { seriesId, students: group.memberIds.map((id) => ({ id })) });
  await openAs(page, admin, path);
  await expect(row(page, 'Ava Diaz')).toBeVisible();
  await expect(button(page, 'All events')).toHaveCount(0);

  await chooseLayout(page, 'Attendance grid');
  await expect(eventsOnScreen(page)).toHaveText([/^Oct 11/, /^Oct 7/, /^Sep 2/]);
  await button(page, 'All events').click();
  await answer(page, 'Sunday Class', 'radio');
  await expect(eventsOnScreen(page)).toHaveText([/^Oct 11/]);
  await expect(row(page, 'Ben Ott')).toContainText('100%');
  await expect(button(page, 'Sunday Class')).toHaveAttribute('aria-pressed', 'true');
});

test('chosen dates limit the grid and its CSV, and reversed ones are refused', async ({ page, admin }) => {
  await openAs(page, admin, (await seniors(admin)).path);
  await chooseLayout(page, 'Attendance grid');
  await button(page, 'Last 12 weeks').click();
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await page.getByLabel('From', { exact: true }).fill('2026-09-02');
  await page.getByLabel('To', { exact: true }).fill('2026-09-01');
  await button(page, 'Show these dates').click();
  await expect(page.getByRole('alert')).toHaveText('The end date cannot be before the start date');

  await page.getByLabel('To', { exact: true }).fill('2026-10-06');
  await answer(page, 'Show these dates');
  await expect(button(page, 'Sep 2 – Oct 6, 2026')).toBeVisible();
  await expect(eventsOnScreen(page)).toHaveText([/^Sep 2/]);
  await button(page, 'Export').click();
  expect((await exportedCsv(page)).split('\r\n')[0]).toBe(
    '\uFEFFName,Attendance rate,2026-09-02 Youth night,Times attended',
  );
});

test('deleting a saved layout asks first, and the report goes back to the contact sheet', async ({
  page,
  admin,
}) => {
  const { path } = await seniors(admin);
  await admin.call('layouts.create', { body: { name: 'Bus list', fields: ['name', 'grade'] } });
  const saved = async () => (await admin.call('layouts.list')).items;
  const askToDelete = async () => {
    await button(page, 'Columns').click();
    await button(page, 'Delete “Bus list”').click();
    await expect(page.getByRole('dialog')).toHaveText([/^Delete “Bus list”\?/]);
  };
  await openAs(page, admin, path);
  await chooseLayout(page, 'Bus list');
  await askToDelete();
  await answer(page, 'Cancel');
  await expect(button(page, 'Layout: Bus list')).toBeVisible();
  expect(await saved()).toHaveLength(1);

  await askToDelete();
  await answer(page, 'Delete');
  await expect(button(page, 'Layout: Contact sheet')).toBeVisible();
  await expect(row(page, 'Ava Diaz')).toContainText('(202) 555-0188');
  await expect.poll(saved).toEqual([]);
});

test('a follow-up shows who came back, and selected rows can be exported or texted', async ({
  page,
  admin,
}) => {
  await openAs(page, admin, (await seniors(admin)).path);
  await chooseLayout(page, 'Follow-up');
  await expect(row(page, 'Ava Diaz')).toContainText('Oct 1, 2026YesPat Pastor');
  await expect(row(page, 'Ben Ott')).toContainText('Oct 1, 2026NoPat Pastor');

  await button(page, 'Call Ava Diaz').click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /Diaz/ })).toHaveText([
    /Ava Diaz/,
    /Ana Diaz/,
  ]);
  await button(page, 'Close').click();

  await page.getByRole('checkbox', { name: 'Select Zoë Diaz' }).click();
  await button(page, 'Export').click();
  await page.getByRole('radio', { name: '1 selected' }).click();
  expect((await exportedCsv(page)).split('\r\n').slice(1)).toEqual(['Zoë Diaz,,,,2026-10-07,0,', '']);
  await button(page, 'Text 1').click();
  await expect(page).toHaveURL(/compose/);
  await expect(page.getByText(/1 number/).first()).toBeVisible();
});

test('the printed page shows what people typed as text, under the app’s content policy', async ({
  page,
  admin,
}) => {
  await openAs(page, admin, (await seniors(admin)).path);
  await button(page, 'Columns').click();
  await button(page, 'Add Notes').click();
  await button(page, 'Done').click();
  await expect(row(page, 'Zoë Diaz')).toContainText('🎉');

  // A headless browser has no print window, so the frame is read at the moment it would open.
  await page.evaluate(() => {
    const read = ({ target }: Event) => {
      const frame = (target as HTMLIFrameElement).contentWindow;
      if (!frame) return;
      frame.print = () => {
        const table = frame.document.querySelector('table')!;
        Object.assign(window, {
          printed: {
            text: frame.document.body.textContent,
            borders: frame.getComputedStyle(table).borderCollapse,
          },
        });
      };
    };
    document.addEventListener('load', read, true);
  });
  await button(page, 'Export').click();
  await page.getByRole('button', { name: /^Print/ }).click();
  await expect
    .poll(() => page.evaluate(() => (window as any).printed))
    .toEqual({ text: expect.stringContaining(AWKWARD), borders: 'collapse' });
});

test('someone who does not manage groups gets no report', async ({ page, admin }) => {
  const { path } = await seniors(admin);
  await openAs(page, await admin.invite({ permissions: { sendTexts: true } }), path);
  await expect(page.getByText('Not allowed')).toBeVisible();
});

test('5,000 students by 60 columns mount only the rows in view, beside names that stay put', async ({
  page,
  server,
  admin,
}) => {
  const students = await server.server.stores.write(admin.staff.ministryId, (store) =>
    store.students.createMany(
      Array.from({ length: 5000 }, (_, at) => ({
        ...STUDENT_DEFAULTS,
        firstName: 'Student',
        lastName: String(10_001 + at),
      })),
    ),
  );
  for (let night = 0; night < 57; night++) {
    const start = Date.parse('2026-10-13T23:00:00Z') - night * DAY_MS;
    const { id } = await admin.call('events.create', {
      body: {
        name: 'Club',
        startAt: new Date(start).toISOString(),
        endAt: new Date(start + 60_000).toISOString(),
      },
    });
    await admin.call('attendance.mark', {
      params: { id },
      body: { marks: [{ personId: students[night]!.id, personType: 'student', present: true }] },
    });
  }
  const rules = [{ field: 'gender', op: 'eq', value: 'unspecified' }] as any;
  const group = await admin.call('groups.create', { body: { name: 'Everyone', type: 'smart', rules } });
  await openAs(page, admin, `/report?groupId=${group.id}`);
  await chooseLayout(page, 'Attendance grid');
  await expect(button(page, 'Sort by Attendance rate')).toBeVisible();
  await expect(page.getByText('5,000 students')).toBeVisible();
  await expect(button(page, 'Sort by Club, Oct 13, 2026')).toBeInViewport();
  expect(await page.getByRole('row').count()).toBeLessThan(40);

  await row(page, 'Student 10001').hover();
  await expect(async () => {
    await page.mouse.wheel(10_000, 0);
    await page.mouse.wheel(0, 1_000_000);
    await expect(button(page, 'Student 15000')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await expect(button(page, 'Sort by Club, Aug 18, 2026')).toBeInViewport();
  expect(await page.getByRole('row').count()).toBeLessThan(40);
});
