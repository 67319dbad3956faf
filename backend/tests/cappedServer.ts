import { once } from 'node:events';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { signUp } from '../testing/client';
import { type ServerProcess, startProcess } from '../testing/command';
import { createTestDatabase, type TestDatabase } from '../testing/databases';

const HEAP_MB = 256;
/** How much the whole process may grow during one test. Images, buffers and threads lie outside the heap. */
const GROWTH_MB = 600;

/** Runs inside the server, and answers each message with the most that it has grown since the last. */
const WATCH = `
  let start, peak;
  const look = () => (peak = Math.max(peak ?? 0, process.memoryUsage.rss()));
  setInterval(look, 10).unref();
  process.on('message', () => {
    process.send((look() - (start ?? peak)) / 2 ** 20);
    start = peak = process.memoryUsage.rss();
  });`;

/** The real server in a process with little memory. A test fails if it logs a failure, dies or swells. */
export function useCappedServer() {
  let database: TestDatabase;
  let server: ServerProcess;
  async function growth(): Promise<number> {
    server.child.send('growth');
    return (await once(server.child, 'message'))[0];
  }
  beforeAll(async () => {
    database = await createTestDatabase();
    const execArgv = [
      `--max-old-space-size=${HEAP_MB}`,
      `--import=data:text/javascript,${encodeURIComponent(WATCH)}`,
    ];
    server = await startProcess(database.env, { execArgv });
    await growth();
  });
  afterEach(async () => {
    expect(server.errors()).toBe('');
    expect(await growth()).toBeLessThan(GROWTH_MB);
  });
  afterAll(async () => {
    await server.stop('SIGKILL');
    await database.remove();
  });
  return { signUp: () => signUp(server.url) };
}

/** A reply that names the limit which was passed. */
export const refusal = (status: number, limit: string) => ({
  status,
  body: { message: expect.stringContaining(limit) },
});
