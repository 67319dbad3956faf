import { EVENT_DEFAULTS, type MinistryEvent } from '@ymd/core/contract/events';
import { memo } from '@ymd/core/memo';
import { t } from '@/lib/i18n';
import { recordWrites } from './recordWrites';
import { findIn, type Found, type List, useList } from './useList';

const inOrder = memo((events: readonly MinistryEvent[]) =>
  [...events].sort((a, b) => (a.startAt < b.startAt ? -1 : a.startAt > b.startAt ? 1 : 0)),
);

/** Every event, the earliest first. */
export function useEvents(): List<MinistryEvent> {
  return useList('events.list', { arrange: inOrder });
}

export function useEvent(id: string | null | undefined): Found<MinistryEvent> {
  return findIn(useEvents(), id);
}

export const eventWrites = recordWrites('events', {
  describe: ({ name }) => t('sync.things.event', { name }),
  defaults: { ...EVENT_DEFAULTS, studentsPresent: 0 },
});
