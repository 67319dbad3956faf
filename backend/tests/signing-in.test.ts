import { randomUUID } from 'node:crypto';
import * as argon2 from '@node-rs/argon2';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { Client, PASSWORD, signIn } from '../testing/client';
import { EXAMPLE_NOW, startStandIn } from '../testing/server';
import { useServer } from './support';

// The real functions, watched.
vi.mock('@node-rs/argon2', { spy: true });

const api = useServer();
const NEW_PASSWORD = 'seven lanterns by the lake';
const later = (minutes: number) => api.setNow(Date.parse(EXAMPLE_NOW) + minutes * 60_000);
const verify = (token: string) => api.anonymous.send('auth.verifyLink', { body: { token } });
const login = (email: string, password: string) =>
  api.anonymous.send('auth.login', { body: { email, password } });
const times = <Result>(length: number, work: () => Promise<Result>) =>
  Promise.all(Array.from({ length }, work));

describe('passwords', () => {
  const email = 'pat.pastor@example.org';
  it.each([
    ['sevench', 'at least 8 characters'],
    ['k'.padEnd(201, 'lantern'), 'at most 200 characters'],
    ...['Password123', '12345678', '87654321', 'abababab', ' '.repeat(8), 'youthgroup1', 'John3:16'].map(
      (guess) => [guess, 'too easy to guess'],
    ),
    ['Pat.Pastor@example.org', 'your email address'],
  ])('cannot be “%s”, at sign-up or later', async (password, why) => {
    const refused = { status: 422, body: { field: 'password', message: expect.stringContaining(why) } };
    const body = {
      ministryName: 'New',
      timeZone: 'UTC',
      firstName: 'Pat',
      lastName: 'Pastor',
      email,
      password,
    };
    expect(await api.anonymous.send('auth.signup', { body })).toMatchObject(refused);
    const admin = await api.signUp({ email });
    expect(
      await admin.send('auth.setPassword', { body: { password, currentPassword: PASSWORD } }),
    ).toMatchObject(refused);
    await admin.call('ministry.remove', { body: { name: 'Example Youth', currentPassword: PASSWORD } });
  });

  it.each(['eightchs', 'k'.padEnd(200, 'lantern'), ' señal 🌄 de humo '])(
    'can be “%s”, of which every character counts',
    async (password) => {
      const { email } = (await api.signUp({ password })).staff;
      expect((await login(email, password.slice(0, -1))).status).toBe(401);
      expect((await login(email, password)).status).toBe(200);
    },
  );

  it('need the current one to change, and end other sign-ins', async () => {
    const here = await api.signUp();
    const there = await signIn(api.url, here.staff.email);
    const wrong = await here.send('auth.setPassword', {
      body: { password: NEW_PASSWORD, currentPassword: 'a guess' },
    });
    expect([wrong.status, wrong.body.field]).toEqual([422, 'currentPassword']);
    await here.call('auth.setPassword', { body: { password: NEW_PASSWORD, currentPassword: PASSWORD } });
    expect([(await here.send('auth.me')).status, (await there.send('auth.me')).status]).toEqual([200, 401]);
    expect((await login(here.staff.email, PASSWORD)).status).toBe(401);
    expect((await login(here.staff.email, NEW_PASSWORD)).status).toBe(200);
  });

  it('can be reset for an hour after a link', async () => {
    const admin = await api.signUp();
    const { token } = await admin.call('staff.link', { params: { id: admin.staff.id } });
    const { accessToken, refreshToken } = (await verify(token)).body;
    expect(await new Client(api.url, accessToken).call('auth.password')).toEqual({
      isSet: true,
      needsCurrent: false,
    });
    later(60);
    const renewed = await api.anonymous.call('auth.refresh', { body: { refreshToken } });
    expect((await new Client(api.url, renewed.accessToken).call('auth.password')).needsCurrent).toBe(true);
  });
});

