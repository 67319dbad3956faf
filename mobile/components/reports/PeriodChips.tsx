import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DatesSheet } from '@/components/trends/DatesSheet';
import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { Period, RangeChoice } from '@/hooks/usePeriod';
import { useSeries } from '@/hooks/useSeries';
import { formatRange } from '@/lib/figures';

const OFFERED = [4, 12, 52, 'schoolYear'] as const;

/** The date range and the series, each only while a column depends on it. */
export function PeriodChips({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const { range, setRange, seriesId, setSeriesId, datesOf, matters } = period;
  const [sheet, setSheet] = useState<'range' | 'dates' | 'series' | null>(null);
  // One sheet opens as another closes, so each may close only itself.
  const shown = (name: typeof sheet): { open: boolean; onClose: () => void } => ({
    open: sheet === name,
    onClose: () => setSheet((open) => (open === name ? null : open)),
  });
  const nameOf = (choice: RangeChoice): string => {
    if (choice === 'schoolYear') return t('reports.range.schoolYear');
    return typeof choice === 'number' ? t('reports.range.weeks', { count: choice }) : formatRange(choice);
  };
  const allSeries = { value: undefined, label: t('reports.range.allSeries') };
  const series = useSeries().items.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      {matters.range && <Chip dropdown label={nameOf(range)} onPress={() => setSheet('range')} />}
      {matters.series && series.length > 0 && (
        <Chip
          dropdown
          label={(series.find(({ value }) => value === seriesId) ?? allSeries).label}
          selected={seriesId !== undefined}
          onPress={() => setSheet('series')}
        />
      )}
      <OptionSheet<RangeChoice | 'dates'>
        {...shown('range')}
        title={t('reports.range.title')}
        options={[
          ...OFFERED.map((value) => ({ value, label: nameOf(value), detail: formatRange(datesOf(value)) })),
          { value: 'dates' as const, label: t('reports.range.dates') },
        ]}
        value={typeof range === 'object' ? 'dates' : range}
        onChange={(value) => (value === 'dates' ? setSheet('dates') : setRange(value))}
      />
      <DatesSheet {...shown('dates')} start={datesOf(range)} onChoose={setRange} />
      <OptionSheet<string | undefined>
        {...shown('series')}
        title={t('reports.range.series')}
        options={[allSeries, ...series]}
        value={seriesId}
        onChange={setSeriesId}
      />
    </>
  );
}
