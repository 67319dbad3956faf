import type { SendResult } from '@ymd/core/texting/run';
import { openURL } from 'expo-linking';

const HANDOVER_MS = 600;

const onIphone = (): boolean => /iPhone/.test(navigator.userAgent);

/** A browser cannot ask whether `sms:` links lead anywhere, so only a phone's is taken to send texts. */
export async function canSendTexts(): Promise<boolean> {
  return onIphone() || /Android.*Mobile/.test(navigator.userAgent);
}

export async function openText(phones: readonly string[], body: string): Promise<SendResult> {
  const [to, words] = [phones.join(','), encodeURIComponent(body)];
  // iOS keeps only the first number of a standard link.
  await openURL(onIphone() ? `sms:/open?addresses=${to}&body=${words}` : `sms:${to}?body=${words}`);
  // A link returns before Messages has covered the page. Until it has, a double tap would open the next text too.
  await new Promise((resolve) => setTimeout(resolve, HANDOVER_MS));
  return 'unknown';
}
