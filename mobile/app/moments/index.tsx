import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentRow } from '@/components/moments/MomentRow';
import { NoMoments } from '@/components/moments/NoMoments';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/Screen';
import { useCan } from '@/hooks/useMe';
import { useMoments } from '@/hooks/useMoments';

export default function MomentsScreen(): ReactElement {
  const { t } = useTranslation();
  const { items, refetch } = useMoments();
  return (
    <ListScreen
      title={t('moments.title')}
      subtitle={useCan('viewMoments') ? undefined : t('moments.onlyYours')}
      actions={
        <IconButton
          icon={Plus}
          variant="gold"
          label={t('moments.add')}
          onPress={() => router.push('/moments/new')}
        />
      }
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, last }) => <MomentRow moment={item} last={last} />}
      empty={<NoMoments />}
      onRefresh={refetch}
    />
  );
}
