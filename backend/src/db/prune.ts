import { setImmediate as letOthersRun } from 'node:timers/promises';
import { DAY_MS } from '@ymd/core/calendar/days';
import { sql } from 'kysely';
import { SESSION_IDLE_MS } from './accounts';
import type { Database } from './database';
import { UNSEEN } from './scope';

/** Few enough that no request waits long behind one batch. */
const BATCH_ROWS = 500;

/** Deletes the rows that can no longer change any answer. It raises no revision, so caches stay good. */
export async function prune(database: Database, now: number, stopping?: AbortSignal): Promise<void> {
  const spent = [
    { table: 'receipts', key: 'ministry_id, staff_id, key', when: sql`expires_at <= ${now}` },
    { table: 'links', key: 'token_hash', when: sql`expires_at <= ${now}` },
    { table: 'sign_in_attempts', key: 'key', when: sql`since <= ${now - DAY_MS}` },
    // What a killed import wrote ahead. Each event takes its marks along.
    {
      table: 'events',
      key: 'ministry_id, id',
      when: sql`rev = ${UNSEEN} and created_at <= ${now - DAY_MS}`,
      rows: 1,
    },
    {
      table: 'sessions',
      key: 'ministry_id, id',
      // A deactivated person's sign-ins stay, since they are how that person's phones learn to wipe themselves.
      when: sql`used_at < ${now - SESSION_IDLE_MS} and exists (
        select 1 from staff where staff.ministry_id = sessions.ministry_id and staff.id = sessions.staff_id and active = 1
      )`,
    },
  ];
  for (const { table, key, when, rows = BATCH_ROWS } of spent) {
    const [from, columns] = [sql.table(table), sql.raw(key)];
    // The test is made again on each row, which another process may have renewed since it was picked.
    const batch = sql`delete from ${from} where ${when} and (${columns}) in (
      select ${columns} from ${from} where ${when} limit ${rows}
    )`;
    for (let deleted = rows; deleted === rows && !stopping?.aborted; await letOthersRun())
      deleted = Number((await database.write((queries) => batch.execute(queries))).numAffectedRows);
  }
}
