import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ExampleMinistry, TODAY } from '../../testing/example';
import { parseDay } from '../calendar/days';
import { formatOf } from './columns';
import { FIELDS } from './fields';
import { READY_LAYOUTS, readyFields } from './layouts';
import { sheetOf } from './report';
import { reportCsv, sheetCsv } from './reportCsv';
import { reportJson } from './reportJson';

function run(snapshot, fields, options = {}) {
  const sheet = sheetOf(snapshot, snapshot.students, { fields, ...options }, TODAY);
  const report = JSON.parse([...reportJson(sheet)].join(''));
  // The server's file is the one that the app makes from the rows.
  expect([...sheetCsv(sheet, 'US')].join('')).toBe(reportCsv(report, 'US'));
  return report;
}
const cells = ({ columns, rows }) => rows.map((row) => columns.map(({ key }) => row[key]));
const leader = (ministry, firstName, active = true) => ({
  ...ministry.stored(),
  firstName,
  lastName: 'Lee',
  active,
});
const parent = (ministry, firstName, phone, students) => ({
  ...ministry.stored(),
  firstName,
  lastName: 'Diaz',
  phone,
  email: null,
  studentIds: students.map(({ id }) => id),
});

describe('attendance columns', () => {
  const ministry = new ExampleMinistry();
  const wednesday = ministry.series('Wednesday');
  const [ava, ben] = ['Ava', 'Ben', 'Cy'].map((firstName) => ministry.student({ firstName }));
  const dee = ministry.student({ firstName: 'Dee', addedOn: parseDay('2026-10-07') });
  const night = { name: 'Night', seriesId: wednesday.id };
  ministry.event('2026-09-15', { ...night, present: [ava, ben] });
  ministry.event('2026-09-16', { ...night, present: [ava] });
  ministry.event('2026-09-23', { ...night, guests: 40 });
  ministry.event('2026-10-07', { name: 'Breakfast', time: '07:00', present: [dee] });
  ministry.event('2026-10-07', { ...night, present: [ava, dee] });
  ministry.event('2026-10-21', { ...night, present: [ben] });
  const snapshot = ministry.snapshot();
  const fields = ['timesAttended', 'attendanceRate', 'lastAttendedOn', 'weeksMissed'];

  test('the range limits counts and rates, not the last visit or weeks missed; no visits is still a row', () => {
    expect(cells(run(snapshot, fields, { weeks: 4 }))).toEqual([
      [2, 200 / 3, '2026-10-07', 0],
      [0, 0, '2026-09-15', 1],
      [0, 0, null, null],
      [2, 100, '2026-10-07', 0],
    ]);
  });

  test('the grid reaches back to 16 Sep, and has no column for a bare headcount or a future event', () => {
    const report = run(snapshot, ['attendanceGrid'], { weeks: 4 });
    expect(report.columns).toEqual([
      { key: 'attended:2026-09-16', label: '2026-09-16 Night' },
      { key: 'attended:2026-10-07', label: '2026-10-07 Breakfast' },
      { key: 'attended:2026-10-07:2', label: '2026-10-07 Night' },
    ]);
    expect(cells(report)[0]).toEqual([true, false, true]);
  });

  test('a series and two dates narrow what counts', () => {
    const options = { seriesId: wednesday.id, from: '2026-09-15', to: '2026-10-07' };
    expect(
      cells(run(snapshot, ['timesAttended', 'attendanceRate'], options)).map(([times]) => times),
    ).toEqual([3, 1, 0, 1]);
    expect(cells(run(snapshot, ['attendanceRate'], { from: '2026-01-01', to: '2026-01-31' })).flat()).toEqual(
      [null, null, null, null],
    );
  });

  test('refuses an unknown field by name, a backwards range and an unknown series', () => {
    for (const field of ['shoeSize', 'moments', 'constructor', `checklist:${ava.id}`])
      expect(() => run(snapshot, ['grade', field])).toThrow(`no report field called “${field}”`);
    expect(() => run(snapshot, fields, { from: '2026-10-02', to: '2026-10-01' })).toThrow(
      'must not end before',
    );
    expect(() => run(snapshot, fields, { seriesId: ava.id })).toThrow('series was not found');
  });

  test('every column of every field has a format', () => {
    const { columns } = run(snapshot, Object.keys(FIELDS));
    expect(columns.filter(({ key }) => !formatOf(key).kind)).toEqual([]);
  });
});

test('counts and the grid equal a recount of who came', () => {
  const nights = fc.array(
    fc.record({ daysAgo: fc.integer({ min: -7, max: 120 }), came: fc.subarray([0, 1, 2, 3]) }),
  );
  fc.assert(
    fc.property(nights, fc.integer({ min: 1, max: 16 }), (events, weeks) => {
      const ministry = new ExampleMinistry();
      const students = ministry.crowd(4);
      for (const { daysAgo, came } of events)
        ministry.event(TODAY - daysAgo, { present: came.map((at) => students[at]) });
      const counted = events.filter(
        ({ daysAgo, came }) => daysAgo >= 0 && daysAgo <= 7 * weeks && came.length > 0,
      );
      cells(run(ministry.snapshot(), ['timesAttended', 'attendanceGrid'], { weeks })).forEach(
        ([times, ...grid], at) => {
          expect(times).toBe(counted.filter(({ came }) => came.includes(at)).length);
          expect(grid).toHaveLength(counted.length);
          expect(grid.filter(Boolean)).toHaveLength(times);
        },
      );
    }),
    { seed: 23, numRuns: 40 },
  );
});

