import { expect, test } from 'vitest';
import { Evening } from './convergence/evening';
import { FATES } from './convergence/network';
import { createWorld } from './convergence/world';

// To replay one failure: CONVERGENCE_FIRST=<seed> CONVERGENCE_SEEDS=1.
const FIRST = Number(process.env.CONVERGENCE_FIRST ?? 1);
const SEEDS = Number(process.env.CONVERGENCE_SEEDS ?? 200);
const SEEDS_A_MINISTRY = 10;

test(
  `three phones, the server and a model agree after each of ${SEEDS} random evenings`,
  { timeout: 120_000 + SEEDS * 3000 },
  async () => {
    const outcomes: Record<string, number> = {};
    const count = (outcome: string) => void (outcomes[outcome] = (outcomes[outcome] ?? 0) + 1);
    const end = FIRST + SEEDS;
    for (let first = FIRST; first < end; first += SEEDS_A_MINISTRY) {
      const world = await createWorld();
      for (let seed = first; seed < Math.min(first + SEEDS_A_MINISTRY, end); seed++) {
        await new Evening(world, seed, count).run().catch((error: Error) => {
          error.message = `Seed ${seed}: ${error.message}`;
          throw error;
        });
      }
      await world.close();
    }
    console.info(outcomes);
    // A simulation in which nothing goes wrong proves nothing.
    if (SEEDS >= 200)
      expect(new Set(Object.keys(outcomes))).toEqual(
        new Set([
          ...FATES,
          'server restarted',
          'token expired',
          ...['answered 200', 'answered 403', 'answered 410'],
          ...['applied', 'discarded', 'held', 'refused', 'superseded'],
        ]),
      );
  },
);
