import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { LeadershipSummary } from '@ymd/core/contract/trends';
import { CSV_TYPE } from '@ymd/core/reports/csv';
import { exportFileName } from '@ymd/core/reports/fileName';
import { LineChart } from '@/components/charts/LineChart';
import { Figures } from '@/components/trends/Figures';
import { RangeChips } from '@/components/trends/RangeChips';
import { trendChart } from '@/components/trends/TrendCharts';
import { Verdict } from '@/components/trends/Verdict';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { Screen } from '@/components/ui/Screen';
import { useMinistry } from '@/hooks/useMe';
import { useLeadershipSummary } from '@/hooks/useStats';
import { useStatsChoice } from '@/hooks/useStatsChoice';
import { useToday } from '@/hooks/useToday';
import { formatRange, headlineOf } from '@/lib/figures';
import { openFigure, rangeQuery } from '@/lib/statsLinks';
import { shareFile } from '@/services/device/files';
import { sharePdf } from '@/services/device/print';
import { toast } from '@/stores/overlays';
import { averageRows, factsOf, weeklyCsv } from './summaryFigures';
import { summaryPage } from './summaryPage';

function ShareBar({ summary }: { summary: LeadershipSummary }): ReactElement {
  const { t } = useTranslation();
  const ministry = useMinistry().name;
  const today = useToday();
  const [busy, setBusy] = useState(false);
  const share = async (sharing: () => Promise<void>): Promise<void> => {
    setBusy(true);
    await sharing().catch(() => toast(t('trends.summary.failed'), { tone: 'error' }));
    setBusy(false);
  };
  const pdf = (): Promise<void> =>
    sharePdf(
      summaryPage(summary, ministry),
      exportFileName(t('trends.summary.fileTitle', { ministry }), today, 'pdf'),
    );
  const csv = (): Promise<void> =>
    shareFile({
      name: exportFileName(t('trends.summary.csvTitle', { ministry }), today, 'csv'),
      mimeType: CSV_TYPE,
      content: weeklyCsv(summary),
    });
  const page =
    Platform.OS === 'web'
      ? { icon: Printer, label: t('trends.summary.print') }
      : { icon: Share, label: t('trends.summary.pdf') };
  return (
    <BottomBar>
      <Button {...page} className="grow" disabled={busy} onPress={() => share(pdf)} />
      <Button
        variant="secondary"
        icon={Table}
        label={t('trends.summary.csv')}
        className="grow"
        disabled={busy}
        onPress={() => share(csv)}
      />
    </BottomBar>
  );
}

/** A preview of the page for church leadership. It covers the whole ministry, whatever Stats is filtered to. */
export function SummaryScreen(): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(useStatsChoice().choice.range);
  const query = rangeQuery(range, useToday());
  const summary = useLeadershipSummary(query);
  const earlier = (label: string, figure: string): string => t('trends.summary.earlier', { label, figure });
  return (
    <Screen
      title={t('trends.summary.title')}
      subtitle={t('trends.summary.noNames')}
      onRefresh={summary.refetch}
      bottomBar={summary.data && <ShareBar summary={summary.data} />}
    >
      <RangeChips range={range} onChange={setRange} />
      <Figures query={summary}>
        {(data) => (
          <>
            <Card title={formatRange(data.range)}>
              <Verdict {...headlineOf(data.comparison)} />
              {data.summary.events > 0 && (
                <LineChart height={150} chart={trendChart(data, 'attendance', query)} />
              )}
            </Card>
            <MenuGroup title={t('trends.summary.averages')} footer={t('trends.summary.finishedWeeks')}>
              {averageRows(data).map(({ label, events, average, previous, yearAgo }, index) => (
                <MenuRow
                  key={index}
                  label={label}
                  value={average}
                  detail={[
                    t('trends.summary.events', { count: events }),
                    earlier(t('trends.summary.previous'), previous),
                    earlier(t('trends.lastYear'), yearAgo),
                  ].join('\n')}
                />
              ))}
            </MenuGroup>
            <MenuGroup title={t('trends.summary.atAGlance')}>
              {factsOf(data).map(({ figure, ...fact }) => (
                <MenuRow
                  key={fact.label}
                  {...fact}
                  onPress={figure && (() => openFigure({ ...query, figure }))}
                />
              ))}
            </MenuGroup>
          </>
        )}
      </Figures>
    </Screen>
  );
}
