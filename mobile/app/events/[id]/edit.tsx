import type { ReactElement } from 'react';
import { EventForm } from '@/components/events/EventForm';
import { WithEvent } from '@/components/events/WithEvent';

export default function EditEvent(): ReactElement {
  return <WithEvent>{(event) => <EventForm event={event} />}</WithEvent>;
}
