import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';
import type { Database, Queries } from '../src/db/database';
import { openDatabase } from '../src/db/open';
import { createTestDatabase, type TestDatabase } from '../testing/databases';

let place: TestDatabase;
let database: Database;
beforeEach(async () => {
  place = await createTestDatabase(null);
  database = await openDatabase({ dataDir: place.env.DATA_DIR });
});
afterEach(() => database.close().then(place.remove));

const add =
  (name: string, value = '') =>
  (queries: Queries) =>
    queries.insertInto('secrets').values({ name, value }).execute();
const stored = async () =>
  (await database.reader.selectFrom('secrets').select('name').orderBy('name').execute()).map(
    ({ name }) => name,
  );
const refused = (name: string) => async (queries: Queries) => {
  await add(name)(queries);
  throw new Error(name);
};
const outcomes = async (...works: ((queries: Queries) => Promise<unknown>)[]) =>
  (await Promise.allSettled(works.map(database.write))).map((outcome) =>
    outcome.status === 'fulfilled' ? 'ok' : (outcome.reason.code ?? outcome.reason.message),
  );

test('of writes that arrive together, one that fails leaves nothing and costs the others nothing', async () => {
  expect(await outcomes(refused('a'), add('b'), refused('c'), add('b'), add('d'))).toEqual([
    'a',
    'ok',
    'c',
    'SQLITE_CONSTRAINT_PRIMARYKEY',
    'ok',
  ]);
  expect(await stored()).toEqual(['b', 'd']);
});

test('no write is answered before another connection can read it', async () => {
  const names = Array.from({ length: 50 }, (_, at) => `name ${at}`);
  const seen = names.map(async (name) => {
    await database.write(add(name));
    return (await stored()).includes(name);
  });
  expect(await Promise.all(seen)).not.toContain(false);
});

test('when the disk fills, exactly the writes that were answered are stored', async () => {
  await database.write((queries) => sql`pragma max_page_count = 1`.execute(queries));
  const names = ['a', 'b', 'c', 'd'];
  const answers = await outcomes(...names.map((name) => add(name, name === 'c' ? 'x'.repeat(1e6) : '')));
  expect(answers.slice(2)).toEqual(['SQLITE_FULL', 'ok']);
  expect(await stored()).toEqual(names.filter((_, at) => answers[at] === 'ok'));
});
