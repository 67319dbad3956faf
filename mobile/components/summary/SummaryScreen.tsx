import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LeadershipSummary, RangeQuery } from '@ymd/core/contract/trends';
import { LineChart } from '@/components/charts/LineChart';
import { Figures } from '@/components/trends/Figures';
import { isBlank, NoAttendance } from '@/components/trends/NoAttendance';
import { RangeChips } from '@/components/trends/RangeChips';
import { trendChart } from '@/components/trends/TrendCharts';
import { Verdict } from '@/components/trends/Verdict';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/Chip';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { Screen } from '@/components/ui/Screen';
import { useLeadershipSummary } from '@/hooks/useStats';
import { useStatsChoice } from '@/hooks/useStatsChoice';
import { useToday } from '@/hooks/useToday';
import { formatRange, headlineOf } from '@/lib/figures';
import { rangeQuery } from '@/lib/ranges';
import { openFigure } from '@/lib/statsLinks';
import { ShareBar } from './ShareBar';
import { SummaryFacts } from './SummaryFacts';
import { averageRows } from './summaryFigures';

function Averages({ summary, query }: { summary: LeadershipSummary; query: RangeQuery }): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuGroup title={t('trends.summary.averages')} footer={t('trends.summary.finishedWeeks')}>
      {averageRows(summary).map(({ key, label, events, average, previous, yearAgo }) => (
        <MenuRow
          key={key ?? ''}
          label={label}
          value={average}
          detail={[
            t('trends.summary.events', { count: events }),
            previous &&
              t('trends.summary.earlier', { label: t('trends.summary.previous'), figure: previous }),
            yearAgo && t('trends.summary.earlier', { label: t('trends.lastYear'), figure: yearAgo }),
          ]
            .filter(Boolean)
            .join('\n')}
          onPress={() => openFigure({ ...query, figure: 'came', ...(key && { by: 'series', key }) }, label)}
        />
      ))}
    </MenuGroup>
  );
}

/** A preview of the page for church leadership. It covers the whole ministry, whatever Stats is filtered to. */
export function SummaryScreen(): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(useStatsChoice().choice.range);
  const query = rangeQuery(range, useToday());
  const summary = useLeadershipSummary(query);
  return (
    <Screen
      title={t('trends.summary.title')}
      subtitle={t('trends.summary.noNames')}
      onRefresh={summary.refetch}
      bottomBar={summary.data && !isBlank(summary.data) && <ShareBar summary={summary.data} />}
    >
      <View className="-my-2">
        <ChipRow wrap>
          <RangeChips pills={[12, 'lastQuarter']} range={range} onChange={setRange} />
        </ChipRow>
      </View>
      <Figures query={summary}>
        {(data) =>
          isBlank(data) ? (
            <NoAttendance />
          ) : (
            <>
              <Card title={formatRange(data.range)}>
                <Verdict {...headlineOf(data.comparison)} />
                {data.summary.events > 0 && (
                  <LineChart height={150} chart={trendChart(data, 'attendance', query)} />
                )}
              </Card>
              <Averages summary={data} query={query} />
              <SummaryFacts summary={data} query={query} />
            </>
          )
        }
      </Figures>
    </Screen>
  );
}
