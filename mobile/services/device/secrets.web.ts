// A browser has no keychain and may be shared, so its secrets last only as long as the tab.

export function readSecret(key: string): string | null {
  return sessionStorage.getItem(`secret.${key}`);
}

export function writeSecret(key: string, value: string): void {
  sessionStorage.setItem(`secret.${key}`, value);
}

export async function removeSecret(key: string): Promise<void> {
  sessionStorage.removeItem(`secret.${key}`);
}
