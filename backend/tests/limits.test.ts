import { randomUUID } from 'node:crypto';
import type { Route } from '@ymd/core/contract/route';
import { routes } from '@ymd/core/contract/routes';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import type { z } from 'zod';
import { refusal, useCappedServer } from './cappedServer';
import { importRoster, lines } from './importSupport';
import { jsonSchemaOf } from './random/values';
import { addEvent, addStudent, mark } from './support';

const MB = 1024 * 1024;
const JSON_TYPE = { 'content-type': 'application/json' };
const api = useCappedServer();

async function ministryOf(count: number) {
  const admin = await api.signUp();
  await importRoster(
    admin,
    lines('Name,Grade', ...Array.from({ length: count }, (_, n) => `Sam Number${n},9`)),
  );
  return { admin, students: (await admin.call('students.list')).items };
}

it('has a bound on every text and list that a route takes', () => {
  function unbounded(schema: z.core.JSONSchema.JSONSchema, path: string): string[] {
    const types = [schema.type].flat();
    const bounded = schema.maxLength ?? schema.maxItems ?? schema.enum ?? schema.pattern;
    const inner = [schema.items, schema.propertyNames, ...(schema.anyOf ?? [])].filter(Boolean);
    return [
      ...(!bounded && (types.includes('string') || types.includes('array')) ? [path] : []),
      ...inner.flatMap((each) => unbounded(each as never, path)),
      ...Object.entries(schema.properties ?? {}).flatMap(([name, each]) =>
        unbounded(each as never, `${path}.${name}`),
      ),
    ];
  }
  const found = Object.entries<Route>(routes).flatMap(([name, { body }]) =>
    body ? unbounded(jsonSchemaOf(body), name) : [],
  );
  // This one is a yes or a no, which its JSON schema does not say.
  expect(found).toEqual(['imports.roster.leaveOutByAge']);
});

describe('a JSON body', () => {
  it('can have 1 MB, and not a byte more', async () => {
    const admin = await api.signUp();
    const full = await admin.raw('POST', '/schools', '{"name":"North"}'.padEnd(MB), JSON_TYPE);
    expect(full.status).toBe(201);
    // The declared length is enough. Sending the bytes would race with the server closing the line.
    const over = await admin.raw('POST', '/schools', '', { ...JSON_TYPE, 'content-length': String(MB + 1) });
    expect(over).toMatchObject(refusal(413, '1 MB'));
  });

  const zeros = `[${'0,'.repeat(500_000)}0]`;
  it.each([
    ['half a million wrong ids', '/recipients', `{"studentIds":${zeros}}`, '25,000 students'],
    [
      'half a million values in a rule',
      '/groups/preview',
      `{"rules":[{"field":"age","op":"in","value":${zeros}}]}`,
      '1,000 values',
    ],
    [
      'half a million levels',
      '/reports',
      `{"weeks":${'['.repeat(500_000)}${']'.repeat(500_000)}}`,
      'weeks from 1 to 520',
    ],
    [
      'one endless password',
      '/auth/login',
      `{"email":"a@example.org","password":"${'ab'.repeat(500_000)}"}`,
      '200 characters',
    ],
  ])('of %s is refused', async (_, path, body, limit) =>
    expect(await (await api.signUp()).raw('POST', path, body, JSON_TYPE)).toMatchObject(refusal(422, limit)),
  );
});

describe('a text', () => {
  it.each([
    ['students.create', 'firstName', 100],
    ['students.create', 'lastName', 100],
    ['students.create', 'notes', 5000],
    ['parents.create', 'lastName', 100],
    ['schools.create', 'name', 100],
    ['groups.create', 'name', 100],
    ['moments.create', 'body', 5000],
  ] as const)('%s takes a %s of %i characters, and no more', async (route, field, most) => {
    const admin = await api.signUp();
    const rest = {
      'students.create': { firstName: 'Ana', lastName: 'Ames' },
      'parents.create': { firstName: 'Jo' },
      'groups.create': { type: 'managed' },
      'moments.create': { studentIds: [(await addStudent(admin)).id] },
    }[route as string];
    const send = (length: number) => admin.send(route, { body: { ...rest, [field]: 'é'.repeat(length) } });
    expect(await send(most + 1)).toMatchObject({
      status: 422,
      body: { field, message: `Use at most ${most.toLocaleString('en-US')} characters` },
    });
    expect(await send(most)).toMatchObject({ status: 201, body: { [field]: 'é'.repeat(most) } });
  });
});

describe('a batch', () => {
  it('holds 5,000 marks or ticks, and not 5,001', async () => {
    const { admin, students } = await ministryOf(5001);
    const event = { id: (await addEvent(admin, '2026-10-07')).id };
    const group = await admin.call('groups.create', { body: { name: 'Camp', type: 'managed' } });
    const { id, items } = await admin.call('checklists.create', {
      body: { groupId: group.id, title: 'Slip' },
    });
    const marks = students.map(({ id }) => ({ personId: id, personType: 'student' as const, present: true }));
    const ticks = students.map(({ id }) => ({ itemId: items[0].id, studentId: id, done: true }));
    const send = async (count: number) => [
      await admin.send('attendance.mark', { params: event, body: { marks: marks.slice(0, count) } }),
      await admin.send('ticks.set', { params: { id }, body: { ticks: ticks.slice(0, count) } }),
    ];
    const stored = async () => [
      (await admin.call('attendance.list', { params: event })).items.length,
      (await admin.call('ticks.list', { params: { id } })).items.length,
    ];
    expect(await send(5001)).toMatchObject([refusal(422, '5,000 marks'), refusal(422, '5,000 ticks')]);
    expect(await stored()).toEqual([0, 0]);
    await send(5000);
    expect(await stored()).toEqual([5000, 5000]);
  });

  it('names 25,000 students, and not 25,001', async () => {
    const admin = await api.signUp();
    const send = (studentIds: string[]) => admin.send('recipients.ofStudents', { body: { studentIds } });
    const { id } = await addStudent(admin);
    expect((await send(Array(25_000).fill(id))).status).toBe(200);
    expect(await send(Array(25_001).fill(id))).toMatchObject(refusal(422, '25,000 students'));
    expect(await send(Array.from({ length: 25_000 }, () => randomUUID()))).toMatchObject(
      refusal(422, 'not found'),
    );
  });
});

