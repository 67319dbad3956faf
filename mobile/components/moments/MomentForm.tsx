import { zodResolver } from '@hookform/resolvers/zod';
import { isoDay } from '@ymd/core/calendar/days';
import { type Moment, MOMENT_TYPES, momentFields } from '@ymd/core/contract/care';
import { displayName } from '@ymd/core/people/names';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { StudentPicker } from '@/components/students/StudentPicker';
import { DateField } from '@/components/ui/form/DateField';
import { FieldRow } from '@/components/ui/form/FieldRow';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { SelectField } from '@/components/ui/form/SelectField';
import { TextField } from '@/components/ui/form/TextField';
import { ValueButton } from '@/components/ui/form/ValueButton';
import { MenuGroup } from '@/components/ui/Menu';
import { changedFields } from '@/hooks/recordWrites';
import { momentWrites } from '@/hooks/useMoments';
import { useStudents } from '@/hooks/useStudents';
import { currentDay } from '@/hooks/useToday';
import { fewNames } from '@/lib/fewNames';
import { goBack } from '@/lib/navigation';
import { toast } from '@/stores/overlays';
import { MOMENT_LOOKS } from './momentLooks';

type Values = z.infer<typeof momentFields>;

interface Props {
  moment?: Moment;
  /** Whom a new moment starts with. */
  studentIds?: readonly string[];
}

export function MomentForm({ moment, studentIds = [] }: Props): ReactElement {
  const { t } = useTranslation();
  const [before] = useState<Values>(() =>
    moment
      ? momentFields.parse(moment)
      : {
          studentIds: [...studentIds],
          type: 'conversation',
          occurredOn: isoDay(currentDay()),
          body: '',
          visibility: 'private',
        },
  );
  const form = useForm({ resolver: zodResolver(momentFields), defaultValues: before });
  const { control } = form;
  const chosen = useController({ control, name: 'studentIds' });
  const visibility = useWatch({ control, name: 'visibility' });
  const [picking, setPicking] = useState(false);
  const students = useStudents().items;
  const picked = students.filter(({ id }) => chosen.field.value.includes(id));

  const save = (values: Values): void => {
    if (moment) momentWrites.update(moment.id, changedFields(before, values));
    else momentWrites.create(values);
    toast(t('moments.saved'));
    goBack();
  };
  const onDelete = moment && {
    label: t('moments.delete'),
    title: t('moments.deleteTitle'),
    message: t('moments.deleteHint'),
    remove: () => momentWrites.remove(moment.id),
  };

  return (
    <FormScreen
      form={form}
      title={t(moment ? 'moments.edit' : 'moments.add')}
      onSave={save}
      onDelete={onDelete}
    >
      <MenuGroup>
        <FieldRow label={t('moments.students')} error={chosen.fieldState.error?.message}>
          <ValueButton
            label={t('moments.students')}
            value={fewNames(picked.map(displayName))}
            onPress={() => setPicking(true)}
          />
        </FieldRow>
        <SelectField
          control={control}
          name="type"
          label={t('moments.type')}
          options={MOMENT_TYPES.map((value) => ({
            value,
            label: t(`moments.types.${value}`),
            icon: MOMENT_LOOKS[value].icon,
          }))}
        />
        <DateField control={control} name="occurredOn" label={t('moments.date')} />
      </MenuGroup>
      <MenuGroup>
        <TextField control={control} name="body" kind="long" label={t('moments.body')} optional={false} />
      </MenuGroup>
      <MenuGroup footer={t(`moments.visibilityHints.${visibility}`)}>
        <SelectField
          control={control}
          name="visibility"
          label={t('moments.visibility')}
          options={momentFields.shape.visibility.options.map((value) => ({
            value,
            label: t(`moments.visibilities.${value}`),
            detail: t(`moments.visibilityHints.${value}`),
          }))}
        />
      </MenuGroup>
      <StudentPicker
        open={picking}
        onClose={() => setPicking(false)}
        selected={chosen.field.value}
        onChange={chosen.field.onChange}
      />
    </FormScreen>
  );
}
