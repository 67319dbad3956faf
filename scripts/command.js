#!/usr/bin/env node
import { isStale, SERVER } from './stale.js';

if (isStale(SERVER)) {
  (await import('tsx/esm/api')).register();
  await import('../backend/src/cli/main.ts');
} else {
  await import('../dist/main.js');
}
