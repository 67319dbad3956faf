import { randomBytes } from 'node:crypto';
import type { Staff } from '@ymd/core/contract/accounts';
import { sql } from 'kysely';
import type { Database, Row } from './database';
import { KINDS } from './kinds';
import { type MinistryState, ministryState } from './ministries';

export interface Owner {
  ministryId: string;
  staffId: string;
}

const ownerOf = (row: Row): Owner => ({
  ministryId: row.ministry_id as string,
  staffId: row.staff_id as string,
});

/** The few queries that come before a ministry is known. Everything else goes through a store. */
export class Lookups {
  constructor(private readonly database: Database) {}

  async ping(): Promise<void> {
    await this.database.reader.selectFrom('migrations').select('version').limit(1).execute();
  }

  /** The key that signs tokens. The first process to start makes it. */
  secret(): Promise<string> {
    return this.database.write(async (queries) => {
      const made = { name: 'tokens', value: randomBytes(32).toString('hex') };
      await queries
        .insertInto('secrets')
        .values(made)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return (
        await queries
          .selectFrom('secrets')
          .select('value')
          .where('name', '=', made.name)
          .executeTakeFirstOrThrow()
      ).value;
    });
  }

  /** Who is calling, as they stand now: one query, made on every request. */
  async caller(
    ministryId: string,
    sessionId: string,
  ): Promise<{ staff: Staff; state: MinistryState } | undefined> {
    const { rows } = await sql<Row>`
      select staff.*, m.name, m.time_zone, m.region, m.revision, m.epoch, m.student_seats,
        m.created_at as ministry_created_at, m.updated_at as ministry_updated_at
      from sessions
      join staff on staff.ministry_id = sessions.ministry_id and staff.id = sessions.staff_id
      join ministries m on m.id = sessions.ministry_id
      where sessions.ministry_id = ${ministryId} and sessions.id = ${sessionId}`.execute(
      this.database.reader,
    );
    const [row] = rows;
    if (!row) return undefined;
    const ministry = {
      ...row,
      id: ministryId,
      created_at: row.ministry_created_at,
      updated_at: row.ministry_updated_at,
    };
    return { staff: KINDS.staff.codec.fromRow(row), state: ministryState(ministry as Row) };
  }

  /** Whether the server has this ministry or, without an id, any. */
  async hasMinistry(id?: string): Promise<boolean> {
    const any = this.database.reader.selectFrom('ministries').select('id').limit(1);
    return (await (id === undefined ? any : any.where('id', '=', id)).executeTakeFirst()) !== undefined;
  }

  async account(email: string): Promise<(Owner & { passwordHash: string | null }) | undefined> {
    const row = await this.database.reader
      .selectFrom('staff')
      .innerJoin('accounts', (join) =>
        join
          .onRef('accounts.ministry_id', '=', 'staff.ministry_id')
          .onRef('accounts.staff_id', '=', 'staff.id'),
      )
      .select(['accounts.ministry_id', 'staff_id', 'password_hash'])
      .where('email', '=', email)
      .executeTakeFirst();
    return row && { ...ownerOf(row), passwordHash: row.password_hash };
  }

  /** The session whose current or previous refresh token has this hash. */
  async session(tokenHash: string): Promise<(Owner & { id: string; usedAt: number }) | undefined> {
    const row = await this.database.reader
      .selectFrom('sessions')
      .selectAll()
      .where((eb) => eb('token_hash', '=', tokenHash).or('previous_hash', '=', tokenHash))
      .executeTakeFirst();
    return row && { ...ownerOf(row), id: row.id, usedAt: row.used_at };
  }

  async link(tokenHash: string): Promise<Owner | undefined> {
    const row = await this.database.reader
      .selectFrom('links')
      .selectAll()
      .where('token_hash', '=', tokenHash)
      .executeTakeFirst();
    return row && ownerOf(row);
  }

  /** Counts an attempt before it is judged, so that parallel guesses cannot slip past. Gives the count in this window. */
  countAttempt(key: string, now: number, windowMs: number): Promise<number> {
    return this.database.write(async (queries) => {
      await queries
        .deleteFrom('sign_in_attempts')
        .where('key', '=', key)
        .where('since', '<=', now - windowMs)
        .execute();
      const row = await queries
        .insertInto('sign_in_attempts')
        .values({ key, attempts: 1, since: now })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({ attempts: sql`sign_in_attempts.attempts + 1` }),
        )
        .returning('attempts')
        .executeTakeFirstOrThrow();
      return row.attempts;
    });
  }

  async clearAttempts(key: string): Promise<void> {
    await this.database.write((queries) =>
      queries.deleteFrom('sign_in_attempts').where('key', '=', key).execute(),
    );
  }
}
