import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@ymd/core/contract/routes';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { MenuGroup } from '@/components/ui/Menu';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { goBack } from '@/lib/navigation';
import { toast } from '@/stores/overlays';

export default function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const needsCurrent = useApiQuery('auth.password').data?.needsCurrent !== false;
  const setPassword = useApiMutation('auth.setPassword');
  const form = useForm({
    resolver: zodResolver(routes['auth.setPassword'].body),
    defaultValues: { currentPassword: '', password: '' },
  });
  const secret = { control: form.control, kind: 'password', stacked: true } as const;
  return (
    <FormScreen
      form={form}
      title={t(needsCurrent ? 'accounts.profile.changePassword' : 'accounts.profile.setPassword')}
      onSave={async (body) => {
        await setPassword.mutateAsync({ body });
        toast(t('accounts.profile.passwordSaved'));
        goBack();
      }}
    >
      <MenuGroup footer={t('accounts.profile.passwordEffect')}>
        {needsCurrent && (
          <TextField
            {...secret}
            name="currentPassword"
            label={t('accounts.fields.currentPassword')}
            autoComplete="current-password"
          />
        )}
        <TextField
          {...secret}
          name="password"
          label={t('accounts.fields.newPassword')}
          hint={t('accounts.fields.passwordHint')}
          autoComplete="new-password"
        />
      </MenuGroup>
    </FormScreen>
  );
}
