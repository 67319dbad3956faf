import { zodResolver } from '@hookform/resolvers/zod';
import type { MinistryEvent } from '@ymd/core/contract/events';
import { studentFields } from '@ymd/core/contract/roster';
import { displayName, type Named } from '@ymd/core/people/names';
import { memo, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { describeStudent } from '@/components/students/describeStudent';
import { genderOptions, gradeOptions, schoolOptions } from '@/components/students/studentOptions';
import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/form/SelectField';
import { TextField } from '@/components/ui/form/TextField';
import { MenuGroup } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { marking } from '@/hooks/useAttendance';
import { useSchools } from '@/hooks/useSchools';
import { studentWrites, useStudents } from '@/hooks/useStudents';
import { namesakes } from '@/lib/namesakes';
import type { Write } from '@/services/sync/command';
import { attempt } from '@/stores/attempt';
import { toast } from '@/stores/overlays';
import { save } from '@/stores/writes';

/** All that a volunteer without `editStudents` may set. */
const schema = studentFields.pick({
  firstName: true,
  lastName: true,
  gender: true,
  grade: true,
  schoolId: true,
});
const BLANK = { firstName: '', lastName: '', gender: 'unspecified', grade: null, schoolId: null } as const;

interface Props {
  event: MinistryEvent;
  open: boolean;
  /** What was searched for without success, to start the name from. */
  typed: string;
  onClose: () => void;
  onMarked: () => void;
}

/** Adds a student and marks them present. Closing it keeps what was typed. */
export const QuickAddSheet = memo(function QuickAddSheet(props: Props): ReactElement {
  const { event, open, typed, onClose, onMarked } = props;
  const { t } = useTranslation();
  const schools = useSchools().items;
  // As the sheet slides away, the student who was just added must not show as their own namesake.
  const roster = useStudents().items;
  const [students, setStudents] = useState(roster);
  if (open && students !== roster) setStudents(roster);
  const startedFrom = useRef<string>(undefined);
  const { control, handleSubmit, reset } = useForm({ resolver: zodResolver(schema), defaultValues: BLANK });
  const [firstName, lastName] = useWatch({ control, name: ['firstName', 'lastName'] });
  const same = useMemo(() => namesakes({ firstName, lastName }, students), [firstName, lastName, students]);

  useEffect(() => {
    if (!open || startedFrom.current === typed) return;
    startedFrom.current = typed;
    const [first = '', ...rest] = typed
      .trim()
      .split(/\s+/)
      .map((word) => word.charAt(0).toUpperCase() + word.slice(1));
    reset({ ...BLANK, firstName: first, lastName: rest.join(' ') });
  }, [open, typed, reset]);

  function mark(student: Named & { id: string }, ...before: Write[]): void {
    // The second half of a double tap lands on the closing sheet.
    if (startedFrom.current === undefined) return;
    if (!attempt(() => save(...before, marking(event, student, 'student', true)))) return;
    toast(t('events.quickAdd.added', { name: displayName(student) }));
    startedFrom.current = undefined;
    onClose();
    onMarked();
  }

  function add(fields: z.output<typeof schema>): void {
    const create = studentWrites.creating(fields);
    mark({ ...fields, id: create.body.id }, create);
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('events.quickAdd.title')}
      footer={
        <Button
          variant={same.length > 0 ? 'secondary' : 'primary'}
          label={t(same.length > 0 ? 'events.quickAdd.saveAnyway' : 'events.quickAdd.save')}
          onPress={() => handleSubmit(add)()}
        />
      }
    >
      <MenuGroup>
        <TextField control={control} name="firstName" kind="name" label={t('events.quickAdd.firstName')} />
        <TextField control={control} name="lastName" kind="name" label={t('events.quickAdd.lastName')} />
      </MenuGroup>
      {same[0] && (
        <Notice tone="warning" message={t('events.quickAdd.exists', { name: displayName(same[0]) })}>
          {same.map((student) => (
            <Button
              small
              key={student.id}
              label={t('events.quickAdd.markExisting', { who: describeStudent(student, schools) })}
              onPress={() => mark(student)}
            />
          ))}
        </Notice>
      )}
      <Controller
        control={control}
        name="gender"
        render={({ field: { value, onChange } }) => (
          <Segmented label={t('events.quickAdd.gender')} options={genderOptions} {...{ value, onChange }} />
        )}
      />
      <MenuGroup>
        <SelectField
          control={control}
          name="grade"
          label={t('events.quickAdd.grade')}
          options={gradeOptions}
        />
        <SelectField
          control={control}
          name="schoolId"
          label={t('events.quickAdd.school')}
          options={schoolOptions(schools)}
        />
      </MenuGroup>
    </Sheet>
  );
});
