import type { MinistryEvent } from '@ymd/core/contract/events';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useEvents } from '@/hooks/useEvents';
import { useCan, useMinistry } from '@/hooks/useMe';
import { useCramped } from '@/hooks/useTextScale';
import { formatTime } from '@/lib/dates';

const openRoll = (id: string): void => router.push(`/events/${id}/roll`);

/** One tap to today's roll. With several events it asks which, and with none it leads to making one. */
export function TakeAttendance({ today }: { today: MinistryEvent[] }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMinistry();
  const mayAdd = useCan('manageEvents');
  const loaded = useEvents().data !== undefined;
  const cramped = useCramped();
  const [choosing, setChoosing] = useState(false);
  const options = today.map(({ id, name, startAt }) => ({
    value: id,
    label: name,
    detail: formatTime(startAt, timeZone),
  }));

  const next = (): [hint: string, onPress: () => void] => {
    const [only] = options;
    if (options.length > 1)
      return [t('home.eventsToday', { count: options.length }), () => setChoosing(true)];
    if (only) return [`${only.label} · ${only.detail}`, () => openRoll(only.value)];
    // Until the events have loaded, offering to add today's would invite a second one.
    if (!loaded) return [t('home.eventsUnknown'), () => router.navigate('/events')];
    if (mayAdd) return [t('home.addTodaysEvent'), () => router.push('/events/new?then=roll')];
    return [t('home.pickAnEvent'), () => router.navigate('/events')];
  };
  const [hint, onPress] = next();

  return (
    <>
      <Touchable onPress={onPress} className="flex-row items-center gap-3 rounded-card bg-primary p-4">
        {!cramped && (
          <View className="h-14 w-14 items-center justify-center rounded-2xl bg-gold">
            <Icon as={ClipboardCheck} size={28} tone="on-gold" />
          </View>
        )}
        <View className="flex-1">
          <Text variant="cardTitle" tone="on-primary">
            {t('home.takeAttendance')}
          </Text>
          <Text tone="on-primary" numberOfLines={3}>
            {hint}
          </Text>
        </View>
        <Icon as={ChevronRight} tone="on-primary" />
      </Touchable>
      <OptionSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('home.whichEvent')}
        options={options}
        onChange={openRoll}
      />
    </>
  );
}
