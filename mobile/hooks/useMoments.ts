import { isoDay } from '@ymd/core/calendar/days';
import type { Moment } from '@ymd/core/contract/care';
import { memo } from '@ymd/core/memo';
import { t } from '@/lib/i18n';
import { nameOf } from './nameOf';
import { recordWrites } from './recordWrites';
import { type List, useList } from './useList';
import { currentProfile } from './useMe';
import { currentDay } from './useToday';

const when = (moment: Moment): string => moment.occurredOn + moment.createdAt;
const newestFirst = memo((moments: readonly Moment[]) =>
  [...moments].sort((a, b) => (when(a) < when(b) ? 1 : -1)),
);

/** Every moment that this person may read, the newest first. */
export function useMoments(): List<Moment> {
  return useList('moments.list', { arrange: newestFirst });
}

export const momentWrites = recordWrites('moments', {
  describe: ({ studentIds }) =>
    t('sync.things.moment', { count: studentIds.length, name: nameOf('students.list', studentIds[0] ?? '') }),
  defaults: () => ({ staffId: currentProfile().staff.id, occurredOn: isoDay(currentDay()) }),
});
