import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import type { Database } from '../../src/db/database';
import type { Member } from '../../testing/client';
import type { ServerProcess } from '../../testing/command';
import { dice } from '../convergence/world';
import { emptyPlace, ENGINE, opened, processAt } from '../places';
import { CUT_OFF, startRollCall, statusOf } from './rollCall';

const STUDENTS = 30;
const DATES = Array.from({ length: 20 }, (_, day) => `2025-09-${String(day + 1).padStart(2, '0')}`);
const WHOLE = { students: STUDENTS, events: DATES.length, marks: STUDENTS * DATES.length };

/** A history of new students in a new series, all named after the file's number. */
function importFile(member: Member, number: number) {
  const name = `File ${number}`;
  const rows = Array.from({ length: STUDENTS }, (_, row) => [`Row ${row}`, name, ...DATES.map(() => 'x')]);
  const bytes = [['First name', 'Last name', ...DATES], ...rows].map((row) => row.join()).join('\n');
  return statusOf(
    member.send('imports.attendance', { file: { name: 'history.csv', bytes }, body: { seriesName: name } }),
  );
}

/** What the ministry holds of each file, and how many imports it lists. */
async function imported(admin: Member, files: number) {
  const [students, series, events] = [
    (await admin.call('students.list')).items,
    (await admin.call('series.list')).items,
    (await admin.call('events.list')).items,
  ];
  const held = Array.from({ length: files }, (_, number) => {
    const own = series.find(({ name }) => name === `File ${number}`);
    const itsEvents = events.filter(({ seriesId }) => seriesId === own?.id);
    const parts = {
      students: students.filter(({ lastName }) => lastName === `File ${number}`).length,
      events: itsEvents.length,
      marks: itsEvents.reduce((sum, { studentsPresent }) => sum + studentsPresent, 0),
    };
    return own || parts.students > 0 ? [parts] : [];
  });
  return { held: held.flat(), listed: (await admin.call('imports.list')).items.length };
}

/** Kills a server that is taking a roll, and on odd rounds importing too. Gives the check to make after a restart. */
async function killUnderLoad(server: ServerProcess, round: number) {
  const chance = dice(round);
  const rollCall = await startRollCall(server.url);
  const admin = rollCall.adminAt(server.url);
  const imports: number[] = [];
  let importing: Promise<unknown> | undefined;
  await rollCall.run([server.url], () => rollCall.statuses.length < 12);

  const start = performance.now();
  const writing = rollCall.run([server.url], (status) => status !== CUT_OFF);
  if (round % 2 === 1) {
    imports.push(await importFile(admin, 0));
    importing = (async () => {
      while (imports.at(-1) === 201) imports.push(await importFile(admin, imports.length));
    })();
  } else await admin.call('stats.trends');
  // A share of what that took, so that the kill falls anywhere within the next import on a machine of any speed.
  await sleep(((performance.now() - start) * chance.below(100)) / 100);
  expect(await server.stop('SIGKILL')).toBe('SIGKILL');
  await Promise.all([writing, importing]);
  expect(new Set([...rollCall.statuses, ...imports])).toEqual(new Set([200, 201, CUT_OFF]));

  return async (url: string, database: Database) => {
    // This goes first: its writes wait for any commit that was on its way to PostgreSQL.
    await rollCall.check(url, database);
    const { held, listed } = await imported(rollCall.adminAt(url), imports.length);
    const acknowledged = imports.filter((status) => status === 201).length;
    expect([acknowledged, imports.length]).toContain(listed);
    expect(held).toEqual(Array(listed).fill(WHOLE));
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
