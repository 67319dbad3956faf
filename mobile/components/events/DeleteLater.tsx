import type { MinistryEvent } from '@ymd/core/contract/events';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useAgenda } from '@/hooks/useAgenda';
import { useHasMarks } from '@/hooks/useAttendance';
import { eventWrites } from '@/hooks/useEvents';
import { attempt } from '@/stores/attempt';
import { confirmDelete, toast } from '@/stores/overlays';
import { save } from '@/stores/writes';

/** Ends a repeating event here. Only events still to come, with no marks that this phone knows of, are offered. */
export function DeleteLater({ event }: { event: MinistryEvent }): ReactElement | null {
  const { t } = useTranslation();
  const hasMarks = useHasMarks();
  const later = useAgenda().later.filter(
    ({ id, name, seriesId, startAt, studentsPresent, guests }) =>
      name === event.name &&
      seriesId === event.seriesId &&
      startAt > event.startAt &&
      studentsPresent + guests === 0 &&
      !hasMarks(id),
  );
  const count = later.length;
  if (count === 0) return null;
  const remove = async (): Promise<void> => {
    const title = t('events.deleteLater.title', { count, name: event.name });
    if (!(await confirmDelete(title, t('events.deleteLater.message')))) return;
    if (attempt(() => save(...later.map(({ id }) => eventWrites.removing(id)))))
      toast(t('events.deleteLater.done', { count }));
  };
  return <Button variant="secondary" label={t('events.deleteLater.action', { count })} onPress={remove} />;
}
