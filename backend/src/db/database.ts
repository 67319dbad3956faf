import type { Kysely } from 'kysely';

export type Cell = string | number | Uint8Array | null;
export type Row = Record<string, Cell>;

/** Tables are described by `kinds.ts` and the migrations; each query file gives its rows their shape. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export type Queries = Kysely<any>;

export interface Database {
  engine: 'sqlite' | 'postgres';
  /** For single statements that only read. It sees committed data, and does not wait for a writer. */
  reader: Queries;
  /** Reads that must all see one state of the database. */
  read<Result>(work: (queries: Queries) => Promise<Result>): Promise<Result>;
  /** One transaction, on disk when it resolves. Use only the queries it is given: any other connection may wait for it. */
  write<Result>(work: (queries: Queries) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Both engines limit the parameters of one statement. Equal chunks also let SQLite reuse the statement. */
export function* chunks<Item>(items: readonly Item[], size: number = 500): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

const codeOf = (error: unknown): string => String((error as { code?: unknown } | null)?.code ?? '');

export function isDuplicate(error: unknown): boolean {
  return /^(SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)|23505)$/.test(codeOf(error));
}

const PASSING_FAULTS = [
  /^SQLITE_(FULL|IOERR|BUSY|LOCKED|CANTOPEN|READONLY|NOMEM)/,
  // PostgreSQL: the connection, its resources, an operator, its disk; a conflict; a standby; a lock or idle timeout.
  /^(08|53|57|58|40001|40P01|25006|55P03|25P03)/,
  /^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN|ENOSPC|EDQUOT)/,
];

/** A full disk, a busy or lost database: the request was fine, and may work later. */
export function isUnavailable(error: unknown): boolean {
  return (
    PASSING_FAULTS.some((codes) => codes.test(codeOf(error))) ||
    // A stopped PostgreSQL takes its Unix socket away.
    (error as NodeJS.ErrnoException | null)?.syscall === 'connect' ||
    // pg gives these no code.
    (error instanceof Error &&
      /Connection terminated|is not queryable|timeout exceeded when trying to connect/.test(error.message))
  );
}
