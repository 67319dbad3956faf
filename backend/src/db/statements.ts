import type Sqlite from 'better-sqlite3';
import type { SqliteStatement } from 'kysely';
import type { Cell, Row } from './database';

/** A prepared statement for Kysely. Rows are read as arrays and named here, in half the time that the driver takes. */
export function prepare(connection: Sqlite.Database, sql: string): SqliteStatement {
  const statement = connection.prepare(sql);
  if (!statement.reader) return statement;
  statement.raw();
  let names: string[] = [];
  let blank: Row = {};
  const named = (cells: Cell[]): Row => {
    // A migration can add to what `select *` gives.
    if (cells.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...blank };
    for (let at = 0; at < cells.length; at++) row[names[at] as string] = cells[at] as Cell;
    return row;
  };
  return {
    reader: true,
    all: (parameters) => (statement.all(parameters) as Cell[][]).map(named),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters): IterableIterator<Row> {
      for (const cells of statement.iterate(parameters)) yield named(cells as Cell[]);
    },
  };
}
