import { focusManager, onlineManager } from '@tanstack/react-query';
import { may } from '@ymd/core/contract/access';
import { routes } from '@ymd/core/contract/routes';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { clock } from '@/lib/clock';
import { prefetchWeekend } from '@/lib/prefetch';
import type { QueryKey } from '@/lib/queryKeys';
import { watchNetwork } from '@/services/device/network';
import type { Account } from '@/stores/account';
import { setProfile, useSession } from '@/stores/session';
import { useApiQuery } from './useApiQuery';
import { currentProfile, useMe } from './useMe';

const PROBE_MS = 10_000;

function keepInStep({ api, queue, queryClient }: Account, serverUrl: string): () => void {
  let stopped = false;
  const catchUp = async (): Promise<void> => {
    const goOn = (): boolean => !stopped && onlineManager.isOnline();
    await queue.flush();
    await prefetchWeekend(queryClient, currentProfile().staff, clock.now(), goOn);
  };
  const stopOnline = onlineManager.subscribe((online) => {
    if (!online) return;
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    void catchUp();
  });
  const stopNetwork = watchNetwork(serverUrl, (connected) => onlineManager.setOnline(connected));
  const waking = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void catchUp();
  });
  // A weak signal or a portal comes and goes without the device's network changing. The call reports its own outcome.
  const probe = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) api.call('health').catch(() => undefined);
  }, PROBE_MS);
  void catchUp();
  return () => {
    stopped = true;
    stopOnline();
    stopNetwork();
    waking.remove();
    clearInterval(probe);
  };
}

/** Forgets what this person may no longer read, and reads the rest again, since it depends on who asks. */
function followRights({ queryClient }: Account): void {
  const { staff } = currentProfile();
  queryClient.removeQueries({
    predicate: ({ queryKey }) => !may(staff, routes[(queryKey as QueryKey)[0]].access),
  });
  void queryClient.invalidateQueries();
  void queryClient.refetchQueries({ queryKey: ['moments.list'], type: 'inactive' });
}

/** Sends the queue and refreshes the cache at launch, on reconnecting and on coming to the front. */
export function useSyncing(account: Account): void {
  const serverUrl = useSession((state) => state.serverUrl);
  useEffect(() => (serverUrl ? keepInStep(account, serverUrl) : undefined), [account, serverUrl]);

  const path = usePathname();
  useEffect(() => account.refresher.hurry(), [account, path]);

  const { data: profile } = useApiQuery('auth.me');
  useEffect(() => profile && setProfile(profile), [profile]);

  const { role, permissions } = useMe();
  const rights = JSON.stringify([role, permissions]);
  const lastRights = useRef(rights);
  useEffect(() => {
    if (rights !== lastRights.current) followRights(account);
    lastRights.current = rights;
  }, [account, rights]);
}
