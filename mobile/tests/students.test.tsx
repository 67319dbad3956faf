import { screen } from 'expo-router/testing-library';
import { filtersAsRules, NO_FILTERS } from '@/lib/studentFilters';
import { pickDateTime } from './fakes/dateTimePicker';
import { allSent, openAs, press, standIn, type } from './support/app';

const server = standIn();

test("Acceptance check 3: a future birth date from the phone's picker blocks the save", async () => {
  const admin = await server.signUp();
  await openAs(admin, '/students/new');
  await type('First name', 'Ava');
  await type('Last name', 'Diaz');
  await press(/^Birth date/);
  await pickDateTime(new Date(2027, 0, 1));
  await press('Save');
  expect(await screen.findByText('Birth date cannot be in the future')).toBeTruthy();

  await press('Clear Birth date');
  await press(/^Grade/);
  await press('Grade 9', 'radio');
  await press('Save');
  expect(await screen.findByText('Details')).toBeTruthy();
  await allSent();
  expect((await admin.call('students.list')).items).toMatchObject([
    { firstName: 'Ava', grade: 9, birthDate: null },
  ]);
});

test('Home leads to the roster, where a search finds a student by either name', async () => {
  const admin = await server.signUp();
  await admin.call('students.create', {
    body: { firstName: 'Robert', preferredName: 'Bo', lastName: 'Ott' },
  });
  await admin.call('students.create', { body: { firstName: 'Ava', lastName: 'Diaz' } });
  await openAs(admin);
  await press('2 Students');
  await type('Search students', 'robert');
  expect(await screen.findByText('1 student')).toBeTruthy();
  expect(screen.getByText('Bo Ott')).toBeTruthy();
});

test('filters become rules only when a smart group would hold the same students', () => {
  const rules = (filters: object) => filtersAsRules({ ...NO_FILTERS, ...filters }, 'me');
  expect(rules({ grades: [null], mine: true })).toEqual([
    { field: 'missing', op: 'eq', value: 'grade' },
    { field: 'connectedTo', op: 'eq', value: 'me' },
  ]);
  expect(rules({ grades: [9, null] })).toBeNull();
  expect(rules({ grades: [9], archived: true })).toBeNull();
  expect(rules({})).toBeNull();
});
