/** When a write happened. `stamped` is false where the server's clock stands in for the sender's. */
export interface Stamp {
  stamp: number;
  stamped: boolean;
}

/** A stamp from the future is capped at the server's time, or a wrong clock would win every edit for a year. */
export function stampOf(updatedAt: string | undefined, now: number): Stamp {
  const claimed = updatedAt === undefined ? Infinity : Date.parse(updatedAt);
  return claimed <= now ? { stamp: claimed, stamped: true } : { stamp: now, stamped: false };
}

/** Last write wins, and a tie goes to the later arrival. A write made now wins even if the server's clock has stepped back. */
export function wins(incoming: Stamp, held: number): boolean {
  return !incoming.stamped || incoming.stamp >= held;
}

/** When each field was last written. `*` covers the fields not written since the record was made. */
export type Stamps = Record<string, number>;

export const stampHeld = (stamps: Stamps, key: string): number => stamps[key] ?? stamps['*'] ?? 0;

interface Merged<Fields> {
  /** The changes that won. */
  accepted: Partial<Fields>;
  stamps: Stamps;
}

/** The one merge for all records: each field goes to its latest write, and coupled fields share one stamp. */
export function mergeFields<Fields extends object>(
  held: Stamps,
  changes: Partial<Fields>,
  incoming: Stamp,
  { fields, coupled = [] }: { fields: readonly string[]; coupled?: readonly string[] },
): Merged<Fields> {
  const accepted: Record<string, unknown> = {};
  const stamps = { ...held };
  for (const [field, value] of Object.entries(changes)) {
    if (value === undefined || !fields.includes(field)) continue;
    const key = coupled.includes(field) ? coupled.join('+') : field;
    if (!wins(incoming, stampHeld(held, key))) continue;
    accepted[field] = value;
    stamps[key] = incoming.stamp;
  }
  return { accepted: accepted as Partial<Fields>, stamps };
}
