import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { linkForEmail } from '../src/services/links';
import { EXAMPLE_NOW, startServer, type TestServer } from '../testing/server';

let inbox: { to: string; token: string }[];
let smtp: SMTPServer;
let api: TestServer;

beforeEach(async () => {
  inbox = [];
  smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('full') ? new Error('Mailbox full') : undefined),
    async onData(stream, { envelope }, done) {
      const letter = (await text(stream)).replaceAll('=\r\n', '');
      inbox.push({
        to: envelope.rcptTo[0].address,
        token: /https:\/\/youth\.example\.org\/link#([\w-]+)/.exec(letter)![1],
      });
      done();
    },
  });
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  const SMTP_URL = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  api = await startServer({
    now: EXAMPLE_NOW,
    frozen: true,
    env: { SMTP_URL, PUBLIC_URL: 'https://youth.example.org' },
  });
});
afterEach(async () => {
  await api.close();
  await new Promise<void>((resolve) => smtp.close(resolve));
});

const verify = async (token: string) =>
  (await api.anonymous.send('auth.verifyLink', { body: { token } })).status;
const ask = (email: string) =>
  api.anonymous.send('auth.requestLink', { body: { email }, headers: { host: 'elsewhere.example' } });
const invite = async (email: string) =>
  (await api.signUp()).call('auth.invite', { body: { firstName: 'Val', lastName: 'Lee', email } });

it('tells the sign-in screen that mail is on, and that sign-up closes after the first ministry', async () => {
  expect(await api.anonymous.call('auth.options')).toEqual({ mail: true, signup: true });
  await api.signUp();
  expect(await api.anonymous.call('auth.options')).toEqual({ mail: true, signup: false });
});

it('mails an invite', async () => {
  const { mailed, token } = await invite('val@example.org');
  expect([mailed, inbox]).toEqual([true, [{ to: 'val@example.org', token }]]);
});

it('still gives the admin the link when the mail is refused', async () => {
  const { mailed, token } = await invite('full@example.org');
  expect([mailed, await verify(token)]).toEqual([false, 200]);
  expect(api.logs.join()).not.toContain('full@');
});

it('answers every request for a link alike, and mails links that last 15 minutes', async () => {
  const { staff } = await api.signUp();
  for (const email of ['nobody@example.org', staff.email, staff.email]) {
    const { status, bytes } = await ask(email);
    expect([status, bytes.length]).toEqual([202, 0]);
  }
  await vi.waitFor(() => expect(inbox.map(({ to }) => to)).toEqual([staff.email, staff.email]), 20_000);
  api.setNow(Date.parse(EXAMPLE_NOW) + 15 * 60_000 - 1);
  expect(await verify(inbox[0].token)).toBe(200);
  api.setNow(Date.parse(EXAMPLE_NOW) + 15 * 60_000);
  expect(await verify(inbox[1].token)).toBe(401);
});

it('answers a request for a link before it looks for the account, so the wait tells nothing', async () => {
  const { staff } = await api.signUp();
  const { lookups } = api.server;
  const account = lookups.account.bind(lookups);
  let release: () => void;
  const held = new Promise<void>((resolve) => (release = resolve));
  vi.spyOn(lookups, 'account').mockImplementation((email) => held.then(() => account(email)));
  const stuck = new Promise((resolve) => setTimeout(resolve, 20_000, 'no answer').unref());
  expect(await Promise.race([ask(staff.email), stuck])).toMatchObject({ status: 202 });
  release();
  await vi.waitFor(() => expect(inbox).toHaveLength(1), 20_000);
});

it('mails one address 5 links in 15 minutes, however many are asked for', async () => {
  const { staff } = await api.signUp();
  const counted = vi.spyOn(api.server.lookups, 'countAttempt');
  const lookedUp = vi.spyOn(api.server.lookups, 'account');
  for (let n = 0; n < 7; n++) await ask(staff.email);
  await vi.waitFor(() => expect([counted.mock.settledResults.length, inbox.length]).toEqual([7, 5]), 20_000);
  expect(lookedUp).toHaveBeenCalledTimes(5);
});

it('makes a link for the server’s command', async () => {
  await api.signUp({ email: 'pat@example.org' });
  expect(await verify((await linkForEmail(api.server, 'Pat@Example.org')).split('#')[1])).toBe(200);
  await expect(linkForEmail(api.server, 'nobody@example.org')).rejects.toThrow('No account');
});
