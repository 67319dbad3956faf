import { t } from '@/lib/i18n';
import { confirm } from '@/stores/overlays';
import { useQueue } from '@/stores/queue';
import { signOut } from '@/stores/session';

async function askThenSignOut(): Promise<void> {
  const count = useQueue.getState().unsent.length;
  const question =
    count > 0
      ? {
          title: t('accounts.signOut.unsentTitle', { count }),
          message: t('accounts.signOut.unsentMessage'),
          confirmLabel: t('accounts.signOut.discard'),
          cancelLabel: t('accounts.signOut.stay'),
          destructive: true,
        }
      : {
          title: t('accounts.signOut.title'),
          message: t('accounts.signOut.message'),
          confirmLabel: t('accounts.signOut.action'),
        };
  if (await confirm(question)) await signOut();
}

/** Asks first, and says how many unsent writes signing out would discard. */
export function useSignOut(): () => Promise<void> {
  return askThenSignOut;
}
