import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AuthPage } from '@/components/auth/AuthPage';
import { LinkFailure, LinkSignIn } from '@/components/auth/LinkSignIn';
import { readServerAddress } from '@/lib/serverAddress';
import { homeServer } from '@/services/device/homeServer';

export default function LinkScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ server?: string; token?: string; '#'?: string }>();
  const token = String(params.token ?? params['#'] ?? '');
  // A browser talks only to the server that served it.
  const server = Platform.OS === 'web' ? homeServer() : readServerAddress(String(params.server ?? ''));
  return (
    <AuthPage title={t('accounts.link.title')}>
      {token && server ? (
        <LinkSignIn key={server + token} server={server} token={token} />
      ) : (
        <LinkFailure message={t('accounts.link.broken')} />
      )}
    </AuthPage>
  );
}
