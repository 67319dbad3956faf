import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@ymd/core/contract/routes';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { MenuGroup } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { submitTo } from '@/hooks/useSignIn';
import { devicePlace } from '@/lib/places';
import { publicApi, signIn } from '@/stores/session';
import { RegionField, TimeZoneField } from './PlaceFields';

export function CreateMinistryForm({ serverUrl }: { serverUrl: string }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(routes['auth.signup'].body),
    defaultValues: {
      ministryName: '',
      ...devicePlace(),
      firstName: '',
      lastName: '',
      email: '',
      password: '',
    },
  });
  const { control } = form;
  const { errors, isDirty, isSubmitting } = useFormState({ control });
  useLeaveGuard(isDirty && !isSubmitting);

  const submit = submitTo(form, async (body) => {
    signIn(serverUrl, await publicApi(serverUrl).call('auth.signup', { body }));
  });

  return (
    <>
      <MenuGroup>
        <TextField
          stacked
          control={control}
          name="ministryName"
          kind="name"
          label={t('accounts.fields.ministryName')}
        />
        <TimeZoneField stacked control={control} name="timeZone" />
        <RegionField stacked control={control} name="region" />
      </MenuGroup>
      <MenuGroup title={t('accounts.create.you')}>
        <TextField
          stacked
          control={control}
          name="firstName"
          kind="name"
          label={t('accounts.fields.firstName')}
          autoComplete="given-name"
        />
        <TextField
          stacked
          control={control}
          name="lastName"
          kind="name"
          label={t('accounts.fields.lastName')}
          autoComplete="family-name"
        />
        <TextField
          stacked
          control={control}
          name="email"
          kind="email"
          label={t('accounts.fields.email')}
          autoComplete="email"
        />
        <TextField
          stacked
          control={control}
          name="password"
          kind="password"
          label={t('accounts.fields.password')}
          hint={t('accounts.fields.passwordHint')}
          autoComplete="new-password"
          onSubmitEditing={submit}
        />
      </MenuGroup>
      {errors.root?.message && <Notice tone="error" message={errors.root.message} />}
      <Button label={t('accounts.create.submit')} loading={isSubmitting} onPress={submit} />
      <Button
        small
        variant="link"
        label={t('accounts.create.haveAccount')}
        onPress={() => router.dismissTo('/sign-in')}
        className="-my-2"
      />
    </>
  );
}
