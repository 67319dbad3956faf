import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@ymd/core/contract/limits';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { createManagedGroup } from '@/hooks/useGroups';
import { useCan } from '@/hooks/useMe';
import { useNameActions } from '@/hooks/useNameActions';
import { attempt } from '@/stores/attempt';
import { prompt, toast } from '@/stores/overlays';
import type { NameList } from '@/stores/selections';

/** Text, Report and Save as group, each for those who may. It draws nothing for an empty list. */
export function NameActionsBar({ list }: { list: NameList }): ReactElement | null {
  const { t } = useTranslation();
  const { openComposer, openReport } = useNameActions();
  const mayText = useCan('sendTexts');
  const mayGroup = useCan('manageGroups');
  if (list.studentIds.length === 0 || !(mayText || mayGroup)) return null;

  const saveAsGroup = async (): Promise<void> => {
    const name = await prompt({
      title: t('names.saveAsGroup'),
      message: t('names.saveMessage'),
      label: t('names.groupName'),
      initialValue: list.title.slice(0, LIMITS.nameLength),
      confirmLabel: t('common.save'),
    });
    if (name === null) return;
    attempt(() => {
      const id = createManagedGroup(name, list.studentIds);
      const action = { label: t('names.openGroup'), onPress: () => router.push(`/groups/${id}`) };
      toast(t('names.savedAs', { name }), { action });
    });
  };

  const other = { small: true, variant: 'secondary', className: 'grow' } as const;
  return (
    <BottomBar>
      {mayText && (
        <Button
          small
          className="grow"
          icon={MessageCircle}
          label={t('names.text')}
          onPress={() => openComposer(list)}
        />
      )}
      {mayGroup && (
        <Button {...other} icon={FileText} label={t('names.report')} onPress={() => openReport(list)} />
      )}
      {mayGroup && !list.groupId && (
        <Button {...other} label={t('names.saveAsGroup')} onPress={saveAsGroup} />
      )}
    </BottomBar>
  );
}
