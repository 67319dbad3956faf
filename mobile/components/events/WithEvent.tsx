import type { MinistryEvent } from '@ymd/core/contract/events';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WithRecord } from '@/components/ui/WithRecord';
import { useEvent } from '@/hooks/useEvents';

/** Draws a screen for the event in the address, or says why it cannot. */
export function WithEvent({ children }: { children: (event: MinistryEvent) => ReactElement }): ReactElement {
  const event = useEvent(useLocalSearchParams<{ id: string }>().id);
  return <WithRecord query={event}>{children}</WithRecord>;
}
