import type { Ministry, Session, Staff } from '@ymd/core/contract/accounts';
import { create } from 'zustand';
import { clock } from '@/lib/clock';
import { type Api, createApi, type Ending } from '@/services/api/client';
import { deleteExports } from '@/services/device/files';
import { homeServer } from '@/services/device/homeServer';
import { newId } from '@/services/device/ids';
import { forgetShownPhotos } from '@/services/device/photoFiles';
import { readSecret, removeSecret, writeSecret } from '@/services/device/secrets';
import type { Shelves } from '@/services/sync/shelf';
import { type Account, openAccount } from './account';

export interface Profile {
  staff: Staff;
  ministry: Ministry;
}
type Tokens = Pick<Session, 'accessToken' | 'refreshToken' | 'queueKey'>;
export type Leaving = Ending | 'signedOut';

interface SessionState {
  signedIn: boolean;
  /** Counts this launch's sign-ins, so that one can be told from the next. */
  signIns: number;
  /** The server of this sign-in, else of the last one, else the build's own. */
  serverUrl: string | null;
  /** It outlasts the sign-in in memory, so that screens can finish drawing as they unmount. */
  profile: Profile | null;
  /** Why the last sign-in ended. */
  left: Leaving | null;
}

const WIPED: Record<Leaving, (keyof Shelves)[]> = {
  expired: [],
  // The queue stays, encrypted, in case they are restored.
  deactivated: ['cache', 'values'],
  signedOut: ['cache', 'values', 'queue'],
};

const read = <Value>(key: string): Value | null => JSON.parse(readSecret(key) ?? 'null');

let tokens: Tokens | null;
let opened: Account | undefined;
// Named here, since a module that only some screens load may never get to call `onWipe`.
const wipes = new Set<(why: Leaving) => unknown>([deleteExports, forgetShownPhotos]);

export const useSession = create<SessionState>(() => {
  opened = undefined;
  tokens = read<Tokens>('tokens');
  const profile = read<Profile>('profile');
  const serverUrl = readSecret('server') ?? homeServer();
  return { signedIn: Boolean(tokens && profile && serverUrl), signIns: 0, serverUrl, profile, left: null };
});

/** A client for the routes that need no sign-in. */
export function publicApi(serverUrl: string): Api {
  return createApi({ serverUrl, clock, newId });
}

export function setProfile({ staff, ministry }: Profile): void {
  const text = JSON.stringify({ staff, ministry });
  if (text === JSON.stringify(useSession.getState().profile)) return;
  useSession.setState({ profile: { staff, ministry } });
  writeSecret('profile', text);
}

function keepTokens({ accessToken, refreshToken, queueKey }: Tokens): Tokens {
  tokens = { accessToken, refreshToken, queueKey };
  writeSecret('tokens', JSON.stringify(tokens));
  return tokens;
}

/** Takes the place of any sign-in before it, whose unsent writes wait for their own account. */
export function signIn(serverUrl: string, session: Session): void {
  opened?.close([]);
  opened = undefined;
  const profile = { staff: session.staff, ministry: session.ministry };
  // Tokens go last and the old ones first: a crash in between must not pair one person's tokens with another's queue.
  writeSecret('tokens', 'null');
  writeSecret('server', serverUrl);
  writeSecret('profile', JSON.stringify(profile));
  keepTokens(session);
  useSession.setState({
    signedIn: true,
    signIns: useSession.getState().signIns + 1,
    serverUrl,
    profile,
    left: null,
  });
}

/** The signed-in account. Its storage is first opened by this call, so make none before the app is unlocked. */
export function account(): Account {
  if (opened) return opened;
  const { serverUrl, profile } = useSession.getState();
  if (!tokens || !profile || !serverUrl) throw new Error('Nobody is signed in');
  // Its own copy, so that a late request of this account can never carry the next one's token.
  let own = tokens;
  const isCurrent = (): boolean => opened === created && useSession.getState().signedIn;
  const created: Account = openAccount(
    { serverUrl, staffId: profile.staff.id, queueKey: own.queueKey },
    {
      tokens: () => own,
      onRenewed(session) {
        own = session;
        if (!isCurrent()) return;
        keepTokens(session);
        setProfile(session);
      },
      onEnded: (why) => void (isCurrent() && leave(why)),
    },
  );
  return (opened = created);
}

/** For the one library that sends its own requests, the image loader. */
export function accessToken(): string | undefined {
  return tokens?.accessToken;
}

/** Registers something else to empty at sign-out and on deactivation, such as photos or notifications. */
export function onWipe(wipe: (why: Leaving) => unknown): void {
  wipes.add(wipe);
}

/** Ends the sign-in on this device. `expired` keeps the cache and the queue for the same person's return. */
export async function leave(why: Leaving): Promise<void> {
  if (!useSession.getState().signedIn) return;
  if (why !== 'expired' || opened) account().close(WIPED[why]);
  tokens = null;
  useSession.setState({ signedIn: false, left: why });
  const others = why === 'expired' ? [] : [...wipes];
  await Promise.allSettled([
    removeSecret('tokens'),
    removeSecret('profile'),
    ...others.map(async (wipe) => wipe(why)),
  ]);
}

/** Wipes the device, unsent writes included: ask first when there are any. It needs no signal. */
export function signOut(): Promise<void> {
  // Without a signal the server's side of the sign-in is left to expire.
  account()
    .api.call('auth.logout')
    .catch(() => undefined);
  return leave('signedOut');
}
