import { isoDay } from '@ymd/core/calendar/days';
import type { Group } from '@ymd/core/contract/groups';
import { LIMITS } from '@ymd/core/contract/limits';
import type { Student } from '@ymd/core/contract/roster';
import { refuseIfGroupNamed } from '@ymd/core/groups/references';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { createManagedGroup, groupWrites } from '@/hooks/useGroups';
import { useCan } from '@/hooks/useMe';
import { useCatalog } from '@/hooks/useRules';
import { currentDay } from '@/hooks/useToday';
import { formatDay } from '@/lib/dates';
import { t as words } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { attempt } from '@/stores/attempt';
import { confirmDelete, prompt, toast } from '@/stores/overlays';
import { GROUP_LOOKS } from './looks';
import { PinButton } from './PinButton';
import { refusalOf } from './refusalOf';

async function copyMembers(group: Group, members: readonly Student[]): Promise<void> {
  const date = formatDay(isoDay(currentDay()), 'short');
  const name = await prompt({
    title: words('groups.actions.freeze'),
    message: words('groups.actions.freezeHint'),
    label: words('groups.editor.name'),
    initialValue: words('groups.actions.freezeName', { name: group.name, date }).slice(0, LIMITS.nameLength),
    maxLength: LIMITS.nameLength,
    confirmLabel: words('groups.actions.freezeConfirm'),
  });
  const ids = members.map(({ id }) => id);
  if (name !== null) attempt(() => router.push(`/groups/${createManagedGroup(name, ids)}`));
}

async function deleteGroup({ id, name }: Group): Promise<void> {
  const sure = await confirmDelete(
    words('groups.actions.deleteTitle', { name }),
    words('groups.actions.deleteMessage'),
  );
  if (!sure || !attempt(() => groupWrites.remove(id))) return;
  goBack();
  toast(words('groups.actions.deleted'));
}

interface Props {
  group: Group;
  /** Today's members, once they are known. */
  members: readonly Student[] | undefined;
}

export function GroupActions({ group, members }: Props): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const mayManage = useCan('manageGroups');
  const [open, setOpen] = useState(false);
  const inUse = refusalOf(() => refuseIfGroupNamed(catalog, group.id));
  const closeThen = (action: () => unknown) => (): void => {
    setOpen(false);
    action();
  };
  return (
    <>
      <PinButton onHeader group={group} />
      {mayManage && (
        <IconButton icon={Ellipsis} label={t('groups.detail.more')} onPress={() => setOpen(true)} />
      )}
      <Sheet open={open} onClose={() => setOpen(false)} title={group.name}>
        <MenuGroup>
          <MenuRow
            icon={Copy}
            label={t('groups.actions.duplicate')}
            detail={t('groups.actions.duplicateHint')}
            onPress={closeThen(() => router.push({ pathname: '/groups/new', params: { copy: group.id } }))}
          />
          {group.type === 'smart' && members && (
            <MenuRow
              {...GROUP_LOOKS.managed}
              label={t('groups.actions.freeze')}
              detail={t('groups.actions.freezeHint')}
              onPress={closeThen(() => copyMembers(group, members))}
            />
          )}
          <MenuRow
            destructive
            icon={Trash}
            label={t('groups.actions.delete')}
            disabled={inUse !== null}
            onPress={closeThen(() => deleteGroup(group))}
          />
        </MenuGroup>
        {inUse && <Notice message={t('groups.actions.inUse', { problem: inUse.message })} />}
      </Sheet>
    </>
  );
}
