import { byId } from '@ymd/core/memo';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StudentRow } from '@/components/students/StudentRow';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useEvents } from '@/hooks/useEvents';
import { useFollowUp } from '@/hooks/useFollowUp';
import { useCan } from '@/hooks/useMe';
import { useActiveStudents } from '@/hooks/useStudents';
import { useCramped } from '@/hooks/useTextScale';
import { openComposer } from '@/lib/nameLinks';
import { namesWithReasons } from './nameLists';

const NAMES_SHOWN = 3;
/** Four weeks of coming, then three of missing. With fewer rolls, "nobody" would be false comfort. */
const ROLLS_TO_DRIFT = 7;

const openAll = (): void => router.push('/follow-up');

/** Home's way into a follow-up. */
export function FollowUpCard(): ReactElement | null {
  const { t } = useTranslation();
  const roster = byId(useActiveStudents().items);
  const rolls = useEvents().items.filter(({ studentsPresent }) => studentsPresent > 0).length;
  const mayText = useCan('sendTexts');
  const cramped = useCramped();
  const query = useFollowUp();
  if (!query.data || roster.size === 0) return null;

  const list = namesWithReasons(t('groups.followUp.title'), query.data.items);
  const count = list.studentIds.length;
  if (count === 0 && rolls < ROLLS_TO_DRIFT) return null;

  const shown = list.studentIds.slice(0, NAMES_SHOWN).flatMap((id) => roster.get(id) ?? []);
  return (
    <Card>
      <Touchable onPress={openAll} className="flex-row items-center gap-3">
        {!cramped && <IconTile icon={HeartHandshake} tint={count > 0 ? 'gold' : 'green'} />}
        <View className="flex-1">
          <Text variant={count > 0 ? 'cardTitle' : 'row'} weight="bold">
            {count > 0 ? list.title : t('groups.followUp.nobody')}
          </Text>
          <Text variant="meta">
            {count > 0 ? t('groups.followUp.summary', { count }) : t('groups.followUp.nobodyHint')}
          </Text>
        </View>
        <Icon as={ChevronRight} size={18} tone="outline" />
      </Touchable>
      {count > 0 && (
        <View className="-mx-4 -my-2">
          {shown.map((student) => (
            <StudentRow
              key={student.id}
              last
              student={student}
              detail=""
              note={list.notes?.get(student.id)}
            />
          ))}
        </View>
      )}
      {(count > NAMES_SHOWN || (count > 0 && mayText)) && (
        <View className="flex-row flex-wrap gap-2">
          {mayText && (
            <Button
              small
              icon={MessageCircle}
              label={t('groups.followUp.text', { count })}
              onPress={() => openComposer(list)}
              className="grow"
            />
          )}
          {count > NAMES_SHOWN && (
            <Button
              small
              variant="secondary"
              label={t('groups.seeAll', { count })}
              onPress={openAll}
              className="grow"
            />
          )}
        </View>
      )}
      <LastUpdated query={query} />
    </Card>
  );
}
