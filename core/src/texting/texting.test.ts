import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ExampleMinistry, TODAY, ZONE } from '../../testing/example';
import type { Audience, Contact } from '../contract/care';
import { type Parent, PARENT_DEFAULTS, type Student } from '../contract/roster';
import { contactedInPastWeek, lastContacts } from './contactLog';
import { fillMessage, message } from './mergeFields';
import { findEmails, findLines, findRecipients } from './recipients';
import { bundleLines, mayStillSend, type TextMode, writeText } from './texts';

const phone = (last: number) => `+1202555${String(last).padStart(4, '0')}`;
const sender = { firstName: 'Dana', lastName: 'Reyes' };

function family() {
  const ministry = new ExampleMinistry();
  const parents: Parent[] = [];
  const directory = () => ministry.snapshot({ parents: [...parents] });
  const to = (students: Student[], audience: Audience) => ({
    studentIds: students.map(({ id }) => id),
    audience,
  });
  return {
    directory,
    student: (firstName: string, fields: Partial<Student> = {}) =>
      ministry.student({ firstName, lastName: 'Cole', ...fields }),
    parent(children: Student[], fields: Partial<Parent> = {}) {
      const studentIds = children.map(({ id }) => id);
      const names = { firstName: 'Pat', lastName: 'Cole' };
      parents.push({ ...ministry.stored(), ...PARENT_DEFAULTS, ...names, studentIds, ...fields });
      return parents.at(-1)!;
    },
    reach: (students: Student[], audience: Audience) => findRecipients(directory(), to(students, audience)),
    emails: (students: Student[], audience: Audience) => findEmails(directory(), to(students, audience)),
    texts: (students: Student[], audience: Audience, mode: TextMode, body = 'Hi {first_name}') =>
      bundleLines(findLines(directory(), to(students, audience)).lines, mode).map((bundle) =>
        writeText(bundle, body, sender, mode),
      ),
  };
}

describe('recipients', () => {
  test('a parent is never substituted for a student who has no phone', () => {
    const { student, parent, reach } = family();
    const ava = student('Ava');
    parent([ava], { phone: phone(1) });
    expect(reach([ava], 'students')).toEqual({
      recipients: [],
      skipped: [{ studentId: ava.id, reason: 'noPhone' }],
    });
    expect(reach([ava], 'both')).toEqual({
      recipients: [{ phone: phone(1), studentIds: [ava.id] }],
      skipped: [],
    });
  });

  test('"Do not text" is the reason given when a phone is missing too', () => {
    const { student, parent, reach } = family();
    const ava = student('Ava');
    parent([ava], { phone: phone(1), doNotText: true });
    parent([ava]);
    expect(reach([ava], 'both').skipped).toEqual([{ studentId: ava.id, reason: 'doNotText' }]);
  });

  test('a number marked on any record, even an archived one, is not texted through another', () => {
    const { student, parent, reach } = family();
    const [ava, ben] = [student('Ava', { phone: phone(1) }), student('Ben', { phone: phone(2) })];
    parent([], { phone: phone(1), doNotText: true });
    student('Old', { phone: phone(2), doNotText: true, active: false });
    expect(reach([ava, ben], 'students')).toEqual({
      recipients: [],
      skipped: [ava, ben].map(({ id }) => ({ studentId: id, reason: 'doNotText' })),
    });
  });

  test('a student’s "Do not text" leaves their parent’s own number open', () => {
    const { student, parent, reach } = family();
    const ava = student('Ava', { phone: phone(1), doNotText: true });
    parent([ava], { phone: phone(2) });
    expect(reach([ava], 'both').recipients).toEqual([{ phone: phone(2), studentIds: [ava.id] }]);
  });

  test('one parent can be singled out', () => {
    const { student, parent, directory } = family();
    const ava = student('Ava');
    parent([ava], { phone: phone(1) });
    const { id: parentId } = parent([ava], { phone: phone(2) });
    expect(findRecipients(directory(), { studentIds: [ava.id], audience: 'parents', parentId })).toEqual({
      recipients: [{ phone: phone(2), studentIds: [ava.id] }],
      skipped: [],
    });
  });

  test('emails follow the audience, once each, whatever was said about texts', () => {
    const { student, parent, emails } = family();
    const children = [student('Ava', { email: 'ava@example.org' }), student('Ben')];
    parent(children, { email: 'pat@example.org', doNotText: true });
    expect(emails(children, 'parents')).toEqual(['pat@example.org']);
    expect(emails(children, 'both')).toEqual(['ava@example.org', 'pat@example.org']);
  });

  test('in any family, each student is reached or skipped and no refused number is used', () => {
    const person = fc.record({
      phone: fc.option(fc.integer({ min: 1, max: 8 }).map(phone)),
      doNotText: fc.nat(5).map((roll) => roll === 0),
    });
    const parents = fc.array(fc.tuple(person, fc.uniqueArray(fc.nat(7), { maxLength: 3 })), { maxLength: 6 });
    const audience = fc.constantFrom<Audience>('students', 'parents', 'both');
    fc.assert(
      fc.property(fc.array(person, { maxLength: 8 }), parents, audience, (children, adults, audience) => {
        const { student, parent, reach, texts } = family();
        const students = children.map((fields) => student('Kid', fields));
        const linked = adults.map(([fields, at]) =>
          parent(
            at.flatMap((index) => students[index] ?? []),
            fields,
          ),
        );
        const refused = [...students, ...linked].filter((one) => one.doNotText).map((one) => one.phone);
        const expected = students.flatMap((kid) =>
          [
            ...(audience === 'parents' ? [] : [kid]),
            ...(audience === 'students' ? [] : linked.filter((one) => one.studentIds.includes(kid.id))),
          ]
            .filter((one) => one.phone && !refused.includes(one.phone))
            .map((one) => `${kid.id} ${one.phone}`),
        );
        const pairs = (list: { phone: string; studentIds: string[] }[]) =>
          list.flatMap((one) => one.studentIds.map((id) => `${id} ${one.phone}`)).sort();

        const { recipients, skipped } = reach([...students, ...students], audience);
        expect(pairs(recipients)).toEqual([...new Set(expected)].sort());
        expect(new Set(recipients.map((one) => one.phone)).size).toBe(recipients.length);
        expect(skipped.map((one) => one.studentId)).toEqual(
          students.map(({ id }) => id).filter((id) => !expected.some((pair) => pair.startsWith(id))),
        );
        const each = texts(students, audience, 'individual');
        expect(pairs(each.map((text) => ({ ...text, phone: text.phones.join() })))).toEqual(
          pairs(recipients),
        );
      }),
      { seed: 25, numRuns: 300 },
    );
  });
});

