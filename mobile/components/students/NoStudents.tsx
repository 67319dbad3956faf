import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCan } from '@/hooks/useMe';

export function NoStudents({ compact }: { compact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const mayImport = useCan('admin');
  return (
    <EmptyState
      compact={compact}
      icon={Users}
      title={t('students.empty.title')}
      message={mayImport ? t('students.empty.hint') : undefined}
      action={{ label: t('students.empty.add'), onPress: () => router.push('/students/new') }}
    >
      {mayImport && (
        <Button
          small
          variant="link"
          label={t('students.empty.import')}
          onPress={() => router.push('/import')}
        />
      )}
    </EmptyState>
  );
}
