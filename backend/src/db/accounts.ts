import { randomBytes, randomUUID } from 'node:crypto';
import type { Row } from './database';
import type { Scope } from './scope';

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
