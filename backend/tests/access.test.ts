import { PERMISSIONS } from '@ymd/core/contract/access';
import { isWrite } from '@ymd/core/contract/route';
import { routes } from '@ymd/core/contract/routes';
import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import type { Member, Response } from '../testing/client';
import { type Ministry, placeholders, plantMinistry } from './accessMinistry';
import { ACCESS, type Row, VARIANTS } from './accessTable';
import { useServer } from './support';

const OURS = 'Zebulonia';
const THEIRS = 'Quillfeather';

const api = useServer();
const cases = [
  ...Object.entries(ACCESS).map(([route, row]) => [route, route, ...row]),
  ...VARIANTS.map(([what, route, ...row]) => [`${route}, ${what}`, route, ...row]),
].map(([title, route, need, sample]: [string, string, ...Row]) => ({ title, route, need, sample }));
const guarded = cases.filter(({ need }) => need !== 'nothing');

const outcome = ({ status, body }: Response<{ code: string }>) =>
  status < 300 ? 'done' : `${status} ${body.code}`;
const textOf = ({ headers, bytes }: Response<unknown>) =>
  JSON.stringify(headers) +
  (headers['content-type'] === 'application/zip'
    ? Object.values(unzipSync(bytes))
        .map((file) => strFromU8(file))
        .join()
    : bytes.toString());

let ours: Ministry;
let theirs: Ministry;
let deactivated: Member;

beforeAll(async () => {
  ours = await plantMinistry(api, OURS);
  theirs = await plantMinistry(api, THEIRS);
  await ours.fill();
  await theirs.fill();
  deactivated = await ours.admin.invite({ role: 'admin' });
  await ours.admin.call('staff.update', { params: { id: deactivated.staff.id }, body: { active: false } });
});

it('has a row for every route, and for no other', () => {
  expect(Object.keys(ACCESS).sort()).toEqual(Object.keys(routes).sort());
});

it.each(cases.filter(({ need }) => need === 'nothing'))(
  '$title is open to all',
  async ({ route, sample }) => {
    const ministry = await plantMinistry(api, OURS);
    expect(outcome(await ministry.send(api.anonymous, route, sample))).toBe('done');
  },
);

describe.each(guarded)('$title', ({ route, need, sample }) => {
  const untouched = () => (isWrite(routes[route]) ? plantMinistry(api, OURS) : ours);

  it('turns away strangers and deactivated admins', async () => {
    expect(outcome(await ours.send(api.anonymous, route, sample))).toBe('401 unauthenticated');
    expect(outcome(await ours.send(deactivated, route, sample))).toBe('401 deactivated');
  });

  if (need !== 'signIn')
    it(`refuses staff who hold everything but ${need}`, async () => {
      await ours.grant(PERMISSIONS.filter((permission) => permission !== need));
      expect(outcome(await ours.send(ours.volunteer, route, sample))).toBe('403 not_allowed');
    });

  if (need !== 'admin')
    it(`serves staff who hold only ${need}`, async () => {
      const ministry = await untouched();
      await ministry.grant([need]);
      expect(outcome(await ministry.send(ministry.volunteer, route, sample))).toBe('done');
    });

  it('serves an admin', async () => {
    const ministry = await untouched();
    // The last admin may not leave.
    if (route === 'auth.deleteMe') await ministry.admin.invite({ role: 'admin' });
    expect(outcome(await ministry.send(ministry.admin, route, sample))).toBe('done');
  });

  // One id at a time, so that a check on the first cannot hide a missing check on the second.
  for (const kind of placeholders(sample).filter((each) => each !== 'newEmail'))
    it(`refuses another ministry’s admin our ${kind}`, async () => {
      const reply = await theirs.send(theirs.admin, route, sample, (each) =>
        (each === kind ? ours : theirs).idOf(each),
      );
      expect(placeholders(sample.params).includes(kind) ? [404] : [404, 422]).toContain(reply.status);
      expect(textOf(reply)).not.toContain(OURS);
    });
});

