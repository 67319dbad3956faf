import type { Parent, Student } from '@ymd/core/contract/roster';
import { byId } from '@ymd/core/memo';
import { displayName } from '@ymd/core/people/names';
import Link from 'lucide-react-native/icons/link';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentPicker } from '@/components/students/StudentPicker';
import { StudentRow } from '@/components/students/StudentRow';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { changedFields } from '@/hooks/recordWrites';
import { parentWrites, setParentLink } from '@/hooks/useParents';
import { useStudents } from '@/hooks/useStudents';
import { goBack } from '@/lib/navigation';
import { toast } from '@/stores/overlays';
import { ParentFields } from './ParentFields';
import { type ParentDraft, useParentForm } from './parentValues';
import { UnlinkButton } from './UnlinkButton';

interface Props {
  parent?: Parent;
  /** The student for whom a new parent is being added. */
  child?: Student;
}

export function ParentEditor({ parent, child }: Props): ReactElement {
  const { t } = useTranslation();
  const roster = byId(useStudents().items);
  // Changes are measured from the record as it was opened, so that another phone's edits meanwhile are kept.
  const [opened] = useState(parent);
  const [first] = useState(parent?.studentIds ?? (child ? [child.id] : []));
  const [studentIds, setStudentIds] = useState(first);
  const [picking, setPicking] = useState(false);
  const form = useParentForm(opened ?? { lastName: child?.lastName });
  const moved = [...first, ...studentIds].filter((id) => first.includes(id) !== studentIds.includes(id));

  const onSave = (draft: ParentDraft): void => {
    if (opened) {
      parentWrites.update(opened.id, changedFields(opened, draft));
      for (const id of moved) setParentLink(opened.id, id, studentIds.includes(id));
    } else parentWrites.create({ ...draft, studentIds });
    toast(t('students.form.saved', { name: displayName(draft) }));
    goBack();
  };

  return (
    <FormScreen
      form={form}
      title={t(opened ? 'parents.edit' : 'parents.new')}
      changed={moved.length > 0}
      onSave={onSave}
      onDelete={
        opened && {
          label: t('parents.delete'),
          title: t('parents.deleteTitle', { name: displayName(opened) }),
          message: t('parents.deleteMessage'),
          remove: () => parentWrites.remove(opened.id),
        }
      }
    >
      <ParentFields control={form.control} />
      <MenuGroup title={t('parents.students')}>
        {studentIds
          .flatMap((id) => roster.get(id) ?? [])
          .map((student) => (
            <StudentRow
              last
              key={student.id}
              student={student}
              trailing={
                <UnlinkButton
                  person={student}
                  onPress={() => setStudentIds(studentIds.filter((id) => id !== student.id))}
                />
              }
            />
          ))}
        <MenuRow icon={Link} label={t('parents.linkStudents')} onPress={() => setPicking(true)} />
      </MenuGroup>
      <StudentPicker
        open={picking}
        onClose={() => setPicking(false)}
        selected={studentIds}
        onChange={setStudentIds}
      />
    </FormScreen>
  );
}
