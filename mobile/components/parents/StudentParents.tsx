import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useCan } from '@/hooks/useMe';
import { useParents } from '@/hooks/useParents';
import { ParentRow } from './ParentRow';

export function StudentParents({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  const mayEdit = useCan('editStudents');
  const parents = useParents();
  const own = parents.items.filter(({ studentIds }) => studentIds.includes(studentId));
  const add = (): void => router.push({ pathname: '/parents/new', params: { studentId } });
  return (
    <Card
      flush
      title={t('parents.title')}
      action={mayEdit && <Button small variant="link" icon={Plus} label={t('parents.add')} onPress={add} />}
    >
      {own.map((parent, index) => (
        <ParentRow
          key={parent.id}
          parent={parent}
          note={parent.doNotText ? t('students.fields.doNotText') : undefined}
          last={index === own.length - 1}
        />
      ))}
      {own.length === 0 && (
        <QueryState compact query={parents}>
          {() => (
            <Text tone="muted" className="px-4 pb-4">
              {t('parents.noneLinked')}
            </Text>
          )}
        </QueryState>
      )}
    </Card>
  );
}
