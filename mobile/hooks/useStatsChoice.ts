import type { Dimension, TrendQuery } from '@ymd/core/contract/trends';
import { t } from '@/lib/i18n';
import { type RangeChoice, rangeQuery } from '@/lib/ranges';
import { useGroups } from './useGroups';
import { findIn } from './useList';
import { usePreference } from './usePreference';
import { useSeries } from './useSeries';
import { useToday } from './useToday';

interface StatsChoice {
  range: RangeChoice;
  seriesId?: string;
  groupId?: string;
  by: Dimension;
  smoothed: boolean;
}

const FIRST_CHOICE: StatsChoice = { range: 12, by: 'grade', smoothed: false };

export interface Chosen {
  choice: StatsChoice;
  choose: (change: Partial<StatsChoice>) => void;
  query: TrendQuery;
}

/** What the Stats tab shows, remembered between launches. A series or group that has since been deleted is dropped. */
export function useStatsChoice(): Chosen {
  const [kept, keep] = usePreference('stats', FIRST_CHOICE);
  const today = useToday();
  const lists = { seriesId: useSeries().data, groupId: useGroups().data };
  const living = (filter: keyof typeof lists): string | undefined =>
    lists[filter]?.every(({ id }) => id !== kept[filter]) ? undefined : kept[filter];
  const filters = { seriesId: living('seriesId'), groupId: living('groupId') };
  return {
    choice: { ...kept, ...filters },
    choose: (change) => keep({ ...kept, ...change }),
    query: { ...rangeQuery(kept.range, today), ...filters },
  };
}

/** What filtered figures are about, such as "Seniors at Wednesday Night". Undefined for the whole ministry. */
export function useSubject({ seriesId, groupId }: TrendQuery): string | undefined {
  const series = findIn(useSeries(), seriesId).data?.name;
  const group = findIn(useGroups(), groupId).data?.name;
  return series && group ? t('trends.verdict.groupAtSeries', { group, series }) : (series ?? group);
}
