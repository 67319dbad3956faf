import { screen, waitFor } from 'expo-router/testing-library';
import { signOut } from '@/stores/session';
import { files, printed, shared } from './fakes/files';
import { setSignal } from './fakes/network';
import { allSent, launch, openAs, press, standIn, type } from './support/app';

const server = standIn();

async function camp() {
  const admin = await server.signUp();
  const memberIds = [];
  for (const firstName of ['Ava', 'Ben', 'Cal', 'Dee', 'Zoë'])
    memberIds.push((await admin.call('students.create', { body: { firstName, lastName: '<Reyes>' } })).id);
  const group = await admin.call('groups.create', {
    body: { name: 'Fall camp', type: 'managed', memberIds },
  });
  const addChecklist = () =>
    admin.call('checklists.create', { body: { groupId: group.id, title: 'Permission slip' } });
  const progress = async () => (await admin.call('checklists.list')).items[0]?.items;
  return { admin, group, addChecklist, progress, report: `/report?groupId=${group.id}` };
}

const tick = (name: string) => press(`Permission slip, ${name} <Reyes>`, 'checkbox');

test('Acceptance check 7: ticking 3 of 5 members shows 3/5 done after reopening', async () => {
  const { admin, addChecklist, progress } = await camp();
  const grid = `/checklists/${(await addChecklist()).id}`;
  await openAs(await admin.invite(), grid);
  for (const name of ['Ava', 'Cal', 'Dee']) await tick(name);
  await allSent();

  await launch(grid);
  expect(await screen.findByText('3/5 done')).toBeTruthy();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  expect(screen.queryByRole('button', { name: 'Edit checklist' })).toBeNull();
  expect(await progress()).toMatchObject([{ done: 3, total: 5 }]);
});

test('a checklist made and ticked without a signal reaches the server later', async () => {
  const { admin, group, progress } = await camp();
  await openAs(admin, `/groups/${group.id}?show=checklists`);
  await press('Add checklist');
  await setSignal(false);
  await type('Title', 'Permission slip');
  await press('Save');
  for (const name of ['Ava', 'Ben']) await tick(name);
  expect(await screen.findByRole('button', { name: /^Permission slip: 3 missing/ })).toBeTruthy();
  expect(await progress()).toBeUndefined();

  await setSignal(true);
  await allSent();
  expect(await progress()).toMatchObject([{ text: 'Permission slip', done: 2, total: 5 }]);
});

test('a trip list opened at home is shared without a signal, and its file is gone at the next launch', async () => {
  const { admin, addChecklist, report } = await camp();
  await addChecklist();
  await openAs(admin, report);
  await press(/^Layout:/);
  await press(/^Trip list/, 'radio');
  await screen.findByRole('button', { name: 'Sort by Permission slip' });

  await setSignal(false);
  await launch(report);
  await type('Search this report', 'zoe');
  await screen.findByText('1 of 5 students');
  await press('Export');
  await press(/^Spreadsheet/);
  expect(shared).toEqual([
    {
      uri: 'file:///cache/exports/fall-camp-2026-10-14.csv',
      mimeType: 'text/csv',
      content:
        '\uFEFFName,Permission slip,Grade,Phone,Parent 1 name,Parent 1 phone\r\nZoë <Reyes>,No,,,,\r\n',
    },
  ]);
  expect(files.size).toBe(1);

  // A new process loads the root layout afresh, which `launch` alone does not.
  jest.isolateModules(() => void require('@/app/_layout'));
  expect(files.size).toBe(0);
  await setSignal(true);
  await allSent();
  expect((await admin.call('audit.list')).items).toMatchObject([{ action: 'report', detail: { rows: 1 } }]);
});

test('a checklist’s column leads with its item, which a narrow heading would cut off', async () => {
  const { admin, group } = await camp();
  const { id } = await admin.call('checklists.create', {
    body: { groupId: group.id, title: 'Retreat: Fall', items: ['Paid: $50'] },
  });
  await openAs(admin, `/checklists/${id}`);
  await press('Report on this checklist');
  expect(await screen.findByRole('button', { name: 'Sort by Retreat: Fall: Paid: $50' })).toHaveTextContent(
    /^Paid: \$50/,
  );
});

test('closing the print window is no error, and signing out deletes exports', async () => {
  const { admin, report } = await camp();
  await openAs(admin, report);
  await press('Export');
  await press(/^Print/);
  expect(printed).toMatchObject([
    { orientation: 'landscape', html: expect.stringContaining('Zoë &lt;Reyes&gt;') },
  ]);
  expect(screen.queryByText(/Couldn’t export/)).toBeNull();

  await press('Export');
  await press(/^Spreadsheet/);
  expect(files.size).toBe(1);
  await allSent();
  await signOut();
  await waitFor(() => expect(files.size).toBe(0));
});
