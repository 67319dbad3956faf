import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { readServerAddress } from '@/lib/serverAddress';
import { prompt } from '@/stores/overlays';
import { useSession } from '@/stores/session';

/** A browser talks only to the server that served it, so this is for phones. */
export function ServerChoice(): ReactElement | null {
  const { t } = useTranslation();
  const serverUrl = useSession((state) => state.serverUrl);
  if (Platform.OS === 'web') return null;

  const choose = async (): Promise<void> => {
    const typed = await prompt({
      title: t('accounts.server.title'),
      message: t('accounts.server.hint'),
      label: t('accounts.server.label'),
      confirmLabel: t('common.save'),
      initialValue: serverUrl ?? '',
      maxLength: 300,
      validate: (answer) => (readServerAddress(answer) ? undefined : t('accounts.server.check')),
    });
    if (typed !== null) useSession.setState({ serverUrl: readServerAddress(typed), left: null });
  };
  return serverUrl === null ? (
    <Button icon={Server} label={t('accounts.server.enter')} onPress={choose} />
  ) : (
    <Button
      small
      variant="link"
      icon={Server}
      label={t('accounts.server.change', { address: serverUrl.replace('https://', '') })}
      onPress={choose}
    />
  );
}
