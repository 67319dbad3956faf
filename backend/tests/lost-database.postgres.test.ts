import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';
import { type Database, isUnavailable } from '../src/db/database';
import { openDatabase } from '../src/db/open';
import { openPostgres } from '../src/db/postgres';
import { Client } from '../testing/client';
import { cableTo } from './crashes/cable';
import { rideOut } from './crashes/outage';
import { CUT_OFF, startRollCall } from './crashes/rollCall';
import { emptyPlace, processAt } from './places';

/** A real process, since an error that nothing hears would end it. `database` goes around the cable. */
async function behindCable() {
  const place = await emptyPlace('postgres');
  const database = await openDatabase(place);
  onTestFinished(() => database.close());
  const cable = await cableTo(place.databaseUrl!);
  const { url } = await processAt({ env: { ...place.env, DATABASE_URL: cable.url } });
  return { url, cable, database };
}

const run = (database: Database, statement: string) =>
  database.write((queries) => sql.raw(statement).execute(queries));

/** Makes PostgreSQL itself do something as each of the server's writes commits. */
async function onEachCommit(database: Database, statement: string) {
  await run(
    database,
    `create function fail() returns trigger language plpgsql as $$ begin ${statement}; return null; end $$;
    create constraint trigger fail after update on ministries initially deferred for each row execute function fail()`,
  );
  return () => run(database, 'drop function fail cascade');
}

it('rides out a database that goes away while it is idle, and says so at /health', async () => {
  const { url, cable, database } = await behindCable();
  const health = async () => (await new Client(url).send('health')).status;
  await rideOut(url, database, async () => {
    cable.unplug();
    expect(await health()).toBe(503);
    return cable.mend;
  });
  expect(await health()).toBe(200);
});

it('does not start without its database, and says why', async () => {
  const cable = await cableTo((await emptyPlace('postgres')).databaseUrl!);
  cable.unplug();
  await expect(processAt({ env: { DATABASE_URL: cable.url } })).rejects.toThrow(
    /\(1\).*cannot be opened just now: \w/,
  );
});

it.each([
  ['a full disk', 'raise disk_full'],
  ['a standby that takes no writes', 'raise read_only_sql_transaction'],
  ['an operator who ends its transactions', 'perform pg_terminate_backend(pg_backend_pid()), pg_sleep(60)'],
])('rides out %s', async (_, statement) => {
  const { url, database } = await behindCable();
  await rideOut(url, database, () => onEachCommit(database, statement));
});

it('answers 503 or succeeds, and makes each write once, wherever the connection is cut', async () => {
  const { url, cable, database } = await behindCable();
  const rollCall = await startRollCall(url);
  const admin = rollCall.adminAt(url);
  // Each cut comes one packet later than the last: in a handshake, a read, a transaction, or the reply to a commit.
  let [gap, passed] = [1, 0];
  cable.cutAt(() => {
    if (++passed <= gap) return false;
    [gap, passed] = [gap + 1, 0];
    return true;
  });
  const busy = () => gap < 120 || !rollCall.statuses.includes(200);
  const reads: number[] = [];
  const reading = (async () => {
    while (busy()) reads.push((await admin.send('events.list')).status);
  })();
  await Promise.all([reading, rollCall.run([url], (status) => status !== CUT_OFF && busy())]);
  expect(new Set([...rollCall.statuses, ...reads])).toEqual(new Set([200, 201, 503]));
  cable.mend();
  // A connection that was cut last may still be in the pool.
  await vi.waitFor(() => admin.call('events.list'), 60_000);
  await rollCall.check(url, database);
});

it('makes a write once when the reply to its commit is lost', async () => {
  const { url, cable, database } = await behindCable();
  const rollCall = await startRollCall(url);
  cable.cutAt((packet) => packet.includes('COMMIT\0'));
  const committed = () => database.reader.selectFrom('students').select('id').executeTakeFirst();
  await rollCall.run([url], async (status) => status === 503 && !(await committed()));
  expect(new Set(rollCall.statuses)).toEqual(new Set([503]));
  cable.mend();
  await rollCall.check(url, database);
});

it('gives up on a silent connection at both ends, so that its lock is freed', async () => {
  const place = await emptyPlace('postgres');
  const cable = await cableTo(place.databaseUrl!);
  const [cutOff, other] = [openPostgres(cable.url, 3000), await openDatabase(place)];
  onTestFinished(async () => void (await Promise.all([cutOff.close(), other.close()])));
  const failure = cutOff.write(async (queries) => {
    await sql`lock table ministries`.execute(queries);
    cable.silence();
  });
  await expect(failure).rejects.toSatisfy(isUnavailable);
  await run(other, 'lock table ministries');
});
