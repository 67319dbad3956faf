import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { plainDate } from '@ymd/core/contract/values';
import { WeekScreen } from '@/components/trends/WeekScreen';
import { NotFound } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export default function Week(): ReactElement {
  const { weekStart = '', from, to, seriesId, groupId } = useLocalSearchParams<Record<string, string>>();
  if (plainDate.safeParse(weekStart).success)
    return <WeekScreen weekStart={weekStart} query={{ from, to, seriesId, groupId }} />;
  return (
    <Screen title="">
      <NotFound />
    </Screen>
  );
}
