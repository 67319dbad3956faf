import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '@/components/charts/LineChart';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTrend } from '@/hooks/useStats';
import { useStatsChoice } from '@/hooks/useStatsChoice';
import { headlineOf } from '@/lib/figures';
import { rangeName } from '@/lib/ranges';
import { Figures } from './Figures';
import { trendChart } from './TrendCharts';
import { Verdict } from './Verdict';

const WEEKS = 12;

/** How a group's members have been coming. Stats has the table and the other ranges. */
export function GroupTrendCard({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const { choose } = useStatsChoice();
  const query = { weeks: WEEKS, groupId };
  const trend = useTrend(query);
  const open = (): void => {
    choose({ range: WEEKS, groupId, seriesId: undefined });
    router.dismissTo('/stats');
  };
  return (
    <Card
      title={rangeName(WEEKS)}
      action={<Button small variant="link" label={t('trends.openStats')} onPress={open} />}
    >
      <Figures compact query={trend}>
        {(data) => (
          <>
            <Verdict {...headlineOf(data.comparison)} />
            {data.summary.events > 0 && (
              <LineChart height={140} chart={trendChart(data, 'attendance', query)} />
            )}
            <Text variant="meta">{t('trends.groupNote')}</Text>
          </>
        )}
      </Figures>
    </Card>
  );
}