test('a follow-up shows the last contact, who made it, and whether they came back since', () => {
  const ministry = new ExampleMinistry();
  const [ava, ben, cy, dee] = ministry.crowd(4);
  const [sam, jo, gone] = [leader(ministry, 'Sam'), leader(ministry, 'Jo'), leader(ministry, 'Al', false)];
  ministry.event('2026-10-07', { present: [ava, ben, dee] });
  const contact = (staff, createdAt, students) => ({
    ...ministry.stored(),
    staffId: staff.id,
    createdAt,
    studentIds: students.map(({ id }) => id),
  });
  const snapshot = ministry.snapshot({
    staff: [sam, jo, gone],
    connections: [sam, jo, gone].map((staff) => ({ staffId: staff.id, studentId: ava.id })),
    contacts: [
      contact(sam, '2026-10-07T17:00:00.000Z', [ava, ben, cy]),
      // 22:30 on the 7th in Chicago, after that night's event.
      contact(jo, '2026-10-08T03:30:00.000Z', [ben]),
    ],
  });
  expect(cells(run(snapshot, ['lastContactedOn', 'lastContactedBy', 'cameBack', 'connectedStaff']))).toEqual([
    ['2026-10-07', 'Sam Lee', true, 'Jo Lee, Sam Lee'],
    ['2026-10-07', 'Jo Lee', false, null],
    ['2026-10-07', 'Sam Lee', false, null],
    [null, null, null, null],
  ]);
});

test('parents expand to the largest family, and a column asked for twice comes once', () => {
  const ministry = new ExampleMinistry();
  const [ava, ben] = ministry.crowd(2);
  const parents = [
    parent(ministry, 'Ana', '+12025550101', [ava, ben]),
    parent(ministry, 'Luis', null, [ava]),
  ];
  const report = run(ministry.snapshot({ parents }), ['parents', 'parentPhones', 'parents']);
  expect(report.columns.map(({ key }) => key)).toEqual([
    'parent1Name',
    'parent1Phone',
    'parent1Email',
    'parent2Name',
    'parent2Phone',
    'parent2Email',
  ]);
  expect(cells(report)).toEqual([
    ['Ana Diaz', '+12025550101', null, 'Luis Diaz', null, null],
    ['Ana Diaz', '+12025550101', null, null, null, null],
  ]);
});

test('the CSV has labels, ISO dates, local phones, whole percentages and no formula', () => {
  const ministry = new ExampleMinistry();
  const zoe = ministry.student({
    firstName: 'Zoë',
    lastName: 'Ng',
    birthDate: '2012-02-29',
    phone: '+12025550123',
    notes: '=1+1',
  });
  const other = ministry.student({ firstName: 'Al', lastName: 'Po, Jr', phone: '+442079460958' });
  for (const date of ['2026-09-23', '2026-09-30']) ministry.event(date, { present: [zoe] });
  ministry.event('2026-10-07', { present: [other] });
  const slip = { id: ministry.stored().id, text: 'Slip' };
  const snapshot = ministry.snapshot({
    checklists: [{ title: 'Camp', items: [slip] }],
    ticks: [{ itemId: slip.id, studentId: zoe.id, done: true }],
  });
  const report = run(snapshot, [
    'name',
    'birthDate',
    'age',
    'phone',
    'attendanceRate',
    `checklist:${slip.id}`,
    'notes',
  ]);
  expect(reportCsv(report, 'US').split('\r\n')).toEqual([
    '\uFEFFName,Birth date,Age,Phone,Attendance rate,Camp: Slip,Notes',
    `"Al Po, Jr",,,"'+44 20 7946 0958",33,No,`,
    `Zoë Ng,2012-02-29,14,(202) 555-0123,67,Yes,"'=1+1"`,
    '',
  ]);
});

test('a report past a million cells is refused', () => {
  const ministry = new ExampleMinistry();
  const students = ministry.crowd(2001);
  for (let daysAgo = 0; daysAgo < 500; daysAgo++) ministry.event(TODAY - daysAgo, { present: [students[0]] });
  expect(() => run(ministry.snapshot(), ['attendanceGrid'], { weeks: 80 })).toThrow(
    'at most 1,000,000 cells',
  );
});

test('notes are in no ready-made layout, and only the trip list takes the group’s checklists', () => {
  const layouts = Object.keys(READY_LAYOUTS).map((name) => readyFields(name, ['checklist:slip']));
  expect(layouts.flat()).not.toContain('notes');
  expect(layouts.filter((fields) => fields.includes('checklist:slip'))).toEqual([
    ['name', 'checklist:slip', 'grade', 'phone', 'parentPhones'],
  ]);
});
