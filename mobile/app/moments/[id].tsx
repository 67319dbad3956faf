import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentForm } from '@/components/moments/MomentForm';
import { MomentRow } from '@/components/moments/MomentRow';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { findIn } from '@/hooks/useList';
import { useMe } from '@/hooks/useMe';
import { useMoments } from '@/hooks/useMoments';

export default function MomentScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const found = findIn(useMoments(), useLocalSearchParams<{ id: string }>().id);
  if (found.data && (found.data.staffId === me.id || me.role === 'admin'))
    return <MomentForm moment={found.data} />;
  return (
    <Screen title={t('moments.one')}>
      <QueryState query={found}>
        {(moment) => (
          <Card flush>
            <MomentRow whole last moment={moment} />
          </Card>
        )}
      </QueryState>
    </Screen>
  );
}
