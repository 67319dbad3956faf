import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '@/components/auth/AuthPage';
import { ServerChoice } from '@/components/auth/ServerChoice';
import { SignInForm } from '@/components/auth/SignInForm';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/stores/session';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useSession((state) => state.serverUrl);
  return (
    <AuthPage title={t('accounts.signIn.title')}>
      {serverUrl === null ? (
        <Text className="text-center">{t('accounts.server.needed')}</Text>
      ) : (
        <SignInForm serverUrl={serverUrl} />
      )}
      <ServerChoice />
    </AuthPage>
  );
}
