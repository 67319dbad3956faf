import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import { newId } from './ids';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives the app. Each install has its own prefix, so it never finds an earlier one's secrets. */
function ofThisInstall(key: string): string {
  const install = createMMKV({ id: 'install' });
  if (!install.contains('id')) install.set('id', newId());
  return `${install.getString('id')}.${key}`;
}

/** Keys take letters, digits, `.`, `-` and `_`. Values must stay under 2 KB. */
export function readSecret(key: string): string | null {
  return SecureStore.getItem(ofThisInstall(key), OPTIONS);
}

export function writeSecret(key: string, value: string): void {
  SecureStore.setItem(ofThisInstall(key), value, OPTIONS);
}

export function removeSecret(key: string): Promise<void> {
  return SecureStore.deleteItemAsync(ofThisInstall(key), OPTIONS);
}
