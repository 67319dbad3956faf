import { displayName } from '@ymd/core/people/names';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { t as say } from '@/lib/i18n';
import { Unreachable } from '@/services/api/failures';
import { toast } from '@/stores/overlays';
import { leave, publicApi, signIn, useSession } from '@/stores/session';

async function spendLink(server: string, token: string): Promise<void> {
  const session = await publicApi(server).call('auth.verifyLink', { body: { token } });
  // Only once the link has proved good, and without discarding the last person's unsent writes.
  await leave('expired');
  signIn(server, session);
  router.dismissTo('/');
  toast(say('accounts.link.welcome', { name: session.staff.firstName }), {
    action: { label: say('accounts.profile.setPassword'), onPress: () => router.push('/profile/password') },
  });
}

export function LinkFailure({ message, onRetry }: { message: string; onRetry?: () => void }): ReactElement {
  const { t } = useTranslation();
  const signedIn = useSession((state) => state.signedIn);
  return (
    <>
      <Notice tone="error" message={message} />
      {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
      <Button
        variant="secondary"
        label={t(signedIn ? 'accounts.link.toHome' : 'accounts.link.toSignIn')}
        onPress={() => router.dismissTo('/')}
      />
    </>
  );
}

/** Anyone can send a link, so one that would change the server or the account asks first. */
export function LinkSignIn({ server, token }: { server: string; token: string }): ReactElement {
  const { t } = useTranslation();
  const [{ signedIn, profile, serverUrl }] = useState(useSession.getState);
  const otherServer = server !== serverUrl;
  const [tries, setTries] = useState(signedIn || otherServer ? 0 : 1);
  const [failure, setFailure] = useState<Error>();
  useEffect(() => {
    if (tries > 0) spendLink(server, token).catch(setFailure);
  }, [server, token, tries]);

  const go = (): void => {
    setFailure(undefined);
    setTries(tries + 1);
  };
  if (failure)
    return (
      <LinkFailure message={failure.message} onRetry={failure instanceof Unreachable ? go : undefined} />
    );
  if (tries > 0) return <Button loading onPress={go} label={t('accounts.link.working')} />;
  return (
    <>
      {otherServer && <Notice tone="warning" message={t('accounts.link.otherServer', { address: server })} />}
      {signedIn && profile && (
        <Notice message={t('accounts.link.replaces', { name: displayName(profile.staff) })} />
      )}
      <Button label={t('accounts.link.continue')} onPress={go} />
      <Button variant="secondary" label={t('common.cancel')} onPress={() => router.dismissTo('/')} />
    </>
  );
}
