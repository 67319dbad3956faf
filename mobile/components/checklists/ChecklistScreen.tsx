import type { StoredChecklist } from '@ymd/core/attendance/snapshot';
import { itemProgress } from '@ymd/core/checklists/progress';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState, NothingMatches } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { BAR_TEXT_SCALE } from '@/components/ui/TopBar';
import { type ChecklistGrid, useChecklistGrid } from '@/hooks/useChecklists';
import { useGroup } from '@/hooks/useGroups';
import { useLayouts } from '@/hooks/useLayouts';
import { useCan } from '@/hooks/useMe';
import { useSearch } from '@/hooks/useSearch';
import { searchedName } from '@/hooks/useStudentFinder';
import { openComposer, openReport } from '@/lib/nameLinks';
import { TickGrid } from './TickGrid';

/** Several leaders may be collecting slips at one door. */
const REFRESH_MS = 15_000;
const NOBODY: readonly never[] = [];

export function ChecklistScreen({ checklist }: { checklist: StoredChecklist }): ReactElement {
  const { t } = useTranslation();
  const { id, title, groupId, items } = checklist;
  const group = useGroup(groupId).data;
  const query = useChecklistGrid(checklist, REFRESH_MS);
  const layouts = useLayouts(groupId);
  const mayEdit = useCan('manageGroups');
  const mayText = useCan('sendTexts');
  const [search, setSearch] = useState('');
  // Fixed when the filter is turned on: a row that vanished on its last tick would put another under the thumb.
  const [onlyIds, setOnlyIds] = useState<ReadonlySet<string>>();

  const { members = NOBODY, memberIds = NOBODY, ticks = NOBODY } = query.data ?? {};
  const missing = new Set(items.flatMap((item) => itemProgress(ticks, item.id, memberIds).missing));
  const found = useSearch(members, search, searchedName);
  const rows = onlyIds ? found.filter((student) => onlyIds.has(student.id)) : found;

  const report = (): void => {
    layouts.choose('tripList');
    openReport({ title, groupId, studentIds: memberIds });
  };
  const clear = (): void => {
    setSearch('');
    setOnlyIds(undefined);
  };
  const content = (grid: ChecklistGrid): ReactElement => {
    if (members.length === 0)
      return (
        <EmptyState icon={Users} title={t('checklists.noMembers')} message={t('checklists.noMembersHint')} />
      );
    return rows.length === 0 ? (
      <NothingMatches onClear={clear} />
    ) : (
      <TickGrid checklist={checklist} grid={grid} rows={rows} />
    );
  };
  const chase = (
    <BottomBar>
      <Button
        icon={MessageCircle}
        label={
          missing.size > 0
            ? t('checklists.textMissing', { count: missing.size })
            : t('checklists.nobodyMissing')
        }
        disabled={missing.size === 0}
        maxTextScale={BAR_TEXT_SCALE}
        onPress={() =>
          openComposer({
            title: t('checklists.missingList', { item: title }),
            studentIds: memberIds.filter((each) => missing.has(each)),
          })
        }
        className="grow"
      />
    </BottomBar>
  );

  return (
    <Screen
      wide={items.length > 4}
      scroll={false}
      title={title}
      subtitle={group?.name}
      actions={
        mayEdit && (
          <>
            {members.length > 0 && (
              <IconButton icon={FileText} label={t('checklists.report')} onPress={report} />
            )}
            <IconButton
              icon={Pencil}
              label={t('checklists.edit')}
              onPress={() => router.push(`/checklists/${id}/edit`)}
            />
          </>
        )
      }
      bottomBar={mayText && members.length > 0 && chase}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 px-4 pb-2 pt-3">
        <View className="grow basis-36">
          <SearchField value={search} onChange={setSearch} />
        </View>
        <Chip
          label={t('checklists.onlyMissing')}
          selected={onlyIds !== undefined}
          onPress={() => setOnlyIds(onlyIds ? undefined : missing)}
        />
      </View>
      <View className="flex-1 px-2 pb-2">
        <QueryState query={query}>{content}</QueryState>
      </View>
    </Screen>
  );
}
