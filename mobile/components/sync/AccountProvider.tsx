import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, use, useEffect, useState } from 'react';
import { useSyncing } from '@/hooks/useSyncing';
import { useDayKeeper } from '@/hooks/useToday';
import type { Account } from '@/stores/account';
import { account, useSession } from '@/stores/session';

const AccountReady = createContext(false);
// What the sign-in screens read is forgotten as they close.
const signedOutClient = new QueryClient({
  defaultOptions: { queries: { gcTime: 0 }, mutations: { gcTime: 0 } },
});

function Background({ opened }: { opened: Account }): null {
  useSyncing(opened);
  useDayKeeper();
  return null;
}

/** Opens the signed-in account's storage. Its children stay mounted across sign-ins, as the navigator must. */
export function AccountProvider({ children }: PropsWithChildren): ReactNode {
  const signIn = useSession(({ signedIn, signIns }) => (signedIn ? signIns : null));
  const [restored, setRestored] = useState<{ signIn: number; opened: Account }>();
  useEffect(() => {
    if (signIn === null) return;
    const opened = account();
    void opened.restored.then(() => setRestored({ signIn, opened }));
  }, [signIn]);

  const opened = restored?.signIn === signIn ? restored.opened : undefined;
  return (
    <QueryClientProvider client={opened?.queryClient ?? signedOutClient}>
      {opened && <Background opened={opened} />}
      <AccountReady value={opened !== undefined}>{children}</AccountReady>
    </QueryClientProvider>
  );
}

/** Mounts its children once the account's saved cache has been read, and afresh for each sign-in. */
export function WithAccount({ children }: PropsWithChildren): ReactNode {
  return use(AccountReady) ? children : null;
}
