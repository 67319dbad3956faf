import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sparkline } from '@/components/charts/Sparkline';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useTrend } from '@/hooks/useStats';
import { useStatsChoice, useSubject } from '@/hooks/useStatsChoice';
import { headlineOf } from '@/lib/figures';
import { rangeName } from '@/lib/ranges';
import { Verdict } from './Verdict';

const WEEKS = 12;

/** The last 12 weeks of the series that Stats last showed. It stays away until there is attendance to draw. */
export function HomeSparkline(): ReactElement | null {
  const { t } = useTranslation();
  const { choice, choose } = useStatsChoice();
  const query = { weeks: WEEKS, seriesId: choice.seriesId };
  // Asked just as Stats asks, so that the tab opens on figures already here.
  const trend = useTrend({ ...query, by: choice.by });
  const subject = useSubject(query);
  if (!trend.data?.summary.events) return null;

  const { points, comparison } = trend.data;
  const { sentence, direction } = headlineOf(comparison, subject);
  const open = (): void => {
    choose({ range: WEEKS, groupId: undefined });
    router.navigate('/stats');
  };
  return (
    <Section title={rangeName(WEEKS)}>
      <Card aria-label={`${sentence} ${t('trends.openStats')}`} onPress={open}>
        <Verdict sentence={sentence} direction={direction} />
        <Sparkline
          weeks={points}
          values={points.map(({ attendance }) => attendance)}
          color="link"
          stroke="main"
          height={60}
        />
        <LastUpdated query={trend} />
      </Card>
    </Section>
  );
}
