import { CompiledQuery, sql } from 'kysely';
import type { Queries, Row } from './database';

export interface Table {
  name: string;
  /** The columns of its primary key. */
  key: string[];
}

/** Small enough for a page of photos to fit in memory. */
const PAGE_ROWS = 200;

/** The tables that hold data, each after those it refers to. Read from a SQLite schema, so that none is forgotten. */
export async function tablesOf(sqlite: Queries): Promise<Table[]> {
  const names = async (query: string, table?: string): Promise<string[]> =>
    (await sqlite.executeQuery<{ name: string }>(CompiledQuery.raw(query, table ? [table] : []))).rows.map(
      (row) => row.name,
    );
  const tables: Table[] = [];
  const seen = new Set(['migrations']);
  async function add(name: string): Promise<void> {
    if (seen.has(name)) return;
    seen.add(name);
    for (const parent of await names('select "table" as name from pragma_foreign_key_list(?)', name))
      await add(parent);
    tables.push({
      name,
      key: await names('select name from pragma_table_info(?) where pk > 0 order by pk', name),
    });
  }
  for (const name of await names(
    `select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*'`,
  ))
    await add(name);
  return tables;
}

/** Copies every row, a page at a time, between databases of one version on either engine. */
export async function copyTables(tables: Table[], from: Queries, to: Queries): Promise<void> {
  for (const { name, key } of tables) {
    const columns = sql.join(key.map((column) => sql.id(column)));
    const first = from.selectFrom(name).selectAll().orderBy(columns).limit(PAGE_ROWS);
    let rows: Row[] = await first.execute();
    for (let last = rows.at(-1); last; last = rows.at(-1)) {
      await to.insertInto(name).values(rows).execute();
      const after = sql.join(key.map((column) => last[column]));
      rows = await first.where(sql<boolean>`(${columns}) > (${after})`).execute();
    }
  }
}
