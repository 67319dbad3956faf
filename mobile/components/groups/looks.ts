import type { Group } from '@ymd/core/contract/groups';
import type { FieldDefinition } from '@ymd/core/groups/fields/definition';
import { readyMadeLike } from '@ymd/core/groups/readyMade';
import Cake from 'lucide-react-native/icons/cake';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import IdCard from 'lucide-react-native/icons/id-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { IconType } from '@/components/ui/Icon';
import type { Tint } from '@/constants/theme';

export interface Look {
  icon: IconType;
  tint: Tint;
}

export const GROUP_LOOKS: Record<Group['type'], Look> = {
  smart: { icon: Sparkles, tint: 'violet' },
  managed: { icon: UsersRound, tint: 'teal' },
};

export const TOPIC_LOOKS: Record<FieldDefinition['topic'], Look> = {
  attendance: { icon: CalendarCheck, tint: 'blue' },
  student: { icon: IdCard, tint: 'violet' },
  care: { icon: HeartHandshake, tint: 'gold' },
};

export const READY_MADE_LOOKS: Record<string, Look> = {
  drifting: { icon: TrendingDown, tint: 'red' },
  followUp: { icon: HeartHandshake, tint: 'gold' },
  newThisMonth: { icon: Sprout, tint: 'green' },
  cameOnce: { icon: DoorOpen, tint: 'teal' },
  regulars: { icon: CalendarCheck, tint: 'blue' },
  nobodyKnowsThem: { icon: UserRoundSearch, tint: 'violet' },
  birthdaysThisWeek: { icon: Cake, tint: 'pink' },
  missingDetails: { icon: FilePenLine, tint: 'grey' },
};

/** A group that still has a ready-made one's rules keeps its icon. */
export function lookOf(group: Group): Look {
  return READY_MADE_LOOKS[readyMadeLike(group)?.key ?? ''] ?? GROUP_LOOKS[group.type];
}
