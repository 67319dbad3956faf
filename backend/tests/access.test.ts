import { PERMISSIONS } from '@ymd/core/contract/access';
import { isWrite } from '@ymd/core/contract/route';
import { routes } from '@ymd/core/contract/routes';
import { beforeAll, describe, expect, it } from 'vitest';
import { Client, type Member, type Response } from '../testing/client';
import { EXAMPLE_NOW } from '../testing/server';
import { type Ministry, placeholders, plantMinistry, textOf } from './accessMinistry';
import { ACCESS, cases, guarded } from './accessTable';
import { useServer } from './support';

const OURS = 'Zebulonia';
const THEIRS = 'Quillfeather';

const api = useServer();

const outcome = ({ status, body }: Response<{ code: string }>) =>
  status < 300 ? 'done' : `${status} ${body.code}`;

let ours: Ministry;
let theirs: Ministry;
let deactivated: Member;
let signedOut: Member;

beforeAll(async () => {
  ours = await plantMinistry(api, OURS);
  theirs = await plantMinistry(api, THEIRS);
  await ours.fill();
  await theirs.fill();
  deactivated = await ours.admin.invite({ role: 'admin' });
  await ours.admin.call('staff.update', { params: { id: deactivated.staff.id }, body: { active: false } });
  signedOut = await ours.admin.invite({ role: 'admin' });
  await signedOut.call('auth.logout');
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

  it('turns away strangers, and admins who signed out or were deactivated', async () => {
    const replies = [];
    for (const who of [api.anonymous, signedOut, deactivated])
      replies.push(await ours.send(who, route, sample));
    expect(replies.map(outcome)).toEqual(['401 unauthenticated', '401 unauthenticated', '401 deactivated']);
    expect(replies.map(textOf).join()).not.toContain(OURS);
  });

  if (need === 'admin')
    it('refuses staff who hold every permission', async () => {
      await ours.grant(PERMISSIONS);
      expect(outcome(await ours.send(ours.volunteer, route, sample))).toBe('403 not_allowed');
    });
  else
    it.each(PERMISSIONS)('answers staff who lack only %s by the table', async (lacking) => {
      const ministry = lacking === need ? ours : await untouched();
      await ministry.grant(PERMISSIONS.filter((permission) => permission !== lacking));
      const reply = await ministry.send(ministry.volunteer, route, sample);
      expect(outcome(reply)).toBe(lacking === need ? '403 not_allowed' : 'done');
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

it('takes no token that has expired, or that this server did not sign', async () => {
  const { accessToken } = (await api.signUp()).session;
  const [header, claims, signature] = accessToken.split('.');
  const encoded = (part: object) => Buffer.from(JSON.stringify(part)).toString('base64url');
  const own = JSON.parse(Buffer.from(claims, 'base64url').toString());
  const answerTo = async (...parts: string[]) =>
    outcome(await new Client(api.url, parts.join('.')).send('students.list'));
  const refused = [
    await answerTo(encoded({ alg: 'none' }), claims, ''),
    await answerTo(header, encoded({ ...own, exp: own.exp + 1 }), signature),
    await answerTo(api.server.signAccessToken({ ...own, ministryId: ours.admin.staff.ministryId })),
  ];
  api.setNow(Date.parse(EXAMPLE_NOW) + 15 * 60_000 - 1);
  expect(await answerTo(accessToken)).toBe('done');
  api.setNow(Date.parse(EXAMPLE_NOW) + 15 * 60_000);
  expect([...refused, await answerTo(accessToken)]).toEqual(Array(4).fill('401 unauthenticated'));
});

it('has logged nothing in all of that', () => expect(api.logs).toEqual([]));
