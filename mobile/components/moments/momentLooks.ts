import type { Moment } from '@ymd/core/contract/care';
import Flag from 'lucide-react-native/icons/flag';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Signpost from 'lucide-react-native/icons/signpost';
import type { IconType } from '@/components/ui/Icon';
import type { Tint } from '@/constants/theme';

export const MOMENT_LOOKS: Record<Moment['type'], { icon: IconType; tint: Tint }> = {
  conversation: { icon: MessagesSquare, tint: 'blue' },
  decision: { icon: Signpost, tint: 'gold' },
  prayer: { icon: HandHeart, tint: 'violet' },
  milestone: { icon: Flag, tint: 'green' },
  other: { icon: NotebookPen, tint: 'grey' },
};
