import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hexToBytes, managedNonce } from '@noble/ciphers/utils.js';
import type { Shelf, Shelves } from '../sync/shelf';

// Web storage holds text, so each encrypted byte is kept as one character.
const CHUNK = 8192;

function asText(bytes: Uint8Array): string {
  let text = '';
  for (let at = 0; at < bytes.length; at += CHUNK)
    // A spread would step through the bytes with an iterator, which is several times slower.
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + CHUNK));
  return text;
}

function asBytes(text: string): Uint8Array {
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = text.charCodeAt(at);
  return bytes;
}

function openShelf(storage: Storage, prefix: string, key: Uint8Array): Shelf {
  const cipher = managedNonce(xchacha20poly1305)(key);
  // Screens read their values at every drawing, and a run of texts can be megabytes.
  const lastRead = new Map<string, { sealed: string; text: string }>();
  const keys = (): string[] =>
    Object.keys(storage)
      .filter((name) => name.startsWith(prefix))
      .map((name) => name.slice(prefix.length));
  const remove = (name: string): void => {
    lastRead.delete(name);
    storage.removeItem(prefix + name);
  };
  return {
    get(name) {
      const sealed = storage.getItem(prefix + name);
      if (!sealed) return undefined;
      try {
        if (lastRead.get(name)?.sealed !== sealed)
          lastRead.set(name, { sealed, text: new TextDecoder().decode(cipher.decrypt(asBytes(sealed))) });
        return lastRead.get(name)?.text;
      } catch {
        return undefined;
      }
    },
    set: (name, value) =>
      storage.setItem(prefix + name, asText(cipher.encrypt(new TextEncoder().encode(value)))),
    remove,
    keys,
    clear: () => keys().forEach(remove),
    watch(onChange) {
      const report = (event: StorageEvent): void => void (event.key?.startsWith(prefix) && onChange());
      addEventListener('storage', report);
      return () => removeEventListener('storage', report);
    },
  };
}

/** The cache ends with the tab. Writes and drafts outlast it, unreadable until the server gives the key again. */
export function openShelves(account: string, serverKey: string): Shelves {
  const key = hexToBytes(serverKey);
  return {
    cache: openShelf(sessionStorage, `cache.${account}/`, key),
    queue: openShelf(localStorage, `queue.${account}/`, key),
    values: openShelf(localStorage, `values.${account}/`, key),
  };
}
