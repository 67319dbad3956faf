import type { SignInLink } from '@ymd/core/contract/accounts';
import { isLoopback } from '@ymd/core/contract/loopback';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useMinistry } from '@/hooks/useMe';
import { runErrand } from '@/services/device/away';
import { toast, toastFailure } from '@/stores/overlays';

export function ShareLink({ made: { staff, link, mailed } }: { made: SignInLink }): ReactElement {
  const { t } = useTranslation();
  const ministry = useMinistry().name;
  const name = staff.firstName;
  const canShare = Platform.OS !== 'web';
  const share = (): Promise<unknown> =>
    runErrand(() => Share.share({ message: t('accounts.invite.message', { ministry, link }) })).catch(
      toastFailure,
    );
  const copy = async (): Promise<void> => {
    if (await setStringAsync(link)) toast(t('accounts.invite.copied'));
  };
  return (
    <>
      <Notice
        message={
          mailed
            ? t('accounts.invite.mailed', { email: staff.email })
            : t('accounts.invite.notMailed', { name })
        }
      />
      {isLoopback(new URL(link).hostname) && (
        <Notice tone="warning" message={t('accounts.invite.onlyHere')} />
      )}
      <Card>
        <Text selectable tone="strong" className="web:break-all">
          {link}
        </Text>
        <Text variant="meta">{t('accounts.invite.terms', { name })}</Text>
      </Card>
      {canShare && <Button icon={Send} label={t('accounts.invite.share')} onPress={share} />}
      <Button
        variant={canShare ? 'secondary' : 'primary'}
        icon={Copy}
        label={t('accounts.invite.copy')}
        onPress={copy}
      />
    </>
  );
}
