import type { UnlockOutcome } from './biometrics';

/** A browser's sign-in ends with its tab, so there is no relaunch to guard. */
export async function hasBiometrics(): Promise<boolean> {
  return false;
}

export async function askToUnlock(): Promise<UnlockOutcome> {
  return 'unavailable';
}
