import type { StoredChecklist } from '@ymd/core/attendance/snapshot';
import { itemProgress } from '@ymd/core/checklists/progress';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useChecklistGrid, useChecklists, useGroupChecklists } from '@/hooks/useChecklists';
import { useCan } from '@/hooks/useMe';
import { ProgressLink } from './ProgressLink';

function ChecklistCard({ checklist }: { checklist: StoredChecklist }): ReactElement {
  const { t } = useTranslation();
  const { id, title, items } = checklist;
  const grid = useChecklistGrid(checklist);
  const open = (
    <Button
      small
      variant="secondary"
      icon={ListChecks}
      label={t('checklists.open')}
      aria-label={t('checklists.openNamed', { title })}
      onPress={() => router.push(`/checklists/${id}`)}
      className="mr-1 mt-2"
    />
  );
  return (
    <Card title={title} action={open}>
      <QueryState compact query={grid}>
        {({ memberIds, ticks }) =>
          items.map(({ id: itemId, text }) => {
            const progress = itemProgress(ticks, itemId, memberIds);
            return (
              <View key={itemId} className="-mb-3 pt-2">
                {text !== title && (
                  <Text variant="row" className="pb-2">
                    {text}
                  </Text>
                )}
                <ProgressBar
                  label={text}
                  value={progress.done.length}
                  total={memberIds.length}
                  tone={progress.missing.length === 0 ? 'success' : 'link'}
                />
                <ProgressLink item={text} progress={progress} />
              </View>
            );
          })
        }
      </QueryState>
    </Card>
  );
}

/** A card for each of a group's checklists, with each item's progress. */
export function GroupChecklists({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const all = useChecklists();
  const checklists = useGroupChecklists(groupId);
  const add = useCan('manageGroups')
    ? {
        label: t('checklists.add'),
        onPress: () => router.push({ pathname: '/checklists/new', params: { groupId } }),
      }
    : undefined;
  return (
    <QueryState compact query={all}>
      {() =>
        checklists.length === 0 ? (
          <Card>
            <EmptyState
              compact
              icon={ListChecks}
              title={t('checklists.none')}
              message={t('checklists.noneHint')}
              action={add}
            />
          </Card>
        ) : (
          <View className="gap-4">
            {checklists.map((checklist) => (
              <ChecklistCard key={checklist.id} checklist={checklist} />
            ))}
            {add && <Button variant="secondary" icon={Plus} {...add} />}
          </View>
        )
      }
    </QueryState>
  );
}
