import { router, useFocusEffect, useNavigation } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useCallback } from 'react';
import { useSession } from '@/stores/session';
import { WithAccount } from './AccountProvider';

const FOR_ANYONE = ['link', '+not-found'];

/** A redirect that also drops the screens behind it, so that Back cannot lead into another sign-in's history. */
function StartOver({ href }: { href: '/' | '/sign-in' }): null {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const routes = navigation.getState()?.routes.slice(-1);
      if (navigation.canGoBack()) navigation.dispatch({ type: 'RESET', payload: { index: 0, routes } });
      router.replace(href);
    }, [navigation, href]),
  );
  return null;
}

/** Wraps every screen, so that a new one needs a sign-in without being listed anywhere. */
export function ScreenGuard({ name, children }: PropsWithChildren<{ name: string }>): ReactNode {
  const signedIn = useSession((state) => state.signedIn);
  if (FOR_ANYONE.includes(name)) return children;
  if (name.startsWith('(auth)')) return signedIn ? <StartOver href="/" /> : children;
  return signedIn ? <WithAccount>{children}</WithAccount> : <StartOver href="/sign-in" />;
}
