import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { canInstallFromDebian, installFromDebian, run } from './steps.js';

const DEBIAN = '/usr/lib/postgresql';

function findPrograms() {
  const versions = existsSync(DEBIAN)
    ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin'))
    : [];
  return [...versions.reverse(), ...process.env.PATH.split(delimiter)].find((folder) =>
    existsSync(join(folder, 'initdb')),
  );
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs work with the address of a throwaway cluster on loopback. */
export async function withPostgres(work) {
  if (!findPrograms() && canInstallFromDebian()) await installFromDebian('postgresql');
  const programs = findPrograms();
  if (!programs) throw new Error('Install PostgreSQL first, and put its initdb on PATH');

  const folder = mkdtempSync(join(tmpdir(), 'youth-ministry-postgres-'));
  const options = { cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] };
  // PostgreSQL refuses to run as root.
  if (process.getuid?.() === 0) {
    [options.uid, options.gid] = ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'nobody'])));
    chownSync(folder, options.uid, options.gid);
  }
  const control = (...args) =>
    run(join(programs, 'pg_ctl'), ['-D', 'cluster', '-l', 'log', '-w', ...args], options);
  try {
    const port = await freePort();
    await run(
      join(programs, 'initdb'),
      ['-D', 'cluster', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale'],
      options,
    );
    await control('-o', `-p ${port} -h 127.0.0.1 -k "" -N 300`, 'start');
    await work(`postgres://postgres@127.0.0.1:${port}/postgres`).finally(() =>
      control('-m', 'immediate', 'stop'),
    );
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
