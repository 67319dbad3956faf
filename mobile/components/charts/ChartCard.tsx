import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import Info from 'lucide-react-native/icons/info';
import Table from 'lucide-react-native/icons/table';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { chartColors } from '@/constants/theme';
import type { ChartData } from './chartLine';
import { ChartTable } from './ChartTable';
import { LineChart } from './LineChart';

interface Props {
  /** The table has every line. The picture has as many of the first as there are colours. */
  chart: ChartData;
  /** "How this is counted", a paragraph an entry. */
  counting: readonly string[];
  /** Said in place of a chart that has nothing to draw. */
  empty: string;
  height?: number;
  children?: ReactNode;
}

export function ChartCard({ chart, counting, empty, height = 150, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'table' | 'counting' | null>(null);
  const close = (): void => setSheet(null);
  const { title, lines } = chart;
  const undrawn = lines.length - chartColors.length;
  const hasFigures = lines.some(({ values }) => values.some((value) => value !== null));
  const openWeek = (weekStart: string): void => {
    close();
    chart.onOpenWeek(weekStart);
  };
  return (
    <Card
      title={title}
      action={
        <View className="flex-row">
          <IconButton
            variant="plain"
            icon={Table}
            label={t('trends.chart.asTable', { title })}
            onPress={() => setSheet('table')}
          />
          <IconButton
            variant="plain"
            icon={Info}
            label={t('trends.chart.howCountedFor', { title })}
            onPress={() => setSheet('counting')}
          />
        </View>
      }
    >
      {hasFigures ? (
        <LineChart height={height} chart={{ ...chart, lines: lines.slice(0, chartColors.length) }} />
      ) : (
        <EmptyState compact icon={ChartLineIcon} title={t('trends.chart.empty')} message={empty} />
      )}
      {undrawn > 0 && <Text variant="meta">{t('trends.chart.undrawn', { count: undrawn })}</Text>}
      {children}
      <Sheet tall open={sheet === 'table'} onClose={close} title={title}>
        <ChartTable chart={{ ...chart, onOpenWeek: openWeek }} />
      </Sheet>
      <Sheet open={sheet === 'counting'} onClose={close} title={t('trends.chart.howCounted')}>
        {counting.map((paragraph) => (
          <Text key={paragraph} className="px-1">
            {paragraph}
          </Text>
        ))}
      </Sheet>
    </Card>
  );
}
