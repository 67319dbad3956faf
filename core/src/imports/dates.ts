import { parse } from 'date-fns/parse';
import { type Day, dayFromParts, parseDay } from '../calendar/days';
import type { DateOrder } from '../contract/imports';

const WEEKDAY = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b\.?,?/;
const CLOCK =
  /(?:^|[\st,@]|\bat )(\d\d?)(?::(\d\d)(?::\d\d(?:\.\d+)?)? ?([ap]\.?m\.?)?| ?([ap]\.?m\.?)) ?(z|utc|gmt|[a-z]{1,3}t)? ?([+-]\d\d?(?::?\d\d)?)?$/;
const LONGEST_DATE = 60;
/** A spreadsheet's count of days, shown when a date cell loses its format. These cover 1954 to 2064. */
export const SERIAL = /^[2-5]\d{4}(\.\d+)?$/;
const SERIAL_ZERO = parseDay('1899-12-30');

interface Clocked {
  date: string;
  time: string | null;
  /** Minutes east of UTC, when the text says. */
  offset: number | null;
}

export function splitClock(cell: string): Clocked {
  const text = cell.slice(0, LONGEST_DATE).normalize('NFKC').toLowerCase();
  const clock = CLOCK.exec(text);
  if (!clock) return { date: text, time: null, offset: null };
  const [, hours, minutes = '00', half = clock[4], , zone = '', shift] = clock;
  const hour = half ? (Number(hours) % 12) + (half.startsWith('p') ? 12 : 0) : Number(hours);
  if (hour > 23 || Number(minutes) > 59) return { date: text, time: null, offset: null };
  const [, sign, byHours, byMinutes = 0] = /([+-])(\d\d?):?(\d\d)?$/.exec(shift ?? '') ?? [];
  const shifted = sign ? (sign === '-' ? -1 : 1) * (Number(byHours) * 60 + Number(byMinutes)) : null;
  return {
    date: text.slice(0, clock.index),
    time: `${String(hour).padStart(2, '0')}:${minutes}`,
    offset: shifted ?? (/^(z|utc|gmt)$/.test(zone) ? 0 : null),
  };
}

/** "7pm" or "19:00:00" as `HH:mm`. */
export function readTime(cell: string): string | null {
  return splitClock(cell).time;
}

/** The numbers and month name of a date, with single spaces between. */
function partsOf(date: string): string {
  return date
    .replace(WEEKDAY, ' ')
    .replace(/(\d)(st|nd|rd|th)\b( of)?/, '$1')
    .replace(/sept\b/, 'sep')
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/(\d)([a-z])|([a-z])(\d)/g, '$1$3 $2$4')
    .replace(/[\s/.,'’–-]+/g, ' ')
    .trim();
}

/** What a date is when read each way; the same day twice when the order is not in question. */
type Either = Record<DateOrder, Day | null>;

function readParts(parts: string, thisYear: number): Either {
  // A two-digit year lands within fifty years of the reference, so this keeps it from the far future.
  const reference = new Date(thisYear - 48, 0, 1);
  const read = (format: string): Day | null => {
    const date = parse(parts, format, reference);
    return date.getFullYear() >= 1900
      ? dayFromParts(date.getFullYear(), date.getMonth() + 1, date.getDate())
      : null;
  };
  const year = / \d\d$/.test(parts) ? 'yy' : 'yyyy';
  if (/^\d\d? \d\d? \d+$/.test(parts))
    return { monthFirst: read(`M d ${year}`), dayFirst: read(`d M ${year}`) };
  const day = /^\d{4} /.test(parts)
    ? (read('yyyy M d') ?? read('yyyy MMMM d'))
    : (read(`MMMM d ${year}`) ?? read(`d MMMM ${year}`));
  return { monthFirst: day, dayFirst: day };
}

const LEAP_YEAR = 2000;
export const isDate = ({ monthFirst, dayFirst }: Either): boolean => monthFirst !== null || dayFirst !== null;

/** Where a date has no year, its day in a leap year. */
export function readEither(date: string, thisYear: number): Either & { hasYear: boolean; numeric: boolean } {
  if (SERIAL.test(date)) {
    const day = SERIAL_ZERO + Math.floor(Number(date));
    return { monthFirst: day, dayFirst: day, hasYear: true, numeric: false };
  }
  // Programs that must store some year write 0000 or one in the 1800s.
  const parts = partsOf(date)
    .replace(/^(?:0\d|1[0-8])\d\d (\d+) (\d+)$/, `${LEAP_YEAR} $1 $2 ?`)
    .replace(/ (0\d|1[0-8])\d\d$/, '');
  const hasYear = parts.split(' ').length === 3;
  const whole = parts.endsWith(' ?') ? parts.slice(0, -2) : hasYear ? parts : `${parts} ${LEAP_YEAR}`;
  return { ...readParts(whole, thisYear), hasYear, numeric: /^\d\d? \d\d?( |$)/.test(parts) };
}

const DATE_IN_HEADING =
  /^(.*?)((?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? )?(?:\d{1,4}[/.-]\d\d?(?:[/.-]\d{1,4})?|[a-z]{3,9}\.? \d\d?(?:st|nd|rd|th)?(?:,? \d{4})?|\d\d?(?:st|nd|rd|th)?[ -][a-z]{3,9}(?:,?[ -]\d{2,4})?)(?: \d\d?:\d\d(?::\d\d)? ?(?:[ap]m)?)?)(?![\w/])(.*)$/i;

/** A grid's heading as its date and the event's name, if it has one: "2026-09-02 Lock-in". */
export function splitDateHeading(heading: string): { date: string; eventName: string } | null {
  const readable = (text: string): boolean => isDate(readEither(splitClock(text).date, LEAP_YEAR));
  if (readable(heading)) return { date: heading, eventName: '' };
  const [, before = '', date = '', after = ''] = DATE_IN_HEADING.exec(heading) ?? [];
  if (!readable(date)) return null;
  return {
    date,
    eventName: `${before} ${after}`.replace(/^[\s:,(–-]+|[\s:,()–-]+$/g, '').replace(/^week of$/i, ''),
  };
}

/** True also of a heading that is shaped like a date and is not one, so that 2/30/2026 is reported. */
export function looksLikeDate(heading: string): boolean {
  return /\d/.test(heading) && (/^\d+[/.-]\d+[/.-]\d+$/.test(heading) || splitDateHeading(heading) !== null);
}
