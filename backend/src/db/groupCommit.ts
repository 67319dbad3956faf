import { setImmediate } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import type { Database, Queries } from './database';

interface Write {
  work: (queries: Queries) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/** A group takes no more writes after this long, so that its first is answered and reads get their turn. */
const GROUP_MS = 25;

const [SAVE, UNDO, KEEP] = ['savepoint', 'rollback to', 'release'].map((verb) =>
  CompiledQuery.raw(`${verb} one_write`),
) as [CompiledQuery, CompiledQuery, CompiledQuery];

/** Runs a write whose failure must cost the others nothing, and gives the function that answers it. */
async function apart({ work, resolve, reject }: Write, queries: Queries): Promise<() => void> {
  await queries.executeQuery(SAVE);
  try {
    const result = await work(queries);
    await queries.executeQuery(KEEP);
    return () => resolve(result);
  } catch (error) {
    // After a full disk SQLite has rolled back the whole group, and the savepoint is gone.
    await queries.executeQuery(UNDO).catch(() => Promise.reject(error));
    await queries.executeQuery(KEEP);
    return () => reject(error);
  }
}

/** Takes writes from the front of `waiting` into one transaction. None is answered before all are on disk. */
async function commitGroup(writer: Queries, waiting: Write[]): Promise<void> {
  const until = performance.now() + GROUP_MS;
  const first = waiting.shift() as Write;
  const group = [first];
  try {
    const answers = await writer.transaction().execute(async (queries) => {
      const result = await first.work(queries);
      const answers = [() => first.resolve(result)];
      while (waiting.length > 0 && performance.now() < until) {
        const write = waiting.shift() as Write;
        group.push(write);
        answers.push(await apart(write, queries));
      }
      return answers;
    });
    for (const answer of answers) answer();
  } catch (error) {
    for (const { reject } of group) reject(error);
  }
}

/** SQLite has one writer, and the process stands still while it syncs. Writes that arrive together share one sync. */
export function groupCommit(writer: Queries): Database['write'] {
  const waiting: Write[] = [];
  let running = false;
  async function run(): Promise<void> {
    running = true;
    while (waiting.length > 0) {
      await setImmediate();
      await commitGroup(writer, waiting);
    }
    running = false;
  }
  return <Result>(work: (queries: Queries) => Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({ work, resolve: resolve as Write['resolve'], reject });
      if (!running) void run();
    });
}
