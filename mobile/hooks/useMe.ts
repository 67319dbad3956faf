import { type Access, may } from '@ymd/core/contract/access';
import type { Ministry, Staff } from '@ymd/core/contract/accounts';
import { type Profile, useSession } from '@/stores/session';

function required({ profile }: { profile: Profile | null }): Profile {
  if (!profile) throw new Error('Nobody is signed in');
  return profile;
}

/** The signed-in person and their ministry, for use outside a render. */
export function currentProfile(): Profile {
  return required(useSession.getState());
}

export function useMe(): Staff {
  return useSession((state) => required(state).staff);
}

export function useMinistry(): Ministry {
  return useSession((state) => required(state).ministry);
}

/** Only for hiding what would be refused: the server does the enforcing. */
export function useCan(access: Access): boolean {
  return useSession((state) => may(required(state).staff, access));
}
