import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { formatRange } from '@/lib/figures';
import { type Dates, NAMED_RANGES, type NamedRange, type RangeChoice, rangeName } from '@/lib/ranges';
import { DatesSheet } from './DatesSheet';

interface Props {
  open: boolean;
  onClose: () => void;
  range: RangeChoice;
  onChange: (range: RangeChoice) => void;
  /** A trend counts whole weeks, and a report counts days back from today. */
  datesOf: (range: RangeChoice) => Dates;
}

/** The named ranges with their dates, and a way to choose any others. */
export function RangeSheet({ open, onClose, range, onChange, datesOf }: Props): ReactElement {
  const { t } = useTranslation();
  const [choosingDates, setChoosingDates] = useState(false);
  const named = NAMED_RANGES.map((value) => ({
    value,
    label: rangeName(value),
    detail: formatRange(datesOf(value)),
  }));
  return (
    <>
      <OptionSheet<NamedRange | 'dates'>
        open={open}
        onClose={onClose}
        title={t('trends.range.title')}
        options={[...named, { value: 'dates', label: t('trends.range.chooseDates') }]}
        value={typeof range === 'object' ? 'dates' : range}
        onChange={(value) => (value === 'dates' ? setChoosingDates(true) : onChange(value))}
      />
      <DatesSheet
        open={choosingDates}
        onClose={() => setChoosingDates(false)}
        start={datesOf(range)}
        onChoose={onChange}
      />
    </>
  );
}
