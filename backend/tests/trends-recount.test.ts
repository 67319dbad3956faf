import { GENDERS } from '@ymd/core/contract/values';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { signUp } from '../testing/client';
import { plus, readRows } from './recount';
import { checkEventsAndStudents, checkTrend } from './recountChecks';
import { addStudent, mark, useServer } from './support';

const api = useServer();
const HOUR = 3_600_000;
const STUDENTS = 8;

/** Each "now" is just after a clock change somewhere, and is a different day, or week, in different zones. */
const NOWS = ['2026-11-02T05:30:00Z', '2027-04-04T11:30:00Z', '2027-03-17T02:00:00Z'];
const ZONES = [
  'America/Chicago',
  'Pacific/Auckland',
  'Australia/Lord_Howe',
  'Europe/London',
  'Pacific/Pago_Pago',
];

const hoursAgo = fc.oneof(
  { weight: 5, arbitrary: fc.noBias(fc.integer({ min: -100, max: 24 * 7 * 12 })) },
  { weight: 1, arbitrary: fc.integer({ min: 24 * 360, max: 24 * 420 }) },
);
const person = fc.record({
  gender: fc.constantFrom(...GENDERS),
  grade: fc.constantFrom(null, 6, 7, 12),
  school: fc.nat(2),
  alreadyAttending: fc.boolean(),
  hoursAgo,
});
const gathering = fc.record({
  hoursAgo,
  series: fc.nat(2),
  guests: fc.constantFrom(0, 0, 0, 3),
  staff: fc.nat(2),
  came: fc.subarray([...Array(STUDENTS).keys()]),
});
const KINDS = [
  'move',
  'mark',
  'unmark',
  'edit',
  'archive',
  'erase',
  'merge',
  'delete',
  'dropSchool',
] as const;
const edit = fc.record({
  kind: fc.constantFrom(...KINDS),
  which: fc.nat(99),
  who: fc.nat(99),
  person,
  gathering,
});
const story = fc.record({
  now: fc.constantFrom(...NOWS),
  timeZone: fc.constantFrom(...ZONES),
  people: fc.array(person, { minLength: STUDENTS, maxLength: STUDENTS }),
  gatherings: fc.array(gathering, { minLength: 15, maxLength: 30 }),
  edits: fc.array(edit, { minLength: 6, maxLength: 12 }),
  dates: fc.record({ daysAgo: fc.nat(90), length: fc.nat(90) }),
});
type Story = typeof story extends fc.Arbitrary<infer Value> ? Value : never;

async function build({ now, timeZone, people, gatherings }: Story) {
  api.setNow(now);
  const admin = await signUp(api.url, { timeZone });
  const staff = [admin.staff, (await admin.invite()).staff];
  const named = async (route: 'series.create' | 'schools.create') => [
    (await admin.call(route, { body: { name: 'A' } })).id,
    (await admin.call(route, { body: { name: 'B' } })).id,
  ];
  const [series, schools] = [await named('series.create'), await named('schools.create')];
  const ago = (hours: number) => new Date(Date.parse(now) - hours * HOUR).toISOString();
  const personFields = ({ school, hoursAgo, ...fields }: Story['people'][0]) => ({
    ...fields,
    schoolId: schools[school] ?? null,
  });
  const eventFields = ({ hoursAgo, guests, ...rest }: Story['gatherings'][0]) => ({
    name: 'Gathering',
    startAt: ago(hoursAgo),
    endAt: ago(hoursAgo - 2),
    guests,
    seriesId: series[rest.series] ?? null,
  });

  const students: { id: string }[] = [];
  const events: { id: string }[] = [];
  for (const each of people)
    students.push(await addStudent(admin, { ...personFields(each), createdAt: ago(each.hoursAgo) }));
  for (const each of gatherings) {
    const event = await admin.call('events.create', { body: eventFields(each) });
    await mark(
      admin,
      event,
      each.came.map((index) => students[index]!),
    );
    await mark(admin, event, staff.slice(0, each.staff), { personType: 'staff' });
    events.push(event);
  }
  const memberIds = students.slice(0, STUDENTS / 2).map(({ id }) => id);
  const group = await admin.call('groups.create', { body: { name: 'Half', type: 'managed', memberIds } });

  async function apply({ kind, which, who, person, gathering }: Story['edits'][0]) {
    const event = events[which % events.length]!;
    const student = students[who % students.length]!;
    const take = <Item>(list: Item[], item: Item) => list.splice(list.indexOf(item), 1)[0]!;
    const params = { id: student.id };
    if (kind === 'move')
      await admin.call('events.update', { params: { id: event.id }, body: eventFields(gathering) });
    if (kind === 'mark' || kind === 'unmark')
      await mark(admin, event, [student], { present: kind === 'mark' });
    if (kind === 'edit') await admin.call('students.update', { params, body: personFields(person) });
    if (kind === 'archive') await admin.call('students.update', { params, body: { active: false } });
    if (kind === 'delete') await admin.call('events.remove', { params: { id: take(events, event).id } });
    if (kind === 'dropSchool' && schools.length > 0)
      await admin.call('schools.remove', { params: { id: schools.pop()! } });
    if (students.length < 3) return;
    if (kind === 'erase') await admin.call('students.remove', { params: { id: take(students, student).id } });
    if (kind === 'merge') {
      const body = { duplicateId: take(students, student).id };
      await admin.call('students.merge', { params: { id: students[0]!.id }, body });
    }
  }
  return { admin, seriesId: series[0], groupId: group.id, apply };
}

it('gives the figures and names of a recount from attendance rows, through edits, moves and deletions', async () => {
  let absences = 0;
  const property = fc.asyncProperty(story, async (told) => {
    const { admin, seriesId, groupId, apply } = await build(told);
    for (const change of told.edits) {
      // Reading between the writes fills every cache that a write could leave stale.
      await admin.call('stats.trends', { query: { by: 'gender', groupId } });
      await apply(change);
    }
    const rows = await readRows(api, admin, told.now);
    const from = plus(rows.today, -told.dates.daysAgo);
    for (const query of [
      { weeks: 12 },
      { weeks: 4, groupId },
      { from, to: plus(from, told.dates.length), seriesId },
    ])
      absences += await checkTrend(admin, rows, query);
    await checkEventsAndStudents(admin, rows);
  });
  await fc.assert(property, { seed: 20261014, numRuns: 12, endOnFailure: true });
  expect(absences).toBeGreaterThan(0);
});
