import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteMinistry, HandOver } from '@/components/profile/LastAdminChoices';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useMe, useMinistry } from '@/hooks/useMe';
import { useStaff } from '@/hooks/useStaff';
import { confirmDelete, toast, toastFailure } from '@/stores/overlays';
import { account, leave } from '@/stores/session';

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const ministry = useMinistry().name;
  const staff = useStaff();
  const others = staff.items.filter(({ id, active }) => active && id !== me.id);
  const title = t('accounts.profile.delete');

  const deleteAccount = async (): Promise<void> => {
    if (!(await confirmDelete(title, t('accounts.profile.forGood')))) return;
    const { api, queue } = account();
    await queue.flush();
    await api.call('auth.deleteMe');
    await leave('signedOut');
    toast(t('accounts.staff.deleted'));
  };

  const isLastAdmin = me.role === 'admin' && !others.some(({ role }) => role === 'admin');
  return (
    <Screen title={title}>
      <QueryState query={staff}>
        {() =>
          isLastAdmin ? (
            <>
              <Notice message={t('accounts.profile.lastAdmin', { ministry })} />
              <HandOver others={others} />
              <DeleteMinistry />
            </>
          ) : (
            <>
              <Notice tone="warning" message={t('accounts.profile.deleteMessage')} />
              <Button
                variant="destructive"
                label={title}
                onPress={() => deleteAccount().catch(toastFailure)}
              />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
