import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EventForm } from '@/components/events/EventForm';
import { Allowed } from '@/components/ui/Allowed';

export default function NewEvent(): ReactElement {
  const { t } = useTranslation();
  return (
    <Allowed needs="manageEvents" title={t('events.new')}>
      <EventForm />
    </Allowed>
  );
}
