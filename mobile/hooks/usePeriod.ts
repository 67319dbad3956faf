import { DEFAULT_WEEKS, type ReportOptions } from '@ymd/core/contract/reports';
import { byId } from '@ymd/core/memo';
import { narrowedBy } from '@ymd/core/reports/columns';
import { reportRange } from '@ymd/core/reports/report';
import { isoRange } from '@ymd/core/trends/ranges';
import { useState } from 'react';
import { formatRange } from '@/lib/figures';
import { type Dates, type RangeChoice, rangeQuery } from '@/lib/ranges';
import { useSeries } from './useSeries';
import { useToday } from './useToday';

export interface Period {
  range: RangeChoice;
  setRange: (range: RangeChoice) => void;
  seriesId: string | undefined;
  setSeriesId: (id: string | undefined) => void;
  datesOf: (range: RangeChoice) => Dates;
  /** Which of the two make a difference to the report's fields. */
  matters: { range: boolean; series: boolean };
  /** What to ask the server for, and the same in words. Both leave out what makes no difference. */
  options: Pick<ReportOptions, 'weeks' | 'from' | 'to' | 'seriesId'>;
  words: string[];
}

/** The dates and series that a report counts attendance over. */
export function usePeriod(fields: readonly string[]): Period {
  const today = useToday();
  const allSeries = useSeries().items;
  const [range, setRange] = useState<RangeChoice>(DEFAULT_WEEKS);
  const [chosenId, setSeriesId] = useState<string>();
  const matters = narrowedBy(fields);
  const series = matters.series ? byId(allSeries).get(chosenId ?? '') : undefined;

  const datesOf = (choice: RangeChoice): Dates => isoRange(reportRange(rangeQuery(choice, today), today));

  return {
    range,
    setRange,
    seriesId: series?.id,
    setSeriesId,
    datesOf,
    matters,
    options: { ...(matters.range && rangeQuery(range, today)), seriesId: series?.id },
    words: [...(matters.range ? [formatRange(datesOf(range))] : []), ...(series ? [series.name] : [])],
  };
}
