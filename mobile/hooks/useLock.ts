import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { t } from '@/lib/i18n';
import { forgetErrands, onReturn } from '@/services/device/away';
import { askToUnlock } from '@/services/device/biometrics';
import { useDialog } from '@/stores/overlays';
import { leave } from '@/stores/session';
import { usesFingerprint } from '@/stores/unlock';

const LOCK_AFTER_MS = 60_000;
/** A phone that was put down in the middle of a text is no longer on an errand. */
const LOCK_AFTER_ERRAND_MS = 15 * 60_000;

interface Lock {
  /** `atLaunch` has shown nothing yet, whereas `onReturn` covers screens that are in use. */
  locked: 'atLaunch' | 'onReturn' | false;
  unlock: () => Promise<void>;
  fallBackToPassword: () => Promise<void>;
}

export function useLock(): Lock {
  const [locked, setLocked] = useState<Lock['locked']>(() => usesFingerprint() && 'atLaunch');

  // Ahead of the lock screen's effect, whose prompt is an errand.
  useLayoutEffect(forgetErrands, []);
  useEffect(
    () =>
      onReturn(({ ms, onErrand }) => {
        if (ms < (onErrand ? LOCK_AFTER_ERRAND_MS : LOCK_AFTER_MS) || !usesFingerprint()) return;
        Keyboard.dismiss();
        useDialog.getState().open?.answer(null);
        setLocked((before) => before || 'onReturn');
      }),
    [],
  );

  const fallBackToPassword = useCallback(async () => {
    await leave('expired');
    setLocked(false);
  }, []);

  const unlock = useCallback(async () => {
    const outcome = await askToUnlock(t('accounts.lock.prompt'));
    if (outcome === 'passed') setLocked(false);
    else if (outcome === 'unavailable') await fallBackToPassword();
  }, [fallBackToPassword]);

  return { locked, unlock, fallBackToPassword };
}
