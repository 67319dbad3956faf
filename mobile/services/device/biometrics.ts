import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import { runErrand } from './away';

export type UnlockOutcome = 'passed' | 'refused' | 'unavailable';

const UNAVAILABLE = new Set(['not_enrolled', 'not_available', 'passcode_not_set']);

export async function hasBiometrics(): Promise<boolean> {
  return (await hasHardwareAsync()) && (await isEnrolledAsync());
}

/**
 * Shows the system's prompt. The phone's passcode stays accepted, because a password cannot be checked
 * without signal. A failure can carry a code outside the library's types, which counts as a refusal.
 */
export async function askToUnlock(promptMessage: string): Promise<UnlockOutcome> {
  try {
    // Android asks for the passcode on a screen of its own, which sends this app to the background.
    // The prompt answers once it has gone, so leaving just after it is no errand.
    const result = await runErrand(() => authenticateAsync({ promptMessage }), 0);
    if (result.success) return 'passed';
    return UNAVAILABLE.has(result.error) ? 'unavailable' : 'refused';
  } catch {
    return 'unavailable';
  }
}
