import { readSettings, type Settings } from '../settings';
import { serve } from './serve';

const USAGE = 'Usage: youth-ministry-db serve | demo | link EMAIL';

async function runCommand(settings: Settings, [name, argument, ...extra]: string[]): Promise<void> {
  if (argument === undefined) {
    if (name === 'serve') return serve(settings);
    if (name === 'demo') return (await import('./demo')).demo(settings);
  } else if (extra.length === 0) {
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
