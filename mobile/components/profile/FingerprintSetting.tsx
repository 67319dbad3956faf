import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useMe } from '@/hooks/useMe';
import { askToUnlock, hasBiometrics } from '@/services/device/biometrics';
import { setUsesFingerprint, usesFingerprint } from '@/stores/unlock';

export function FingerprintSetting(): ReactElement {
  const { t } = useTranslation();
  const { id } = useMe();
  const [on, setOn] = useState(usesFingerprint);
  const [available, setAvailable] = useState(true);
  useEffect(() => void hasBiometrics().then(setAvailable), []);

  const change = async (wanted: boolean): Promise<void> => {
    const outcome = await askToUnlock(t('accounts.lock.prompt'));
    // A prompt that no longer works must not stop someone from turning it off.
    if (outcome === 'refused' || (wanted && outcome === 'unavailable')) return;
    await setUsesFingerprint(wanted ? id : null);
    setOn(wanted);
  };
  return (
    <SwitchRow
      icon={Fingerprint}
      tint="violet"
      label={t('accounts.lock.setting')}
      detail={t(available ? 'accounts.lock.settingHint' : 'accounts.lock.unavailable')}
      disabled={!available && !on}
      value={on}
      onChange={change}
    />
  );
}
