import { describe, expect, test } from 'vitest';
import { everything, importHistory, importRoster, lines, NOTHING, rosterOf, weekly } from './importSupport';
import { addEvent, addStudent, at, mark, presentAt, useServer } from './support';

const api = useServer();

async function ministry() {
  const admin = await api.signUp();
  await importRoster(
    admin,
    lines('Name,Nickname,Grade', 'Margaret Hale,Meg,9', 'Otis Hale,,7', 'Inés Muñoz,,11'),
  );
  return admin;
}

const GRID = lines(
  'Midweek,,,,,',
  'Name,9/2/2026,9/9/2026,9/23/2026,12/2/2026,Total',
  'Meg Hale,x,P,✓,,3',
  'otis hale,TRUE,A,0,,1',
  'Ines Munoz,1,yes,FALSE,,2',
  'Total,3,2,1,0,6',
);
const VISITS = lines(
  'First name,Last name,Event,Checked in at',
  'Margaret,Hale,Sunday school,9/6/26 9:40am',
  'Meg,Hale,sunday school,9/6/26 9:31am',
  'Otis,Hale,Sunday School,9/13/26 9:30am',
);

test('a grid and a list of visits add their events and marks once, however often they are imported', async () => {
  const admin = await ministry();
  expect(await importHistory(admin, GRID)).toMatchObject({
    created: { ...NOTHING, events: 3, marks: 6 },
    span: { from: '2026-09-02', to: '2026-09-23' },
    newSeries: [],
    problems: [],
  });
  expect(await weekly(admin, '2026-08-31', '2026-09-27')).toEqual([3, 2, null, 1]);
  expect(await importHistory(admin, VISITS)).toMatchObject({
    created: { ...NOTHING, events: 2, marks: 2 },
    newSeries: ['Sunday school'],
  });
  expect(await weekly(admin, '2026-08-31', '2026-09-27')).toEqual([2, 1.5, null, 1]);
  expect((await admin.call('events.list')).items[1]).toMatchObject({
    name: 'Sunday school',
    startAt: at('2026-09-06', '09:31'),
  });

  const before = await everything(admin);
  for (const file of [GRID, VISITS]) expect((await importHistory(admin, file)).created).toEqual(NOTHING);
  expect(await everything(admin)).toEqual(before);
});

test('marks join that day’s event of the chosen series, and leave a deliberate absence alone', async () => {
  const admin = await ministry();
  const series = await admin.call('series.create', { body: { name: 'Midweek' } });
  const event = await addEvent(admin, '2026-09-02', { name: 'Kick-off', seriesId: series.id });
  const otis = (await admin.call('students.list')).items.filter(({ firstName }) => firstName === 'Otis');
  await mark(admin, event, otis, { present: false });

  expect(await importHistory(admin, GRID, {}, 'true')).toMatchObject({
    created: { events: 3 },
    notes: expect.arrayContaining([expect.stringContaining('2026-09-02')]),
  });
  expect((await importHistory(admin, GRID, { seriesName: 'MIDWEEK' }, 'true')).newSeries).toEqual([]);
  const result = await importHistory(admin, GRID, { seriesId: series.id });
  expect(result).toMatchObject({
    created: { events: 2, marks: 5 },
    problems: [{ row: 4, message: expect.stringContaining('stays absent') }],
  });
  expect(await presentAt(admin, event)).toHaveLength(2);
  expect((await admin.call('events.list')).items.map(({ seriesId }) => seriesId)).toEqual(
    Array(3).fill(series.id),
  );
  await expect(importHistory(await api.signUp(), GRID, { seriesId: series.id })).rejects.toThrow(
    /422.*seriesId/,
  );
});

test('each headcount is an event, two on one date included, and zeros are passed over', async () => {
  const admin = await api.signUp();
  const file = lines(
    'date,notes,online,attendance',
    '4/7/2024,,5,40',
    '4/14/2024,,,50',
    '4/14/2024,Evening,,21',
    '4/21/2024,Snow,,0',
    '4/28/2024,,,lots',
  );
  expect(await importHistory(admin, file)).toMatchObject({
    created: { ...NOTHING, events: 3 },
    passedOver: [{ row: 5 }],
    problems: [{ row: 6, leftOut: true }],
  });
  expect(await weekly(admin, '2024-04-01', '2024-04-21')).toEqual([40, 35.5, null]);
  expect((await importHistory(admin, file)).created).toEqual(NOTHING);
});

test('a count under “Students” is a headcount, and an event under “Name” does not become a student', async () => {
  const admin = await api.signUp();
  await importHistory(admin, lines('Date,Students,Leaders,Total', '2026-09-02,40,6,46'));
  expect(await weekly(admin, '2026-09-02', '2026-09-02')).toEqual([40]);
  expect(await importHistory(admin, lines('Date,Name,Count', '2026-09-09,Youth Night,40'))).toMatchObject({
    created: NOTHING,
    problems: [{ row: 2, leftOut: true }],
  });
});

