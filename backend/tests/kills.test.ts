import { it } from 'vitest';
import { surviveKills } from './crashes/kills';

it('loses no acknowledged write and keeps no part of an import, over 3 kills', () => surviveKills(3));
