import type { Row } from './database';
import type { Scope } from './scope';

export interface Receipt {
  /** The method and path that the key was first used for. */
  request: string;
  /** Ids and counts only, never a record's content. */
  outcome: unknown;
}

/** What came of each write that carried an Idempotency-Key, so that repeating it changes nothing. */
export class ReceiptTable {
  constructor(private readonly scope: Scope) {}

  async find(staffId: string, key: string): Promise<Receipt | undefined> {
    const query = this.scope
      .select('receipts')
      .select(['request', 'outcome'])
      .where('staff_id', '=', staffId)
      .where('key', '=', key);
    const row = (await query.executeTakeFirst()) as Row | undefined;
    return row && { request: row.request as string, outcome: JSON.parse(row.outcome as string) };
  }

  /** Without `expiresAt` it is kept for as long as the account is. */
  async add(
    staffId: string,
    key: string,
    { request, outcome }: Receipt,
    expiresAt: number | null,
  ): Promise<void> {
    await this.scope.insert('receipts', [
      {
        staff_id: staffId,
        key,
        request,
        outcome: JSON.stringify(outcome ?? null),
        created_at: this.scope.now,
        expires_at: expiresAt,
      },
    ]);
  }
}
