import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS } from '@ymd/core/calendar/days';
import type { Row } from './database';
import type { Scope } from './scope';

/** A sign-in ends when it has gone unused this long. */
export const SESSION_IDLE_MS = 90 * DAY_MS;

/** One ministry's passwords, sign-ins and links. Tokens are stored only as hashes. */
export class AccountTable {
  constructor(private readonly scope: Scope) {}

  async open(staffId: string, passwordHash: string | null): Promise<void> {
    await this.scope.insert('accounts', [
      { staff_id: staffId, password_hash: passwordHash, queue_key: randomBytes(32).toString('hex') },
    ]);
  }

  async queueKey(staffId: string): Promise<string> {
    const row = await this.scope
      .select('accounts')
      .select('queue_key')
      .where('staff_id', '=', staffId)
      .executeTakeFirstOrThrow();
    return (row as Row).queue_key as string;
  }

  async passwordHash(staffId: string): Promise<string | null> {
    const row = (await this.scope
      .select('accounts')
      .select('password_hash')
      .where('staff_id', '=', staffId)
      .executeTakeFirst()) as Row | undefined;
    return (row?.password_hash ?? null) as string | null;
  }

  /** Ends every other way in: the person's other sign-ins, and their unspent links. */
  async setPassword(staffId: string, passwordHash: string, keptSessionId: string): Promise<void> {
    const { scope } = this;
    await scope
      .update('accounts')
      .set({ password_hash: passwordHash })
      .where('staff_id', '=', staffId)
      .execute();
    await scope.delete('sessions').where('staff_id', '=', staffId).where('id', '!=', keptSessionId).execute();
    await scope.update('sessions').set({ by_link: 0 }).where('id', '=', keptSessionId).execute();
    await this.dropLinks(staffId);
  }

  /** Sign-ins stay, since they are how the person's phones learn to wipe themselves. */
  async close(staffId: string): Promise<void> {
    for (const table of ['accounts', 'links', 'receipts'])
      await this.scope.delete(table).where('staff_id', '=', staffId).execute();
  }

  async startSession(staffId: string, tokenHash: string, byLink: boolean): Promise<string> {
    const id = randomUUID();
    const { now } = this.scope;
    await this.scope.insert('sessions', [
      {
        id,
        staff_id: staffId,
        token_hash: tokenHash,
        previous_hash: null,
        by_link: byLink ? 1 : 0,
        created_at: now,
        used_at: now,
      },
    ]);
    return id;
  }

  /** When a session began, and whether a link began it. Undefined once it has ended. */
  async session(id: string): Promise<{ startedAt: number; byLink: boolean } | undefined> {
    const row = (await this.scope.select('sessions').selectAll().where('id', '=', id).executeTakeFirst()) as
      Row | undefined;
    return row && { startedAt: row.created_at as number, byLink: row.by_link === 1 };
  }

  /** Moves a session on to its next token. Nothing changes if it has moved on already. */
  async rotateSession(id: string, fromHash: string, toHash: string): Promise<void> {
    await this.scope
      .update('sessions')
      .set({ token_hash: toHash, previous_hash: fromHash, used_at: this.scope.now })
      .where('id', '=', id)
      .where('token_hash', '=', fromHash)
      .execute();
  }

  async endSession(id: string): Promise<void> {
    await this.scope.delete('sessions').where('id', '=', id).execute();
  }

  async addLink(staffId: string, tokenHash: string, expiresAt: number): Promise<void> {
    await this.scope.insert('links', [{ token_hash: tokenHash, staff_id: staffId, expires_at: expiresAt }]);
  }

  async dropLinks(staffId: string): Promise<void> {
    await this.scope.delete('links').where('staff_id', '=', staffId).execute();
  }

  /** Deletes a link, and gives whose it was if it was still good. */
  async spendLink(tokenHash: string): Promise<string | undefined> {
    const row = (await this.scope
      .delete('links')
      .where('token_hash', '=', tokenHash)
      .returningAll()
      .executeTakeFirst()) as Row | undefined;
    return row && (row.expires_at as number) > this.scope.now ? (row.staff_id as string) : undefined;
  }
}
