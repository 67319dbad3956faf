import { LIMITS } from '@ymd/core/contract/limits';
import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { createManagedGroup } from '@/hooks/useGroups';
import { useRoomForText } from '@/hooks/useTextScale';
import { t } from '@/lib/i18n';
import { attempt } from '@/stores/attempt';
import { prompt, toast } from '@/stores/overlays';
import type { NameList } from '@/stores/selections';

/** The window's width, in points of usual text, that holds three buttons with words on one line. */
const ROOM_FOR_WORDS = 375;

async function saveAsGroup({ title, studentIds }: NameList): Promise<void> {
  const name = await prompt({
    title: t('names.saveAsGroup'),
    message: t('names.saveMessage'),
    label: t('names.groupName'),
    initialValue: title.slice(0, LIMITS.nameLength),
    confirmLabel: t('common.save'),
  });
  if (name === null) return;
  attempt(() => {
    const id = createManagedGroup(name, studentIds);
    const action = { label: t('names.openGroup'), onPress: () => router.push(`/groups/${id}`) };
    toast(t('names.savedAs', { name }), { action });
  });
}

/** Asks for a name, and saves the list as a managed group. On a narrow screen it is the Groups tab's icon alone. */
export function SaveAsGroupButton({ list }: { list: NameList }): ReactElement {
  const roomy = useRoomForText() >= ROOM_FOR_WORDS;
  const button = {
    label: t('names.saveAsGroup'),
    disabled: list.studentIds.length === 0,
    onPress: () => saveAsGroup(list),
  };
  return roomy ? (
    <Button {...button} small variant="secondary" className="grow" />
  ) : (
    <IconButton {...button} icon={Layers} variant="filled" />
  );
}
