import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { useMoments } from '@/hooks/useMoments';

/** What stands in for a list of moments while it loads, when it fails to, and when it is empty. */
export function NoMoments({ compact }: { compact?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="py-3">
      <QueryState compact={compact} query={useMoments()}>
        {() => (
          <EmptyState
            compact={compact}
            icon={NotebookPen}
            title={t('moments.empty')}
            message={t('moments.emptyHint')}
            action={
              compact ? undefined : { label: t('moments.add'), onPress: () => router.push('/moments/new') }
            }
          />
        )}
      </QueryState>
    </View>
  );
}
