import { useLocalSearchParams } from 'expo-router';

/** The `[id]` of the screen's address. */
export function useRouteId(): string {
  return useLocalSearchParams<{ id: string }>().id;
}
