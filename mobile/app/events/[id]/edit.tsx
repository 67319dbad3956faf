import type { ReactElement } from 'react';
import { EventForm } from '@/components/events/EventForm';
import { WithRecord } from '@/components/ui/WithRecord';
import { useEvent } from '@/hooks/useEvents';
import { useCan } from '@/hooks/useMe';
import { useRouteId } from '@/hooks/useRouteId';

export default function EditEvent(): ReactElement {
  return (
    <WithRecord query={useEvent(useRouteId())} allowed={useCan('manageEvents')}>
      {(event) => <EventForm event={event} />}
    </WithRecord>
  );
}
