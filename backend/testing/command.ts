import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const COMMAND = fileURLToPath(new URL('../../scripts/command.js', import.meta.url));

/** A command's whole environment. It inherits nothing, so a developer's own DATABASE_URL is never touched. */
type Environment = Record<string, string | undefined>;

export interface ProcessOptions {
  /** Arguments for Node itself. The child has an IPC channel, which a module given to `--import` can answer on. */
  execArgv?: string[];
  /** A line of shell to run first in the same process, such as a `ulimit`. */
  shell?: string;
}

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** What it has written to standard error so far. */
  errors(): string;
  /** Signals it, unless it has ended, and gives its exit code or the signal that ended it. */
  stop(signal?: NodeJS.Signals): Promise<number | string>;
}

/** Runs the real command to its end. Rejects with `code` and `stderr` if it fails. */
export function runCommand(args: string[], env: Environment): Promise<{ stdout: string; stderr: string }> {
  return promisify(execFile)(process.execPath, [COMMAND, ...args], { env: { ...env } });
}

/** Starts the real `serve` command in a process of its own, on a free loopback port, and waits until it listens. */
export async function startProcess(
  env: Environment,
  { execArgv = [], shell }: ProcessOptions = {},
): Promise<ServerProcess> {
  const node = [process.execPath, ...execArgv, COMMAND, 'serve'];
  const [program, ...args] = shell ? ['/bin/sh', '-c', `${shell}; exec "$@"`, 'sh', ...node] : node;
  const child = spawn(program as string, args, {
    env: { PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  let errors = '';
  child.stderr?.on('data', (chunk) => (errors += chunk));
  const ended = once(child, 'close').then(([code, signal]) => (code ?? signal) as number | string);
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout as Readable).on('line', (line) => {
      const [address] = /http:\S+/.exec(line) ?? [];
      if (address) resolve(address);
    });
    ended.then((how) => reject(new Error(`The server ended (${how}) before it listened: ${errors}`)), reject);
  });
  return {
    url,
    child,
    errors: () => errors,
    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return ended;
    },
  };
}
