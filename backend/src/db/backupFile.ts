import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, open, rename, rm } from 'node:fs/promises';
import Module from 'node:module';
import { dirname, join } from 'node:path';
import { Worker } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import { createPrivateFile } from './dataFolder';

/** Follows a backup's name on the folder in which it is being written. */
export const UNFINISHED = '.unfinished-';

async function sync(path: string, flags: 'r' | 'r+'): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** A file under the backup's name is always whole: `fill` writes it elsewhere, and it is moved when on disk. */
export async function writeBackup(file: string, fill: (draft: string) => Promise<void>): Promise<void> {
  if (existsSync(file))
    throw new Error(`${file} already exists. A backup never replaces a file: choose another name.`);
  if (!existsSync(dirname(file))) throw new Error(`The folder ${dirname(file)} does not exist.`);
  const folder = await mkdtemp(file + UNFINISHED);
  try {
    const draft = join(folder, 'draft.sqlite');
    createPrivateFile(draft);
    await fill(draft);
    await sync(draft, 'r+');
    // A rename would replace a file that has appeared meanwhile, so the name is claimed first.
    createPrivateFile(file);
    await rename(draft, file);
    // Windows cannot open a folder.
    if (process.platform !== 'win32') await sync(dirname(file), 'r');
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** The driver's errors lose their message between threads, so they are thrown again as plain ones. */
const COPY = `
  const { driver, source, target } = require('node:worker_threads').workerData;
  let connection;
  try {
    connection = new (require(driver))(source, { readonly: true });
    connection.prepare('vacuum into ?').run(target);
  } catch ({ message, code }) {
    throw Object.assign(new Error(message), { code });
  } finally {
    connection?.close();
  }`;

/** Copies one committed state of a SQLite file. It runs in a thread, and holds up neither requests nor writers. */
export async function copySqlite(source: string, target: string): Promise<void> {
  const driver = Module.createRequire(import.meta.url).resolve('better-sqlite3');
  await once(new Worker(COPY, { eval: true, execArgv: [], workerData: { driver, source, target } }), 'exit');
}

export function backUpSqlite(source: string, file: string): Promise<void> {
  return writeBackup(file, (draft) => copySqlite(source, draft));
}

/** How many migrations a SQLite file has had, read without changing a byte of it. */
export function versionOfFile(file: string): number {
  const connection = new Sqlite(file, { readonly: true });
  try {
    if (!connection.prepare(`select 1 from sqlite_schema where name = 'migrations'`).get()) return 0;
    return connection.prepare('select version from migrations').all().length;
  } finally {
    connection.close();
  }
}
