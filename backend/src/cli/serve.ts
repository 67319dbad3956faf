import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { buildApp } from '../app';
import { keepDailyBackups } from '../db/dailyBackups';
import { openDatabase } from '../db/open';
import type { Server } from '../services/context';
import type { Settings } from '../settings';

/** The same folder, as seen from the bundle and from this file. */
const BROWSER_BUILDS = ['../mobile/dist', '../../../mobile/dist'].map((path) =>
  join(import.meta.dirname, path),
);

/** Serves until the process is told to stop. `prepare` runs first, and gives more lines to print. */
export async function serve(
  settings: Settings,
  prepare?: (server: Server) => Promise<string>,
): Promise<void> {
  const database = await openDatabase(settings);
  const browserBuild = BROWSER_BUILDS.find((folder) => existsSync(join(folder, 'index.html')));
  const { app, server } = await buildApp({ database, settings, browserBuild });
  app.addHook('onClose', () => database.close());
  try {
    const notes = await prepare?.(server);
    await app.listen({ port: settings.port, host: settings.host });
    console.log(`Youth Ministry Database is at ${server.origin()}${notes ? `\n${notes}` : ''}`);
  } catch (error) {
    await app.close();
    throw (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
      ? new Error(`Port ${settings.port} is in use. Set PORT to another`)
      : error;
  }
  if (database.engine === 'sqlite')
    keepDailyBackups(settings.dataDir, server.clock, (error) =>
      server.logFailure(error, 'making the daily backup'),
    );
  // Requests in flight are answered before the database closes.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
}
