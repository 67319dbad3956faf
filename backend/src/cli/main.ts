import { readSettings, type Settings } from '../settings';
import { serve } from './serve';

const USAGE = 'Usage: youth-ministry-db serve | demo | backup FILE | restore FILE | link EMAIL';

async function runCommand(settings: Settings, [name, argument, ...extra]: string[]): Promise<void> {
  if (argument === undefined) {
    if (name === 'serve') return serve(settings);
    if (name === 'demo') return (await import('./demo')).demo(settings);
  } else if (extra.length === 0) {
    if (name === 'backup' || name === 'restore') {
      await (await import('./backups'))[name](settings, argument);
      return console.log(name === 'backup' ? `Backed up to ${argument}` : `Restored from ${argument}`);
    }
    if (name === 'link') return (await import('./link')).link(settings, argument);
  }
  throw new Error(USAGE);
}

try {
  await runCommand(readSettings(process.env), process.argv.slice(2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
