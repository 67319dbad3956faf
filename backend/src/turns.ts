import { setImmediate } from 'node:timers/promises';

/** A mark on PostgreSQL is a dozen round trips, and each may have to wait out one turn. */
const TURN_MS = 1;

/** Gives a function for long work to await often. It lets other requests run once the work has had its turn. */
export function takeTurns(): () => Promise<void> | void {
  let began = performance.now();
  return () => {
    if (performance.now() - began < TURN_MS) return;
    return setImmediate().then(() => void (began = performance.now()));
  };
}
