import { getRandomValues } from 'expo-crypto';
import { bytesToHex } from '@noble/ciphers/utils.js';

/** A random UUID. `randomUUID` is not used because a browser has it only on HTTPS and localhost. */
export function newId(): string {
  const hex = bytesToHex(getRandomValues(new Uint8Array(16)));
  return hex.replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}
