import { zodResolver } from '@hookform/resolvers/zod';
import type { MinistryEvent } from '@ymd/core/contract/events';
import { foldName } from '@ymd/core/people/names';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { SelectField } from '@/components/ui/form/SelectField';
import { TextField } from '@/components/ui/form/TextField';
import { MenuGroup } from '@/components/ui/Menu';
import { addLabel } from '@/hooks/addLabel';
import { changedFields } from '@/hooks/recordWrites';
import { eventWrites } from '@/hooks/useEvents';
import { useMinistry } from '@/hooks/useMe';
import { seriesWrites, useSeries } from '@/hooks/useSeries';
import { useToday } from '@/hooks/useToday';
import { goBack } from '@/lib/navigation';
import { toast } from '@/stores/overlays';
import { save } from '@/stores/writes';
import { DeleteLater } from './DeleteLater';
import { EventTimeFields } from './EventTimeFields';
import { type EventDraft, eventSchema, newValues, valuesOf } from './eventValues';

export function EventForm({ event }: { event?: MinistryEvent }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMinistry();
  const today = useToday();
  const series = useSeries().items;
  const { then } = useLocalSearchParams<{ then?: 'roll' }>();
  // Changes are measured from the event as it was opened, so that another phone's edits meanwhile are kept.
  const [opened] = useState(event);
  const form = useForm({
    resolver: zodResolver(eventSchema(timeZone)),
    defaultValues: opened ? valuesOf(opened, timeZone) : newValues(today),
  });
  const { control } = form;

  function update(before: MinistryEvent, { repeats, ...fields }: EventDraft): void {
    const changes = changedFields(before, fields);
    const moved = (changes.startAt ?? changes.endAt) && { startAt: fields.startAt, endAt: fields.endAt };
    eventWrites.update(before.id, { ...changes, ...moved });
    toast(t('common.saved'));
    goBack();
  }

  function create({ repeats, ...fields }: EventDraft): void {
    // Left without a series, Wednesday's and Sunday's gatherings would be averaged together.
    const needsSeries = repeats.length > 0 && !fields.seriesId;
    const known = series.find(({ name }) => foldName(name) === foldName(fields.name));
    const made = needsSeries && !known ? [seriesWrites.creating({ name: fields.name })] : [];
    const each = needsSeries ? { ...fields, seriesId: known?.id ?? made[0]?.body.id } : fields;
    const first = eventWrites.creating(each);
    save(...made, first, ...repeats.map((span) => eventWrites.creating({ ...each, ...span, guests: 0 })));
    toast(t('events.form.added', { count: repeats.length + 1 }));
    if (then === 'roll') router.replace(`/events/${first.body.id}/roll`);
    else goBack();
  }

  const onDelete = event && {
    label: t('events.delete.action'),
    title: t('common.deleteTitle', { name: event.name }),
    message: t('events.delete.message'),
    remove() {
      eventWrites.remove(event.id);
      toast(t('events.delete.done'));
    },
    // The screens behind this one, its roll and its stats, are about the same event.
    leave: () => router.dismissTo('/events'),
  };

  return (
    <FormScreen
      form={form}
      title={t(opened ? 'events.edit' : 'events.new')}
      onSave={(draft) => (opened ? update(opened, draft) : create(draft))}
      onDelete={onDelete}
    >
      <MenuGroup footer={t('events.form.seriesHint')}>
        <TextField control={control} name="name" label={t('events.form.name')} />
        <SelectField
          control={control}
          name="seriesId"
          label={t('events.form.series')}
          options={[
            { value: null, label: t('events.form.noSeries') },
            ...series.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onAdd={(name) => addLabel(seriesWrites, name)}
        />
      </MenuGroup>
      <EventTimeFields form={form} canRepeat={!opened} />
      <MenuGroup>
        <TextField optional control={control} name="location" label={t('events.form.location')} />
        <TextField
          control={control}
          name="guests"
          kind="number"
          label={t('events.form.guests')}
          hint={t('events.form.guestsHint')}
        />
        <TextField control={control} name="note" kind="long" label={t('events.form.note')} />
      </MenuGroup>
      {event && <DeleteLater event={event} />}
    </FormScreen>
  );
}