describe('texts', () => {
  test('4 students, two sharing a phone: 3 numbers and 0 skipped in a group, 4 texts one by one', () => {
    const { student, reach, texts } = family();
    const four = [1, 1, 2, 3].map((last) => student('Kid', { phone: phone(last) }));
    expect(reach(four, 'students').skipped).toEqual([]);
    expect(texts(four, 'students', 'group').map((text) => text.phones)).toEqual([[1, 2, 3].map(phone)]);
    expect(texts(four, 'students', 'individual')).toHaveLength(4);
  });

  test('a large group text is never split, and an empty one is no text', () => {
    const { student, texts } = family();
    const crowd = Array.from({ length: 40 }, (_, at) => student('Kid', { phone: phone(at) }));
    expect(texts(crowd, 'students', 'group').map((text) => text.phones.length)).toEqual([40]);
    expect(texts(crowd, 'parents', 'group')).toEqual([]);
  });

  test('a parent of two gets one text, about "Ava and Ben"', () => {
    const { student, parent, texts } = family();
    const children = [student('Ava'), student('Ben')];
    parent(children, { phone: phone(1) });
    const body = '{first_name} / {last_name} / {student_name} / {my_name}';
    expect(texts(children, 'parents', 'individual', body)).toEqual([
      {
        phones: [phone(1)],
        names: ['Pat Cole'],
        studentIds: children.map(({ id }) => id),
        audience: 'parents',
        body: 'Ava and Ben / Cole / Ava Cole and Ben Cole / Dana',
      },
    ]);
  });

  test('a child who uses a parent’s phone does not make it ring twice', () => {
    const { student, parent, texts } = family();
    const ava = student('Ava', { phone: phone(1) });
    parent([ava], { phone: phone(1) });
    expect(texts([ava], 'both', 'individual')).toMatchObject([{ audience: 'both', body: 'Hi Ava' }]);
  });

  test('a prepared text may no longer go once its number is marked', () => {
    const { student, parent, texts, directory } = family();
    const [text] = texts([student('Ava', { phone: phone(1) })], 'students', 'individual');
    expect(mayStillSend(directory(), text!)).toBe(true);
    parent([], { phone: phone(1), doNotText: true });
    expect(mayStillSend(directory(), text!)).toBe(false);
  });
});

describe('merge fields', () => {
  const fill = (body: string, student: Partial<Student>, group = false) =>
    fillMessage(body, { students: [{ firstName: 'Ava', lastName: 'Cole', ...student }], sender, group });

  test('{first_name} is the preferred name, else the first', () => {
    expect(fill('Hi {first_name}!', { preferredName: 'Avie' })).toBe('Hi Avie!');
    expect(fill('Hi {first_name}!', {})).toBe('Hi Ava!');
  });

  test('a group text greets everyone and names nobody', () => {
    expect(fill('Hi {first_name} {last_name}, bring {student_name}. {my_name}', {}, true)).toBe(
      'Hi everyone, bring your student. Dana',
    );
  });

  test.each(['$&', '$1', '{my_name}', '{nope}', '=Zoë, "Z"\n🎉'])('the name %j stays as typed', (name) => {
    expect(fill('{first_name} {last_name}', { firstName: name })).toBe(`${name} Cole`);
  });

  test('unknown fields are refused by name', () => {
    const problem = (body: string) => message.safeParse(body).error?.issues[0]?.message;
    expect(problem('Hi {frist_name}')).toMatch(/^\{frist_name\} is not a merge field/);
    expect(problem('{a} {constructor} {a}')).toMatch(/^\{a\} and \{constructor\} are not merge fields/);
    expect(problem('Hi {first_name} :-} {')).toBeUndefined();
  });
});

describe('the contact log', () => {
  const ministry = new ExampleMinistry();
  const contact = (studentIds: string[], createdAt: string): Contact => ({
    ...ministry.stored(),
    ...({ channel: 'text', audience: 'students', outcome: 'opened', staffId: 'dana' } as const),
    studentIds,
    createdAt,
  });

  test('the latest contact wins, in whatever order entries arrive', () => {
    const log = [
      contact(['ava'], '2026-10-13T12:00:00.000Z'),
      contact(['ava', 'ben'], '2026-10-01T12:00:00.000Z'),
    ];
    expect(Object.fromEntries(lastContacts(log))).toEqual({ ava: log[0], ben: log[1] });
  });

  test('the past week begins at the ministry’s midnight, 7 days ago', () => {
    const log = [contact(['ava'], '2026-10-07T05:00:00.000Z'), contact(['ben'], '2026-10-07T04:59:59.000Z')];
    const students = ['ava', 'ben', 'cy'].map((id) => ({ id }));
    expect(contactedInPastWeek(log, students, { today: TODAY, timeZone: ZONE })).toEqual([{ id: 'ava' }]);
  });
});
