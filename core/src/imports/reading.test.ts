import { describe, expect, test } from 'vitest';
import { TODAY, ZONE } from '../../testing/example';
import { isoDay } from '../calendar/days';
import { readGender, readGrade, readPhone, readWholeNumber, readYesNo, tidyCell } from './cells';
import { DateColumn, type DateSetting } from './dateColumn';
import { splitDateHeading } from './dates';
import { readHeadings } from './headings';
import { splitName } from './personNames';
import { templateCsv, TEMPLATES } from './templates';

describe('headings', () => {
  const read = (kind: 'roster' | 'attendance', expected: Record<string, string | null>) =>
    expect(
      Object.fromEntries(
        readHeadings(kind, Object.keys(expected)).map((field, at) => [Object.keys(expected)[at], field]),
      ),
    ).toEqual(expected);

  test('of a sign-up form are read through their question words', () =>
    read('roster', {
      Timestamp: null,
      'Email Address': null,
      'Your name': null,
      "What is your student's full name?": 'name',
      'What name do you go by?': 'preferredName',
      'What grade will your student be in for the 2026-27 school year?': 'grade',
      'What school does your student go to?': 'school',
      'Student’s cell phone number (if they have one)': 'phone',
      'Student email': 'email',
      'Date of birth (MM/DD/YYYY)': 'birthDate',
      'Parent/Guardian First and Last Name': 'parent1Name',
      'Best phone number for parent or guardian': 'parent1Phone',
      'Second parent/guardian name (optional)': 'parent2Name',
      'Parent 2 E-mail': 'parent2Email',
      'Emergency contact phone': null,
      'May we text your student?': null,
    }));

  test('never give a student someone else’s number, or the home’s', () => {
    for (const heading of [
      'Home Phone',
      'Phone (home)',
      'Home',
      'Work phone',
      'Doctor’s phone',
      'Phone (parent)',
    ])
      expect(readHeadings('roster', [heading])).not.toContain('phone');
  });

  test('keep a mother’s and a father’s columns apart', () =>
    read('roster', {
      Mom: 'parent1Name',
      "Dad's name": 'parent2Name',
      'Dad cell': 'parent2Phone',
      'MOTHER EMAIL': 'parent1Email',
    }));

  test('of household exports share one table', () => {
    read('roster', {
      'Person ID': 'studentId',
      'Name Prefix': null,
      'Given Name': null,
      'First Name': 'firstName',
      'Last Name': 'lastName',
      'Medical Notes': null,
      Child: 'isChild',
      'Home Phone Number': null,
      'Mobile Phone Number': 'phone',
      'Home Email': 'email',
      'Household Name': null,
      'Household ID': 'household',
    });
    read('roster', {
      'Maiden Name': null,
      'Birthdate Month/Day': null,
      Birthdate: 'birthDate',
      Family: 'household',
      'Family Role': 'householdRole',
      Mobile: 'phone',
      Home: null,
    });
    read('roster', {
      FamilyID: 'household',
      BirthDate: 'birthDate',
      BirthYear: 'birthYear',
      BirthMonth: 'birthMonth',
      BirthDay: 'birthDay',
      MobilePhone: 'phone',
    });
    read('roster', {
      displayName: null,
      LASTNAME: 'lastName',
      firstName: 'firstName',
      nickName: 'preferredName',
      householdName: 'household',
    });
  });

  test('that are dates make a grid, whose totals are not a headcount', () =>
    read('attendance', {
      Student: 'name',
      '9/2/26': 'dateColumn',
      'Wed, Sep 9': 'dateColumn',
      '2026-09-16 Lock-in': 'dateColumn',
      Total: null,
      'Week 1': null,
    }));

  test('of every blank template are all read', () => {
    for (const kind of ['roster', 'attendance'] as const)
      for (const name of TEMPLATES[kind])
        expect(readHeadings(kind, templateCsv(name, TODAY).trim().split(','))).not.toContain(null);
  });

  test.each([
    ['2026-09-16 Lock-in', '2026-09-16', 'Lock-in'],
    ['Retreat (10/3/2026)', '10/3/2026', 'Retreat'],
    ['Week of 9/7/26', '9/7/26', ''],
    ['Sep 2, 2026 - Kickoff', 'Sep 2, 2026', 'Kickoff'],
  ])('%s is a date and an event’s name', (heading, date, eventName) =>
    expect(splitDateHeading(heading)).toEqual({ date, eventName }),
  );
});

