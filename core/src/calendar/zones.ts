import { TZDate, tzOffset } from '@date-fns/tz';
import { DAY_MS, type Day, utcDate } from './days';

/** Epoch milliseconds or ISO 8601. */
export type Instant = number | string;

const wallClock = (instant: Instant, timeZone: string): number => {
  const date = new Date(instant);
  return date.getTime() + tzOffset(timeZone, date) * 60_000;
};

/** The date on the ministry's wall at an instant. */
export function dayOf(instant: Instant, timeZone: string): Day {
  return Math.floor(wallClock(instant, timeZone) / DAY_MS);
}

/** The time on the ministry's wall at an instant, as `HH:mm`. */
export function timeOf(instant: Instant, timeZone: string): string {
  return new Date(wallClock(instant, timeZone)).toISOString().slice(11, 16);
}

/** The instant, in epoch milliseconds, at which the ministry's wall shows this date and `HH:mm`. */
export function instantAt(day: Day, time: string, timeZone: string): number {
  const date = utcDate(day);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new TZDate(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    hours,
    minutes,
    timeZone,
  ).getTime();
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

export interface Span {
  startAt: string;
  endAt: string;
}

/** A span and its weekly repeats up to a day, each at the same wall times whatever the clocks do. */
export function repeatWeekly(first: Span, until: Day, timeZone: string): Span[] {
  const shift = (instant: string, days: number): number =>
    instantAt(dayOf(instant, timeZone) + days, timeOf(instant, timeZone), timeZone);
  const length = Date.parse(first.endAt) - Date.parse(first.startAt);
  const spans = [first];
  for (let days = 7; dayOf(first.startAt, timeZone) + days <= until; days += 7) {
    const start = shift(first.startAt, days);
    const end = shift(first.endAt, days);
    // A start inside the hour that spring skips moves forward, and can pass its own end.
    spans.push({
      startAt: new Date(start).toISOString(),
      endAt: new Date(end > start ? end : start + length).toISOString(),
    });
  }
  return spans;
}
