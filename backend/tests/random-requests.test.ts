import { routes } from '@ymd/core/contract/routes';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { requestsFor } from './random/requests';
import { runSession } from './random/session';
import { useServer } from './support';

const SESSIONS = Number(process.env.RANDOM_SESSIONS ?? (process.env.LONG ? 150 : 6));
const FIRST_SEED = Number(process.env.RANDOM_SEED ?? 1);
const EACH = 4;

const api = useServer();
const names = Object.keys(routes);
const arbitraries = names.map(requestsFor);
const served: string[] = [];

it.each(Array.from({ length: SESSIONS }, (_, index) => FIRST_SEED + index))(
  'fails on no random request, and can still read and save every record, with seed %i',
  async (seed) => {
    const drawn = arbitraries.flatMap((requests, index) =>
      fc.sample(fc.noBias(requests), { seed: seed * 1000 + index, numRuns: EACH }),
    );
    const [requests] = fc.sample(fc.shuffledSubarray(drawn, { minLength: drawn.length }), {
      seed,
      numRuns: 1,
    });
    const outcome = await runSession(api, requests);
    served.push(...outcome.served);
    expect(outcome.faults).toEqual([]);
  },
);

it('served a fair share of them, so they got past the first checks', () => {
  const shareOf = (name: string) => served.filter((route) => route === name).length / (SESSIONS * EACH);
  expect(names.filter((name) => shareOf(name) < 0.1)).toEqual([]);
  expect(served.length / (names.length * SESSIONS * EACH)).toBeGreaterThan(0.5);
});
