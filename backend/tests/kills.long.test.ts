import { it } from 'vitest';
import { surviveKills } from './crashes/kills';

it('loses no acknowledged write and keeps no part of an import, over 100 kills', { timeout: 7_200_000 }, () =>
  surviveKills(100),
);
