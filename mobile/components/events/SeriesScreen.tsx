import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LabelsScreen } from '@/components/ui/LabelsScreen';
import { useEvents } from '@/hooks/useEvents';
import { useCan } from '@/hooks/useMe';
import { seriesWrites, useSeries } from '@/hooks/useSeries';

export function SeriesScreen(): ReactElement {
  const { t } = useTranslation();
  const { items: events } = useEvents();
  return (
    <LabelsScreen
      words="events.series"
      icon={Repeat}
      labels={useSeries()}
      writes={seriesWrites}
      mayEdit={useCan('manageEvents')}
      describe={({ id }) => ({
        detail: t('events.series.events', { count: events.filter(({ seriesId }) => seriesId === id).length }),
        loss: t('events.series.deleteHint'),
      })}
    />
  );
}
