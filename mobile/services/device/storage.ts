import { getRandomValues } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';
import type { Shelf, Shelves } from '../sync/shelf';
import { readSecret, writeSecret } from './secrets';

/** MMKV takes its AES-256 key as a string of at most 32 bytes: 24 random ones in base64. */
function encryptionKey(account: string): string {
  const name = `storage.${account}`;
  const known = readSecret(name);
  if (known) return known;
  const key = btoa(String.fromCharCode(...getRandomValues(new Uint8Array(24))));
  writeSecret(name, key);
  return key;
}

function openShelf(id: string, key: string): Shelf {
  const file = createMMKV({
    id,
    encryptionKey: key,
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
  return {
    get: (name) => file.getString(name),
    set: (name, value) => file.set(name, value),
    remove: (name) => void file.remove(name),
    keys: () => file.getAllKeys(),
    clear: () => file.clearAll(),
  };
}

/** A phone keeps its own key. Only a browser needs the one from the server. */
export function openShelves(account: string, _serverKey: string): Shelves {
  const key = encryptionKey(account);
  return {
    cache: openShelf(`cache.${account}`, key),
    queue: openShelf(`queue.${account}`, key),
    values: openShelf(`values.${account}`, key),
  };
}
