import { openURL } from 'expo-linking';
import { runErrand } from './away';

/** Hands a number to the dialler. It rejects where there is none. A browser follows the same link. */
export async function dial(phone: string): Promise<void> {
  await runErrand(() => openURL(`tel:${phone}`));
}
