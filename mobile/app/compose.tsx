import { audience } from '@ymd/core/contract/care';
import { useLocalSearchParams } from 'expo-router';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListExpired } from '@/components/names/ListExpired';
import { Composer } from '@/components/texting/Composer';
import { EmptyState, NotAllowed } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useDirectory } from '@/hooks/useDirectory';
import { useCan } from '@/hooks/useMe';
import { useNamedList } from '@/hooks/useNamedList';
import { goBack } from '@/lib/navigation';

type Params = Partial<Record<'list' | 'groupId' | 'studentId' | 'audience' | 'parentId', string>>;

export default function ComposeScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<Params>();
  const allowed = useCan('sendTexts');
  const directory = useDirectory();
  const list = useNamedList(params);
  const page = (content: ReactElement): ReactElement => (
    <Screen title={t('texting.compose.title')}>{content}</Screen>
  );

  if (!allowed) return page(<NotAllowed />);
  if (!list) return page(<ListExpired />);
  if (!directory.data) return page(<QueryState query={directory}>{() => null}</QueryState>);
  if (!list.data) return page(<QueryState query={list}>{() => null}</QueryState>);
  const { title, studentIds } = list.data;
  if (studentIds.length === 0) {
    const words = { title: t('texting.compose.nobody'), message: t('texting.compose.nobodyHint') };
    return page(
      <EmptyState icon={MessageSquareOff} {...words} action={{ label: t('common.back'), onPress: goBack }} />,
    );
  }
  const to = {
    studentIds,
    audience: audience.catch('students').parse(params.audience),
    parentId: params.parentId,
  };
  return <Composer title={title} directory={directory.data} to={to} />;
}
