import type { MinistryEvent } from '@ymd/core/contract/events';
import { LIMITS } from '@ymd/core/contract/limits';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '@/components/ui/BottomBar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { countingGuest } from '@/hooks/useAttendance';
import { attempt } from '@/stores/attempt';
import { save } from '@/stores/writes';
import { AttendanceContext } from './attendanceContext';

const GuestStepper = memo(function GuestStepper({ event }: { event: MinistryEvent }): ReactElement {
  const { t } = useTranslation();
  const { guests } = event;
  const step = (by: 1 | -1) => () => attempt(() => save(countingGuest(event, by)));
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon={Minus}
        variant="filled"
        label={t('events.roll.fewerGuests')}
        disabled={guests === 0}
        onPress={step(-1)}
      />
      <Text variant="meta" weight="semibold" tone="strong" className="min-w-16 text-center">
        {t('events.roll.guests', { count: guests })}
      </Text>
      <IconButton
        icon={Plus}
        variant="filled"
        label={t('events.roll.moreGuests')}
        disabled={guests >= LIMITS.guests}
        onPress={step(1)}
      />
    </View>
  );
});

/** The running count, and the stepper for students who are counted without a name. */
export const RollCount = memo(function RollCount({ event }: { event: MinistryEvent }): ReactElement {
  const { t } = useTranslation();
  const { students, staff } = use(AttendanceContext);
  return (
    <BottomBar>
      <View role="status" aria-live="polite" className="grow basis-24">
        <Text variant="cardTitle">{t('events.roll.count', { count: students + event.guests })}</Text>
        <Text variant="meta">{t('events.roll.staffCount', { count: staff })}</Text>
      </View>
      <GuestStepper event={event} />
    </BottomBar>
  );
});
