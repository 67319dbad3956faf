import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EventStatsScreen } from '@/components/eventStats/EventStatsScreen';

export default function EventStats(): ReactElement {
  return <EventStatsScreen eventId={useLocalSearchParams<{ id: string }>().id} />;
}
