import type { Group } from '@ymd/core/contract/groups';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useGroup } from '@/hooks/useGroups';

interface Props {
  id: string;
  children: (group: Group) => ReactElement;
}

/** Draws a group's screen once the phone has the group, and until then says why not. */
export function WithGroup({ id, children }: Props): ReactElement {
  const { t } = useTranslation();
  const group = useGroup(id);
  if (group.data) return children(group.data);
  return (
    <Screen title={t('groups.filter.label')}>
      <QueryState query={group}>{() => null}</QueryState>
    </Screen>
  );
}
