import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isoRange, rangeOf } from '@ymd/core/trends/ranges';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useRoomForText } from '@/hooks/useTextScale';
import { useToday } from '@/hooks/useToday';
import { type NamedRange, type RangeChoice, rangeName, rangeQuery } from '@/lib/ranges';
import { RangeSheet } from './RangeSheet';

/** The window's width, in points of usual text, that holds the pills on one line. */
const ROOM_FOR_PILLS = 375;

interface Props {
  /** The ranges that take one tap. */
  pills: readonly NamedRange[];
  range: RangeChoice;
  onChange: (range: RangeChoice) => void;
}

/** Goes in a `ChipRow`. A range that has no pill, or a window with no room for them, gets one chip that names it. */
export function RangeChips({ pills, range, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const roomy = useRoomForText() >= ROOM_FOR_PILLS;
  return (
    <>
      {roomy && pills.some((pill) => pill === range) ? (
        <>
          {pills.map((pill) => (
            <Chip
              key={pill}
              label={typeof pill === 'number' ? t('trends.range.weeks', { count: pill }) : rangeName(pill)}
              selected={pill === range}
              onPress={() => onChange(pill)}
            />
          ))}
          <IconButton
            variant="filled"
            icon={CalendarRange}
            label={t('trends.range.more')}
            onPress={() => setOpen(true)}
          />
        </>
      ) : (
        <Chip selected dropdown label={rangeName(range)} onPress={() => setOpen(true)} />
      )}
      <RangeSheet
        open={open}
        onClose={() => setOpen(false)}
        range={range}
        onChange={onChange}
        datesOf={(choice) => isoRange(rangeOf(rangeQuery(choice, today), today))}
      />
    </>
  );
}
