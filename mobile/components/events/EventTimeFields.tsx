import { isoDay, parseDay } from '@ymd/core/calendar/days';
import { type ReactElement, useEffect, useRef } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/ui/form/DateField';
import { MenuGroup } from '@/components/ui/Menu';
import { useMinistry } from '@/hooks/useMe';
import { zoneName } from '@/lib/places';
import type { EventDraft, EventValues } from './eventValues';

interface Props {
  form: UseFormReturn<EventValues, unknown, EventDraft>;
  canRepeat: boolean;
}

export function EventTimeFields({ form: { control, getValues, setValue }, canRepeat }: Props): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMinistry();
  const [startDate, repeatUntil] = useWatch({ control, name: ['startDate', 'repeatUntil'] });
  const weeks = repeatUntil ? Math.floor((parseDay(repeatUntil) - parseDay(startDate)) / 7) + 1 : 0;

  // Moving the start moves the end with it.
  const lastStart = useRef(startDate);
  useEffect(() => {
    const end = parseDay(getValues('endDate')) + parseDay(startDate) - parseDay(lastStart.current);
    if (Number.isNaN(end) || startDate === lastStart.current) return;
    lastStart.current = startDate;
    setValue('endDate', isoDay(end), { shouldDirty: true });
  }, [startDate, getValues, setValue]);

  return (
    <MenuGroup footer={t('events.form.zone', { zone: zoneName(timeZone) })}>
      <DateField control={control} name="startDate" label={t('events.form.startDate')} />
      <DateField control={control} name="startAt" mode="time" label={t('events.form.startTime')} />
      <DateField control={control} name="endDate" label={t('events.form.endDate')} />
      <DateField control={control} name="endAt" mode="time" label={t('events.form.endTime')} />
      {canRepeat && (
        <DateField
          clearable
          control={control}
          name="repeatUntil"
          startAt={startDate}
          label={t('events.form.repeat')}
          hint={weeks > 0 ? t('events.form.repeatCount', { count: weeks }) : undefined}
        />
      )}
    </MenuGroup>
  );
}
