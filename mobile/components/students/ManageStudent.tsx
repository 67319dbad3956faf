import type { Student } from '@ymd/core/contract/roster';
import { displayName } from '@ymd/core/people/names';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCan } from '@/hooks/useMe';
import { studentWrites } from '@/hooks/useStudents';
import { goBack } from '@/lib/navigation';
import { attempt } from '@/stores/attempt';
import { confirm, toast, toastFailure } from '@/stores/overlays';

/** Archive and restore, and for an admin the two changes that cannot be undone. */
export function ManageStudent({ student }: { student: Student }): ReactElement {
  const { t } = useTranslation();
  const mayEdit = useCan('editStudents');
  const isAdmin = useCan('admin');
  const erasing = useApiMutation('students.remove');
  const { id, active } = student;
  const name = displayName(student);

  const setActive = (to: boolean): boolean => attempt(() => studentWrites.update(id, { active: to }));
  const toggle = (): void => {
    if (!setActive(!active)) return;
    toast(t(active ? 'students.manage.archivedToast' : 'students.manage.restoredToast', { name }), {
      action: { label: t('common.undo'), onPress: () => setActive(active) },
    });
  };

  const erase = async (): Promise<void> => {
    const sure = await confirm({
      title: t('students.manage.eraseTitle', { name }),
      message: t('students.manage.eraseMessage'),
      confirmLabel: t('students.manage.eraseConfirm'),
      destructive: true,
    });
    if (!sure) return;
    erasing.mutate(
      { params: { id } },
      {
        onSuccess: () => {
          toast(t('students.manage.erased', { name }));
          goBack();
        },
        onError: toastFailure,
      },
    );
  };

  return (
    <MenuGroup title={t('students.manage.title')}>
      {mayEdit && (
        <MenuRow
          icon={active ? Archive : ArchiveRestore}
          tint="gold"
          label={t(active ? 'students.manage.archive' : 'students.manage.restore')}
          detail={active ? t('students.manage.archiveHint') : undefined}
          onPress={toggle}
        />
      )}
      {isAdmin && (
        <MenuRow
          icon={Merge}
          label={t('students.merge.title')}
          onPress={() => router.push(`/students/${id}/merge`)}
        />
      )}
      {isAdmin && (
        <MenuRow
          destructive
          icon={Trash}
          label={t('students.manage.erase')}
          disabled={erasing.isPending}
          onPress={erase}
        />
      )}
    </MenuGroup>
  );
}