describe('failed sign-ins', () => {
  it.each([
    [9, 200],
    [10, 429],
  ])('after %i of them the right password gets a %i', async (failures, status) => {
    const { email } = (await api.signUp()).staff;
    await times(failures, () => login(email.toUpperCase(), 'a wrong guess'));
    expect((await login(email, PASSWORD)).status).toBe(status);
  });

  it('are judged 10 times however many come at once, and lock the account for 15 minutes', async () => {
    const { email } = (await api.signUp()).staff;
    const replies = await times(30, () => login(email, 'a wrong guess'));
    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(10).fill(401),
      ...Array(20).fill(429),
    ]);
    later(14.99);
    expect((await login(email, PASSWORD)).body.message).toBe(
      '10 sign-ins have failed. Try again in 15 minutes',
    );
    later(15);
    expect((await login(email, PASSWORD)).status).toBe(200);
  });

  it('count guesses at the current password too', async () => {
    const admin = await api.signUp();
    const change = (currentPassword: string) =>
      admin.send('auth.setPassword', { body: { password: NEW_PASSWORD, currentPassword } });
    await times(10, () => change('a wrong guess'));
    expect((await change(PASSWORD)).status).toBe(429);
  });
});

describe('an email without an account', () => {
  async function emails() {
    const admin = await api.signUp();
    const [withoutPassword, deactivated] = [await admin.invite(), await admin.invite()];
    await deactivated.call('auth.setPassword', { body: { password: PASSWORD } });
    await admin.call('staff.update', { params: { id: deactivated.staff.id }, body: { active: false } });
    return [admin, withoutPassword, deactivated]
      .map(({ staff }) => staff.email)
      .concat(`${randomUUID()}@example.org`);
  }

  it('gets the same status, headers and words as any wrong password, the limit included', async () => {
    const answers = [];
    for (const email of await emails()) {
      const replies = [];
      for (let n = 0; n < 11; n++) replies.push(await login(email, 'a wrong guess'));
      answers.push(replies.map(({ status, headers, body }) => [status, Object.keys(headers), body]));
    }
    expect(answers[0].map(([status]) => status)).toEqual([...Array(10).fill(401), 429]);
    expect(answers).toEqual(Array(4).fill(answers[0]));
  });

  it('costs the same: one check against a hash of the same strength, and one counted attempt', async () => {
    const write = vi.spyOn(api.database, 'write');
    onTestFinished(() => write.mockRestore());
    for (const email of await emails()) {
      vi.clearAllMocks();
      await login(email, 'a wrong guess');
      expect(vi.mocked(argon2.verify).mock.calls).toEqual([
        [expect.stringMatching(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/), 'a wrong guess'],
      ]);
      expect([vi.mocked(argon2.hash).mock.calls.length, write.mock.calls.length]).toEqual([0, 1]);
    }
  });
});

describe('one address', () => {
  it('lets thirty volunteers in at once, by link and then by password after two typing slips each', async () => {
    const admin = await api.signUp();
    const statuses = await times(30, async () => {
      const volunteer = await admin.invite();
      await volunteer.call('auth.setPassword', { body: { password: NEW_PASSWORD } });
      await times(2, () => login(volunteer.staff.email, 'a typing slip'));
      const { refreshToken } = (await login(volunteer.staff.email, NEW_PASSWORD)).body;
      return (await api.anonymous.send('auth.refresh', { body: { refreshToken } })).status;
    });
    expect(statuses).toEqual(Array(30).fill(200));
  });

  it('may call a public route 1,200 times a minute, whatever address it claims to forward for', async () => {
    // The rate limiter reads the real clock.
    vi.useFakeTimers({ toFake: ['Date'] });
    const fresh = await startStandIn();
    onTestFinished(() => fresh.close().finally(vi.useRealTimers));
    const ask = (n: number) =>
      fresh.anonymous.send('auth.requestLink', {
        body: { email: 'pat@example.org' },
        headers: { 'x-forwarded-for': `192.0.2.${n % 200}` },
      });
    for (let n = 0; n < 1200; n++) expect((await ask(n)).status).toBe(202);
    expect(await ask(0)).toMatchObject({ status: 429, body: { message: expect.stringContaining('1,200') } });
    vi.setSystemTime(Date.now() + 60_001);
    expect((await ask(0)).status).toBe(202);
  });
});
