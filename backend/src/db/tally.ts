import type { Stamp, Stamps } from './merge';

/** A count that people both type as a total and move by steps. Its steps are kept among the stamps, as `field@time`. */
export interface Tally {
  field: string;
  most: number;
}

/** Far more than one evening's taps. */
const STEPS_KEPT = 500;

/** Two phones may take away the same one, so a count stops at its bounds and refuses nothing. */
export const bounded = ({ most }: Tally, count: number): number => Math.min(Math.max(count, 0), most);

/** The steps since the field's last total, the earliest first. */
export function stepsOf(stamps: Stamps, field: string): { key: string; at: number; by: number }[] {
  return Object.entries(stamps)
    .filter(([key]) => key.startsWith(`${field}@`))
    .map(([key, by]) => ({ key, at: Number(key.slice(field.length + 1)), by }))
    .sort((a, b) => a.at - b.at);
}

export function withStep(held: Stamps, { field }: Tally, at: number, by: number): Stamps {
  const key = `${field}@${at}`;
  const stamps = { ...held, [key]: (held[key] ?? 0) + by };
  for (const step of stepsOf(stamps, field).slice(0, -STEPS_KEPT)) delete stamps[step.key];
  return stamps;
}

/** A total replaces the steps made before it, which leave `stamps`, and keeps those made after it. */
export function settle(stamps: Stamps, tally: Tally, total: number, typed: Stamp): number {
  let count = total;
  for (const { key, at, by } of stepsOf(stamps, tally.field)) {
    if (typed.stamped && at > typed.stamp) count = bounded(tally, count + by);
    else delete stamps[key];
  }
  return count;
}
