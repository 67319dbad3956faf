import { PERMISSIONS } from '@ymd/core/contract/access';
import { isWrite } from '@ymd/core/contract/route';
import { routes } from '@ymd/core/contract/routes';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import type { Member } from '../testing/client';
import { type Ministry, placeholders, plantMinistry, textOf } from './accessMinistry';
import { ACCESS, guarded } from './accessTable';
import { useServer } from './support';

const OURS = 'Zebulonia';
const THEIRS = 'Quillfeather';

const api = useServer();
let ours: Ministry;
let theirs: Ministry;

beforeAll(async () => {
  [ours, theirs] = [await plantMinistry(api, OURS), await plantMinistry(api, THEIRS)];
  await ours.fill();
  await theirs.fill();
});

describe('planted text', () => {
  const reads = guarded.filter(({ route }) => !isWrite(routes[route]));
  const writes = guarded.filter(({ route }) => isWrite(routes[route]));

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

  it('is neither shown nor changed by any write of another ministry, which has the same ids', async () => {
    const everything = async () => {
      const texts = [];
      // These two note in the log that they were read, or show that log.
      for (const { route, sample } of reads.filter(
        ({ route }) => !['ministry.export', 'audit.list'].includes(route),
      ))
        texts.push([route, (await ours.send(ours.admin, route, sample)).bytes.toString()]);
      return texts;
    };
    const before = await everything();
    for (const { route, sample } of writes) {
      const twin = await plantMinistry(api, THEIRS, ours);
      if (route === 'auth.deleteMe') await twin.admin.invite({ role: 'admin' });
      const reply = await twin.send(twin.admin, route, sample);
      expect([route, reply.status < 300, textOf(reply).includes(OURS)]).toEqual([route, true, false]);
    }
    expect(await everything()).toEqual(before);
  });

  it('of a private moment is in no reply to a colleague’s write about its student', async () => {
    const ministry = await plantMinistry(api, THEIRS);
    await ministry.grant(PERMISSIONS);
    await ministry.admin.call('moments.create', {
      body: { studentIds: [await ministry.idOf('student')], body: 'Secret' },
    });
    const allowed = writes.filter(({ route, need }) => need !== 'admin' && !route.startsWith('auth.'));
    // Deletions come last, so that the other writes still find their records.
    for (const { route, sample } of allowed.sort(
      (a, b) => +a.route.endsWith('.remove') - +b.route.endsWith('.remove'),
    ))
      expect(textOf(await ministry.send(ministry.volunteer, route, sample))).not.toContain('Secret');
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