describe('cells', () => {
  test.each([
    ['Ada Frost', 'Ada', 'Frost'],
    ['Frost, Ada', 'Ada', 'Frost'],
    ['Mary Ann Lee', 'Mary Ann', 'Lee'],
    ['Ana de la Cruz', 'Ana', 'de la Cruz'],
    ['Van Morris', 'Van', 'Morris'],
    ['Tom Reed, Jr.', 'Tom', 'Reed Jr.'],
    ['Reed, Tom Jr.', 'Tom', 'Reed Jr.'],
    ['Mrs. Joan Hale', 'Joan', 'Hale'],
    ['Robert "Bo" Hale', 'Robert', 'Hale'],
    ['Cy', 'Cy', ''],
  ])('the name %s', (text, firstName, lastName) =>
    expect(splitName(text)).toMatchObject({ firstName, lastName }),
  );

  test('grades', () => {
    for (const cell of [
      '9',
      '9th',
      'Grade 9',
      'Freshman',
      'ninth',
      '9th grade (freshman)',
      'G9',
      '9.0',
      '9,0',
      '9.00E+00',
      '９',
    ])
      expect([cell, readGrade(cell)]).toEqual([cell, 9]);
    for (const cell of ['9/10', 'soon', '9.5', 'grade', '9th (Senior)', 'junior high'])
      expect([cell, readGrade(cell)]).toEqual([cell, undefined]);
    expect(['K', 'college'].map(readGrade)).toEqual([0, 13]);
  });

  test('genders', () =>
    expect(['M', 'male', 'Boy', 'F', 'girl.', 'FEMALE', 'maybe'].map(readGender)).toEqual([
      'male',
      'male',
      'male',
      'female',
      'female',
      'female',
      undefined,
    ]));

  test('marks', () => {
    for (const cell of ['x', 'X', '1', '1.0', 'yes', '✓', '✔️', 'TRUE', 'P'])
      expect([cell, readYesNo(cell)]).toEqual([cell, true]);
    for (const cell of ['', '0', 'no', 'FALSE', 'A']) expect([cell, readYesNo(cell)]).toEqual([cell, false]);
    expect(['sick?', '2'].map(readYesNo)).toEqual([undefined, undefined]);
  });

  test('headcounts', () =>
    expect(['1,200', '1.200', '1 200', '1200.00', '45.000', '12.5', 'lots'].map(readWholeNumber)).toEqual([
      1200,
      1200,
      1200,
      1200,
      45,
      undefined,
      undefined,
    ]));

  test('a phone held as a number is read, unless the spreadsheet dropped digits', () => {
    for (const cell of ['3125550142', '3125550142.0', '3.125550142E+09', '13125550142'])
      expect(readPhone(cell, 'US')).toBe('+13125550142');
    expect(readPhone('3.12555E+09', 'US')).toBeUndefined();
    expect(readPhone('7400123456', 'GB')).toBe('+447400123456');
  });

  test('lose invisible characters and our own guard, and nothing else', () =>
    expect(['\u00a0Zoe\u0301\u200b\0 ', "'=Eve", "'Iolani"].map(tidyCell)).toEqual([
      'Zoé',
      '=Eve',
      "'Iolani",
    ]));
});

describe('dates', () => {
  function column(cells: string[], setting: Partial<DateSetting> = {}) {
    const dates = new DateColumn({ today: TODAY, region: 'US', timeZone: ZONE, ...setting });
    for (const cell of cells) dates.see(cell);
    const read = cells
      .map((cell) => dates.read(cell))
      .map((when) => (typeof when === 'string' ? when : `${isoDay(when.day)} ${when.time ?? ''}`.trim()));
    return { read, order: dates.order, notes: [...dates.notes] };
  }

  // prettier-ignore
  test.each([
    '2012-03-14', '2012/3/14', '20120314', '3/14/2012', '03/14/12', '14.03.2012', '14-Mar-12', 'Mar 14, 2012', '14 MARCH 2012',
    'Wednesday, March 14th, 2012', '14th of March 2012', '2012-03-14 00:00:00', '3/14/2012 12:00 AM', '40982',
  ])('%s', (cell) => expect(column([cell]).read).toEqual(['2012-03-14']));

  test.each(['7/4', '0000-07-04', '1885-07-04', '7/4/1885', '4-Jul', 'July 4'])('%s has no year', (cell) =>
    expect(column([cell]).read).toEqual(['has no year']),
  );

  test.each(['2/30/2012', '13/13/2012', '2012', 'March 2012', 'soon', '3/14/201'])(
    '%s is not a date',
    (cell) => expect(column([cell]).read).toEqual(['is not a date']),
  );

  test('one cell settles the order of the whole column', () =>
    expect(column(['02/11/2013', '14/03/2012'])).toMatchObject({
      read: ['2013-11-02', '2012-03-14'],
      order: { order: 'dayFirst', from: 'file' },
    }));

  test('else the region does, or the person', () => {
    expect(column(['02/11/2013'])).toMatchObject({
      read: ['2013-02-11'],
      order: { order: 'monthFirst', from: 'region' },
    });
    expect(column(['02/11/2013'], { region: 'GB' }).read).toEqual(['2013-11-02']);
    expect(column(['02/11/2013', '3/14/2012'], { dateOrder: 'dayFirst' }).read).toEqual([
      '2013-11-02',
      'is not a date with the day first',
    ]);
    expect(column(['2013-02-11']).order).toBeNull();
  });

  test('a column that needs both orders is never guessed', () => {
    const { read, order } = column(['14/03/2012', '03/14/2012', '02/11/2013', '5/5/2015', '2011-07-21']);
    expect(read).toEqual([
      ...Array(3).fill(expect.stringContaining('mixes day-first and month-first')),
      '2015-05-05',
      '2011-07-21',
    ]);
    expect(order?.order).toBe('mixed');
  });

  test('a time is kept, and one from another zone is moved to ours and noted', () => {
    expect(column(['09/06/26 10:30am', '9/6/2026 7 PM', '2026/09/06 7:03:11 PM CDT'])).toMatchObject({
      read: ['2026-09-06 10:30', '2026-09-06 19:00', '2026-09-06 19:03'],
      notes: [],
    });
    expect(column(['2026-09-07T01:15:00Z', '2026-09-06T21:15:00-04:00'])).toMatchObject({
      read: ['2026-09-06 20:15', '2026-09-06 20:15'],
      notes: [expect.stringContaining(ZONE)],
    });
  });

  test('a spreadsheet’s day count is noted', () => expect(column(['40982']).notes).toHaveLength(1));
});
