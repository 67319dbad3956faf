import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareLink } from '@/components/staff/ShareLink';
import { StaffForm } from '@/components/staff/StaffForm';
import { Allowed } from '@/components/ui/Allowed';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useApiMutation } from '@/hooks/useApiMutation';
import { goBack } from '@/lib/navigation';

export default function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: made, mutateAsync: invite } = useApiMutation('auth.invite');
  return (
    <Allowed needs="admin" title={t('accounts.staff.invite')}>
      {made ? (
        <Screen title={t('accounts.invite.title', { name: made.staff.firstName })}>
          <ShareLink made={made} />
          <Button variant="link" label={t('common.done')} onPress={goBack} />
        </Screen>
      ) : (
        <StaffForm onSave={({ active, ...body }) => invite({ body })} />
      )}
    </Allowed>
  );
}
