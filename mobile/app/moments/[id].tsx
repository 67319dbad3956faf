import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentForm } from '@/components/moments/MomentForm';
import { MomentRow } from '@/components/moments/MomentRow';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { WithRecord } from '@/components/ui/WithRecord';
import { findIn } from '@/hooks/useList';
import { useMe } from '@/hooks/useMe';
import { useMoments } from '@/hooks/useMoments';
import { useRouteId } from '@/hooks/useRouteId';

export default function MomentScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const found = findIn(useMoments(), useRouteId());
  return (
    <WithRecord query={found}>
      {(moment) =>
        moment.staffId === me.id || me.role === 'admin' ? (
          <MomentForm moment={moment} />
        ) : (
          <Screen title={t('moments.one')}>
            <Card flush>
              <MomentRow whole last moment={moment} />
            </Card>
          </Screen>
        )
      }
    </WithRecord>
  );
}
