import type { DayRange } from '../attendance/history';
import { type Day, dayFromParts, isoDay, parseDay, utcDate, weekOf } from '../calendar/days';
import { LIMITS } from '../contract/limits';
import { invalid } from '../contract/refusal';
import type { RangeQuery } from '../contract/trends';

const DEFAULT_WEEKS = 12;
const LONGEST_DAYS = Math.ceil(LIMITS.trendYears * 365.25);

/** 52 weeks, so that a Wednesday is compared with a Wednesday. */
export const YEAR_DAYS = 364;

/** Whole weeks, ending with this one. */
export function lastWeeks(weeks: number, today: Day): DayRange {
  return { from: weekOf(today) - 7 * (weeks - 1), to: weekOf(today) + 6 };
}

/** The calendar quarter before today's. */
export function lastQuarter(today: Day): DayRange {
  const date = utcDate(today);
  const year = date.getUTCFullYear();
  const firstMonth = date.getUTCMonth() - (date.getUTCMonth() % 3) + 1;
  return { from: dayFromParts(year, firstMonth - 3, 1), to: dayFromParts(year, firstMonth, 0) };
}

/** The days that a query asks for. Refuses a range that is half given, reversed or too long. */
export function rangeOf({ weeks, from, to }: RangeQuery, today: Day): DayRange {
  if (from === undefined && to === undefined) return lastWeeks(weeks ?? DEFAULT_WEEKS, today);
  if (weeks !== undefined) throw invalid('Give a number of weeks or two dates, not both', 'weeks');
  if (from === undefined) throw invalid('Choose a start date', 'from');
  if (to === undefined) throw invalid('Choose an end date', 'to');
  const range = { from: parseDay(from), to: parseDay(to) };
  if (range.to < range.from) throw invalid('The end date cannot be before the start date', 'to');
  if (range.to - range.from > LONGEST_DAYS)
    throw invalid(`Choose a range of at most ${LIMITS.trendYears} years`, 'from');
  return range;
}

export function isoRange({ from, to }: DayRange): { from: string; to: string } {
  return { from: isoDay(from), to: isoDay(to) };
}

export function daysEarlier({ from, to }: DayRange, days: number): DayRange {
  return { from: from - days, to: to - days };
}

/** The Monday of every week that a range touches. */
export function mondaysOf({ from, to }: DayRange): Day[] {
  const first = weekOf(from);
  return Array.from({ length: (weekOf(to) - first) / 7 + 1 }, (_, week) => first + 7 * week);
}

/** The part of a week that lies in a range. It ends before it starts if there is none. */
export function weekWithin(monday: Day, { from, to }: DayRange): DayRange {
  return { from: Math.max(monday, from), to: Math.min(monday + 6, to) };
}

interface ComparedRanges {
  current: DayRange;
  previous: DayRange;
  yearAgo: DayRange;
}

/**
 * What "up" and "down" are judged on: the range without this unfinished week, and the same weekdays
 * just before it and a year before it. Null if no finished week is left.
 */
export function comparedRanges(range: DayRange, today: Day): ComparedRanges | null {
  const current = { from: range.from, to: Math.min(range.to, weekOf(today) - 1) };
  if (current.to < current.from) return null;
  const weeks = Math.ceil((current.to - current.from + 1) / 7);
  return { current, previous: daysEarlier(current, 7 * weeks), yearAgo: daysEarlier(current, YEAR_DAYS) };
}
