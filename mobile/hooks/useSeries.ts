import type { Series } from '@ymd/core/contract/events';
import { t } from '@/lib/i18n';
import { namedInOrder } from './namedInOrder';
import { recordWrites } from './recordWrites';
import { type List, useList } from './useList';

export function useSeries(): List<Series> {
  return useList('series.list', { arrange: namedInOrder });
}

export const seriesWrites = recordWrites('series', {
  describe: ({ name }) => t('sync.things.series', { name }),
});