describe('a smart group', () => {
  const smart = (rules: object[]) => ({ body: { name: 'Level', type: 'smart', rules } }) as never;

  it('has 50 rules at each of 10 levels, and no more of either', async () => {
    const { admin, students } = await ministryOf(1000);
    const ever = Array.from({ length: 50 }, (_, n) => ({
      field: 'timesAttended',
      op: 'lte',
      value: 1,
      weeks: n + 1,
    }));
    const within = (id: string, count = 50) =>
      smart(Array(count).fill({ field: 'inGroup', op: 'eq', value: id }));
    let { id } = await admin.call('groups.create', smart(ever));
    expect(await admin.send('groups.create', within(id, 51))).toMatchObject(refusal(422, 'at most 50 rules'));
    for (let level = 1; level <= 10; level++) ({ id } = await admin.call('groups.create', within(id)));
    expect(await admin.send('groups.create', within(id))).toMatchObject(refusal(422, 'at most 10 deep'));

    // Followed path by path, each of these would take 50 to the power of 10 steps.
    const studentId = students[0].id;
    expect((await admin.call('groupMembers.list', { params: { id } })).items).toHaveLength(1000);
    expect((await admin.call('groups.explain', { params: { id, studentId } })).nested).toHaveLength(10);
    expect((await admin.call('groups.ofStudent', { params: { id: studentId } })).items).toHaveLength(11);
  });

  it('has 1,000 values in a rule, and not 1,001', async () => {
    const admin = await api.signUp();
    const send = (length: number) =>
      admin.send(
        'groups.create',
        smart([{ field: 'lastAttendedDaysAgo', op: 'in', value: Array.from({ length }, (_, n) => n) }]),
      );
    expect((await send(1000)).status).toBe(201);
    expect(await send(1001)).toMatchObject(refusal(422, 'Rule 1: choose at most 1,000 values'));
  });
});

it.each(['stats.trends', 'stats.reach', 'stats.names', 'stats.summary'] as const)(
  '%s covers 10 years, and not a day more',
  async (route) => {
    const admin = await api.signUp();
    const from = (from: string) => admin.send(route, { query: { from, to: '2025-10-14', figure: 'came' } });
    expect((await from('2015-10-14')).status).toBe(200);
    expect(await from('2015-10-13')).toMatchObject(refusal(422, 'at most 10 years'));
  },
);

it('imports a spreadsheet’s day one as a student who can be saved', async () => {
  const admin = await api.signUp();
  await importRoster(admin, lines('Name,Birth date,Added to roster', 'Otis Hale,1900-01-01,1900-01-01'));
  const [body] = (await admin.call('students.list')).items;
  expect((await admin.send('students.update', { params: { id: body.id }, body })).status).toBe(200);
});

it('counts a history that spans 300 years', async () => {
  const { admin, students } = await ministryOf(5000);
  for (const date of ['1900-01-03', '2026-10-07', '2199-12-25'])
    await mark(admin, await addEvent(admin, date), students);
  const { items } = await admin.call('readyMadeGroups.list');
  expect(items.find(({ name }) => name === 'Missing details').memberCount).toBe(5000);
  const fields = ['timesAttended', 'weeksMissed', 'attendanceGrid'];
  const { rows } = await admin.call('reports.ofNames', {
    body: { studentIds: students.map(({ id }) => id), fields, from: '1900-01-01', to: '1999-12-31' },
  });
  expect(rows.filter(({ timesAttended }) => timesAttended === 1)).toHaveLength(5000);
});

describe('a photo', () => {
  const blank = (width: number, height: number) =>
    sharp({ create: { width, height, channels: 3, background: 'teal' } });
  async function upload(bytes: Buffer) {
    const admin = await api.signUp();
    return admin.send('photos.upload', {
      params: { id: (await addStudent(admin)).id },
      file: { name: 'photo', bytes },
    });
  }

  it('can have 5 MB, and not a byte more', async () => {
    const jpeg = await blank(8, 8).jpeg().toBuffer();
    expect((await upload(Buffer.concat([jpeg], 5 * MB))).status).toBe(200);
    expect(await upload(Buffer.concat([jpeg], 5 * MB + 1))).toMatchObject(refusal(413, '5 MB'));
  });

  it.each([
    ['64 megapixels', 8000, 8000, false],
    ['16 megapixels', 4000, 4000, true],
    ['20,000 pixels', 20_000, 100, false],
  ])('in a small file can have %s, and not a column more', async (limit, width, height, progressive) => {
    const picture = (extra: number) =>
      blank(width + extra, height)
        .jpeg({ progressive, optimiseCoding: false })
        .toBuffer();
    expect((await upload(await picture(0))).status).toBe(200);
    expect(await upload(await picture(1))).toMatchObject(refusal(422, limit));
  });
});
