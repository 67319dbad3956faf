import Constants from 'expo-constants';

/** The server that this build was made for, if it names one. */
export function homeServer(): string | null {
  const url: unknown = Constants.expoConfig?.extra?.serverUrl;
  return typeof url === 'string' && url ? url.replace(/\/+$/, '') : null;
}
