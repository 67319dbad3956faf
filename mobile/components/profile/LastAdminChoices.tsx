import { zodResolver } from '@hookform/resolvers/zod';
import type { Staff } from '@ymd/core/contract/accounts';
import { routes } from '@ymd/core/contract/routes';
import { displayName } from '@ymd/core/people/names';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/form/TextField';
import { MenuGroup } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMinistry } from '@/hooks/useMe';
import { submitTo } from '@/hooks/useSignIn';
import { confirm, toast, toastFailure } from '@/stores/overlays';
import { account, leave } from '@/stores/session';

export function HandOver({ others }: { others: readonly Staff[] }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const update = useApiMutation('staff.update');
  const makeAdmin = async (staff: Staff): Promise<void> => {
    const title = t('accounts.profile.handOverTitle', { name: displayName(staff) });
    if (await confirm({ title, confirmLabel: t('accounts.profile.handOverConfirm') }))
      await update.mutateAsync({ params: { id: staff.id }, body: { role: 'admin' } }).catch(toastFailure);
  };
  return (
    <Card title={t('accounts.profile.handOver')}>
      {others.length > 0 ? (
        <Button
          label={t('accounts.profile.handOverTo')}
          loading={update.isPending}
          onPress={() => setOpen(true)}
        />
      ) : (
        <Button label={t('accounts.profile.nobody')} onPress={() => router.push('/staff/new')} />
      )}
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('accounts.profile.handOverTo')}
        options={others.map((value) => ({ value, label: displayName(value) }))}
        onChange={makeAdmin}
      />
    </Card>
  );
}

export function DeleteMinistry(): ReactElement {
  const { t } = useTranslation();
  const ministry = useMinistry().name;
  const needsCurrent = useApiQuery('auth.password').data?.needsCurrent !== false;
  const form = useForm({
    resolver: zodResolver(routes['ministry.remove'].body),
    defaultValues: { name: '', currentPassword: '' },
  });
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });
  const submit = submitTo(form, async (body) => {
    await account().api.call('ministry.remove', { body });
    await leave('signedOut');
    toast(t('accounts.profile.ministryDeleted'));
  });
  return (
    <Card title={t('accounts.profile.deleteMinistry')}>
      <Text>{t('accounts.profile.deleteMinistryMessage', { ministry })}</Text>
      <Button
        variant="secondary"
        label={t('accounts.profile.exportFirst')}
        onPress={() => router.push('/export')}
      />
      <MenuGroup>
        <TextField
          stacked
          control={control}
          name="name"
          kind="name"
          label={t('accounts.profile.typeName', { ministry })}
        />
        {needsCurrent && (
          <TextField
            stacked
            control={control}
            name="currentPassword"
            kind="password"
            label={t('accounts.fields.currentPassword')}
          />
        )}
      </MenuGroup>
      {errors.root?.message && <Notice tone="error" message={errors.root.message} />}
      <Button
        variant="destructive"
        label={t('accounts.profile.deleteMinistry')}
        loading={isSubmitting}
        onPress={submit}
      />
    </Card>
  );
}
