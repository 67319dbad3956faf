import { describe, expect, test } from 'vitest';
import { everything, importRoster, lines, NOTHING, rosterOf } from './importSupport';
import { addStudent, useServer } from './support';

const api = useServer();

const ROSTER = lines(
  'First,Last,Goes by,Gender,Grade,School,Birthday,Cell,Email,Parent,Parent phone',
  'Margaret,Hale,Meg,F,Freshman,Ridge High,4/18/2012,312-555-0101,Meg@Example.org,Nora Hale,312-555-0190',
  'Otis,Hale,,boy,7th,Brook Middle,1/9/2014,,,nora hale,(312) 555-0190',
  'Inés,Muñoz,,,Grade 11,ridge high,,,,Paz Muñoz,',
);

test('a roster adds students, schools and one parent for siblings; a dry run says the same and adds nothing', async () => {
  const admin = await api.signUp();
  const preview = await importRoster(admin, ROSTER, {}, 'true');
  expect(await rosterOf(admin)).toEqual([]);
  const result = await importRoster(admin, ROSTER);
  expect(preview).toEqual({ ...result, id: null });
  expect(result).toMatchObject({
    created: { ...NOTHING, students: 3, parents: 2 },
    newSchools: ['Ridge High', 'Brook Middle'],
    problems: [],
    dateOrder: { order: 'monthFirst', from: 'file' },
  });
  expect(result.columns[4]).toEqual({
    position: 5,
    header: 'Grade',
    field: 'grade',
    examples: ['Freshman', '7th', 'Grade 11'],
  });
  expect(await rosterOf(admin)).toMatchObject([
    { firstName: 'Inés', grade: 11, gender: 'unspecified', school: 'Ridge High', parents: ['Paz Muñoz'] },
    {
      preferredName: 'Meg',
      gender: 'female',
      grade: 9,
      birthDate: '2012-04-18',
      phone: '+13125550101',
      email: 'meg@example.org',
      alreadyAttending: true,
    },
    { firstName: 'Otis', birthDate: '2014-01-09', parents: ['Nora Hale +13125550190'] },
  ]);
  expect((await admin.call('stats.trends', { query: { weeks: '4' } })).summary.newStudents).toBe(0);
});

test('a bad cell is left blank and a bad row left out, each listed under the spreadsheet’s row number', async () => {
  const admin = await api.signUp();
  const { created, problems, passedOver } = await importRoster(
    admin,
    lines(
      'Our youth',
      '',
      'Name,Grade,DOB,Phone,Email,Notes',
      '"Lund, Ivy",9,7/4,,,"two\nlines"',
      'Jo Kerr,eighth-ish,0000-07-04,ask dad,jo@,',
      'Kit,10,,,,',
      'Lou Marsh,5,,,,',
      'Max Nash,8,1885-07-04,,,',
      'Ned Orr,8,7/4/2026,,,',
      'Pia Roy,,1/1/2027,,,',
      'Shaw, Ray,9,,,,spilled',
      'Total,7,,,,',
    ),
  );
  expect(created.students).toBe(5);
  expect(problems.map(({ row, column, leftOut }) => [row, column, leftOut])).toEqual([
    [4, 'DOB', false],
    [5, 'Grade', false],
    [5, 'DOB', false],
    [5, 'Phone', false],
    [5, 'Email', false],
    [6, 'Name', true],
    [7, 'Grade', true],
    [8, 'DOB', false],
    [9, 'DOB', false],
    [10, 'DOB', false],
    [11, undefined, true],
  ]);
  expect(passedOver).toMatchObject([{ row: 12 }]);
  const roster = await rosterOf(admin);
  expect(roster.map(({ birthDate, phone, email }) => birthDate ?? phone ?? email)).toEqual(
    Array(5).fill(null),
  );
  expect(roster[0]).toMatchObject({ firstName: 'Ivy', lastName: 'Lund', notes: 'two\nlines' });
});

