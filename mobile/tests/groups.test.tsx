import type { Member } from '@ymd/backend/testing/client';
import type { Rule } from '@ymd/core/contract/groups';
import { byId } from '@ymd/core/memo';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { memberOrders, sortMembers } from '@/components/groups/memberOrders';
import { listKey } from '@/lib/queryKeys';
import { account } from '@/stores/session';
import { setSignal } from './fakes/network';
import { allSent, openAs, press, standIn, type } from './support/app';

const server = standIn();
const NINTH_UP: Rule = { field: 'grade', op: 'gte', value: 9 };

async function ministry() {
  const admin = await server.signUp();
  const add = (firstName: string, lastName: string, grade: number) =>
    admin.call('students.create', { body: { firstName, lastName, grade } });
  const [ava, cal] = [await add('Ava', 'Young', 9), await add('Cal', 'Adams', 11)];
  await add('Ben', 'Reyes', 8);
  return { admin, ava, cal, older: await smart(admin, 'Older', [NINTH_UP]) };
}

const smart = (admin: Member, name: string, rules: Rule[]) =>
  admin.call('groups.create', { body: { name, type: 'smart', rules } });
const savedGroups = async (admin: Member) => (await admin.call('groups.list')).items;

test('the editor says in words what is wrong, and saves once it is put right', async () => {
  const { admin } = await ministry();
  await openAs(admin, '/groups/new');
  await press(/^Smart group/);
  await type('Name', 'Sixteen');
  await press('Save');
  expect(await screen.findAllByText('Add at least one rule')).not.toHaveLength(0);

  await press('Add a rule');
  await press(/^Age/);
  await press(/Change the value of rule 1/);
  await type('Another number', '200');
  await press('Use');
  await screen.findByText('Enter a number from 0 to 120');
  await type('Another number', '19');
  await press('Use');
  await screen.findByText('3 left out: no birth date');
  await press('Save');
  await waitFor(async () =>
    expect((await savedGroups(admin))[1]?.rules).toEqual([{ field: 'age', op: 'gte', value: 19 }]),
  );
});

test('a group that another builds on cannot be deleted, and is not offered the other', async () => {
  const { admin, older } = await ministry();
  await smart(admin, 'Helpers', [{ field: 'inGroup', op: 'eq', value: older.id }]);
  await openAs(admin, `/groups/${older.id}`);
  await press('More actions');
  await screen.findByText(/The rules of “Helpers” use this group/);
  expect(screen.getByRole('button', { name: 'Delete group' })).toBeDisabled();
  await press('Close');

  await press('Edit rules');
  await press('Add a rule');
  expect(await screen.findByRole('button', { name: /^Another group/ })).toBeDisabled();
});

test('a volunteer can ask why through nested groups, but cannot edit', async () => {
  const { admin, older } = await ministry();
  const { id } = await smart(admin, 'Younger', [{ field: 'inGroup', op: 'neq', value: older.id }]);
  await openAs(await admin.invite(), `/groups/${id}`);
  await press('Why is Ben Reyes in this group?');
  await screen.findByText('Passed · Not in Older');
  await press('Why not in Older?');
  await screen.findByText('Failed · Grade 8');
  expect(screen.queryByRole('button', { name: 'Edit rules' })).toBeNull();
});

test('all members are copied into a managed group, whatever the search shows', async () => {
  const { admin, older, ava, cal } = await ministry();
  const names = () => screen.getAllByText(/^(Ava Young|Cal Adams)$/).map(({ props }) => props.children);
  await openAs(admin, `/groups/${older.id}`);
  await type('Search members', 'you');
  await waitFor(() => expect(names()).toEqual(['Ava Young']));

  await press('More actions');
  await press(/^Copy to a managed group/);
  await press('Copy');
  await screen.findByText('Managed group · 2 members');
  await allSent();
  expect((await savedGroups(admin))[1]).toMatchObject({
    name: 'Older, Oct 14',
    memberIds: [ava.id, cal.id].sort(),
  });
});

test('without a signal, a group never opened shows its last members and their time', async () => {
  const { admin, older, ava } = await ministry();
  await openAs(admin, '/groups');
  await waitFor(() =>
    expect(account().queryClient.getQueryData(listKey('groupMembers.list', older.id))).toBeDefined(),
  );
  server.faults.inject('drop', { times: Infinity });
  await act(async () => setSignal(false));

  await press(/^Older, 2 members/);
  await screen.findByRole('button', { name: 'Cal Adams, Grade 11' });
  await screen.findByText(/^Last updated /);
  await act(async () => router.push(`/students/${ava.id}`));
  expect(await screen.findByRole('button', { name: /^Older/ })).toHaveTextContent(/Older\s*Grade 9/);
});

test('members can be sorted by a figure that the rules compare, with unknowns last', async () => {
  const { admin } = await ministry();
  await admin.call('students.create', {
    body: { firstName: 'Dee', lastName: 'Ávila', birthDate: '2010-01-01' },
  });
  await admin.call('students.create', {
    body: { firstName: 'Eli', lastName: 'Zane', birthDate: '2013-01-01' },
  });
  const rules: Rule[] = [{ field: 'age', op: 'gte', value: 12 }, NINTH_UP];
  const matches = byId((await admin.call('groups.preview', { body: { match: 'any', rules } })).items);
  const students = (await admin.call('students.list')).items.filter(({ id }) => matches.has(id));
  const sorted = memberOrders(rules).map(({ value, label }) => [
    label,
    sortMembers(students, value, matches)
      .map(({ firstName }) => firstName)
      .join(' '),
  ]);
  expect(Object.fromEntries(sorted)).toEqual({
    'First name': 'Ava Cal Dee Eli',
    'Last name': 'Cal Dee Ava Eli',
    Grade: 'Ava Cal Dee Eli',
    'Age, high to low': 'Dee Eli Ava Cal',
    'Age, low to high': 'Eli Dee Ava Cal',
  });
});
