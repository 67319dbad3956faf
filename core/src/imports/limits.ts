/** Beside the limits on a file's bytes: a small file can still ask for a great deal. */
export const IMPORT_LIMITS = {
  rows: 500_000,
  columns: 2000,
  people: 20_000,
  events: 20_000,
  marks: 2_000_000,
  /** Of the problems, and of the rows passed over. */
  listed: 20_000,
} as const;
