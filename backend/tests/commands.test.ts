import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { Client, signUp } from '../testing/client';
import { createTestDatabase } from '../testing/databases';

const COMMAND = join(import.meta.dirname, '../../scripts/command.js');
const run = (args: string[], env: object) =>
  promisify(execFile)(process.execPath, [COMMAND, ...args], { env: { ...env } });

it('serves, makes a link that signs a locked-out admin in, and stops cleanly', async () => {
  const { env, remove } = await createTestDatabase();
  const server = spawn(process.execPath, [COMMAND, 'serve'], { env: { ...env, PORT: '0' } });
  onTestFinished(async () => {
    server.kill('SIGKILL');
    await remove();
  });
  const url = /http:\S+/.exec(String(await once(server.stdout, 'data')))![0];
  const { staff } = await signUp(url);

  const token = (await run(['link', staff.email.toUpperCase()], env)).stdout.trim().split('#')[1];
  expect((await new Client(url).call('auth.verifyLink', { body: { token } })).staff.id).toBe(staff.id);

  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
});

it('says how it is used, and names a bad setting', async () => {
  await expect(run(['link'], {})).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Usage: /),
  });
  await expect(run(['serve'], { PORT: 'eighty' })).rejects.toMatchObject({
    stderr: expect.stringMatching(/^PORT must/),
  });
});
