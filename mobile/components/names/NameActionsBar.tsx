import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { BAR_TEXT_SCALE } from '@/components/ui/TopBar';
import { useCan } from '@/hooks/useMe';
import { openComposer, openReport } from '@/lib/nameLinks';
import type { NameList } from '@/stores/selections';
import { SaveAsGroupButton } from './SaveAsGroupButton';

/** Text, Report and Save as group, each for those who may. It draws nothing for an empty list. */
export function NameActionsBar({ list }: { list: NameList }): ReactElement | null {
  const { t } = useTranslation();
  const mayText = useCan('sendTexts');
  const mayGroup = useCan('manageGroups');
  if (list.studentIds.length === 0 || !(mayText || mayGroup)) return null;

  const each = { small: true, className: 'grow', maxTextScale: BAR_TEXT_SCALE };
  return (
    <BottomBar>
      {mayText && (
        <Button
          {...each}
          icon={MessageCircle}
          label={t(list.groupId ? 'names.textGroup' : 'names.text')}
          onPress={() => openComposer(list)}
        />
      )}
      {mayGroup && (
        <Button
          {...each}
          variant="secondary"
          icon={FileText}
          label={t('names.report')}
          onPress={() => openReport(list)}
        />
      )}
      {mayGroup && !list.groupId && <SaveAsGroupButton list={list} />}
    </BottomBar>
  );
}
