import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useApiQuery } from '@/hooks/useApiQuery';

/** Someone who came in by a link cannot sign in again without a password, or another link. */
export function PasswordReminder(): ReactElement | null {
  const { t } = useTranslation();
  if (useApiQuery('auth.password').data?.isSet !== false) return null;
  return (
    <Notice message={t('accounts.link.noPassword')}>
      <Button
        small
        label={t('accounts.profile.setPassword')}
        onPress={() => router.push('/profile/password')}
      />
    </Notice>
  );
}
