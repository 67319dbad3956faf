import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Figure, TrendQuery, TrendSummary } from '@ymd/core/contract/trends';
import { RETURN_DAYS } from '@ymd/core/trends/newcomers';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { QueryState } from '@/components/ui/QueryState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/theme';
import { useReach } from '@/hooks/useStats';
import { formatFigure } from '@/lib/figures';
import { openFigure } from '@/lib/statsLinks';
import { FewestAdults } from './RatioSheet';
import { ShareRow } from './ShareRow';

interface SplitProps {
  title: string;
  query: TrendQuery;
  whole: 'came' | 'new';
  parts: [figure: Figure, count: number, tone: ColorName][];
  note: string;
}

/** A number of students and the parts that it splits into, each opening its names. */
function SplitCard({ title, query, whole, parts, note }: SplitProps): ReactElement {
  const { t } = useTranslation();
  const total = parts.reduce((sum, [, count]) => sum + count, 0);
  const label = t(whole === 'came' ? 'trends.reach.different' : 'trends.reach.newStudents', { count: total });
  return (
    <Card title={title}>
      <View>
        <Touchable
          aria-label={`${total} ${label}`}
          onPress={() => openFigure({ ...query, figure: whole })}
          className="min-h-11 flex-row items-center gap-2"
        >
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
            <Text variant="title">{formatFigure(total)}</Text>
            <Text className="shrink">{label}</Text>
          </View>
          <Icon as={ChevronRight} size={18} tone="outline" />
        </Touchable>
        {total > 0 &&
          parts.map(([figure, count, tone]) => (
            <ShareRow
              key={figure}
              label={t(`trends.figures.${figure}`)}
              count={count}
              percent={(100 * count) / total}
              tone={tone}
              onPress={() => openFigure({ ...query, figure })}
            />
          ))}
      </View>
      {total > 0 && <Text variant="meta">{note}</Text>}
    </Card>
  );
}

export function ReachView({ summary, query }: { summary: TrendSummary; query: TrendQuery }): ReactElement {
  const { t } = useTranslation();
  const { newStudents, returned, tooRecent } = summary;
  return (
    <QueryState query={useReach(query)} skeleton={<Skeleton shape="cards" />}>
      {(reach) => (
        <>
          <SplitCard
            title={t('trends.reach.title')}
            query={query}
            whole="came"
            parts={[
              ['mostWeeks', reach.mostWeeks, 'link'],
              ['sometimes', reach.sometimes, 'link'],
              ['once', reach.once, 'link'],
            ]}
            note={t('trends.reach.note', { count: reach.weeks })}
          />
          <SplitCard
            title={t('trends.reach.returnTitle')}
            query={query}
            whole="new"
            parts={[
              ['returned', returned, 'success'],
              ['tooRecent', tooRecent, 'outline'],
              ['notReturned', newStudents - returned - tooRecent, 'danger'],
            ]}
            note={t('trends.reach.returnNote', { days: RETURN_DAYS })}
          />
          <FewestAdults reach={reach} />
        </>
      )}
    </QueryState>
  );
}
