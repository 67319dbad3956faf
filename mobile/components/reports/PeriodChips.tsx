import { type ReactElement, useState } from 'react';
import { RangeSheet } from '@/components/trends/RangeSheet';
import { SeriesChip } from '@/components/trends/SeriesChip';
import { Chip } from '@/components/ui/Chip';
import type { Period } from '@/hooks/usePeriod';
import { rangeName } from '@/lib/ranges';

/** The date range and the series, each only while a column depends on it. */
export function PeriodChips({ period }: { period: Period }): ReactElement {
  const { range, setRange, seriesId, setSeriesId, datesOf, matters } = period;
  const [open, setOpen] = useState(false);
  return (
    <>
      {matters.range && <Chip dropdown label={rangeName(range)} onPress={() => setOpen(true)} />}
      {matters.series && <SeriesChip value={seriesId} onChange={setSeriesId} />}
      <RangeSheet
        open={open}
        onClose={() => setOpen(false)}
        range={range}
        onChange={setRange}
        datesOf={datesOf}
      />
    </>
  );
}
