import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/Menu';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useStudentGroups } from '@/hooks/useStudentGroups';
import { GROUP_LOOKS } from './looks';

export function StudentGroupsCard({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card flush title={t('groups.title')}>
      <QueryState compact query={useStudentGroups(studentId)}>
        {(groups) => (
          <View className="pb-2">
            {groups.length === 0 && <Text className="px-4 pb-2">{t('groups.ofStudent.none')}</Text>}
            {groups.map(({ id, name, type, reason }) => (
              <MenuRow
                key={id}
                {...GROUP_LOOKS[type]}
                label={name}
                detail={reason ?? t('groups.pickedByHand')}
                onPress={() => router.push(`/groups/${id}`)}
              />
            ))}
          </View>
        )}
      </QueryState>
    </Card>
  );
}
