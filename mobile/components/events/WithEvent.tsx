import type { MinistryEvent } from '@ymd/core/contract/events';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useEvent } from '@/hooks/useEvents';

/** Draws a screen for the event in the address, or says why it cannot. */
export function WithEvent({ children }: { children: (event: MinistryEvent) => ReactElement }): ReactElement {
  const event = useEvent(useLocalSearchParams<{ id: string }>().id);
  if (event.data) return children(event.data);
  return (
    <Screen title="">
      <QueryState query={event}>{children}</QueryState>
    </Screen>
  );
}
