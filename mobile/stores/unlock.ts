import { readSecret, removeSecret, writeSecret } from '@/services/device/secrets';
import { onWipe, useSession } from './session';

/** Holds the id of whoever turned it on, so that the phone's next user does not inherit it. */
const KEY = 'fingerprintUnlock';

export function usesFingerprint(): boolean {
  const { signedIn, profile } = useSession.getState();
  return signedIn && readSecret(KEY) === profile?.staff.id;
}

export async function setUsesFingerprint(staffId: string | null): Promise<void> {
  if (staffId === null) await removeSecret(KEY);
  else writeSecret(KEY, staffId);
}

onWipe(() => setUsesFingerprint(null));
