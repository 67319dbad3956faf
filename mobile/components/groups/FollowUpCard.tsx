import { byId } from '@ymd/core/memo';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StudentRow } from '@/components/students/StudentRow';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useRosterCovers } from '@/hooks/useGroups';
import { useActiveStudents } from '@/hooks/useStudents';
import { openNames } from '@/lib/nameLinks';
import { namesWithReasons } from './nameLists';

const NAMES_SHOWN = 3;

/** Regulars who have drifted and whom nobody has contacted. It needs no saved group. */
export function FollowUpCard(): ReactElement | null {
  const { t } = useTranslation();
  const roster = byId(useActiveStudents().items);
  const query = useApiQuery('readyMadeGroups.members', { params: { key: 'followUp' } }, { persist: true });
  useRosterCovers(query.data?.items);
  if (!query.data || roster.size === 0) return null;

  const members = query.data.items;
  const count = members.length;
  const title = t(count > 0 ? 'groups.followUp.title' : 'groups.followUp.nobody');
  return (
    <Card onPress={count > 0 ? () => openNames(namesWithReasons(title, members)) : undefined}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={HeartHandshake} tint={count > 0 ? 'gold' : 'green'} />
        <View className="flex-1">
          <Text variant={count > 0 ? 'cardTitle' : 'row'} weight="bold">
            {title}
          </Text>
          <Text variant="meta">
            {count > 0 ? t('groups.followUp.summary', { count }) : t('groups.followUp.nobodyHint')}
          </Text>
        </View>
        {count > 0 && <Icon as={ChevronRight} size={18} tone="outline" />}
      </View>
      {count > 0 && (
        <View className="-mx-4 -my-2">
          {members.slice(0, NAMES_SHOWN).map(({ id, reason }) => {
            const student = roster.get(id);
            return (
              student && (
                <StudentRow
                  key={id}
                  last
                  student={student}
                  detail=""
                  note={reason ?? ''}
                  onPress={undefined}
                />
              )
            );
          })}
        </View>
      )}
      {count > NAMES_SHOWN && (
        <Text tone="link" weight="semibold">
          {t('groups.andMore', { count: count - NAMES_SHOWN })}
        </Text>
      )}
      <LastUpdated query={query} />
    </Card>
  );
}
