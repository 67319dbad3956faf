import { expect, it } from 'vitest';
import { readSettings } from '../src/settings';

it('listens only on this computer by default, and takes an empty variable for an unset one', () => {
  expect(readSettings({ PORT: '', HOST: '' })).toMatchObject({
    port: 4000,
    host: '127.0.0.1',
    trustProxy: false,
  });
});

it.each([
  [{}, 'open'],
  [{ HOST: '::1', PUBLIC_URL: 'http://localhost:4000' }, 'open'],
  [{ HOST: '0.0.0.0' }, 'first'],
  [{ PUBLIC_URL: 'https://youth.example.org' }, 'first'],
  [{ TRUST_PROXY: '127.0.0.1' }, 'first'],
  [{ HOST: '0.0.0.0', SIGNUP: 'open' }, 'open'],
  [{ SIGNUP: 'Closed' }, 'closed'],
])('with %j, sign-up is %s', (variables, signup) => {
  expect(readSettings(variables).signup).toBe(signup);
});

it.each([
  [{ PORT: 'eighty' }, 'PORT must be a number from 0 to 65535'],
  [{ PORT: '65536' }, 'PORT must be a number from 0 to 65535'],
  [{ SIGNUP: 'false' }, 'SIGNUP must be open or closed'],
  [{ DATABASE_URL: 'youth.db' }, 'DATABASE_URL must start with postgres://'],
  [{ PUBLIC_URL: 'youth.example.org' }, 'PUBLIC_URL must be an address'],
  [{ SMTP_URL: 'smtp://mail.example.org' }, 'SMTP_URL needs PUBLIC_URL'],
])('refuses %j and names the variable', (variables, message) => {
  expect(() => readSettings(variables)).toThrow(message);
});
