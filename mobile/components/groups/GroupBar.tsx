import type { Group } from '@ymd/core/contract/groups';
import type { Student } from '@ymd/core/contract/roster';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { useCan } from '@/hooks/useMe';
import { openComposer, openReport } from '@/lib/nameLinks';

export function GroupBar({
  group,
  members,
}: {
  group: Group;
  members: readonly Student[];
}): ReactElement | null {
  const { t } = useTranslation();
  const mayText = useCan('sendTexts');
  const mayReport = useCan('manageGroups');
  if (members.length === 0 || !(mayText || mayReport)) return null;

  const list = { title: group.name, groupId: group.id, studentIds: members.map(({ id }) => id) };
  return (
    <BottomBar>
      {mayText && (
        <Button
          className="grow"
          icon={MessageCircle}
          label={t('groups.detail.text')}
          onPress={() => openComposer(list)}
        />
      )}
      {mayReport && (
        <Button
          className="grow"
          variant="secondary"
          icon={FileText}
          label={t('groups.detail.report')}
          onPress={() => openReport(list)}
        />
      )}
    </BottomBar>
  );
}
