import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

/** What each step makes, and from what. */
export const PACKAGES = { made: 'node_modules/.package-lock.json', from: ['package-lock.json'] };
export const BROWSER_APP = {
  made: 'mobile/dist/index.html',
  from: ['mobile', 'core/src', 'package-lock.json'],
};
export const SERVER = {
  made: 'dist/main.js',
  from: ['backend/src', 'core/src', 'scripts/bundle.js', 'package-lock.json'],
};

const NOT_SOURCE = /^(node_modules|dist|tests|ios|android|\..*|.*\.tsbuildinfo|.*-env\.d\.ts)$/;

function changedAt(path) {
  if (!existsSync(path)) return 0;
  const stats = statSync(path);
  if (!stats.isDirectory()) return stats.mtimeMs;
  const names = readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return Math.max(0, ...names.map((name) => changedAt(join(path, name))));
}

/** The installed package has no sources, so nothing in it is ever stale. */
export const isStale = ({ made, from }) =>
  from.some((source) => changedAt(join(ROOT, source)) > changedAt(join(ROOT, made)));
