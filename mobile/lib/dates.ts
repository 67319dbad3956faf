import { isoDay, parseDay } from '@ymd/core/calendar/days';
import { dayOf, type Instant, timeOf } from '@ymd/core/calendar/zones';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from './i18n';

const DAY_STYLES = {
  /** Oct 14 */
  short: 'MMM d',
  /** Oct 14, 2026 */
  medium: 'MMM d, yyyy',
  /** Wed, Oct 14 */
  weekday: 'EEE, MMM d',
  /** Wed, Oct 14, 2026 */
  full: 'EEE, MMM d, yyyy',
  /** Wednesday, October 14 */
  long: 'EEEE, MMMM d',
  month: 'MMM',
  monthYear: 'MMM yyyy',
  dayOfMonth: 'd',
};

type DayStyle = keyof typeof DAY_STYLES;

/** Shows a plain `YYYY-MM-DD` date, which has no zone. */
export function formatDay(day: string, style: DayStyle = 'medium'): string {
  return format(parseISO(day), DAY_STYLES[style]);
}

/** Shows a plain `HH:mm` time as "7:00 PM". */
export function formatClock(time: string): string {
  return format(parseISO(`2000-01-01T${time}`), 'h:mm a');
}

/** "Today", "Tomorrow" or "3 days ago" within a week, and the date beyond it. */
export function formatRelativeDay(day: string, today: string): string {
  const ahead = parseDay(day) - parseDay(today);
  if (ahead === 0) return t('common.today');
  if (ahead === 1) return t('common.tomorrow');
  if (ahead === -1) return t('common.yesterday');
  if (Math.abs(ahead) < 7)
    return t(ahead < 0 ? 'common.daysAgo' : 'common.inDays', { count: Math.abs(ahead) });
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
}

export function formatTime(instant: Instant, timeZone: string): string {
  return formatClock(timeOf(instant, timeZone));
}

export function formatDayAndTime(instant: Instant, timeZone: string, style: DayStyle = 'weekday'): string {
  const day = formatDay(isoDay(dayOf(instant, timeZone)), style);
  return t('common.dayAtTime', { day, time: formatTime(instant, timeZone) });
}

/** "7:00 PM – 8:30 PM". The end names its day when that differs. */
export function formatTimeRange(start: Instant, end: Instant, timeZone: string): string {
  const sameDay = dayOf(start, timeZone) === dayOf(end, timeZone);
  return t('common.range', {
    from: formatTime(start, timeZone),
    to: sameDay ? formatTime(end, timeZone) : formatDayAndTime(end, timeZone),
  });
}
