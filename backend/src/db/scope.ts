import type { DeleteQueryBuilder, SelectQueryBuilder, UpdateQueryBuilder } from 'kysely';
import { chunks, type Queries, type Row } from './database';

/* eslint-disable @typescript-eslint/no-explicit-any -- as for Queries */

/** The revision of a row that no read may see. Only imports write such rows: see `heldBack.ts`. */
export const UNSEEN = 0;

/** Queries bound to one ministry. Every table class goes through this, so none can forget the filter. */
export class Scope {
  constructor(
    readonly queries: Queries,
    readonly ministryId: string,
    /** In a write, the revision that it is making. */
    readonly revision: number,
    readonly now: number,
  ) {}

  select(table: string): SelectQueryBuilder<any, any, object> {
    return this.queries.selectFrom(table).where('ministry_id', '=', this.ministryId);
  }

  update(table: string): UpdateQueryBuilder<any, any, any, unknown> {
    return this.queries.updateTable(table).where('ministry_id', '=', this.ministryId);
  }

  delete(table: string): DeleteQueryBuilder<any, any, unknown> {
    return this.queries.deleteFrom(table).where('ministry_id', '=', this.ministryId);
  }

  /** Inserts rows. With a key, a row that is there already is replaced. */
  async insert(table: string, rows: readonly Row[], key?: readonly string[]): Promise<void> {
    for (const chunk of chunks(rows)) {
      for (const row of chunk) row.ministry_id = this.ministryId;
      const insert = this.queries.insertInto(table).values(chunk);
      if (!key) {
        await insert.execute();
        continue;
      }
      const others = Object.keys(chunk[0] as Row).filter(
        (column) => column !== 'ministry_id' && !key.includes(column),
      );
      await insert
        .onConflict((conflict) =>
          conflict
            .columns(['ministry_id', ...key])
            .doUpdateSet((eb) =>
              Object.fromEntries(others.map((column) => [column, eb.ref(`excluded.${column}`)])),
            ),
        )
        .execute();
    }
  }
}

/** The rows of a query whose column holds one of the values, however many those are. */
export async function rowsAmong(
  query: SelectQueryBuilder<any, any, object>,
  column: string,
  values: readonly string[],
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const chunk of chunks(values))
    rows.push(...((await query.where(column, 'in', chunk).execute()) as Row[]));
  return rows;
}
