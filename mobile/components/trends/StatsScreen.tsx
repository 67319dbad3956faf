import { TREND_WEEKS } from '@ymd/core/contract/trends';
import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupFilterChip } from '@/components/groups/GroupFilterChip';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Segmented } from '@/components/ui/Segmented';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { useTrend } from '@/hooks/useStats';
import { useStatsChoice, useSubject } from '@/hooks/useStatsChoice';
import { formatFigure, formatRange, formatRatio, headlineOf } from '@/lib/figures';
import { rangeName } from '@/lib/ranges';
import { openFigure } from '@/lib/statsLinks';
import { BreakdownView } from './BreakdownView';
import { Figures } from './Figures';
import { isBlank, NoAttendance } from './NoAttendance';
import { RangeChips } from './RangeChips';
import { RatioSheet } from './RatioSheet';
import { ReachView } from './ReachView';
import { SeriesChip } from './SeriesChip';
import { TrendCharts } from './TrendCharts';
import { Verdict } from './Verdict';

const VIEWS = ['trends', 'breakdown', 'reach'] as const;

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const chosen = useStatsChoice();
  const { choice, choose, query } = chosen;
  const [view, setView] = useState<(typeof VIEWS)[number]>('trends');
  const [ratioOpen, setRatioOpen] = useState(false);
  // The breakdown comes with the trend, so that it is there at once, and without a signal.
  const trend = useTrend({ ...query, by: choice.by });
  // Until new figures come, the last ones stay up, dimmed, and nothing is claimed or opened from them.
  const outdated = trend.isPlaceholderData;
  const subject = useSubject(query);
  const summary = trend.data?.summary;
  const openSummary = (): void => router.push('/stats/summary');
  return (
    <TabScreen
      title={t('trends.title')}
      subtitle={trend.data ? formatRange(trend.data.range) : rangeName(choice.range)}
      subtitleIcon={CalendarRange}
      actions={<IconButton icon={FileChartColumn} label={t('trends.summary.title')} onPress={openSummary} />}
      onRefresh={trend.refetch}
      stats={[
        {
          icon: Users,
          label: t('trends.average'),
          value: formatFigure(summary?.average ?? null),
          onPress: () => openFigure({ ...query, figure: 'came' }),
        },
        {
          icon: Sparkles,
          label: t('trends.newStudents'),
          value: formatFigure(summary?.newStudents ?? null),
          onPress: () => openFigure({ ...query, figure: 'new' }),
        },
        {
          icon: ShieldCheck,
          label: t('trends.staffRatio'),
          value: formatRatio(summary?.ratio ?? null),
          onPress: () => setRatioOpen(true),
        },
      ]}
    >
      <View className="-my-2">
        <ChipRow wrap>
          <RangeChips pills={TREND_WEEKS} range={choice.range} onChange={(range) => choose({ range })} />
          <SeriesChip value={choice.seriesId} onChange={(seriesId) => choose({ seriesId })} />
          <GroupFilterChip
            value={choice.groupId ?? null}
            onChange={(id) => choose({ groupId: id ?? undefined })}
          />
        </ChipRow>
      </View>
      <Figures query={trend}>
        {(data) =>
          isBlank(data) ? (
            <NoAttendance />
          ) : (
            <View aria-busy={outdated} className={`gap-4 ${outdated ? 'opacity-50' : 'opacity-100'}`}>
              <Card>
                <View aria-hidden={outdated} className={outdated ? 'opacity-0' : 'opacity-100'}>
                  <Verdict {...headlineOf(data.comparison, subject)} />
                </View>
                {query.groupId ? <Text variant="meta">{t('trends.groupNote')}</Text> : null}
              </Card>
              <Segmented
                label={t('trends.views.label')}
                options={VIEWS.map((value) => ({ value, label: t(`trends.views.${value}`) }))}
                value={view}
                onChange={setView}
              />
              {view === 'trends' && <TrendCharts trend={data} {...chosen} />}
              {view === 'breakdown' && <BreakdownView trend={data} outdated={outdated} {...chosen} />}
              {view === 'reach' && <ReachView summary={data.summary} query={query} />}
              <Button
                variant="secondary"
                icon={FileChartColumn}
                label={t('trends.summary.open')}
                onPress={openSummary}
              />
            </View>
          )
        }
      </Figures>
      <RatioSheet open={ratioOpen} onClose={() => setRatioOpen(false)} query={query} />
    </TabScreen>
  );
}
