import { isoDay } from '@ymd/core/calendar/days';
import type { Moment } from '@ymd/core/contract/care';
import { byId } from '@ymd/core/memo';
import { displayName } from '@ymd/core/people/names';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useMe } from '@/hooks/useMe';
import { useStaff } from '@/hooks/useStaff';
import { useStudents } from '@/hooks/useStudents';
import { useCramped } from '@/hooks/useTextScale';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDay } from '@/lib/dates';
import { fewNames } from '@/lib/fewNames';
import { MOMENT_LOOKS } from './momentLooks';

interface Props {
  moment: Moment;
  /** The student whose page this is. Their name would say nothing, so the type leads. */
  studentId?: string;
  /** Shows all of the text, and opens nothing. */
  whole?: boolean;
  last?: boolean;
}

export function MomentRow({ moment, studentId, whole, last }: Props): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const today = useToday();
  const cramped = useCramped();
  const students = byId(useStudents().items);
  const author = byId(useStaff().items).get(moment.staffId);
  const type = t(`moments.types.${moment.type}`);
  const others = moment.studentIds.flatMap((id) => (id !== studentId && students.get(id)) || []);
  const names = fewNames(others.map(displayName));
  const isPrivate = moment.visibility === 'private';
  const details = [
    studentId === undefined && type,
    formatRelativeDay(moment.occurredOn, isoDay(today)),
    moment.staffId === me.id ? t('moments.you') : author && displayName(author),
    studentId !== undefined && names && t('moments.with', { names }),
    isPrivate && t('moments.visibilities.private'),
  ];

  const box = `flex-row gap-3 px-4 py-3 ${last ? '' : 'border-b border-line'}`;
  const content = (
    <>
      {!cramped && <IconTile {...MOMENT_LOOKS[moment.type]} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start justify-between gap-2">
          <Text variant="row" weight="semibold" className="shrink">
            {studentId === undefined ? names : type}
          </Text>
          {isPrivate && <Icon as={Lock} size={16} />}
        </View>
        <Text variant="meta">{details.filter(Boolean).join(' · ')}</Text>
        <Text numberOfLines={whole ? undefined : 3}>{moment.body}</Text>
      </View>
    </>
  );
  if (whole) return <View className={box}>{content}</View>;
  return (
    <Touchable className={box} onPress={() => router.push(`/moments/${moment.id}`)}>
      {content}
    </Touchable>
  );
}
