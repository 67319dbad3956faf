import type { School } from '@ymd/core/contract/roster';
import { foldName } from '@ymd/core/people/names';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SchoolIcon from 'lucide-react-native/icons/school';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PersonRow } from '@/components/ui/PersonRow';
import { QueryState } from '@/components/ui/QueryState';
import { ListScreen } from '@/components/ui/Screen';
import { useCan } from '@/hooks/useMe';
import { schoolWrites, useSchools } from '@/hooks/useSchools';
import { useActiveStudents } from '@/hooks/useStudents';
import { openNames } from '@/lib/nameLinks';
import { attempt } from '@/stores/attempt';
import { confirm, prompt } from '@/stores/overlays';

export function SchoolsScreen(): ReactElement {
  const { t } = useTranslation();
  const schools = useSchools();
  const { items: students } = useActiveStudents();
  const mayEdit = useCan('editStudents');

  const askName = async (school?: School): Promise<void> => {
    const others = schools.items.filter(({ id }) => id !== school?.id);
    const name = await prompt({
      title: t(school ? 'students.schools.rename' : 'students.schools.add'),
      label: t('students.schools.name'),
      initialValue: school?.name,
      confirmLabel: t('common.save'),
      validate: (typed) =>
        others.some((other) => foldName(other.name) === foldName(typed))
          ? t('students.schools.taken')
          : undefined,
    });
    if (name === null || name === school?.name) return;
    attempt(() => (school ? schoolWrites.update(school.id, { name }) : schoolWrites.create({ name })));
  };

  const remove = async ({ id, name }: School, count: number): Promise<void> => {
    const sure = await confirm({
      title: t('students.schools.deleteTitle', { name }),
      message: count > 0 ? t('students.schools.deleteMessage', { count }) : undefined,
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure) attempt(() => schoolWrites.remove(id));
  };

  const renderSchool = ({ item: school, last }: { item: School; last: boolean }): ReactElement => {
    const { id, name } = school;
    const studentIds = students.filter(({ schoolId }) => schoolId === id).map((student) => student.id);
    const count = studentIds.length;
    return (
      <PersonRow
        name={name}
        detail={t('common.students', { count })}
        avatar={<IconTile icon={SchoolIcon} tint="teal" size={44} />}
        last={last}
        onPress={count > 0 ? () => openNames({ title: name, studentIds }) : undefined}
        trailing={
          mayEdit && (
            <>
              <IconButton
                icon={Pencil}
                variant="plain"
                label={t('students.schools.renameNamed', { name })}
                onPress={() => askName(school)}
              />
              <IconButton
                icon={Trash}
                variant="destructive"
                className="-ml-2"
                label={t('students.schools.deleteNamed', { name })}
                onPress={() => remove(school, count)}
              />
            </>
          )
        }
      />
    );
  };

  const add = mayEdit ? { label: t('students.schools.add'), onPress: () => askName() } : undefined;
  return (
    <ListScreen
      title={t('students.schools.title')}
      actions={add && <IconButton icon={Plus} variant="gold" {...add} />}
      data={schools.items}
      keyExtractor={({ id }) => id}
      renderItem={renderSchool}
      onRefresh={schools.refetch}
      empty={
        <QueryState query={schools}>
          {() => (
            <EmptyState
              icon={SchoolIcon}
              title={t('students.schools.emptyTitle')}
              message={t('students.schools.emptyHint')}
              action={add}
            />
          )}
        </QueryState>
      }
    />
  );
}
