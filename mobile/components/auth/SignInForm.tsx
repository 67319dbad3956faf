import { zodResolver } from '@hookform/resolvers/zod';
import { routes } from '@ymd/core/contract/routes';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { MenuGroup } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { showFailure, submitTo, useServerOptions } from '@/hooks/useSignIn';
import { publicApi, signIn, useSession } from '@/stores/session';

export function SignInForm({ serverUrl }: { serverUrl: string }): ReactElement {
  const { t } = useTranslation();
  const options = useServerOptions();
  const left = useSession((state) => state.left);
  const lastEmail = useSession((state) =>
    state.left === 'expired' ? state.profile?.staff.email : undefined,
  );
  const [linkSentTo, setLinkSentTo] = useState<string>();
  const form = useForm({
    resolver: zodResolver(routes['auth.login'].body),
    defaultValues: { email: lastEmail ?? '', password: '' },
  });
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });

  const submit = submitTo(form, async (body) => {
    signIn(serverUrl, await publicApi(serverUrl).call('auth.login', { body }));
  });

  const requestLink = async (): Promise<void> => {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = form.getValues('email').trim();
    try {
      await publicApi(serverUrl).call('auth.requestLink', { body: { email } });
      setLinkSentTo(email);
    } catch (error) {
      showFailure(form, error);
    }
  };

  return (
    <>
      {left && left !== 'signedOut' && <Notice message={t(`accounts.signIn.${left}`)} />}
      <MenuGroup>
        <TextField
          stacked
          control={control}
          name="email"
          kind="email"
          label={t('accounts.fields.email')}
          placeholder={t('common.emailExample')}
          autoComplete="email"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          stacked
          control={control}
          name="password"
          kind="password"
          label={t('accounts.fields.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      </MenuGroup>
      {errors.root?.message && <Notice tone="error" message={errors.root.message} />}
      <Button label={t('accounts.signIn.submit')} loading={isSubmitting} onPress={submit} />
      {options?.mail && (
        <Button
          variant="secondary"
          icon={Mail}
          label={t('accounts.signIn.emailLink')}
          onPress={requestLink}
        />
      )}
      {linkSentTo && <Notice message={t('accounts.signIn.linkSent', { email: linkSentTo })} />}
      {options?.mail === false && (
        <Text variant="meta" className="text-center">
          {t('accounts.signIn.askAdmin')}
        </Text>
      )}
      {options?.signup !== false && (
        <View className="-mb-2 flex-row flex-wrap items-center justify-center border-t border-line pt-2">
          <Text>{t('accounts.signIn.newHere')}</Text>
          <Button
            small
            variant="link"
            label={t('accounts.create.title')}
            onPress={() => router.push('/create-ministry')}
          />
        </View>
      )}
    </>
  );
}