describe('planted text', () => {
  const reads = guarded.filter(({ route }) => !isWrite(routes[route]));

  async function routesShowing(text: string, ministry: Ministry, who: Member) {
    const showing = [];
    for (const { route, sample } of reads)
      if (textOf(await ministry.send(who, route, sample)).includes(text)) showing.push(route);
    return showing;
  }

  it('reaches its own ministry and no other', async () => {
    expect(await routesShowing(OURS, ours, ours.admin)).toEqual(
      expect.arrayContaining(['students.list', 'stats.names', 'reports.ofGroup', 'ministry.export']),
    );
    expect(await routesShowing(OURS, theirs, theirs.admin)).toEqual([]);
  });

  it.each([
    ['private', PERMISSIONS],
    ['staff', PERMISSIONS.filter((permission) => permission !== 'viewMoments')],
  ] as const)('of a %s moment reaches only those who may read it', async (visibility, held) => {
    const author = await ours.admin.invite();
    const text = `Told in confidence, ${visibility}`;
    const { id } = await author.call('moments.create', {
      body: { studentIds: [await ours.idOf('student')], body: text, visibility },
    });
    await ours.grant(held);
    expect(await routesShowing(text, ours, author)).toEqual(['moments.list']);
    expect(await routesShowing(text, ours, ours.admin)).toEqual(['ministry.export', 'moments.list']);
    expect(await routesShowing(text, ours, ours.volunteer)).toEqual([]);
    for (const route of ['moments.get', 'moments.update', 'moments.remove'])
      expect((await ours.send(ours.volunteer, route, { params: { id } })).status).toBe(404);
    await ours.grant(['viewMoments']);
    expect(await routesShowing(text, ours, ours.volunteer)).toEqual(
      visibility === 'staff' ? ['moments.list'] : [],
    );
  });

  it.each(Object.keys(ACCESS).filter((route) => route.endsWith('.create') && route !== 'promotions.create'))(
    'is neither shown nor changed when %s reuses its record’s id',
    async (route) => {
      const read = route.replace('create', 'get');
      const target = ACCESS[read][1];
      const before = await ours.send(ours.admin, read, target);
      const id = await ours.idOf(placeholders(target)[0]);
      const reply = await theirs.send(theirs.admin, route, { body: { ...ACCESS[route][1].body, id } });
      expect(reply.status).toBeLessThan(500);
      expect(textOf(reply)).not.toContain(OURS);
      expect((await ours.send(ours.admin, read, target)).body).toEqual(before.body);
    },
  );

  it('is not shown to a colleague who reuses a private moment’s id or retry key', async () => {
    const studentIds = [await ours.idOf('student')];
    const headers = { 'idempotency-key': 'the same key' };
    const { id } = await ours.admin.call('moments.create', { body: { studentIds, body: 'Secret' }, headers });
    for (const input of [
      { body: { id, studentIds, body: 'Mine' } },
      { body: { studentIds, body: 'Mine' }, headers },
    ])
      expect(textOf(await ours.volunteer.send('moments.create', input))).not.toContain('Secret');
    expect((await ours.admin.call('moments.get', { params: { id } })).body).toBe('Secret');
  });

  it('stays out of the log and the reply when a failure quotes it', async () => {
    expect(api.logs).toEqual([]);
    const write = vi.spyOn(api.server.stores, 'write');
    write.mockRejectedValueOnce(new Error(`Failing row contains\n    at ${OURS}`));
    const reply = await ours.admin.send('students.create', { body: { firstName: OURS, lastName: OURS } });
    write.mockRestore();
    expect(reply.status).toBe(500);
    expect(api.logs).toEqual([expect.stringContaining('POST /students')]);
    expect(api.logs.join() + textOf(reply)).not.toContain(OURS);
  });
});
