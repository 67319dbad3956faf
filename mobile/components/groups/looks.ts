import type { Group } from '@ymd/core/contract/groups';
import Sparkles from 'lucide-react-native/icons/sparkles';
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
