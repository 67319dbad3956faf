import type { SendResult } from '@ymd/core/texting/run';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { runErrand } from './away';

export function canSendTexts(): Promise<boolean> {
  return isAvailableAsync();
}

/**
 * Opens Messages and settles when the person is back. It can reject even where texts are available.
 * A second call while one is open breaks the first, so callers open one at a time.
 */
export async function openText(phones: readonly string[], body: string): Promise<SendResult> {
  const { result } = await runErrand(() => sendSMSAsync([...phones], body));
  return result;
}
