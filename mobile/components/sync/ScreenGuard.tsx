import { Redirect } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useSession } from '@/stores/session';
import { WithAccount } from './AccountProvider';

const FOR_ANYONE = ['link', '+not-found'];

/** Wraps every screen, so that a new one needs a sign-in without being listed anywhere. */
export function ScreenGuard({ name, children }: PropsWithChildren<{ name: string }>): ReactNode {
  const signedIn = useSession((state) => state.signedIn);
  if (FOR_ANYONE.includes(name)) return children;
  if (name.startsWith('(auth)')) return signedIn ? <Redirect href="/" /> : children;
  return signedIn ? <WithAccount>{children}</WithAccount> : <Redirect href="/sign-in" />;
}
