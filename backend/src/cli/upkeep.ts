import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '../db/database';
import { prune } from '../db/prune';
import type { Server } from '../services/context';

/** A machine that sleeps would miss a timer set for a whole day, and a failure is tried again this soon. */
const EVERY_MS = 3_600_000;

/** Backs up and prunes, now and every hour. The function that it gives ends that, once the work in hand is done. */
export function startUpkeep(
  database: Database,
  { settings, clock, logFailure }: Server,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function backUp(): Promise<void> {
    if (database.engine === 'sqlite')
      await (await import('../db/dailyBackups')).makeDailyBackup(settings.dataDir, clock());
  }

  async function run(): Promise<void> {
    while (!signal.aborted) {
      await backUp().catch((error: unknown) => logFailure(error, 'making the daily backup'));
      await prune(database, clock(), signal).catch((error: unknown) => logFailure(error, 'pruning'));
      await sleep(EVERY_MS, undefined, { signal }).catch(() => undefined);
    }
  }

  const running = run();
  return () => {
    stopping.abort();
    return running;
  };
}
