import { expect, it, onTestFinished } from 'vitest';
import { Client, signUp } from '../testing/client';
import { runCommand, startProcess } from '../testing/command';
import { createTestDatabase } from '../testing/databases';

it('serves, makes a link that signs a locked-out admin in, and stops cleanly', async () => {
  const { env, remove } = await createTestDatabase();
  onTestFinished(remove);
  const { url, stop } = await startProcess(env);
  onTestFinished(async () => void (await stop('SIGKILL')));
  const { staff } = await signUp(url);

  const token = (await runCommand(['link', staff.email.toUpperCase()], env)).stdout.trim().split('#')[1];
  expect((await new Client(url).call('auth.verifyLink', { body: { token } })).staff.id).toBe(staff.id);

  expect(await stop()).toBe(0);
});

it('says how it is used, and names a bad setting', async () => {
  await expect(runCommand(['link'], {})).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Usage: /),
  });
  await expect(runCommand(['serve'], { PORT: 'eighty' })).rejects.toMatchObject({
    stderr: expect.stringMatching(/^PORT must/),
  });
});
