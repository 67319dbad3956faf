import { isoDay } from '@ymd/core/calendar/days';
import { dayOf } from '@ymd/core/calendar/zones';
import type { MinistryEvent } from '@ymd/core/contract/events';
import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMinistry } from '@/hooks/useMe';
import { useCramped } from '@/hooks/useTextScale';
import { useToday } from '@/hooks/useToday';
import { formatDay, formatTimeRange } from '@/lib/dates';

function DateTile({ date, isToday }: { date: string; isToday: boolean }): ReactElement {
  const tone = isToday ? 'on-gold' : 'on-chosen';
  return (
    <View
      className={`min-h-14 min-w-14 items-center justify-center rounded-2xl p-1 ${isToday ? 'bg-gold' : 'bg-chosen'}`}
    >
      <Text variant="tiny" weight="bold" tone={tone} className="uppercase">
        {formatDay(date, 'month')}
      </Text>
      <Text variant="heading" tone={tone}>
        {formatDay(date, 'dayOfMonth')}
      </Text>
    </View>
  );
}

/** Opens the event's roll, and its stats once somebody has come. */
export function EventCard({ event }: { event: MinistryEvent }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMinistry();
  const today = useToday();
  const cramped = useCramped();
  const { id, name, startAt, endAt, location } = event;
  const day = dayOf(startAt, timeZone);
  const date = isoDay(day);
  const thisYear = date.slice(0, 4) === isoDay(today).slice(0, 4);
  const dayText = day === today ? t('common.today') : formatDay(date, thisYear ? 'weekday' : 'full');
  const time = formatTimeRange(startAt, endAt, timeZone);
  const unbroken = time.replace(/ (?=[AP]M)/g, '\u00A0');
  const count = event.studentsPresent + event.guests;
  const turnout =
    count > 0 ? t(day < today ? 'events.came' : 'events.here', { count }) : day < today && t('events.noRoll');
  return (
    <Card flush className="flex-row items-center">
      <Touchable
        aria-label={[name, dayText, time, location, turnout].filter(Boolean).join(', ')}
        onPress={() => router.push(`/events/${id}/roll`)}
        className="flex-1 flex-row items-center gap-3 p-4 pr-2"
      >
        {!cramped && <DateTile date={date} isToday={day === today} />}
        <View className="flex-1 items-start gap-0.5">
          <Text variant="row" weight="semibold">
            {name}
          </Text>
          <Text variant="meta">{[dayText, unbroken].join(' · ')}</Text>
          {location ? <Text variant="meta">{location}</Text> : null}
          {day === today && count === 0 && (
            <Badge className="mt-1" tint="gold" label={t('events.takeRoll')} />
          )}
          {turnout ? (
            <Badge
              className="mt-1"
              label={turnout}
              tint={count > 0 ? 'green' : 'grey'}
              icon={count > 0 ? Users : undefined}
            />
          ) : null}
        </View>
      </Touchable>
      {count > 0 && (
        <IconButton
          icon={ChartPie}
          variant="tinted"
          className="mr-3"
          label={t('events.statsFor', { name, day: dayText })}
          onPress={() => router.push(`/events/${id}/stats`)}
        />
      )}
    </Card>
  );
}
