import { setImmediate, setTimeout as sleep } from 'node:timers/promises';

const TURN_MS = 1;
/** A pause that took longer than this was used by another request. */
const UNUSED_PAUSE_MS = 0.15;
/** A mark on PostgreSQL is a dozen round trips. Without a rest, each would have to wait out a turn. */
const REST_MS = 3;

type Pause = () => Promise<void> | void;

function turns(rests: boolean): Pause {
  let began = performance.now();
  async function giveWay(): Promise<void> {
    const paused = performance.now();
    await setImmediate();
    if (rests && performance.now() - paused > UNUSED_PAUSE_MS) await sleep(REST_MS);
    began = performance.now();
  }
  return () => (performance.now() - began < TURN_MS ? undefined : giveWay());
}

/** Gives a function for long work to await often. Other requests run after each turn, and for longer if there are any. */
export const takeTurns = (): Pause => turns(true);

/** The same for work in a write, which never rests: on SQLite the other writes are waiting for it to end. */
export const takeTurnsInWrite = (): Pause => turns(false);
