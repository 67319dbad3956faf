import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import type { Database } from '../../src/db/database';
import type { ServerProcess } from '../../testing/command';
import { dice } from '../convergence/world';
import { emptyPlace, ENGINE, opened, processAt } from '../places';
import { heldOf, IMPORTS } from './importFiles';
import { CUT_OFF, startRollCall, statusOf } from './rollCall';

/** Kills a server that is taking two ministries' rolls, and in two rounds of three importing too. Gives the check to make after a restart. */
async function killUnderLoad(server: ServerProcess, round: number) {
  const chance = dice(round);
  // On SQLite, writes of different ministries share a transaction.
  const [rollCall, neighbour] = await Promise.all([startRollCall(server.url), startRollCall(server.url)]);
  const admin = rollCall.adminAt(server.url);
  const kind = [undefined, IMPORTS.history, IMPORTS.roster][round % 3];
  const imports: number[] = [];
  let importing: Promise<unknown> | undefined;
  await rollCall.run([server.url], () => rollCall.statuses.length < 12);

  const start = performance.now();
  const writing = [rollCall, neighbour].map(({ run }) => run([server.url], (status) => status !== CUT_OFF));
  if (kind) {
    const importNext = async () => imports.push(await statusOf(kind.send(admin, `File ${imports.length}`)));
    await importNext();
    importing = (async () => {
      while (imports.at(-1) === 201) await importNext();
    })();
  } else await admin.call('stats.trends');
  // A share of what that took, so that the kill falls anywhere within the next import on a machine of any speed.
  await sleep(((performance.now() - start) * chance.below(100)) / 100);
  expect(await server.stop('SIGKILL')).toBe('SIGKILL');
  await Promise.all([...writing, importing]);
  expect(new Set([...rollCall.statuses, ...neighbour.statuses, ...imports])).toEqual(
    new Set([200, 201, CUT_OFF]),
  );

  return async (url: string, database: Database) => {
    // This goes first: its writes wait for any commit that was on its way to PostgreSQL.
    await rollCall.check(url, database);
    await neighbour.check(url, database);
    const listed = (await rollCall.adminAt(url).call('imports.list')).items.length;
    // The last import got no answer, so it may be there or not.
    expect([imports.length - 1, imports.length]).toContain(listed);
    for (const number of imports.keys()) {
      const held = await heldOf(rollCall.adminAt(url), `File ${number}`);
      if (number < listed) expect(held).toEqual(kind?.whole);
      else expect(new Set(Object.values(held))).toEqual(new Set([0]));
    }
  };
}

/** One database lives through every kill. */
export async function surviveKills(kills: number) {
  const place = await emptyPlace(ENGINE);
  let server = await processAt(place);
  for (let round = 1; round <= kills; round++) {
    const check = await killUnderLoad(server, round);
    server = await processAt(place);
    // Opened only now, so that it is the server that recovers the database.
    await opened(place, (database) => check(server.url, database)).catch((error: Error) => {
      error.message = `After kill ${round}: ${error.message}`;
      throw error;
    });
  }
}