test('a headcount fills a planned event that has no roll', async () => {
  const admin = await api.signUp();
  await addEvent(admin, '2026-09-02');
  expect(await importHistory(admin, lines('Date,Headcount', '2026-09-02,40'))).toMatchObject({
    created: NOTHING,
    filled: 1,
  });
  expect(await weekly(admin, '2026-09-02', '2026-09-02')).toEqual([40]);
});

test('unreadable marks, absences, and dates that cannot be right are all listed', async () => {
  const admin = await ministry();
  const grid = await importHistory(admin, lines('Name,9/2/2026,2/30/2026,9/2/2027', 'Otis Hale,sick?,x,x'));
  expect([grid.created, grid.problems.map(({ row, column }) => [row, column])]).toEqual([
    NOTHING,
    [
      [1, '2/30/2026'],
      [1, '9/2/2027'],
      [2, '9/2/2026'],
    ],
  ]);
  const visits = await importHistory(
    admin,
    lines(
      'Name,Date,Status',
      'Otis Hale,9/2/2026,Present',
      'Meg Hale,9/2/2026,Absent',
      'Meg Hale,9/9,Present',
      'Meg Hale,,Present',
      'Meg,9/2/2026,Present',
    ),
  );
  expect(visits).toMatchObject({
    created: { marks: 1 },
    passedOver: [{ row: 3 }],
    problems: [{ row: 4 }, { row: 5 }, { row: 6 }],
  });
});

test('a grid whose dates have no year asks for the first, and follows it into January', async () => {
  const admin = await ministry();
  const file = lines(',17-Dec,7-Jan', 'Otis Hale,x,x');
  expect(
    (
      await admin.call('imports.columns', {
        file: { name: 'a.csv', bytes: file },
        body: { kind: 'attendance' },
      })
    ).needsYear,
  ).toBe(true);
  await expect(importHistory(admin, file)).rejects.toThrow(/422.*has no year/);
  expect((await importHistory(admin, file, { firstYear: '2025' })).notes).toEqual([
    expect.stringContaining('2026-01-07'),
  ]);
  const [first, second] = (await admin.call('events.list')).items;
  expect([first?.startAt, second?.startAt]).toEqual([at('2025-12-17', '12:00'), at('2026-01-07', '12:00')]);
  // Otis is in grade 7 now, so he was in 6 in the last school year.
  expect((await admin.call('stats.event', { params: { id: first!.id } })).grade).toMatchObject([
    { key: 6, count: 1 },
  ]);
});

describe('names', () => {
  test('one that matches nobody becomes a student, archived if last seen over 180 days ago', async () => {
    const admin = await api.signUp();
    const { passedOver } = await importHistory(
      admin,
      lines('Name,2026-04-16,2026-04-17', 'Al Gone,x,', 'Bo Here,,x', 'Cy Never,,'),
    );
    expect(await rosterOf(admin)).toMatchObject([
      { firstName: 'Al', active: false, alreadyAttending: true },
      { firstName: 'Bo', active: true, alreadyAttending: true },
    ]);
    expect(passedOver).toMatchObject([{ row: 4 }]);
  });

  test('one that matches two is listed, unless a birth date says which', async () => {
    const admin = await api.signUp();
    await addStudent(admin, {
      firstName: 'Samuel',
      preferredName: 'Sam',
      lastName: 'Lee',
      birthDate: '2012-01-01',
    });
    const younger = await addStudent(admin, { lastName: 'Lee', birthDate: '2013-01-01' });
    const unclear = await importHistory(
      admin,
      lines('Name,Date', 'Sam Lee,2026-09-02', 'Sam Lee,2026-09-09'),
    );
    expect(unclear).toMatchObject({ created: NOTHING, problems: [{ row: 2 }, { row: 3 }] });
    await importHistory(admin, lines('Name,Date,DOB', 'Sam Lee,2026-09-02,1/1/2013'));
    expect(await presentAt(admin, (await admin.call('events.list')).items[0]!)).toEqual([younger.id]);
  });

  test('two in a grid are not both given to the one on the roster', async () => {
    const admin = await ministry();
    const result = await importHistory(
      admin,
      lines('Name,Grade,9/2/2026,9/9/2026', 'Otis Hale,7,x,', 'Otis Hale,12,,x'),
    );
    expect(result).toMatchObject({ created: { marks: 1 }, problems: [{ row: 3, leftOut: true }] });
  });

  test('whoever first came over 28 days after the first event shows as a visitor of that week', async () => {
    const admin = await ministry();
    await importHistory(
      admin,
      lines(
        'Name,2026-08-05,2026-09-02,2026-09-03',
        'Meg Hale,x,x,x',
        'Otis Hale,,x,',
        'Ines Munoz,,,x',
        'Pat New,,,x',
      ),
    );
    expect(
      (await rosterOf(admin)).map(({ firstName, alreadyAttending }) => [firstName, alreadyAttending]),
    ).toEqual([
      ['Inés', false],
      ['Margaret', true],
      ['Otis', true],
      ['Pat', false],
    ]);
    expect(
      (await admin.call('stats.trends', { query: { from: '2026-08-31', to: '2026-09-06' } })).summary
        .newStudents,
    ).toBe(2);
  });
});
