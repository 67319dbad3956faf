import ListX from 'lucide-react-native/icons/list-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack } from '@/lib/navigation';

/** For a link to a list of names that a reload has forgotten. */
export function ListExpired(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ListX}
      title={t('names.expired')}
      message={t('names.expiredHint')}
      action={{ label: t('common.back'), onPress: goBack }}
    />
  );
}
