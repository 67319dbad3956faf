import { zodResolver } from '@hookform/resolvers/zod';
import { type Student, STUDENT_DEFAULTS } from '@ymd/core/contract/roster';
import { displayName } from '@ymd/core/people/names';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasChanges, NO_LINK_CHANGES, ParentLinks, saveParentLinks } from '@/components/parents/ParentLinks';
import { PhotoField } from '@/components/photos/PhotoField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { changedFields } from '@/hooks/recordWrites';
import { useCan, useMinistry } from '@/hooks/useMe';
import { type PhotoChange, savePhoto } from '@/hooks/usePhotos';
import { studentWrites, useStudents } from '@/hooks/useStudents';
import { useToday } from '@/hooks/useToday';
import { namesakes } from '@/lib/namesakes';
import { goBack } from '@/lib/navigation';
import { newId } from '@/services/device/ids';
import { confirm, toast } from '@/stores/overlays';
import { SameNameWarning } from './SameNameWarning';
import { StudentFields } from './StudentFields';
import { type StudentDraft, studentSchema, studentValues } from './studentValues';
import { useCameraDraft } from './useCameraDraft';

export function StudentForm({ student }: { student?: Student }): ReactElement {
  const { t } = useTranslation();
  const { region } = useMinistry();
  const today = useToday();
  const mayEdit = useCan('editStudents');
  const { items: roster } = useStudents();
  // Changes are measured from the record as it was opened, so that another phone's edits meanwhile are kept.
  const [opened] = useState(student);
  const [id] = useState(() => student?.id ?? newId());
  const [photo, setPhoto] = useState<PhotoChange>();
  const [links, setLinks] = useState(NO_LINK_CHANGES);
  const form = useForm({
    resolver: zodResolver(studentSchema(region, today)),
    defaultValues: studentValues(opened, region),
  });
  const whileAway = useCameraDraft({
    studentId: opened?.id ?? null,
    unsaved: () => ({
      changes: changedFields(studentValues(opened, region), form.getValues()),
      links,
      photo,
    }),
    restore: (draft) => {
      form.reset({ ...form.getValues(), ...draft.changes }, { keepDefaultValues: true });
      setLinks(draft.links);
    },
    setPhoto,
  });

  const meantToAdd = async (draft: StudentDraft): Promise<boolean> =>
    namesakes(draft, roster).every((other) => other.id === id) ||
    confirm({
      title: t('students.form.sameNameTitle', { name: displayName(draft) }),
      message: t('students.form.sameNameHint'),
      confirmLabel: t('students.form.addAnyway'),
    });

  const onSave = async (draft: StudentDraft): Promise<boolean> => {
    if (opened) studentWrites.update(id, changedFields(opened, draft));
    else if (await meantToAdd(draft))
      studentWrites.create({
        id,
        ...changedFields(STUDENT_DEFAULTS, draft),
        firstName: draft.firstName,
        lastName: draft.lastName,
      });
    else return false;
    saveParentLinks(id, links);
    savePhoto(id, photo);

    toast(t('students.form.saved', { name: displayName(draft) }));
    if (opened) goBack();
    else router.replace(`/students/${id}`);
    return true;
  };

  return (
    <FormScreen
      form={form}
      title={t(opened ? 'students.edit' : 'students.new')}
      changed={photo !== undefined || hasChanges(links)}
      onSave={onSave}
    >
      {mayEdit && <PhotoField student={student} value={photo} onChange={setPhoto} whileAway={whileAway} />}
      <StudentFields
        control={form.control}
        belowName={!opened && <SameNameWarning control={form.control} studentId={id} />}
        parents={
          <ParentLinks
            studentId={id}
            familyName={() => form.getValues('lastName')}
            changes={links}
            onChange={setLinks}
          />
        }
      />
    </FormScreen>
  );
}
