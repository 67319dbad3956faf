import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { withPostgres } from './postgres.js';
import { ROOT } from './stale.js';
import {
  buildBrowserApp,
  buildServer,
  canInstallFromDebian,
  expo,
  install,
  installFromDebian,
  node,
  npm,
  say,
  tool,
} from './steps.js';

const CONVERGENCE = 'backend/tests/convergence.test.ts';

async function serve(command) {
  await buildBrowserApp();
  say('Starting the server');
  await node(['scripts/command.js', command]);
}

async function installBrowser() {
  const { tsImport } = await import('tsx/esm/api');
  const { installedBrowser } = await tsImport('../e2e/support/browser.ts', import.meta.url);
  if (installedBrowser()) return;
  await (canInstallFromDebian()
    ? installFromDebian('chromium')
    : tool(['playwright', 'install', 'chromium']));
}

const TASKS = {
  // npm also runs this for `npm ci` and `npx`, which should not wait for the app. A git URL is built by `npm install`.
  prepare: () => ['pack', 'publish', 'install'].includes(process.env.npm_command) && buildBrowserApp(),
  start: () => serve('serve'),
  demo: () => serve('demo'),
  mobile: (args) => tool(['expo', 'start', ...args], { cwd: join(ROOT, 'mobile') }),

  async bench(args) {
    if (args.includes('browser') || !args.some((arg) => /^[a-z]/.test(arg))) {
      await buildBrowserApp();
      await installBrowser();
    }
    await tool(['tsx', 'bench/main.ts', ...args]);
  },

  async test() {
    say('Lint and types');
    await npm(['run', 'lint']);
    await npm(['run', 'types']);
    say('Core and server');
    await tool(['vitest', 'run']);
    say('The app, under the iOS and Android presets');
    await tool(['jest'], { cwd: join(ROOT, 'mobile') });
    await buildBrowserApp();
    await installBrowser();
    say('Journeys in a browser');
    await tool(['playwright', 'test', '--config', 'e2e']);
  },

  // The convergence simulation always runs in memory, so it is not repeated here.
  postgres: (args) =>
    withPostgres((url) =>
      tool(['vitest', 'run', '--project', 'backend', '--exclude', CONVERGENCE, ...args], {
        env: { TEST_POSTGRES_URL: url },
      }),
    ),

  async long(files) {
    const run = (args, env) => tool(['vitest', 'run', ...args], { env: { LONG: '1', ...env } });
    await installBrowser();
    if (files.length > 0) return run(files);
    say('On SQLite');
    await run(['.long.test.ts', CONVERGENCE], { CONVERGENCE_SEEDS: '10000' });
    say('On PostgreSQL');
    await withPostgres((url) => run(['--project', 'backend', '.long.test.ts'], { TEST_POSTGRES_URL: url }));
  },

  async bundles() {
    const folder = mkdtempSync(join(tmpdir(), 'youth-ministry-bundles-'));
    // Hermes ships no bytecode compiler for Linux on Arm.
    const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    await expo([
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--output-dir',
      folder,
      ...bytecode,
    ]).finally(() => rmSync(folder, { recursive: true, force: true }));
  },
};

try {
  // npm prepares a git dependency with the flags of the outer command, so it would link a clone that it then deletes.
  if (process.env.npm_config_global && process.env._PACOTE_NO_PREPARE_)
    throw new Error('npm cannot install a git URL globally. Run `npm pack URL`, then install that file.');
  const [task, ...args] = process.argv.slice(2);
  await install();
  await buildServer();
  await TASKS[task](args);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
