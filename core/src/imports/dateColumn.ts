import { type Day, dayFromParts, utcDate } from '../calendar/days';
import { dayOf, timeOf } from '../calendar/zones';
import type { DateOrder, OrderRead } from '../contract/imports';
import { isDate, readEither, SERIAL, splitClock } from './dates';

export interface When {
  day: Day;
  /** `HH:mm` */
  time: string | null;
}
/** A cell's date, or the rest of a sentence that says what is wrong with it. */
export type DateReading = When | string;

const MONTH_FIRST_REGIONS = ['US', 'AS', 'CA', 'FM', 'GU', 'MH', 'MP', 'PH', 'PR', 'PW', 'VI'];
const NO_YEAR = 'has no year';
const UNREADABLE = 'is not a date';
const BOTH_ORDERS = 'is in a column that mixes day-first and month-first dates';

export interface DateSetting {
  today: Day;
  region: string;
  /** Times written with an offset are moved into this zone. Without it, dates are taken as written. */
  timeZone?: string;
  dateOrder?: DateOrder;
}

/** One column's dates. Show it every cell with `see` before asking `read`, as one cell can settle the order of all. */
export class DateColumn {
  private readonly known = new Map<string, ReturnType<typeof readEither>>();
  private readonly needed = new Set<DateOrder>();
  private numeric = false;
  /** How dates were reinterpreted, for the preview. */
  readonly notes = new Set<string>();

  constructor(private readonly setting: DateSetting) {}

  see(cell: string): void {
    const { monthFirst, dayFirst, numeric } = this.either(splitClock(cell).date);
    if (monthFirst === null && dayFirst === null) return;
    this.numeric ||= numeric;
    if (monthFirst === null) this.needed.add('dayFirst');
    if (dayFirst === null) this.needed.add('monthFirst');
  }

  /** Null when no date of the column depends on an order. */
  get order(): OrderRead | null {
    const { dateOrder, region } = this.setting;
    if (!this.numeric) return null;
    if (dateOrder) return { order: dateOrder, from: 'choice' };
    const [first, second] = this.needed;
    if (first) return { order: second ? 'mixed' : first, from: 'file' };
    return { order: MONTH_FIRST_REGIONS.includes(region) ? 'monthFirst' : 'dayFirst', from: 'region' };
  }

  lacksYear(cell: string): boolean {
    const either = this.either(splitClock(cell).date);
    return isDate(either) && !either.hasYear;
  }

  /** `yearFor` may supply the year of a date that has none, given its month and day. */
  read(cell: string, yearFor?: (month: number, date: number) => number): DateReading {
    const { date, time, offset } = splitClock(cell);
    const either = this.either(date);
    if (!isDate(either)) return UNREADABLE;
    if (!either.hasYear && !yearFor) return NO_YEAR;
    const order = this.order?.order ?? 'monthFirst';
    if (order === 'mixed' && either.monthFirst !== either.dayFirst) return BOTH_ORDERS;
    let day = either[order === 'mixed' ? 'monthFirst' : order];
    if (day === null) return `${UNREADABLE} with the ${order === 'dayFirst' ? 'day' : 'month'} first`;
    if (!either.hasYear && yearFor) {
      const [month, ofMonth] = [utcDate(day).getUTCMonth() + 1, utcDate(day).getUTCDate()];
      day = dayFromParts(yearFor(month, ofMonth), month, ofMonth);
      if (utcDate(day).getUTCDate() !== ofMonth) return UNREADABLE;
    }
    const { timeZone } = this.setting;
    if (time === null || offset === null || !timeZone) return { day, time: time === '00:00' ? null : time };
    this.notes.add(`Times written in another zone were moved to ${timeZone}, which can change their date.`);
    const instant =
      utcDate(day).getTime() + (Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) - offset) * 60_000;
    return { day: dayOf(instant, timeZone), time: timeOf(instant, timeZone) };
  }

  private either(date: string): ReturnType<typeof readEither> {
    let either = this.known.get(date);
    if (!either) {
      this.known.set(date, (either = readEither(date, utcDate(this.setting.today).getUTCFullYear())));
      if (SERIAL.test(date))
        this.notes.add('Five-digit numbers were read as a spreadsheet’s dates: 45000 is 15 March 2023.');
    }
    return either;
  }
}
