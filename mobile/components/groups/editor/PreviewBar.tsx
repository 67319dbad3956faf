import type { UseQueryResult } from '@tanstack/react-query';
import type { Preview } from '@ymd/core/contract/groups';
import { byId } from '@ymd/core/memo';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StudentAvatar } from '@/components/photos/StudentAvatar';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE } from '@/components/ui/TopBar';
import { Touchable } from '@/components/ui/Touchable';
import { useStudents } from '@/hooks/useStudents';
import { useCramped } from '@/hooks/useTextScale';
import { openNames } from '@/lib/nameLinks';
import { namesWithReasons } from '../nameLists';

const FACES = 3;

function Result({ preview, outdated }: { preview: Preview; outdated: boolean }): ReactElement {
  const { t } = useTranslation();
  const cramped = useCramped();
  const roster = byId(useStudents().items);
  const { count, total, items, joining, leaving, leftOut } = preview;
  const words = t('groups.preview.count', { count, total });
  const changes = [
    {
      icon: UserPlus,
      label: t('groups.preview.joining', { count: joining.length }),
      list: { title: t('groups.preview.joiningTitle'), studentIds: joining },
    },
    {
      icon: UserMinus,
      label: t('groups.preview.leaving', { count: leaving.length }),
      list: { title: t('groups.preview.leavingTitle'), studentIds: leaving },
    },
    ...leftOut.map(({ reason, studentIds }) => ({
      icon: CircleQuestionMark,
      label: t('groups.preview.leftOut', { count: studentIds.length, reason }),
      list: { title: t('groups.preview.leftOutTitle', { reason }), studentIds },
    })),
  ].filter(({ list }) => list.studentIds.length > 0);

  return (
    <>
      <Touchable
        aria-label={`${words} ${t('groups.preview.match')}`}
        aria-busy={outdated}
        onPress={() => openNames(namesWithReasons(t('groups.preview.title'), items))}
        className="min-h-12 flex-row items-center gap-2"
      >
        <View aria-live="polite" className="flex-1">
          <Text
            variant="cardTitle"
            tone={outdated ? 'muted' : 'strong'}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {words}
          </Text>
          <Text variant="meta" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {t(outdated ? 'groups.preview.counting' : 'groups.preview.match')}
          </Text>
        </View>
        <View className="flex-row pl-1">
          {items.slice(0, cramped ? 0 : FACES).map((member) => (
            <View key={member.id} className="-ml-1 rounded-full border-2 border-card">
              <StudentAvatar student={roster.get(member.id) ?? member} size={32} />
            </View>
          ))}
        </View>
        <Icon as={ChevronRight} size={18} tone="outline" />
      </Touchable>
      {changes.length > 0 && (
        <ChipRow>
          {changes.map(({ list, ...chip }) => (
            <Chip key={list.title} {...chip} onPress={() => openNames(list)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}

/** The live count, with who would join, leave or be left out. Each figure opens its names. */
export function PreviewBar({ query }: { query: UseQueryResult<Preview> }): ReactElement {
  const { t } = useTranslation();
  const { data, error, isPlaceholderData } = query;
  const refused = error && 'status' in error && error.status === 422;
  return (
    <View className="border-t border-line bg-card px-4 py-2">
      {data && !refused ? (
        <Result preview={data} outdated={isPlaceholderData} />
      ) : (
        <Text role={refused ? 'alert' : undefined} tone={refused ? 'danger' : 'muted'} className="py-3">
          {refused ? error.message : t(error ? 'groups.preview.offline' : 'groups.preview.counting')}
        </Text>
      )}
    </View>
  );
}
