/**
 * A calendar date as whole days since 1 January 1970. It has no zone, so weeks and windows are plain
 * arithmetic and a clock change cannot shift them. `zones.ts` turns instants into days.
 */
export type Day = number;

export const DAY_MS = 86_400_000;

/** Reads `YYYY-MM-DD`. */
export function parseDay(date: string): Day {
  return Date.parse(date) / DAY_MS;
}

/** Writes `YYYY-MM-DD`. */
export function isoDay(day: Day): string {
  return utcDate(day).toISOString().slice(0, 10);
}

/** The day as a Date at midnight UTC: read it with the UTC getters only. */
export function utcDate(day: Day): Date {
  return new Date(day * DAY_MS);
}

/** `month` runs from 1. Values past the end roll over, so day 0 is the last of the month before. */
export function dayFromParts(year: number, month: number, date: number): Day {
  return Date.UTC(year, month - 1, date) / DAY_MS;
}

/** The Monday on or before a day. */
export function weekOf(day: Day): Day {
  return day - ((((day + 3) % 7) + 7) % 7);
}

/** The calendar year in which a day's school year began. School years start on 1 August. */
export function schoolYearOf(day: Day): number {
  const date = utcDate(day);
  return date.getUTCFullYear() - (date.getUTCMonth() < 7 ? 1 : 0);
}

export function schoolYearStart(day: Day): Day {
  return dayFromParts(schoolYearOf(day), 8, 1);
}

/** The first day of "the last N weeks". That day is included, so on a Wednesday 4 weeks hold five Wednesdays. */
export function windowStart(today: Day, weeks: number): Day {
  return today - 7 * weeks;
}
