import { isoDay } from '@ymd/core/calendar/days';
import type { ReactElement, ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/ui/form/DateField';
import { SelectField } from '@/components/ui/form/SelectField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { MenuGroup } from '@/components/ui/Menu';
import { addLabel } from '@/hooks/addLabel';
import { useCan } from '@/hooks/useMe';
import { schoolWrites, useSchools } from '@/hooks/useSchools';
import { useToday } from '@/hooks/useToday';
import { ContactFields } from './ContactFields';
import { genderOptions, gradeOptions, schoolOptions } from './studentOptions';
import type { StudentDraft, StudentValues } from './studentValues';

interface Props {
  control: Control<StudentValues, unknown, StudentDraft>;
  belowName: ReactNode;
  parents: ReactNode;
}

/** The picker opens near a likely birthday, not on today. */
const USUAL_AGE_IN_DAYS = 14 * 365;

/** Someone who may not edit students gets the fields that anyone may fill in at the door. */
export function StudentFields({ control, belowName, parents }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const mayEdit = useCan('editStudents');
  const { items: schools } = useSchools();
  const field = (name: Exclude<keyof StudentValues, 'schoolId'>) => ({
    control,
    name,
    label: t(`students.fields.${name}`),
  });
  return (
    <>
      <MenuGroup>
        <TextField {...field('firstName')} kind="name" />
        <TextField {...field('lastName')} kind="name" />
        {mayEdit && <TextField {...field('preferredName')} kind="name" optional />}
      </MenuGroup>
      {belowName}
      <MenuGroup title={t('students.form.about')} footer={mayEdit ? undefined : t('students.form.limited')}>
        <SelectField {...field('grade')} options={gradeOptions} />
        <SelectField
          control={control}
          name="schoolId"
          label={t('students.fields.school')}
          options={schoolOptions(schools)}
          onAdd={mayEdit ? (name) => addLabel(schoolWrites, name) : undefined}
        />
        <SelectField {...field('gender')} options={genderOptions} />
        {mayEdit && (
          <DateField {...field('birthDate')} clearable startAt={isoDay(today - USUAL_AGE_IN_DAYS)} />
        )}
        {mayEdit && (
          <SwitchField {...field('alreadyAttending')} hint={t('students.fields.alreadyAttendingHint')} />
        )}
      </MenuGroup>
      {mayEdit && (
        <>
          <ContactFields control={control} />
          {parents}
          <MenuGroup footer={t('students.form.notesFooter')}>
            <TextField {...field('notes')} kind="long" placeholder={t('students.form.notesPlaceholder')} />
          </MenuGroup>
        </>
      )}
    </>
  );
}
