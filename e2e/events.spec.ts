import { openAs } from './support/app';
import { answer, button } from './support/roster';
import { expect, expectAccessible, test } from './support/test';

const TONIGHT = { name: 'Youth night', startAt: '2026-10-15T00:00:00Z', endAt: '2026-10-15T01:30:00Z' };

test('a weekly event in a new series keeps its local time across the clock change', async ({
  page,
  admin,
}) => {
  await openAs(page, admin, '/events');
  await expect(page.getByText('Nothing coming up')).toBeVisible();
  await button(page, 'Add event').first().click();

  await page.getByLabel('Name', { exact: true }).fill('Youth night');
  await page.getByRole('button', { name: /^Series:/ }).click();
  await page.getByRole('searchbox').fill('Wednesdays');
  await button(page, 'Add “Wednesdays”').click();
  await page.getByLabel('Start date').fill('2026-10-21');
  await expect(page.getByLabel('End date')).toHaveValue('2026-10-21');
  await page.getByLabel('Repeat weekly until').fill('2026-11-04');
  await expect(page.getByText('Makes 3 events, as a series.')).toBeVisible();

  await page.getByLabel('End time').fill('18:00');
  await button(page, 'Save').click();
  await expect(page.getByText('The end must be after the start')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('End time').fill('20:30');
  await button(page, 'Save').click();

  await expect(button(page, 'Youth night, Wed, Nov 4, 7:00 PM – 8:30 PM')).toBeVisible();
  await expectAccessible(page);
  await expect.poll(async () => (await admin.call('events.list')).items).toHaveLength(3);
  const [series] = (await admin.call('series.list')).items;
  expect((await admin.call('events.list')).items.map(({ startAt, seriesId }) => [startAt, seriesId])).toEqual(
    [
      ['2026-10-22T00:00:00.000Z', series.id],
      ['2026-10-29T00:00:00.000Z', series.id],
      ['2026-11-05T01:00:00.000Z', series.id],
    ],
  );
});

test('from Home, a new weekly event opens its roll, makes its series, and can be ended early', async ({
  page,
  admin,
}) => {
  const events = async () => (await admin.call('events.list')).items;
  await openAs(page, admin);
  await button(page, /^Take attendance/).click();
  await page.getByLabel('Name', { exact: true }).fill('Youth night');
  await page.getByLabel('Repeat weekly until').fill('2026-11-04');
  await button(page, 'Save').click();
  await expect(page.getByText('0 students here')).toBeVisible();
  await expect.poll(events).toHaveLength(4);
  const [series] = (await admin.call('series.list')).items;
  expect(series.name).toBe('Youth night');
  expect((await events()).map(({ seriesId }) => seriesId)).toEqual(Array(4).fill(series.id));

  const counted = (await events()).find(({ startAt }) => startAt.startsWith('2026-10-29'))!;
  await admin.call('events.update', { params: { id: counted.id }, body: { guests: 3 } });
  await page.reload();
  await button(page, 'Edit event').click();
  await button(page, 'Delete the 2 later events').click();
  await answer(page, 'Delete');
  await expect
    .poll(async () => (await events()).map(({ startAt }) => startAt.slice(0, 10)).sort())
    .toEqual(['2026-10-15', '2026-10-29']);
});

test('editing an event keeps what another phone changed meanwhile, and deleting it asks first', async ({
  page,
  admin,
}) => {
  const { id } = await admin.call('events.create', { body: TONIGHT });
  await openAs(page, admin, '/events');
  await button(page, /^Youth night/).click();
  await button(page, 'Edit event').click();
  await page.getByLabel('Location').fill('The barn');
  await admin.call('events.update', { params: { id }, body: { guests: 4 } });
  await button(page, 'Save').click();
  await expect
    .poll(() => admin.call('events.get', { params: { id } }))
    .toMatchObject({ location: 'The barn', guests: 4 });

  await button(page, 'Edit event').click();
  await page.getByLabel('Note').fill('Never saved');
  await button(page, 'Delete event').click();
  await expect(page.getByText(/Its attendance is deleted too/)).toBeVisible();
  await answer(page, 'Delete');
  await expect(page.getByText('Nothing coming up')).toBeVisible();
  await expect.poll(async () => (await admin.call('events.list')).items).toEqual([]);
});

test('a series is renamed, then deleted without its events', async ({ page, admin }) => {
  const series = await admin.call('series.create', { body: { name: 'Wednesdays' } });
  await admin.call('events.create', { body: { ...TONIGHT, seriesId: series.id } });
  await openAs(page, admin, '/events');
  await button(page, 'Series').click();
  await button(page, 'Rename Wednesdays').click();
  await page.getByRole('textbox').fill('Midweek');
  await answer(page, 'Save');
  await expect.poll(async () => (await admin.call('series.list')).items).toMatchObject([{ name: 'Midweek' }]);
  await expectAccessible(page);

  await button(page, 'Delete Midweek').click();
  await answer(page, 'Delete');
  await expect(page.getByText('No series yet')).toBeVisible();
  await expect.poll(async () => (await admin.call('events.list')).items).toMatchObject([{ seriesId: null }]);
});

test('a volunteer can open the roll but is not offered changes to events', async ({ page, admin }) => {
  await admin.call('events.create', { body: TONIGHT });
  await openAs(page, await admin.invite(), '/events');
  await expect(button(page, /^Youth night/)).toBeVisible();
  await expect(button(page, 'Add event')).toBeHidden();
  await button(page, /^Youth night/).click();
  await expect(button(page, 'Event stats')).toBeVisible();
  await expect(button(page, 'Edit event')).toBeHidden();
});
