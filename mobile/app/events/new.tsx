import type { ReactElement } from 'react';
import { EventForm } from '@/components/events/EventForm';

export default function NewEvent(): ReactElement {
  return <EventForm />;
}
