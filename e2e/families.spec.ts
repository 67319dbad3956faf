import { openAs } from './support/app';
import { addStudent, answer, button, field } from './support/roster';
import { expect, expectAccessible, test } from './support/test';

test('a parent is added, linked to siblings, unlinked from one and deleted', async ({ page, admin }) => {
  const ava = await addStudent(admin, 'Ava Diaz');
  await addStudent(admin, 'Zoë Diaz');
  await addStudent(admin, 'Ben Ott');
  const parents = async () => (await admin.call('parents.list')).items;
  await openAs(page, admin, '/more');
  await expectAccessible(page);
  await button(page, 'Parents').click();
  await button(page, 'Add parent').first().click();
  await field(page, 'First name').fill('Ana');
  await field(page, 'Last name').fill('Reyes');
  await field(page, 'Relation').fill('Mother');
  await field(page, 'Phone').fill('2025550188');
  await button(page, 'Link students').click();
  await page.getByRole('searchbox').fill('diaz');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await button(page, 'Select all').click();
  await expectAccessible(page);
  await answer(page, 'Done');
  await button(page, 'Save').click();

  await page.getByRole('searchbox').fill('zoe');
  await button(page, 'Ana Reyes, Mother · (202) 555-0188, Ava Diaz, Zoë Diaz').click();
  await button(page, 'Unlink Zoë Diaz').click();
  await button(page, 'Save').click();
  await expect.poll(parents).toMatchObject([{ phone: '+12025550188', studentIds: [ava.id] }]);

  await page.getByRole('searchbox').fill('');
  await button(page, /^Ana Reyes/).click();
  await button(page, 'Delete parent').click();
  await answer(page, 'Delete');
  await expect(page.getByText('No parents yet')).toBeVisible();
  await expect.poll(parents).toEqual([]);
});

test("a student's form swaps one parent for another", async ({ page, admin }) => {
  const { id } = await addStudent(admin, 'Ava Diaz');
  const add = (firstName: string, studentIds: string[]) =>
    admin.call('parents.create', { body: { firstName, lastName: 'Diaz', studentIds } });
  const [wrong, right] = [await add('Wendy', [id]), await add('Rosa', [])];
  const childrenOf = async (parent: { id: string }) =>
    (await admin.call('parents.get', { params: { id: parent.id } })).studentIds;

  await openAs(page, admin, `/students/${id}/edit`);
  await button(page, 'Unlink Wendy Diaz').click();
  await button(page, 'Link an existing parent').click();
  await answer(page, 'Rosa Diaz', 'radio');
  await button(page, 'Save').click();
  await expect.poll(async () => [await childrenOf(wrong), await childrenOf(right)]).toEqual([[], [id]]);
});

test('schools are added, renamed and deleted, and each opens its names', async ({ page, admin }) => {
  const north = await admin.call('schools.create', { body: { name: 'North High' } });
  const ava = await addStudent(admin, 'Ava Diaz', { schoolId: north.id });
  await openAs(page, admin, '/schools');
  await button(page, 'North High, 1 student').click();
  await expect(button(page, /^Ava Diaz/)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Add school').click();
  await field(page, 'Name').fill('north high');
  await button(page, 'Save').click();
  await expect(page.getByText('There is already a school with that name')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Name').fill('Suoth High');
  await answer(page, 'Save');
  await button(page, 'Rename Suoth High').click();
  await field(page, 'Name').fill('South High');
  await answer(page, 'Save');

  await button(page, 'Delete North High').click();
  await expect(page.getByText('1 student will be left with no school.')).toBeVisible();
  await answer(page, 'Delete');
  await expect
    .poll(async () => (await admin.call('schools.list')).items)
    .toMatchObject([{ name: 'South High' }]);
  expect(await admin.call('students.get', { params: { id: ava.id } })).toMatchObject({ schoolId: null });
});
