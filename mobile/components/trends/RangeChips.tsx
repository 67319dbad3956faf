import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TREND_WEEKS } from '@ymd/core/contract/trends';
import { isoRange, rangeOf } from '@ymd/core/trends/ranges';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useToday } from '@/hooks/useToday';
import { formatRange } from '@/lib/figures';
import { type RangeChoice, rangeQuery } from '@/lib/statsLinks';
import { DatesSheet } from './DatesSheet';

interface Props {
  range: RangeChoice;
  onChange: (range: RangeChoice) => void;
}

export function RangeChips({ range, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [sheet, setSheet] = useState<'more' | 'dates' | null>(null);
  const datesOf = (choice: RangeChoice): { from: string; to: string } =>
    isoRange(rangeOf(rangeQuery(choice, today), today));
  const other = typeof range === 'object' ? 'dates' : typeof range === 'string' ? range : undefined;
  return (
    <>
      <ChipRow wrap>
        {TREND_WEEKS.map((weeks) => (
          <Chip
            key={weeks}
            label={t('trends.range.weeks', { count: weeks })}
            selected={range === weeks}
            onPress={() => onChange(weeks)}
          />
        ))}
        <IconButton
          variant="filled"
          icon={CalendarRange}
          label={t('trends.range.more')}
          onPress={() => setSheet('more')}
        />
        {other && (
          <Chip
            selected
            dropdown
            label={t(`trends.range.${other}`)}
            onPress={() => setSheet(other === 'dates' ? other : 'more')}
          />
        )}
      </ChipRow>
      <OptionSheet<'schoolYear' | 'lastQuarter' | 'dates'>
        open={sheet === 'more'}
        onClose={() => setSheet(null)}
        title={t('trends.range.title')}
        options={[
          ...(['schoolYear', 'lastQuarter'] as const).map((value) => ({
            value,
            label: t(`trends.range.${value}`),
            detail: formatRange(datesOf(value)),
          })),
          { value: 'dates' as const, label: t('trends.range.chooseDates') },
        ]}
        value={other}
        onChange={(value) => (value === 'dates' ? setSheet('dates') : onChange(value))}
      />
      <DatesSheet
        open={sheet === 'dates'}
        onClose={() => setSheet(null)}
        start={datesOf(range)}
        onChoose={onChange}
      />
    </>
  );
}