test('a mapping corrects the columns, by heading or by position', async () => {
  const admin = await api.signUp();
  const file = lines('Pupil,Form,Phone', 'Ivy Lund,9,312-555-0101');
  const refused = await admin.send('imports.roster', { file: { name: 'a.csv', bytes: file } });
  expect([refused.status, refused.body.message]).toEqual([
    422,
    expect.stringContaining('“First name” and “Last name”'),
  ]);
  const { columns } = await admin.call('imports.columns', {
    file: { name: 'a.csv', bytes: file },
    body: { kind: 'roster' },
  });
  expect(columns.map(({ field }) => field)).toEqual([null, null, 'phone']);

  await importRoster(admin, file, { mapping: { pupil: 'name', '#2': 'grade', Phone: null } });
  expect(await rosterOf(admin)).toMatchObject([{ firstName: 'Ivy', grade: 9, phone: null }]);
  for (const mapping of [{ Nope: 'name' }, { Pupil: 'shoeSize' }, { Pupil: 'headcount' }, '{'])
    await expect(importRoster(admin, file, { mapping })).rejects.toThrow(/422.*"field":"mapping/);
});

test('a parent with half a name, a shared cell or no name is listed', async () => {
  const admin = await api.signUp();
  const { problems } = await importRoster(
    admin,
    lines(
      'Name,Parents,Parent cell',
      'Al Bay,Cora,',
      'Di Eng,Fay & Gus Eng,312-555-0190',
      'Hal Ito,,312-555-0191',
    ),
  );
  expect(problems.map(({ row }) => row)).toEqual([2, 3, 4]);
  expect((await rosterOf(admin)).map(({ parents }) => parents)).toEqual([
    ['Cora Bay'],
    ['Fay Eng +13125550190', 'Gus Eng'],
    [],
  ]);
});

describe('households', () => {
  const HOUSEHOLDS = lines(
    'householdName,householdRole,firstName,lastName,birthDate,homePhone,mobilePhone,address1',
    'Vance Family,Head,Tom,Vance,1980-01-01,312-555-0100,312-555-0101,1 Elm',
    'Vance Family,Spouse,Una,Vance,1981-01-01,312-555-0100,,1 Elm',
    'Vance Family,Other,Gran,Vance,1950-01-01,312-555-0100,,1 Elm',
    'Vance Family,Child,Wes,Vance,2012-01-01,312-555-0100,,1 Elm',
    'Vance Family,Child,Xia,Vance,2014-01-01,312-555-0100,312-555-0102,1 Elm',
    'Vance Family,Head,Yul,Vance,1990-01-01,,,9 Oak',
    'Vance Family,Child,Zed,Vance,2022-01-01,,,9 Oak',
    'Webb Family,Head,Ann,Webb,1960-01-01,,,5 Ash',
  );

  test('children become students and heads their parents; two families of one name stay apart', async () => {
    const admin = await api.signUp();
    const { created, passedOver, outOfAge } = await importRoster(admin, HOUSEHOLDS);
    expect(created).toMatchObject({ students: 3, parents: 3 });
    expect(passedOver.map(({ row }) => row)).toEqual([4, 9]);
    expect(outOfAge).toEqual([{ row: 8, name: 'Zed Vance', age: 4 }]);
    expect(await rosterOf(admin)).toMatchObject([
      { firstName: 'Wes', phone: null, parents: ['Tom Vance +13125550101', 'Una Vance'] },
      { firstName: 'Xia', phone: '+13125550102' },
      { firstName: 'Zed', parents: ['Yul Vance'] },
    ]);
    expect((await importRoster(admin, HOUSEHOLDS)).created).toEqual(NOTHING);
  });

  test('children too young can be left out, and their parents with them', async () => {
    const { created, passedOver } = await importRoster(await api.signUp(), HOUSEHOLDS, {
      leaveOutByAge: 'true',
    });
    expect(created).toMatchObject({ students: 2, parents: 2 });
    expect(passedOver.map(({ row }) => row)).toEqual([4, 7, 8, 9]);
  });

  test('families that nothing tells apart get no parents, and a problem', async () => {
    const { created, problems } = await importRoster(await api.signUp(), HOUSEHOLDS, {
      mapping: { address1: null },
    });
    expect([created.parents, problems.map(({ row }) => row)]).toEqual([0, [5, 6, 8]]);
  });

  test('with no roles the adults are the parents, and a senior of 18 is still a student', async () => {
    const admin = await api.signUp();
    await importRoster(
      admin,
      lines(
        'First Name,Last Name,Grade,Child,Status,Household ID',
        'Ed,Fox,,FALSE,active,7',
        'Flo,Fox,12,FALSE,active,7',
        'Gil,Fox,8,TRUE,inactive,7',
      ),
    );
    expect(await rosterOf(admin)).toMatchObject([
      { firstName: 'Flo', active: true, parents: ['Ed Fox'] },
      { firstName: 'Gil', active: false, parents: ['Ed Fox'] },
    ]);
  });

  test('a birth date in three columns and a graduation year are read', async () => {
    const admin = await api.signUp();
    await importRoster(
      admin,
      lines(
        'FamilyID,FirstName,LastName,BirthYear,BirthMonth,BirthDay,Graduation Year,FamilyRole',
        '3,Hy,Ink,2011,3,9,2029,Child',
      ),
    );
    expect(await rosterOf(admin)).toMatchObject([{ birthDate: '2011-03-09', grade: 10 }]);
  });
});

describe('matching', () => {
  test('the same file twice adds nothing, namesakes included', async () => {
    const admin = await api.signUp();
    const file = ROSTER + lines('Sam,Lee,,,7,,,,,Kim Lee,', 'Sam,Lee,,,9,,,,,Jun Lee,');
    expect((await importRoster(admin, file)).created.students).toBe(5);
    const before = await everything(admin);
    expect(await importRoster(admin, file)).toMatchObject({
      created: NOTHING,
      matchedStudents: 5,
      filled: 0,
      linked: 0,
      problems: [],
    });
    expect(await everything(admin)).toEqual(before);
  });

  test('a match ignores case and accents, fills blanks and overwrites nothing', async () => {
    const admin = await api.signUp();
    await addStudent(admin, { firstName: 'INES', lastName: 'munoz', grade: 10 });
    const result = await importRoster(admin, ROSTER);
    expect(result).toMatchObject({
      created: { students: 2 },
      filled: 1,
      nameMatches: [{ row: 4, sameAsRow: null }],
    });
    expect((await rosterOf(admin))[0]).toMatchObject({
      firstName: 'INES',
      grade: 10,
      school: 'Ridge High',
      alreadyAttending: false,
    });
  });

  test('an edit made offline before the import still beats what it filled', async () => {
    const admin = await api.signUp();
    const { id } = await addStudent(admin, {
      firstName: 'Otis',
      lastName: 'Hale',
      createdAt: '2026-10-01T00:00:00Z',
    });
    await importRoster(admin, ROSTER);
    const edited = await admin.call('students.update', {
      params: { id },
      body: { grade: 8, updatedAt: '2026-10-10T00:00:00Z' },
    });
    expect(edited.grade).toBe(8);
  });

  test('another birth date or phone is another student', async () => {
    const admin = await api.signUp();
    await addStudent(admin, { firstName: 'Otis', lastName: 'Hale', birthDate: '2013-01-09' });
    await addStudent(admin, { firstName: 'Margaret', lastName: 'Hale', phone: '312-555-0177' });
    expect((await importRoster(admin, ROSTER)).created.students).toBe(3);
  });

  test('repeated rows are one student, and a match on the name alone can be split', async () => {
    const admin = await api.signUp();
    await addStudent(admin, { firstName: 'Sam', lastName: 'Lee' });
    const file = lines('Name,Grade,Email', 'Sam Lee,7,', 'Ty Orr,8,', 'ty orr,,ty@example.org');
    expect(await importRoster(admin, file, {}, 'true')).toMatchObject({
      created: { students: 1 },
      nameMatches: [
        { row: 2, sameAsRow: null },
        { row: 4, sameAsRow: 3 },
      ],
    });
    const request = {
      file: { name: 'a.csv', bytes: file },
      body: { split: [2, 4] },
      headers: { 'idempotency-key': 'once' },
    };
    const first = await admin.call('imports.roster', request);
    expect(first).toMatchObject({ created: { students: 3 }, nameMatches: [] });
    expect(await admin.call('imports.roster', request)).toMatchObject({
      id: first.id,
      created: first.created,
    });
    expect(await rosterOf(admin)).toHaveLength(4);
  });

  test('a row that fits two students equally is listed, not guessed', async () => {
    const admin = await api.signUp();
    for (const birthDate of ['2012-01-01', '2013-01-01'])
      await addStudent(admin, { lastName: 'Lee', birthDate });
    expect(await importRoster(admin, lines('Name,Grade', 'Sam Lee,9'))).toMatchObject({
      created: NOTHING,
      filled: 0,
      problems: [{ row: 2, leftOut: true }],
    });
  });
});

test('our own report comes back in, without the apostrophe that guarded it', async () => {
  const [admin, other] = [await api.signUp(), await api.signUp()];
  await importRoster(admin, ROSTER + lines('=Eve,Hart,,,11,,,+44 7400 123456,,,'));
  const memberIds = (await admin.call('students.list')).items.map(({ id }) => id);
  const { id } = await admin.call('groups.create', { body: { name: 'All', type: 'managed', memberIds } });
  const fields =
    'firstName,lastName,preferredName,gender,grade,school,birthDate,age,phone,email,parents,lastAttendedOn';
  const { bytes } = await admin.raw('GET', `/groups/${id}/report?format=csv&fields=${fields}`);
  expect(bytes.toString()).toContain("'=Eve");
  expect((await importRoster(other, bytes)).problems).toEqual([]);
  expect(await rosterOf(other)).toEqual(await rosterOf(admin));
});
