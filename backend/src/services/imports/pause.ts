import { setImmediate } from 'node:timers/promises';

const TURN_MS = 8;

/** Gives a function for long work to await often. It lets other requests run once the work has had its turn. */
export function takeTurns(): () => Promise<void> | void {
  let began = performance.now();
  return () => {
    if (performance.now() - began < TURN_MS) return;
    return setImmediate().then(() => void (began = performance.now()));
  };
}
