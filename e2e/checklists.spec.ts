import type { Member } from '@ymd/backend/testing/client';
import { openAs } from './support/app';
import { answer } from './support/roster';
import { expect, expectAccessible, test } from './support/test';

async function camp(admin: Member) {
  const memberIds = [];
  for (const [at, firstName] of ['Ava', 'Ben', 'Cal', 'Dee', 'Eli'].entries()) {
    const body = { firstName, lastName: 'Reyes', phone: `202555010${at}` };
    memberIds.push((await admin.call('students.create', { body })).id);
  }
  return admin.call('groups.create', { body: { name: 'Fall camp', type: 'managed', memberIds } });
}

const progress = async (admin: Member) =>
  (await admin.call('checklists.list')).items.flatMap(({ items }) =>
    items.map(({ text, done, total }) => `${text} ${done}/${total}`),
  );

test('Acceptance check 7: ticking 3 of 5 members shows 3/5 done after reopening', async ({ page, admin }) => {
  const group = await camp(admin);
  await openAs(page, admin, `/groups/${group.id}?show=checklists`);
  await page.getByRole('button', { name: 'Add checklist' }).click();
  await page.getByLabel('Title').fill('Permission slip');
  await page.getByRole('button', { name: 'Save' }).click();

  for (const name of ['Ava', 'Cal', 'Eli'])
    await page.getByRole('checkbox', { name: `Permission slip, ${name} Reyes` }).click();
  await expect.poll(() => progress(admin)).toEqual(['Permission slip 3/5']);

  await page.reload();
  await expect(page.getByRole('table').getByText('3/5 done')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Permission slip: 2 missing' }).click();
  await expect(page.getByRole('heading', { name: 'Permission slip: missing' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^\w+ Reyes/ })).toHaveText([/Ben Reyes/, /Dee Reyes/]);
  await page.getByRole('radio', { name: 'Done (3)' }).click();
  await expect(page.getByRole('button', { name: /^\w+ Reyes/ })).toHaveCount(3);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Report on this checklist' }).click();
  await page.getByRole('button', { name: 'Permission slip: 3/5. Show names' }).click();
  await page.getByRole('radio', { name: 'No (2)' }).click();
  await expect(page.getByRole('button', { name: /Reyes/ })).toHaveText([/Ben Reyes/, /Dee Reyes/]);
});

test('ticks stay with their item when items are renamed, reordered and removed', async ({ page, admin }) => {
  const group = await camp(admin);
  await admin.call('checklists.create', {
    body: { groupId: group.id, title: 'Forms', items: ['Slip', 'Paid', 'Shirt'] },
  });
  await openAs(page, admin, `/groups/${group.id}?show=checklists`);
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  await button('Tick Forms').click();
  for (const name of ['Slip, Ava', 'Slip, Ben', 'Shirt, Ava'])
    await page.getByRole('checkbox', { name }).click();

  await button('Edit checklist').click();
  await page.getByLabel('Item 1', { exact: true }).fill('Waiver');
  await button('Move Waiver down').click();
  await button('Remove Shirt').click();
  await expect(page.getByText('Its tick goes with it when you save.')).toBeVisible();
  await button('Remove').click();
  await button('Add item').click();
  await page.keyboard.type('Bus');
  await expectAccessible(page);
  await button('Back').click();
  await answer(page, 'Keep editing');
  await button('Save').click();
  await expect(page.getByRole('columnheader')).toHaveText(['Name', 'Paid', 'Waiver', 'Bus']);
  await expect.poll(() => progress(admin)).toEqual(['Paid 0/5', 'Waiver 2/5', 'Bus 0/5']);

  await button('Edit checklist').click();
  await button('Delete checklist').click();
  await button('Delete').click();
  await expect(page.getByText('No checklists yet')).toBeVisible();
  await expect.poll(() => progress(admin)).toEqual([]);
});

test('an item that a smart group’s rule names cannot be removed, and the edit is kept', async ({
  page,
  admin,
}) => {
  const group = await camp(admin);
  const { id, items } = await admin.call('checklists.create', {
    body: { groupId: group.id, title: 'Forms', items: ['Slip', 'Paid'] },
  });
  const rules = [{ field: 'checklistItem', op: 'neq', value: items[0]!.id }] as any;
  await admin.call('groups.create', { body: { name: 'No slip yet', type: 'smart', rules } });
  await openAs(page, admin, `/checklists/${id}`);
  await expect(page.getByText('Fall camp')).toBeVisible();
  await page.getByRole('button', { name: 'Edit checklist' }).click();
  await page.getByRole('button', { name: 'Remove Slip' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/“No slip yet” use this checklist item/)).toBeVisible();
  await expect(page.getByLabel('Item 1', { exact: true })).toHaveValue('Paid');
  expect(await progress(admin)).toEqual(['Slip 0/5', 'Paid 0/5']);
});
