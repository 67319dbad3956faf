import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthPage } from '@/components/auth/AuthPage';
import { CreateMinistryForm } from '@/components/auth/CreateMinistryForm';
import { useSession } from '@/stores/session';

export default function CreateMinistryScreen(): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useSession((state) => state.serverUrl);
  if (serverUrl === null) return <Redirect href="/sign-in" />;
  return (
    <AuthPage compact title={t('accounts.create.title')}>
      <CreateMinistryForm serverUrl={serverUrl} />
    </AuthPage>
  );
}
