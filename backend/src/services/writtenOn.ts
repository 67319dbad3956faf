import { isoDay } from '@ymd/core/calendar/days';
import { dayOf } from '@ymd/core/calendar/zones';
import { stampOf } from '../db/merge';
import type { Store } from '../db/store';

/** The ministry's date when a write was made, which can be days before a phone sends it. */
export function writtenOn(store: Store, stamp: string | undefined): string {
  return isoDay(dayOf(stampOf(stamp, store.now).stamp, store.ministry.timeZone));
}
