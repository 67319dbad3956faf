import { type Day, isoDay, parseDay } from '@ymd/core/calendar/days';
import { dayOf, instantAt, repeatWeekly, type Span, timeOf } from '@ymd/core/calendar/zones';
import { endsAfterStart, eventFields, type MinistryEvent } from '@ymd/core/contract/events';
import { plainDate } from '@ymd/core/contract/values';
import { z } from 'zod';
import { t } from '@/lib/i18n';

const LONGEST_REPEAT_DAYS = 366;

const date = z.string(t('events.form.chooseDate')).pipe(plainDate);
const time = z.iso.time(t('events.form.chooseTime'));

/** The form holds the ministry's wall dates and times. `endAt` is the end's time, so that its error shows there. */
const wallValues = eventFields.extend({
  startDate: date,
  startAt: time,
  endDate: date,
  endAt: time,
  guests: eventFields.shape.guests.nullable(),
  repeatUntil: plainDate.nullable(),
});
export type EventValues = z.input<typeof wallValues>;
export type EventDraft = z.output<typeof eventFields> & { repeats: Span[] };

export function eventSchema(timeZone: string): z.ZodType<EventDraft, EventValues> {
  const instant = (day: string, at: string): string =>
    new Date(instantAt(parseDay(day), at, timeZone)).toISOString();
  return wallValues
    .transform(({ startDate, endDate, repeatUntil, ...fields }, context) => {
      const span = { startAt: instant(startDate, fields.startAt), endAt: instant(endDate, fields.endAt) };
      const until = parseDay(repeatUntil ?? startDate);
      const days = until - parseDay(startDate);
      if (days < 0 || days > LONGEST_REPEAT_DAYS) {
        const message = t(days < 0 ? 'events.form.repeatEarly' : 'events.form.repeatLong');
        context.addIssue({ code: 'custom', path: ['repeatUntil'], message });
        return z.NEVER;
      }
      return {
        ...fields,
        ...span,
        guests: fields.guests ?? 0,
        repeats: repeatWeekly(span, until, timeZone).slice(1),
      };
    })
    .check(endsAfterStart);
}

export function valuesOf(event: MinistryEvent, timeZone: string): EventValues {
  const { name, seriesId, location, note, guests, startAt, endAt } = event;
  return {
    ...{ name, seriesId, location, note, guests, repeatUntil: null },
    startDate: isoDay(dayOf(startAt, timeZone)),
    startAt: timeOf(startAt, timeZone),
    endDate: isoDay(dayOf(endAt, timeZone)),
    endAt: timeOf(endAt, timeZone),
  };
}

export function newValues(today: Day): EventValues {
  return {
    ...{ name: '', seriesId: null, location: null, note: null, guests: 0, repeatUntil: null },
    startDate: isoDay(today),
    startAt: '19:00',
    endDate: isoDay(today),
    endAt: '20:30',
  };
}
