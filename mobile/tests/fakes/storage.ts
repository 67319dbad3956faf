interface MmkvFile {
  encryptionKey?: string;
  entries: Map<string, string>;
}

/** What outlasts the app's process. Set `full` to make every write to a file fail. */
export const disk = { files: new Map<string, MmkvFile>(), keychain: new Map<string, string>(), full: false };
const mockDisk = disk;

/** Everything in the phone's files and keychain, as it would read with every key. */
export function storedText() {
  return JSON.stringify([[...disk.keychain], [...disk.files].map(([id, { entries }]) => [id, [...entries]])]);
}

jest.mock('react-native-mmkv', () => ({
  createMMKV({ id, encryptionKey, encryptionType }: Record<string, string>) {
    if (encryptionKey && Buffer.byteLength(encryptionKey) > (encryptionType === 'AES-256' ? 32 : 16))
      throw new Error('The encryption key is too long');
    // A file opened with another key reads as empty.
    const known = mockDisk.files.get(id);
    if (!known || known.encryptionKey !== encryptionKey)
      mockDisk.files.set(id, { encryptionKey, entries: new Map() });
    const { entries } = mockDisk.files.get(id)!;
    return {
      set(key: string, value: string) {
        if (mockDisk.full) throw new Error(`Failed to set value for key "${key}"!`);
        entries.set(key, value);
      },
      getString: (key: string) => entries.get(key),
      contains: (key: string) => entries.has(key),
      remove: (key: string) => entries.delete(key),
      getAllKeys: () => [...entries.keys()].sort(),
      clearAll: () => entries.clear(),
    };
  },
}));

jest.mock('expo-secure-store', () => {
  const checked = (key: string) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
    return key;
  };
  return {
    getItem: (key: string) => mockDisk.keychain.get(checked(key)) ?? null,
    setItem(key: string, value: string) {
      if (Buffer.byteLength(value) > 2048) throw new Error('The value is larger than 2048 bytes');
      mockDisk.keychain.set(checked(key), value);
    },
    deleteItemAsync: async (key: string) => void mockDisk.keychain.delete(checked(key)),
  };
});

jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = require('node:crypto');
  return { getRandomValues: randomFillSync, randomUUID };
});

beforeEach(() => {
  disk.files.clear();
  disk.keychain.clear();
  disk.full = false;
});
